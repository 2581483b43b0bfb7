// Paints the parts of one pet in its coat.
import type { PetLook } from '@core/looks';
import { Pixels, type Palette } from '../pixels/Pixels';
import { CATS } from './cats';
import { COAT_ART, type Coat } from './coats';
import { DOGS } from './dogs';
import { PET_FRAME, type PetPose } from './petPoses';
import type { PetPart, PetShape } from './petShape';
import type { Point } from './sprite';
import { lettered, TRIM } from './tones';

const SHAPES: Record<PetLook['shape'], PetShape> = { ...DOGS, ...CATS };
export const PAW_ROW = PET_FRAME.height - 2;

const EYES_SHUT: readonly PetPose[] = ['sleep', 'roll'];
const MOUTH_SHUT: readonly PetPose[] = ['sleep', 'walk', 'stride', 'marvel'];

function paletteOf({ fur, pale, eye = TRIM.e! }: Coat, pose: PetPose): Palette {
  const lid = eye === TRIM.e ? eye : pale[0];
  return {
    ...TRIM,
    ...lettered('FfgG', fur),
    b: pale[0],
    B: pale[1],
    n: TRIM.e!,
    p: 0xf294a0,
    t: MOUTH_SHUT.includes(pose) ? pale[1] : 0xf0687c,
    ...(EYES_SHUT.includes(pose)
      ? { o: fur.base, i: lid, e: lid, l: lid }
      : { o: eye, i: eye, l: fur.base }),
  };
}

export interface PetBrush {
  shape: PetShape;
  palette: Palette;
  /** A part on a layer of its own, each of its pixels at the point that `place` gives. */
  bend: (part: PetPart, place: (x: number, y: number) => Point, height?: number) => Pixels;
  paint: (part: PetPart, offset: Point, height?: number) => Pixels;
}

export function brushFor(look: PetLook, pose: PetPose): PetBrush {
  const shape = SHAPES[look.shape];
  const coat = COAT_ART[look.coat];
  const palette = paletteOf(coat, pose);
  const marked = coat.markings && { ...palette, ...lettered('FfgG', coat.markings.fur) };

  const bend: PetBrush['bend'] = (part, place, height = PET_FRAME.height) => {
    const layer = new Pixels(PET_FRAME.width, height);
    const kind = part === shape.head ? 'head' : 'body';
    part.rows.forEach((letters, row) =>
      [...letters].forEach((letter, column) => {
        const colour = (marked && coat.markings?.at(kind, column, row) ? marked : palette)[letter];
        const [x, y] = place(part.left + column, part.top + row);
        if (colour !== undefined && y < height - 1) layer.dot(x, y, colour);
      }),
    );
    return layer;
  };
  const paint: PetBrush['paint'] = (part, [right, down], height) =>
    bend(part, (x, y) => [x + right, y + down], height);
  return { shape, palette, bend, paint };
}
