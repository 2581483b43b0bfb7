import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useLatest } from '@/async/useLatest';
import { t } from '@/strings';
import { COLUMN_WIDTH, useJournalTheme } from '@/ui/theme';
import { Pixels } from '@/world/pixels/Pixels';
import { scaleToFit } from '@/world/render/scale';
import { ChoiceTile, TILE_BORDER } from './ChoiceTile';

export const PAGE_PADDING = 16;
const GAP = 6;
const NARROWEST_TILE = 52;
const NARROWEST_CAPTION = 76;

interface Props<Id extends string> {
  title: string;
  ids: readonly Id[];
  /** A list makes the choices checkboxes. */
  chosen: Id | null | readonly Id[];
  nameOf: (id: Id) => string;
  pictureOf: (id: Id) => Pixels;
  onChoose: (id: Id) => void;
  /** Fewer are used where this many would be too narrow. */
  columns: number;
  /** The most points that an art pixel may take. */
  largestScale?: number;
  captioned?: boolean;
}

export function ChoiceGrid<Id extends string>({
  title,
  ids,
  chosen,
  nameOf,
  pictureOf,
  onChoose,
  columns,
  largestScale = 3,
  captioned = false,
}: Props<Id>): ReactElement {
  const { textScale } = useJournalTheme();
  const screen = useWindowDimensions();
  const [measured, setMeasured] = useState<number>();
  const width = measured ?? Math.min(screen.width, COLUMN_WIDTH) - PAGE_PADDING * 2;
  const narrowest = captioned ? NARROWEST_CAPTION * textScale * screen.fontScale : NARROWEST_TILE;
  const across = Math.max(1, Math.min(columns, Math.floor((width + GAP) / (narrowest + GAP))));
  const tileWidth = Math.floor((width - GAP * (across - 1)) / across);

  // One lasting callback, so that a choice renders only the tiles that it changes.
  const choose = useLatest((id: string) => onChoose(id as Id));

  // A form is on screen sooner with its tiles empty for a frame.
  const isDrawn = useDeferredValue(true, false);
  const first = isDrawn ? undefined : pictureOf(ids[0]!);
  const blank = first && new Pixels(first.width, first.height);

  const single = chosen === null || typeof chosen === 'string';
  return (
    <View style={styles.section}>
      <Text variant="titleSmall">
        {single && chosen && !captioned
          ? t('avatar.chosen', { part: title, choice: nameOf(chosen) })
          : title}
      </Text>
      <View
        role={single ? 'radiogroup' : 'group'}
        aria-label={title}
        style={styles.grid}
        onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout.width || undefined)}>
        {ids.map((id) => {
          const pixels = blank ?? pictureOf(id);
          const room = Math.min(tileWidth - TILE_BORDER * 2, pixels.width * largestScale);
          return (
            <ChoiceTile
              key={id}
              id={id}
              role={single ? 'radio' : 'checkbox'}
              name={nameOf(id)}
              captioned={captioned}
              checked={single ? id === chosen : chosen.includes(id)}
              pixels={pixels}
              scale={scaleToFit(room, pixels.width)}
              width={tileWidth}
              onChoose={choose}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
});
