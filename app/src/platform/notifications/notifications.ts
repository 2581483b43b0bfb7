import { Platform } from 'react-native';
import * as Notifications from 'expo-notifications';
import { dayOfMonth, monthNumberOf, yearOf } from '@core/days';
import { dueAt } from '@core/reminders';
import {
  showInApp,
  type LocalNotification,
  type Notifier,
  type ScheduledNotification,
} from './notification';
import { CHANNEL, prepareChannel } from './notificationChannel';

const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;

/** iOS keeps a calendar trigger on the local clock through travel. Android knows only instants. */
function triggerFor({ day, time }: ScheduledNotification): Notifications.NotificationTriggerInput {
  if (Platform.OS !== 'ios') return { type: DATE, date: dueAt({ day, time }), channelId: CHANNEL };
  const [hour, minute] = time.split(':').map(Number);
  const date = { year: yearOf(day), month: monthNumberOf(day), day: dayOfMonth(day) };
  return { type: CALENDAR, ...date, hour, minute };
}

async function post(
  { id, title, body, route }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
  group?: string,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { route, group } },
    trigger,
  });
}

const isAllowed = async (): Promise<boolean> => (await Notifications.getPermissionsAsync()).granted;

async function replaceGroup(group: string, all: ScheduledNotification[]): Promise<void> {
  const wanted = (await isAllowed()) ? all.filter((one) => dueAt(one) > new Date()) : [];
  for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (content.data?.group === group && !wanted.some(({ id }) => id === identifier))
      await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  if (wanted.length > 0) await prepareChannel();
  for (const notification of wanted) await post(notification, triggerFor(notification), group);
}

let scheduling: Promise<unknown> = Promise.resolve();

export const notifications: Notifier = {
  needsPermission: true,
  schedule(group, all) {
    const done = scheduling.then(() => replaceGroup(group, all));
    scheduling = done.catch(() => undefined);
    return done;
  },
  async show(notification) {
    if (!(await isAllowed())) return showInApp(notification);
    await prepareChannel();
    await post(notification, Platform.OS === 'ios' ? null : { channelId: CHANNEL });
  },
  onTap(listener) {
    // Without a handler, one that arrives while the app is open is hidden.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    const open = (response: Notifications.NotificationResponse | null): void => {
      const route = response?.notification.request.content.data?.route;
      if (!route) return;
      Notifications.clearLastNotificationResponse();
      listener(route as LocalNotification['route']);
    };
    // The tap that launched the app came before anything was listening.
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
