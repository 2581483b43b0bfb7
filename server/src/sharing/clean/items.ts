// Finds the pictures in a HEIC or AVIF file, which keeps Exif and XMP as items beside them.
import { blankUnneeded, bodyAt, boxesIn, type Kept } from './boxes';
import { orientationOnly } from './exif';
import { cannotClean, type Source } from './Source';

const DESCRIPTIONS = ['Exif', 'mime', 'uri '];
const MOST_EXTENTS = 100_000;

interface Extent extends Kept {
  item: number;
  /** Counted from the start of the `idat` box, not of the file. */
  isInline: boolean;
}

function itemTypes(info: Buffer): Map<number, string> {
  const entries = boxesIn(info.subarray(info[0] === 0 ? 6 : 8));
  return new Map(
    entries.map(({ body }) => {
      if (body.readUInt8() < 2) throw cannotClean();
      const idBytes = body[0] === 2 ? 2 : 4;
      return [body.readUIntBE(4, idBytes), body.toString('latin1', 6 + idBytes, 10 + idBytes)];
    }),
  );
}

function extentsIn(locations: Buffer): Extent[] {
  let at = 4;
  function take(bytes: number): number {
    at += bytes;
    if (bytes === 8) return Number(locations.readBigUInt64BE(at - bytes));
    return bytes && locations.readUIntBE(at - bytes, bytes);
  }
  const version = locations.readUInt8();
  const widths = take(2);
  const width = (place: number): number => (widths >> (12 - place * 4)) & 15;
  const idBytes = version < 2 ? 2 : 4;
  const extents: Extent[] = [];
  for (let items = take(idBytes); items > 0; items--) {
    const item = take(idBytes);
    const method = version > 0 ? take(2) & 15 : 0;
    if (method > 1 || take(2) !== 0) throw cannotClean();
    const base = take(width(2));
    for (let left = take(2); left > 0; left--) {
      if (version > 0) take(width(3));
      const start = base + take(width(0));
      const end = start + take(width(1));
      if (end === start || extents.length > MOST_EXTENTS) throw cannotClean();
      extents.push({ item, isInline: method === 1, start, end });
    }
  }
  return extents;
}

async function replaceExif(source: Source, { start, end }: Extent): Promise<Kept[]> {
  const old = await source.read(start, end - start);
  const bytes = Buffer.concat([
    Buffer.alloc(4),
    orientationOnly(old.subarray(4 + old.readUInt32BE())),
  ]);
  return bytes.length > old.length ? [] : [{ start, end: start + bytes.length, bytes }];
}

/** Cleans the body of a `meta` box in place, and answers with the data that its pictures need. */
export async function cleanItems(source: Source, meta: Buffer): Promise<Kept[]> {
  const children = meta.subarray(4);
  const [info, locations, inline] = ['iinf', 'iloc', 'idat'].map((type) => bodyAt(children, type));
  if (!info || !locations) throw cannotClean();
  const types = itemTypes(info);
  const extents = extentsIn(locations);
  const kept: Kept[] = [];
  for (const extent of extents) {
    const type = types.get(extent.item);
    const isPicture = type !== undefined && !DESCRIPTIONS.includes(type);
    if (extent.isInline && !isPicture) inline?.fill(0, extent.start, extent.end);
    if (!extent.isInline && isPicture) kept.push(extent);
  }
  const exif = extents.find(({ item, isInline }) => !isInline && types.get(item) === 'Exif');
  if (exif) kept.push(...(await replaceExif(source, exif)));
  blankUnneeded('meta', children);
  return kept;
}
