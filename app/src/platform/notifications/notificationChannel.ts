import { AndroidImportance, setNotificationChannelAsync } from 'expo-notifications';

export const CHANNEL = 'journal';

/** Android asks for permission only once a channel exists. iOS has none, and ignores this. */
export async function prepareChannel(): Promise<void> {
  await setNotificationChannelAsync(CHANNEL, {
    name: 'Reminders and time capsules',
    importance: AndroidImportance.DEFAULT,
  });
}
