import { useEffect } from 'react';
import type { Day } from '@core/days';
import { reminderDays } from '@core/reminders';
import { isCaptured } from '@core/streaks';
import { promptFor } from '@/capture/prompts';
import { usePreferences } from '@/journal/preferences';
import { useJournal } from '@/journal/store';
import { usePermission } from '@/permissions/usePermission';
import { useClock, useToday } from '@/platform/clock';
import { dismissInApp, useInAppNotifications } from '@/platform/notifications/notification';
import { notifications } from '@/platform/notifications/notifications';
import { t } from '@/strings';
import { notifyError } from '@/ui/messages';
import { openRoute } from './openRoute';

const GROUP = 'reminders';
const idFor = (day: Day): string => `reminder-${day}`;

function schedule(on: boolean, time: string): Promise<void> {
  const { overview } = useJournal.getState();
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

/** Android also unmounts the app when Back closes it, and then the reminders must stay. */
function clearIfSignedOut(): void {
  if (useJournal.getState().journal) return;
  useInAppNotifications.setState([], true);
  notifications.schedule(GROUP, []).catch(notifyError);
}

export function ReminderRunner(): null {
  const on = usePreferences((preferences) => preferences.reminderOn);
  const time = usePreferences((preferences) => preferences.reminderTime);
  const today = useToday();
  const captured = useJournal((state) => isCaptured(state.overview, today));
  const permission = usePermission('notifications');
  // Android's alarms are instants, and it drops overdue ones at a restart.
  const zoneOffset = useClock((clock) => clock.now.getTimezoneOffset());
  const foreground = useClock((clock) => clock.foreground);

  useEffect(() => {
    if (permission) schedule(on, time).catch(notifyError);
  }, [on, time, today, captured, permission, zoneOffset, foreground]);
  useEffect(() => () => dismissInApp(idFor(today)), [today, captured]);
  useEffect(() => notifications.onTap(openRoute), []);
  useEffect(() => clearIfSignedOut, []);
  return null;
}
