import type { ReactElement } from 'react';
import { changeAccount, useAccount } from '@/journal/account';
import { useScope } from '@/journal/scope';
import { t } from '@/strings';
import { notifyError } from '@/ui/messages';
import { OptionRow } from '@/ui/OptionRow';

export function AiSharingRow(): ReactElement {
  const scope = useScope();
  const on = useAccount((account) => account.aiConsent);
  return (
    <OptionRow
      title={t('chat.sharing')}
      description={t('chat.sharingHint')}
      on={on}
      onPress={() => changeAccount(scope, { aiConsent: !on }).catch(notifyError)}
    />
  );
}
