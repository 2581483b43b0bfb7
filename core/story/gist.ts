// Weighs a text's clues into one motif and one tone.
import { withoutAsides } from './asides';
import { cluesIn, hasForeignSentence, lexiconFor, type Clue } from './clues';
import type { Cue } from './lexicon';
import { LIFE_EVENTS, type Motif, type Tone } from './vocabulary';
import { EASY_LENGTH, lengthOf, ONE_SUBJECT, type Sentence } from './words';

export interface Gist {
  motif: Motif | null;
  tone: Tone;
  /** It tells of a life event on the day, and not only around one. */
  isEvent: boolean;
  /** The sentence that says most, if any does. */
  carrying: number | undefined;
}

type Points = Partial<Record<Cue['kind'], number>>;
const MOTIF_POINTS: Points = { event: 5, sure: 2, hint: 1 };
const HEAVY_POINTS: Points = { grave: 8, sad: 2, tears: 2, low: 1 };
const BRIGHT_POINTS: Points = { glad: 2, pleasant: 1 };
const ENOUGH = 2;
/** In sentences. */
const OPENING = 2;

const TEARS_OF_JOY: (Motif | null)[] = ['wedding', 'baby', 'graduation'];
const FESTIVE: Motif[] = ['wedding', 'birthday', 'graduation', 'newPet', 'love', 'festival'];
const HAPPY_EVENTS: Motif[] = [...FESTIVE, 'baby', 'newJob'];
export const SOMBRE: Motif[] = ['loss', 'parting', 'quarrel', 'illness'];
/** Neither a treat nor a party, so they can stand beside a heavy memory. */
const SOBER: Motif[] = [
  'work',
  'exam',
  'moving',
  'flight',
  'train',
  'sleep',
  'walk',
  'hug',
  'rain',
  'snow',
  'storm',
];
/** Part of most days, so nearly any other motif says more. */
const BACKDROPS: Motif[] = ['meal', 'sun', 'pet'];
/** Where a day has several motifs, these say more about it, or less. */
const EMPHASIS: Partial<Record<Motif, number>> = {
  ...{ loss: 2, wedding: 1.6, birthday: 1.6, graduation: 1.6, picnic: 1.5, camping: 1.4 },
  ...{ snow: 1.3, storm: 1.3, festival: 1.2, walk: 0.95, work: 0.8, sleep: 0.9, rain: 0.9 },
};

function heavinessOf({ cue, standing }: Clue): number {
  // "Not happy" and "no birthday this year" lean the other way.
  if (standing === 'denied') return cue.kind === 'glad' ? 1.5 : Math.min(0.5, brightnessOf(cue));
  if (!cue.motif) return HEAVY_POINTS[cue.kind] ?? 0;
  if (!SOMBRE.includes(cue.motif) || cue.kind === 'hint') return 0;
  return cue.motif === 'illness' && cue.kind === 'sure' ? 0.9 : MOTIF_POINTS[cue.kind]!;
}

function brightnessOf({ kind, motif }: Cue): number {
  if (!motif) return BRIGHT_POINTS[kind] ?? 0;
  if (kind === 'hint' || SOMBRE.includes(motif) || SOBER.includes(motif)) return 0;
  return FESTIVE.includes(motif) || (kind === 'event' && HAPPY_EVENTS.includes(motif)) ? 2 : 1;
}

/** What a long memory opens with is more likely its subject than what it mentions later. */
const sayOf = ({ sentence }: Clue, isLong: boolean): number =>
  isLong && sentence < OPENING ? 2 : 1;

/** The first of those that are worth most, if any is worth anything. */
function worthiest<T>(
  scores: Map<T, number>,
  worthOf: (score: number, key: T) => number,
): T | undefined {
  let best: T | undefined;
  let most = 0;
  scores.forEach((score, key) => {
    const worth = worthOf(score, key);
    if (worth <= most) return;
    best = key;
    most = worth;
  });
  return best;
}

function likeliestMotif(clues: Clue[], enough: number): Motif | null {
  const scores = new Map<Motif, number>();
  const isLong = enough > MOTIF_POINTS.event!;
  for (const clue of clues) {
    const { motif, kind } = clue.cue;
    if (!motif || (isLong && kind === 'hint')) continue;
    // The writer's own life event is the subject, however late the entry comes to it.
    const least = kind === 'event' && LIFE_EVENTS.includes(motif) ? enough : 0;
    const points = Math.max(least, MOTIF_POINTS[kind]! * sayOf(clue, isLong));
    scores.set(motif, (scores.get(motif) ?? 0) + points);
  }
  const worth = (score: number, motif: Motif): number =>
    score < enough ? 0 : BACKDROPS.includes(motif) ? score / 4 : score * (EMPHASIS[motif] ?? 1);
  return worthiest(scores, worth) ?? null;
}

function carryingSentence(
  sentences: readonly Sentence[],
  clues: Clue[],
  motif: Motif | null,
  tone: Tone,
): number | undefined {
  const scores = new Map<number, number>();
  for (const clue of clues) {
    const { cue, sentence } = clue;
    const feeling =
      tone === 'heavy' ? heavinessOf(clue) : tone === 'bright' ? brightnessOf(cue) : 0;
    const subject =
      cue.kind === 'milestone' ? 4 : cue.motif === motif ? MOTIF_POINTS[cue.kind]! : 0;
    if (subject + feeling > 0)
      scores.set(sentence, (scores.get(sentence) ?? 0) + subject + feeling / 10);
  }
  return worthiest(
    scores,
    (score, at) => score * Math.min(1, EASY_LENGTH / sentences[at]!.text.length) ** 0.5,
  );
}

const suitsHeavy = ({ cue: { motif } }: Clue): boolean =>
  !motif || SOMBRE.includes(motif) || SOBER.includes(motif);

interface Feelings {
  heaviness: number;
  brightness: number;
  /** The part of the brightness that would do by itself. */
  gladness: number;
  isGrave: boolean;
}

function feelingsIn(clues: Clue[], likeliest: Motif | null): Feelings {
  const feelings = { heaviness: 0, brightness: 0, gladness: 0, isGrave: likeliest === 'loss' };
  let hasPastime = false;
  for (const clue of clues) {
    const { cue, standing } = clue;
    if (cue.kind !== 'tears' || !TEARS_OF_JOY.includes(likeliest))
      feelings.heaviness += heavinessOf(clue);
    if (standing !== 'holds') continue;
    const brightness = brightnessOf(cue);
    // Pastimes alone, however many, do not say that the day was a good one.
    const isPastime = !!cue.motif && brightness === 1;
    if (!isPastime || !hasPastime) feelings.brightness += brightness;
    hasPastime ||= isPastime;
    if (brightness >= ENOUGH) feelings.gladness += ENOUGH;
    feelings.isGrave ||= cue.kind === 'grave';
  }
  return feelings;
}

export function gistOf(sentences: readonly Sentence[]): Gist {
  const lexicon = lexiconFor(sentences);
  // A long entry touches on many things, so each has to be said more plainly.
  const length = lengthOf(sentences);
  const found = cluesIn(sentences, lexicon);
  const clues = length > ONE_SUBJECT ? withoutAsides(found, sentences) : found;
  const holding = clues.filter(({ standing }) => standing === 'holds');
  const enough = Math.max(ENOUGH, length / 30);
  const enoughForMotif = Math.min(9, Math.max(ENOUGH, length / 40));

  const likeliest = likeliestMotif(holding, enoughForMotif);
  const { heaviness, brightness, gladness, isGrave } = feelingsIn(clues, likeliest);

  let tone: Tone = 'plain';
  if (isGrave || (heaviness >= enough && heaviness > gladness)) tone = 'heavy';
  else if (heaviness === 0 && brightness >= Math.min(8, enough)) {
    if (!lexicon || !hasForeignSentence(sentences, lexicon)) tone = 'bright';
  }

  const fitting = tone === 'heavy' ? holding.filter(suitsHeavy) : holding;
  const motif = tone === 'heavy' ? likeliestMotif(fitting, enoughForMotif) : likeliest;
  const isEvent = fitting.some(
    ({ cue }) => cue.kind === 'milestone' || (cue.kind === 'event' && cue.motif === motif),
  );
  return { motif, tone, isEvent, carrying: carryingSentence(sentences, fitting, motif, tone) };
}
