import type { ReactElement } from 'react';
import { useScope } from '@/journal/scope';
import { useJournal } from '@/journal/store';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Hint } from '@/ui/Hint';
import { Sheet } from '@/ui/Sheet';
import { useAction } from '@/ui/useAction';
import { useHeadlineDraft } from './headlineDraft';

/** As much as the plate in a chapter's sky can hold. */
const LONGEST_HEADLINE = 70;

export function HeadlineDialog({
  year,
  onClose,
}: {
  year: number;
  onClose: () => void;
}): ReactElement {
  const { journal } = useScope();
  const saved = useJournal((state) => state.avatar?.headlinesByYear?.[year] ?? '');
  const draft = useHeadlineDraft(year);
  const typed = draft.value ?? saved;
  const finish = useAction(async (headline: string) => {
    if (headline !== saved) {
      await journal.update(
        'avatar',
        'avatar',
        (avatar) =>
          avatar && { ...avatar, headlinesByYear: { ...avatar.headlinesByYear, [year]: headline } },
      );
    }
    await draft.erase();
    onClose();
  });
  const save = (): Promise<void> => finish.run(typed.trim());
  return (
    <Sheet
      title={t('summary.headline.title', { year })}
      onDismiss={onClose}
      actions={
        <>
          <Button onPress={() => finish.run(saved)}>{t('common.cancel')}</Button>
          <Button loading={finish.busy} onPress={save}>
            {t('common.save')}
          </Button>
        </>
      }>
      <Field
        autoFocus
        label={t('summary.headline.label')}
        value={typed}
        error={finish.error}
        maxLength={LONGEST_HEADLINE}
        returnKeyType="done"
        onChangeText={draft.set}
        onSubmitEditing={save}
      />
      <Hint>{t('summary.headline.hint')}</Hint>
    </Sheet>
  );
}
