import type { Random } from '@core/random';
import { glow } from '../../../pixels/colour';
import type { Pixels } from '../../../pixels/Pixels';
import type { Layer, Mover, Place } from '../../place';
import { flipbook, paintFrames, rowsOf, stand } from '../../terrain/drawing';
import { LAMP, LAMP_CORE, lightPool, stringLights } from '../../terrain/lights';
import { downlight, floodlit, relight, roomlit, under } from '../lighting';
import { hazyTowers, skyscrapers, type Tower } from '../skyline';

import {
  CHAIR,
  COPIER,
  DESK,
  FAN,
  OFFICE,
  PALM,
  PENDANT,
  SMALL_COOLER,
  SMALL_DESK,
  SMALL_FAN,
  SMALL_PALM,
  WATER_COOLER,
} from './furniture';
import {
  board,
  brickwork,
  CEILING,
  filingCabinet,
  planningBoard,
  PLASTER,
  shelfOfFiles,
  wallClock,
  windowBank,
} from './walls';

const CARPET = [0x8c9ec0, 0x8092b6] as const;
const CARPET_SHADE = 0x687aa2;
const PANELS = 0x5aa8a0;
const DUCT = [glow(0x7a7c9e), glow(0x5e5f82), glow(0x4a4a6c)] as const;

const VIEW: Tower[] = [
  { x: 12, top: 50, width: 14, wall: 0x8f9cd0, crown: 'mast' },
  { x: 36, top: 44, width: 13, wall: 0xe8d0b0, crown: 'spire' },
  { x: 62, top: 52, width: 15, wall: 0x2a7aa8, crown: 'slant' },
  { x: 100, top: 53, width: 13, wall: 0xe8d0b0, crown: 'dome' },
  { x: 140, top: 47, width: 14, wall: 0x2a7aa8, crown: 'slant' },
  { x: 166, top: 54, width: 16, wall: 0xe8d0b0, crown: 'flat' },
  { x: 192, top: 46, width: 13, wall: 0x8f9cd0, crown: 'spire' },
  { x: 228, top: 50, width: 15, wall: 0x8f9cd0, crown: 'mast' },
];

const indoors =
  (paint: Layer['paint']): Layer['paint'] =>
  (tile, night, random) => {
    paint(tile, night, random);
    if (night) relight(tile, roomlit);
  };

function paintWall(tile: Pixels, night: boolean, random: Random): void {
  tile.rect(0, 0, tile.width, 10, CEILING).rect(0, 10, tile.width, 66, PLASTER.base);
  tile.rect(0, 76, tile.width, 16, PANELS).rect(0, 75, tile.width, 1, OFFICE.W);
  for (let x = 0; x < tile.width; x += 8) tile.rect(x, 76, 1, 14, OFFICE.t);
  brickwork(tile, random, 210, 10, 44, 80);
  tile
    .rect(0, 10, tile.width, 1, PLASTER.deep)
    .rect(0, 90, tile.width, 2, OFFICE.W)
    .rect(0, 92, tile.width, 3, CARPET_SHADE);
  tile
    .rect(0, 3, tile.width, 4, DUCT[1])
    .rect(0, 4, tile.width, 1, DUCT[0])
    .rect(0, 7, tile.width, 1, DUCT[2]);
  for (let x = 9; x < tile.width; x += 32) tile.rect(x, 2, 2, 7, DUCT[2]);
  windowBank(tile, { x: 2, top: 14, height: 56, paneWidth: 24, blinds: [0, 5, 0] });
  windowBank(tile, { x: 130, top: 14, height: 56, paneWidth: 24, blinds: [9, 0, 0] });
  wallClock(tile, 104, 27, 6);
  planningBoard(tile, 84, 38);
  for (const y of [34, 47, 60]) shelfOfFiles(tile, random, 215, y, y === 34 ? 22 : 34, 7);
  tile.stamp(
    241,
    28,
    ['.GGg.', 'GGggg', 'gWWsg', 'gWWsh', 'G.WW.', 'g...g', 'g...h', 'G....', 'h....'],
    OFFICE,
  );
  filingCabinet(tile, 215, 93, 4);
  filingCabinet(tile, 226, 93, 3);
  stand(tile, 84, 92, COPIER, OFFICE);
  stand(tile, 114, 92, WATER_COOLER, OFFICE);
  for (const x of [8, 190]) stand(tile, x, 69, SMALL_PALM, OFFICE);
  if (night) {
    downlight(tile, 104, 15, 56, 22);
    for (const x of [2, 27, 52, 130, 155, 180]) stringLights(tile, night, x, 29, x + 25, 29);
    for (const y of [36, 49, 62]) tile.rect(216, y, y === 36 ? 20 : 32, 1, LAMP);
  }
  tile.rect(104, 10, 1, 3, OFFICE.k).rect(102, 13, 5, 2, OFFICE.k).rect(103, 15, 3, 1, LAMP_CORE);
}

function carpet(tile: Pixels, top: number, depth: number): void {
  for (let row = 0; top + row < tile.height; row++) {
    const course = Math.floor(row / depth);
    for (let square = 0; square < 16; square++) {
      tile.rect(square * 16 - row, top + row, 16, 1, CARPET[(square + course) % 2]!);
    }
  }
}

function paintDesks(tile: Pixels, night: boolean): void {
  carpet(tile, 94, 7);
  const shade = {
    ...OFFICE,
    L: LAMP_CORE,
    ...(night && { y: floodlit(OFFICE.y), w: floodlit(OFFICE.w) }),
  };
  const desk = night ? { ...OFFICE, y: LAMP, l: LAMP, w: floodlit(OFFICE.w) } : OFFICE;
  for (const x of [16, 136, 182]) {
    if (night) lightPool(tile, x + 21, 102, 29, 8);
    tile.rect(x + 1, 95, 42, 2, CARPET_SHADE);
    stand(tile, x, 95, DESK, desk);
    stand(tile, x + 14, 97, CHAIR, x === 136 ? { ...OFFICE, r: OFFICE.y, R: OFFICE.w } : OFFICE);
    tile.rect(x + 21, 0, 1, 42, OFFICE.k);
    tile.stamp(x + 16, 42, rowsOf(PENDANT), shade);
  }
  for (const x of [62, 236]) stand(tile, x, 96, PALM, OFFICE);
}

function paintSmallWall(tile: Pixels, night: boolean, random: Random): void {
  tile.rect(0, 0, tile.width, 1, CEILING).rect(0, 1, tile.width, 30, PLASTER.base);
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
  if (night) downlight(tile, 112, 2, 27, 13);
}

function paintSmallDesks(tile: Pixels, night: boolean): void {
  carpet(tile, 38, 3);
  for (const x of [8, 50, 136, 160, 204]) {
    if (night) lightPool(tile, x + 10, 40, 15, 4);
    stand(tile, x, 38, SMALL_DESK, night ? { ...OFFICE, y: LAMP, l: LAMP } : OFFICE);
  }
  for (const x of [18, 170, 214])
    tile
      .rect(x, 0, 1, 10, OFFICE.k)
      .stamp(x - 2, 10, ['.yyw.', 'yyyww', '.LLL.'], { ...OFFICE, L: LAMP_CORE });
  for (const x of [35, 120, 188, 246]) stand(tile, x, 38, SMALL_PALM, OFFICE);
  stand(tile, 88, 38, SMALL_COOLER, OFFICE);
}

function fan(x: number, y: number, drawing: string): Mover {
  return {
    x,
    y,
    frameMs: 130,
    frames: (night) => flipbook(drawing, OFFICE).map((frame) => under(roomlit, night, frame)),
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

const coolerBubble: Mover = {
  x: 117,
  y: 72,
  frameMs: 240,
  frames: () =>
    paintFrames(8, 3, 6, (frame, step) => frame.rect(step % 2, 5 - step, 2, 1, glow(0xd8f4ff))),
};

export const office: Place = {
  ceiling: CEILING,
  previewX: 80,
  stage: [
    {
      speed: 0.125,
      paint: (tile, night, random) =>
        hazyTowers(tile, night, random, {
          base: 70,
          heights: [7, 20],
          widths: [7, 12],
          colour: 0xa4c4ea,
        }),
    },
    {
      speed: 0.25,
      paint: (tile, night, random) =>
        skyscrapers(tile, night, random, { towers: VIEW, base: 72, haze: 0.35 }),
    },
    { speed: 0.5, indoors: true, paint: indoors(paintWall), movers: [coolerBubble] },
    {
      speed: 1,
      paint: indoors(paintDesks),
      movers: [fan(54, 9, FAN), fan(218, 9, FAN), liveChart(28, 72, 16, 8)],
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
    { speed: 0.5, indoors: true, paint: indoors(paintSmallWall) },
    {
      speed: 1,
      paint: indoors(paintSmallDesks),
      movers: [fan(54, 1, SMALL_FAN), fan(186, 1, SMALL_FAN), liveChart(56, 29, 6, 2)],
    },
  ],
};
