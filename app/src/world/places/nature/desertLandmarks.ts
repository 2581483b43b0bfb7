import { between, type Random } from '@core/random';
import { CLEAR, type Ramp } from '../../pixels/colour';
import type { Palette } from '../../pixels/Pixels';
import type { Mover } from '../place';
import { paintFrames, stand } from '../terrain/drawing';
import { glass } from '../terrain/lights';
import type { Tile } from '../Tile';

const CACTUS: Ramp = { light: 0x9ccb68, base: 0x559c58, shade: 0x357556, deep: 0x24504c };
const CLAY: Ramp = { light: 0xfbdcae, base: 0xe9b27c, shade: 0xc4845c, deep: 0x6b3d36 };

export const desertPalette = (night: boolean): Palette => ({
  L: CLAY.light,
  b: CLAY.base,
  s: CLAY.shade,
  k: CLAY.deep,
  C: CACTUS.light,
  c: CACTUS.base,
  d: CACTUS.shade,
  T: 0x4fc4bd,
  t: 0x2a8f98,
  r: 0xd9453a,
  p: 0xff7fa8,
  w: 0xfffaf0,
  m: 0xcfd6e2,
  n: 0x949db8,
  ...glass(night),
});

export type Butte = readonly [x: number, top: number, width: number, cliff: number];

/** A flat-topped cliff, fluted and banded, on a skirt of scree that runs down to `foot`. */
export function butte(
  tile: Tile,
  random: Random,
  [x, top, width, cliff]: Butte,
  foot: number,
  tones: Ramp,
): void {
  const shoulder = top + cliff;
  for (let y = shoulder; y < foot; y++) {
    const spread = Math.round((y - shoulder) * 1.5) + 1;
    const ledge = (y - shoulder) % 4 === 2;
    const lit = Math.round(width * 0.62 + spread * 1.25) + between(random, -2, 2);
    tile.rect(x - spread, y, width + spread * 2, 1, tones.shade);
    tile.rect(x - spread, y, lit, 1, tones.base);
    tile.rect(x - spread, y, ledge ? lit >> 1 : between(random, 2, 4), 1, tones.light);
  }
  for (let left = 0; left < width;) {
    const flute = Math.min(between(random, 3, 6), width - left);
    const atEdge = left === 0 || left + flute === width;
    const head = top + (atEdge && width > 9 ? between(random, 2, 4) : between(random, 0, 1));
    const height = shoulder - head + between(random, 0, 2);
    const shaded = left > width * 0.58;
    tile.rect(x + left, head, flute, height, shaded ? tones.shade : tones.base);
    if (!shaded)
      tile.rect(x + left, head, left ? 1 : 2, between(random, height >> 1, height), tones.light);
    const crack = between(random, 2, Math.max(2, height >> 1));
    tile.rect(
      x + left + flute - 1,
      head + crack,
      1,
      height - crack,
      shaded ? tones.deep : tones.shade,
    );
    tile.rect(x + left, head, flute, 1, shaded ? tones.base : tones.light);
    if (head < top + 3) tile.rect(x + left, top + 3, flute, 1, shaded ? tones.deep : tones.shade);
    left += flute;
  }
}

/** A fin of rock that the wind has worn through: one heavy shoulder, a thin span and a waisted leg. */
export function arch(tile: Tile, x: number, foot: number, radius: number, tones: Ramp): void {
  const rise = Math.round(radius * 1.7);
  const edge = (outline: readonly number[], row: number): number => {
    const at = (row / rise) * (outline.length - 1);
    const [below, above] = [outline[Math.floor(at)]!, outline[Math.ceil(at)]!];
    return x + Math.round((below + (above - below) * (at % 1)) * radius);
  };
  for (let row = 0; row <= rise; row++) {
    const [left, holeLeft, holeRight, right] = ARCH.map((outline) => edge(outline, row)) as [
      number,
      number,
      number,
      number,
    ];
    const y = foot - row;
    tile.rect(left, y, right - left, 1, tones.base).rect(right - 2, y, 2, 1, tones.shade);
    tile.rect(left, y, row > rise - 2 ? right - left - 2 : 2 + ((row >> 2) % 3), 1, tones.light);
    if (holeRight <= holeLeft) continue;
    const shadow = Math.round((holeLeft - left) * 0.42) + ((row >> 1) % 2);
    tile
      .rect(holeLeft - shadow, y - 1, holeRight - holeLeft + shadow, 2, tones.shade)
      .rect(holeLeft - 1, y, 1, 1, tones.deep);
  }
  for (let row = 2; row <= rise; row++) {
    const [from, to] = [edge(ARCH[1], row), edge(ARCH[2], row)];
    tile.rect(from, foot - row, to - from, 1, CLEAR);
  }
}

/** From the foot up, in radii: the left side, both sides of the hole, and the right side. */
const ARCH = [
  [-1.6, -1.3, -1.15, -1.12, -0.98, -1.02, -0.9, -0.84, -0.66, -0.6, -0.3],
  [-0.5, -0.52, -0.44, -0.46, -0.34, -0.3, -0.16, 0, 0.2, 0.2, 0.2],
  [0.6, 0.66, 0.76, 0.8, 0.7, 0.68, 0.64, 0.5, 0.2, 0.2, 0.2],
  [1.5, 1.2, 1.1, 1.02, 1.12, 1.1, 1.04, 1.02, 0.86, 0.7, 0.3],
] as const;

export function saguaro(tile: Tile, x: number, foot: number, height: number): void {
  const { light, base, shade, deep } = CACTUS;
  const ribs =
    height > 34
      ? [shade, light, base, light, base, shade, deep]
      : height > 20
        ? [light, base, shade, deep]
        : [light, base, deep];
  const armRibs = height > 34 ? [shade, light, base, shade, deep] : ribs.slice(1);
  const limb = (left: number, top: number, bottom: number, tones: number[]): void =>
    tones.forEach((colour, rib) => {
      const rounded = rib === 0 || (rib === tones.length - 1 && rib > 1) ? 1 : 0;
      tile.rect(left + rib, top + rounded, 1, bottom - top - rounded, colour);
    });
  const [thick, gap] = [armRibs.length, Math.ceil(height / 16)];
  for (const [left, level] of [
    [x - gap - thick, 0.42],
    [x + ribs.length + gap, 0.55],
  ] as const) {
    const elbow = foot - Math.round(height * level);
    const from = left < x ? left + 1 : x + ribs.length;
    tile
      .rect(from, elbow - thick + 2, gap + thick - 1, thick - 1, base)
      .rect(from, elbow, gap + thick - 1, 1, deep);
    limb(left, elbow - Math.round(height * 0.33), elbow - (thick >> 2), armRibs);
  }
  limb(x, foot - height, foot + 1, ribs);
  if (height > 34)
    tile.rect(x + 2, foot - height - 1, 3, 1, 0xff7fa8).dot(x + 3, foot - height - 2, 0xfffaf0);
}

const ADOBE_WINDOW = `
  kkkkkkkkk
  .TtttttT.
  .tGgtGgt.
  .tggtggt.
  .ttttttt.
  .tggtggt.
  .tggtggt.
  .LLLLLLL.`;

const ADOBE_DOOR = `
  ...sssss......
  ..skkkkks...k.
  .skTTTTTks..c.
  .kTtTtTtTk.rr.
  .kTtGggtTk.rrr
  .kTtgggtTk.krr
  .kTtTtTtTk.rrk
  .kTtTtTtTk.rr.
  .kTtTtTwTk..r.
  .kTtTtTtTk....
  .kTtTtTtTk....
  .kTtTtTtTk....
  .ktttttttk....`;

/** Two stepped storeys of clay, 52 wide and 38 high. */
export function adobe(tile: Tile, night: boolean, x: number, foot: number): void {
  const palette = desertPalette(night);
  for (const [left, top, width, height] of [
    [x + 4, foot - 38, 29, 18],
    [x, foot - 22, 52, 23],
  ] as const) {
    tile
      .rect(left, top + 1, width, height - 1, CLAY.shade)
      .rect(left + 1, top, width - 2, 1, CLAY.light);
    tile
      .rect(left, top + 1, width - 5, height - 2, CLAY.base)
      .rect(left, top + 1, width - 5, 1, CLAY.light);
    tile
      .rect(left, top + 1, 1, height - 2, CLAY.light)
      .rect(left + width - 1, top + 1, 1, height - 1, CLAY.deep);
    for (let beam = 3; beam < width - 6; beam += 6)
      tile.stamp(left + beam, top + 3, ['kk', 'kks', '.sss'], palette);
  }
  stand(tile, x + 9, foot - 24, ADOBE_WINDOW, palette);
  stand(tile, x + 4, foot - 6, ADOBE_WINDOW, palette);
  stand(tile, x + 17, foot - 1, ADOBE_DOOR, palette);
  stand(tile, x + 34, foot - 6, ADOBE_WINDOW, palette);
  for (const [left, up] of [
    [3, 4],
    [38, 4],
  ] as const)
    tile.stamp(x + left, foot - up, ['ss.sss', '.sss'], palette);
  for (let rung = 0; rung < 20; rung++) {
    tile.stamp(x + 23, foot - 23 - rung, [rung % 3 === 1 ? 'kkkkk' : 'k...k'], palette);
  }
}

export const CAMPER = `
  ..................nnnnnn..............
  .......nnnnnnnnnnnnmmmmnnnnnnn........
  ....nnnwwwwwwwwwwwwwwwwwwwwwwmnnn.....
  ...nwwwwwwwwwwwwwwwwwwwwwwwwwwwmmn....
  ..nwwrrwwrrwwrrwwrrwwmmmmmmmmmmmmmn...
  .nwwrrwwrrwwrrwwrrwwrmmnnnnnnnmmmmnn..
  .nwmrrwwrrwwrrwwrrwwrmnmmmmmmmnmmmnn..
  nwmmnnnnnnnnnnnnnnnnnmnmmkkkmmnmmmmnn.
  nwmmmkGGgggkkGGggggkmmnmkGGgkmnmmmmnn.
  nwmmmkGggggkkGgggggkmmnmkGggkmnmmmmnn.
  nwmmmkgggggkkggggggkmmnmkgggkmnmmmmnn.
  nwmmmmkkkkkkkkkkkkkmmmnmmkkkmmnmmmmnn.
  nwwwwwwwwwwwwwwwwwwwwwnwwwwwwwnwwwmnn.
  tTTTTTTTTTTTTTTTTTTTTTtTTTTTkTtTTTttt.
  tTTTTTTTTTTTTTTTTTTTTTtTTTTTTTtTTTttt.
  tTTTTTTTTwwwwwwwTTTTTTtTTTTTTTtTTTttr.
  .tTTTTTTwkkkkkkkwTTTTTtTTTTTTTtTTttt..
  ..ttttttkkkmmmkkkttttttttttttttttttkkk
  ........kkkmnmkkk......nnnnnnn......k.
  .........kkmmmkk....................k.
  ..........kkkkk....................kkk`;

export const PRICKLY_PEAR = `
  ..p......p..
  .CCc....Cc..
  .Ccd.p.Cccd.
  .Ccd.Cc.cd..
  ..cdCccdCd..
  ...dCccdc...
  ....ccdd....
  ....cdd.....`;

export const AGAVE = `
  ....T....
  .T..Tt.T.
  .Tt.Tt.t.
  T.TtTtTt.t
  .TtTtttttt
  ..tttttt..`;

export const SKULL = `
  w.......w
  ww.www.ww
  .wwwwwww.
  ...kwk...
  ...wwm...
  ...wmm...`;

export const SMALL_ADOBE = `
  ..LLLLLLLLs..k.k...
  ..bkbbkbbks..kkk...
  ..bbbbbbbbs.k.k....
  ..bbbGgbbbs.kkk....
  ..bbbggbbbs.k.k....
  LLLLLLLLLLLLLLLLLs.
  bkbbkbbkbbkbbkbbss.
  bbbbbbbbbbbbbbbbss.
  bbGgbbbTTtbrbGgbss.
  bbggbbbTTtbrbggbss.
  bbbbbbbTTtbbbbbbss.
  ssssssstttssssssss.`;

export const SMALL_CAMPER = `
  ...wwwwwwwwww...
  .wwmmmmmmmmmmnn.
  wmmGggmGgmnnnmnn
  wmmgggmggmngnmnn
  TTTTTTTTTTtTtTtt
  TTTTkkkTTTtTtTtt
  .tttkmkttttttttk
  ....kkk........k`;

/** A ball of twigs that rolls and hops along row `foot`. */
export const tumbleweed = (x: number, foot: number, radius: number): Mover => ({
  x,
  y: foot - radius * 3,
  frameMs: 120,
  drift: -14,
  frames: () =>
    paintFrames(8, radius * 2 + 1, radius * 3 + 1, (frame, step) => {
      const middle = radius * 2 - Math.round(Math.sin((step / 8) * Math.PI) * radius);
      const spot = (turn: number): [number, number] => [
        Math.round(radius + Math.cos(turn - step * 0.785) * radius),
        Math.round(middle + Math.sin(turn - step * 0.785) * radius),
      ];
      for (let twig = 0; twig < 9; twig++) {
        frame.line(
          ...spot(twig * 0.7),
          ...spot(twig * 0.7 + (twig % 3 ? 1.1 : 2.6)),
          twig % 2 ? 0x8a5a3a : 0xb9834f,
        );
      }
    }),
});
