// A phone plays a film a take at a time: each thing in it is a view that keyframes move.
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TICK_MS, type Film } from './film';
import { PartView } from './PartView';
import { useScene } from './Scene';
import { takeOf } from './take';
import { useTime } from './useTime';

/** A take runs on for this long, in case JavaScript is busy when the next is due. */
const SPARE_MS = 500;

interface Props {
  /** Keep the same function between renders: a new one starts a new take. */
  film: Film;
  /** Whole seconds. A longer take wakes JavaScript less often, and holds more pictures. */
  takeMs?: number;
}

/** Fills its scene with a film, at the time on the scene's clock. */
export function Projector({ film, takeMs = 2000 }: Props): ReactElement {
  const { width, height, clock } = useScene();
  const startOf = (time: number): number => Math.floor(time / takeMs) * takeMs;
  const time = useTime(clock, (now) => startOf(now) + takeMs);
  const from = clock.running ? startOf(time) : time;
  const ticks = clock.running ? (takeMs + SPARE_MS) / TICK_MS : 1;
  const parts = useMemo(
    () => takeOf(film, { width, height }, from, ticks),
    [film, width, height, from, ticks],
  );
  return (
    <View aria-hidden collapsable={false} style={[StyleSheet.absoluteFill, styles.screen]}>
      {parts.map((part) => (
        <PartView key={part.id} part={part} from={from} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { zIndex: 0, pointerEvents: 'none' } });
