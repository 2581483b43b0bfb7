// What lies behind the action, so that the action reads.
import { isBaby, isHuman } from '../chapter/company';
import type { Performer } from '../chapter/Performer';
import type { Facing, Pose, Span } from '../chapter/plan';
import { STAGE } from '../places/place';
import { parkBench } from '../props/park';
import { DUSK, HAZE } from '../props/veils';
import { DEPTH, row, type Troupe } from './Troupe';

/** Feet dangle over the ground, which lifts every face clear of the players in front. */
const BENCH = { foot: 97, dangling: 93, seat: 89, spacing: 22, widest: 116 };

const DUSK_FALL_MS = 700;

const hasLongLegs = ({ role }: Performer): boolean => isHuman(role) && !isBaby(role);

/** Pales the land behind the players' heads, so that they stand out against any place. */
export function haze(troupe: Troupe, span: Span): void {
  for (const { art, foot } of HAZE) troupe.set(art, span, [0, foot], DEPTH.veil);
}

/** Brings evening down on the land and sky, for whatever gives its own light. */
export function dusk(troupe: Troupe, span: Span): void {
  troupe.move(DUSK, span, [{ at: span[0], x: 0, y: STAGE.height - 1 }], DEPTH.veil, DUSK_FALL_MS);
}

export const screenOff = (troupe: Troupe, from: number, to: number): void =>
  haze(troupe, [from, to]);
export const makeGarden = screenOff;

/** Onlookers side by side on a bench, as near to `centre` as there is room for. */
export class Gallery {
  private readonly width: number;
  private readonly centre: number;

  constructor(
    private readonly troupe: Troupe,
    private readonly onlookers: readonly Performer[],
    centre: number,
    facing?: Facing,
  ) {
    const spacing = Math.min(BENCH.spacing, Math.floor(BENCH.widest / onlookers.length));
    this.width = onlookers.length * spacing + 8;
    const room = Math.max(0, (BENCH.widest + 8 - this.width) >> 1);
    this.centre = Math.max(-room, Math.min(room, centre));
    const marks = row(onlookers.length, spacing, 0, troupe.middle + this.centre);
    // The small sit at the ends, where no raised arm hides them.
    const small = onlookers.filter((onlooker) => !hasLongLegs(onlooker));
    const tall = onlookers.filter(hasLongLegs).sort((a, b) => a.x - b.x);
    [...small.slice(1), ...tall, ...small.slice(0, 1)].forEach((onlooker, rank) => {
      onlooker.goByLane(marks[rank]![0], hasLongLegs(onlooker) ? BENCH.dangling : BENCH.seat);
      if (facing) onlooker.face(facing);
      else onlooker.faceTowards(troupe.middle + (hasLongLegs(onlooker) ? this.centre + 1 : 0));
    });
  }

  private hold(time: number, pose: Pose): void {
    for (const onlooker of this.onlookers)
      onlooker.until(time, isHuman(onlooker.role) ? pose : 'sit');
  }

  cheer([from, to]: Span): void {
    this.hold(from, 'watch');
    this.hold(to, 'root');
  }

  /** Keeps everyone seated to the end of `span`, through which the bench stands. */
  close([from, to]: Span): void {
    this.hold(to, 'watch');
    if (this.onlookers.length === 0) return;
    this.troupe.set(
      parkBench(this.width),
      [from, to + 300],
      [this.centre, BENCH.foot],
      DEPTH.backdrop,
    );
  }
}
