// A phone plays a film a take at a time: each thing in it is a view that keyframes move.
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { paintFrame, TICK_MS } from './film';
import { PartView } from './PartView';
import type { ProjectorProps } from './projection';
import { useScene } from './Scene';
import { SliceImage } from './SliceImage';
import { slicesOf } from './slices';
import { takeOf } from './take';
import { useTime } from './useTime';

/** A take runs on for this long, in case JavaScript is busy when the next is due. */
const SPARE_MS = 500;

/** A still stays over the film that takes its place for this long, while the land's images load. */
const HANDOVER_MS = 300;

function Takes({ film, takeMs = 2000 }: ProjectorProps): ReactElement[] {
  const { width, height, clock } = useScene();
  const startOf = (time: number): number => Math.floor(time / takeMs) * takeMs;
  const time = useTime(clock, (now) => startOf(now) + takeMs);
  const from = clock.running ? startOf(time) : time;
  const ticks = clock.running ? (takeMs + SPARE_MS) / TICK_MS : 1;
  const parts = useMemo(
    () => takeOf(film, { width, height }, from, ticks),
    [film, width, height, from, ticks],
  );
  return parts.map((part) => <PartView key={part.id} part={part} from={from} />);
}

/** Fills its scene with a film, at the time on the scene's clock. */
export function Projector({ film, takeMs, waiting }: ProjectorProps): ReactElement {
  const { width, height, scale, clock } = useScene();
  const at = clock.running ? 0 : clock.at;
  const fresh = useMemo(
    () => (waiting ? paintFrame(film(at), width, height) : undefined),
    [waiting, film, at, width, height],
  );
  const [still, setStill] = useState(fresh);
  if (fresh && fresh !== still) setStill(fresh);
  useEffect(() => {
    if (waiting || !still) return;
    const timer = setTimeout(() => setStill(undefined), HANDOVER_MS);
    return () => clearTimeout(timer);
  }, [waiting, still]);
  return (
    <>
      <View aria-hidden collapsable={false} style={[StyleSheet.absoluteFill, styles.screen]}>
        {!waiting && <Takes film={film} takeMs={takeMs} />}
      </View>
      {still && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.screen]}>
          {slicesOf(still).map((slice) => (
            <SliceImage glanced key={slice.x} slice={slice} x={slice.x} y={slice.y} scale={scale} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ screen: { zIndex: 0, pointerEvents: 'none' } });
