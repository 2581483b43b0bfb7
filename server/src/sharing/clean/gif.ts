import { cannotClean, type Source } from './Source';

const [IMAGE, EXTENSION, TRAILER] = [0x2c, 0x21, 0x3b];
/** Frame timing and the loop count. */
const NEEDED = /^!(\xf9|\xff\x0bNETSCAPE2\.0)/;

const paletteBytes = (flags: number): number => (flags & 0x80 ? 3 << ((flags & 7) + 1) : 0);

async function endOfBlocks(source: Source, start: number): Promise<number> {
  for (let at = start; ;) {
    const length = (await source.read(at, 1)).readUInt8();
    at += 1 + length;
    if (length === 0) return at;
  }
}

export async function* cleanGif(source: Source): AsyncGenerator<Buffer> {
  let at = 13 + paletteBytes((await source.read(10, 1)).readUInt8());
  yield await source.read(0, at);
  while (at < source.size) {
    const head = await source.peek(at, 14);
    if (head[0] === TRAILER) break;
    if (head[0] !== IMAGE && head[0] !== EXTENSION) throw cannotClean();
    const isImage = head[0] === IMAGE;
    const end = await endOfBlocks(
      source,
      at + (isImage ? 11 + paletteBytes(head.readUInt8(9)) : 2),
    );
    if (isImage || NEEDED.test(head.toString('latin1'))) yield* source.copy(at, end);
    at = end;
  }
  yield Buffer.of(TRAILER);
}
