// What the pixel world does on each card of the tour. Everyone in it is made up.
import type { Day } from '@core/days';
import { STARTING_LOOK, type Look, type PlaceId } from '@core/looks';
import { buildMemory } from '@core/memories';
import type { Motif } from '@core/story/vocabulary';
import { arc, DEPTH, Troupe } from '@/world/activities/Troupe';
import { LANES } from '@/world/chapter/formations';
import { Performer } from '@/world/chapter/Performer';
import type { Cue, Halt, Role, Walk } from '@/world/chapter/plan';
import { planWalk } from '@/world/chapter/planWalk';
import { signpostOf } from '@/world/chapter/signposts';
import { openingX } from '@/world/places/scenery';
import { BURST, HEARTS } from '@/world/props/effects';
import * as art from './tourProps';

export const TOUR_CARDS = ['daily', 'chapters', 'capsules', 'private', 'research'] as const;
export type TourCard = (typeof TOUR_CARDS)[number];

/** Only chooses the scenery. */
export const TOUR_YEAR = 2024;

export interface TourWalk {
  place: PlaceId;
  walk: Walk;
  /** The moment that best stands for it as a still. */
  stillAt: number;
}

const person = (id: string, look: Partial<Look>): Role => ({
  id,
  name: null,
  species: 'human',
  look: { ...STARTING_LOOK, ...look },
  hat: 'none',
});
const WALKER = person('walker', {});
const FRIEND = person('friend', {
  skin: 'cocoa',
  hair: 'braids',
  hairColour: 'black',
  outfit: 'overalls',
  outfitColour: 'yellow',
});
const DOG: Role = {
  id: 'dog',
  name: null,
  species: 'dog',
  look: { shape: 'spitz', coat: 'golden' },
};

const ROW = LANES.middle;
const HANDS = ROW - 4;
const dayIn = (month: string): Day => `${TOUR_YEAR}-${month}-15`;

function walkThrough(place: PlaceId, width: number, halts: Halt[]): Walk {
  const startX = openingX(TOUR_YEAR);
  return planWalk({ avatar: WALKER, halts, width, startX, ending: 'walkOn', place });
}

function memoryAt(month: string, motif: Motif, company: Role[]): Halt {
  const day = dayIn(month);
  const memory = buildMemory({ id: day, kind: 'text', date: day, createdOn: day }, new Date(0));
  const named = company.map(({ id }) => id);
  const told = {
    memory,
    who: named,
    motif,
    tone: 'bright',
    isEvent: false,
    weight: 0,
    sentence: '',
  } as const;
  return {
    day,
    company,
    named,
    motif,
    tone: told.tone,
    signpost: signpostOf([told]),
    stayMs: 2200,
  };
}

interface Direction {
  stillAt: number;
  /** When each month after the first begins. */
  turns?: number[];
}

/** A scene before a camera that stands still, through these months. */
function onTheSpot(
  place: PlaceId,
  months: string[],
  roles: Role[],
  direct: (troupe: Troupe) => Direction,
) {
  return (width: number): TourWalk => {
    const cues: Cue[] = [];
    const actors = roles.map((role) => new Performer(role, 0));
    const troupe = new Troupe(actors, { width, ground: 'grass', cues }, 0);
    const { stillAt, turns = [] } = direct(troupe);
    const endAt = troupe.ready();
    const halts = months.map((month) => ({ day: dayIn(month), company: [], stayMs: 0 }));
    const walked = walkThrough(place, width, halts);
    const stops = walked.stops.map((stop, at) => ({ ...stop, from: turns[at - 1] ?? 0 }));
    const camera = { keys: walked.camera.keys.slice(0, 1) };
    return { place, stillAt, walk: { ...walked, stops, camera, actors, cues, endAt } };
  };
}

/** Speaks, films and types, and plants a signpost for each. */
function captureThreeDays(troupe: Troupe): Direction {
  const { avatar, middle } = troupe;
  avatar.appear(0, middle - 58, ROW);
  let stillAt = 0;
  (['voice', 'video', 'text'] as const).forEach((mode, day) => {
    const x = middle - 30 + day * 34;
    const from = avatar.go(x - 13, ROW, 'stride').time;
    const to = avatar.play(
      mode === 'text' ? 'type' : mode === 'video' ? 'raise' : 'smile',
      art.CAPTURE_MS,
    ).time;
    troupe.flash(art.bubbleOfMode(mode), [from, to], x - 5, ROW - 32);
    const sinking = [-24, -4, -4, -2, -2, 0].map((lift, step) => ({
      at: to + [0, 200, 300, 320, 900, 920][step]!,
      x,
      y: ROW - 2 + lift,
    }));
    troupe.move(art.signpostOfMode(mode), [to, Infinity], sinking, ROW - 2);
    avatar.play('plant', 1200);
    stillAt = to - 400;
  });
  avatar.play('cheer', 1800);
  return { stillAt };
}

/** Locks a letter away, waits for a year, and gets it back. */
function sealALetter(troupe: Troupe): Direction {
  const { avatar, middle } = troupe;
  const [x, chestX] = [middle - 24, middle + 18];
  const thrownAt = avatar.appear(0, x, ROW).play('hold', 1400).time;
  const lockedAt = avatar.play('throw', 800).time;
  const turns = [600, 1800, 3000, 4200].map((ms) => lockedAt + ms);
  const openedAt = avatar.until(lockedAt + 5400, 'sit').time;
  const endAt = avatar.play('cheer', 1200).play('hold', 1600).time;

  const [hands, inside] = [
    [x + 13, HANDS],
    [chestX, ROW - 4],
  ] as const;
  troupe.move(art.LETTER, [0, lockedAt], arc([thrownAt, lockedAt], hands, inside, 24), ROW + 1);
  troupe.flash(art.OPEN_CHEST, [0, lockedAt], chestX, ROW);
  troupe.flash(art.LOCKED_CHEST, [lockedAt, openedAt], chestX, ROW);
  troupe.flash(art.OPEN_CHEST, [openedAt, endAt], chestX, ROW);
  troupe.flash(BURST, [openedAt, openedAt + 400], chestX, ROW - 14);
  troupe.move(
    art.LETTER,
    [openedAt, endAt],
    arc([openedAt, openedAt + 1200], inside, hands, 36),
    ROW + 1,
  );
  return { stillAt: thrownAt - 200, turns };
}

/** Pages go up to a locked cloud, and one picture goes to one friend. */
function keepAndShare(troupe: Troupe): Direction {
  const { avatar, middle, width, people } = troupe;
  const friend = people[1]!;
  const [deskX, cloudY] = [middle - 38, ROW - 50];
  avatar
    .appear(0, middle - 16, ROW)
    .face('left')
    .play('idle', 2600)
    .face('right');
  friend.appear(1200, Math.min(width + 12, middle + 76), ROW).go(middle + 24, ROW, 'stride');
  const from = troupe.ready();
  const passedAt = avatar.play('hold', 700).time;
  const givenAt = avatar.play('throw', 800).time;
  friend.until(givenAt).play('hold', 2200);
  const endAt = avatar.play('wave', 2200).time;

  troupe.move(art.JOURNAL_DESK, [0, endAt], [{ at: 0, x: deskX, y: ROW }], ROW - 1);
  troupe.flash(art.SAFE_CLOUD, [0, endAt], deskX, cloudY);
  for (let at = 0; at < endAt; at += 1100) {
    const keys = [
      { at, x: deskX, y: ROW - 18 },
      { at: at + 1100, x: deskX, y: cloudY - 6 },
    ];
    troupe.move(art.PAGE, [at, at + 1100], keys, ROW - 2);
  }
  const path = arc([passedAt, givenAt], [avatar.x + 13, HANDS], [friend.x - 13, HANDS], 10);
  troupe.move(art.PRINT, [from, endAt], path, DEPTH.air);
  troupe.flash(HEARTS, [givenAt, endAt], friend.x, ROW - 30);
  return { stillAt: givenAt + 600 };
}

function onTheRoad(place: PlaceId, halts: Halt[]) {
  return (width: number): TourWalk => {
    const walk = walkThrough(place, width, halts);
    return { place, walk, stillAt: walk.stops[0]!.stillAt };
  };
}

export const TOUR_SCRIPTS: Record<TourCard, (width: number) => TourWalk> = {
  daily: onTheSpot('lakeCabin', ['06'], [WALKER], captureThreeDays),
  chapters: onTheRoad('cityPark', [
    memoryAt('04', 'birthday', [FRIEND, DOG]),
    memoryAt('07', 'picnic', [FRIEND, DOG]),
    memoryAt('10', 'rain', [FRIEND, DOG]),
    memoryAt('12', 'snow', [FRIEND, DOG]),
  ]),
  capsules: onTheSpot('countryside', ['04', '07', '10', '12', '04'], [WALKER], sealALetter),
  private: onTheSpot('beach', ['07'], [WALKER, FRIEND], keepAndShare),
  research: onTheRoad('campusGreen', [
    memoryAt('10', 'book', [FRIEND]),
    memoryAt('10', 'coffee', [FRIEND]),
  ]),
};
