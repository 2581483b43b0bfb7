import { setPreferences, usePreferences } from '@/journal/preferences';
import type { Scope } from '@/journal/scope';
import { notifyError } from '@/ui/messages';
import { goTo, useCurrentRoute } from '@/ui/navigation';

const remember = (paywallShownTo: string | null): void =>
  void setPreferences({ paywallShownTo }).catch(notifyError);

/** Shows the paywall once when a plan lapses, and only from Home, so that it interrupts no writing. */
export function announceLapse(scope: Scope): void {
  function check(): void {
    const { id, plan } = scope.account.getState();
    const route = useCurrentRoute.getState();
    const wasShown = usePreferences.getState().paywallShownTo === id;
    if (plan !== 'lapsed' && wasShown) remember(null);
    if (plan !== 'lapsed' || wasShown) return;
    // Chat is a paywall already.
    if (route?.name === 'Plan' || Object(route?.params).section === 'chat') remember(id);
    else if (route?.name === 'Home') goTo('Plan');
  }
  scope.onEnd(scope.account.subscribe(check));
  scope.onEnd(useCurrentRoute.subscribe(check));
  check();
}
