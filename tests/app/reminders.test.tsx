import { Linking, Platform } from 'react-native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { localDay } from '@core/days';
import { buildMemory, memoryIdFor } from '@core/memories';
import { usePreferences } from '@/journal/preferences';
import { useClock } from '@/platform/clock';
import { newId } from '@/platform/ids';
import { notifications } from '@/platform/notifications/notifications';
import { undisturbed } from '@/platform/recording/underWay';
import { openNotification } from '@/reminders/openNotification';
import { ReminderRows } from '@/reminders/ReminderRows';
import { runReminders } from '@/reminders/runReminders';
import { useReminderOffer } from '@/reminders/useReminderOffer';
import { navigator, useCurrentRoute } from '@/ui/navigation';
import { disk } from '../fakes/fileSystem';
import { centre } from '../fakes/notifications';
import { inScope, openTestScope, scope } from './scope';

jest.mock('expo-notifications', () => require('../fakes/notifications'));
jest.mock('expo-camera', () => ({}));
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => {},
  deactivateKeepAwake: async () => {},
}));

const NOON = new Date(2031, 2, 4, 12);
const settle = () => act(() => jest.advanceTimersByTimeAsync(10));
const firstTrigger = () => [...centre.waiting.values()][0].trigger;
const capsule = { id: 'capsule', title: 'Open', body: '', route: { name: 'Memory' } };

async function show(element) {
  render(element, inScope);
  await settle();
  await settle();
}

async function remind() {
  runReminders(scope);
  await settle();
}

const Offer = () => useReminderOffer();

async function capture() {
  const date = localDay(new Date());
  const fields = { id: memoryIdFor(date, 'a'), kind: 'text', date, createdOn: date, body: 'Hi' };
  await act(() => scope.journal.put('memory', buildMemory(fields, new Date())));
  await settle();
}

async function moveClockTo(now) {
  jest.setSystemTime(now);
  act(() => useClock.setState({ now, today: localDay(now) }));
  await settle();
}

const EVENING = new Date(2031, 2, 4, 19);
const TODAYS = 'reminder-2031-03-04';
let followed;

afterEach(async () => {
  jest.restoreAllMocks();
  scope.end();
  await settle();
});
beforeEach(async () => {
  jest.useFakeTimers({ now: NOON });
  disk.reset();
  centre.reset();
  followed = [];
  jest.spyOn(navigator, 'dispatch').mockImplementation(({ payload }) => followed.push(payload));
  useCurrentRoute.setState({ name: 'Home' }, true);
  useClock.setState({ now: NOON, today: '2031-03-04', foreground: true });
  usePreferences.setState({ reminderOn: true, reminderTime: '19:00' });
  await openTestScope(newId());
});

test('a capture at noon leaves no reminder today, and one tomorrow', async () => {
  await remind();
  expect(centre.waiting.size).toBe(30);
  await capture();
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

test.each([
  ['that evening', new Date(2031, 2, 4, 19, 5)],
  ['after midnight', new Date(2031, 2, 5, 0, 30)],
])('a tap from a cold start %s opens Daily 20, once', async (_, now) => {
  await remind();
  jest.setSystemTime(EVENING);
  await centre.deliverDue();
  expect(centre.presented.get(TODAYS)).toMatchObject({ banner: true, sounded: true });
  jest.setSystemTime(now);
  centre.tap(TODAYS);
  notifications.onTap(openNotification)();
  notifications.onTap(openNotification)();
  expect(followed).toEqual([{ name: 'Daily' }]);
});

test('after a reboot on Android, a missed reminder is dropped and the next still comes', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await remind();
  jest.setSystemTime(new Date(2031, 2, 4, 22));
  centre.boot();
  jest.setSystemTime(new Date(2031, 2, 5, 19));
  await centre.deliverDue();
  expect([...centre.presented.values()]).toMatchObject([
    { identifier: 'reminder-2031-03-05', sounded: true },
  ]);
});

test.each([
  ['it is turned off', () => act(() => usePreferences.setState({ reminderOn: false }))],
  ['the day is captured', capture],
  ['its day is over', () => moveClockTo(new Date(2031, 2, 5))],
  ['signing out', () => act(() => scope.end())],
])('a reminder that is showing goes once %s', async (_, happen) => {
  await remind();
  await moveClockTo(EVENING);
  await centre.deliverDue();
  expect([...centre.presented.keys()]).toEqual([TODAYS]);
  await happen();
  await settle();
  expect(centre.presented.size).toBe(0);
});

test('during a take a notification is quiet, and a tap leads nowhere until the take is kept', async () => {
  await remind();
  const stop = notifications.onTap(openNotification);
  useCurrentRoute.setState({ name: 'Daily', params: { mode: 'film' } }, true);
  await undisturbed(async () => {
    jest.setSystemTime(EVENING);
    await centre.deliverDue({ inFront: true });
    expect(centre.presented.get(TODAYS)).toMatchObject({ banner: false, sounded: false });
    centre.tap(TODAYS);
    openNotification(capsule.route);
    expect(followed).toEqual([]);
  });
  expect(followed).toEqual([capsule.route]);
  stop();
});

test('refusing notifications in the settings takes the reminders back on return', async () => {
  await remind();
  centre.permission = { granted: false, canAskAgain: false };
  for (const foreground of [false, true]) act(() => useClock.setState({ foreground }));
  await settle();
  expect(centre.waiting.size).toBe(0);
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
  await capture();
  await show(<Offer />);
  expect([centre.permission.granted, centre.waiting.size]).toEqual([false, 0]);
  fireEvent.press(screen.getByText('Remind me'));
  await settle();
  await settle();
  expect(centre.waiting.size).toBe(29);
  expect(screen.queryByText('Remind me')).toBeNull();
});
