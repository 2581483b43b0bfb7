import { dayNumber, monthOf } from '@core/days';
import type { Abode } from '@core/homes';
import { mostOftenWith, type Recap, type RecapLine } from '@core/recap/recap';
import type { Topic } from '@core/recap/topics';
import type { Memory } from '@core/records';
import { gistOf } from '@core/story/gist';
import type { Thread } from '@core/story/story';
import type { Motif, Tone } from '@core/story/vocabulary';
import { parse } from '@core/story/words';
import { t } from '@/strings';
import { listOf } from '@/strings/listOf';
import { formatShortDay, formatShortMonth } from '@/ui/dates';

const NAMES_LISTED = 6;

export interface LineWords {
  key: string;
  when: string;
  text: string;
  memoryId: string;
  motif: Motif | null;
  tone: Tone;
}

export interface RecapWords {
  /** "2023: Biscuit, and goodbye to Grandpa Joe", or the year alone. */
  title: string;
  headline: string | null;
  lines: LineWords[];
  /** Where the user lived, and who was there most. */
  closing: string[];
}

export function namesOf(people: readonly { name: string }[]): string {
  const names = people.map(({ name }) => name);
  const others = names.length - NAMES_LISTED;
  return listOf(
    others > 1 ? [...names.slice(0, NAMES_LISTED), t('summary.others', { count: others })] : names,
  );
}

const nameOfHome = ({ name, place }: Abode): string =>
  name || t('summary.the', { place: t(`places.names.${place}`).toLowerCase() });

function describeTopic(topic: Topic, isAlone: boolean): string {
  switch (topic.kind) {
    case 'farewell':
      return t('summary.farewell', { name: topic.name });
    case 'arrival':
      return isAlone ? t('summary.arrival', { name: topic.name }) : topic.name;
    case 'thread':
      return topic.name;
    case 'words':
      return t('common.quoted', { text: topic.name });
    case 'motif':
      return t(`summary.topics.${topic.motif}`);
    case 'move':
      return t('summary.moveTo', { to: nameOfHome(topic.move.to) });
  }
}

function headlineOf(recap: Recap): string | null {
  const { topics, memories } = recap;
  const parts = topics.map((topic) => describeTopic(topic, topics.length === 1));
  const company = mostOftenWith(recap);
  let headline = listOf(parts);
  // Without the comma, "a move to the city and Ada" is a move to both.
  if (parts.length > 1 && topics.some(({ kind }) => kind === 'farewell' || kind === 'move'))
    headline = t('summary.andThen', { some: parts.slice(0, -1).join(', '), last: parts.at(-1)! });
  if (!headline && company.length > 0)
    headline = t('summary.daysWith', { names: namesOf(company) });
  if (!headline && memories.length > 0) headline = t('common.memories', { count: memories.length });
  return headline.replace(/^\p{Ll}(?!\p{Lu})/u, (first) => first.toUpperCase()) || null;
}

function describeWordless({ kind, mediaRefs }: Memory): string {
  const count = mediaRefs.filter(({ type }) => type === 'photo').length;
  if (kind === 'video' || kind === 'voice') return t(`summary.wordless.${kind}`);
  return count > 0 ? t('summary.wordless.photos', { count }) : t('summary.wordless.other');
}

function spanOf({ from, to }: Thread): string {
  if (monthOf(from) === monthOf(to)) return formatShortMonth(from);
  return t('summary.span', { from: formatShortMonth(from), to: formatShortMonth(to) });
}

/** Whether `other` runs through most of a thread's weeks. */
function covers(other: Thread, thread: Thread): boolean {
  const [from, to] = [dayNumber(thread.from), dayNumber(thread.to)];
  const shared = Math.min(to, dayNumber(other.to)) - Math.max(from, dayNumber(other.from));
  return shared >= ((to - from) * 2) / 3;
}

function describeLine({ told, thread }: RecapLine, { lines }: Recap): LineWords {
  const { memory, motif, tone, sentence } = told;
  const line = { key: memory.id, memoryId: memory.id, motif, tone };
  if (!thread) {
    const text = sentence ? t('common.quoted', { text: sentence }) : describeWordless(memory);
    return { ...line, when: formatShortDay(memory.date), text };
  }
  const isOutdone = lines.some(
    ({ thread: other }) => other && other.strength > thread.strength && covers(other, thread),
  );
  const word = thread.word.replace(/^(my|our) /, `${t('summary.your')} `);
  const text = t(isOutdone ? 'summary.wroteOften' : 'summary.wroteMost', {
    word,
    count: thread.days,
  });
  return { ...line, motif: gistOf(parse(thread.word)).motif ?? motif, when: spanOf(thread), text };
}

export function describeHome({ move, home }: Recap): string | null {
  if (move) {
    const [from, to] = [nameOfHome(move.from), nameOfHome(move.to)];
    return t('summary.moved', { from, to });
  }
  if (!home) return null;
  const { name, place } = home;
  return t('summary.lived', {
    at: name ? t('summary.atNamed', { name }) : t(`summary.at.${place}`),
  });
}

export function describeCompany(recap: Recap): string | null {
  const most = mostOftenWith(recap);
  if (most.length > 0) return t('summary.mostOften', { names: namesOf(most) });
  const everyone = recap.company.map(({ person }) => person);
  return everyone.length > 0 ? t('summary.with', { names: namesOf(everyone) }) : null;
}

export function recapWords(recap: Recap, ownHeadline?: string): RecapWords {
  const { year, lines, move } = recap;
  const headline = ownHeadline || headlineOf(recap);
  // Staying put is news only in a year that has nothing else to tell.
  const home = move || lines.length === 0 ? describeHome(recap) : null;
  return {
    title: headline ? t('summary.title', { year, headline }) : String(year),
    headline,
    lines: lines.map((line) => describeLine(line, recap)),
    closing: [home, describeCompany(recap)].filter((sentence) => sentence !== null),
  };
}

/** All that stands under the title, a line each. An AI summary takes the dated lines' place. */
export const bodyOf = ({ lines, closing }: RecapWords, aiText: string | null = null): string[] => [
  ...(aiText ? [aiText] : lines.map(({ when, text }) => t('summary.line', { when, text }))),
  ...closing,
];
