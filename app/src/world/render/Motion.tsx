// The only animated view in the world. Reanimated's keyframes run it with no JavaScript per frame.
import { useMemo, type ReactElement, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { steps, type CSSAnimationKeyframes } from 'react-native-reanimated';
import { renderInstant } from './clock';
import { useScene } from './Scene';
import { stretchesOf, valueAt, type Point } from './timeline';

type Channel = 'x' | 'y' | 'opacity';

interface MotionProps {
  channel: Channel;
  /** In order of time, from 0 on. */
  points: readonly Point[];
  /** Art pixels a step; 0 fades smoothly. */
  step: number;
  /** Repeats after this long. Without it the last value stays. */
  loopMs?: number;
  /** The time on the scene's clock from which the points count. */
  startAt?: number;
  children: ReactNode;
}

const ORIGIN: ViewStyle = { position: 'absolute', left: 0, top: 0 };

function styleFor(channel: Channel, value: number, scale: number): ViewStyle {
  if (channel === 'opacity') return { opacity: value };
  const points = value * scale;
  return { transform: [channel === 'x' ? { translateX: points } : { translateY: points }] };
}

export function Motion({
  channel,
  points,
  step,
  loopMs,
  startAt = 0,
  children,
}: MotionProps): ReactElement {
  const { scale, clock } = useScene();
  const duration = loopMs ?? points.at(-1)!.at;
  const moves = clock.running && duration > 0 && points.some((p) => p.value !== points[0]!.value);
  // Reanimated restarts an animation only when its text changes, so the text is the memo's key.
  const script = moves ? JSON.stringify(stretchesOf(points, duration, step)) : null;

  const animation = useMemo(() => {
    if (script === null) return null;
    // A plain object, unlike css.keyframes(), leaves the stylesheet when its view does.
    const keyframes: CSSAnimationKeyframes<ViewStyle> = {};
    for (const stretch of JSON.parse(script) as ReturnType<typeof stretchesOf>) {
      keyframes[stretch.offset] = {
        ...styleFor(channel, stretch.value, scale),
        animationTimingFunction: stretch.steps ? steps(stretch.steps) : 'linear',
      };
    }
    return { keyframes, attachedAt: renderInstant() };
  }, [script, channel, scale]);

  if (!animation || !clock.running) {
    // A phone shows an animation that starts paused at its beginning, so a stop is a plain style.
    const time = clock.running ? 0 : clock.at - startAt;
    const value = valueAt(points, loopMs ? ((time % loopMs) + loopMs) % loopMs : time, step);
    return (
      <Animated.View style={[ORIGIN, styleFor(channel, value, scale)]}>{children}</Animated.View>
    );
  }

  const delay = clock.origin + startAt - animation.attachedAt;
  return (
    <Animated.View
      style={[
        ORIGIN,
        styleFor(channel, points[0]!.value, scale),
        {
          animationName: animation.keyframes,
          animationDuration: duration,
          animationDelay: loopMs ? (delay % loopMs) - loopMs : delay,
          animationIterationCount: loopMs ? 'infinite' : 1,
          animationFillMode: 'both',
        },
      ]}>
      {children}
    </Animated.View>
  );
}
