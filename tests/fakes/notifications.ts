// expo-notifications: an identifier replaces its namesake, and Android has no calendar trigger.
import { Platform } from 'react-native';

export const centre = {
  reset() {
    Object.assign(centre, {
      permission: { granted: true, canAskAgain: true },
      allows: true,
      waiting: new Map(),
      presented: [],
      lastResponse: null,
      onResponse: null,
    });
  },
};
centre.reset();

export const SchedulableTriggerInputTypes = { CALENDAR: 'calendar', DATE: 'date' };
export const AndroidImportance = { DEFAULT: 5 };
export const setNotificationChannelAsync = async () => null;
export const setNotificationHandler = () => {};
export const getPermissionsAsync = async () => centre.permission;
export const requestPermissionsAsync = async () =>
  (centre.permission = { granted: centre.allows, canAskAgain: centre.allows });
export const getAllScheduledNotificationsAsync = async () => [...centre.waiting.values()];
export const cancelScheduledNotificationAsync = async (id) => void centre.waiting.delete(id);
export const getLastNotificationResponse = () => centre.lastResponse;
export const clearLastNotificationResponse = () => (centre.lastResponse = null);

export async function scheduleNotificationAsync(request) {
  const type = request.trigger?.type;
  if (type === 'calendar' && Platform.OS === 'android')
    throw new Error('Trigger of type: calendar is not supported on Android.');
  if (type) centre.waiting.set(request.identifier, request);
  else centre.presented.push(request);
  return request.identifier;
}

export function addNotificationResponseReceivedListener(listener) {
  centre.onResponse = listener;
  return { remove: () => (centre.onResponse = null) };
}
