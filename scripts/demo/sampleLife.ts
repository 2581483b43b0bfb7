import type { BackupRecord } from '@core/api/backup';
import { addDays, yearOf, type Day } from '@core/days';
import { STARTING_LOOK, type Hat, type Look } from '@core/looks';
import { buildMemory, memoryIdFor } from '@core/memories';
import type { Avatar, Homes, MediaRef, Memory, Person } from '@core/records';
import { SAMPLE_WEEK, SAMPLE_YEARS } from './sampleDays';

const HATS: Hat[] = ['graduation', 'beret', 'headphones', 'straw', 'flowers', 'beanie'];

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
      ...since('mum', 'Mum', 0, '01-01'),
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
    { ...since('moth', 'Moth', 2, '03-22'), kind: 'cat', look: { shape: 'fluffy', coat: 'grey' } },
    {
      ...since('biscuit', 'Biscuit', 3, '06-12'),
      kind: 'dog',
      look: { shape: 'retriever', coat: 'golden' },
    },
  ];
}

function sampleMemory(date: Day, body: string, pictured = false): Memory {
  const picture: MediaRef = {
    id: `sample-${date}`,
    source: 'copied',
    type: 'photo',
    mimeType: 'image/png',
    localId: null,
    installId: null,
    cloudKey: null,
    durationSec: null,
  };
  return buildMemory(
    {
      id: memoryIdFor(date, `sample-${date}`),
      kind: 'text',
      date,
      createdOn: date,
      body,
      mediaRefs: pictured ? [picture] : [],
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
    rows.map((row) =>
      sampleMemory(`${first + yearsIn}-${row.slice(0, 5)}`, row.slice(6).trim(), row[5] === '*'),
    ),
  );
  return {
    avatar: {
      id: 'avatar',
      look: dressed({ extras: ['backpack'] }),
      hatsByYear: Object.fromEntries(HATS.map((hat, yearsIn) => [first + yearsIn, hat])),
    },
    homes: {
      id: 'homes',
      currentPlace: 'lakeCabin',
      residences: [
        { id: 'campus', place: 'campusGreen', startYear: first, endYear: first },
        { id: 'city', place: 'city', startYear: first + 1, endYear: first + 2 },
        { id: 'beach', place: 'beach', startYear: first + 3, endYear: first + 4 },
        { id: 'cabin', place: 'lakeCabin', startYear: first + 5, endYear: null },
      ],
    },
    people: samplePeople(first),
    memories: [
      ...earlier,
      ...SAMPLE_WEEK.map((body, at) => sampleMemory(addDays(today, -1 - at), body)),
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
