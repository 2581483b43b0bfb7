import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Age } from '@core/ages';
import type { Look, PetLook } from '@core/looks';
import { useJournalTheme } from '@/ui/theme';
import { drawPerson } from '@/world/figures/drawPerson';
import { drawPet } from '@/world/figures/drawPet';
import { Picture } from '@/world/render/Picture';
import { nearestScale } from '@/world/render/scale';

/** In art pixels: a figure without a hat, with a little air around it. */
const SIDE = 38;

interface Props {
  look: Look | PetLook;
  age?: Age;
  points: number;
}

export function Portrait({ look, age, points }: Props): ReactElement {
  const { colors } = useJournalTheme();
  const pixels = useMemo(
    () => ('coat' in look ? drawPet(look, 'sit', 0) : drawPerson(look, 'none', 'idle', 0, age)),
    [look, age],
  );
  const scale = nearestScale(points);
  return (
    <View
      style={[
        styles.frame,
        {
          width: SIDE * scale,
          height: SIDE * scale,
          paddingBottom: scale,
          backgroundColor: colors.primaryContainer,
        },
      ]}>
      <Picture pixels={pixels} scale={scale} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'flex-end', borderRadius: 14, overflow: 'hidden' },
});
