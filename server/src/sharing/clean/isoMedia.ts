// MP4, QuickTime, M4A, HEIC and AVIF. The file keeps its layout, and every byte that no picture
// or sound needs becomes zero.
import { blankUnneeded, bodyAt, boxHead, type Kept } from './boxes';
import { cleanItems } from './items';
import { cannotClean, zeros, type Source } from './Source';
import { cleanMovie } from './tracks';

const COPIED = ['ftyp', 'styp', 'sidx', 'mfra'];
const MOST_BOXES = 100_000;

interface TopBox extends Kept {
  type: string;
  head: Buffer;
}

/** `start` is where a box's body begins. What follows the last whole box is left out. */
async function topBoxes(source: Source): Promise<TopBox[]> {
  const boxes: TopBox[] = [];
  for (let at = 0; boxes.length < MOST_BOXES;) {
    const bytes = await source.peek(at, 16);
    const box = boxHead(bytes, source.size - at);
    if (!box) return boxes;
    const head = Buffer.from(bytes.subarray(0, box.headBytes));
    boxes.push({ type: box.type, head, start: at + head.length, end: at + box.size });
    at += box.size;
  }
  throw cannotClean();
}

const bodyOf = async (source: Source, { start, end }: Kept): Promise<Buffer> =>
  Buffer.from(await source.read(start, end - start));

/** Cleans the two boxes that describe the file, and answers with the data they refer to, in order. */
async function cleanIndexes(source: Source, boxes: TopBox[]): Promise<Kept[]> {
  const [movie, meta] = ['moov', 'meta'].map((type) => boxes.find((box) => box.type === type));
  let kept: Kept[] = [];
  if (movie) {
    movie.bytes = await bodyOf(source, movie);
    kept = cleanMovie(movie.bytes);
  }
  if (meta) {
    const bytes = await bodyOf(source, meta);
    // In a movie, this box may hold mere tags. QuickTime's lacks the four bytes of version.
    if (bytes.readUInt32BE() === 0 && bodyAt(bytes.subarray(4), 'pitm')) {
      meta.bytes = bytes;
      kept = kept.concat(await cleanItems(source, bytes));
    }
  }
  const end = boxes.findLast(({ type }) => type === 'mdat')?.end ?? 0;
  const isCutShort = kept.some((part) => part.start >= end);
  if (isCutShort || !(movie ?? meta?.bytes)) throw cannotClean();
  return kept.sort((a, b) => a.start - b.start);
}

export async function* cleanIsoMedia(source: Source): AsyncGenerator<Buffer> {
  const boxes = await topBoxes(source);
  const kept = await cleanIndexes(source, boxes);
  let next = 0;

  async function* keptData(box: TopBox): AsyncGenerator<Buffer> {
    let at = box.start;
    for (let part = kept[next]; part && part.start < box.end; part = kept[++next]) {
      const [from, to] = [Math.max(at, part.start), Math.min(part.end, box.end)];
      if (from < to) {
        yield* zeros(from - at);
        if (part.bytes) yield part.bytes.subarray(from - part.start, to - part.start);
        else yield* source.copy(from, to);
        at = to;
      }
      if (part.end > box.end) break;
    }
    yield* zeros(box.end - at);
  }

  for (const box of boxes) {
    const { type, head, bytes, start, end } = box;
    const isNeeded = bytes || type === 'mdat' || type === 'moof' || COPIED.includes(type);
    if (!isNeeded) head.write('free', 4, 'latin1');
    yield head;
    if (!isNeeded) yield* zeros(end - start);
    else if (bytes) yield bytes;
    else if (type === 'mdat') yield* keptData(box);
    else if (type === 'moof') yield await cleanFragment(source, box);
    else yield* source.copy(start, end);
  }
}

async function cleanFragment(source: Source, box: TopBox): Promise<Buffer> {
  const body = await bodyOf(source, box);
  blankUnneeded('moof', body);
  return body;
}
