import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { isSealed } from '@core/memories';
import type { Memory } from '@core/records';
import { locateMedia } from '@/journal/locateMedia';
import { useScope } from '@/journal/scope';
import { TranscriptStatus } from '@/recording/transcription/TranscriptStatus';
import { SongPlayer } from '@/songs/SongPlayer';
import { t } from '@/strings';
import { formatDay } from '@/ui/dates';
import { Hint } from '@/ui/Hint';
import { MemoryContent } from '@/ui/media/MemoryContent';
import { useJournalTheme } from '@/ui/theme';
import { StoryLabels } from './StoryLabels';

/** A browser would otherwise take a sideways drag on scrolling content for itself. */
const SCROLLS_UP_AND_DOWN = { touchAction: 'pan-y' } as ViewStyle;

function Sealed({ until }: { until: string }): ReactElement {
  const { colors } = useJournalTheme();
  return (
    <View style={[styles.sealed, { backgroundColor: colors.amberTint }]}>
      <Icon source="lock" size={40} color={colors.secondary} />
      <Text variant="titleLarge" style={styles.centred}>
        {t('common.sealedUntil', { date: formatDay(until) })}
      </Text>
    </View>
  );
}

interface Props {
  memory: Memory;
  /** False while it waits beside the page that is being read. */
  active: boolean;
}

export const MemoryPage = memo(function MemoryPage({ memory, active }: Props): ReactElement {
  const scope = useScope();
  const { capsule, songId } = memory;
  return (
    <ScrollView
      tabIndex={active ? 0 : -1}
      style={SCROLLS_UP_AND_DOWN}
      contentContainerStyle={styles.page}>
      {capsule && isSealed(memory) ? (
        <Sealed until={capsule.openAt} />
      ) : (
        <MemoryContent
          memory={memory}
          media={memory.mediaRefs}
          locate={(own) => locateMedia(scope, own)}
          active={active}>
          {capsule && (
            <Hint>{t('memories.capsuleOpened', { date: formatDay(capsule.openAt) })}</Hint>
          )}
          {active && <TranscriptStatus memory={memory} />}
          {active && songId && <SongPlayer songId={songId} />}
        </MemoryContent>
      )}
      {!isSealed(memory) && <StoryLabels memory={memory} />}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  // The room below lets the labels be scrolled clear of a snackbar.
  page: { padding: 20, paddingTop: 4, paddingBottom: 72 },
  sealed: {
    alignItems: 'center',
    gap: 12,
    paddingVertical: 48,
    paddingHorizontal: 16,
    borderRadius: 18,
  },
  centred: { textAlign: 'center' },
});
