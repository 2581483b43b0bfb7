// A chapter's signpost. It is tall, so that its board shows above the heads of the party.
import type { Motif } from '@core/story/vocabulary';
import { channels, isGlowing, mix, rgb, type Colour } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';
import { centred, drawEmblem } from './emblem';
import { KIND_EMBLEMS, type SignpostKind } from './emblems/kinds';
import { inked, painted, PAINTS } from './paints';

export const MEMORY_SIGNPOST = { width: 26, height: 48 } as const;
/** Where a photo goes. The emblem under it shows for as long as the photo does not. */
export const PHOTO_WINDOW = { x: 3, y: 3, width: 20, height: 20 } as const;

export interface SignpostFace {
  kind: SignpostKind;
  motif: Motif | null;
  /** For a heavy memory. */
  quiet: boolean;
  starred?: boolean;
}

export const BOARD = 0xfdeec8;

const WOODS = {
  warm: { light: 0xe8b870, base: 0xb97f44, shade: 0x7a4a28, board: BOARD },
  quiet: { light: 0xa9aec4, base: 0x7b819c, shade: 0x555a76, board: 0xdfe2ee },
  print: { light: 0xffffff, base: 0xf6f4ee, shade: 0xc9cede, board: 0xcfeaf8 },
};

function hushed(colour: Colour): Colour {
  const [red, green, blue] = channels(colour);
  const grey = 0.3 * red + 0.55 * green + 0.15 * blue;
  return isGlowing(colour) ? colour : mix(colour, rgb(grey, grey, grey + 14), 0.5);
}

/** The motif's emblem, or else one for the kind of memory. */
export function drawFace({ kind, motif, quiet }: SignpostFace): Pixels {
  const emblem = motif ? drawEmblem(motif) : centred(painted(KIND_EMBLEMS[kind]));
  return quiet ? emblem.recoloured(hushed) : emblem;
}

export const signpostKey = ({ kind, motif, quiet, starred = false }: SignpostFace): string =>
  `${kind} ${motif} ${quiet} ${starred}`;

const STAR = ['...y...', '..yyy..', 'yyyyyyy', '.yyyyy.', '.yy.yy.'];

/** In day colours, with the foot of the post at the middle of the bottom row. */
export function drawMemorySignpost(
  face: SignpostFace,
  height: number = MEMORY_SIGNPOST.height,
): Pixels {
  const wood = WOODS[face.quiet ? 'quiet' : 'warm'];
  const frame = face.kind === 'photo' && !face.quiet ? WOODS.print : wood;
  const sign = new Pixels(MEMORY_SIGNPOST.width - 2, height - 2);
  sign.rect(11, 24, 2, 22, wood.base).rect(12, 24, 1, 22, wood.shade).dot(11, 24, wood.shade);
  sign.rect(0, 0, 24, 24, frame.base).rect(0, 0, 24, 1, frame.light).rect(0, 0, 1, 23, frame.light);
  sign.rect(0, 23, 24, 1, frame.shade).rect(23, 1, 1, 23, frame.shade);
  sign.rect(2, 2, 20, 20, frame.board).draw(3, 3, drawFace(face));
  // A second board under the first says that there is more than one memory here.
  if (face.kind === 'group') sign.rect(4, 25, 16, 3, wood.light).rect(4, 27, 16, 1, wood.base);
  if (!face.quiet) sign.stamp(8, height - 5, ['l......l', 'gl....lg', '.g....g.'], PAINTS);
  if (face.starred) sign.stamp(16, 23, STAR, PAINTS);
  return inked(sign);
}
