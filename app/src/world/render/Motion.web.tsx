// In a browser Reanimated writes CSS animations. Each change to those restyles the page, and each
// turn of a loop wakes React's listener. The same keyframes as Web Animations cost neither.
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { asOneEasing } from './easing';
import { elapsedOn, planMotion, type Channel, type MotionProps } from './motionPlan';
import { useScene } from './Scene';
import type { Stretch } from './timeline';

function styleFor(
  channel: Channel,
  value: number,
  scale: number,
): { opacity: number } | { transform: string } {
  if (channel === 'opacity') return { opacity: value };
  return { transform: `translate${channel.toUpperCase()}(${value * scale}px)` };
}

export function Motion(props: MotionProps): ReactElement {
  'use no memo'; // It reads the time, which the React Compiler would remember.
  const { channel, loopMs, startAt = 0, children } = props;
  const { scale, clock } = useScene();
  const { value, duration, script } = planMotion(props, clock);
  const view = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    if (script === null) return;
    const { from, to, easing } = asOneEasing(JSON.parse(script) as Stretch[]);
    const keyframes = [styleFor(channel, from, scale), styleFor(channel, to, scale)];
    const iterations = loopMs ? Infinity : 1;
    const animation = view.current!.animate(keyframes, {
      duration,
      iterations,
      easing,
      fill: 'both',
    });
    animation.startTime = Number(document.timeline.currentTime) - elapsedOn(clock, startAt, loopMs);
    return () => animation.cancel();
  }, [script, channel, scale, duration, loopMs, clock, startAt]);

  return (
    <div
      ref={view}
      style={{ position: 'absolute', left: 0, top: 0, ...styleFor(channel, value, scale) }}>
      {children}
    </div>
  );
}
