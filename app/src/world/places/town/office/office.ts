import { glow, type Colour } from '../../../pixels/colour';
import type { Palette, Pixels } from '../../../pixels/Pixels';
import { STAGE, STRIP, type Mover, type Place } from '../../place';
import { flipbook, paintFrames, stand } from '../../terrain/drawing';
import { under } from '../../terrain/lights';
import { overhead } from '../../terrain/passersBy';
import type { Tile } from '../../Tile';
import { shaft, type Pool } from '../lightMap';
import { centrepiece, garland } from './decorations';
import {
  bookcase,
  coffeeBar,
  desk,
  festoon,
  filingCabinet,
  hangingPlant,
  mezzanine,
  pendant,
  photograph,
  planningBoard,
  poster,
  trailingIvy,
} from './fittings';
import {
  CAT,
  DESK_LAMP,
  FLOOR_LAMP,
  MONITOR,
  MONSTERA,
  MUGS,
  NEAR_LEAVES,
  PRINTER,
  RADIATOR,
  TROPHY,
  WATER_COOLER,
} from './furniture';
import {
  archedWindow,
  beam,
  brickWall,
  clockWindow,
  floorboards,
  glazedTiles,
  panelling,
  roof,
} from './hall';
import { paintLowSkyline, paintSkyline, paintTreetops } from './outside';
import { OFFICE } from './paints';
import { BY_LAMPLIGHT, lightRoom, lightWalls, type LightPlan } from './roomLight';
import { colleague } from './staff';

/** The roof rises this far above the stage. */
const HEADROOM = 140;
const FLOOR = 94;
const FOOT = FLOOR + 2;
const DECK = 47;

const milkGlass = ({ night }: Tile): Colour => glow(night ? 0xffd488 : 0xfffae4);

const STAGE_LIGHT: LightPlan = {
  height: STAGE.height,
  floor: FLOOR,
  windows: [
    { glow: [186, 38, 64, 56], patch: [152, 107, 29, 6] },
    { glow: [50, 46, 46, 48], patch: [42, 106, 20, 5] },
  ],
  sunbeams: [
    [58, 105, 163, 11],
    [62, 105, 178, 5],
    [-9, 46, 152, 12],
    [-9, 30, 168, 4],
    [72, 104, 47, 9],
    [72, 104, 60, 4],
  ],
  lamps: [
    ...Array.from({ length: 8 }, (_, swag): Pool => [8 + swag * 32, -4, 18, 5]),
    [133, -27, 24, 22],
    [5, -27, 24, 22],
    [186, 38, 42, 42],
    [25, 50, 32, 34],
    [136, 28, 34, 26],
    [126, 68, 28, 24],
    [218, 79, 22, 18],
    [246, 43, 22, 28],
  ],
  floorPools: [
    [28, 103, 32, 7],
    [126, 103, 32, 7],
    [202, 104, 38, 8],
  ],
  furniture: [
    [2, 36],
    [44, 40],
    [100, 42],
    [166, 60],
    [229, 26],
  ],
};

const row = (onStage: number): number => HEADROOM + onStage;

function paintLibrary(tile: Tile): void {
  bookcase(tile, 101, row(DECK - 1), 18, 3);
  trailingIvy(tile, 113, row(16), [5, 9, 14]);
  stand(tile, 103, row(17), TROPHY, OFFICE);
  stand(tile, 138, row(DECK - 1), FLOOR_LAMP, OFFICE);
  colleague(tile, 'reader', 120, row(DECK - 1));
  stand(tile, 100, row(65), MUGS, OFFICE);
  pendant(tile, 132, row(DECK + 4), row(64));
  mezzanine(tile, 87, row(DECK), 60, row(FOOT));
  trailingIvy(tile, 141, row(DECK), [9, 16]);
}

/** These belong to the wall's tile, since a second tall and crowded tile costs a phone megabytes. */
function hangThings(tile: Tile): void {
  planningBoard(tile, 3, row(48));
  poster(tile, 4, row(18));
  photograph(tile, 238, row(50));
  garland(tile, 88, 65, row(0));
  garland(tile, 232, 65, row(0));
  pendant(tile, 27, row(0), row(40));
  pendant(tile, 247, row(0), row(38));
  hangingPlant(tile, 234, row(0), row(22));
  for (const x of [107, 235]) hangingPlant(tile, x, row(-61), row(-33));
  for (const x of [133, 5]) pendant(tile, x, row(-61), row(-30));
}

function paintHall(tile: Tile): void {
  brickWall(tile, row(-2), row(76));
  roof(tile, row(-7), [54, 182]);
  panelling(tile, row(76), row(FLOOR));
  glazedTiles(tile, 97, row(DECK + 5), 44, 32);
  archedWindow(tile, 62, row(14), row(70), 16);
  clockWindow(tile, 186, row(38), 36, milkGlass(tile));
  hangThings(tile);
  paintLibrary(tile);
  lightWalls(tile, STAGE_LIGHT);
  festoon(tile, row(-7));
}

function rug(tile: Tile, x: number, top: number, width: number): void {
  [OFFICE.R, OFFICE.l, OFFICE.T].forEach((colour, inset) =>
    shaft(
      tile,
      [top + inset, x + 6 + inset * 2, x + width - 6 - inset * 2],
      [top + 11 - inset, x + inset * 3, x + width - inset * 3],
      colour,
    ),
  );
  for (let left = x + 10; left < x + width - 14; left += 8)
    stand(tile, left, top + 7, '...l... .llrll. lrrWrrl .llrll. ...l...', OFFICE);
}

function workstation(tile: Tile, x: number, foot: number): void {
  desk(tile, x, foot, 47);
  stand(tile, x + 3, foot - 11, MONITOR, OFFICE);
  colleague(tile, 'coder', x + 24, foot - 12);
  stand(tile, x + 38, foot - 11, DESK_LAMP, OFFICE);
}

function paintRoom(tile: Tile): void {
  floorboards(tile, FLOOR);
  rug(tile, 182, 100, 43);
  stand(tile, 1, FOOT, MONSTERA, OFFICE);
  colleague(tile, 'presenter', 25, FOOT + 1);
  stand(tile, 46, FOOT - 1, RADIATOR, OFFICE);
  stand(tile, 64, FOOT, PRINTER, OFFICE);
  coffeeBar(tile, 114, FOOT, 28);
  centrepiece(tile, 115, FOOT - 14);
  colleague(tile, 'barista', 100, FOOT + 1);
  workstation(tile, 178, FOOT);
  colleague(tile, 'typist', 164, FOOT + 1);
  stand(tile, 229, FOOT, WATER_COOLER, OFFICE);
  filingCabinet(tile, 242, FOOT);
  for (const x of [6, 92, 206]) stand(tile, x, STAGE.height - 1, NEAR_LEAVES, OFFICE);
  lightRoom(tile, STAGE_LIGHT);
}

const STRIP_FOOT = 38;

const STRIP_LIGHT: LightPlan = {
  height: STRIP.height,
  floor: STRIP_FOOT - 2,
  windows: [22, 112, 186].map((x) => ({ glow: [x, 16, 28, 26], patch: [x - 12, 41, 14, 1] })),
  sunbeams: [],
  lamps: [
    [112, 17, 22, 20],
    [86, 22, 18, 16],
    [150, 12, 20, 20],
    [226, 10, 20, 20],
    [46, 10, 18, 18],
  ],
  floorPools: [
    [60, 41, 30, 2],
    [150, 41, 24, 2],
    [226, 41, 24, 2],
  ],
  furniture: [],
};

function paintLowWall(tile: Tile): void {
  brickWall(tile, 0, 28);
  panelling(tile, 26, STRIP_FOOT - 2);
  beam(tile, -1, 4);
  for (const x of [22, 186]) archedWindow(tile, x, 6, 26, 14);
  clockWindow(tile, 112, 18, 17, milkGlass(tile));
  garland(tile, 40, 53, 2);
  garland(tile, 132, 36, 2);
  lightWalls(tile, STRIP_LIGHT);
}

function paintLowRoom(tile: Tile): void {
  floorboards(tile, STRIP_FOOT - 2);
  planningBoard(tile, 208, 9);
  workstation(tile, 44, STRIP_FOOT);
  coffeeBar(tile, 135, STRIP_FOOT, 28);
  centrepiece(tile, 135, STRIP_FOOT - 14);
  stand(tile, 14, STRIP_FOOT, RADIATOR, OFFICE);
  stand(tile, 179, STRIP_FOOT, RADIATOR, OFFICE);
  stand(tile, 245, STRIP_FOOT, WATER_COOLER, OFFICE);
  for (const x of [154, 226]) pendant(tile, x, 0, 7);
  lightRoom(tile, STRIP_LIGHT);
}

/** A monitor's screen, where a chart keeps changing. */
function liveChart(x: number, y: number): Mover {
  const frames = (): Pixels[] =>
    paintFrames(5, 16, 9, (frame, step) => {
      frame.rect(0, 0, 16, 9, OFFICE.e);
      for (let bar = 0; bar < 5; bar++) {
        const rise = 2 + (((bar + step) * 3) % 5);
        frame.rect(1 + bar * 3, 8 - rise, 2, rise, bar % 2 ? OFFICE.E : glow(0x8cf0a0));
      }
    });
  return { x, y, frameMs: 600, frames };
}

/** It sits on row `sill`, and its tail hangs over. */
const cat = (x: number, sill: number, coat: Palette = {}): Mover => ({
  x,
  y: sill - 10,
  frameMs: 700,
  frames: (night) =>
    flipbook(CAT, { ...OFFICE, ...coat }).map((frame) => under(BY_LAMPLIGHT, night, frame)),
});

export const office: Place = {
  previewX: 99,
  stage: [
    {
      speed: 0.125,
      paint: paintSkyline,
      passersBy: overhead(-33, ['airliner', 'helicopter', 'geese']),
    },
    { speed: 0.25, paint: (tile) => paintTreetops(tile, 60, 8) },
    // The walls move with the floor, so that each window keeps its patch of sun.
    { speed: 1, indoors: true, paint: paintHall, headroom: HEADROOM },
    {
      speed: 1,
      indoors: true,
      paint: paintRoom,
      movers: [
        liveChart(182, 74),
        cat(50, 70, { o: OFFICE.W, l: OFFICE.W, d: OFFICE.m }),
        cat(168, -9),
      ],
    },
  ],
  strip: [
    { speed: 0.125, paint: paintLowSkyline },
    { speed: 0.25, paint: (tile) => paintTreetops(tile, 26, 6) },
    { speed: 1, indoors: true, paint: paintLowWall },
    { speed: 1, indoors: true, paint: paintLowRoom, movers: [liveChart(48, 16), cat(176, 26)] },
  ],
};
