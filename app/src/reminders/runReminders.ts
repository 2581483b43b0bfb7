import type { Day } from '@core/days';
import { reminderDays } from '@core/reminders';
import { isCaptured } from '@core/streaks';
import { promptFor } from '@/capture/prompts';
import { usePreferences } from '@/journal/preferences';
import type { Scope } from '@/journal/scope';
import { startTask } from '@/journal/task';
import { usePermissions } from '@/permissions/usePermission';
import { useClock } from '@/platform/clock';
import { logged } from '@/platform/log';
import { dismissInApp, useInAppNotifications } from '@/platform/notifications/notification';
import { notifications } from '@/platform/notifications/notifications';
import { t } from '@/strings';

const GROUP = 'reminders';
const idFor = (day: Day): string => `reminder-${day}`;

function schedule({ contents }: Scope): Promise<void> {
  const { reminderOn: on, reminderTime: time } = usePreferences.getState();
  const { overview } = contents.getState();
  const days = on ? reminderDays(new Date(), time, (day) => isCaptured(overview, day)) : [];
  return notifications.schedule(
    GROUP,
    days.map((day) => ({
      id: idFor(day),
      day,
      time,
      title: t('reminders.notification'),
      body: promptFor(day),
      route: { name: 'Daily' },
    })),
  );
}

/** Keeps the coming reminders scheduled, and takes them back when the scope ends. */
export function runReminders(scope: Scope): void {
  let remindedOf = useClock.getState().today;
  async function update(): Promise<void> {
    const { today } = useClock.getState();
    if (today !== remindedOf || isCaptured(scope.contents.getState().overview, today))
      dismissInApp(idFor(remindedOf));
    remindedOf = today;
    await schedule(scope);
  }

  const task = startTask(scope, { name: 'schedule reminders', work: update });
  task.wakeOn(usePreferences, ({ reminderOn, reminderTime }) => [reminderOn, reminderTime]);
  task.wakeOn(usePermissions, (states) => states.notifications);
  task.wakeOn(scope.contents, ({ overview }) => isCaptured(overview, useClock.getState().today));
  // Android's alarms are instants.
  task.wakeOn(useClock, ({ today, now }) => [today, now.getTimezoneOffset()]);
  task.wake();
  scope.onEnd(() => {
    useInAppNotifications.setState([], true);
    notifications.schedule(GROUP, []).catch(logged('take reminders back'));
  });
}
