import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { checkPerson } from '@core/people';
import { personSchema, type Person } from '@core/records';
import { LookPicker } from '@/avatar/LookPicker';
import { PetLookPicker } from '@/avatar/PetLookPicker';
import { useDraft } from '@/journal/drafts';
import { useScope } from '@/journal/scope';
import { useToday } from '@/platform/clock';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { ErrorText } from '@/ui/ErrorText';
import { Hint } from '@/ui/Hint';
import { ask, confirm } from '@/ui/messages';
import { goBack, type ScreenProps } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { useJournalTheme } from '@/ui/theme';
import { useAction } from '@/ui/useAction';
import { PersonDetails } from './PersonDetails';
import {
  draftOf,
  personDraftSchema,
  randomLooks,
  speciesOf,
  type PersonDraft,
} from './personDraft';
import { Portrait } from './Portrait';

function PersonForm({ person }: { person: Person | undefined }): ReactElement {
  const { colors } = useJournalTheme();
  const { journal } = useScope();
  const today = useToday();
  const kept = useDraft(`person-${person?.id ?? 'new'}`, personDraftSchema);
  const [untouched] = useState(() => draftOf(person, today));
  const [tried, setTried] = useState(false);
  const [dressing, setDressing] = useState(false);
  const draft = kept.value ?? untouched;
  const species = speciesOf(draft.kind);
  const checked = checkPerson(draft, today);
  const change = (parts: Partial<PersonDraft>): void => kept.set({ ...draft, ...parts });
  const wear = (look: Person['look']): void =>
    change({ looks: { ...draft.looks, [species]: look } });

  const finish = useAction(async (outcome: 'save' | 'remove' | 'leave') => {
    if (outcome === 'save') {
      setTried(true);
      if ('faults' in checked) return setDressing(false);
      await journal.put(
        'person',
        personSchema.parse({ ...draft, ...checked, look: draft.looks[species] }),
      );
    } else if (outcome === 'remove') {
      const question = {
        title: t('people.removeQuestion', { name: draft.name }),
        message: t('people.removeMessage'),
        action: t('people.removeAction'),
        destructive: true,
      };
      if (!(await confirm(question))) return;
      await journal.remove('person', draft.id);
    } else if (kept.value) {
      const choices = [
        { label: t('people.keepEditing'), answer: false },
        { label: t('people.discard'), answer: true, destructive: true },
      ];
      if (!(await ask({ title: t('people.discardQuestion'), choices }))) return;
    }
    await kept.erase();
    goBack();
  });

  return (
    <Screen
      title={t(person ? 'people.editTitle' : 'people.addTitle')}
      leave="close"
      onLeave={() => finish.run('leave')}
      scroll={!dressing || species !== 'human'}
      actions={
        <Button mode="contained" onPress={() => finish.run('save')}>
          {t('common.save')}
        </Button>
      }>
      {kept.value !== undefined && (
        <>
          <View style={[styles.figure, dressing && species === 'human' && styles.padded]}>
            <Portrait look={draft.looks[species]} points={3} />
            <View style={styles.buttons}>
              <Button
                mode="contained-tonal"
                icon={dressing ? 'check' : 'tshirt-crew-outline'}
                onPress={() => setDressing(!dressing)}>
                {t(dressing ? 'people.lookDone' : 'people.changeLook')}
              </Button>
              <Button icon="dice-5-outline" onPress={() => wear(randomLooks()[species])}>
                {t('people.shuffle')}
              </Button>
              <ErrorText>{finish.error}</ErrorText>
            </View>
          </View>
          {!dressing && (
            <PersonDetails
              draft={draft}
              faults={tried && 'faults' in checked ? checked.faults : {}}
              onChange={change}
            />
          )}
          {!dressing && person && (
            <Button textColor={colors.error} onPress={() => finish.run('remove')}>
              {t('people.remove')}
            </Button>
          )}
          {dressing &&
            (species === 'human' ? (
              <LookPicker look={draft.looks.human} onChange={wear} />
            ) : (
              <PetLookPicker species={species} look={draft.looks[species]} onChange={wear} />
            ))}
        </>
      )}
    </Screen>
  );
}

export function PersonScreen({ route }: ScreenProps<'Person'>): ReactElement {
  const { contents } = useScope();
  const id = route.params?.id;
  // Read once, so that removing the person does not pull the form away before it has closed.
  const [person] = useState(() => contents.getState().people.find((known) => known.id === id));
  if (!id || person) return <PersonForm person={person} />;
  return (
    <Screen title={t('people.editTitle')} scroll>
      <Hint>{t('people.gone')}</Hint>
    </Screen>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  padded: { padding: 16 },
  buttons: { flex: 1, gap: 8 },
});
