import type { ReactElement } from 'react';
import { changeAccount, useSession } from '@/journal/session';
import { t } from '@/strings';
import { notifyError } from '@/ui/messages';
import { OptionRow } from '@/ui/OptionRow';

export function AiSharingRow(): ReactElement {
  const on = useSession((session) => session.account?.aiConsent ?? false);
  return (
    <OptionRow
      title={t('chat.sharing')}
      description={t('chat.sharingHint')}
      on={on}
      onPress={() => changeAccount({ aiConsent: !on }).catch(notifyError)}
    />
  );
}
