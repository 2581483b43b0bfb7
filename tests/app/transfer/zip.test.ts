// Exports with a phone's streams, and with none of a browser's compression.
import '../../fakes/hermes';
import { randomBytes } from 'node:crypto';
import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import { listZip, writeZip } from '@/transfer/zip';

const TEXT = Buffer.from('A café by the lake 🌲\n'.repeat(500));

async function contentsOf(zip) {
  const read = async (offset, length) => new Uint8Array(zip.subarray(offset, offset + length));
  const contents = {};
  for await (const { path, pieces } of listZip({ size: zip.length, read })) {
    contents[path] = '';
    for await (const piece of pieces()) contents[path] += Buffer.from(piece).toString('hex');
  }
  return contents;
}

test('what a phone writes, it reads back', async () => {
  const clip = [randomBytes(600_000), randomBytes(7)];
  const written = [];
  await writeZip(
    (piece) => written.push(Buffer.from(piece)),
    async (add) => {
      await add('café.jsonl', [new Uint8Array(TEXT)]);
      await add('media/clip.mp4', clip);
    },
  );
  expect(await contentsOf(Buffer.concat(written))).toEqual({
    'café.jsonl': TEXT.toString('hex'),
    'media/clip.mp4': Buffer.concat(clip).toString('hex'),
  });
});

test('a phone reads an export that was zipped again with compression', async () => {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { level: 6 });
  await writer.add('journal.jsonl', new Uint8ArrayReader(new Uint8Array(TEXT)));
  const zip = await writer.close();
  expect(zip.length).toBeLessThan(TEXT.length / 10);
  expect(await contentsOf(zip)).toEqual({ 'journal.jsonl': TEXT.toString('hex') });
});
