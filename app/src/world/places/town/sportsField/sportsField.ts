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
import { AWAY_SHIRTS, HOME_SHIRTS, type Block } from './crowd';
import { beams, dazzle, FLOODLIT, lightGround, mast } from './floodlights';
import { paintPlayers, SHOT_AT_GOAL } from './match';
import { CLUB } from './paints';
import { MIDDLE, paintPitch } from './pitch';
import { grandstand, hoardings, parapet, scoreboard, terrace } from './stands';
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

const MASTS = [69, 226];
const BANK: Ramp = { light: 0x84c490, base: 0x5ca488, shade: 0x4c9080, deep: 0x407878 };
const AWAY_FLAG = 206;

const MAIN_STAND: Block = { x: 82, foot: 52, width: 85, tiers: 4, shirts: HOME_SHIRTS };

function paintHills(tile: Tile, _night: boolean, random: Random): void {
  hills(tile, rolling(random, 42, 5, 2), 66, 0xa8d4dc, 0x80b4d8);
}

function paintTrees(tile: Tile, _night: boolean, random: Random): void {
  // The stands hide most of this layer, so a plain bank serves behind its few trees.
  const bank = turf(tile, BANK);
  hills(tile, rolling(random, 50, 2, 5), 64, bank.light, bank.base);
  for (const [x, height] of [
    [36, 34],
    [150, 40],
    [206, 36],
    [178, 26],
  ] as const)
    leafyTree(tile, x, 62, height);
}

function paintStadium(tile: Tile, night: boolean): void {
  for (const x of MASTS) mast(tile, x, 11, 58, 3);
  scoreboard(tile, 7, 13, 46, 2);
  terrace(tile, { x: 2, foot: 57, width: 51, tiers: 2, shirts: HOME_SHIRTS });
  grandstand(tile, MAIN_STAND);
  parapet(tile, MAIN_STAND, 57);
  terrace(tile, { x: 188, foot: 57, width: 60, tiers: 2, shirts: AWAY_SHIRTS });
  hoardings(tile, 57, 6);
  paintPitch(tile, { rows: [63, 74, 97], goal: { reach: 27, height: 21 } });
  paintPlayers(tile);
  if (night)
    lightGround(
      tile,
      57,
      [
        [104, 78, 82, 19],
        [214, 78, 56, 16],
      ],
      [
        [78, 25, 93, 32],
        [0, 32, 55, 25],
        [186, 32, 64, 25],
      ],
    );
}

/** The track lies at the edge of the floodlights' reach, and darkens lane by lane. */
function lightTrack(tile: Tile, top: number, depth: number): void {
  lightGround(tile, 0, [
    [64, top - 8, 150, depth],
    [192, top - 8, 150, depth],
  ]);
  for (const x of MASTS) tile.air.addOval(x, top, 22, 8, 0.24, COLD);
}

function paintLowStadium(tile: Tile, night: boolean): void {
  for (const x of MASTS) mast(tile, x, 7, 28, 1);
  scoreboard(tile, 22, 7, 20, 1);
  terrace(tile, { x: 2, foot: 26, width: 57, tiers: 2, shirts: HOME_SHIRTS, far: true });
  grandstand(tile, { x: 85, foot: 26, width: 79, tiers: 3, shirts: HOME_SHIRTS, far: true });
  tile.rect(AWAY_FLAG, 11, 1, 12, CLUB.i);
  terrace(tile, { x: 180, foot: 26, width: 69, tiers: 2, shirts: AWAY_SHIRTS, far: true });
  hoardings(tile, 26, 2);
  paintPitch(tile, { rows: [28, 34, 39], goal: { reach: 15, height: 10 } });
  if (night)
    lightGround(
      tile,
      26,
      [
        [100, 33, 74, 8],
        [206, 33, 54, 8],
      ],
      [
        [81, 13, 87, 13],
        [0, 19, 61, 7],
        [178, 19, 73, 7],
      ],
    );
}

function paintLowTrack(tile: Tile, night: boolean): void {
  paintLanes(tile, [39, 41, 44]);
  litter(tile, 30, [40, 42]);
  snowbank(tile, 38, 2);
  if (night) lightTrack(tile, 41, 8);
}

export const sportsField: Place = {
  previewX: 112,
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
        flag(MIDDLE, 1, 10, CLUB.r),
        beams(17, 74, [
          [69, 46, 94],
          [226, 206, 250],
        ]),
        dazzle(MASTS, 11, 3),
        ...SHOT_AT_GOAL,
      ],
    },
    {
      speed: 1,
      paint: (tile, night, random) => {
        paintTrack(tile, random);
        if (night) lightTrack(tile, 98, 14);
      },
    },
  ],
  strip: [
    { speed: 0.25, paint: (tile, _night, random) => treeLine(tile, random, 22, 5) },
    {
      speed: 0.5,
      paint: paintLowStadium,
      movers: [
        flag(AWAY_FLAG, 12, 7, CLUB.r),
        beams(9, 36, [
          [69, 52, 96],
          [226, 198, 242],
        ]),
        dazzle(MASTS, 7, 1),
      ],
    },
    { speed: 1, paint: paintLowTrack },
  ],
};
