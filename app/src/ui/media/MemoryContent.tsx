import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { Memory } from '@core/records';
import type { MediaLocation } from '@/journal/localMedia';
import { t } from '@/strings';
import { formatLongDay } from '../dates';
import { useJournalTheme } from '../theme';
import { UserText } from '../UserText';
import { MediaTile, type MediaItem } from './MediaTile';

interface Props<Item> {
  memory: Pick<Memory, 'date' | 'question' | 'title' | 'body' | 'transcript'>;
  media: readonly Item[];
  locate: (item: Item) => Promise<MediaLocation>;
  /** False for a page that waits off screen, whose media is not loaded yet. */
  active?: boolean;
  /** What follows the transcript, such as the song. */
  children?: ReactNode;
}

/** A memory as it is read, the user's own or a friend's. Its parent pads and scrolls it. */
export function MemoryContent<Item extends MediaItem>({
  memory: { date, question, title, body, transcript },
  media,
  locate,
  active = true,
  children,
}: Props<Item>): ReactElement {
  const { colors } = useJournalTheme();
  const photos = media.filter(({ type }) => type === 'photo');
  const clips = media.filter(({ type }) => type !== 'photo');
  const tile = { locate, load: active ? 'now' : 'never' } as const;
  return (
    <View style={styles.content}>
      <View style={styles.section}>
        <Text variant="titleSmall" style={{ color: colors.onSurfaceVariant }}>
          {formatLongDay(date)}
        </Text>
        {question ? (
          <UserText
            variant="bodyLarge"
            style={[styles.question, { color: colors.onSurfaceVariant }]}>
            {question}
          </UserText>
        ) : null}
        {title ? (
          <UserText role="heading" aria-level={2} variant="headlineSmall" selectable>
            {title}
          </UserText>
        ) : null}
      </View>
      {body ? (
        <UserText variant="bodyLarge" selectable>
          {body}
        </UserText>
      ) : null}
      {clips.map((clip, at) => (
        <MediaTile key={clip.id} item={clip} {...tile} {...(active && at > 0 && { load: 'tap' })} />
      ))}
      {transcript ? (
        <View style={styles.section}>
          <Text variant="titleSmall" style={{ color: colors.onSurfaceVariant }}>
            {t('memories.transcript')}
          </Text>
          <UserText variant="bodyLarge" selectable>
            {transcript}
          </UserText>
        </View>
      ) : null}
      {photos.length > 0 && (
        <View style={styles.photos}>
          {photos.map((photo, at) => {
            // With an odd number, the first takes a row to itself so that no gap is left.
            const wide = at === 0 && photos.length % 2 === 1;
            return (
              <View key={photo.id} style={[styles.photo, wide && styles.widePhoto]}>
                <MediaTile item={photo} aspectRatio={wide ? 4 / 3 : 1} {...tile} />
              </View>
            );
          })}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16 },
  section: { gap: 4 },
  question: { fontStyle: 'italic' },
  photos: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  photo: { width: '50%', padding: 4 },
  widePhoto: { width: '100%' },
});
