// How much each memory says about its year, and which few say most together.
import { dayNumber } from '../days';
import type { Memory } from '../records';
import type { ToldMemory } from './story';
import type { Motif, Tone } from './vocabulary';
import { EASY_LENGTH, ONE_SUBJECT } from './words';

export const WEIGHT = { star: 100, lifeEvent: 6, firstOrLastMention: 3, rarity: 2.5 };

const EVENTS: Partial<Record<Motif, number>> = {
  loss: 9,
  baby: 9,
  wedding: 9,
  graduation: 8,
  newJob: 7,
};
const OCCASIONS: (Motif | null)[] = [
  ...(['wedding', 'baby', 'birthday', 'graduation', 'newJob', 'moving', 'newPet', 'love'] as const),
  ...(['festival', 'flight', 'roadTrip', 'camping', 'loss', 'parting', 'exam'] as const),
];
const FEELING: Record<Tone, number> = { bright: 0.5, plain: 0, heavy: 1 };
/** More life events of one kind than this in a year are other people's news. */
const OWN_EVENTS = 3;
const NEARBY_DAYS = 10;

export interface Evidence {
  /** In words. */
  length: number;
  rarity: number;
  /** How many memories of the year tell of such a life event. Zero if this one does not. */
  likeEvents: number;
  /** How many have its motif. */
  likeMotifs: number;
}

const mediaWeightOf = ({ mediaRefs }: Memory): number =>
  mediaRefs.length === 0 ? 0 : mediaRefs.every(({ type }) => type === 'audio') ? 0.5 : 1.5;

export function weightOf(
  { memory, motif, tone, who, sentence }: ToldMemory,
  evidence: Evidence,
): number {
  const { length, rarity, likeEvents, likeMotifs } = evidence;
  const event =
    likeEvents > 0
      ? ((motif && EVENTS[motif]) ?? WEIGHT.lifeEvent) * Math.min(1, OWN_EVENTS / likeEvents) ** 0.5
      : 0;
  const subject = motif ? (OCCASIONS.includes(motif) ? 2 : 0.6) / Math.sqrt(likeMotifs) : 0;
  const company = who.length === 0 ? 0 : event > 0 ? 1 : 0.2;
  const focus =
    (Math.min(1, ONE_SUBJECT / length) * Math.min(1, EASY_LENGTH / sentence.length)) ** 0.3;
  return (
    (memory.starred ? WEIGHT.star : 0) +
    (Math.max(event, subject) + FEELING[tone] + company) * focus +
    mediaWeightOf(memory) +
    rarity * WEIGHT.rarity
  );
}

export const threadWeightOf = (strength: number): number => 1.5 * Math.log2(1 + strength / 2);

/** What is left of a memory's weight beside one that is told already. */
function shareBeside(one: ToldMemory, other: ToldMemory, daysApart: number): number {
  const isNear = daysApart <= NEARBY_DAYS;
  if (one.sentence && one.sentence === other.sentence) return 0.1;
  if (one.motif && one.motif === other.motif) return isNear ? 0.4 : 0.8;
  return isNear && one.weight < WEIGHT.lifeEvent ? 0.7 : 1;
}

/** Weightiest first, but a week or a subject that has had its turn makes room for others. */
export function weightiest(told: readonly ToldMemory[], most: number): ToldMemory[] {
  const waiting = told.map((one) => ({ one, day: dayNumber(one.memory.date), share: 1 }));
  const worth = ({ one, share }: (typeof waiting)[number]): number =>
    one.memory.starred ? one.weight : one.weight * share;
  const chosen: ToldMemory[] = [];
  while (chosen.length < most && waiting.length > 0) {
    const best = waiting.reduce((a, b) => (worth(b) > worth(a) ? b : a));
    waiting.splice(waiting.indexOf(best), 1);
    chosen.push(best.one);
    for (const other of waiting) {
      const share = shareBeside(other.one, best.one, Math.abs(other.day - best.day));
      other.share = Math.min(other.share, share);
    }
  }
  return chosen;
}

const PICKS = { fewest: 3, most: 8 };

/** Every star, then more for a fuller or more eventful year, up to eight. In the order given. */
export function picksOf(told: readonly ToldMemory[]): ToldMemory[] {
  const eventful = told.filter(({ weight }) => weight >= WEIGHT.lifeEvent).length;
  const wanted = Math.max(PICKS.fewest, eventful + 1, Math.ceil(Math.log2(told.length + 1)));
  const chosen = new Set(weightiest(told, Math.min(PICKS.most, wanted)));
  return told.filter((one) => one.memory.starred || chosen.has(one));
}
