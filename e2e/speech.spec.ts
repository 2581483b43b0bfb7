// Recorded speech is the microphone, and pocketsphinx hears whatever the app hands its recognizer.
import { execFileSync } from 'node:child_process';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SPEECH_INPUT, startSphinx } from '../tests/fakes/sphinx';
import { button, byId, dialog, expect, field, signUp, test, text } from './support/app';
import { launchOptions } from './support/browser';

/** After the browser's gain control, pocketsphinx is sure only of the first half of the phrase. */
const HEARD = /go forward/;
const MICROPHONE = join(tmpdir(), 'pixel-journal-speech.wav');

test.describe.configure({ mode: 'default' });
test.use({
  permissions: ['camera', 'microphone'],
  launchOptions: {
    ...launchOptions,
    args: [...launchOptions.args, `--use-file-for-fake-audio-capture=${MICROPHONE}`],
  },
});
test.beforeAll(() => {
  execFileSync('ffmpeg', ['-v', 'error', '-y', ...SPEECH_INPUT, '-ar', '48000', MICROPHONE]);
});

/** Stands in for the browser's recognizer, with a model for each of `installed`. */
function listenInPage(installed) {
  window.SpeechRecognition = class {
    static available = async ({ langs: [tag], processLocally }) =>
      processLocally && installed.includes(tag) ? 'available' : 'unavailable';
    start(track) {
      const phrases = [];
      window.onPhrase = (transcript) => {
        phrases.push([{ transcript }]);
        this.onresult({ results: phrases });
      };
      // Unlike an audio graph, this loses nothing while the page is busy.
      const { readable } = new MediaStreamTrackProcessor({ track, maxBufferSize: 1000 });
      this.reader = readable.getReader();
      void this.passOn();
    }
    async passOn() {
      await window.beginHearing(this.lang, this.processLocally);
      const waiting = [];
      let due = 0;
      for (let sound; (sound = (await this.reader.read()).value); sound.close()) {
        const samples = new Float32Array(sound.numberOfFrames);
        sound.copyTo(samples, { planeIndex: 0, format: 'f32-planar' });
        // The recording has nothing above 8 kHz, so leaving samples out is enough.
        for (; due < samples.length; due += sound.sampleRate / 16_000)
          waiting.push(samples[Math.floor(due)]);
        due -= samples.length;
        if (waiting.length > 4000) void window.hear(waiting.splice(0));
      }
      await window.endHearing(waiting);
      this.onend();
    }
    stop() {
      void this.reader.cancel();
    }
    abort() {}
  };
}

/** Gives the list of sessions that the app goes on to start. */
async function injectSphinx(page, installed = ['en-US']) {
  const sessions = [];
  let sphinx, telling;
  const hear = (samples) =>
    sphinx.input.writable &&
    sphinx.input.write(Buffer.from(Int16Array.from(samples, (one) => one * 32_767).buffer));
  await page.exposeFunction('beginHearing', (lang, local) => {
    sessions.push({ lang, local });
    sphinx = startSphinx((phrase) => {
      if (!page.isClosed()) telling = page.evaluate((heard) => window.onPhrase(heard), phrase);
    });
  });
  await page.exposeFunction('hear', hear);
  await page.exposeFunction('endHearing', async (samples) => {
    hear(samples);
    sphinx.input.end();
    await sphinx.ended;
    await telling;
  });
  page.on('close', () => sphinx?.input.end());
  await page.addInitScript(listenInPage, installed);
  return sessions;
}

test('what is spoken becomes the words of a memory', async ({ page, server }) => {
  const sessions = await injectSphinx(page);
  await signUp(page, server);
  await button(page, 'Speak').click();
  await expect(text(page, HEARD)).toBeVisible();
  await button(page, 'Stop recording').click();
  await expect(field(page, 'What you said')).toHaveValue(HEARD);
  await button(page, 'Save').click();
  await expect(byId(page, 'memory-card')).toContainText(HEARD);
  expect(sessions).toEqual([{ lang: 'en-US', local: true }]);
});

test('what is said in a film becomes its transcript', async ({ page, server }) => {
  const sessions = await injectSphinx(page);
  await signUp(page, server);
  await button(page, 'Film').click();
  await button(page, 'Start recording').click();
  await expect(text(page, /^(\d|10) seconds left/)).toBeVisible({ timeout: 30_000 });
  await button(page, 'Stop recording').click();
  await expect(byId(page, 'video-player')).toBeVisible();
  await button(page, 'Save').click();
  await expect(byId(page, 'memory-card')).toContainText(HEARD, { timeout: 60_000 });
  expect(sessions).toEqual([{ lang: 'en-US', local: true }]);
});

test.describe('in New Zealand', () => {
  test.use({ locale: 'en-NZ' });

  test('the nearest English is heard, until another language is chosen', async ({
    page,
    server,
  }) => {
    const sessions = await injectSphinx(page, ['de-DE', 'en-GB', 'en-US']);
    await signUp(page, server);
    await page.goto('/settings');
    await expect(button(page, 'Language you speak')).toContainText('English (GB)');
    await button(page, 'Language you speak').click();
    await dialog(page).getByRole('radio', { name: 'German (DE)' }).click();
    await expect(button(page, 'Language you speak')).toContainText('German (DE)');
    await page.goto('/');
    await button(page, 'Speak').click();
    await expect.poll(() => sessions).toEqual([{ lang: 'de-DE', local: true }]);
  });
});
