import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { Memory } from '@core/records';
import { likelyMotifs } from '@core/story/likelyMotifs';
import type { Motif } from '@core/story/vocabulary';
import { useScope } from '@/journal/scope';
import { Emblem } from '@/memories/Emblem';
import { label } from '@/memories/label';
import { t } from '@/strings';
import { notifyError } from '@/ui/messages';
import { onSpaceBar } from '@/ui/spaceBar';
import { useJournalTheme } from '@/ui/theme';

export const EMBLEMS_HEIGHT = 48;

interface Props {
  memory: Memory;
  shown: Motif | null;
}

/** One tap gives a memory any of these. */
export function LikelyEmblems({ memory, shown }: Props): ReactElement {
  const { journal } = useScope();
  const { colors } = useJournalTheme();
  return (
    <View role="radiogroup" aria-label={t('home.saved.likely')} style={styles.row}>
      {likelyMotifs(memory).map((motif) => {
        const choose = (): void => void label(journal, memory.id, { motif }).catch(notifyError);
        return (
          <Pressable
            key={motif}
            role="radio"
            aria-label={t(`memories.motifs.${motif}`)}
            aria-checked={motif === shown}
            {...onSpaceBar(choose)}
            style={({ pressed }) => [
              styles.tile,
              (pressed || motif === shown) && { backgroundColor: colors.primaryContainer },
              motif === shown && { borderWidth: 2, borderColor: colors.primary },
            ]}
            onPress={choose}>
            <Emblem motif={motif} />
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', height: EMBLEMS_HEIGHT, paddingHorizontal: 4, paddingBottom: 4 },
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
});
