import { useEffect, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { Icon, Text } from 'react-native-paper';
import type { Memory } from '@core/records';
import { readMemory } from '@core/story/reading';
import { useLatest } from '@/async/useLatest';
import { lastSaveOf } from '@/capture/lastSave';
import { useScope, useScoped } from '@/journal/scope';
import { useJournal } from '@/journal/store';
import { useMemory } from '@/journal/useRead';
import { EmblemSheet } from '@/memories/EmblemSheet';
import { label } from '@/memories/label';
import { t } from '@/strings';
import { Hint } from '@/ui/Hint';
import { notifyError } from '@/ui/messages';
import { useJournalTheme } from '@/ui/theme';
import { signpostKindOf } from '@/world/chapter/signposts';
import { drawFace } from '@/world/motifs/signpost';
import { Picture } from '@/world/render/Picture';
import { nearestScale } from '@/world/render/scale';
import { plantSignpost } from '@/world/strip/planting';
import { After } from './After';
import { EMBLEMS_HEIGHT, LikelyEmblems } from './LikelyEmblems';

/** The avatar's part waits until Home has drawn the memory. */
const PLANTING_DELAY_MS = 200;

function Signpost({ memory }: { memory: Memory }): ReactElement {
  const scope = useScope();
  const { colors } = useJournalTheme();
  const people = useJournal((contents) => contents.people);
  const [isChoosing, setIsChoosing] = useState(false);
  const { motif, tone } = readMemory(memory, people);
  const { id, starred = false } = memory;
  const plant = useLatest(() => {
    lastSaveOf(scope).setState({ tone });
    plantSignpost(memory);
  });
  useEffect(() => plant(), [plant, motif, tone, starred]);
  const emblem = motif ? t(`memories.motifs.${motif}`) : t('memories.labels.noEmblem');
  const quiet = tone === 'heavy';
  return (
    <>
      <View style={styles.row}>
        <Pressable
          role="button"
          aria-label={t('memories.labels.changeEmblem', { emblem })}
          style={({ pressed }) => [styles.emblem, pressed && styles.pressed]}
          onPress={() => setIsChoosing(true)}>
          <Picture
            pixels={drawFace({ kind: signpostKindOf(memory), motif, quiet })}
            scale={nearestScale(2)}
          />
          <View style={styles.words}>
            <Text variant="titleSmall">
              {quiet ? t('home.saved.quiet') : motif ? emblem : t('home.saved.plain')}
            </Text>
            <Hint variant="bodySmall">{t('home.saved.all')}</Hint>
          </View>
        </Pressable>
        <Pressable
          role="checkbox"
          aria-label={t('memories.labels.star')}
          aria-checked={starred}
          style={({ pressed }) => [styles.star, pressed && styles.pressed]}
          onPress={() => void label(scope.journal, id, { starred: !starred }).catch(notifyError)}>
          <Icon source={starred ? 'star' : 'star-outline'} size={28} color={colors.secondary} />
        </Pressable>
      </View>
      <LikelyEmblems memory={memory} shown={motif} />
      {isChoosing && <EmblemSheet memory={memory} onDismiss={() => setIsChoosing(false)} />}
    </>
  );
}

/** It follows the memory, whose transcript may come later. */
function Following({ saved }: { saved: Memory }): ReactElement {
  return <Signpost memory={useMemory(saved.id) ?? saved} />;
}

/** The signpost of the memory that was just saved, until the user goes elsewhere. */
export function JustSaved(): ReactElement | null {
  const scope = useScope();
  const navigation = useNavigation();
  const { colors } = useJournalTheme();
  const saved = useScoped(lastSaveOf, ({ memory }) => memory);
  useEffect(
    () => navigation.addListener('blur', () => lastSaveOf(scope).setState({ memory: null })),
    [navigation, scope],
  );
  if (!saved) return null;
  return (
    <View testID="just-saved" style={[styles.card, { backgroundColor: colors.background }]}>
      <After key={saved.id} ms={PLANTING_DELAY_MS}>
        <Following saved={saved} />
      </After>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 52 + EMBLEMS_HEIGHT, borderRadius: 12 },
  row: { flexDirection: 'row', alignItems: 'center' },
  emblem: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, padding: 8 },
  words: { flex: 1 },
  star: { width: 52, height: 52, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
