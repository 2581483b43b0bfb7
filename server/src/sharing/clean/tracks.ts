// Finds the picture and sound in a movie. Other tracks may log where the camera was.
import { blank, blankUnneeded, bodyAt, boxesIn, type Kept } from './boxes';
import { cannotClean } from './Source';

const PLAYED = ['vide', 'soun', 'pict', 'auxv'];
const MOST_CHUNKS = 1_000_000;

function chunkOffsets(table: Buffer): number[] {
  const wide = bodyAt(table, 'co64');
  const offsets = wide ?? bodyAt(table, 'stco');
  if (!offsets || offsets.readUInt32BE(4) > MOST_CHUNKS) throw cannotClean();
  return Array.from({ length: offsets.readUInt32BE(4) }, (_, chunk) =>
    wide ? Number(wide.readBigUInt64BE(8 + chunk * 8)) : offsets.readUInt32BE(8 + chunk * 4),
  );
}

function chunkLengths(table: Buffer, chunks: number): number[] {
  const [runs, sizes] = [bodyAt(table, 'stsc'), bodyAt(table, 'stsz')];
  if (!runs || !sizes) throw cannotClean();
  const sameSize = sizes.readUInt32BE(4);
  let [run, sample] = [0, 0];
  return Array.from({ length: chunks }, (_, chunk) => {
    while (run + 1 < runs.readUInt32BE(4) && runs.readUInt32BE(20 + run * 12) <= chunk + 1) run++;
    const samples = runs.readUInt32BE(12 + run * 12);
    // QuickTime's uncompressed sound says 1 whatever the size, and runs to the next chunk.
    if (sameSize) return sameSize === 1 ? Infinity : samples * sameSize;
    let length = 0;
    for (const end = sample + samples; sample < end; sample++) {
      length += sizes.readUInt32BE(12 + sample * 4);
    }
    return length;
  });
}

/** Cleans the body of a `moov` box in place, and answers with the data that its tracks play. */
export function cleanMovie(movie: Buffer): Kept[] {
  // Fragments are kept whole, so every track in them must be one that is played.
  const isFragmented = bodyAt(movie, 'mvex') !== undefined;
  const chunks: (Kept & { isPlayed: boolean })[] = [];
  for (const track of boxesIn(movie).filter(({ type }) => type === 'trak')) {
    const handler = bodyAt(track.body, 'mdia', 'hdlr')?.toString('latin1', 8, 12);
    const table = bodyAt(track.body, 'mdia', 'minf', 'stbl');
    const isPlayed = PLAYED.includes(handler ?? '');
    if (!table || (isFragmented && !isPlayed)) throw cannotClean();
    const offsets = chunkOffsets(table);
    if (chunks.length + offsets.length > MOST_CHUNKS) throw cannotClean();
    const lengths = isPlayed ? chunkLengths(table, offsets.length) : [];
    offsets.forEach((start, at) =>
      chunks.push({ start, end: start + (lengths[at] ?? 0), isPlayed }),
    );
    if (!isPlayed) blank(track);
  }
  blankUnneeded('moov', movie);
  if (isFragmented) return [{ start: 0, end: Infinity }];
  return chunks
    .sort((a, b) => a.start - b.start)
    .map((chunk, at) =>
      chunk.end === Infinity ? { ...chunk, end: chunks[at + 1]?.start ?? Infinity } : chunk,
    )
    .filter(({ isPlayed }) => isPlayed);
}
