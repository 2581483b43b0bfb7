import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Image } from 'expo-image';
import { Text } from 'react-native-paper';
import { wordsOf } from '@core/memories';
import type { MediaRef, Memory } from '@core/records';
import { excerpt } from '@core/text';
import { locateMedia } from '@/journal/locateMedia';
import { useScope } from '@/journal/scope';
import { t } from '@/strings';
import { formatDay } from '@/ui/dates';
import { useMediaLocation } from '@/ui/media/useMediaLocation';
import { PixelText } from '@/ui/PixelText';
import { useJournalTheme } from '@/ui/theme';
import { CARD_LETTERS } from '@/world/chapter/episodes';
import { contentsOf } from '../signpostWords';

const MOST_PHOTOS = 2;
const ROOMY_HEIGHT = 700;
/** Of the window's height. */
const PHOTO_SHARE = 0.26;

/** A photo that cannot be found is left out, since a show is no place to fix that. */
function Snapshot({ photo }: { photo: MediaRef }): ReactElement | null {
  const height = useWindowDimensions().height * PHOTO_SHARE;
  const scope = useScope();
  const { location } = useMediaLocation(() => locateMedia(scope, photo));
  if (location?.problem) return null;
  return (
    <Image
      source={location?.uri}
      cachePolicy="memory"
      contentFit="cover"
      accessibilityLabel={t('memories.media.photo')}
      style={[styles.photo, { height }]}
    />
  );
}

/** A memory in the user's own words, as an instant print. */
export function MemorySlide({ memory }: { memory: Memory }): ReactElement {
  const { colors } = useJournalTheme();
  const isRoomy = useWindowDimensions().height >= ROOMY_HEIGHT;
  const ink = { color: colors.sceneInk };
  const photos = memory.mediaRefs.filter(({ type }) => type === 'photo').slice(0, MOST_PHOTOS);
  const words = excerpt(wordsOf(memory), photos.length > 0 ? CARD_LETTERS / 2 : CARD_LETTERS);
  return (
    <View style={[styles.print, { backgroundColor: colors.onScene, borderColor: colors.sceneInk }]}>
      {photos.length > 0 && (
        <View style={styles.photos}>
          {photos.map((photo) => (
            <Snapshot key={photo.id} photo={photo} />
          ))}
        </View>
      )}
      <PixelText size={26} style={ink}>
        {formatDay(memory.date)}
      </PixelText>
      {memory.title ? (
        <Text variant="titleMedium" numberOfLines={2} style={ink}>
          {memory.title}
        </Text>
      ) : null}
      {words || !memory.title ? (
        <Text variant={photos.length === 0 && isRoomy ? 'titleLarge' : 'bodyLarge'} style={ink}>
          {words ? t('common.quoted', { text: words }) : contentsOf(memory)}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  print: { alignSelf: 'stretch', padding: 14, gap: 6, borderWidth: 3, borderRadius: 8 },
  photos: { flexDirection: 'row', gap: 6 },
  photo: { flex: 1 },
});
