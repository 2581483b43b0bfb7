// The only animated view on a phone. Reanimated's keyframes run it with no JavaScript per frame.
import { useMemo, type ReactElement, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { steps, type CSSAnimationKeyframes } from 'react-native-reanimated';
import { forgetsStyleAfterAnimation } from '@/platform/display/keyframes';
import { timeOn } from './clock';
import { tickAt, TICK_MS } from './film';
import { useScene } from './Scene';
import { keyframesOf, type Placing } from './take';

interface Props {
  /** One for each tick. Keep the same array between renders. */
  placings: readonly Placing[];
  /** The time of the first on the scene's clock. */
  from: number;
  zIndex?: number;
  children: ReactNode;
}

function styleOf({ x, y, opacity }: Placing, scale: number): ViewStyle {
  return { opacity, transform: [{ translateX: x * scale }, { translateY: y * scale }] };
}

function animationOf(placings: readonly Placing[], elapsed: number, scale: number): ViewStyle {
  const moves = keyframesOf(placings);
  // A phone draws a frame before a new animation starts. With no backward fill, it shows this.
  const style = styleOf(placings[Math.max(0, tickAt(elapsed))] ?? placings.at(-1)!, scale);
  if (moves.length === 1 && !forgetsStyleAfterAnimation()) return style;

  const ticks = moves.at(-1)!.tick;
  const animationName: CSSAnimationKeyframes<ViewStyle> = { 1: styleOf(moves.at(-1)!, scale) };
  for (const move of moves) {
    animationName[move.tick / (ticks || 1)] = {
      ...styleOf(move, scale),
      animationTimingFunction: steps(move.steps),
    };
  }
  const timing = {
    animationName,
    animationDuration: ticks * TICK_MS || 1,
    animationDelay: -elapsed,
    animationFillMode: 'forwards',
  };
  return { ...style, ...timing };
}

export function Stepped({ placings, from, zIndex, children }: Props): ReactElement {
  'use no memo'; // It reads the time, which the React Compiler would remember.
  const { scale, clock } = useScene();
  const animation = useMemo(
    () => animationOf(placings, timeOn(clock) - from, scale),
    [placings, clock, from, scale],
  );
  return (
    <Animated.View style={{ position: 'absolute', left: 0, top: 0, zIndex, ...animation }}>
      {children}
    </Animated.View>
  );
}
