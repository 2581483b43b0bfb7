// The day on which a photo or video was taken, as its own file records it.
import { localDay, type Day } from './days';
import { daySchema, readTypedDay } from './dayInput';

/** Gives fewer bytes than asked for at the end of the file. */
export type ReadBytes = (offset: number, length: number) => Promise<Uint8Array>;

const EXIF_WITHIN_BYTES = 256 * 1024;
const TIFF_LITTLE_ENDIAN = 0x49492a00;
const TIFF_BIG_ENDIAN = 0x4d4d002a;
const EXIF_DIRECTORY = 0x8769;
const DATE_TIME_ORIGINAL = 0x9003;
const MOVIE_EPOCH_MS = Date.UTC(1904, 0, 1);
const MAX_BOXES = 64;

const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
const textOf = (bytes: Uint8Array): string => String.fromCharCode(...bytes);

/** EXIF writes the camera's own clock, `2024:03:09 23:30:00`, so no time zone comes into it. */
export function exifDay(dateTime: unknown): Day | null {
  return daySchema.safeParse(String(dateTime).slice(0, 10).replaceAll(':', '-')).data ?? null;
}

function tiffDay(tiff: Uint8Array, little: boolean): Day | null {
  const view = viewOf(tiff);
  const valueOf = (tag: number, directory: number): number => {
    const entries = directory + 2 <= tiff.length ? view.getUint16(directory, little) : 0;
    const end = Math.min(directory + 2 + entries * 12, tiff.length);
    for (let at = directory + 2; at + 12 <= end; at += 12) {
      if (view.getUint16(at, little) === tag) return view.getUint32(at + 8, little);
    }
    return Infinity;
  };
  const at = valueOf(DATE_TIME_ORIGINAL, valueOf(EXIF_DIRECTORY, view.getUint32(4, little)));
  return exifDay(textOf(tiff.subarray(at, at + 10)));
}

/** JPEG, HEIC and PNG wrap the same TIFF block in different ways, so it is found by its mark. */
export async function photoDay(read: ReadBytes): Promise<Day | null> {
  const bytes = await read(0, EXIF_WITHIN_BYTES);
  const view = viewOf(bytes);
  for (let at = 0; at + 8 <= bytes.length; at++) {
    const mark = view.getUint32(at);
    if (mark === TIFF_LITTLE_ENDIAN || mark === TIFF_BIG_ENDIAN) {
      return tiffDay(bytes.subarray(at), mark === TIFF_LITTLE_ENDIAN);
    }
  }
  return null;
}

/** An MP4 or QuickTime header holds an instant, which is read on this device's calendar. */
export async function videoDay(read: ReadBytes): Promise<Day | null> {
  for (let offset = 0, boxes = 0; boxes < MAX_BOXES; boxes++) {
    const head = await read(offset, 20);
    if (head.length < 20) return null;
    const view = viewOf(head);
    const longAt = (at: number): number => view.getUint32(at) * 2 ** 32 + view.getUint32(at + 4);
    const type = textOf(head.subarray(4, 8));
    if (type === 'mvhd') {
      const ms = MOVIE_EPOCH_MS + (head[8] === 1 ? longAt(12) : view.getUint32(12)) * 1000;
      // A recorder that knows no time writes 1904 or 1970.
      return ms > 0 ? readTypedDay(localDay(new Date(ms))) : null;
    }
    const size = view.getUint32(0);
    offset += type === 'moov' ? 8 : size === 1 ? longAt(8) : size;
  }
  return null;
}
