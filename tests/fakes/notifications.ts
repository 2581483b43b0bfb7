// expo-notifications as its native code behaves. An identifier replaces its namesake. Android has no
// calendar trigger, takes a sound from the channel, and drops overdue triggers when it boots.
import { Platform } from 'react-native';

const dueAt = ({ trigger: { date, year, month, day, hour, minute } }) =>
  date ?? new Date(year, month - 1, day, hour, minute);

function makesSound({ content, trigger }) {
  if (Platform.OS === 'ios') return content.sound !== false;
  // An unknown channel is replaced by the library's own, which has a sound.
  return centre.channels.get(trigger?.channelId)?.sound !== null;
}

async function present(request, inFront) {
  if (!centre.permission.granted) return;
  const always = { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true };
  const behaviour = inFront ? await centre.handler?.handleNotification({ request }) : always;
  if (!behaviour?.shouldShowList) return;
  centre.presented.set(request.identifier, {
    ...request,
    banner: behaviour.shouldShowBanner,
    sounded: behaviour.shouldPlaySound && makesSound(request),
  });
}

export const centre = {
  reset() {
    Object.assign(centre, {
      permission: { granted: true, canAskAgain: true },
      allows: true,
      channels: new Map(),
      waiting: new Map(),
      presented: new Map(),
      handler: null,
      lastResponse: null,
      onResponse: null,
    });
  },
  takeDue() {
    const due = [...centre.waiting.values()].filter((request) => dueAt(request) <= new Date());
    for (const { identifier } of due) centre.waiting.delete(identifier);
    return due;
  },
  async deliverDue({ inFront = false } = {}) {
    for (const request of centre.takeDue()) await present(request, inFront);
  },
  /** After having been switched off until now. */
  boot() {
    centre.takeDue();
    centre.presented.clear();
  },
  /** Where the app is closed, the tap waits for it as the last response. */
  tap(id) {
    centre.lastResponse = { notification: { request: centre.presented.get(id) } };
    centre.presented.delete(id);
    centre.onResponse?.(centre.lastResponse);
  },
};
centre.reset();

export const SchedulableTriggerInputTypes = { CALENDAR: 'calendar', DATE: 'date' };
export const AndroidImportance = { DEFAULT: 5 };
export const setNotificationHandler = (handler) => (centre.handler = handler);
export const getPermissionsAsync = async () => centre.permission;
export const requestPermissionsAsync = async () =>
  (centre.permission = { granted: centre.allows, canAskAgain: centre.allows });
export const getAllScheduledNotificationsAsync = async () => [...centre.waiting.values()];
export const cancelScheduledNotificationAsync = async (id) => void centre.waiting.delete(id);
export const getPresentedNotificationsAsync = async () =>
  [...centre.presented.values()].map((request) => ({ request }));
export const dismissNotificationAsync = async (id) => void centre.presented.delete(id);
export const getLastNotificationResponse = () => centre.lastResponse;
export const clearLastNotificationResponse = () => (centre.lastResponse = null);

/** A channel keeps the sound that it was made with. */
export async function setNotificationChannelAsync(id, channel) {
  if (!centre.channels.has(id)) centre.channels.set(id, channel);
}

export async function scheduleNotificationAsync(request) {
  const type = request.trigger?.type;
  if (type === 'calendar' && Platform.OS === 'android')
    throw new Error('Trigger of type: calendar is not supported on Android.');
  if (type) centre.waiting.set(request.identifier, request);
  else await present(request, true);
  return request.identifier;
}

export function addNotificationResponseReceivedListener(listener) {
  centre.onResponse = listener;
  return { remove: () => (centre.onResponse = null) };
}
