import { glow } from '../../../pixels/colour';
import type { Pixels } from '../../../pixels/Pixels';
import { STAGE, STRIP, type Mover, type Place } from '../../place';
import { outlined } from '../../terrain/carving';
import { flipbook, paintFrames, sprite, stand } from '../../terrain/drawing';
import { under } from '../../terrain/lights';
import { passerBy } from '../../terrain/passersBy';
import type { Tile } from '../../Tile';
import { centrepiece, garland, wreathe } from './decorations';
import {
  coffeeBar,
  desk,
  filingCabinet,
  hangingPlant,
  monitor,
  pendant,
  salesChart,
  shelf,
  taskBoard,
} from './fittings';
import {
  CAT,
  DESK_LAMP,
  MONSTERA,
  NEAR_LEAF,
  PRINTER,
  SWIVEL_CHAIR,
  UPRIGHT_LEAF,
  WATER_COOLER,
} from './furniture';
import { beam, brickWall, cornice, floorboards, panelling, roof } from './hall';
import { paintLowSkyline, paintSkyline, paintTreetops } from './outside';
import { OFFICE } from './paints';
import { BY_LAMPLIGHT, lightRoom, lightWalls, type LightPlan } from './roomLight';
import { colleague, meetingRoom } from './staff';
import { archedWindow, clockDial, greatWindow, type Arch } from './windows';

/** The roof rises this far above the stage. */
const HEADROOM = 140;
/** The furniture stands well back, so that a plain floor lies behind the walkers. */
const FLOOR = 80;
const FOOT = FLOOR + 3;

const row = (onStage: number): number => HEADROOM + onStage;

const GREAT_WINDOW: Arch = { x: 156, spring: row(-3), sill: row(59), reach: 47 };

const STAGE_LIGHT: LightPlan = {
  height: STAGE.height,
  floor: FLOOR,
  windows: [{ left: 112, panes: [31, 32, 31], top: 90, depth: 21 }],
  lamps: [
    [77, 23, 78],
    [231, 15, 78],
  ],
  spills: [
    [6, 52],
    [78, 14],
    [220, 24],
  ],
  furniture: [
    [68, 31],
    [103, 30],
    [147, 66],
    [219, 36],
  ],
};

function paintHall(tile: Tile): void {
  brickWall(tile, row(FLOOR));
  roof(tile, row(-72));
  panelling(tile, row(63), row(FLOOR));
  cornice(tile, 208, row(-6), 152);
  for (const x of [14, 50]) archedWindow(tile, { x, spring: row(-40), sill: row(-9), reach: 11 });
  greatWindow(tile, GREAT_WINDOW);
  wreathe(tile, GREAT_WINDOW);
  garland(tile, 0, 67, row(3));
  meetingRoom(tile, 2, row(18), row(FLOOR));
  taskBoard(tile, 67, row(36));
  hangingPlant(tile, 95, row(-2), row(26));
  shelf(tile, 220, row(33), 'binders');
  shelf(tile, 220, row(46), 'mugs');
  pendant(tile, 77, row(-2), row(22));
  pendant(tile, 231, row(-2), row(14));
  for (const x of [78, 233]) hangingPlant(tile, x, row(-66), row(-42));
  lightWalls(tile, STAGE_LIGHT, GREAT_WINDOW);
}

function nearLeaves(tile: Tile): void {
  const greens = { g: 0x68b878, h: 0x2c7860, k: 0x1c4848 };
  const [leaf, upright] = [sprite(NEAR_LEAF, greens), sprite(UPRIGHT_LEAF, greens)];
  for (const x of [14, 98, 206])
    tile
      .draw(x - 17, 111, leaf.mirrored())
      .draw(x + 1, 110, leaf)
      .draw(x - 4, 108, upright);
}

function paintRoom(tile: Tile): void {
  floorboards(tile, FLOOR);
  stand(tile, 68, FOOT, PRINTER, OFFICE);
  stand(tile, 90, FOOT, WATER_COOLER, { ...OFFICE, b: glow(OFFICE.b), c: glow(OFFICE.c) });
  desk(tile, 103, FOOT, 32);
  monitor(tile, 117, FOOT - 12, 'pie');
  colleague(tile, 0, 102, FOOT + 2);
  desk(tile, 146, FOOT, 50);
  monitor(tile, 147, FOOT - 12, 'bars');
  monitor(tile, 179, FOOT - 12, 'letter');
  stand(tile, 182, FOOT + 2, SWIVEL_CHAIR, OFFICE);
  colleague(tile, 1, 162, FOOT + 2);
  centrepiece(tile, 197, FOOT + 1);
  coffeeBar(tile, 219, FOOT);
  filingCabinet(tile, 243, FOOT);
  nearLeaves(tile);
  lightRoom(tile, STAGE_LIGHT);
}

const STRIP_FLOOR = 33;
const STRIP_FOOT = STRIP_FLOOR + 3;

const STRIP_LIGHT: LightPlan = {
  height: STRIP.height,
  floor: STRIP_FLOOR,
  windows: [20, 188].map((left) => ({ left, panes: [9, 10, 9], top: 39, depth: 4 })),
  lamps: [
    [67, 8, 30],
    [150, 8, 30],
    [234, 8, 30],
  ],
  spills: [
    [52, 32],
    [138, 24],
    [224, 20],
  ],
  furniture: [],
};

function paintLowWall(tile: Tile): void {
  brickWall(tile, STRIP_FLOOR);
  panelling(tile, 25, STRIP_FLOOR);
  beam(tile, -1, 3);
  for (const x of [30, 198]) archedWindow(tile, { x, spring: 19, sill: 25, reach: 13 });
  clockDial(tile, 114, 14, 10);
  salesChart(tile, 221, 9);
  lightWalls(tile, STRIP_LIGHT);
}

function paintLowRoom(tile: Tile): void {
  floorboards(tile, STRIP_FLOOR);
  desk(tile, 48, STRIP_FOOT, 48);
  monitor(tile, 50, STRIP_FOOT - 12, 'bars');
  monitor(tile, 69, STRIP_FOOT - 12, 'pie');
  stand(tile, 87, STRIP_FOOT - 12, DESK_LAMP, OFFICE);
  stand(tile, 62, STRIP_FOOT + 1, SWIVEL_CHAIR, OFFICE);
  coffeeBar(tile, 134, STRIP_FOOT);
  centrepiece(tile, 161, STRIP_FOOT);
  stand(tile, 249, STRIP_FOOT, MONSTERA, OFFICE);
  for (const [x] of STRIP_LIGHT.lamps) pendant(tile, x, 0, 6);
  lightRoom(tile, STRIP_LIGHT);
}

/** A monitor's screen, where a chart keeps changing. */
function liveChart(x: number, y: number): Mover {
  const frames = (): Pixels[] =>
    paintFrames(5, 15, 9, (frame, step) => {
      frame.rect(0, 0, 15, 9, OFFICE.e);
      for (let bar = 0; bar < 5; bar++) {
        const rise = 2 + (((bar + step) * 3) % 5);
        frame.rect(bar * 3, 8 - rise, 2, rise, bar % 2 ? OFFICE.E : glow(0x8cf0a0));
      }
    });
  return { x, y, frameMs: 600, frames };
}

/** It sits on row `ledge`, and flicks its tail. */
const cat = (x: number, ledge: number): Mover => ({
  x,
  y: ledge - 15,
  frameMs: 700,
  frames: (night) =>
    flipbook(CAT, { ...OFFICE, d: 0xc86030 }).map((frame) =>
      under(BY_LAMPLIGHT, night, outlined(frame)),
    ),
});

export const office: Place = {
  previewX: 88,
  stage: [
    {
      speed: 0.125,
      paint: paintSkyline,
      passersBy: [
        passerBy('geese', 62, -27),
        passerBy('balloon', 68, -25),
        passerBy('helicopter', 62, -27),
      ],
    },
    { speed: 0.25, paint: (tile) => paintTreetops(tile, 57, 7) },
    // The walls move with the floor, so that the window keeps its patch of sun.
    { speed: 1, indoors: true, paint: paintHall, headroom: HEADROOM },
    {
      speed: 1,
      indoors: true,
      paint: paintRoom,
      movers: [liveChart(148, FOOT - 24), cat(115, -3)],
    },
  ],
  strip: [
    { speed: 0.125, paint: paintLowSkyline },
    { speed: 0.25, paint: (tile) => paintTreetops(tile, 26, 6) },
    { speed: 1, indoors: true, paint: paintLowWall },
    { speed: 1, indoors: true, paint: paintLowRoom, movers: [liveChart(51, STRIP_FOOT - 24)] },
  ],
};
