import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import type { MediaRef } from '@core/records';
import type { MediaLocation } from '@/journal/localMedia';
import { t } from '@/strings';
import { formatDuration } from '../dates';
import { AudioPlayer } from './AudioPlayer';
import { MediaPlaceholder, PROBLEM_ICONS } from './MediaPlaceholder';
import { Photo } from './Photo';
import { useMediaLocation } from './useMediaLocation';
import { VideoPlayer } from './VideoPlayer';

export type MediaItem = Pick<MediaRef, 'id' | 'type' | 'durationSec'>;

const ICONS = { photo: 'image-outline', video: 'video-outline', audio: 'microphone-outline' };

interface Props<Item> {
  /** Give the tile this item's id as its key. */
  item: Item;
  locate: (item: Item) => Promise<MediaLocation>;
  /** `tap` loads a video only when asked, since a phone has few decoders. `never` loads nothing. */
  load?: 'now' | 'tap' | 'never';
  aspectRatio?: number;
}

function Located<Item extends MediaItem>({ item, locate, load }: Props<Item>): ReactElement {
  const { location, retry } = useMediaLocation(() => locate(item));
  if (!location) {
    return <ActivityIndicator aria-label={t('memories.media.loading')} style={styles.waiting} />;
  }
  const { uri, problem } = location;
  if (problem) {
    return (
      <MediaPlaceholder
        icon={PROBLEM_ICONS[problem]}
        text={t(
          problem === 'missing'
            ? `memories.media.missing.${item.type}`
            : `memories.media.${problem}`,
        )}
        onPress={problem === 'offline' ? retry : undefined}
      />
    );
  }
  if (item.type === 'photo') return <Photo uri={uri} />;
  if (item.type === 'video')
    return <VideoPlayer uri={uri} autoPlay={load === 'tap'} style={styles.fill} />;
  return (
    <AudioPlayer uri={uri} label={t('memories.media.recording')} durationSec={item.durationSec} />
  );
}

/** A photo, video or recording, as wide as its parent, or why it cannot be shown. */
export function MediaTile<Item extends MediaItem>(props: Props<Item>): ReactElement {
  const { item, load, aspectRatio = 1 } = props;
  const [asked, setAsked] = useState(false);
  const label = [t('common.video'), item.durationSec && formatDuration(item.durationSec)]
    .filter(Boolean)
    .join(', ');
  return (
    <View
      testID={`media-${item.type}`}
      style={[styles.tile, item.type !== 'audio' && { aspectRatio }]}>
      {load === 'never' ? (
        <MediaPlaceholder icon={ICONS[item.type]} />
      ) : load === 'tap' && item.type === 'video' && !asked ? (
        <MediaPlaceholder icon="play-circle-outline" text={label} onPress={() => setAsked(true)} />
      ) : (
        <Located {...props} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: '100%', borderRadius: 12, overflow: 'hidden' },
  fill: { flex: 1 },
  waiting: { flexGrow: 1, minHeight: 72 },
});
