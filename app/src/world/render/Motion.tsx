// The only animated view in the world. Reanimated's keyframes run it with no JavaScript per frame.
import { useMemo, type ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, {
  steps,
  type CSSAnimationKeyframes,
  type CSSStyle,
} from 'react-native-reanimated';
import { forgetsStyleAfterAnimation } from '@/platform/display/keyframes';
import { renderInstant } from './clock';
import { planMotion, type Channel, type MotionProps } from './motionPlan';
import { useScene } from './Scene';
import { stretchesOf, type Stretch } from './timeline';

type Keyframes = CSSAnimationKeyframes<ViewStyle>;

const ORIGIN: ViewStyle = { position: 'absolute', left: 0, top: 0 };
/** An animation that is over at once, and so keeps a view at one value. */
const HOLD = { animationDuration: 1, animationDelay: 0, animationIterationCount: 1 };

function styleFor(channel: Channel, value: number, scale: number): ViewStyle {
  if (channel === 'opacity') return { opacity: value };
  const points = value * scale;
  return { transform: [channel === 'x' ? { translateX: points } : { translateY: points }] };
}

function keyframesFor(stretches: Stretch[], channel: Channel, scale: number): Keyframes {
  const keyframes: Keyframes = {};
  for (const stretch of stretches) {
    keyframes[stretch.offset] = {
      ...styleFor(channel, stretch.value, scale),
      animationTimingFunction: stretch.steps ? steps(stretch.steps) : 'linear',
    };
  }
  return keyframes;
}

export function Motion(props: MotionProps): ReactElement {
  'use no memo'; // It reads the time, which the React Compiler would remember.
  const { channel, loopMs, startAt = 0, children } = props;
  const { scale, clock } = useScene();
  const { value, duration, script: moving } = planMotion(props, clock);
  // A phone shows an animation that starts paused at its beginning, so a stop is never a pause.
  const heldAt = moving === null && forgetsStyleAfterAnimation() ? value : null;
  const animation = useMemo(() => {
    const held =
      heldAt === null ? null : stretchesOf([{ at: 0, value: heldAt }], HOLD.animationDuration, 0);
    const stretches = moving === null ? held : (JSON.parse(moving) as Stretch[]);
    return (
      stretches && { keyframes: keyframesFor(stretches, channel, scale), since: renderInstant() }
    );
  }, [moving, heldAt, channel, scale]);

  // A phone draws a frame before a new animation starts. With no backward fill, it shows this.
  const style: CSSStyle<ViewStyle> = { ...ORIGIN, ...styleFor(channel, value, scale) };
  if (!animation) return <Animated.View style={style}>{children}</Animated.View>;

  const delay = clock.running ? clock.origin + startAt - animation.since : 0;
  const timing = moving && {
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
