import type { Random } from '@core/random';
import { channels, glow, isGlowing, mix, rgb, type Colour } from '../../../pixels/colour';
import type { Mover, Place } from '../../place';
import { treeLine } from '../../terrain/broadleaves';
import { paintFrames, sprite, stand } from '../../terrain/drawing';
import { verge } from '../../terrain/ground';
import { COLD, coneOfLight, patchOfLight } from '../../terrain/lampLight';
import { hills, rolling, streaks } from '../../terrain/land';
import { LAMP, relight, under } from '../../terrain/lights';
import { nightfall } from '../../terrain/nightfall';
import { passerBy, passing } from '../../terrain/passersBy';
import { isWinter, litter, SNOW, snowbank, turfColour } from '../../terrain/seasonal';
import { seasonProps } from '../../terrain/seasonProps';
import type { Tile } from '../../Tile';
import { flag } from '../flag';
import { streetlit } from '../lighting';
import { IRON } from '../street';
import {
  AWAY,
  CHALK,
  floodlight,
  goal,
  GOLD,
  grandstand,
  hoardings,
  HOME,
  scoreboard,
  smallScoreboard,
  STEEL,
  terrace,
  ticker,
} from './stadium';

const TURF = [0x74d050, 0x58b448] as const;
const TRACK = 0xd2644c;
const LANE = 0xf2c4ac;
const KIT = { W: CHALK, s: STEEL, k: IRON, b: HOME, r: AWAY, y: GOLD, o: 0xff9433, L: LAMP };

const BLIMP = `
  bb......WWWWWWWWWW.....
  bbb..WWWWWWWWWWWWWWWW..
  .bbWWWWWWWWWWWWWWWWWWW.
  ssbbbbbbLbLLbLbLLbbbbbb
  .bbssWWWWWWWWWWWWWWWss.
  bbb..ssssssssssssssss..
  bb......ssssssssss.....
  ...........kLkLk.......`;

const HURDLE = `
  WWkkWWkkWWkkWW
  WWkkWWkkWWkkWW
  s............s
  s............s
  s............s
  s............s
  s............s
  sss........sss`;

const CONE = `
  ..o..
  ..o..
  .WWs.
  .oor.
  ooorr`;

const PODIUM = `
  ........yyyyy........
  .......y.yyo.y.......
  ........yyyoo........
  ..........y..........
  .........yyo.........
  .......WWWWWWs.......
  .......WWWbWWs.......
  WWWWWWWWWbbWWs.......
  WWWWWWsWWWbWWsWWWWWWs
  WWssWWsWWWbWWsWWooWWs
  WWssWWsWWbbbWsWWooWWs
  WWWWWWsWWWWWWsWWWWWWs`;

/** Under the stadium's cold white lamps. */
function matchLit(colour: Colour): Colour {
  if (isGlowing(colour)) return colour;
  const [red, green, blue] = channels(colour);
  return glow(rgb(red * 0.86, 4 + green * 0.88, 20 + blue * 0.84));
}

/** At the edge of that light. */
const spillLit = (colour: Colour): Colour =>
  isGlowing(colour) ? colour : glow(mix(nightfall(colour), matchLit(colour), 0.35));

const standLit = (colour: Colour): Colour =>
  isGlowing(colour) ? colour : glow(mix(nightfall(colour), matchLit(colour), 0.7));

function paintPitch(tile: Tile, top: number, bottom: number): void {
  for (let y = top; y < bottom; y++) {
    for (let stripe = 0; stripe < 16; stripe++)
      tile.rect(stripe * 16 - (y - top), y, 16, 1, turfColour(tile, TURF[stripe % 2]!));
  }
}

function paintStands(tile: Tile, night: boolean, random: Random): void {
  for (const x of [51, 174]) floodlight(tile, night, x, 9, 62, 2);
  grandstand(tile, night, random, { x: 60, foot: 60, width: 99, tiers: 3, seat: 2 });
  terrace(tile, random, { x: 188, foot: 60, width: 56, tiers: 2, seat: 2 });
  scoreboard(tile, 4, 26, 62);
  hoardings(tile, 60, 4);
  if (night) relight(tile, standLit);
}

/** The mown bands widen as they come nearer. */
const MOWN_BANDS = [65, 67, 70, 74, 79, 85, 92];

function paintGround(tile: Tile, night: boolean): void {
  MOWN_BANDS.forEach((y, band) => {
    const far = mix(TURF[band % 2]!, 0xb4dcb4, (6 - band) * 0.05);
    tile.rect(
      0,
      y,
      tile.width,
      97 - y,
      isWinter(tile) ? [SNOW.base, SNOW.shade][band % 2]! : turfColour(tile, far),
    );
  });
  const chalk = isWinter(tile) ? SNOW.deep : CHALK;
  tile.rect(0, 68, tile.width, 1, chalk);
  for (const x of [98, 226]) {
    tile.line(x - 27, 86, x - 33, 92, chalk).line(x + 27, 86, x + 33, 92, chalk);
    tile.rect(x - 33, 92, 67, 1, chalk).rect(x - 27, 86, 55, 1, chalk);
    goal(tile, x - 19, 87, 39, 16);
  }
  for (const x of [22, 162]) {
    for (let turn = 0; turn < 6.3; turn += 0.05)
      tile.dot(Math.round(x + Math.cos(turn) * 18), Math.round(80 + Math.sin(turn) * 5), chalk);
    tile.line(x + 4, 68, x - 5, 95, chalk);
  }
  if (night) relight(tile, matchLit);
}

function paintTrack(tile: Tile, night: boolean, random: Random): void {
  tile.rect(0, 96, tile.width, 21, TRACK).rect(0, 117, tile.width, 3, turfColour(tile, TURF[1]));
  streaks(tile, random, 50, [97, 115], [2, 6], [0xdc7458, 0xc45848]);
  for (const y of [100, 105, 110]) tile.rect(0, y, tile.width, 1, LANE);
  tile.rect(0, 95, tile.width, 1, CHALK).rect(0, 116, tile.width, 1, CHALK);
  for (let row = 0; row < 20; row += 2) {
    for (let square = 0; square < 3; square++)
      tile.rect(226 + square * 2, 96 + row, 2, 2, (row / 2 + square) % 2 ? CHALK : IRON);
  }
  litter(tile, 70, [97, 114]);
  snowbank(tile, 94, 4);
  snowbank(tile, 114, 4);
  verge(tile, random, 2);
  if (isWinter(tile)) seasonProps(tile, 96, [128]);
  else for (const x of [4, 12, 240]) stand(tile, x, 94, CONE, KIT);
  stand(tile, 152, 96, HURDLE, KIT);
  stand(tile, 176, 94, PODIUM, KIT);
  if (night)
    for (const x of [86, 190])
      patchOfLight(tile, { x, ground: 105, reach: 44, glare: COLD, housing: 'panel' });
  if (night) relight(tile, spillLit);
}

function paintSmallGround(tile: Tile, night: boolean, random: Random): void {
  for (const x of [8, 140])
    grandstand(tile, night, random, { x, foot: 30, width: 60, tiers: 3, seat: 1 });
  smallScoreboard(tile, 92, 14, 31);
  paintPitch(tile, 32, 39);
  hoardings(tile, 30, 2);
  for (const x of [112, 220]) goal(tile, x, 37, 19, 10);
  if (night) relight(tile, matchLit);
}

function bouncingBall(x: number, foot: number, height: number, rows: string[]): Mover {
  const size = rows.length;
  return {
    x,
    y: foot - height - size,
    frameMs: 100,
    drift: 9,
    frames: (night) =>
      paintFrames(8, size, height + size, (frame, step) => {
        const top = Math.round(height * (step / 4 - 1) ** 2);
        frame.stamp(0, top, step % 4 < 2 ? rows : [...rows].reverse(), KIT);
      }).map((frame) => under(matchLit, night, frame)),
  };
}

export const sportsField: Place = {
  previewX: 0,
  stage: [
    {
      speed: 0.125,
      paint: (tile, _night, random) => {
        hills(tile, rolling(random, 44, 5, 2), 66, 0xa8d4dc, 0x80b4d8);
        treeLine(tile, random, 56, 5);
      },
      passersBy: [
        passerBy('biplane', 40, 6),
        {
          x: 63,
          y: 2,
          frameMs: 1000,
          drift: 3,
          frames: (night) => [under(streetlit, night, sprite(BLIMP, KIT))],
        },
        passerBy('airliner', 110, 6),
        passerBy('helicopter', 180, 6),
      ],
    },
    {
      speed: 0.25,
      paint: paintStands,
      movers: [flag(109, 19, 9, AWAY), ticker(9, 45, 28)],
    },
    {
      speed: 0.5,
      paint: paintGround,
      movers: [bouncingBall(68, 92, 14, ['.WkW.', 'WWWWk', 'kWkWs', 'WWWss', '.ksk.'])],
      passersBy: passing(92, 'runner', 'dogWalker', 'hare'),
    },
    { speed: 1, paint: paintTrack },
  ],
  strip: [
    {
      speed: 0.25,
      paint: (tile, _night, random) => treeLine(tile, random, 25, 5),
    },
    {
      speed: 0.5,
      paint: paintSmallGround,
      movers: [
        flag(38, 11, 5, AWAY),
        flag(170, 11, 5, GOLD),
        ticker(95, 22, 11),
        bouncingBall(84, 37, 6, ['WW', 'Wk']),
      ],
    },
    {
      speed: 1,
      paint: (tile, night) => {
        tile
          .rect(0, 38, tile.width, 6, TRACK)
          .rect(0, 38, tile.width, 1, CHALK)
          .rect(0, 41, tile.width, 1, LANE);
        for (let x = 20; x < tile.width; x += 64)
          tile.stamp(x + 30, 35, ['.o.', '.W.', 'oor'], KIT);
        litter(tile, 30, [39, 42]);
        snowbank(tile, 37, 2);
        for (const x of [2, 80, 132, 210]) {
          if (night)
            coneOfLight(tile, {
              x,
              y: 13,
              ground: 41,
              reach: 17,
              lean: 4,
              glare: COLD,
              housing: 'panel',
            });
          floodlight(tile, night, x, 8, 39, 1);
        }
      },
    },
  ],
};
