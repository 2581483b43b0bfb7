import type { Random } from '@core/random';
import type { Ramp } from '../../../pixels/colour';
import type { Place } from '../../place';
import { leafyTree, treeLine } from '../../terrain/broadleaves';
import { sprite } from '../../terrain/drawing';
import { COLD } from '../../terrain/lampLight';
import { hills, rolling } from '../../terrain/land';
import { under } from '../../terrain/lights';
import { passerBy } from '../../terrain/passersBy';
import { litter, snowbank, turf } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { flag } from '../flag';
import type { Pool } from '../lightMap';
import { cones, dazzle, FLOODLIT, lightGround, mast, type Beam } from './floodlights';
import { breakaway, keeper } from './match';
import { CLUB } from './paints';
import { MIDDLE, paintPitch } from './pitch';
import { grandstand, hoardings, scoreboard, terrace } from './stands';
import { paintLanes, paintTrack } from './track';

const BLIMP = `
  NN.............yyyyyyyyyyyyyyy...........
  NbN.......yyyyyyyyyyyyyWWWWWWyyyyy.......
  NbbN...yyyyyyyyyyyyyyyyyyyyyWWWyyyyy.....
  NbbbNYyyyyyyyyyyyyyyyyyyyyyyyyyyyyyyyy...
  .NbYYyyyyyyyyNNNNNNNNNNNNNNNNNyyyyyyyyy..
  ..YYbbbbbbbbbNNNLNNNNLNNNNLNNNbbbbbbbbcr.
  NNNNNNbbbbbbbNNLLLNNLLLNNLLLNNbbbbbbbbbrr
  ..YYNNNNNNNNNNNNLNNNNLNNNNLNNNNNNNNNNNNR.
  .NNYYYYyyyyyyNNNNNNNNNNNNNNNNNyyyyyyyYY..
  NbbbNYYYYYyyyyyyyyyyyyyyyyyyyyyyyyYYYY...
  NbbN...wYYYYYYYYYyyyyyyyyyyYYYYYYYYY.....
  NbN.......wwwYYYYYYYYYYYYYYYYYYYww.......
  NN.............wwwwwwwwwwwwwww...........
  ................i.sWWWWWWWWW.............
  ................iisLLNLLNLLW.............
  ................i..ssssssss..............`;

const MASTS = [69, 167, 244];
const BANK: Ramp = { light: 0x84c490, base: 0x5ca488, shade: 0x4c9080, deep: 0x407878 };
const AWAY_FLAG = 216;
const BOARDS = 50;
const GOAL_LINE = 71;

function paintHills(tile: Tile, _night: boolean, random: Random): void {
  hills(tile, rolling(random, 42, 5, 2), 66, 0xa8d4dc, 0x80b4d8);
}

function paintTrees(tile: Tile, _night: boolean, random: Random): void {
  // The stands hide most of this layer, so a plain bank serves behind its few trees.
  const bank = turf(tile, BANK);
  hills(tile, rolling(random, 50, 2, 5), 64, bank.light, bank.base);
  for (const [x, height] of [
    [4, 30],
    [36, 34],
    [150, 34],
    [174, 32],
  ] as const)
    leafyTree(tile, x, 56, height);
}

/** The two masts by the main stand are aimed at the goalmouth. */
const beamsTo = (lamps: number, row: number, radii: readonly [number, number]): Beam[] =>
  MASTS.map((x, at) => ({ from: [x, lamps], pool: [x + [23, -23, 0][at]!, row, ...radii] }));

const BEAMS = beamsTo(9, 81, [36, 12]);
const LOW_BEAMS = beamsTo(7, 34, [30, 5]);
const poolOf = ({ pool }: Beam): Pool => pool;

/** Paints behind whatever is already there. */
function behind(tile: Tile, paint: () => void): void {
  const front = tile.crop(0, 0, tile.width, tile.height);
  paint();
  tile.draw(0, 0, front);
}

function paintStadium(tile: Tile, night: boolean): void {
  grandstand(tile, { middle: MIDDLE, reach: 50, foot: BOARDS - 1, eaves: 17, arch: 1 });
  behind(tile, () => MASTS.forEach((x) => mast(tile, x, 9, BOARDS, 3)));
  scoreboard(tile, 18, 23, BOARDS, 2);
  tile.rect(AWAY_FLAG, 22, 1, 15, CLUB.s);
  terrace(tile, { x: 186, foot: BOARDS - 1, width: 45, tiers: 2, shirt: CLUB.r });
  hoardings(tile, BOARDS, 5);
  paintPitch(tile, { rows: [BOARDS + 5, GOAL_LINE, 97], goal: { reach: 19, height: 13 } });
  if (night)
    lightGround(tile, BOARDS + 5, [
      ...BEAMS.map(poolOf),
      [MIDDLE, 84, 40, 13],
      [MIDDLE, 69, 25, 12],
    ]);
}

/** The lamps that light the track stand on the viewer's side of it. */
function lightTrack(tile: Tile, middle: number, depth: number): void {
  const pools = [24, 152].map((x): Pool => [x, middle - depth, 170, Math.round(depth * 1.3)]);
  lightGround(tile, 0, pools);
  for (const [x] of pools) tile.air.addOval(x, middle - 2, 30, depth * 0.8, 0.2, COLD);
}

function paintLowStadium(tile: Tile, night: boolean): void {
  grandstand(tile, { middle: MIDDLE, reach: 40, foot: 25, eaves: 8, arch: 1 });
  behind(tile, () => MASTS.forEach((x) => mast(tile, x, 7, 28, 1)));
  scoreboard(tile, 22, 10, 26, 1);
  tile.rect(AWAY_FLAG, 11, 1, 12, CLUB.i);
  terrace(tile, { x: 186, foot: 25, width: 46, tiers: 1, shirt: CLUB.r });
  hoardings(tile, 26, 2);
  paintPitch(tile, { rows: [28, 36, 39], goal: { reach: 12, height: 7 } });
  if (night) lightGround(tile, 28, LOW_BEAMS.map(poolOf));
}

function paintLowTrack(tile: Tile, night: boolean): void {
  paintLanes(tile, [39, 41, 44]);
  litter(tile, 30, [40, 42]);
  snowbank(tile, 38, 2);
  if (night) lightTrack(tile, 44, 5);
}

export const sportsField: Place = {
  previewX: 106,
  stage: [
    {
      speed: 0.125,
      paint: paintHills,
      passersBy: [
        passerBy('biplane', 36, -6),
        {
          x: 38,
          y: -29,
          frameMs: 1000,
          drift: 3,
          frames: (night) => [under(FLOODLIT, night, sprite(BLIMP, CLUB))],
        },
        passerBy('airliner', 40, -6),
        passerBy('helicopter', 44, -6),
      ],
    },
    { speed: 0.25, paint: paintTrees },
    {
      speed: 0.5,
      paint: paintStadium,
      movers: [
        flag(AWAY_FLAG, 23, 10, CLUB.r),
        cones(BEAMS),
        dazzle(MASTS, 9, 3),
        keeper(MIDDLE + 3, GOAL_LINE + 2),
        breakaway(131, 89),
      ],
    },
    {
      speed: 1,
      paint: (tile, night, random) => {
        paintTrack(tile, random);
        if (night) lightTrack(tile, 103, 8);
      },
    },
  ],
  strip: [
    { speed: 0.25, paint: (tile, _night, random) => treeLine(tile, random, 22, 5) },
    {
      speed: 0.5,
      paint: paintLowStadium,
      movers: [flag(AWAY_FLAG, 12, 7, CLUB.r), cones(LOW_BEAMS), dazzle(MASTS, 7, 1)],
    },
    { speed: 1, paint: paintLowTrack },
  ],
};
