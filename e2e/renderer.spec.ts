// Both halves of the renderer against the film that they play. The phone's half runs here through
// the web builds of react-native-svg, Reanimated, expo-linear-gradient and expo-image.
import { expect, test } from '@playwright/test';
import { build } from 'esbuild';
import { PNG } from 'pngjs';
import { channels } from '@/world/pixels/colour';
import { TICK_MS, tickAt } from '@/world/render/film';

const SCALE = 2;
/** A browser and the painter round a see-through colour differently. */
const TOLERANCE = 4;
const SETTINGS = [
  { place: 'city', light: 'night' },
  { place: 'lakeCabin', light: 'day' },
];

async function bundle(entry) {
  const { outputFiles } = await build({
    entryPoints: [entry],
    bundle: true,
    write: false,
    jsx: 'automatic',
    loader: { '.js': 'jsx' },
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js'],
    define: { __DEV__: 'false', global: 'window' },
    banner: { js: 'var process = { env: { EXPO_OS: "web" } };' },
    logLevel: 'error',
  });
  return outputFiles[0].text;
}

test.beforeEach(async ({ page }) => {
  const files = {
    '/': '<body style="margin: 0"><script src="page.js"></script>',
    '/page.js': await bundle('e2e/support/projectorPage.tsx'),
    '/canvasWorker': await bundle('app/src/world/render/canvasWorker.ts'),
  };
  await page.context().route('**/*', (route) => {
    const { pathname } = new URL(route.request().url());
    const contentType = pathname === '/' ? 'text/html' : 'text/javascript';
    return route.fulfill({ contentType, body: files[pathname] ?? '' });
  });
});

const open = (page) => page.goto('http://renderer.localhost/');
const look = async (page) => PNG.sync.read(await page.getByTestId('scene').screenshot());

/** How many of a screenshot's pixels are not what the film has at `time`. */
async function wrongPixels(page, { width, height, data }, time) {
  const cells = await page.evaluate((at) => window.expected(at), time);
  let wrong = 0;
  for (let at = 0; at < width * height; at++) {
    const [x, y] = [at % width, at / width].map((place) => Math.floor(place / SCALE));
    const colour = channels(cells[(y * width) / SCALE + x]);
    if (colour.some((value, band) => Math.abs(value - data[at * 4 + band]) > TOLERANCE)) wrong++;
  }
  return wrong;
}

/** Walking in, the turn of the season, and a game in which everyone changes lanes. */
async function instantsOf(page) {
  const [, game] = await page.evaluate('window.stops');
  return [700, game.from + 400, game.stillAt].map((time) => tickAt(time) * TICK_MS);
}

for (const half of ['phone', 'browser']) {
  test(`stopped, the ${half}'s half shows the film's frame`, async ({ page }) => {
    await open(page);
    for (const setting of SETTINGS) {
      for (const time of await instantsOf(page)) {
        await page.evaluate((shown) => window.show(shown), {
          half,
          ...setting,
          time,
          running: false,
        });
        await expect.poll(async () => wrongPixels(page, await look(page), time)).toBe(0);
      }
    }
  });
}

test("a phone's waiting still is the film's frame too", async ({ page }) => {
  await open(page);
  const shown = { half: 'phone', ...SETTINGS[0], time: 0, running: false, waiting: true };
  await page.evaluate((still) => window.show(still), shown);
  await expect.poll(async () => wrongPixels(page, await look(page), 0)).toBe(0);
});

test("the phone's keyframes show the film's frames all through a take", async ({ page }) => {
  await page.clock.install({ time: 0 });
  await open(page);
  await page.clock.pauseAt(3_600_000);
  // The test sets each animation's time, so none may run ahead by the real clock.
  await page.addStyleTag({ content: '* { animation-play-state: paused !important }' });
  for (const instant of await instantsOf(page)) {
    const time = Math.floor(instant / 2000) * 2000 + 100;
    await page.evaluate((shown) => window.show(shown), {
      half: 'phone',
      ...SETTINGS[0],
      time,
      running: true,
    });
    for (const step of [1, 2, 3]) {
      await page.clock.runFor(603);
      const moving = await page.evaluate((elapsed) => {
        for (const animation of document.getAnimations()) {
          animation.currentTime = elapsed;
        }
        return document.getAnimations().length;
      }, step * 603);
      expect(moving).toBeGreaterThan(8);
      const due = tickAt(time + step * 603) * TICK_MS;
      await expect.poll(async () => wrongPixels(page, await look(page), due)).toBe(0);
    }
  }
});

test("the browser's worker plays the frames that it was sent ahead", async ({ page }) => {
  await page.clock.install({ time: 0 });
  await open(page);
  await page.clock.pauseAt(3_600_000);
  await page.evaluate((shown) => window.show(shown), {
    half: 'browser',
    ...SETTINGS[0],
    time: 0,
    running: true,
  });
  // The page looks two seconds ahead, and then stands still as if it were busy.
  await page.clock.runFor(25);
  await expect.poll(async () => wrongPixels(page, await look(page), 2000)).toBe(0);
});
