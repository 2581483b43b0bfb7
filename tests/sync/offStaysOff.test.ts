// A signed-in scope, against a server that is out of reach, goes back or starts anew.
import './phoneModules';
import { randomUUID } from 'node:crypto';
import { changeAccount, refreshAccount, rememberAccount } from '@/journal/account';
import { openScope } from '@/journal/scope';
import { ServerFailure } from '@/platform/server/failure';
import { disk } from '../fakes/fileSystem';
import { startTestServer } from '../server/testServer';

let server, user, journalId, scope, isOnline;

/** As signing in does, with the account as the server has it. */
async function enter() {
  scope?.end();
  const account = (await user.call('GET', '/account')).body;
  scope = await openScope(account, journalId, user.token);
  scope.server.call = async (method, url, { body }) => {
    if (!isOnline) throw new ServerFailure('offline');
    return (await user.call(method, url, body)).body;
  };
  await rememberAccount(scope, account);
}

beforeEach(async () => {
  disk.reset();
  server = await startTestServer({ DATABASE_URL: '' });
  [user, journalId, isOnline] = [await server.signIn(), randomUUID(), true];
  await user.call('PATCH', '/account', { aiConsent: true });
  await enter();
  await server.keepCopy();
});
afterEach(() => (scope.end(), server.stop()));

describe.each(['backupOn', 'aiConsent'])('%s', (choice) => {
  const here = () => scope.account.getState()[choice];
  const elsewhere = (on) => user.call('PATCH', '/account', { [choice]: on });
  async function afterASync() {
    await refreshAccount(scope);
    return [here(), (await user.call('GET', '/account')).body[choice]];
  }

  test.each([
    ['here', () => changeAccount(scope, { [choice]: false }).then(afterASync)],
    ['elsewhere', () => elsewhere(false).then(afterASync)],
  ])('turned off %s stays off when the server goes back', async (_, turnOff) => {
    await turnOff();
    await server.putCopyBack();
    await enter();
    expect(here()).toBe(false);
    expect(await afterASync()).toEqual([false, false]);
  });

  test('stays off under a new account that takes the journal up, until it is turned on', async () => {
    await changeAccount(scope, { [choice]: false });
    await afterASync();
    await user.call('DELETE', '/account');
    user = await server.signIn(user.account.contact);
    await enter();
    expect(await afterASync()).toEqual([false, false]);
    await changeAccount(scope, { [choice]: true });
    expect(await afterASync()).toEqual([true, true]);
  });

  test('is turned off offline, and that outlasts what was chosen elsewhere before it was heard', async () => {
    isOnline = false;
    await changeAccount(scope, { [choice]: false });
    expect(here()).toBe(false);
    await expect(changeAccount(scope, { [choice]: true })).rejects.toThrow('offline');
    await elsewhere(true);
    isOnline = true;
    await enter();
    expect(await afterASync()).toEqual([false, false]);
  });

  test('is turned off at once, though the server never answers', async () => {
    scope.server.call = () => new Promise(() => {});
    await changeAccount(scope, { [choice]: false });
    expect(here()).toBe(false);
  });

  test('is turned off on a full disk', async () => {
    disk.beforeStep = () => {
      throw new Error('ENOSPC');
    };
    isOnline = false;
    await changeAccount(scope, { [choice]: false });
    isOnline = true;
    expect(await afterASync()).toEqual([false, false]);
  });

  test('follows when the user turns it on again elsewhere', async () => {
    await changeAccount(scope, { [choice]: false });
    await afterASync();
    await elsewhere(true);
    expect(await afterASync()).toEqual([true, true]);
  });
});
