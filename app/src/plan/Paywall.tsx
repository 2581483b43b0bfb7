import type { ReactElement } from 'react';
import { useLoaded } from '@/async/useLoaded';
import { rememberAccount, useAccount } from '@/journal/account';
import { useScope } from '@/journal/scope';
import { billingThrough } from '@/platform/billing';
import { useConnection } from '@/platform/server/connection';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ErrorText } from '@/ui/ErrorText';
import { Notice, OfflineNotice } from '@/ui/Notice';
import { useAction } from '@/ui/useAction';
import { describePlan, restorePurchase } from './subscription';

export function Paywall(): ReactElement {
  const scope = useScope();
  const account = useAccount();
  const online = useConnection((connection) => connection.online);
  const billing = billingThrough(scope.server);
  const buy = useAction(async () => rememberAccount(scope, await billing.buy()));
  async function askIfForSale(): Promise<boolean> {
    const status = await billing.status();
    await rememberAccount(scope, status.account);
    return status.canBuy;
  }
  // Offline, the banner says why nothing can be bought.
  const { value: canBuy } = useLoaded('plan', askIfForSale, { version: String(online) });
  const paid = account.plan === 'active';
  return (
    <>
      <OfflineNotice />
      <EmptyState title={describePlan(account)} message={t('plan.pitch')}>
        {!paid && (
          <Button mode="contained" disabled={!canBuy} loading={buy.busy} onPress={() => buy.run()}>
            {t('plan.buy')}
          </Button>
        )}
        <Button onPress={() => restorePurchase(scope)}>{t('plan.restore')}</Button>
        <ErrorText>{buy.error}</ErrorText>
      </EmptyState>
      {!paid && canBuy === false && <Notice icon="store-off-outline" text={t('plan.noStore')} />}
    </>
  );
}
