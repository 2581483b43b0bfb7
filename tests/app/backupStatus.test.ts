import { describeBackup } from '@/backup/describeBackup';
import { backupStateOf } from '@/journal/backup/runBackups';
import { ServerFailure } from '@/platform/server/failure';
import { openTestScope, scope } from './scope';

jest.mock('expo-media-library', () => ({}));

beforeAll(() => openTestScope('mine'));
afterAll(() => scope.end());

const status = ({ account, backup, ...rest } = {}) =>
  describeBackup({
    account: { backupOn: true, plan: 'trial', ...account },
    backup: { ...backupStateOf(scope).getState(), caughtUpAt: new Date(), ...backup },
    pending: 0,
    online: true,
    ...rest,
  });

test('it reads "Backed up" when nothing is waiting', () =>
  expect(status()).toMatch(/^Backed up at/));

test.each([
  [{ pending: 1200 }, /^Backing up 1,200 changes/],
  [{ pending: 1, online: false }, /^You're offline. 1 change is waiting/],
  [{ backup: { filesLeft: 3 } }, /^Backing up 3 photos/],
  [{ backup: { caughtUpAt: null } }, /^Checking/],
  [{ backup: { refused: 1 } }, /^Your writing is safe, but .* no room/],
  [{ backup: { elsewhere: 2 } }, /^Up to date, except for 2/],
  [{ backup: { error: new ServerFailure('tooLarge', 'backup-full') } }, /^The backup is full/],
  [{ backup: { error: new ServerFailure('signedOut') } }, /^Your session has ended/],
  [{ account: { plan: 'lapsed' } }, /^Paused/],
  [{ account: { backupOn: false } }, /^Off/],
])('and otherwise says what is the matter: %j', (situation, words) => {
  expect(status(situation)).toMatch(words);
});
