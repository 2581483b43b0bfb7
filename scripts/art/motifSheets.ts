import { join } from 'node:path';
import { MOTIFS } from '@core/story/vocabulary';
import { KIND_EMBLEMS } from '@/world/motifs/emblems/kinds';
import { drawMemorySignpost } from '@/world/motifs/signpost';
import type { Pixels } from '@/world/pixels/Pixels';
import type { SignpostKind } from '@/world/props/signpost';
import { contactSheet, writePng } from './sheet';

const inRows = (pictures: Pixels[], length: number): Pixels[][] =>
  Array.from({ length: Math.ceil(pictures.length / length) }, (_, row) =>
    pictures.slice(row * length, (row + 1) * length),
  );

/** Without labels, in the order of `MOTIFS`: each should be plain to a stranger. */
export function writeMotifSheets(folder: string): void {
  const faces = [
    ...MOTIFS.map((motif) => ({ kind: 'text' as const, motif, quiet: false })),
    ...Object.keys(KIND_EMBLEMS).map((kind) => ({
      kind: kind as SignpostKind,
      motif: null,
      quiet: false,
    })),
    ...MOTIFS.slice(-3).map((motif) => ({ kind: 'text' as const, motif, quiet: true })),
  ];
  const boards = faces.map((face) => drawMemorySignpost(face).crop(0, 0, 26, 30));
  writePng(join(folder, 'emblems.png'), contactSheet(inRows(boards, 10)), 4);
}
