import { useState, type ReactElement } from 'react';
import { LIMITS } from '@core/limits';
import { changeAccount, useSession } from '@/journal/session';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { OptionRow } from '@/ui/OptionRow';
import { Sheet } from '@/ui/Sheet';
import { useAction } from '@/ui/useAction';

export function NameRow(): ReactElement {
  const name = useSession((session) => session.account?.displayName ?? '');
  const [typed, setTyped] = useState<string | null>(null);
  const close = (): void => setTyped(null);
  const save = useAction(async () => {
    await changeAccount({ displayName: typed?.trim() });
    close();
  });
  return (
    <>
      <OptionRow
        title={t('settings.name')}
        description={name || t('settings.noName')}
        icon="pencil-outline"
        onPress={() => setTyped(name)}
      />
      {typed !== null && (
        <Sheet
          title={t('settings.nameQuestion')}
          onDismiss={close}
          actions={
            <>
              <Button onPress={close}>{t('common.cancel')}</Button>
              <Button loading={save.busy} onPress={() => save.run()}>
                {t('common.save')}
              </Button>
            </>
          }>
          <Field
            autoFocus
            label={t('settings.name')}
            value={typed}
            error={save.error}
            maxLength={LIMITS.name}
            autoComplete="name"
            onChangeText={setTyped}
            onSubmitEditing={() => save.run()}
          />
        </Sheet>
      )}
    </>
  );
}
