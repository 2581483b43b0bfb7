import { useDeferredValue, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Person } from '@core/records';
import { useLatest } from '@/async/useLatest';
import { ChoicePage } from '@/avatar/ChoicePage';
import { LookPicker } from '@/avatar/LookPicker';
import { useScope } from '@/journal/scope';
import { useJournal } from '@/journal/store';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { DraftNotice } from '@/ui/DraftNotice';
import { ErrorText } from '@/ui/ErrorText';
import { Hint } from '@/ui/Hint';
import { ask, confirm, notify } from '@/ui/messages';
import { goBack, goToLife, type ScreenProps } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { useJournalTheme } from '@/ui/theme';
import { useAction } from '@/ui/useAction';
import { PersonBasics } from './PersonBasics';
import { PersonDetails } from './PersonDetails';
import { randomLooks, speciesOf } from './personForm';
import { Portrait } from './Portrait';
import { QuickLook } from './QuickLook';
import { subjectOf } from './personDraft';
import { usePersonEditor } from './usePersonEditor';

function confirmRemoval({ name }: Person): Promise<boolean> {
  return confirm({
    title: t('people.removeQuestion', { name }),
    message: t('people.removeMessage'),
    action: t('people.removeAction'),
    destructive: true,
  });
}

function confirmDiscarding(): Promise<boolean | null> {
  return ask({
    title: t('people.discardQuestion'),
    choices: [
      { label: t('people.keepEditing'), answer: false },
      { label: t('people.discard'), answer: true, destructive: true },
    ],
  });
}

function PersonForm({ person, name = '' }: { person?: Person; name?: string }): ReactElement {
  const { colors } = useJournalTheme();
  const { journal, signal } = useScope();
  const editor = usePersonEditor(subjectOf(person, name), person, { name });
  const [dressing, setDressing] = useState(false);
  const [refusals, setRefusals] = useState(0);
  // A new person's basics and look fill the screen, so what lies below them can follow.
  const showsDetails = useDeferredValue(editor.isReady) || !!person;
  const isDone = useRef(false);
  const { form, look, wear } = editor;

  const finish = useAction(async (outcome: 'save' | 'remove' | 'leave') => {
    if (outcome === 'save') {
      if (!(await editor.save())) {
        setRefusals(refusals + 1);
        return setDressing(false);
      }
    } else {
      if (outcome === 'remove' && person) {
        if (!(await confirmRemoval(person))) return;
        await journal.remove('person', person.id);
      } else if (editor.isChanged && !(await confirmDiscarding())) return;
      await editor.discard();
    }
    isDone.current = true;
    if (outcome === 'remove') goToLife('people');
    else goBack();
  });

  const leave = useLatest(() => {
    if (isDone.current || signal.aborted || !editor.isChanged) return;
    notify(t(editor.isKept ? 'memories.draft.kept' : 'memories.draft.notKept'));
  });
  useEffect(() => leave, [leave]);

  const figure = (
    <View style={styles.figure}>
      <Portrait look={look} points={2.5} />
      <View style={styles.buttons}>
        <Button
          mode="contained-tonal"
          icon={dressing ? 'check' : 'tshirt-crew-outline'}
          onPress={() => setDressing(!dressing)}>
          {t(dressing ? 'people.lookDone' : 'people.changeLook')}
        </Button>
        <Button icon="dice-5-outline" onPress={() => wear(randomLooks()[speciesOf(form.kind)])}>
          {t('people.shuffle')}
        </Button>
      </View>
    </View>
  );
  return (
    <Screen
      title={t(person ? 'people.editTitle' : 'people.addTitle')}
      leave="close"
      onLeave={() => void finish.run('leave')}
      actions={
        <Button mode="contained" onPress={() => void finish.run('save')}>
          {t('common.save')}
        </Button>
      }>
      {finish.error && (
        <View style={styles.padded}>
          <ErrorText>{finish.error}</ErrorText>
        </View>
      )}
      {dressing && 'hair' in look ? (
        <>
          <View style={styles.padded}>{figure}</View>
          <LookPicker look={look} onChange={wear} />
        </>
      ) : (
        editor.isReady && (
          // A refused Save starts the page again from the top, where its reasons are.
          <ChoicePage key={refusals}>
            {figure}
            {dressing ? (
              <QuickLook editor={editor} />
            ) : (
              <>
                <DraftNotice edit={editor} />
                <PersonBasics editor={editor} />
                {!person && <QuickLook editor={editor} />}
                {showsDetails && <PersonDetails editor={editor} />}
                {person && (
                  <Button textColor={colors.error} onPress={() => void finish.run('remove')}>
                    {t('people.remove')}
                  </Button>
                )}
              </>
            )}
          </ChoicePage>
        )
      )}
    </Screen>
  );
}

export function PersonScreen({ route }: ScreenProps<'Person'>): ReactElement {
  const { id, name } = route.params ?? {};
  const saved = useJournal((state) => state.people.find((known) => known.id === id));
  // Removing the person, here or elsewhere, must not pull the form away.
  const [opened] = useState(saved);
  if (!id || opened) return <PersonForm person={saved ?? opened} name={name} />;
  return (
    <Screen title={t('people.editTitle')} scroll>
      <Hint>{t('people.gone')}</Hint>
    </Screen>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  padded: { padding: 16 },
  buttons: { flex: 1, gap: 4 },
});
