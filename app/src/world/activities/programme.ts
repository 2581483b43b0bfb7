// Which activities start by themselves, and where.
import type { Motif } from '@core/story/vocabulary';
import { isHuman, ROOM } from '../chapter/company';
import type { ActivityName, Halt, Role } from '../chapter/plan';
import { canDo } from './catalogue';

const AFTER_MOTIF: Partial<Record<Motif, ActivityName>> = {
  picnic: 'picnic',
  camping: 'campfireNap',
  wedding: 'danceParty',
  music: 'danceParty',
  birthday: 'congaLine',
  festival: 'congaLine',
  graduation: 'groupPhoto',
  newJob: 'highFives',
  exam: 'highFives',
  ballGame: 'theWave',
  games: 'tag',
  newPet: 'fetch',
  garden: 'butterflies',
};
/** These suit any day on which they were written about. The others need a bright one. */
const UNCEREMONIOUS: readonly ActivityName[] = ['picnic', 'campfireNap', 'fetch', 'butterflies'];
/** These say nothing about what happened, so they may fill a stretch that asks for none. */
const PASTIMES: readonly ActivityName[] = [
  'highFives',
  'fetch',
  'groupPhoto',
  'tag',
  'butterflies',
  'theWave',
];
const STOPS_BETWEEN = 5;
/** The first comes early, since few people watch a whole year. */
const STOPS_BEFORE_FIRST = 3;

export function askedFor({ motif, tone, company }: Halt): ActivityName | undefined {
  const activity = motif ? AFTER_MOTIF[motif] : undefined;
  const suits = activity && (tone === 'bright' || UNCEREMONIOUS.includes(activity));
  return suits && canDo(activity, company) ? activity : undefined;
}

/** A memory that names a crowd brings more than an activity has places for. */
function withRoomToPlay(company: readonly Role[]): Role[] {
  const players = [
    ...company.filter(isHuman).slice(0, ROOM.people),
    ...company.filter((role) => !isHuman(role)).slice(0, ROOM.pets),
  ];
  return company.filter((role) => players.includes(role));
}

/** Adds each activity at most once, after a stop with no heavy memory near it. */
export function withActivities(halts: readonly Halt[], year: number): Halt[] {
  const isFree = (halt: Halt): boolean =>
    (halt.stayMs > 0 || !!halt.arrivals) && !halt.hushed && halt.tone !== 'heavy' && !halt.weather;
  const free = halts.filter((halt, index) => isFree(halt) && halts[index + 1]?.tone !== 'heavy');
  const after = new Map<ActivityName, Halt>();
  for (const halt of free) {
    const activity = askedFor(halt);
    if (activity && !after.has(activity)) after.set(activity, halt);
  }

  const busy = new Map([...after].map(([activity, halt]) => [halt, activity]));
  let wait = Math.min(STOPS_BEFORE_FIRST, free.length);
  free.forEach((halt, index) => {
    if (busy.has(halt)) wait = STOPS_BETWEEN;
    else if (--wait <= 0 && !busy.has(free[index + 1]!)) {
      const open = PASTIMES.filter(
        (activity) => canDo(activity, halt.company) && !after.has(activity),
      );
      const pastime = open[year % open.length];
      if (!pastime) return;
      after.set(pastime, halt);
      busy.set(halt, pastime);
      wait = STOPS_BETWEEN;
    }
  });

  return halts.flatMap((halt) => {
    const activity = busy.get(halt);
    if (!activity) return halt;
    return [halt, { day: halt.day, company: withRoomToPlay(halt.company), activity, stayMs: 0 }];
  });
}
