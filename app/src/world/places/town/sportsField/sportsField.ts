import type { Random } from '@core/random';
import type { Place } from '../../place';
import { leafyTree, treeLine } from '../../terrain/broadleaves';
import { shade } from '../../terrain/daylight';
import { sprite } from '../../terrain/drawing';
import { COLD } from '../../terrain/lampLight';
import { hills, rolling } from '../../terrain/land';
import { under } from '../../terrain/lights';
import { passerBy } from '../../terrain/passersBy';
import { litter, snowbank } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { beams, dazzle, FLOODLIT, lightGround, mast } from './floodlights';
import { dribbler, paintPlayers, SHOT_AT_GOAL } from './match';
import { CLUB } from './paints';
import { paintPitch } from './pitch';
import { AWAY_SHIRTS, grandstand, hoardings, HOME_SHIRTS, scoreboard, terrace } from './stands';
import { paintLanes, paintTrack } from './track';

const BLIMP = `
  NN.........yyyyyyyyyyyy.........
  NbN....yyyyyyyyyyWWWWyyyyyy.....
  NbbN.yyyyyyyyyyyyyyyyWWyyyyyy...
  .NbYyyyyyyyyyyyyyyyyyyyyyyyyyyy.
  ..YYbbbbbNNNNNNNNNNNNNNNbbbbbbbr
  NNNNbbbbbNLNLLNLNLLLNLNNbbbbbbbr
  ..YYNNNNNNNNNNNNNNNNNNNNNNNNNNNR
  .NNYYYyyyyyyyyyyyyyyyyyyyyyyyYY.
  NbbN.YYYYYyyyyyyyyyyyyyYYYYYY...
  NbN....YYYYYYYYYYYYYYYYYYYY.....
  NN.........YYYYYYYYYYYY.........
  .............sWLWLWLW...........
  ..............ssssss............`;

const MASTS = [17, 239];

function paintHills(tile: Tile, _night: boolean, random: Random): void {
  hills(tile, rolling(random, 42, 5, 2), 66, 0xa8d4dc, 0x80b4d8);
}

function paintTrees(tile: Tile, _night: boolean, random: Random): void {
  treeLine(tile, random, 53, 5);
  for (const [x, height] of [
    [6, 27],
    [130, 30],
    [232, 25],
  ] as const)
    leafyTree(tile, x, 62, height);
}

function paintStadium(tile: Tile, night: boolean): void {
  for (const x of MASTS) mast(tile, x, 13, 58, 3);
  grandstand(tile, { x: 38, foot: 57, width: 81, tiers: 3, shirts: HOME_SHIRTS });
  scoreboard(tile, 139, 32, 58, 2);
  terrace(tile, { x: 178, foot: 57, width: 49, tiers: 2, shirts: AWAY_SHIRTS });
  hoardings(tile, 57, 5);
  paintPitch(tile, { rows: [62, 65, 91, 97], goalHeight: 20 });
  if (!night) for (let row = 0; row < 5; row++) shade(tile, 34 - row * 2, 62 + row, 84);
  paintPlayers(tile);
  if (night)
    lightGround(
      tile,
      57,
      [
        [58, 76, 60, 15],
        [128, 78, 40, 10],
        [198, 76, 60, 15],
      ],
      [
        [34, 28, 89, 29],
        [177, 34, 51, 23],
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
  grandstand(tile, { x: 46, foot: 26, width: 66, tiers: 3, shirts: HOME_SHIRTS, far: true });
  scoreboard(tile, 150, 13, 27, 1);
  terrace(tile, { x: 178, foot: 26, width: 45, tiers: 2, shirts: AWAY_SHIRTS, far: true });
  hoardings(tile, 26, 2);
  paintPitch(tile, { rows: [28, 29, 37, 39], goalHeight: 11 });
  if (night)
    lightGround(
      tile,
      26,
      [
        [60, 33, 64, 8],
        [196, 33, 64, 8],
      ],
      [
        [44, 12, 70, 14],
        [177, 17, 47, 9],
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
  previewX: 0,
  stage: [
    {
      speed: 0.125,
      paint: paintHills,
      passersBy: [
        passerBy('biplane', 36, -6),
        {
          x: 30,
          y: -35,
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
        ...SHOT_AT_GOAL,
        beams([
          { x: 17, y: 16, lands: [84, 22, 118] },
          { x: 239, y: 16, lands: [84, 138, 234] },
        ]),
        dazzle(MASTS, 13, 3),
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
        dribbler(120, 36),
        beams([
          { x: 17, y: 8, lands: [36, 18, 72] },
          { x: 239, y: 8, lands: [36, 184, 238] },
        ]),
        dazzle(MASTS, 7, 1),
      ],
    },
    { speed: 1, paint: paintLowTrack },
  ],
};
