import { useState, type ReactElement } from 'react';
import { readTypedDay } from '@core/dayInput';
import { useScope } from '@/journal/scope';
import { useRead } from '@/journal/useRead';
import { t } from '@/strings';
import { EmptyState } from '@/ui/EmptyState';
import type { ScreenProps } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { openEdit, openNew } from './editorDrafts';
import { EditorForm } from './EditorForm';

export function WriteScreen({ route }: ScreenProps<'Write'>): ReactElement {
  const scope = useScope();
  const { id, date = '', draft } = route.params ?? {};
  const [discards, setDiscards] = useState(0);
  const opened = useRead(`${id} ${date} ${draft} ${discards}`, undefined, () =>
    id ? openEdit(scope, id) : openNew(scope, readTypedDay(date), draft),
  );
  if (opened)
    return (
      <EditorForm
        key={opened.draft.unique}
        opened={opened}
        goesOn={opened.draft.unique === draft}
        onDiscarded={() => setDiscards(discards + 1)}
      />
    );
  return (
    <Screen title={t(id ? 'memories.editing' : 'memories.writing')}>
      {opened === null && (
        <EmptyState title={t('memories.noEditTitle')} message={t('memories.noEditMessage')} />
      )}
    </Screen>
  );
}
