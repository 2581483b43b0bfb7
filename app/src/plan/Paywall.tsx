import { useEffect, useState, type ReactElement } from 'react';
import { rememberAccount, useSession } from '@/journal/session';
import { billing } from '@/platform/billing';
import { useConnection } from '@/platform/server/connection';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ErrorText } from '@/ui/ErrorText';
import { Notice, OfflineNotice } from '@/ui/Notice';
import { useAction } from '@/ui/useAction';
import { describePlan } from './planWords';
import { restorePurchase } from './restorePurchase';

export function Paywall(): ReactElement | null {
  const account = useSession((session) => session.account);
  const online = useConnection((connection) => connection.online);
  const [canBuy, setCanBuy] = useState<boolean>();
  const buy = useAction(async () => rememberAccount(await billing.buy()));
  useEffect(() => {
    const ask = async (): Promise<void> => {
      const status = await billing.status();
      setCanBuy(status.canBuy);
      await rememberAccount(status.account);
    };
    // Offline, the banner says why nothing can be bought.
    ask().catch(() => undefined);
  }, [online]);
  if (!account) return null;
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
        <Button onPress={restorePurchase}>{t('plan.restore')}</Button>
        <ErrorText>{buy.error}</ErrorText>
      </EmptyState>
      {!paid && canBuy === false && <Notice icon="store-off-outline" text={t('plan.noStore')} />}
    </>
  );
}
