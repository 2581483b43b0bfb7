import { useEffect } from 'react';
import { setPreferences, usePreferences } from '@/journal/preferences';
import { useSession } from '@/journal/session';
import { notifyError } from '@/ui/messages';
import { goTo, navigator } from '@/ui/navigation';

/** Shows the paywall once when a plan lapses, and only from Home, so that it interrupts no writing. */
export function PaywallRunner(): null {
  const account = useSession((session) => session.account);
  const shownTo = usePreferences((preferences) => preferences.paywallShownTo);
  useEffect(() => {
    const remember = (paywallShownTo: string | null): void =>
      void setPreferences({ paywallShownTo }).catch(notifyError);
    if (!account) return;
    if (account.plan !== 'lapsed') return shownTo === account.id ? remember(null) : undefined;
    if (shownTo === account.id) return;
    const showFromHome = (): void => {
      const route = navigator.getCurrentRoute();
      // Chat is a paywall already.
      if (route?.name === 'Plan' || Object(route?.params).section === 'chat')
        return remember(account.id);
      if (route?.name === 'Home') goTo('Plan');
    };
    const stop = navigator.addListener('state', showFromHome);
    showFromHome();
    return stop;
  }, [account, shownTo]);
  return null;
}
