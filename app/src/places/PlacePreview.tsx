import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlaceId } from '@core/looks';
import { useJournalTheme } from '@/ui/theme';
import { Picture } from '@/world/render/Picture';
import { scaleToCover } from '@/world/render/scale';
import { PREVIEW, previewOf } from './previews';

interface Props {
  /** Null keeps the space for a preview that is not painted yet. */
  place: PlaceId | null;
  width: number;
}

const SHAPE = 0.72;

export const PlacePreview = memo(function PlacePreview({ place, width }: Props): ReactElement {
  const { colors } = useJournalTheme();
  const scale = scaleToCover(width, PREVIEW.width);
  const height = Math.round(width * SHAPE);
  return (
    <View
      testID={place ? 'place-painted' : undefined}
      style={[styles.window, { width, height, backgroundColor: colors.surfaceVariant }]}>
      {place && <Picture pixels={previewOf(place)} scale={scale} />}
    </View>
  );
});

const styles = StyleSheet.create({
  window: { overflow: 'hidden', borderRadius: 9, alignItems: 'center', justifyContent: 'center' },
});
