import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ToldMemory } from '@core/story/story';
import type { Slide } from '@/world/chapter/episodes';
import { signpostOf } from '@/world/chapter/signposts';
import { toHex } from '@/world/pixels/colour';
import { BOARD, drawFace } from '@/world/motifs/signpost';
import { Picture } from '@/world/render/Picture';
import { nearestScale } from '@/world/render/scale';

const MOST_IN_A_ROW = 8;

/** What the memory's signpost bears. */
export function Emblem({ told }: { told: ToldMemory }): ReactElement {
  const pixels = useMemo(() => {
    const { kind } = signpostOf([told]);
    return drawFace({ kind, motif: told.motif, quiet: told.tone === 'heavy' });
  }, [told]);
  return (
    <View style={[styles.board, { backgroundColor: toHex(BOARD) }]}>
      <Picture pixels={pixels} scale={nearestScale(2)} />
    </View>
  );
}

/** An episode at a glance. One with a sorrow has none: its happy days would not stand for it. */
export function Emblems({ slides }: { slides: Slide[] }): ReactElement | null {
  const shown = slides.flatMap(({ told }) => (told?.motif ? told : []));
  const different = [...new Map(shown.map((told) => [told.motif, told])).values()];
  if (different.length === 0 || slides.some(({ tone }) => tone === 'heavy')) return null;
  return (
    <View style={styles.row}>
      {different.slice(0, MOST_IN_A_ROW).map((told) => (
        <Emblem key={told.motif} told={told} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { padding: 3, borderRadius: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6, marginTop: 6 },
});
