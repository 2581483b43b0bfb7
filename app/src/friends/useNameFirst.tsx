import { useState, type ReactElement } from 'react';
import { LIMITS } from '@core/limits';
import { changeAccount } from '@/journal/account';
import { useScope } from '@/journal/scope';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Hint } from '@/ui/Hint';
import { Sheet } from '@/ui/Sheet';
import { useAction } from '@/ui/useAction';

interface Props {
  label?: string;
  mayBeBlank?: boolean;
  onDone: (named: boolean) => void;
}

export function NameDialog({
  label = t('friends.name.label'),
  mayBeBlank = false,
  onDone,
}: Props): ReactElement {
  const scope = useScope();
  const [typed, setTyped] = useState(scope.account.getState().displayName);
  const [blank, setBlank] = useState(false);
  const save = useAction(async () => {
    const displayName = typed.trim();
    const isMissing = !displayName && !mayBeBlank;
    setBlank(isMissing);
    if (isMissing) return;
    await changeAccount(scope, { displayName });
    onDone(true);
  });
  return (
    <Sheet
      title={t('friends.name.title')}
      onDismiss={() => onDone(false)}
      actions={
        <>
          <Button onPress={() => onDone(false)}>{t('common.cancel')}</Button>
          <Button loading={save.busy} onPress={() => save.run()}>
            {t('common.save')}
          </Button>
        </>
      }>
      <Hint>{t('friends.name.message')}</Hint>
      <Field
        autoFocus
        label={label}
        value={typed}
        error={blank ? t('friends.name.blank') : save.error}
        maxLength={LIMITS.name}
        autoComplete="name"
        onChangeText={setTyped}
        onSubmitEditing={() => save.run()}
      />
    </Sheet>
  );
}

interface NameFirst {
  /** Asks for a display name if there is none. False if the user backs out. */
  ensureName: () => Promise<boolean>;
  nameDialog: ReactElement | null;
}

export function useNameFirst(): NameFirst {
  const scope = useScope();
  const [nameDialog, setDialog] = useState<ReactElement | null>(null);
  async function ensureName(): Promise<boolean> {
    if (scope.account.getState().displayName) return true;
    const named = await new Promise<boolean>((done) => setDialog(<NameDialog onDone={done} />));
    setDialog(null);
    return named;
  }
  return { ensureName, nameDialog };
}
