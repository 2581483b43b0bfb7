import { Linking, Platform } from 'react-native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { blankDraft } from '@/capture/captureDrafts';
import { saveCapture } from '@/capture/saveCapture';
import { usePreferences } from '@/journal/preferences';
import { useClock } from '@/platform/clock';
import { newId } from '@/platform/ids';
import { notifications } from '@/platform/notifications/notifications';
import { ReminderOffer } from '@/reminders/ReminderOffer';
import { ReminderRows } from '@/reminders/ReminderRows';
import { runReminders } from '@/reminders/runReminders';
import { disk } from '../fakes/fileSystem';
import { centre } from '../fakes/notifications';
import { openTestScope, scope } from './scope';

jest.mock('expo-notifications', () => require('../fakes/notifications'));
jest.mock('expo-camera', () => ({}));
jest.mock('expo-media-library', () => ({}));
jest.mock('react-native-paper-dates', () => ({ registerTranslation() {} }));

const NOON = new Date(2031, 2, 4, 12);
const settle = () => act(() => jest.advanceTimersByTimeAsync(10));
const firstTrigger = () => [...centre.waiting.values()][0].trigger;
const capsule = { id: 'capsule', title: 'Open', body: '', route: { name: 'Memory' } };

async function show(element) {
  render(element);
  await settle();
  await settle();
}

async function remind() {
  runReminders(scope);
  await settle();
}

afterEach(async () => {
  scope.end();
  await settle();
});
beforeEach(async () => {
  jest.useFakeTimers({ now: NOON });
  disk.reset();
  centre.reset();
  useClock.setState({ now: NOON, today: '2031-03-04', foreground: true });
  usePreferences.setState({ reminderOn: true, reminderTime: '19:00' });
  await openTestScope(newId());
});

test('a capture at noon leaves no reminder today, and one tomorrow', async () => {
  await remind();
  expect(centre.waiting.size).toBe(30);
  await act(() => saveCapture(scope.journal, 'type', { ...blankDraft(), words: 'Noon' }));
  await settle();
  expect(firstTrigger()).toEqual({
    type: 'calendar',
    year: 2031,
    month: 3,
    day: 5,
    hour: 19,
    minute: 0,
  });
});

test('Android gets instants, set again when the time zone changes', async () => {
  const system = jest.replaceProperty(Platform, 'OS', 'android');
  await remind();
  expect(firstTrigger()).toMatchObject({ type: 'date', date: new Date(2031, 2, 4, 19) });
  centre.waiting.clear();
  const abroad = Object.assign(new Date(), { getTimezoneOffset: () => 1 });
  act(() => useClock.setState({ now: abroad }));
  await settle();
  expect(centre.waiting.size).toBe(30);
  system.restore();
});

test("signing out clears the reminders, but no other group's", async () => {
  await notifications.schedule('capsules', [
    { ...capsule, day: '2032-01-01', time: '09:00' },
    { ...capsule, id: 'past', day: '2031-03-04', time: '09:00' },
  ]);
  await remind();
  expect(centre.waiting.size).toBe(31);
  act(() => scope.end());
  await settle();
  expect([...centre.waiting.keys()]).toEqual(['capsule']);
});

test('the tap that launched the app opens its screen once', async () => {
  await notifications.show(capsule);
  centre.lastResponse = { notification: { request: centre.presented[0] } };
  const open = jest.fn();
  notifications.onTap(open)();
  notifications.onTap(open)();
  expect(open.mock.calls).toEqual([[{ name: 'Memory' }]]);
});

test('with notifications denied the switch is off, says why, and leads to the settings', async () => {
  centre.permission = { granted: false, canAskAgain: false };
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await show(<ReminderRows />);
  expect(screen.getByRole('switch')).not.toBeChecked();
  fireEvent.press(screen.getByText(/notifications are turned off/));
  await settle();
  expect(openSettings).toHaveBeenCalled();
});

test('permission is asked for only when the offer is accepted', async () => {
  centre.permission = { granted: false, canAskAgain: true };
  await remind();
  await show(<ReminderOffer />);
  expect([centre.permission.granted, centre.waiting.size]).toEqual([false, 0]);
  fireEvent.press(screen.getByText('Remind me'));
  await settle();
  await settle();
  expect(centre.waiting.size).toBe(30);
  expect(screen.queryByText('Remind me')).toBeNull();
});
