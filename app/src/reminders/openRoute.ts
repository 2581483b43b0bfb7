import type { LocalNotification } from '@/platform/notifications/notification';
import { navigator } from '@/ui/navigation';

/** Opens the screen that a notification leads to. */
export function openRoute(payload: LocalNotification['route']): void {
  navigator.dispatch({ type: 'NAVIGATE', payload });
}
