import '../fakes/hermes';
import { Platform } from 'react-native';
import { act } from '@testing-library/react-native';
import { localDay } from '@core/days';
import { memoryIdFor } from '@core/memories';
import { runCapsules } from '@/capsules/runCapsules';
import { CAPSULE_DRAFT, capsuleDraftSchema, sealCapsule, sealDraft } from '@/capsules/seal';
import { useClock } from '@/platform/clock';
import { newId } from '@/platform/ids';
import { useInAppNotifications } from '@/platform/notifications/notification';
import { notifications } from '@/platform/notifications/notifications';
import { useCurrentRoute } from '@/ui/navigation';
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
const unread = () =>
  scope.contents.getState().overview.capsules.filter(({ sealed, read }) => !sealed && !read);
let journalId;

/** With no session: the sealing phone opens its capsules without a server. */
async function launchAt(now) {
  scope?.end();
  jest.setSystemTime(now);
  useClock.setState({ now, today: localDay(now), foreground: true });
  useInAppNotifications.setState([], true);
  await openTestScope(journalId);
  runCapsules(scope);
  await settle();
  await settle();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: SEALED });
  disk.reset();
  centre.reset();
  useCurrentRoute.setState(null, true);
  journalId = newId();
  await launchAt(SEALED);
  await act(() => sealCapsule(scope.journal, ID, LETTER, '2031-03-06', SEALED));
  await settle();
});

afterEach(() => jest.restoreAllMocks());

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
  expect([...centre.waiting.values(), ...centre.presented.values()]).toEqual([]);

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

test.each(['ios', 'android'])('on %s the midnight notice makes no sound', async (system) => {
  jest.replaceProperty(Platform, 'OS', system);
  await launchAt(SEALED);
  jest.setSystemTime(new Date(2031, 2, 6));
  await centre.deliverDue();
  expect([...centre.presented.values()]).toMatchObject([{ banner: true, sounded: false }]);
});

test('a tap from a cold start shows the letter, which is then read and not announced again', async () => {
  jest.setSystemTime(new Date(2031, 2, 6, 8));
  await centre.deliverDue();
  centre.tap(`capsule-${ID}`);
  notifications.onTap((route) => useCurrentRoute.setState(route, true))();
  await launchAt(new Date());
  expect(await letter()).toEqual(LETTER);
  expect([unread(), useInAppNotifications.getState()]).toEqual([[], []]);
});

test.each([
  ['was switched off at midnight', () => centre.boot()],
  ['refuses notifications', () => (centre.permission = { granted: false, canAskAgain: false })],
])('a phone that %s announces it in the app', async (_, happen) => {
  jest.setSystemTime(new Date(2031, 2, 6, 8));
  happen();
  await launchAt(new Date());
  expect(useInAppNotifications.getState()).toMatchObject([{ route: { params: { id: ID } } }]);
});

test('an opened letter stays unread through restarts, until it is looked at', async () => {
  jest.setSystemTime(new Date(2031, 2, 6));
  await centre.deliverDue();
  await launchAt(new Date(2031, 2, 6));
  await launchAt(new Date(2032, 2, 6));
  expect([unread().length, centre.presented.size]).toEqual([1, 1]);
  useCurrentRoute.setState({ name: 'Memory', params: { id: ID } }, true);
  await settle();
  expect([unread().length, centre.presented.size]).toEqual([0, 0]);
});

test('looking at a capsule while it is sealed does not read it', async () => {
  useCurrentRoute.setState({ name: 'Memory', params: { id: ID } }, true);
  await settle();
  useCurrentRoute.setState({ name: 'Home' }, true);
  await launchAt(new Date(2031, 2, 6));
  expect(unread()).toHaveLength(1);
});

test('a letter that was read on another phone opens without a word', async () => {
  await scope.journal.update('memory', ID, (memory) => ({ ...memory, letterRead: true }));
  await launchAt(new Date(2033, 0, 1));
  expect(await letter()).toEqual(LETTER);
  expect([unread(), useInAppNotifications.getState()]).toEqual([[], []]);
});

test('one draft sealed twice at once makes two capsules, and a kill leaves no draft', async () => {
  const seal = (body) => sealDraft(scope, { title: '', body, openAt: '2031-03-05' });
  await act(() => Promise.all([seal('From one tab'), seal('From the other')]));
  await launchAt(new Date(2031, 2, 5));
  const bodies = (await scope.journal.memoriesIn('2031')).map(({ body }) => body);
  expect(bodies.sort()).toEqual(['', 'From one tab', 'From the other']);
  expect(await scope.drafts.read(CAPSULE_DRAFT, capsuleDraftSchema)).toBeNull();
});
