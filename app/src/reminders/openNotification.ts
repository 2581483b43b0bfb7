import { dequal } from 'dequal';
import type { LocalNotification } from '@/platform/notifications/notification';
import { takeUnderWay } from '@/platform/recording/underWay';
import { openRoute, useCurrentRoute } from '@/ui/navigation';

/** Follows a tapped notification. It never ends a take, and never resets a screen that is in use. */
export function openNotification(route: LocalNotification['route']): void {
  const current = useCurrentRoute.getState();
  const isThere =
    current?.name === route.name && (!route.params || dequal(current.params, route.params));
  if (isThere) return;
  if (!takeUnderWay.getState()) return openRoute(route);
  const stopWaiting = takeUnderWay.subscribe(() => {
    stopWaiting();
    if (useCurrentRoute.getState()) openRoute(route);
  });
}
