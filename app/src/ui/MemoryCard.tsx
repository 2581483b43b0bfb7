import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { isSealed } from '@core/memories';
import type { Memory } from '@core/records';
import { excerpt } from '@core/text';
import { useToday } from '@/platform/clock';
import { t } from '@/strings';
import { CardWords } from './CardWords';
import { formatDay, formatDuration, formatRecentDay } from './dates';
import { Hint } from './Hint';
import { goTo } from './navigation';
import { PillCard } from './PillCard';

const EXCERPT_LENGTH = 280;

/** Such as "Video, 0:20 · 3 photos". */
function describeContents({ kind, mediaRefs, songId }: Memory): string {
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
  return parts.join(' · ');
}

interface Props {
  memory: Memory;
  /** Runs before the memory opens, such as to close the list that holds the card. */
  onOpen?: () => void;
}

export const MemoryCard = memo(function MemoryCard({ memory, onOpen }: Props): ReactElement {
  const today = useToday();
  const open = (): void => {
    onOpen?.();
    goTo('Memory', { id: memory.id });
  };
  if (isSealed(memory)) {
    return (
      <PillCard pill={t('common.capsule')} tint="amberTint" testID="memory-card" onPress={open}>
        <View style={styles.sealed}>
          <Icon source="lock" size={18} />
          <Text variant="bodyLarge" style={styles.sealedText}>
            {t('common.sealedUntil', { date: formatDay(memory.capsule!.openAt) })}
          </Text>
        </View>
      </PillCard>
    );
  }
  const contents = describeContents(memory);
  const words = memory.body
    ? excerpt(memory.body, EXCERPT_LENGTH)
    : memory.transcript && t('common.quoted', { text: excerpt(memory.transcript, EXCERPT_LENGTH) });
  return (
    <PillCard
      pill={formatRecentDay(memory.date, today)}
      tint={memory.capsule ? 'amberTint' : undefined}
      testID="memory-card"
      onPress={open}>
      {contents ? <Hint>{contents}</Hint> : null}
      <CardWords title={memory.title} words={words} />
    </PillCard>
  );
});

const styles = StyleSheet.create({
  sealed: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  sealedText: { flexShrink: 1 },
});
