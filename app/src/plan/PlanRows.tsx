import type { ReactElement } from 'react';
import { useSession } from '@/journal/session';
import { t } from '@/strings';
import { goTo } from '@/ui/navigation';
import { OptionRow } from '@/ui/OptionRow';
import { describePlan } from './planWords';
import { restorePurchase } from './restorePurchase';

export function PlanRows(): ReactElement | null {
  const account = useSession((session) => session.account);
  if (!account) return null;
  return (
    <>
      <OptionRow
        title={t('plan.subscription')}
        description={describePlan(account)}
        icon="chevron-right"
        onPress={() => goTo('Plan')}
      />
      <OptionRow title={t('plan.restore')} icon="restore" onPress={restorePurchase} />
    </>
  );
}
