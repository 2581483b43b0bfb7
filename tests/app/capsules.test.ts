import '../fakes/hermes';
import { act } from '@testing-library/react-native';
import { localDay } from '@core/days';
import { memoryIdFor } from '@core/memories';
import { openCapsulesWhenDue } from '@/capsules/openWhenDue';
import { sealCapsule } from '@/capsules/seal';
import { useClock } from '@/platform/clock';
import { newId } from '@/platform/ids';
import { useInAppNotifications } from '@/platform/notifications/notification';
import { disk } from '../fakes/fileSystem';
import { centre } from '../fakes/notifications';
import { openTestScope, scope } from './scope';

jest.mock('expo-notifications', () => require('../fakes/notifications'));
jest.mock('expo-camera', () => ({}));
jest.mock('expo-media-library', () => ({}));

const SEALED = new Date(2031, 2, 4, 12);
const LETTER = { title: 'Marzipan', body: 'Marzipan at the café 🌲' };
const ID = memoryIdFor('2031-03-04', 'letter');
const settle = () => act(() => jest.advanceTimersByTimeAsync(10));
const letter = async () => (await scope.journal.entry('memory', ID)).letter;
let journalId;

/** With no session: the sealing phone opens its capsules without a server. */
async function launchAt(now) {
  scope?.end();
  jest.setSystemTime(now);
  useClock.setState({ now, today: localDay(now), foreground: true });
  useInAppNotifications.setState([], true);
  await openTestScope(journalId);
  openCapsulesWhenDue(scope);
  await settle();
  await settle();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: SEALED });
  disk.reset();
  centre.reset();
  journalId = newId();
  await launchAt(SEALED);
  await act(() => sealCapsule(scope.journal, ID, LETTER, '2031-03-06', SEALED));
  await settle();
});

test('a sealed letter is in no file and no notification, and one waits for its midnight', () => {
  const waiting = [...centre.waiting.values()];
  expect(waiting).toMatchObject([
    { trigger: { year: 2031, month: 3, day: 6, hour: 0, minute: 0 } },
  ]);
  expect(JSON.stringify(waiting) + [...disk.files.values()].join()).not.toContain('Marzipan');
});

test('it opens at midnight and not before, and is announced once', async () => {
  await launchAt(new Date(2031, 2, 5, 23, 59));
  expect(await letter()).toBeUndefined();
  expect(useInAppNotifications.getState()).toEqual([]);

  await launchAt(new Date(2031, 2, 6));
  expect(await letter()).toEqual(LETTER);
  expect(useInAppNotifications.getState()).toMatchObject([{ route: { params: { id: ID } } }]);
  expect(JSON.stringify(useInAppNotifications.getState())).not.toContain('Marzipan');
  expect([...centre.waiting.values(), ...centre.presented]).toEqual([]);

  await launchAt(new Date(2031, 2, 7));
  expect(await letter()).toEqual(LETTER);
  expect(useInAppNotifications.getState()).toEqual([]);
});

test('the announcement outlives the app being closed', async () => {
  useClock.setState({ foreground: false });
  await settle();
  expect(centre.waiting.size).toBe(1);
});

test('signing out takes the announcement back', async () => {
  scope.end();
  await settle();
  expect(centre.waiting.size).toBe(0);
});
