import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { addDays, localDay, type Day } from '@core/days';
import { readTypedDay } from '@core/dayInput';
import { LIMITS } from '@core/limits';
import { useDraft } from '@/journal/drafts';
import { useScope } from '@/journal/scope';
import { useJournal } from '@/journal/store';
import { askFor } from '@/permissions/usePermission';
import { useToday } from '@/platform/clock';
import { haptics } from '@/platform/display/haptics';
import { notifications } from '@/platform/notifications/notifications';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { formatDay } from '@/ui/dates';
import { DayField } from '@/ui/DayField';
import { ErrorText } from '@/ui/ErrorText';
import { Field } from '@/ui/Field';
import { Hint } from '@/ui/Hint';
import { confirm, notifyError } from '@/ui/messages';
import { goBack, goTo } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { useAction } from '@/ui/useAction';
import { CAPSULE_DRAFT, capsuleDraftSchema, sealDraft } from './seal';

function findFaults(
  { title, body, openAt }: Record<'title' | 'body' | 'openAt', string>,
  today: Day,
): Partial<Record<'title' | 'body' | 'openAt', string>> {
  const day = readTypedDay(openAt);
  return {
    ...(title.length > LIMITS.title && { title: t('capsules.longTitle', { limit: LIMITS.title }) }),
    ...(!body.trim() && { body: t('capsules.empty') }),
    ...(body.length > LIMITS.body && {
      body: t('capsules.longLetter', { limit: LIMITS.body.toLocaleString('en-US') }),
    }),
    ...(!day && { openAt: t('common.badDay') }),
    ...(day && day <= today && { openAt: t('capsules.tooSoon') }),
  };
}

export function CapsuleScreen(): ReactElement {
  const scope = useScope();
  const capsules = useJournal(({ overview }) => overview.capsules);
  const today = useToday();
  const draft = useDraft(CAPSULE_DRAFT, capsuleDraftSchema);
  const [blank] = useState(() => ({ title: '', body: '', openAt: addDays(today, 365) }));
  const [checked, setChecked] = useState(false);
  // A reload just after sealing finds the draft not yet erased.
  const isSpent = capsules.some(({ id }) => id === draft.value?.id);
  const { title, body, openAt } = (!isSpent && draft.value) || blank;
  const letter = { title, body, openAt };
  const faults = checked ? findFaults(letter, today) : {};

  const seal = useAction(async () => {
    setChecked(true);
    if (Object.keys(findFaults(letter, localDay(new Date()))).length > 0) return;
    const day = readTypedDay(openAt)!;
    const question = {
      title: t('capsules.question', { date: formatDay(day) }),
      message: t('capsules.warning'),
      action: t('capsules.seal'),
    };
    if (!(await confirm(question))) return;
    await sealDraft(scope, { ...letter, openAt: day });
    setChecked(false);
    // It is sealed by now, so the form must not stay to seal it again.
    await draft.erase().catch(notifyError);
    haptics.success();
    goBack();
    if (notifications.needsPermission) await askFor('notifications');
  });

  return (
    <Screen
      title={t('common.capsule')}
      leave="close"
      scroll
      actions={
        <Button mode="contained" icon="lock" onPress={() => seal.run()}>
          {t('capsules.seal')}
        </Button>
      }>
      {draft.value !== undefined && (
        <>
          <ErrorText>{seal.error}</ErrorText>
          <Hint>{t('capsules.intro')}</Hint>
          {capsules.length > 0 && (
            <Button mode="outlined" icon="email-multiple-outline" onPress={() => goTo('Capsules')}>
              {t('capsules.list.link', { count: capsules.length })}
            </Button>
          )}
          <DayField
            label={t('capsules.openAt')}
            value={openAt}
            error={faults.openAt}
            earliest={addDays(today, 1)}
            onChange={(typed) => draft.set({ ...letter, openAt: typed })}
          />
          <Field
            label={t('capsules.title')}
            value={title}
            error={faults.title}
            autoComplete="off"
            onChangeText={(typed) => draft.set({ ...letter, title: typed })}
          />
          <Field
            multiline
            label={t('capsules.letter')}
            value={body}
            error={faults.body}
            autoComplete="off"
            contentStyle={styles.letter}
            onChangeText={(typed) => draft.set({ ...letter, body: typed })}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ letter: { minHeight: 220 } });
