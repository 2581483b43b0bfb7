import type { BackupRecord } from '@core/api/backup';
import { addDays, yearOf, type Day } from '@core/days';
import { STARTING_LOOK, type Hat, type Look, type PlaceId } from '@core/looks';
import { buildMemory, kindOf, memoryIdFor } from '@core/memories';
import type { Avatar, Homes, MediaRef, Memory, Person, Residence } from '@core/records';
import { MARKS, SAMPLE_FORTNIGHT, SAMPLE_YEARS } from './sampleDays';

/** Years count from the first written one. Those before it have only homes, people and hats. */
const UNWRITTEN_YEARS = 14;
const HATS: [yearsIn: number, hat: Hat][] = [
  [-UNWRITTEN_YEARS, 'party'],
  [-12, 'cowboy'],
  [-9, 'wizard'],
  [-6, 'cap'],
  [-2, 'none'],
  [0, 'graduation'],
  [1, 'beret'],
  [2, 'headphones'],
  [3, 'straw'],
  [4, 'flowers'],
  [5, 'beanie'],
];

const MEDIA = {
  photo: { source: 'copied', type: 'photo', mimeType: 'image/png', durationSec: null },
  film: { source: 'recorded', type: 'video', mimeType: 'video/webm', durationSec: 6 },
  voice: { source: 'recorded', type: 'audio', mimeType: 'audio/mpeg', durationSec: 4.2 },
} as const;

const dressed = (parts: Partial<Look>): Look => ({ ...STARTING_LOOK, ...parts });

function samplePeople(first: number): Person[] {
  const since = (
    id: string,
    name: string,
    yearsIn: number,
    day: string,
  ): Omit<Person, 'kind' | 'look'> => ({
    id,
    name,
    startDate: `${first + yearsIn}-${day}`,
    endDate: null,
    ended: false,
  });
  return [
    {
      ...since('mum', 'Mum', -UNWRITTEN_YEARS, '01-01'),
      kind: 'family',
      look: dressed({
        hair: 'bun',
        hairColour: 'grey',
        outfit: 'sweater',
        outfitColour: 'purple',
        glasses: 'round',
      }),
    },
    {
      ...since('joe', 'Grandpa Joe', -UNWRITTEN_YEARS, '01-01'),
      otherNames: ['Grandpa'],
      endDate: `${first + 2}-10-09`,
      ended: true,
      inMemory: true,
      kind: 'family',
      look: dressed({
        hair: 'bald',
        hairColour: 'white',
        outfit: 'jacket',
        outfitColour: 'orange',
        glasses: 'halfRim',
        extras: ['beard'],
      }),
    },
    {
      ...since('kit', 'Kit', -11, '09-03'),
      endDate: `${first - 7}-07-20`,
      ended: true,
      birthYear: first - 21,
      kind: 'friend',
      look: dressed({ skin: 'sand', hair: 'spiky', outfit: 'stripes', outfitColour: 'red' }),
    },
    {
      ...since('jo', 'Jo', 0, '03-20'),
      kind: 'friend',
      look: dressed({
        skin: 'rose',
        hair: 'wavy',
        hairColour: 'ginger',
        outfit: 'overalls',
        outfitColour: 'green',
        extras: ['freckles'],
      }),
    },
    {
      ...since('ravi', 'Ravi', 1, '02-04'),
      endDate: `${first + 2}-12-18`,
      ended: true,
      kind: 'coworker',
      look: dressed({
        skin: 'bronze',
        hair: 'sidePart',
        hairColour: 'black',
        outfit: 'suit',
        outfitColour: 'blue',
        extras: ['beard'],
      }),
    },
    {
      ...since('ada', 'Ada', 1, '07-06'),
      kind: 'partner',
      look: dressed({
        skin: 'cocoa',
        hair: 'puffs',
        hairColour: 'black',
        outfit: 'dress',
        outfitColour: 'yellow',
        extras: ['earrings'],
      }),
    },
    {
      ...since('wren', 'Wren', 5, '09-21'),
      birthYear: first + 5,
      kind: 'family',
      look: dressed({ skin: 'chestnut', hair: 'curly', hairColour: 'black', outfitColour: 'pink' }),
    },
    { ...since('moth', 'Moth', 2, '03-22'), kind: 'cat', look: { shape: 'fluffy', coat: 'grey' } },
    {
      ...since('biscuit', 'Biscuit', 3, '06-12'),
      kind: 'dog',
      look: { shape: 'retriever', coat: 'golden' },
    },
  ];
}

function sampleMemory(date: Day, words: string, marks = ''): Memory {
  const has = (mark: keyof typeof MARKS): boolean => marks.includes(MARKS[mark]);
  const id = `sample-${date}`;
  const mediaRefs = (['photo', 'film', 'voice'] as const).filter(has).map((name): MediaRef => ({
    ...MEDIA[name],
    id,
    localId: null,
    installId: null,
    cloudKey: null,
  }));
  return buildMemory(
    {
      id: memoryIdFor(date, id),
      kind: kindOf(mediaRefs),
      date,
      createdOn: date,
      ...(has('voice') ? { transcript: words } : { body: words }),
      ...(has('film') && { transcript: '' }),
      ...(has('star') && { starred: true }),
      ...(has('leftOut') && { leftOut: true }),
      mediaRefs,
    },
    new Date(`${date}T12:00:00Z`),
  );
}

export interface SampleLife {
  avatar: Avatar;
  homes: Homes;
  people: Person[];
  memories: Memory[];
}

export function sampleLife(today: Day): SampleLife {
  const first = yearOf(today) - SAMPLE_YEARS.length;
  const earlier = SAMPLE_YEARS.flatMap((rows, yearsIn) =>
    rows.map((row) => {
      const [, day, marks, words] = /^(\d\d-\d\d)(\S*) (.+)$/.exec(row)!;
      return sampleMemory(`${first + yearsIn}-${day}`, words!, marks);
    }),
  );
  const home = (place: PlaceId, from: number, to?: number): Residence => ({
    id: place,
    place,
    startYear: first + from,
    endYear: to === undefined ? null : first + to,
    confirmed: true,
  });
  return {
    avatar: {
      id: 'avatar',
      look: dressed({ extras: ['backpack'] }),
      hatsByYear: Object.fromEntries(HATS.map(([yearsIn, hat]) => [first + yearsIn, hat])),
      birthYear: first - 21,
    },
    homes: {
      id: 'homes',
      currentPlace: 'lakeCabin',
      residences: [
        home('countryside', -UNWRITTEN_YEARS, -3),
        home('campusGreen', -2, 0),
        home('city', 1, 2),
        home('beach', 3, 4),
        home('lakeCabin', 5),
      ],
    },
    people: samplePeople(first),
    memories: [
      ...earlier,
      ...SAMPLE_FORTNIGHT.map((body, at) => sampleMemory(addDays(today, -1 - at), body)),
    ],
  };
}

export function recordsOf({ avatar, homes, people, memories }: SampleLife): BackupRecord[] {
  const as =
    (type: BackupRecord['type']) =>
    (data: NonNullable<BackupRecord['data']>): BackupRecord => ({ type, id: data.id, data });
  return [
    as('avatar')(avatar),
    as('homes')(homes),
    ...people.map(as('person')),
    ...memories.map(as('memory')),
  ];
}
