import { glow } from '../../../pixels/colour';
import type { Pixels } from '../../../pixels/Pixels';
import { STAGE, STRIP, type Mover, type Place } from '../../place';
import { carve, outlined } from '../../terrain/carving';
import { flipbook, paintFrames, sprite, stand } from '../../terrain/drawing';
import { under } from '../../terrain/lights';
import { passerBy } from '../../terrain/passersBy';
import type { Tile } from '../../Tile';
import { centrepiece, wreathe } from './decorations';
import {
  coffeeBar,
  desk,
  hangingPlant,
  monitor,
  pendant,
  rug,
  salesChart,
  shelf,
  taskBoard,
} from './fittings';
import {
  CAT,
  DESK_LAMP,
  MONSTERA,
  NEAR_LEAF,
  SOFA,
  SWIVEL_CHAIR,
  UPRIGHT_LEAF,
  WATER_COOLER,
} from './furniture';
import { beam, brickWall, cornice, floorboards, panelling, roof } from './hall';
import { paintDowntown, paintLowSkyline, paintSkyline, paintTreetops } from './outside';
import { OFFICE } from './paints';
import { BY_LAMPLIGHT, lightFloor, lightFurniture, lightWalls, type LightPlan } from './roomLight';
import { colleague } from './staff';
import { archedWindow, greatWindow, type Arch } from './windows';

/** The roof rises this far above the stage. */
const HEADROOM = 140;
/** The furniture stands well back, so that a plain floor lies behind the walkers. */
const FLOOR = 82;
const BY_THE_WALL = FLOOR + 3;
const DESKS = 89;

const row = (onStage: number): number => HEADROOM + onStage;

const GREAT_WINDOW: Arch = { x: 150, spring: row(-2), sill: row(55), reach: 49 };

const STAGE_LIGHT: LightPlan = {
  height: STAGE.height,
  floor: FLOOR,
  foot: DESKS,
  windows: [{ left: 102, width: 96, top: 94, depth: 19 }],
  lamps: [
    [22, 17, 81],
    [50, 17, 81],
    [233, 19, 81],
  ],
  glows: [
    [119, 71, 19, 11],
    [168, 71, 24, 11],
  ],
  spills: [
    [10, 52],
    [102, 96],
    [218, 34],
  ],
  furniture: [
    [13, 44, BY_THE_WALL + 2],
    [70, 14, BY_THE_WALL],
    [92, 38, DESKS],
    [154, 53, DESKS],
    [218, 37, BY_THE_WALL],
  ],
};

function paintHall(tile: Tile): void {
  brickWall(tile, row(FLOOR));
  roof(tile, row(-72));
  panelling(tile, row(57), row(FLOOR));
  cornice(tile, 205, row(-6), 147);
  for (const x of [14, 50]) archedWindow(tile, { x, spring: row(-40), sill: row(-9), reach: 11 });
  greatWindow(tile, GREAT_WINDOW);
  wreathe(tile, GREAT_WINDOW);
  salesChart(tile, 9, row(33));
  taskBoard(tile, 40, row(32));
  hangingPlant(tile, 78, row(-2), row(20));
  shelf(tile, 221, row(33), 'binders');
  shelf(tile, 221, row(46), 'mugs');
  for (const [x, y] of STAGE_LIGHT.lamps) pendant(tile, x, row(-2), row(y - 1));
  for (const x of [78, 233]) hangingPlant(tile, x, row(-66), row(-42));
  lightWalls(tile, STAGE_LIGHT, GREAT_WINDOW);
}

function nearLeaves(tile: Tile): void {
  const greens = tile.night
    ? { g: glow(0x588868), h: glow(0x204c4c), k: glow(0x102438) }
    : { g: 0x68b878, h: 0x2c7860, k: 0x1c4848 };
  const [leaf, upright] = [sprite(NEAR_LEAF, greens), sprite(UPRIGHT_LEAF, greens)];
  for (const x of [92, 212])
    tile
      .draw(x - 17, 111, leaf.mirrored())
      .draw(x + 1, 110, leaf)
      .draw(x - 4, 108, upright);
}

const KEYBOARD = '.sWsWsWs iiiiiiii';

function paintDesks(tile: Tile): void {
  const top = DESKS - 12;
  desk(tile, 105, DESKS, 25, 117);
  monitor(tile, 112, top - 1, 'pie');
  stand(tile, 108, top + 1, KEYBOARD, OFFICE);
  colleague(tile, 0, 91, DESKS);
  desk(tile, 153, DESKS, 42, 154);
  stand(tile, 153, top - 1, DESK_LAMP, tile.night ? OFFICE : { ...OFFICE, L: OFFICE.W });
  monitor(tile, 173, top - 1, 'bars');
  stand(tile, 184, top + 1, KEYBOARD, OFFICE);
  colleague(tile, 1, 186, DESKS);
}

function paintRoom(tile: Tile): void {
  floorboards(tile, FLOOR);
  rug(tile, 1, 86, 70, 14);
  lightFloor(tile, STAGE_LIGHT);
  tile.draw(12, BY_THE_WALL - 17, outlined(carve(SOFA, OFFICE)));
  centrepiece(tile, 67, BY_THE_WALL);
  paintDesks(tile);
  coffeeBar(tile, 218, BY_THE_WALL);
  stand(tile, 244, BY_THE_WALL, WATER_COOLER, { ...OFFICE, b: glow(OFFICE.b), c: glow(OFFICE.c) });
  lightFurniture(tile);
  nearLeaves(tile);
}

const STRIP_FLOOR = 33;
const STRIP_FOOT = STRIP_FLOOR + 3;

const STRIP_LIGHT: LightPlan = {
  height: STRIP.height,
  floor: STRIP_FLOOR,
  foot: STRIP_FOOT,
  windows: [18, 104, 186].map((left) => ({ left, width: 28, top: 38, depth: 5 })),
  glows: [],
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
  for (const x of [30, 114, 198]) archedWindow(tile, { x, spring: 19, sill: 25, reach: 13 });
  salesChart(tile, 221, 9);
  lightWalls(tile, STRIP_LIGHT);
}

function paintLowRoom(tile: Tile): void {
  floorboards(tile, STRIP_FLOOR);
  lightFloor(tile, STRIP_LIGHT);
  desk(tile, 48, STRIP_FOOT, 42, 49);
  monitor(tile, 50, STRIP_FOOT - 12, 'bars');
  monitor(tile, 69, STRIP_FOOT - 12, 'letter');
  stand(tile, 68, STRIP_FOOT + 1, SWIVEL_CHAIR, OFFICE);
  coffeeBar(tile, 136, STRIP_FOOT);
  centrepiece(tile, 162, STRIP_FOOT);
  stand(tile, 249, STRIP_FOOT, MONSTERA, OFFICE);
  for (const [x] of STRIP_LIGHT.lamps) pendant(tile, x, 0, 6);
  lightFurniture(tile);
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

/** It sleeps on row `ledge`. */
const cat = (x: number, ledge: number): Mover => ({
  x,
  y: ledge - 7,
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
        passerBy('balloon', 66, -27),
        passerBy('helicopter', 62, -27),
      ],
    },
    { speed: 0.25, paint: paintDowntown },
    // The walls move with the floor, so that the window keeps its patch of sun.
    { speed: 1, indoors: true, paint: paintHall, headroom: HEADROOM },
    {
      speed: 1,
      indoors: true,
      paint: paintRoom,
      movers: [liveChart(174, DESKS - 25), cat(156, DESKS - 12)],
    },
  ],
  strip: [
    { speed: 0.125, paint: paintLowSkyline },
    { speed: 0.25, paint: (tile) => paintTreetops(tile, 26, 6) },
    { speed: 1, indoors: true, paint: paintLowWall },
    { speed: 1, indoors: true, paint: paintLowRoom, movers: [liveChart(51, STRIP_FOOT - 24)] },
  ],
};
