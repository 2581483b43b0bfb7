import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { addDays, localDay, readTypedDay, type Day } from '@core/days';
import { LIMITS } from '@core/limits';
import { memoryIdFor } from '@core/memories';
import { useDraft } from '@/journal/drafts';
import { useScope } from '@/journal/scope';
import { askFor } from '@/permissions/usePermission';
import { useToday } from '@/platform/clock';
import { haptics } from '@/platform/display/haptics';
import { newId } from '@/platform/ids';
import { notifications } from '@/platform/notifications/notifications';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { formatDay } from '@/ui/dates';
import { DayField } from '@/ui/DayField';
import { ErrorText } from '@/ui/ErrorText';
import { Field } from '@/ui/Field';
import { Hint } from '@/ui/Hint';
import { confirm } from '@/ui/messages';
import { goBack } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { useAction } from '@/ui/useAction';
import { CAPSULE_DRAFT, capsuleDraftSchema, sealCapsule } from './seal';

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
  const { journal } = useScope();
  const today = useToday();
  const draft = useDraft(CAPSULE_DRAFT, capsuleDraftSchema);
  const [blank] = useState(() => ({
    id: memoryIdFor(today, newId()),
    title: '',
    body: '',
    openAt: addDays(today, 365),
  }));
  const [checked, setChecked] = useState(false);
  const letter = draft.value ?? blank;
  const faults = checked ? findFaults(letter, today) : {};

  const seal = useAction(async () => {
    setChecked(true);
    if (Object.keys(findFaults(letter, localDay(new Date()))).length > 0) return;
    const openAt = readTypedDay(letter.openAt)!;
    const question = {
      title: t('capsules.question', { date: formatDay(openAt) }),
      message: t('capsules.warning'),
      action: t('capsules.seal'),
    };
    if (!(await confirm(question))) return;
    await sealCapsule(
      journal,
      letter.id,
      { title: letter.title.trim(), body: letter.body.trim() },
      openAt,
      new Date(),
    );
    setChecked(false);
    await draft.erase();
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
          <DayField
            label={t('capsules.openAt')}
            value={letter.openAt}
            error={faults.openAt}
            earliest={addDays(today, 1)}
            onChange={(openAt) => draft.set({ ...letter, openAt })}
          />
          <Field
            label={t('capsules.title')}
            value={letter.title}
            error={faults.title}
            autoComplete="off"
            onChangeText={(title) => draft.set({ ...letter, title })}
          />
          <Field
            multiline
            label={t('capsules.letter')}
            value={letter.body}
            error={faults.body}
            autoComplete="off"
            contentStyle={styles.letter}
            onChangeText={(body) => draft.set({ ...letter, body })}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ letter: { minHeight: 220 } });
