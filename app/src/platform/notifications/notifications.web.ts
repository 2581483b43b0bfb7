// A page cannot wake itself, so these appear only while it is open.
import { localDay } from '@core/days';
import { dueAt } from '@core/reminders';
import { useClock } from '../clock';
import {
  showInApp,
  type LocalNotification,
  type Notifier,
  type ScheduledNotification,
} from './notification';

const waiting = new Map<string, ScheduledNotification[]>();
let tapped: ((route: LocalNotification['route']) => void) | undefined;

async function show(notification: LocalNotification): Promise<void> {
  showInApp(notification);
  if (globalThis.Notification?.permission !== 'granted') return;
  const { id, title, body, route } = notification;
  try {
    new Notification(title, { body, tag: id }).onclick = () => {
      window.focus();
      tapped?.(route);
    };
  } catch {
    // Phone browsers allow them only from a service worker.
  }
}

function showDue(): void {
  const now = new Date();
  for (const [group, all] of waiting) {
    const due = all.filter((one) => dueAt(one) <= now);
    waiting.set(
      group,
      all.filter((one) => !due.includes(one)),
    );
    // After a long sleep, those of earlier days are no longer news.
    for (const one of due) if (one.day === localDay(now)) void show(one);
  }
}

export const notifications: Notifier = {
  needsPermission: false,
  async schedule(group, all) {
    waiting.set(
      group,
      all.filter((one) => dueAt(one) > new Date()),
    );
  },
  show,
  onTap(listener) {
    tapped = listener;
    // The app's clock rests while the tab is hidden, which is when a reminder is of most use.
    const timer = setInterval(showDue, 60_000);
    const stopWatching = useClock.subscribe(showDue);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  },
};
