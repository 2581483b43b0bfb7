import type { Day } from '@core/days';
import { reminderDays } from '@core/reminders';
import { isCaptured } from '@core/streaks';
import { questionFor } from '@/capture/questions';
import { usePreferences } from '@/journal/preferences';
import type { Scope } from '@/journal/scope';
import { startTask } from '@/journal/task';
import { checkPermission, usePermissions } from '@/permissions/usePermission';
import { useClock } from '@/platform/clock';
import { logged } from '@/platform/log';
import { notifications } from '@/platform/notifications/notifications';
import type { PermissionState } from '@/platform/permissions/permission';
import { t } from '@/strings';

const GROUP = 'reminders';
const PREFIX = 'reminder-';
const idFor = (day: Day): string => PREFIX + day;

/** A browser shows them inside the app with no need to ask, unless its user has refused them. */
export const mayRemind = (permission: PermissionState | undefined): boolean =>
  notifications.needsPermission ? permission === 'granted' : permission !== 'denied';

async function updateReminders({ contents, signal }: Scope): Promise<void> {
  const allowed = mayRemind(await checkPermission('notifications'));
  if (signal.aborted) return;
  const { reminderOn, reminderTime: time } = usePreferences.getState();
  const { overview } = contents.getState();
  const { today } = useClock.getState();
  const isNeedless = (day: Day): boolean => !reminderOn || !allowed || isCaptured(overview, day);
  await notifications.schedule(
    GROUP,
    reminderDays(new Date(), time, isNeedless).map((day) => ({
      id: idFor(day),
      day,
      time,
      title: t('reminders.notification'),
      body: questionFor(day, overview),
      route: { name: 'Daily' },
    })),
  );
  await notifications.withdraw(
    (id) => id.startsWith(PREFIX) && (id !== idFor(today) || isNeedless(today)),
  );
}

/** Keeps the coming reminders scheduled, and takes them back when the scope ends. */
export function runReminders(scope: Scope): void {
  const task = startTask(scope, { name: 'schedule reminders', work: () => updateReminders(scope) });
  task.wakeOn(usePreferences, ({ reminderOn, reminderTime }) => [reminderOn, reminderTime]);
  task.wakeOn(usePermissions, (states) => states.notifications);
  task.wakeOn(scope.contents, ({ overview }) => isCaptured(overview, useClock.getState().today));
  // Android's alarms are instants.
  task.wakeOn(useClock, ({ today, now }) => [today, now.getTimezoneOffset()]);
  task.wake();
  scope.onEnd(() => {
    const takenBack = [notifications.schedule(GROUP, []), notifications.withdraw(() => true)];
    Promise.all(takenBack).catch(logged('take reminders back'));
  });
}
