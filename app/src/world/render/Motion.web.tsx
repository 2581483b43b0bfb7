// In a browser Reanimated writes CSS animations. Each change to those restyles the page, and each
// turn of a loop wakes React's listener. The same keyframes as Web Animations cost neither.
import { useLayoutEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import { timeOn } from './clock';
import type { Motion as PhoneMotion } from './Motion';
import { useScene } from './Scene';
import { stretchesOf, valueAt, type Stretch } from './timeline';

type MotionProps = ComponentProps<typeof PhoneMotion>;

function styleFor(
  channel: MotionProps['channel'],
  value: number,
  scale: number,
): { opacity: number } | { transform: string } {
  if (channel === 'opacity') return { opacity: value };
  return { transform: `translate${channel.toUpperCase()}(${value * scale}px)` };
}

const within = (time: number, loopMs?: number): number =>
  loopMs ? ((time % loopMs) + loopMs) % loopMs : time;

export function Motion(props: MotionProps): ReactElement {
  const { channel, points, step, loopMs, startAt = 0, children } = props;
  const { scale, clock } = useScene();
  const view = useRef<HTMLDivElement>(null);
  const duration = loopMs ?? points.at(-1)!.at;
  const moves = clock.running && duration > 0 && points.some((p) => p.value !== points[0]!.value);
  // As text, equal points leave a running animation alone.
  const script = moves ? JSON.stringify(stretchesOf(points, duration, step)) : null;

  useLayoutEffect(() => {
    if (script === null) return;
    const keyframes = (JSON.parse(script) as Stretch[])
      .map(({ offset, value, steps }) => ({
        ...styleFor(channel, value, scale),
        offset: Math.max(0, Math.min(1, offset)),
        easing: steps ? `steps(${Math.round(steps)})` : 'linear',
      }))
      .sort((a, b) => a.offset - b.offset);
    const iterations = loopMs ? Infinity : 1;
    const animation = view.current!.animate(keyframes, { duration, iterations, fill: 'both' });
    const elapsed = within(timeOn(clock) - startAt, loopMs);
    animation.startTime = Number(document.timeline.currentTime) - elapsed;
    return () => animation.cancel();
  }, [script, channel, scale, duration, loopMs, clock, startAt]);

  const value = valueAt(points, clock.running ? 0 : within(clock.at - startAt, loopMs), step);
  return (
    <div
      ref={view}
      style={{ position: 'absolute', left: 0, top: 0, ...styleFor(channel, value, scale) }}>
      {children}
    </div>
  );
}
