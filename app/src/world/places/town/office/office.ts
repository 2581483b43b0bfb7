import type { Random } from '@core/random';
import { channels, glow, isGlowing, rgb, type Colour } from '../../../pixels/colour';
import type { Pixels } from '../../../pixels/Pixels';
import type { Mover, Place } from '../../place';
import { flipbook, paintFrames, stand } from '../../terrain/drawing';
import { coneOfLight, INDOORS, patchOfLight, SCREEN, spotlight } from '../../terrain/lampLight';
import { LAMP, LAMP_CORE, relight } from '../../terrain/lights';
import { overhead } from '../../terrain/passersBy';
import { isWinter } from '../../terrain/seasonal';
import { seasonProps } from '../../terrain/seasonProps';
import type { Tile } from '../../Tile';
import { hazyTowers } from '../skyline';
import {
  CHAIR,
  COAT_STAND,
  DESK,
  FLOOR_LAMP,
  OFFICE,
  PALM,
  SMALL_COOLER,
  SMALL_DESK,
  SMALL_FAN,
  SMALL_PALM,
  WATER_COOLER,
} from './furniture';
import { garland } from './garlands';
import { HEADROOM, paintHall, TRANSOM, WINDOW_MIDDLES, WINDOW_REACH } from './hall';
import { paintSkyline, paintTreetops } from './outside';
import {
  board,
  brickwork,
  filingCabinet,
  planningBoard,
  PLASTER,
  shelfOfFiles,
  wallClock,
  windowBank,
} from './walls';

const BOARDS = 0xb98a64;
const FLOOR_SHADE = 0x8a6450;
const PANELS = 0x5aa8a0;

/** The room between its lamps: warm, against the blue night in its windows. */
function afterHours(colour: Colour): Colour {
  if (isGlowing(colour)) return colour;
  const [red, green, blue] = channels(colour);
  return glow(rgb(12 + red * 0.66, 6 + green * 0.58, 26 + blue * 0.6));
}

function paintWall(tile: Tile, night: boolean, random: Random): void {
  const row = (onStage: number): number => HEADROOM + onStage;
  paintHall(tile, random);
  planningBoard(tile, 1, row(38));
  for (const y of [42, 53, 64]) shelfOfFiles(tile, random, 134, row(y), 30, 7);
  for (const x of WINDOW_MIDDLES)
    garland(tile, x - WINDOW_REACH, WINDOW_REACH * 2 + 1, TRANSOM + 2);
  for (const x of [21, 149]) {
    if (night) spotlight(tile, { x, y: row(28), ground: row(70), reach: 17 });
    tile.stamp(x - 4, row(24), ['...kkk...', '.kkkkkkk.', 'kkkkkkkkk', '..LLLLL..'], {
      ...OFFICE,
      L: LAMP_CORE,
    });
  }
  if (night) relight(tile, afterHours);
  wallClock(tile, 21, row(6), 9, night ? glow(0xf8e4b8) : OFFICE.W);
}

function floorboards(tile: Tile, top: number): void {
  for (let y = top, course = 0; y < tile.height; y += 3 + (course >> 1), course++) {
    tile.rect(0, y, tile.width, 9, BOARDS).rect(0, y, tile.width, 1, 0xa47858);
    for (let x = course * 23; x < tile.width + course * 23; x += 64) {
      tile.rect(x, y + 1, 26, 8, 0xc4966c).rect(x + 26, y, 1, 9, 0xa47858);
    }
  }
}

function paintDesks(tile: Tile, night: boolean): void {
  floorboards(tile, 94);
  for (const x of [76, 196]) {
    tile.rect(x + 1, 95, 42, 2, FLOOR_SHADE);
    if (night)
      patchOfLight(tile, { x: x + 20, ground: 104, reach: 22, glare: SCREEN, housing: 'screen' });
    stand(tile, x, 95, DESK, night ? { ...OFFICE, y: LAMP } : OFFICE);
    stand(tile, x + 14, 97, CHAIR, x > 128 ? { ...OFFICE, r: OFFICE.y, R: OFFICE.w } : OFFICE);
  }
  for (const x of [26, 176]) {
    if (night)
      coneOfLight(tile, {
        x: x + 5,
        y: 75,
        ground: 104,
        reach: 20,
        glare: INDOORS,
        housing: 'hood',
      });
    stand(tile, x, 96, FLOOR_LAMP, { ...OFFICE, L: LAMP_CORE, ...(night && { y: LAMP }) });
  }
  stand(tile, 5, 96, PALM, OFFICE);
  stand(tile, 128, 96, WATER_COOLER, OFFICE);
  if (isWinter(tile)) stand(tile, 152, 97, COAT_STAND, OFFICE);
  else seasonProps(tile, 97, [148]);
  if (night) relight(tile, afterHours);
}

function paintSmallWall(tile: Tile, night: boolean, random: Random): void {
  tile.rect(0, 0, tile.width, 1, OFFICE.k).rect(0, 1, tile.width, 30, PLASTER.base);
  tile.rect(0, 30, tile.width, 7, PANELS).rect(0, 37, tile.width, 1, OFFICE.W);
  for (const x of [2, 130]) {
    windowBank(tile, {
      x,
      top: 2,
      height: 25,
      paneWidth: 22,
      blinds: x === 2 ? [0, 3, 0, 0] : [0, 0, 0, 5],
    });
  }
  wallClock(tile, 112, 7, 3);
  board(tile, 102, 13, 21, 13);
  [2, 4, 3, 7].forEach((height, bar) =>
    tile.rect(112 + bar * 2, 23 - height, 2, height, bar % 2 ? OFFICE.r : OFFICE.b),
  );
  tile.stamp(104, 16, ['yy.pp', 'yy.pp', '', 'cc.yy', 'cc.yy'], OFFICE);
  brickwork(tile, random, 228, 1, 25, 36);
  for (const y of [12, 20]) shelfOfFiles(tile, random, 231, y, 19, 4);
  filingCabinet(tile, 235, 38, 2);
  if (night) for (const x of [112, 240]) spotlight(tile, { x, y: 1, ground: 38, reach: 15 });
}

function paintSmallDesks(tile: Tile, night: boolean): void {
  floorboards(tile, 38);
  for (const x of [8, 50, 136, 160, 204]) {
    stand(tile, x, 38, SMALL_DESK, night ? { ...OFFICE, y: LAMP, l: LAMP } : OFFICE);
  }
  for (const x of [18, 60, 146, 214]) {
    const lamp = { x, y: 13, ground: 40, reach: 14, glare: INDOORS };
    if (night) for (const shine of [coneOfLight, spotlight]) shine(tile, lamp);
    tile
      .rect(x, 0, 1, 10, OFFICE.k)
      .stamp(x - 2, 10, ['.yyw.', 'yyyww', '.LLL.'], { ...OFFICE, L: LAMP_CORE });
  }
  for (const x of [35, 120, 188, 246]) stand(tile, x, 38, SMALL_PALM, OFFICE);
  stand(tile, 88, 38, SMALL_COOLER, OFFICE);
}

function fan(x: number, y: number, drawing: string): Mover {
  return {
    x,
    y,
    frameMs: 130,
    seasons: ['summer'],
    frames: () => flipbook(drawing, OFFICE),
  };
}

/** A monitor's screen, where a chart keeps changing. */
function liveChart(x: number, y: number, width: number, height: number): Mover {
  const bar = height > 4 ? 3 : 1;
  const frames = (): Pixels[] =>
    paintFrames(5, width, height, (frame, step) => {
      frame.rect(0, 0, width, height, OFFICE.e);
      for (let column = 0; column * bar < width - 1; column++) {
        const rise = Math.ceil(((((column + step) * 3) % 5) + 1) * ((height - 1) / 5));
        frame.rect(
          1 + column * bar,
          height - rise,
          Math.max(1, bar - 1),
          rise,
          column % 2 ? OFFICE.E : glow(0x8cf0a0),
        );
      }
    });
  return { x, y, frameMs: 600, frames };
}

export const office: Place = {
  previewX: 0,
  stage: [
    {
      speed: 0.125,
      paint: paintSkyline,
      passersBy: overhead(-12, ['airliner', 'helicopter', 'geese']),
    },
    { speed: 0.25, paint: (tile) => paintTreetops(tile, 70, 9) },
    { speed: 0.5, indoors: true, paint: paintWall, headroom: HEADROOM },
    {
      speed: 1,
      indoors: true,
      paint: paintDesks,
      movers: [liveChart(88, 72, 16, 8)],
    },
  ],
  strip: [
    {
      speed: 0.125,
      paint: (tile, night, random) =>
        hazyTowers(tile, night, random, {
          base: 27,
          heights: [4, 11],
          widths: [6, 9],
          colour: 0x8fb0e0,
        }),
    },
    { speed: 0.25, paint: (tile) => paintTreetops(tile, 27, 6) },
    { speed: 0.5, indoors: true, paint: paintSmallWall },
    {
      speed: 1,
      indoors: true,
      paint: paintSmallDesks,
      movers: [fan(54, 1, SMALL_FAN), fan(186, 1, SMALL_FAN), liveChart(56, 29, 6, 2)],
    },
  ],
};
