import type { Pixels } from '../../../pixels/Pixels';
import { WOOD } from '../../gardens/plants';
import { fill, shadeOval, trace } from '../../terrain/shapes';
import type { Mover } from '../../place';
import { paintFrames, stand } from '../../terrain/drawing';
import { LAMP } from '../../terrain/lights';
import { roofing } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { RED, SLATE } from './paints';

/** Round the tower, from its shaded side to its sunny one. */
const STONE = [0x806878, 0xa88884, 0xd0ac90, 0xecd0a4, 0xfce8c0, 0xecd0a4];

/** The tower alone, with the hub of its sails at `x`, `hub`. */
export function millTower(
  tile: Tile,
  night: boolean,
  x: number,
  hub: number,
  height: number,
): void {
  const cap = Math.round(height / 6);
  const foot = hub + height;
  shadeOval(tile, [x - cap, foot + 1, cap * 2, cap >> 2]);
  fill(
    tile,
    [
      x - cap - 1,
      hub + cap - 2,
      x - cap + 1,
      hub - cap / 2,
      x,
      hub - cap - 2,
      x + cap - 1,
      hub - cap / 2,
      x + cap + 1,
      hub + cap - 2,
    ],
    (column, y) => {
      const tones = y < hub - 2 ? roofing(tile, RED) : RED;
      return column < x - 1 ? tones.shade : column < x + cap / 2 ? tones.base : tones.light;
    },
  );
  for (let row = cap - 1; row <= height; row++) {
    const reach = cap - 1 + Math.round((row - cap) / 6);
    for (let column = -reach; column <= reach; column++) {
      const tone = Math.floor(((column + reach) * STONE.length) / (reach * 2 + 1));
      const isJoint = row <= cap || (row % 3 === 0 && (column + row * 2 + 20) % 7 < 3);
      tile.dot(x + column, hub + row, STONE[Math.max(0, tone - Number(isJoint))]!);
    }
  }
  const opening = night ? LAMP : SLATE.shade;
  if (height < 20) {
    tile
      .rect(x - 1, hub + 6, 1, 2, opening)
      .rect(x - 1, foot - cap, 2, cap + 1, night ? LAMP : WOOD.shade);
    return;
  }
  const joinery = { k: WOOD.deep, w: STONE[4]!, g: opening, d: night ? LAMP : RED.shade };
  stand(tile, x - 2, hub + 17, '.kkk. kgkgk kkkkk kgkgk kgkgk wwwww', joinery);
  stand(
    tile,
    x - 3,
    foot,
    '..www.. .wkkkw. wkdddkw wkdddkw wkdddkw wkdddkw wkdddkw wkdddkw',
    joinery,
  );
  const [deck, reach] = [foot - 11, cap + 6];
  tile
    .rect(x - reach, deck, reach * 2 + 1, 1, WOOD.deep)
    .rect(x - reach, deck - 3, reach * 2 + 1, 1, WOOD.base);
  for (let post = -reach; post <= reach; post += 3) tile.rect(x + post, deck - 3, 1, 3, WOOD.shade);
  for (const side of [-1, 1])
    tile.line(x + side * reach, deck, x + side * (reach - 3), deck + 4, WOOD.shade);
}

const STEPS = 6;

/** Four sails look the same after a quarter turn, so that is all the loop draws. */
export function sails(x: number, hub: number, length: number): Mover {
  const middle = length + 2;
  const breadth = length / 4;
  const paint = (frame: Pixels, step: number): void => {
    for (let sail = 0; sail < 4; sail++) {
      const turn = (sail + (step + 3) / STEPS) * (Math.PI / 2);
      const spot = (out: number, aside: number): number[] => [
        Math.round(middle + Math.cos(turn) * out - Math.sin(turn) * aside),
        Math.round(middle + Math.sin(turn) * out + Math.cos(turn) * aside),
      ];
      const root = length * 0.3;
      const cloth = [
        ...spot(root, 0),
        ...spot(root, breadth),
        ...spot(length, breadth),
        ...spot(length, 0),
      ];
      fill(frame, cloth, 0xfff0d0);
      if (length > 12) {
        for (let out = root + 4; out < length - 2; out += 4.2)
          trace(frame, [...spot(out, 0), ...spot(out, breadth)], WOOD.base);
        trace(frame, cloth, WOOD.shade);
      }
      trace(frame, [middle, middle, ...spot(length + 1, 0)], WOOD.deep);
    }
    frame.oval(middle, middle, length >> 4, length >> 4, WOOD.deep);
  };
  return {
    x: x - middle,
    y: hub - middle,
    frameMs: 240,
    alive: true,
    frames: () => paintFrames(STEPS, middle * 2 + 1, middle * 2 + 1, paint),
  };
}
