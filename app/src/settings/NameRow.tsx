import { useState, type ReactElement } from 'react';
import { NameDialog } from '@/friends/useNameFirst';
import { useAccount } from '@/journal/account';
import { t } from '@/strings';
import { OptionRow } from '@/ui/OptionRow';

export function NameRow(): ReactElement {
  const name = useAccount((account) => account.displayName);
  const [editing, setEditing] = useState(false);
  return (
    <>
      <OptionRow
        title={t('settings.name')}
        description={name || t('settings.noName')}
        icon="pencil-outline"
        onPress={() => setEditing(true)}
      />
      {editing && (
        <NameDialog label={t('settings.name')} mayBeBlank onDone={() => setEditing(false)} />
      )}
    </>
  );
}
