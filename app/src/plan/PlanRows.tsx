import type { ReactElement } from 'react';
import { useAccount } from '@/journal/account';
import { useScope } from '@/journal/scope';
import { t } from '@/strings';
import { goTo } from '@/ui/navigation';
import { OptionRow } from '@/ui/OptionRow';
import { describePlan, restorePurchase } from './subscription';

export function PlanRows(): ReactElement {
  const scope = useScope();
  const account = useAccount();
  return (
    <>
      <OptionRow
        title={t('plan.subscription')}
        description={describePlan(account)}
        icon="chevron-right"
        onPress={() => goTo('Plan')}
      />
      <OptionRow title={t('plan.restore')} icon="restore" onPress={() => restorePurchase(scope)} />
    </>
  );
}
