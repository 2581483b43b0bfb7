// A page cannot wake itself, so these appear only while it is open.
import { localDay } from '@core/days';
import { dueAt } from '@core/reminders';
import { useClock } from '../clock';
import { logFailure } from '../log';
import { takeUnderWay } from '../recording/underWay';
import {
  showInApp,
  withdrawInApp,
  type LocalNotification,
  type Notifier,
  type ScheduledNotification,
} from './notification';

const waiting = new Map<string, ScheduledNotification[]>();
const shown = new Map<string, Notification>();
let tapped: ((route: LocalNotification['route']) => void) | undefined;

function withdraw(isOld: (id: string) => boolean): void {
  withdrawInApp(isOld);
  for (const [id, own] of shown) {
    if (!isOld(id)) continue;
    own.close();
    shown.delete(id);
  }
}

function show(notification: LocalNotification): void {
  showInApp(notification);
  if (globalThis.Notification?.permission !== 'granted') return;
  const { id, title, body, route, silent } = notification;
  try {
    const own = new Notification(title, {
      body,
      tag: id,
      silent: silent || takeUnderWay.getState(),
    });
    shown.set(id, own);
    own.onclick = () => {
      window.focus();
      withdraw((other) => other === id);
      tapped?.(route);
    };
  } catch (error) {
    // Phone browsers allow them only from a service worker.
    logFailure('show a notification', error);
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
    for (const one of due) if (one.day === localDay(now)) show(one);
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
  show: async (notification) => show(notification),
  withdraw: async (isOld) => withdraw(isOld),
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
