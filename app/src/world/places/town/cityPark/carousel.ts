// The carousel, and its horses.
import { glow, type Colour, type Ramp } from '../../../pixels/colour';
import type { Pixels } from '../../../pixels/Pixels';
import { moved, shadeOval, shadeShape } from '../../terrain/shapes';
import type { Mover } from '../../place';
import { paintFrames, sprite, stand } from '../../terrain/drawing';
import { castLight, patchOfLight, spillOfLight } from '../../terrain/lampLight';
import { LAMP, LAMP_CORE, under } from '../../terrain/lights';
import { isWinter, SNOW } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { CREAM, GOLD, parkPaints, SCARLET, TEAL } from './paints';

const PENNANT = '.ktTT... .ktTTTT. .kttT... .k...... .y...... hyL..... .h......';

const STEPS = `
  ..nwwwwwwwwwwww..
  ..NNnnnnnnnnnnn..
  .nwwwwwwwwwwwwww.
  .NNnnnnnnnnnnnnn.
  nwwwwwwwwwwwwwwww
  NNNNNNNNNNNNNNNNN`;

const LIT_CANVAS: Ramp = { light: 0xffe8b0, base: 0xf8c888, shade: 0xd09078, deep: 0x946070 };

const POLES = [-15, 0, 15];

const HORSE = `
  ..........w.....
  .........yww....
  ........hywwww..
  .......hywwkwww.
  .......hywwwrwww
  ......hywwwnrnwn
  ......hywwwn..n.
  .hy.y.hwwwwn....
  hyywrrrwyyyww...
  hy.wrrrrwwwyww..
  hy.wrrrwwwwwwww.
  h..wyyywwwwn..w.
  h..nwnnnnww..hw.
  ..nww...nwww....
  .nw.n.....nw....
  .h..h......h....`;

/** The tone of something round, `share` of the way from its middle to its sunny right edge. */
const turned = (tones: Ramp, share: number): Colour =>
  share < -0.8 ? tones.deep : share < -0.3 ? tones.shade : share < 0.35 ? tones.base : tones.light;
/** Which of `count` panels round a drum shows at `share`. They narrow toward its edges. */
const panelAt = (share: number, count: number): number =>
  (Math.asin(share) / Math.PI + 0.5) * count;
const bulge = (share: number, depth: number): number =>
  Math.round(Math.sqrt(1 - share * share) * depth);

function canopy(tile: Tile, x: number, eaves: number, radius: number, rise: number): void {
  for (let row = 0; row <= rise; row++) {
    const fall = row / rise;
    const reach = Math.round(radius * (fall * 0.5 + fall ** 2.2 * 0.5));
    for (let column = -reach; column <= reach; column++) {
      const share = column / (reach + 0.6);
      const stripe = Math.floor(panelAt(share, radius > 15 ? 11 : 7));
      const isSnowed = isWinter(tile) && fall < 0.62 + (stripe % 2) * 0.14;
      const cloth = stripe % 2 ? SCARLET : CREAM;
      // At night the lamps beneath shine through the canvas.
      const backlit = turned(
        stripe % 2 ? SCARLET : LIT_CANVAS,
        fall * 1.3 - Math.abs(share) * 0.7 - 0.7,
      );
      const colour =
        tile.night && !isSnowed ? glow(backlit) : turned(isSnowed ? SNOW : cloth, share);
      tile.dot(x + column, eaves - rise + row, colour);
    }
  }
}

/** 53 wide, centred on `x`. Its horses are the `gallopers` mover. */
export function carousel(tile: Tile, night: boolean, x: number, foot: number): void {
  const [radius, eaves, floor] = [25, foot - 42, foot - 7];
  const bulb = night ? LAMP_CORE : GOLD.light;
  shadeOval(tile, [x - 7, foot - 1, radius + 2, 4]);
  if (!night) shadeShape(tile, moved(x, foot, [-26, 0, 22, 0, 10, 5, -18, 8, -34, 5]));
  tile.oval(x, floor, radius, 3, 0xb87858).oval(x - 1, floor - 1, radius - 5, 2, 0x8c5450);
  const [wall, arch, mirror] = night
    ? [0x401c40, 0x70344c, 0x985850].map(glow)
    : [0x38204c, 0x582c58, 0x74406c];
  tile.rect(x - 23, eaves, 47, floor - eaves - 1, wall!);
  for (const pole of POLES) {
    tile.oval(x + pole, eaves + 19, 6, 6, arch!).rect(x + pole - 6, eaves + 19, 13, 15, arch!);
    tile.oval(x + pole, eaves + 19, 4, 4, mirror!).rect(x + pole - 4, eaves + 19, 9, 8, mirror!);
    if (pole <= 0) tile.rect(x + pole + 8, eaves + 14, 1, 2, night ? LAMP : GOLD.shade);
  }
  for (const pole of [-24, 23]) {
    tile.rect(x + pole, eaves, 2, floor - eaves + 1, CREAM.light);
    for (let y = eaves; y < floor; y += 4)
      tile.rect(x + pole, y + 1, 1, 2, SCARLET.shade).rect(x + pole + 1, y, 1, 2, SCARLET.base);
  }
  for (const pole of POLES)
    tile.rect(x + pole, eaves, 1, floor - eaves + 2, night ? LAMP : GOLD.base);
  canopy(tile, x, eaves, radius - 1, 19);
  for (let column = -radius - 1; column <= radius + 1; column++) {
    const share = column / (radius + 1.6);
    const [left, top, panel] = [x + column, eaves - 1 + bulge(share, 2), panelAt(share, 11)];
    const swell = Math.sin((panel % 1) * Math.PI);
    const [swag, crest] = [Math.round(swell ** 0.6 * 3), Math.round(swell * 2)];
    tile.rect(left, eaves, 1, 2, turned(Math.floor(panel) % 2 ? SCARLET : CREAM, share));
    tile
      .rect(left, top - crest, 1, 7 + crest, turned(GOLD, share))
      .rect(left, top + 1 - crest, 1, 4 + crest, turned(TEAL, share - 0.25))
      .dot(left, top + 6, GOLD.deep);
    tile.rect(left, top + 7, 1, swag, turned(Math.floor(panel) % 2 ? SCARLET : CREAM, share));
    if (Math.abs(column) > radius) continue;
    const deck = floor + bulge(share, 4);
    tile
      .rect(left, deck - 1, 1, 5, turned(SCARLET, share - 0.3))
      .dot(left, deck - 1, turned(GOLD, share));
    tile.dot(left, deck + 4, SCARLET.deep);
    if (column % 4 === 0) tile.dot(left, deck + 1, bulb);
  }
  for (let panel = 1; panel < 10; panel++) {
    const share = Math.sin(((panel + 0.5) / 11 - 0.5) * Math.PI);
    const [left, y] = [Math.round(x + share * (radius + 1)), eaves + 2 + bulge(share, 2)];
    tile.stamp(left - 1, y - 2, ['.y.', 'yLy', '.y.'], { y: night ? LAMP : GOLD.base, L: bulb });
  }
  stand(tile, x - 8, foot + 3, STEPS, parkPaints(night));
  stand(tile, x - 1, eaves - 19, PENNANT, parkPaints(night));
  if (!night) return;
  for (const share of [-0.9, -0.42, 0.42, 0.9])
    for (const fall of [0.3, 0.45, 0.6, 0.75, 0.9])
      tile.dot(
        x + Math.round(share * radius * (fall * 0.5 + fall ** 2.2 * 0.5)),
        eaves - 19 + fall * 19,
        LAMP,
      );
  castLight(tile, {
    x,
    y: eaves - 4,
    radiusX: 34,
    radiusY: isWinter(tile) ? 11 : 20,
    strength: 0.5,
  });
  castLight(tile, { x, y: eaves + 18, radiusX: 42, radiusY: 38, strength: 0.85 });
  castLight(tile, { x, y: foot - 2, radiusX: 36, radiusY: 10, strength: 0.6 });
  spillOfLight(tile, { x: x - 16, width: 33, sill: foot, rows: [foot + 2, foot + 21], slant: 0 });
}

/** Three horses that rise and fall in turn on the poles of the carousel at `x`, `foot`. */
export const gallopers = (x: number, foot: number): Mover => ({
  x: x - 22,
  y: foot - 27,
  frameMs: 340,
  frames: (night): Pixels[] => {
    const paints = parkPaints(night);
    const lit = (picture: Pixels): Pixels => under(glow, night, picture);
    const horses = [TEAL.base, SCARLET.base, TEAL.base].map((saddle) =>
      lit(sprite(HORSE, { ...paints, r: saddle })),
    );
    return paintFrames(4, 48, 21, (frame, step) =>
      horses.forEach((horse, index) => {
        frame.draw(index * 15, [4, 2, 0, 2][(step + index * 2) % 4]!, horse);
      }),
    );
  },
});

/** As the strip shows it. */
export function smallCarousel(tile: Tile, night: boolean, x: number, foot: number): void {
  canopy(tile, x, foot - 14, 12, 8);
  stand(
    tile,
    x - 13,
    foot,
    `hhhhhhhhhhyyyyyyyyyyyyyyyyy
     bbLbbbLbttLtttttLtttLTTTLTT
     qnnqqnnrrwwrrwwrrwwRRwwRRww
     .n.eeeyeeeeeeyeeeeeeyeee.w.
     .q.eeeyeeeeeeyeweeeeyeee.r.
     .n.eeeyeweeeeywwweeeyewe.w.
     .q.eeeywwweywrwweeeeywww.r.
     .n.ywtwweeeewewweywtwwee.w.
     .q.ewewweeeeeyeeeewewwee.r.
     .n.eeeyeeeeeeyeeeeeeyeee.w.
     hhhhhhhhhhyyyyyyyyyyyyyyyyy
     qqLqqqLqqrLrrrrrLrrrLrrrLrr`,
    { ...parkPaints(night), e: 0x68305c },
  );
  tile
    .rect(x - 12, foot - 13, 25, 2, TEAL.base)
    .stamp(x, foot - 26, ['ktT', 'kt', 'k', 'y'], parkPaints(night));
  if (!night) return;
  castLight(tile, { x, y: foot - 8, radiusX: 22, radiusY: 18 });
  patchOfLight(tile, { x, ground: foot + 2, reach: 15 });
}
