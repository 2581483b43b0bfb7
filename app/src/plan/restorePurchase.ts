import { rememberAccount } from '@/journal/session';
import { billing } from '@/platform/billing';
import { t } from '@/strings';
import { notify, notifyError } from '@/ui/messages';

export async function restorePurchase(): Promise<void> {
  try {
    const account = await billing.restore();
    await rememberAccount(account);
    notify(t(account.plan === 'active' ? 'plan.restored' : 'plan.nothingToRestore'));
  } catch (error) {
    notifyError(error);
  }
}
