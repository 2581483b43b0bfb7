// WebM and Matroska, which browsers record. What is dropped becomes padding of the same length.
import { cannotClean, zeros, type Source } from './Source';

const TRACK_TYPE = 0x83;
const [VIDEO, AUDIO] = [1, 2];
/** Segment, Info, Tracks, TrackEntry and Cluster. A live recording leaves some lengths unsaid. */
const ENTERED = new Set([0x18538067, 0x1549a966, 0x1654ae6b, 0xae, 0x1f43b675]);
/** Tags, Attachments, Chapters, Title, Name, Void and CRC-32. */
const DROPPED = new Set([0x1254c367, 0x1941a469, 0x1043a770, 0x7ba9, 0x536e, 0xec, 0xbf]);

/** The first set bit of an id or a length tells how many bytes it has. */
const widthOf = (firstByte: number): number => Math.clz32(firstByte) - 23;

function* padding(length: number): Generator<Buffer> {
  if (length < 9) {
    yield Buffer.of(0xec, 0x80 | (length - 2));
    return yield* zeros(length - 2);
  }
  const head = Buffer.from('ec0100000000000000', 'hex');
  head.writeUInt32BE(length - head.length, 5);
  yield head;
  yield* zeros(length - head.length);
}

export async function* cleanWebm(source: Source): AsyncGenerator<Buffer> {
  let copied = 0;
  for (let at = 0; at < source.size;) {
    const head = await source.peek(at, 13);
    const idWidth = widthOf(head.readUInt8());
    const lengthWidth = widthOf(head.readUInt8(idWidth));
    if (idWidth > 4 || lengthWidth > 8) throw cannotClean();
    const id = head.readUIntBE(0, idWidth);
    const headBytes = idWidth + lengthWidth;
    const length = head
      .subarray(idWidth + 1, headBytes)
      .reduce((sum, byte) => sum * 256 + byte, head[idWidth]! & (0xff >> lengthWidth));
    const end = at + headBytes + (ENTERED.has(id) ? 0 : length);
    if (end > source.size) throw cannotClean();
    // Subtitles and data tracks are where drones and dash cameras log their position.
    if (id === TRACK_TYPE && ![VIDEO, AUDIO].includes(head.readUInt8(end - at - 1))) {
      throw cannotClean();
    }
    if (DROPPED.has(id)) {
      yield* source.copy(copied, at);
      yield* padding(end - at);
      copied = end;
    }
    at = end;
  }
  yield* source.copy(copied, source.size);
}
