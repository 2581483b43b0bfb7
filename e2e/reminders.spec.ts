import {
  button,
  byId,
  dialog,
  expect,
  field,
  openTab,
  signUp,
  test,
  text,
  typeMemory,
} from './support/app';

const REMINDER = 'Got 20 seconds for today?';
const toggle = (page) => page.getByRole('switch', { name: 'Daily reminder' });

async function typeTime(page, hour, minute, half) {
  await button(page, 'Reminder time').click();
  for (const [name, digits] of Object.entries({ Hour: hour, Minute: minute })) {
    await field(page, name).clear();
    await field(page, name).pressSequentially(digits);
  }
  await dialog(page).getByRole('radio', { name: half }).click();
  await button(page, 'OK').click();
}

/** Leaves the page on Settings, shortly before the default time. */
async function beginEvening(page, server) {
  await signUp(page, server);
  await page.clock.install({ time: '2031-03-04T19:50:00Z' });
  await page.goto('/settings');
  await expect(toggle(page)).toBeVisible();
}

test('the time is saved as it was typed', async ({ page, server }) => {
  await beginEvening(page, server);
  await typeTime(page, '12', '30', 'AM');
  await expect(button(page, 'Reminder time')).toContainText(/12:30\sAM/);
  await typeTime(page, '09', '05', 'PM');
  await expect(button(page, 'Reminder time')).toContainText(/9:05\sPM/);
  await typeTime(page, '25', '00', 'PM');
  await expect(dialog(page).getByRole('alert')).toContainText('Enter an hour');
});

test('the reminder skips a captured day, comes the next, and opens Daily 20', async ({
  page,
  server,
}) => {
  await beginEvening(page, server);
  await openTab(page, 'Home');
  await typeMemory(page, 'Just in time');
  await page.clock.fastForward('15:00');
  await expect(byId(page, 'notification')).toHaveCount(0);
  await page.clock.fastForward('23:45:00');
  await expect(page.getByRole('heading', { name: 'Wednesday' })).toBeVisible();
  await expect(byId(page, 'notification')).toHaveCount(0);
  await page.clock.fastForward('15:00');
  await text(page, REMINDER).click();
  await expect(page).toHaveURL(/daily/);
});

test('turning the reminder off takes its banner away', async ({ page, server }) => {
  await beginEvening(page, server);
  await page.clock.fastForward('11:00');
  await expect(text(page, REMINDER)).toBeVisible();
  await toggle(page).click();
  await expect(byId(page, 'notification')).toHaveCount(0);
});

test('with notifications refused the switch is off, and says why', async ({ page, server }) => {
  await signUp(page, server);
  const devtools = await page.context().newCDPSession(page);
  const { targetInfo } = await devtools.send('Target.getTargetInfo');
  await devtools.send('Browser.setPermission', {
    permission: { name: 'notifications' },
    setting: 'denied',
    browserContextId: targetInfo.browserContextId,
  });
  await openTab(page, 'Settings');
  await expect(text(page, 'Off, because notifications are turned off')).toBeVisible();
  await expect(toggle(page)).not.toBeChecked();
});

test.describe('while filming', () => {
  test.use({ permissions: ['camera', 'microphone', 'notifications'] });

  test('a tap on the reminder leaves the take running', async ({ page, server }) => {
    await beginEvening(page, server);
    await page.clock.fastForward('11:00');
    await expect(text(page, REMINDER)).toBeVisible();
    await openTab(page, 'Home');
    await button(page, 'Film').click();
    await button(page, 'Start recording').click();
    await expect(text(page, /seconds left/)).toBeVisible();
    await text(page, REMINDER).click();
    await expect(byId(page, 'notification')).toHaveCount(0);
    await button(page, 'Stop recording').click();
    await expect(byId(page, 'video-player')).toBeVisible();
  });
});
