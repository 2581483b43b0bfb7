// What lies behind the action, so that the action reads, and those who look on.
import { isHuman } from '../chapter/company';
import type { Performer } from '../chapter/Performer';
import type { Pose, Span } from '../chapter/plan';
import { STAGE } from '../places/place';
import { DUSK, HAZE } from '../props/veils';
import { DEPTH, type Troupe } from './Troupe';

const DUSK_FALL_MS = 700;

/** Pales the land behind the players' heads, so that they stand out against any place. */
export function haze(troupe: Troupe, span: Span): void {
  const isBuilt = troupe.ground === 'paving' || troupe.ground === 'floor';
  for (const { art, foot } of HAZE[isBuilt ? 'built' : 'open'])
    troupe.set(art, span, [0, foot], DEPTH.veil);
}

/** Brings the place's own night down on it, for whatever gives its own light. */
export function dusk(troupe: Troupe, span: Span): void {
  troupe.move(DUSK, span, [{ at: span[0], x: 0, y: STAGE.height - 1 }], DEPTH.veil, DUSK_FALL_MS);
}

type Mood = 'watch' | 'point' | 'cheer' | 'laugh';

/** Onlookers take the standing poses in turn, so that neighbours differ. */
const REACTIONS: Record<Mood, { standing: Pose[]; seated: Pose; pet: Pose }> = {
  watch: { standing: ['idle', 'clap'], seated: 'sit', pet: 'sit' },
  point: { standing: ['pointUp', 'clap'], seated: 'sitPoint', pet: 'sit' },
  cheer: { standing: ['hooray', 'cheer'], seated: 'sitClap', pet: 'beg' },
  laugh: { standing: ['giggle', 'clap'], seated: 'sitClap', pet: 'beg' },
};

/** Onlookers where they are, some of them sitting on the ground. */
export class Audience {
  constructor(
    private readonly standing: readonly Performer[],
    private readonly seated: readonly Performer[],
  ) {}

  /** Keeps everyone in `mood` until `time`, turned to the column `x`. */
  react(mood: Mood, time: number, x: number): void {
    const { standing, seated, pet } = REACTIONS[mood];
    this.standing.forEach((one, rank) =>
      one.faceTowards(x).until(time, standing[rank % standing.length]),
    );
    for (const one of this.seated) one.faceTowards(x).until(time, isHuman(one.role) ? seated : pet);
  }
}
