import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { Memory } from '@core/records';
import { leftOutFor } from '@core/story/mayBeTold';
import { readMemory } from '@core/story/reading';
import { TONES, type Tone } from '@core/story/vocabulary';
import { useScope } from '@/journal/scope';
import { useJournal } from '@/journal/store';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { Chip, ChipChoice, ChipRow } from '@/ui/Chip';
import { Hint } from '@/ui/Hint';
import { notify, notifyError } from '@/ui/messages';
import { goTo } from '@/ui/navigation';
import { useJournalTheme } from '@/ui/theme';
import { Emblem } from './Emblem';
import { EmblemSheet } from './EmblemSheet';
import { label, type Labels } from './label';

const TONE_ICONS: Record<Tone, string> = {
  bright: 'white-balance-sunny',
  plain: 'weather-partly-cloudy',
  heavy: 'weather-pouring',
};

/** How the chapters tell a memory, each part of which one tap corrects. */
export function StoryLabels({ memory }: { memory: Memory }): ReactElement {
  const { journal } = useScope();
  const { colors } = useJournalTheme();
  const people = useJournal((state) => state.people);
  const [choosing, setChoosing] = useState(false);
  const { starred = false, leftOut = false, question } = memory;
  const { motif, tone } = readMemory(memory, []);
  const emblem = motif ? t(`memories.motifs.${motif}`) : t('memories.labels.noEmblem');
  const set = (labels: Labels): void => void label(journal, memory.id, labels).catch(notifyError);

  function removeQuestion(): void {
    const undo = { label: t('memories.labels.undo'), onPress: () => set({ question }) };
    label(journal, memory.id, { question: null }).then(
      () => notify(t('memories.labels.questionRemoved'), undo),
      notifyError,
    );
  }

  return (
    <View style={[styles.labels, { borderColor: colors.outlineVariant }]}>
      <Text variant="titleSmall" style={{ color: colors.onSurfaceVariant }}>
        {t('memories.labels.title')}
      </Text>
      <ChipRow>
        <Chip
          role="checkbox"
          icon={starred ? 'star' : 'star-outline'}
          label={t('memories.labels.star')}
          checked={starred}
          onPress={() => set({ starred: !starred })}
        />
        <Chip
          icon={motif ? <Emblem motif={motif} points={1.5} /> : 'sign-text'}
          label={emblem}
          name={t('memories.labels.changeEmblem', { emblem })}
          onPress={() => setChoosing(true)}
        />
        <Chip
          role="checkbox"
          icon={leftOut ? 'eye-off' : 'eye-off-outline'}
          label={t('memories.labels.leaveOut')}
          checked={leftOut}
          onPress={() => set({ leftOut: !leftOut })}
        />
      </ChipRow>
      <ChipChoice
        label={t('memories.labels.tone')}
        ids={TONES}
        chosen={tone}
        nameOf={(id) => t(`memories.tones.${id}`)}
        iconOf={(id) => TONE_ICONS[id]}
        onChoose={(id) => set({ tone: id })}
      />
      {leftOut && <Hint>{t('memories.labels.leftOut')}</Hint>}
      {leftOutFor(memory, people).map(({ id, name }) => (
        <Button key={id} icon="eye-off" onPress={() => goTo('PersonPage', { id })}>
          {t('memories.labels.leftOutFor', { name })}
        </Button>
      ))}
      {question ? (
        <Button icon="comment-remove-outline" onPress={removeQuestion}>
          {t('memories.labels.removeQuestion')}
        </Button>
      ) : null}
      {choosing && <EmblemSheet memory={memory} onDismiss={() => setChoosing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { gap: 8, marginTop: 24, paddingTop: 16, borderTopWidth: StyleSheet.hairlineWidth },
});
