import { completion, startRecordingServer } from '../tests/fakes/recordingServer';
import {
  button,
  byId,
  dialog,
  expect,
  field,
  importEntries,
  openTab,
  signUp,
  test,
  text,
  typeMemory,
} from './support/app';
import { startServer } from './support/server';

const ENTRIES = [
  { date: '2021-03-15', body: 'First swim, both of us cold.' },
  { date: '2023-05-01', body: 'Swimming lessons, at last.' },
];

async function ask(page, message) {
  await field(page, 'Message').fill(message);
  await button(page, 'Send').click();
}

function recordAiRequests(page) {
  const requests = [];
  page.on(
    'request',
    (request) => /\/ai\b/.test(request.url()) && requests.push(request.postData()),
  );
  return requests;
}

test('acceptance 7: with AI sharing off, Chat asks for consent and sends nothing', async ({
  page,
  server,
}) => {
  const requests = recordAiRequests(page);
  await signUp(page, server);
  await typeMemory(page, 'Something private.');
  await openTab(page, 'My Life');
  await expect(byId(page, 'chapter-summary')).toContainText('Something private.');
  await button(page, 'Chat').click();
  await expect(button(page, 'Allow AI sharing')).toBeVisible();
  await expect(field(page, 'Message')).toHaveCount(0);
  expect(requests).toEqual([]);
});

test('acceptance 8: with a lapsed plan Chat shows the paywall, and a memory can still be saved', async ({
  page,
  server,
}) => {
  server.setAccount(await signUp(page, server), '--plan', 'lapsed');
  await page.reload();
  await expect(text(page, "This build can't reach an app store")).toBeVisible();
  await button(page, 'Back to my journal').click();
  await typeMemory(page, 'Still writing.');
  await page.reload();
  await expect(byId(page, 'memory-card')).toContainText('Still writing.');
  await page.goto('/chat');
  await expect(text(page, 'Your plan has ended')).toBeVisible();
  await expect(field(page, 'Message')).toHaveCount(0);
});

test('a reply quotes only the chosen year, is kept, and goes when its memory is deleted', async ({
  page,
  server,
}) => {
  const requests = recordAiRequests(page);
  await signUp(page, server);
  await importEntries(page, ENTRIES);
  await page.goto('/chat/2022');
  await button(page, 'Allow AI sharing').click();
  await ask(page, 'Did I swim?');
  await expect(byId(page, 'chat-past')).toHaveText("I didn't write anything that year.");
  expect(requests).toEqual([]);

  await button(page, '2021').click();
  await expect(text(page, 'You, in 2021')).toBeVisible();
  await ask(page, 'Did I swim?');
  await expect(byId(page, 'chat-past')).toHaveText(
    'On March 15 I wrote: “First swim, both of us cold.”',
  );
  expect(requests.join()).not.toContain('lessons');
  await page.reload();
  await expect(byId(page, 'chat-past')).toHaveCount(1);

  await openTab(page, 'Home');
  await byId(page, 'memory-card').filter({ hasText: 'First swim' }).click();
  await button(page, 'Delete').click();
  await expect(dialog(page)).toContainText('1 chat reply');
  await button(dialog(page), 'Delete').click();
  await expect(byId(page, 'memory-card')).toHaveCount(1);
  await importEntries(page, [{ date: '2021-01-01', body: 'Another day.' }]);
  await page.goto('/chat/2021');
  await expect(byId(page, 'chat-user')).toHaveCount(1);
  await expect(byId(page, 'chat-past')).toHaveCount(0);
});

test('with no model, a suggested question is answered on the device, and the chat can be cleared', async ({
  page,
  server,
}) => {
  const requests = recordAiRequests(page);
  await signUp(page, server);
  await importEntries(page, [
    ...ENTRIES,
    { date: '2021-06-03', body: 'Adopted a puppy! So happy.' },
  ]);
  await page.goto('/chat/2021');
  await button(page, 'Allow AI sharing').click();
  await button(page, 'What made you happy?').click();
  await expect(byId(page, 'chat-past')).toHaveText(
    'On June 3 I wrote: “Adopted a puppy! So happy.”',
  );
  expect(requests.filter(Boolean)).toEqual([]);

  await button(page, 'Clear this chat').click();
  await button(dialog(page), 'Clear').click();
  await expect(text(page, 'You, in 2021')).toBeVisible();
  await page.reload();
  await expect(text(page, 'You, in 2021')).toBeVisible();
});

test('with a model: a timeout keeps the message, a summary follows its year, and the plan can be bought', async ({
  page,
}) => {
  const model = await startRecordingServer(() => null);
  const server = await startServer({
    AI_URL: model.url,
    AI_MODEL: 'small',
    AI_TIMEOUT_MS: '1500',
    BILLING_TEST_MODE: 'true',
  });
  try {
    const contact = await signUp(page, server);
    await importEntries(page, ENTRIES);
    await page.goto(`${server.url}/chat/2021`);
    await button(page, 'Allow AI sharing').click();
    await ask(page, 'Was it cold?');
    await expect(button(page, 'Try again')).toBeVisible();
    await expect(field(page, 'Message')).toHaveValue('Was it cold?');
    model.answer = () => completion('Freezing.');
    await button(page, 'Try again').click();
    await expect(byId(page, 'chat-past')).toHaveText('Freezing.');

    const summary = byId(byId(page, 'chapter-2021'), 'chapter-summary');
    model.answer = () => completion('You took to the water.');
    await button(page, 'Chapters').click();
    await expect(summary).toContainText('You took to the water.');
    model.answer = () => completion('You swam and you baked.');
    await importEntries(page, [{ date: '2021-08-01', body: 'Baked bread.' }]);
    await page.goto(`${server.url}/life/2021`);
    await expect(summary).toContainText('You swam and you baked.');

    server.setAccount(contact, '--plan', 'lapsed');
    await page.reload();
    await expect(summary).toContainText('You swam and you baked.');
    await button(page, 'Chat').click();
    await button(page, 'Buy the yearly plan').click();
    await expect(byId(page, 'chat-past')).toHaveText('Freezing.');
  } finally {
    model.stop();
    await server.stop();
  }
});
