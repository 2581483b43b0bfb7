import { Platform } from 'react-native';
import * as Notifications from 'expo-notifications';
import { dayOfMonth, monthNumberOf, yearOf } from '@core/days';
import { dueAt } from '@core/reminders';
import { takeUnderWay } from '../recording/underWay';
import {
  showInApp,
  withdrawInApp,
  type LocalNotification,
  type Notifier,
  type ScheduledNotification,
} from './notification';

/** On Android the sound belongs to the channel, and cannot be changed once that exists. */
const channelOf = ({ silent }: LocalNotification): string => (silent ? 'capsules' : 'journal');

/** Android asks for permission only once a channel exists. iOS has none, and ignores this. */
export async function prepareChannels(): Promise<void> {
  const importance = Notifications.AndroidImportance.DEFAULT;
  await Notifications.setNotificationChannelAsync('journal', {
    name: 'Daily reminder',
    importance,
  });
  await Notifications.setNotificationChannelAsync('capsules', {
    name: 'Time capsules',
    importance,
    sound: null,
    enableVibrate: false,
  });
}

/** iOS keeps a calendar trigger on the local clock through travel. Android knows only instants. */
function triggerFor(notification: ScheduledNotification): Notifications.NotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  const { day, time } = notification;
  if (Platform.OS !== 'ios')
    return { type: DATE, date: dueAt(notification), channelId: channelOf(notification) };
  const [hour, minute] = time.split(':').map(Number);
  const date = { year: yearOf(day), month: monthNumberOf(day), day: dayOfMonth(day) };
  return { type: CALENDAR, ...date, hour, minute };
}

async function post(
  { id, title, body, route, silent = false }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
  group?: string,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: !silent, data: { route, group } },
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
  if (wanted.length > 0) await prepareChannels();
  for (const notification of wanted) await post(notification, triggerFor(notification), group);
}

/** A sound would be recorded, and on Android a tap pauses the app, which ends the take. */
async function handleNotification(): Promise<Notifications.NotificationBehavior> {
  const mayDisturb = !takeUnderWay.getState();
  return {
    shouldShowBanner: mayDisturb,
    shouldShowList: true,
    shouldPlaySound: mayDisturb,
    shouldSetBadge: false,
  };
}

let scheduling = Promise.resolve();

export const notifications: Notifier = {
  needsPermission: true,
  schedule(group, all) {
    const replace = (): Promise<void> => replaceGroup(group, all);
    scheduling = scheduling.then(replace, replace);
    return scheduling;
  },
  async show(notification) {
    if (!(await isAllowed())) return showInApp(notification);
    await prepareChannels();
    await post(notification, Platform.OS === 'ios' ? null : { channelId: channelOf(notification) });
  },
  async withdraw(isOld) {
    withdrawInApp(isOld);
    for (const { request } of await Notifications.getPresentedNotificationsAsync())
      if (isOld(request.identifier))
        await Notifications.dismissNotificationAsync(request.identifier);
  },
  onTap(listener) {
    // Without a handler, one that arrives while the app is open is hidden.
    Notifications.setNotificationHandler({ handleNotification });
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
