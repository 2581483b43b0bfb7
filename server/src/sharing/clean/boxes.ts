// The boxes that MP4, QuickTime and HEIF files are made of.
import { cannotClean } from './Source';

const MOST_CHILDREN = 10_000;

export interface Box {
  type: string;
  /** Views of the same memory, so that changing either changes the parent. */
  whole: Buffer;
  body: Buffer;
}

/** A stretch of the file that stays, as it is or with these bytes in its place. */
export interface Kept {
  start: number;
  end: number;
  bytes?: Buffer;
}

/** Null where no whole box begins in the `room` that is left. */
export function boxHead(
  bytes: Buffer,
  room: number,
): { type: string; headBytes: number; size: number } | null {
  if (room < 8) return null;
  const declared = bytes.readUInt32BE();
  const headBytes = declared === 1 ? 16 : 8;
  if (room < headBytes) return null;
  const size = declared === 1 ? Number(bytes.readBigUInt64BE(8)) : declared || room;
  if (size < headBytes || size > room) return null;
  return { type: bytes.toString('latin1', 4, 8), headBytes, size };
}

export function boxesIn(bytes: Buffer): Box[] {
  const boxes: Box[] = [];
  // QuickTime may close a list with four zero bytes.
  for (let rest = bytes; rest.length >= 8;) {
    const head = boxHead(rest, rest.length);
    if (!head || boxes.length > MOST_CHILDREN) throw cannotClean();
    const whole = rest.subarray(0, head.size);
    boxes.push({ type: head.type, whole, body: whole.subarray(head.headBytes) });
    rest = rest.subarray(head.size);
  }
  return boxes;
}

/** The body of the box at the end of a path of types. */
export function bodyAt(bytes: Buffer, ...path: string[]): Buffer | undefined {
  return path.reduce<Buffer | undefined>(
    (parent, type) => parent && boxesIn(parent).find((box) => box.type === type)?.body,
    bytes,
  );
}

/** Turns a box into padding of the same size, so that no offset in the file moves. */
export function blank({ whole, body }: Box): void {
  whole.write('free', 4, 'latin1');
  body.fill(0);
}

/** For each container, the children that playing or showing the file needs. */
const NEEDED: Record<string, string[]> = {
  moov: ['mvhd', 'iods', 'trak', 'mvex'],
  trak: ['tkhd', 'tapt', 'edts', 'mdia'],
  mdia: ['mdhd', 'hdlr', 'minf'],
  minf: ['vmhd', 'smhd', 'hdlr', 'dinf', 'stbl'],
  moof: ['mfhd', 'traf'],
  traf: ['tfhd', 'tfdt', 'trun', 'sbgp', 'sgpd', 'sdtp', 'subs'],
  meta: ['hdlr', 'dinf', 'pitm', 'iinf', 'iloc', 'iref', 'iprp', 'idat', 'grpl'],
};

export function blankUnneeded(container: string, body: Buffer): void {
  for (const child of boxesIn(body)) {
    if (!NEEDED[container]!.includes(child.type)) blank(child);
    else if (child.type in NEEDED) blankUnneeded(child.type, child.body);
  }
}
