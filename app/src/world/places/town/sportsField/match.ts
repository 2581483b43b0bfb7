// The players. `f` is skin, `a` hair, `j` a shirt and its socks, and `n` shorts.
import type { Season } from '@core/seasons';
import { ramp, type Colour } from '../../../pixels/colour';
import { Pixels } from '../../../pixels/Pixels';
import type { Mover } from '../../place';
import { contactShade } from '../../terrain/daylight';
import { flipbook, paintFrames, rowsOf } from '../../terrain/drawing';
import { under } from '../../terrain/lights';
import type { Tile } from '../../Tile';
import { FLOODLIT } from './floodlights';
import { CLUB, HAIR, SKINS } from './paints';

const POSES = {
  // The ball is struck, and then awaited.
  striker: `
    ......aaaa..|....aaaa....
    .....aaaaaa.|...aaaaaa...
    .....fffaaa.|...fffaaa...
    .....kfkffa.|...kfkffa...
    .....fffff..|...fffff....
    ..ffjjjjjj..|....jjjjjf..
    .....jjjJjff|..fjjjjJ.f..
    ....jjjjJ...|....jjjJ....
    kjfnnnnn....|....nnnn....
    kjf.nnnn....|....nnnnf...
    ......ff....|....f...jjk.
    ......jj....|....j.....k.
    .....kkk....|...kk.......`,
  keeper: `
    ..........WW.|.............
    ...aaaa...WW.|.............
    ..aaaaaa.jj..|.............
    ..aaffff.j.WW|....aaaa.....
    ..afkfkfjjjWW|...aaaaaa....
    ...fffffjj...|...aaffff....
    ...jjjjjj....|...afkfkf....
    ..Jjjjj......|....fffff....
    ..Jjjj.......|.WWjjjjjjjWW.
    .nnnn........|.WW.Jjjj..WW.
    fnnn.........|....Jjjj.....
    j.f..........|....nnnn.....
    k.j..........|...nn..nn....
    .kk..........|...f....f....
    .............|...j....j....
    .............|..kk....kk...`,
  runner: `
    ..aaaa....|..aaaa....
    .aaaaaa...|.aaaaaa...
    .fffaaa...|.fffaaa...
    .kfkffa...|.kfkffa...
    .fffff....|.fffff....
    f.jjjjjf..|..jjjj....
    .fjjjJ.f..|.fjjjJf...
    ..jjjJ....|..jjjJ....
    ..nnnn....|..nnnn....
    .fnnnnf...|..nnnn....
    .j....jjk.|...ffjk...
    kk......k.|...j......
    ..........|..kk......`,
  caller: `
    f.aaaa..
    faaaaaa.
    jfffaaa.
    jkfkffa.
    jfffff..
    .jjjjjj.
    ..jjjJf.
    ..jjjJf.
    ..nnnn..
    ..nnnn..
    ..f..f..
    ..j..j..
    .kk.kk..`,
};

const KITS = {
  home: [CLUB.y, CLUB.b],
  away: [CLUB.r, CLUB.W],
  keeper: [0xf070c0, CLUB.k],
  referee: [0x485070, CLUB.k],
} as const;

function outlined(figure: Pixels, colour: Colour): Pixels {
  const ink = figure.recoloured(() => colour);
  const framed = new Pixels(figure.width + 2, figure.height + 1);
  return framed.draw(0, 1, ink).draw(2, 1, ink).draw(1, 0, ink).draw(1, 1, figure);
}

function footballer(pose: keyof typeof POSES, kit: keyof typeof KITS, looks: number): Pixels[] {
  const [j, n] = KITS[kit];
  const palette = {
    ...CLUB,
    j,
    n,
    J: ramp(j).shade,
    f: SKINS[looks % 3]!,
    a: HAIR[(looks + 1) % 3]!,
  };
  return flipbook(POSES[pose], palette).map((frame) => outlined(frame, CLUB.k));
}

const BYSTANDERS = [
  { x: 107, foot: 77, pose: 'caller', kit: 'home' },
  { x: 140, foot: 82, pose: 'caller', kit: 'referee' },
  { x: 162, foot: 77, pose: 'striker', kit: 'away' },
  { x: 184, foot: 85, pose: 'runner', kit: 'home' },
  { x: 206, foot: 81, pose: 'keeper', kit: 'keeper', turned: true },
] as const;

const STRIKER = { x: 66, foot: 84 };
const KEEPER = { x: 30, foot: 80 };
const DEFENDER = { x: 89, foot: 82 };

/** Those who are away from the ball, and everyone's shadow. */
export function paintPlayers(tile: Tile): void {
  for (const { x, foot } of [STRIKER, KEEPER, DEFENDER, ...BYSTANDERS])
    contactShade(tile, x + 6, foot, 5);
  BYSTANDERS.forEach((player, looks) => {
    const figure = footballer(player.pose, player.kit, looks).at(-1)!;
    const facing = 'turned' in player ? figure.mirrored() : figure;
    tile.draw(player.x, player.foot - figure.height + 1, under(FLOODLIT, tile.night, facing));
  });
}

const BEAT_MS = 170;

/** `beats` names a frame for each beat of the loop. */
function playing(
  { x, foot }: { x: number; foot: number },
  frames: () => Pixels[],
  beats: string,
): Mover {
  return {
    x,
    y: foot - frames()[0]!.height + 1,
    frameMs: BEAT_MS,
    frames: (night) => {
      const lit = frames().map((frame) => under(FLOODLIT, night, frame));
      return [...beats].map((beat) => lit[Number(beat)]!);
    },
  };
}

const BALL = rowsOf('..kkk.. .kWWWk. kWkkWWk kWkkWkk ksWWWWk .kkskk. ..kkk..');
/** A shot, and the keeper's punch that loops it back to the striker's boot. */
const FLIGHT = [
  [11, 8],
  [4, 8],
  [8, 2],
  [14, 0],
  [19, 3],
  [22, 11],
  [23, 20],
  [17, 13],
] as const;

/** Winter's ball is orange. */
const ballPaints = (season: Season): Record<string, Colour> => ({
  k: CLUB.k,
  s: CLUB.s,
  W: season === 'winter' ? CLUB.o : CLUB.W,
});

export const SHOT_AT_GOAL: Mover[] = [
  playing(KEEPER, () => footballer('keeper', 'keeper', 1), '00011111'),
  playing(STRIKER, () => footballer('striker', 'home', 2), '00111100'),
  playing(DEFENDER, () => footballer('runner', 'away', 0), '01'),
  {
    x: 38,
    y: 55,
    frameMs: BEAT_MS,
    frames: (night, season) =>
      paintFrames(FLIGHT.length, 30, 27, (frame, step) => {
        const [x, y] = FLIGHT[step]!;
        frame.stamp(x, y, BALL, ballPaints(season));
      }).map((frame) => under(FLOODLIT, night, frame)),
  },
];

/** On the strip, one player runs the length of the pitch with the ball. */
export const dribbler = (x: number, foot: number): Mover => ({
  ...playing(
    { x, foot },
    () =>
      footballer('runner', 'home', 0).map((figure, step) =>
        new Pixels(20, figure.height).draw(8, 0, figure).stamp(1 - step, 7 - step, BALL, CLUB),
      ),
    '01',
  ),
  drift: -8,
});
