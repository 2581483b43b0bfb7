import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { isSealed, picturesOf } from '@core/memories';
import type { Memory } from '@core/records';
import { excerpt } from '@core/text';
import { useToday } from '@/platform/clock';
import { t } from '@/strings';
import { CardWords } from './CardWords';
import { formatDay, formatDuration, formatRecentDay } from './dates';
import { CardPictures, PictureTile } from './media/CardPictures';
import { VoiceButton } from './media/VoiceButton';
import { goTo } from './navigation';
import { PillCard } from './PillCard';
import { useJournalTheme } from './theme';

const EXCERPT_LENGTH = 280;
const MOST_PARAGRAPHS = 4;

/** Such as "Video, 0:20 · 3 photos". */
function describeContents({ kind, mediaRefs, songId, starred }: Memory): string {
  const clips = mediaRefs.filter(({ type }) => type !== 'photo');
  const photos = mediaRefs.length - clips.length;
  const parts = clips.slice(0, 2).map(({ type, durationSec }) => {
    const name = t(type === 'audio' ? 'common.voice' : 'common.video');
    return durationSec ? `${name}, ${formatDuration(durationSec)}` : name;
  });
  if (clips.length > 2) parts.push(t('common.moreClips', { count: clips.length - 2 }));
  if (kind === 'capsule') parts.push(t('common.capsule'));
  if (photos > 0) parts.push(t('common.photos', { count: photos }));
  if (songId) parts.push(t('common.song'));
  if (starred) parts.unshift(t('home.card.starred'));
  return parts.join(' · ');
}

/** Paragraphs stay apart, since each runs in the direction of its own script. */
const openingOf = (text: string): string =>
  (text.match(/\S.*/g) ?? [])
    .slice(0, MOST_PARAGRAPHS)
    .map((paragraph, at) => excerpt(paragraph, EXCERPT_LENGTH / (at ? 2 : 1)))
    .join('\n');

function firstWords({ body, transcript }: Memory): string | null {
  if (body) return openingOf(body);
  return transcript && t('common.quoted', { text: openingOf(transcript) });
}

interface Props {
  memory: Memory;
  /** In place of the day. */
  pill?: string;
  tint?: 'amberTint';
  testID?: string;
  /** Runs before the memory opens, such as to close the list that holds the card. */
  onOpen?: () => void;
  /** In place of its question, title and first words. */
  children?: ReactNode;
}

export const MemoryCard = memo(function MemoryCard({
  memory,
  pill,
  tint,
  testID = 'memory-card',
  onOpen,
  children,
}: Props): ReactElement {
  const { colors, fonts } = useJournalTheme();
  const today = useToday();
  const open = (): void => {
    onOpen?.();
    goTo('Memory', { id: memory.id });
  };
  if (isSealed(memory)) {
    return (
      <PillCard pill={t('common.capsule')} tint="amberTint" testID={testID} onPress={open}>
        <View style={styles.sealed}>
          <Icon source="lock" size={18} />
          <Text style={[fonts.bodyLarge, styles.sealedText, { color: colors.onSurface }]}>
            {t('common.sealedUntil', { date: formatDay(memory.capsule!.openAt) })}
          </Text>
        </View>
      </PillCard>
    );
  }
  const contents = describeContents(memory);
  const words = firstWords(memory);
  const pictures = picturesOf(memory);
  const voice = memory.mediaRefs.find(({ type }) => type === 'audio');
  const beside = pictures.length === 1 && !voice ? pictures[0] : undefined;
  return (
    <View>
      <PillCard
        pill={pill ?? formatRecentDay(memory.date, today)}
        tint={memory.capsule ? 'amberTint' : tint}
        testID={testID}
        onPress={open}>
        <View style={styles.row}>
          <View style={styles.words}>
            {contents ? (
              <Text style={[fonts.bodySmall, { color: colors.onSurfaceVariant }]}>{contents}</Text>
            ) : null}
            {children ?? (
              <CardWords question={memory.question} title={memory.title} words={words} />
            )}
          </View>
          {beside && <PictureTile key={beside.id} media={beside} style={styles.beside} />}
          {voice && <View style={styles.voiceRoom} />}
        </View>
        {!beside && pictures.length > 0 && <CardPictures pictures={pictures} />}
      </PillCard>
      {/* It lies over the card, since a screen reader cannot reach a button inside a button. */}
      {voice && (
        <View style={[styles.voiceRoom, styles.voice]}>
          <VoiceButton key={voice.id} voice={voice} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  sealed: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  sealedText: { flexShrink: 1 },
  row: { flexDirection: 'row', gap: 12 },
  words: { flex: 1, gap: 4, justifyContent: 'center' },
  beside: { width: '32%', aspectRatio: 1, alignSelf: 'flex-start' },
  voiceRoom: { width: 48, height: 48 },
  voice: { position: 'absolute', top: '50%', right: 16, marginTop: -18 },
});
