import type { Account } from '@core/api/account';
import { localDay } from '@core/days';
import { rememberAccount } from '@/journal/account';
import type { Scope } from '@/journal/scope';
import { billingThrough } from '@/platform/billing';
import { t } from '@/strings';
import { formatDay } from '@/ui/dates';
import { notify, notifyError } from '@/ui/messages';

export function describePlan({ plan, trialEndsAt }: Account): string {
  return t(`plan.status.${plan}`, { date: formatDay(localDay(new Date(trialEndsAt))) });
}

export async function restorePurchase(scope: Scope): Promise<void> {
  try {
    const account = await billingThrough(scope.server).restore();
    await rememberAccount(scope, account);
    notify(t(account.plan === 'active' ? 'plan.restored' : 'plan.nothingToRestore'));
  } catch (error) {
    notifyError(error);
  }
}
