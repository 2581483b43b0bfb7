import { crc32 } from 'node:zlib';
import { orientationOnly } from './exif';
import type { Source } from './Source';

const SIGNATURE_BYTES = 8;
/** Pixels, colour and animation. */
const NEEDED = new Set(
  'IHDR PLTE IDAT IEND tRNS gAMA cHRM sRGB iCCP sBIT cICP mDCV cLLI bKGD pHYs acTL fcTL fdAT'.split(
    ' ',
  ),
);

function exifChunk(data: Buffer): Buffer {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from('eXIf'), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

export async function* cleanPng(source: Source): AsyncGenerator<Buffer> {
  yield await source.read(0, SIGNATURE_BYTES);
  for (let at = SIGNATURE_BYTES, type = ''; type !== 'IEND';) {
    const head = await source.read(at, 8);
    const length = head.readUInt32BE();
    type = head.toString('latin1', 4);
    if (NEEDED.has(type)) yield* source.copy(at, at + length + 12);
    if (type === 'eXIf') yield exifChunk(orientationOnly(await source.read(at + 8, length)));
    at += length + 12;
  }
}
