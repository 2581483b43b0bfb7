import { create } from 'zustand';
import type { Day } from '@core/days';

export interface LocalNotification {
  /** Stable: a later one with the same id takes its place. */
  id: string;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  route: { name: string; params?: Record<string, string> };
  silent?: boolean;
}

export interface ScheduledNotification extends LocalNotification {
  day: Day;
  /** `HH:mm` on the local clock. */
  time: string;
}

export interface Notifier {
  /** False where they are shown inside the app, which needs no permission. */
  needsPermission: boolean;
  /** Makes these the group's only waiting notifications. Those in the past are left out. */
  schedule(group: string, notifications: ScheduledNotification[]): Promise<void>;
  show(notification: LocalNotification): Promise<void>;
  /** Takes away those that are showing, in the app or in the system's list, and are old news. */
  withdraw(isOld: (id: string) => boolean): Promise<void>;
  /** Returns a function that stops it. */
  onTap(listener: (route: LocalNotification['route']) => void): () => void;
}

/** Those that the system cannot show, oldest first. The app shows them itself. */
export const useInAppNotifications = create<LocalNotification[]>(() => []);

export function dismissInApp(id: string): void {
  useInAppNotifications.setState((shown) => shown.filter((other) => other.id !== id), true);
}

export function withdrawInApp(isOld: (id: string) => boolean): void {
  for (const { id } of useInAppNotifications.getState()) if (isOld(id)) dismissInApp(id);
}

export function showInApp(notification: LocalNotification): void {
  dismissInApp(notification.id);
  useInAppNotifications.setState((shown) => [...shown, notification], true);
}
