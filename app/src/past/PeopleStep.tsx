import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { ChoicePage } from '@/avatar/ChoicePage';
import { useJournal } from '@/journal/store';
import { PersonBasics } from '@/people/PersonBasics';
import { Portrait } from '@/people/Portrait';
import { QuickLook } from '@/people/QuickLook';
import { IN_PAST } from '@/people/personDraft';
import { usePersonEditor } from '@/people/usePersonEditor';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { DraftNotice } from '@/ui/DraftNotice';
import { ErrorText } from '@/ui/ErrorText';
import { goTo } from '@/ui/navigation';
import { useAction } from '@/ui/useAction';
import { UserText } from '@/ui/UserText';
import { StepFrame, StepHeading, type StepProps } from './StepFrame';

function Company(): ReactElement | null {
  const people = useJournal((state) => state.people);
  if (people.length === 0) return null;
  return (
    <View style={styles.company}>
      {people.map(({ id, name, look }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={t('past.people.edit', { name })}
          style={({ pressed }) => [styles.member, pressed && styles.pressed]}
          onPress={() => goTo('Person', { id })}>
          <Portrait look={look} points={1.5} />
          <UserText variant="labelMedium" numberOfLines={1}>
            {name}
          </UserText>
        </Pressable>
      ))}
    </View>
  );
}

export function PeopleStep({ turnTo }: StepProps): ReactElement {
  const isAlone = useJournal((state) => state.people.length === 0);
  const editor = usePersonEditor(IN_PAST, undefined, { start: '' });
  const [tries, setTries] = useState(0);
  const { name, start } = editor.form;
  const isBegun = name !== '' || start !== '';

  async function save(): Promise<boolean> {
    const saved = await editor.save();
    setTries(tries + 1);
    return saved;
  }
  const add = useAction(save);

  return (
    <StepFrame
      step="people"
      isEmpty={isAlone && !isBegun}
      settle={async () => !isBegun || save()}
      turnTo={turnTo}>
      {editor.isReady && (
        // Each try starts the page again from the top, where its outcome is.
        <ChoicePage key={tries}>
          <StepHeading step="people" />
          <Company />
          <DraftNotice edit={editor} />
          <PersonBasics editor={editor} />
          <QuickLook editor={editor} />
        </ChoicePage>
      )}
      <View style={styles.foot}>
        <ErrorText>{add.error}</ErrorText>
        <Button mode="contained-tonal" icon="account-plus-outline" onPress={() => void add.run()}>
          {t('past.people.add')}
        </Button>
      </View>
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  foot: { paddingHorizontal: 16, paddingVertical: 8, gap: 4 },
  company: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  member: { alignItems: 'center', maxWidth: 96 },
  pressed: { opacity: 0.7 },
});
