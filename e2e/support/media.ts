import { execFileSync } from 'node:child_process';
import { withExif } from '../../tests/fakes/mediaBytes';
import { button } from './app';

const ffmpeg = (options) => execFileSync('ffmpeg', `-v error -f lavfi ${options} -`.split(' '));

/** `takenAt` is as a camera writes it: `2024:03:09 23:30:00`. */
export function photoFile(name, takenAt?) {
  const jpeg = ffmpeg('-i testsrc=size=640x480 -frames:v 1 -f mjpeg');
  return { name, mimeType: 'image/jpeg', buffer: takenAt ? withExif(jpeg, takenAt) : jpeg };
}

export function videoFile(name) {
  const buffer = ffmpeg('-i testsrc=size=160x120:rate=5:duration=30 -c:v libvpx -f webm');
  return { name, mimeType: 'video/webm', buffer };
}

/** In the editor. */
export async function attach(page, files) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Photos and videos').click();
  await (await chooser).setFiles(files);
}

/** Drags a finger sideways across the viewer. A negative distance leads to the later memory. */
export async function swipe(page, distance) {
  const devtools = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  const at = (share) => [{ x: 195 + distance * (share - 0.5), y: 300 }];
  await touch('touchStart', at(0));
  for (let step = 1; step <= 12; step++) await touch('touchMove', at(step / 12));
  await touch('touchEnd', []);
}

/** One photo for each day, such as `2024:03:09`. */
export function photosTakenOn(days) {
  const { buffer, mimeType } = photoFile('');
  return days.map((day, at) => ({
    name: `photo-${at}.jpg`,
    mimeType,
    buffer: withExif(buffer, `${day} 12:00:00`),
  }));
}
