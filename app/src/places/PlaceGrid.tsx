import { memo, useEffect, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { PLACES, type PlaceId } from '@core/looks';
import { useLatest } from '@/async/useLatest';
import { t } from '@/strings';
import { COLUMN_WIDTH, useJournalTheme } from '@/ui/theme';
import { PlacePreview } from './PlacePreview';

const GAP = 6;
const BORDER = 3;
/** Room for the longest name on one line, at ordinary text size. */
const NARROWEST_TILE = 96;
/** The first wait lets the screen slide in. The others leave a frame free for touches. */
const FIRST_PAINT_MS = 120;
const NEXT_PAINT_MS = 16;

interface TileProps {
  place: PlaceId;
  width: number;
  painted: boolean;
  chosen: boolean;
  onChoose: (place: PlaceId) => void;
}

const Tile = memo(function Tile({
  place,
  width,
  painted,
  chosen,
  onChoose,
}: TileProps): ReactElement {
  const { colors } = useJournalTheme();
  const name = t(`places.names.${place}`);
  return (
    <Pressable
      role="radio"
      aria-label={name}
      aria-checked={chosen}
      onPress={() => onChoose(place)}
      style={({ pressed }) => [
        styles.tile,
        { width, backgroundColor: chosen ? colors.primary : colors.elevation.level2 },
        pressed && styles.pressed,
      ]}>
      <PlacePreview place={painted ? place : null} width={width - 2 * BORDER} />
      <Text variant="labelMedium" style={[styles.name, chosen && { color: colors.onPrimary }]}>
        {name}
      </Text>
      {chosen && (
        <View aria-hidden style={[styles.tick, { backgroundColor: colors.primary }]}>
          <Icon source="check-bold" size={14} color={colors.onPrimary} />
        </View>
      )}
    </Pressable>
  );
});

interface Props {
  label: string;
  chosen: PlaceId | null;
  onChoose: (place: PlaceId) => void;
}

/** All the places, with their previews painted one by one so that it opens at once. */
export function PlaceGrid({ label, chosen, onChoose }: Props): ReactElement {
  const screen = useWindowDimensions();
  const textScale = useJournalTheme().textScale * screen.fontScale;
  // As wide as a screen's column until it is measured, which spares a frame with no tiles.
  const [width, setWidth] = useState(Math.min(screen.width, COLUMN_WIDTH) - 32);
  const [painted, setPainted] = useState(0);
  useEffect(() => {
    if (painted === PLACES.length) return;
    const wait = painted === 0 ? FIRST_PAINT_MS : NEXT_PAINT_MS;
    const timer = setTimeout(() => setPainted(painted + 1), wait);
    return () => clearTimeout(timer);
  }, [painted]);

  const choose = useLatest(onChoose);
  const fitting = Math.floor((width + GAP) / (NARROWEST_TILE * textScale + GAP));
  const columns = Math.max(1, Math.min(3, fitting));
  const tileWidth = Math.floor((width + GAP) / columns - GAP);
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={styles.grid}
      // A covered screen is measured as empty in a browser.
      onLayout={({ nativeEvent: { layout } }) => setWidth((known) => layout.width || known)}>
      {PLACES.map((place, index) => (
        <Tile
          key={place}
          place={place}
          width={tileWidth}
          painted={index < painted}
          chosen={place === chosen}
          onChoose={choose}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  tile: { padding: BORDER, borderRadius: 12 },
  pressed: { opacity: 0.7 },
  name: { textAlign: 'center', paddingTop: 4, paddingBottom: 2 },
  tick: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: 5,
    borderTopRightRadius: 12,
    borderBottomLeftRadius: 12,
  },
});
