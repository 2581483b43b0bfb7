// The old hall: a clock tower over the gate, between a gabled wing and a turret.
import { glow, type Colour, type Ramp } from '../../../pixels/colour';
import type { Palette } from '../../../pixels/Pixels';
import { shade } from '../../terrain/daylight';
import { rowsOf, stand } from '../../terrain/drawing';
import { castLight, spillOfLight } from '../../terrain/lampLight';
import { LAMP, LAMP_CORE } from '../../terrain/lights';
import { isWinter, roofing, SNOW } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { gable } from '../masonry';
import {
  BRICK,
  brickwork,
  casement,
  COPPER,
  creeper,
  GILT,
  HALL_FOOT,
  joinery,
  LIMESTONE,
  corners,
  SLATE,
  stringCourse,
} from './stonework';

export const GATE = 79;
const EAVES = 48;

const BELFRY = `
  ...........yyyy........
  ...........yyy.........
  ...........y...........
  ...........c...........
  ..........CcL..........
  ..........CcL..........
  .........CCcLL.........
  ........CCccLLL........
  ......CCCcccLLLcc......
  .....CCCccccLLLLcc.....
  .....CCCccccLLLLcc.....
  ....CCCCccccccccccc....
  ....SSsssssssllllll....
  .....DDSSSSSSSSSSs.....
  .s...SSsskkkkksssl...l.
  .s...SSskkkykkkssl...l.
  Ssl..SSskkyyykkssl..Ssl
  Ssl..SSskkyyykkssl..Ssl
  Ssl..SSskyyyyykssl..Ssl
  Ssl..SSskkkykkkssl..Ssl
  Sslllsssllllllllllllssl
  SslDsDsDsDsDsDsDsDsDSsl`;

const GATEWAY = `
  ......sll......
  ....ssslll.....
  ...sssDDDlll...
  ..ssDDkkkDDll..
  .ssDkkkkkkkDll.
  .sDkkkkbkkkkDl.
  SsDkkkbbbkkkDll
  SsDkkbbbbbkkDll
  SsDkkttbbbkkDll
  SsDkktttttkkDll
  SsDkktttttkkDll
  SsDkkvvwvvkkDll
  SsDkkvwwwvkkDll
  SsDkDDDDDDDkDll
  SsDDSSSSSSSDDll
  SsSSSSSSSSSSSll`;

/** The college's arms: an open book on a shield. */
const ARMS = `
  yyyyyyyyy
  ynnnnnnny
  ynllnllny
  ynllsllny
  ynllsllny
  ynnnsnnny
  .ynnnnny.
  ..ynnny..
  ...yyy...`;

function paintRange(tile: Tile): void {
  const [x, width, slate] = [40, 70, roofing(tile, SLATE)];
  for (const stack of [57, 94]) {
    stand(tile, stack, 38, 'S.l.. SslSl .bBB. .bBB. .bBB. .bBB. bbBBB', {
      ...joinery(false),
      b: BRICK.shade,
      B: BRICK.base,
    });
  }
  for (let row = 0; row < 10; row++) {
    const tones = row < 7 ? slate : SLATE;
    tile.rect(
      x,
      EAVES - 10 + row,
      width,
      1,
      row === 0 ? tones.light : row % 3 ? tones.base : tones.shade,
    );
    for (let column = row * 2; row % 3 === 1 && column < width; column += 7)
      tile.rect(x + column, EAVES - 10 + row, 3, 1, tones.light);
  }
  brickwork(tile, x, EAVES, width, HALL_FOOT - 1);
  tile.rect(x, EAVES, width, 1, LIMESTONE.base);
  for (const bay of [55, 92, 99]) {
    casement(tile, bay, 51, bay === 99 ? 'study' : 'lancet');
    casement(tile, bay, 61, 'lancet', bay !== 99);
  }
  shade(tile, x, EAVES + 1, width, 2);
}

function paintWing(tile: Tile, x: number): void {
  const width = 20;
  const coping = isWinter(tile) ? SNOW.light : LIMESTONE.light;
  tile.rect(x - 3, EAVES - 1, 3, HALL_FOOT - EAVES + 1, BRICK.deep);
  for (let row = 0; row < 13; row++)
    tile.rect(x + 5 - Math.round(row * 0.75), 35 + row, 6, 1, roofing(tile, SLATE).shade);
  gable(tile, { x: x - 1, top: 33, width: width + 2, height: 15 }, BRICK.base, [
    coping,
    LIMESTONE.base,
    BRICK.shade,
  ]);
  brickwork(tile, x, EAVES, width, HALL_FOOT + 1);
  tile.rect(x + width - 1, EAVES, 1, 23, BRICK.light);
  shade(tile, x + 1, 53, 2, 18);
  if (tile.night) castLight(tile, { x: x + 10, y: 60, radiusX: 20, radiusY: 28, strength: 0.6 });
  tile
    .rect(x + 9, 31, 2, 3, coping)
    .stamp(x + 8, 41, rowsOf('.sl. sGgl sggl .sl.'), joinery(tile.night));
  casement(tile, x + 3, 50, 'bay');
}

/** A round stair turret under a copper cone. */
function paintTurret(tile: Tile, middle: number): void {
  const [top, radius, cone] = [43, 7, roofing(tile, COPPER)];
  const toneAt = (tones: Ramp, across: number): Colour =>
    across < -0.7
      ? tones.deep
      : across < -0.15
        ? tones.shade
        : across < 0.5
          ? tones.base
          : tones.light;
  shade(tile, middle - radius - 4, top - 3, 4, HALL_FOOT - top + 2);
  for (let out = -radius; out <= radius; out++) {
    const [x, across, bow] = [middle + out, out / radius, Math.abs(out) > 4 ? 0 : 1];
    tile.rect(x, top, 1, HALL_FOOT - top + bow, toneAt(BRICK, across));
    for (const y of [top + 1, 57, HALL_FOOT - 2])
      tile.rect(x, y + bow, 1, 2, toneAt(LIMESTONE, across));
  }
  for (let row = 0; row < 16; row++) {
    const half = Math.round(row * 0.42 + (row / 15) ** 4 * 2.4);
    for (let out = -half; out <= half; out++)
      tile.dot(middle + out, top - 15 + row, toneAt(row < 12 ? cone : COPPER, out / (half + 1)));
  }
  shade(tile, middle - radius, top + 1, radius * 2 + 1);
  tile.rect(middle, top - 18, 1, 3, GILT);
  for (const y of [48, 62]) casement(tile, middle - 2, y, 'lancet');
  if (tile.night)
    castLight(tile, { x: middle + 2, y: 56, radiusX: 16, radiusY: 32, strength: 0.8 });
}

function paintClock(tile: Tile, y: number): void {
  const ink = tile.night ? glow(0x502838) : 0x302848;
  tile
    .oval(GATE - 1, y + 1, 7, 7, BRICK.shade)
    .oval(GATE, y, 7, 7, GILT)
    .oval(GATE, y, 6, 6, ink);
  tile.oval(GATE, y, 5, 5, tile.night ? LAMP_CORE : 0xfffaea);
  for (const out of [-5, 5])
    tile.dot(GATE + out, y, LIMESTONE.deep).dot(GATE, y + out, LIMESTONE.deep);
  tile.rect(GATE, y - 4, 1, 5, ink).rect(GATE, y, 4, 1, ink);
}

function paintTower(tile: Tile): void {
  const [x, top, width] = [GATE - 10, 24, 21];
  for (let y = 38; y < HALL_FOOT - 1; y++) {
    const reach = Math.min(13, y - 29);
    shade(tile, x - reach, y, reach);
  }
  for (let back = 1; back <= 6; back++) {
    const [column, drop] = [x - back, back >> 1];
    tile.rect(
      column,
      top + drop,
      1,
      HALL_FOOT - top - drop * 2,
      back === 6 ? BRICK.deep : BRICK.shade,
    );
    for (const y of [top + drop, 43 + (drop >> 1)]) tile.rect(column, y, 1, 2, LIMESTONE.shade);
  }
  for (const y of [31, 50]) tile.rect(x - 4, y, 2, 6, SLATE.deep);
  shade(tile, x - 6, top + 2, 6, HALL_FOOT - top - 2);
  brickwork(tile, x, top, width, HALL_FOOT + 1);
  corners(tile, x, top, width, HALL_FOOT + 1);
  stand(tile, x - 1, top - 1, BELFRY, joinery(false));
  for (const y of [top, 43]) {
    stringCourse(tile, x - 1, y, width + 2);
    tile.rect(x + 2, y + 2, width - 4, 1, BRICK.shade);
  }
  paintClock(tile, 34);
  tile.stamp(GATE - 4, 47, rowsOf(ARMS), { ...joinery(false), n: 0x284c98 });
  const beyond: Palette = tile.night
    ? { b: LAMP_CORE, t: LAMP, v: LAMP, w: LAMP_CORE, k: glow(0xb86840) }
    : {
        b: 0xb8e0f8,
        t: isWinter(tile) ? SNOW.shade : 0x58a058,
        v: isWinter(tile) ? SNOW.light : 0xb0dc68,
        w: LIMESTONE.light,
      };
  stand(tile, GATE - 7, HALL_FOOT, GATEWAY, { ...joinery(false), ...beyond });
  if (!tile.night) return;
  castLight(tile, { x: GATE, y: 28, radiusX: 20, radiusY: 32, strength: 0.95 });
  castLight(tile, { x: GATE, y: 66, radiusX: 22, radiusY: 22, strength: 0.7 });
  spillOfLight(tile, {
    x: GATE - 4,
    width: 9,
    sill: HALL_FOOT,
    rows: [HALL_FOOT + 1, 96],
    slant: 0,
  });
}

export function oldHall(tile: Tile): void {
  paintRange(tile);
  paintWing(tile, 33);
  paintTurret(tile, 112);
  paintTower(tile);
  creeper(tile, 104);
}
