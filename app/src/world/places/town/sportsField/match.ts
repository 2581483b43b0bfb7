// A penalty, which the keeper saves every time.
import type { Pixels } from '../../../pixels/Pixels';
import type { Mover } from '../../place';
import { contactShade } from '../../terrain/daylight';
import { paintFrames, rowsOf } from '../../terrain/drawing';
import { under } from '../../terrain/lights';
import type { Tile } from '../../Tile';
import { FLOODLIT } from './floodlights';
import { FIGURE, footballer, POSES, type Player } from './footballers';
import { CLUB } from './paints';

interface Placed extends Player {
  x: number;
  foot: number;
}
type PoseName = keyof typeof POSES;

const STRIKER: Placed = { x: 75, foot: 85, kit: 'home', looks: 1 };
const KEEPER: Placed = { x: 130, foot: 73, kit: 'keeper', looks: 0, turned: true };
const REFEREE: Placed = { x: 194, foot: 82, kit: 'referee', looks: 0, turned: true };

const cornerOf = ({ x, foot }: Placed): [number, number] => [
  x - FIGURE.width / 2,
  foot - FIGURE.height + 2,
];

/** The referee, and everyone's shadow. */
export function paintPlayers(tile: Tile): void {
  for (const { x, foot } of [STRIKER, KEEPER, REFEREE]) contactShade(tile, x, foot, 7);
  tile.draw(...cornerOf(REFEREE), under(FLOODLIT, tile.night, footballer(REFEREE, POSES.point)));
}

const BEAT_MS = 170;

/** `beats` numbers one of the `poses` for each beat of the loop. */
function playing(player: Placed, poses: readonly PoseName[], beats: string): Mover {
  const [x, y] = cornerOf(player);
  let drawn: Pixels[] | undefined;
  return {
    x,
    y,
    frameMs: BEAT_MS,
    frames: (night): Pixels[] => {
      drawn ??= poses.map((pose) => footballer(player, POSES[pose]));
      const frames = drawn.map((figure) => under(FLOODLIT, night, figure));
      return [...beats].map((beat) => frames[Number(beat)]!);
    },
  };
}

const BALL = rowsOf('..kkk.. .kWWWk. kWkkWWk kWkkWik ksWWWWk .kisWk. ..kkk..');
/** The shot, and the keeper's punch that loops it back to the striker's boot. */
const FLIGHT = [
  [22, 7],
  [23, 3],
  [17, 0],
  [11, 3],
  [7, 12],
  [4, 27],
  [2, 24],
  [1, 27],
] as const;

export const SHOT_AT_GOAL: Mover[] = [
  playing(KEEPER, ['dive', 'spring', 'ready'], '00012221'),
  playing(STRIKER, ['strike', 'runUp', 'windUp'], '00011122'),
  {
    x: 81,
    y: 52,
    frameMs: BEAT_MS,
    frames: (night, season) =>
      paintFrames(FLIGHT.length, 32, 34, (frame, step) => {
        const [x, y] = FLIGHT[step]!;
        // Winter's ball is orange.
        frame.stamp(x, y, BALL, season === 'winter' ? { ...CLUB, W: CLUB.o } : CLUB);
      }).map((frame) => under(FLOODLIT, night, frame)),
  },
];
