// WebP pictures and WAV recordings.
import { orientationOnly } from './exif';
import type { Source } from './Source';

const HEADER_BYTES = 12;
const NEEDED = new Set(['VP8 ', 'VP8L', 'ALPH', 'ANIM', 'ANMF', 'ICCP', 'fmt ', 'fact', 'data']);
const HAS_XMP = 0x04;

/** New bytes, or a stretch of the source. */
type Part = Buffer | { start: number; length: number };

function chunkHead(type: string, length: number): Buffer {
  const head = Buffer.from(`${type}\0\0\0\0`, 'latin1');
  head.writeUInt32LE(length, 4);
  return head;
}

async function cleanChunk(
  source: Source,
  type: string,
  start: number,
  length: number,
): Promise<Part | null> {
  if (type === 'EXIF') return orientationOnly(await source.read(start, length));
  if (type !== 'VP8X') return NEEDED.has(type) ? { start, length } : null;
  const features = Buffer.from(await source.read(start, 10));
  features[0]! &= ~HAS_XMP;
  return features;
}

export async function* cleanRiff(source: Source): AsyncGenerator<Buffer> {
  const parts: Part[] = [await source.read(8, 4)];
  for (let at = HEADER_BYTES; at + 8 <= source.size;) {
    const head = await source.read(at, 8);
    const type = head.toString('latin1', 0, 4);
    // A recorder that streams cannot go back to write the length.
    const length = Math.min(head.readUInt32LE(4), source.size - at - 8);
    const data = await cleanChunk(source, type, at + 8, length);
    if (data) parts.push(chunkHead(type, data.length), data, Buffer.alloc(data.length % 2));
    at += 8 + length + (length % 2);
  }
  yield chunkHead(
    'RIFF',
    parts.reduce((sum, { length }) => sum + length, 0),
  );
  for (const part of parts) {
    if (Buffer.isBuffer(part)) yield part;
    else yield* source.copy(part.start, part.start + part.length);
  }
}
