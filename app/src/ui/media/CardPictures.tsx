import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native';
import { Image } from 'expo-image';
import { Icon } from 'react-native-paper';
import type { MediaRef } from '@core/records';
import { useJournalTheme } from '../theme';
import { PROBLEM_ICONS } from './MediaPlaceholder';
import { useThumbnails } from './useThumbnails';

const MOST_TILES = 3;

interface TileProps {
  media: MediaRef;
  /** How many more there are than the card shows. */
  more?: number;
  style: StyleProp<ViewStyle>;
}

/** A photo, or a frame of a video. It has its size from the start, so that no list jumps. */
export function PictureTile({ media, more = 0, style }: TileProps): ReactElement {
  const { colors, fonts } = useJournalTheme();
  const thumbnail = useThumbnails([media]).get(media.id);
  const badge = [styles.badge, { backgroundColor: colors.sceneShade }];
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors.surfaceVariant }, style]}>
      {thumbnail?.uri && (
        // The disk cache would keep a copy after the memory is deleted.
        <Image
          testID="thumbnail"
          alt=""
          source={thumbnail.uri}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {more > 0 ? (
        <View style={badge}>
          <Text style={[fonts.titleMedium, { color: colors.onScene }]}>+{more}</Text>
        </View>
      ) : thumbnail === null || thumbnail?.problem ? (
        <Icon
          source={thumbnail ? PROBLEM_ICONS[thumbnail.problem] : 'image-outline'}
          size={28}
          color={colors.onSurfaceVariant}
        />
      ) : (
        media.type === 'video' && (
          <View style={badge}>
            <Icon source="play" size={22} color={colors.onScene} />
          </View>
        )
      )}
    </View>
  );
}

/** A row of a memory's first photos and films. */
export function CardPictures({ pictures }: { pictures: readonly MediaRef[] }): ReactElement {
  return (
    <View style={styles.row}>
      {pictures.slice(0, MOST_TILES).map((media, at) => (
        <PictureTile
          key={media.id}
          media={media}
          more={at === MOST_TILES - 1 ? pictures.length - MOST_TILES : 0}
          style={pictures.length < MOST_TILES ? styles.wide : styles.square}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, marginTop: 6 },
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: 12, overflow: 'hidden' },
  wide: { flex: 1, maxWidth: '50%', aspectRatio: 4 / 3 },
  square: { flex: 1, aspectRatio: 1 },
  badge: {
    minWidth: 36,
    minHeight: 36,
    paddingHorizontal: 6,
    borderRadius: 18,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
