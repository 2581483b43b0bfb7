// Play my life as data. An episode is one walk: a written year, a run of unwritten ones, or a week.
import { castIn, lastDayOf } from '@core/chapters';
import { addDays, lastDayIn, toDay, yearOf, type Day } from '@core/days';
import { movesOf, placeIn, type Move } from '@core/homes';
import type { PlaceId } from '@core/looks';
import { wordsOf } from '@core/memories';
import type { Avatar, Homes, MediaRef, Memory, Person } from '@core/records';
import { hemisphereIn } from '@core/seasons';
import type { Thread, ToldMemory, YearStory } from '@core/story/story';
import { askedFor, withActivities } from '../activities/programme';
import { avatarRole, Turns } from './company';
import type { Halt, Role } from './plan';
import { tellingOf } from './telling';

export interface Life {
  avatar: Avatar;
  homes: Omit<Homes, 'id'>;
  people: readonly Person[];
  today: Day;
  /** The device's time zone. */
  zone: string;
}

/** The scenery, which stays that of its first year for as long as the place does. */
export interface Backdrop {
  place: PlaceId;
  year: number;
}

export interface Slide extends Halt {
  card: 'title' | 'memory' | 'hello' | 'goodbye' | 'inMemory' | 'activity' | 'moving' | 'today';
  day: Day;
  avatar: Role;
  backdrop: Backdrop;
  /** Those whom its card names. */
  people: Person[];
  told?: ToldMemory;
  /** What the memory stands for, where it is the peak of a thread. */
  thread?: Thread;
  /** A greeting in a year that is only passed through. */
  isUnwritten?: boolean;
  move?: Move;
}

/** `perLetter` is reading time, some of which passes on the way to the signpost. */
const STAY_MS = {
  title: 3200,
  perLetter: 45,
  onTheWay: 1500,
  least: 3000,
  most: 16_000,
  settle: 600,
};
const RECORDING_SECONDS = { unknown: 8, most: 20 };
/** In art pixels, of which a stride covers 25 a second. So twenty unwritten years take 15 s. */
const LEGS = { firstYear: 50, year: 17, short: 16, usual: 36 };
/** In unwritten years, a cast too large for the stage takes turns this often. */
const YEARS_PER_TURN = 5;
/** A memory this short is shown whole. */
const CARD_LETTERS = 280;
/** An ending does not cheer if its episode held a sorrow, or this soon after one that was not shown. */
const QUIET_DAYS = 7;

/** What a card quotes: always the user's exact words. */
export function quotationOf({ memory, sentence }: ToldMemory): string {
  const words = wordsOf(memory).trim();
  return words.length <= CARD_LETTERS ? words : sentence;
}

/** The film, or else the voice, that a card plays. */
export const recordingOf = ({ mediaRefs }: Memory): MediaRef | undefined =>
  mediaRefs.find(({ type }) => type === 'video') ?? mediaRefs.find(({ type }) => type === 'audio');

function stayFor(told: ToldMemory): number {
  const letters = told.memory.title.length + quotationOf(told).length;
  const readingMs = Math.min(STAY_MS.most, letters * STAY_MS.perLetter - STAY_MS.onTheWay);
  const recording = recordingOf(told.memory);
  const seconds = recording ? recording.durationSec || RECORDING_SECONDS.unknown : 0;
  return Math.max(STAY_MS.least, readingMs, Math.min(RECORDING_SECONDS.most, seconds) * 1000);
}

/** Writes an episode's slides, in the order of their days. */
class Programme {
  readonly slides: Slide[] = [];
  private readonly turns = new Turns();

  constructor(private readonly life: Life) {}

  /** Nobody is named after their last day, or against the user's wish. */
  private add(card: Slide['card'], halt: Halt, ids: string[] = [], more?: Partial<Slide>): void {
    const { avatar, homes, people } = this.life;
    const day = halt.day!;
    const year = yearOf(day);
    const place = placeIn(homes, year);
    const before = this.slides.at(-1)?.backdrop;
    const named = ids
      .map((id) => people.find((person) => person.id === id)!)
      .filter((person) => !person.leftOut && (lastDayOf(person) ?? day) >= day);
    const backdrop = before?.place === place ? before : { place, year };
    this.slides.push({
      ...halt,
      card,
      day,
      people: named,
      backdrop,
      avatar: avatarRole(avatar, year),
      ...more,
    });
  }

  /** A halt before that day's greetings, or after its farewells. */
  private haltOn(day: Day, when: 'morning' | 'evening', rest: Partial<Halt>, change = false): Halt {
    const there = this.life.people.filter(
      (person) => (when === 'morning' ? person.startDate : lastDayOf(person)) !== day,
    );
    return { day, company: this.turns.on(there, day, { change }), stayMs: 0, ...rest };
  }

  private castOf(year: number): string[] {
    const { people, today } = this.life;
    return castIn(people, year).flatMap(({ id, startDate }) => (startDate <= today ? id : []));
  }

  haltsOf(story: YearStory, chosen: readonly ToldMemory[]): Halt[] {
    const { people, today } = this.life;
    const past = chosen.filter(({ memory }) => memory.date <= today);
    return tellingOf({ story, people, today }, past, this.turns);
  }

  tell(halt: Halt, more?: Partial<Slide>): void {
    const { signpost, arrivals, farewells = [], activity } = halt;
    const told = signpost?.told;
    if (told) {
      const least = halt.tone === 'heavy' ? halt.stayMs : 0;
      this.add('memory', halt, [], { ...more, told, stayMs: Math.max(least, stayFor(told)) });
    } else if (arrivals) this.add('hello', halt, arrivals, more);
    else if (activity) this.add('activity', halt);
    else {
      const isRemembered = (id: string): boolean =>
        this.life.people.some((person) => person.id === id && person.inMemory);
      this.add(farewells.every(isRemembered) ? 'inMemory' : 'goodbye', halt, farewells, more);
    }
  }

  open(day: Day): void {
    const halt = this.haltOn(day, 'morning', { stayMs: STAY_MS.title });
    this.add('title', halt, this.castOf(yearOf(day)));
  }

  /** Strides through the year's summer, and stops only to greet or to part. */
  pass(year: number): void {
    const { homes, today, zone } = this.life;
    const midsummer = toDay(year, hemisphereIn(homes, year, zone) === 'north' ? 7 : 1, 15);
    const day = midsummer < today ? midsummer : today;
    const greetings = this.haltsOf({ year, memories: [], threads: [], picks: [] }, []);
    const greet = (halt: Halt): void => this.tell(halt, { isUnwritten: true });
    greetings.filter((halt) => halt.day! <= day).forEach(greet);

    const before = this.slides.at(-1);
    const halt = this.haltOn(day, 'evening', { leg: LEGS.year }, year % YEARS_PER_TURN === 0);
    const isFirst = this.slides.every(({ card }) => card !== 'title');
    this.add('title', halt, this.castOf(year), {
      leg: isFirst ? LEGS.firstYear : LEGS.year,
      // The van has taken everyone away, and they come back on foot.
      stayMs: before?.move ? STAY_MS.settle : 0,
    });
    greetings.filter((later) => later.day! > day).forEach(greet);
  }

  /** A moving day, but only where the user stated both homes. */
  leave(year: number): void {
    const { homes, today } = this.life;
    const move = movesOf(homes).find((one) => one.year === year + 1);
    if (!move || move.year > yearOf(today)) return;
    const rest = { activity: 'movingDay', leg: LEGS.short } as const;
    this.add('moving', this.haltOn(toDay(year, 12, 31), 'evening', rest), [], { move });
  }

  end(day: Day, told: readonly ToldMemory[] = []): void {
    const since = addDays(day, -QUIET_DAYS);
    const hushed =
      this.slides.some((slide) => slide.hushed) ||
      told.some(({ tone, memory }) => tone === 'heavy' && memory.date >= since);
    this.add('today', this.haltOn(day, 'evening', { leg: LEGS.usual, stayMs: 1, hushed }));
  }
}

/** At most one activity a year: the one that the words of its weightiest memory ask for. */
function withOneActivity(halts: readonly Halt[], year: number): Halt[] {
  const lively = withActivities(halts, year);
  const [best] = lively
    .flatMap((halt, at) => {
      const before = lively[at - 1];
      const told = before?.signpost?.told;
      return told && halt.activity && halt.activity === askedFor(before) ? { halt, told } : [];
    })
    .sort((a, b) => b.told.weight - a.told.weight);
  return lively.filter((halt) => !halt.activity || halt === best?.halt);
}

interface Choice {
  /** Ids of the memories that were unticked. */
  without?: readonly string[];
  /** The year is played by itself, so it ends the show. */
  alone?: boolean;
}

export function writtenYear(life: Life, story: YearStory, choice: Choice = {}): Slide[] {
  const { year, picks, memories, threads } = story;
  const programme = new Programme(life);
  const chosen = picks.filter(({ memory }) => !choice.without?.includes(memory.id));
  programme.open(toDay(year, 1, 1));
  for (const halt of withOneActivity(programme.haltsOf(story, chosen), year)) {
    programme.tell(halt, { thread: threads.find(({ peak }) => peak === halt.signpost?.told) });
  }
  if (choice.alone || year === yearOf(life.today)) {
    programme.end(lastDayIn(year, life.today), memories);
  } else programme.leave(year);
  return programme.slides;
}

export function unwrittenYears(life: Life, years: readonly number[]): Slide[] {
  const programme = new Programme(life);
  for (const year of years) {
    programme.pass(year);
    programme.leave(year);
  }
  if (years.at(-1) === yearOf(life.today)) programme.end(life.today);
  return programme.slides;
}

/** The days from `first` to `last`, which may lie in two years, with a stop at each one's weightiest. */
export function someDays(life: Life, stories: YearStory[], first: Day, last: Day): Slide[] {
  const programme = new Programme(life);
  const told = stories.flatMap(({ memories }) => memories);
  const byWeight = [...told].sort((a, b) => a.weight - b.weight);
  const chosen = [...new Map(byWeight.map((one) => [one.memory.date, one])).values()];
  programme.open(first);
  stories
    .flatMap((story) => programme.haltsOf(story, chosen))
    .filter(({ day }) => first <= day! && day! <= last)
    .forEach((halt) => programme.tell(halt));
  programme.end(last, told);
  return programme.slides;
}

/** The years of the episode that begins with `years[index]`: that one, or all until a written one. */
export function runFrom(
  years: readonly number[],
  index: number,
  written: ReadonlySet<number>,
): number[] {
  const next = years.findIndex((year, at) => at >= index && written.has(year));
  return years.slice(index, next < 0 ? undefined : Math.max(next, index + 1));
}
