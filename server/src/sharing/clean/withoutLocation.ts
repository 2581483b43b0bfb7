// Each cleaner keeps what showing or playing a file needs and drops the rest, so a position goes
// whichever tag holds it. No picture or sound is encoded again.
import { open } from 'node:fs/promises';
import { cleanGif } from './gif';
import { cleanIsoMedia } from './isoMedia';
import { cleanJpeg } from './jpeg';
import { cleanPng } from './png';
import { cleanRiff } from './riff';
import { cannotClean, Source, type Cleaner } from './Source';
import { cleanWebm } from './webm';

/** By how a file begins, since the sender's word on its type may be wrong. */
const CLEANERS: [RegExp, Cleaner][] = [
  [/^\xff\xd8\xff/, cleanJpeg],
  [/^\x89PNG/, cleanPng],
  [/^GIF8/, cleanGif],
  [/^RIFF.{4}(WEBP|WAVE)/s, cleanRiff],
  [/^\x1a\x45\xdf\xa3/, cleanWebm],
  [/^.{4}(ftyp|moov|wide|mdat)/s, cleanIsoMedia],
];

/** Refuses with 422 a file of any other kind, and one whose structure is broken. */
export async function* withoutLocation(path: string): AsyncGenerator<Buffer> {
  const file = await open(path);
  try {
    const source = new Source(file, (await file.stat()).size);
    const start = (await source.peek(0, 12)).toString('latin1');
    const clean = CLEANERS.find(([signature]) => signature.test(start))?.[1];
    if (!clean) throw cannotClean();
    yield* clean(source);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    const readPastEnd = code === 'ERR_OUT_OF_RANGE' || code === 'ERR_BUFFER_OUT_OF_BOUNDS';
    throw readPastEnd ? cannotClean() : error;
  } finally {
    await file.close();
  }
}
