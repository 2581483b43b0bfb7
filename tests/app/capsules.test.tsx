import '../fakes/hermes';
import { act, render, screen } from '@testing-library/react-native';
import { localDay } from '@core/days';
import { memoryIdFor } from '@core/memories';
import { CapsuleRunner } from '@/capsules/CapsuleRunner';
import { sealCapsule } from '@/capsules/seal';
import { closeJournal, currentJournal, openJournal } from '@/journal/store';
import { useClock } from '@/platform/clock';
import { newId } from '@/platform/ids';
import { useInAppNotifications } from '@/platform/notifications/notification';
import { disk } from '../fakes/fileSystem';
import { centre } from '../fakes/notifications';

jest.mock('expo-notifications', () => require('../fakes/notifications'));
jest.mock('expo-camera', () => ({}));
jest.mock('expo-media-library', () => ({}));
// The sealing phone opens its capsules with no server.
jest.mock('@/platform/server/client', () => ({
  callServer: async () => {
    throw new (require('@/platform/server/failure').ServerFailure)('offline');
  },
}));

const SEALED = new Date(2031, 2, 4, 12);
const LETTER = { title: 'Marzipan', body: 'Marzipan at the café 🌲' };
const ID = memoryIdFor('2031-03-04', 'letter');
const settle = () => act(() => jest.advanceTimersByTimeAsync(10));
const letter = async () => (await currentJournal().entry('memory', ID)).letter;
let journalId;

async function launchAt(now) {
  jest.setSystemTime(now);
  useClock.setState({ now, today: localDay(now), foreground: true });
  useInAppNotifications.setState([], true);
  await openJournal(journalId);
  render(<CapsuleRunner />);
  await settle();
  await settle();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: SEALED });
  disk.reset();
  centre.reset();
  journalId = newId();
  await launchAt(SEALED);
  await act(() => sealCapsule(currentJournal(), ID, LETTER, '2031-03-06', SEALED));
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
  screen.unmount();
  await launchAt(new Date(2031, 2, 5, 23, 59));
  expect(await letter()).toBeUndefined();
  expect(useInAppNotifications.getState()).toEqual([]);

  screen.unmount();
  await launchAt(new Date(2031, 2, 6));
  expect(await letter()).toEqual(LETTER);
  expect(useInAppNotifications.getState()).toMatchObject([{ route: { params: { id: ID } } }]);
  expect(JSON.stringify(useInAppNotifications.getState())).not.toContain('Marzipan');
  expect([...centre.waiting.values(), ...centre.presented]).toEqual([]);

  screen.unmount();
  await launchAt(new Date(2031, 2, 7));
  expect(await letter()).toEqual(LETTER);
  expect(useInAppNotifications.getState()).toEqual([]);
});

test('the announcement outlives the app being closed', async () => {
  screen.unmount();
  await settle();
  expect(centre.waiting.size).toBe(1);
});

test('signing out takes the announcement back', async () => {
  act(() => {
    closeJournal();
    screen.unmount();
  });
  await settle();
  expect(centre.waiting.size).toBe(0);
});
