import { EXIF_PREFIX, orientationOnly } from './exif';
import { cannotClean, type Source } from './Source';

const [MARK, END_OF_IMAGE, START_OF_SCAN, APP0, APP1] = [0xff, 0xd9, 0xda, 0xe0, 0xe1];
const SCAN_STEP = 16 * 1024;
/** The application segments that decide how the picture looks. */
const NEEDED: Record<number, string> = { 0xe0: 'JFIF\0', 0xe2: 'ICC_PROFILE\0', 0xee: 'Adobe' };

/** Compressed data runs to the next marker, other than a stuffed zero or a restart. */
async function endOfScan(source: Source, start: number): Promise<number> {
  for (let from = start; from < source.size; from += SCAN_STEP) {
    const bytes = await source.peek(from, SCAN_STEP + 1);
    for (let at = bytes.indexOf(MARK); at >= 0; at = bytes.indexOf(MARK, at + 1)) {
      const next = bytes[at + 1];
      if (next && next !== MARK && (next < 0xd0 || next > 0xd7)) return from + at;
    }
  }
  return source.size;
}

function cleanSegment(marker: number, segment: Buffer): Buffer | null {
  if (marker < APP0) return segment;
  const payload = segment.subarray(4);
  const start = payload.toString('latin1', 0, 12);
  if (marker === APP1 && start.startsWith('Exif')) {
    const exif = Buffer.concat([EXIF_PREFIX, orientationOnly(payload)]);
    return Buffer.concat([Buffer.of(MARK, APP1, 0, exif.length + 2), exif]);
  }
  const needed = NEEDED[marker];
  return needed && start.startsWith(needed) ? segment : null;
}

/** Also drops what follows the picture: phones put further pictures and videos there. */
export async function* cleanJpeg(source: Source): AsyncGenerator<Buffer> {
  yield await source.read(0, 2);
  for (let at = 2; at < source.size;) {
    const head = await source.peek(at, 4);
    const marker = head.readUInt8(1);
    if (head[0] !== MARK || marker < 0xc0) throw cannotClean();
    if (marker === END_OF_IMAGE) break;
    if (marker === MARK) {
      at++;
      continue;
    }
    const segment = await source.read(at, 2 + head.readUInt16BE(2));
    at += segment.length;
    const cleaned = cleanSegment(marker, segment);
    if (cleaned) yield cleaned;
    if (marker === START_OF_SCAN) {
      const end = await endOfScan(source, at);
      yield* source.copy(at, end);
      at = end;
    }
  }
  yield Buffer.of(MARK, END_OF_IMAGE);
}
