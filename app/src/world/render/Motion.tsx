// The only animated view in the world. Reanimated's keyframes run it with no JavaScript per frame.
import { useMemo, type ReactElement, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, {
  steps,
  type CSSAnimationKeyframes,
  type CSSStyle,
} from 'react-native-reanimated';
import { forgetsStyleAfterAnimation } from '@/platform/keyframes';
import { renderInstant, timeOn } from './clock';
import { useScene } from './Scene';
import { stretchesOf, valueAt, type Point, type Stretch } from './timeline';

type Channel = 'x' | 'y' | 'opacity';
type Keyframes = CSSAnimationKeyframes<ViewStyle>;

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
/** An animation that is over at once, and so keeps a view at one value. */
const HOLD = { animationDuration: 1, animationDelay: 0, animationIterationCount: 1 };

function styleFor(channel: Channel, value: number, scale: number): ViewStyle {
  if (channel === 'opacity') return { opacity: value };
  const points = value * scale;
  return { transform: [channel === 'x' ? { translateX: points } : { translateY: points }] };
}

/** A plain object, unlike css.keyframes(), leaves the stylesheet when its view does. */
function keyframesFor(script: string, channel: Channel, scale: number): Keyframes {
  const keyframes: Keyframes = {};
  for (const stretch of JSON.parse(script) as Stretch[]) {
    keyframes[stretch.offset] = {
      ...styleFor(channel, stretch.value, scale),
      animationTimingFunction: stretch.steps ? steps(stretch.steps) : 'linear',
    };
  }
  return keyframes;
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
  const time = timeOn(clock) - startAt;
  const value = valueAt(points, loopMs ? ((time % loopMs) + loopMs) % loopMs : time, step);
  const duration = loopMs ?? points.at(-1)!.at;
  // A phone shows an animation that starts paused at its beginning, so a stop is never a pause.
  const moves = clock.running && duration > 0 && points.some((p) => p.value !== points[0]!.value);

  // Reanimated restarts an animation only when its text changes, so the text is the memo's key.
  let script: string | null = null;
  if (moves) script = JSON.stringify(stretchesOf(points, duration, step));
  else if (forgetsStyleAfterAnimation())
    script = JSON.stringify(stretchesOf([{ at: 0, value }], HOLD.animationDuration, step));
  const animation = useMemo(
    () => script && { keyframes: keyframesFor(script, channel, scale), since: renderInstant() },
    [script, channel, scale],
  );

  // A phone draws a frame before a new animation starts. With no backward fill, it shows this.
  const style: CSSStyle<ViewStyle> = { ...ORIGIN, ...styleFor(channel, value, scale) };
  if (!animation) return <Animated.View style={style}>{children}</Animated.View>;

  const delay = moves ? clock.origin + startAt - animation.since : 0;
  const timing = moves && {
    animationDuration: duration,
    animationDelay: loopMs ? (delay % loopMs) - loopMs : delay,
    animationIterationCount: loopMs ? ('infinite' as const) : 1,
  };
  return (
    <Animated.View
      style={{
        ...style,
        ...(timing || HOLD),
        animationName: animation.keyframes,
        animationFillMode: 'forwards',
      }}>
      {children}
    </Animated.View>
  );
}
