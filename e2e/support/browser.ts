import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** `CHROMIUM`, else one on the PATH, else Playwright's own. */
const executablePath =
  process.env.CHROMIUM ??
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => ['chromium', 'chromium-browser'].map((name) => join(folder, name)))
    .find(existsSync);

export const launchOptions = {
  executablePath,
  args: [
    '--use-fake-device-for-media-stream',
    '--disable-quic',
    '--autoplay-policy=no-user-gesture-required',
  ],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'Europe/London',
  serviceWorkers: 'block',
} as const;
