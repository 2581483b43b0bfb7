// Who walks beside the avatar. The stage holds only so many, so a large cast takes turns.
import { ageIn } from '@core/ages';
import { castBetween, isPet } from '@core/chapters';
import { yearOf, type Day } from '@core/days';
import { hatIn } from '@core/hats';
import type { Avatar, Person } from '@core/records';
import type { Role } from './plan';

export const ROOM = { people: 5, pets: 2 } as const;
/** A memory that names a crowd fills a second row. */
const ROWS = 2;

export const isHuman = ({ species }: Role): boolean => species === 'human';
export const isBaby = (role: Role): boolean => role.species === 'human' && role.age === 'baby';

export function avatarRole(avatar: Avatar, year: number): Role {
  const { id, look } = avatar;
  return {
    id,
    name: null,
    species: 'human',
    look,
    hat: hatIn(avatar, year),
    age: ageIn(avatar, year),
  };
}

export function roleOf(person: Person, year: number): Role {
  const { id, name } = person;
  return person.kind === 'dog' || person.kind === 'cat'
    ? { id, name, species: person.kind, look: person.look }
    : { id, name, species: 'human', look: person.look, hat: 'none', age: ageIn(person, year) };
}

/** Splits people and pets into as few companies as the stage has room for. */
export function inCompanies(all: readonly Person[]): Person[][] {
  const [people, pets] = [all.filter((person) => !isPet(person)), all.filter(isPet)];
  const length = Math.ceil(Math.max(people.length / ROOM.people, pets.length / ROOM.pets));
  return Array.from({ length }, (_, turn) => [
    ...people.slice(turn * ROOM.people, (turn + 1) * ROOM.people),
    ...pets.slice(turn * ROOM.pets, (turn + 1) * ROOM.pets),
  ]);
}

interface Call {
  /** Ids of those who must be there. */
  wanted?: readonly string[];
  /** Whether those who have waited longest come in. Otherwise the company stays as it is. */
  change?: boolean;
}

export class Turns {
  private readonly lastSeen = new Map<string, number>();
  private turn = 0;

  hasWalked = ({ id }: Person): boolean => this.lastSeen.has(id);

  /** The company from among those of `people` whose dates include the day. */
  on(people: readonly Person[], day: Day, { wanted = [], change = false }: Call = {}): Role[] {
    const present = castBetween(people, day, day);
    const seenAt = ({ id }: Person): number => this.lastSeen.get(id) ?? -1;
    const choose = (candidates: Person[], room: number): Person[] => {
      const called = candidates.filter(({ id }) => wanted.includes(id)).slice(0, ROWS * room);
      const partner = candidates.filter(({ kind }) => kind === 'partner').slice(0, 1);
      const others = [...candidates].sort((a, b) => (change ? 1 : -1) * (seenAt(a) - seenAt(b)));
      const chosen = [...new Set([...called, ...partner, ...others])].slice(
        0,
        Math.max(room, called.length),
      );
      return candidates.filter((person) => chosen.includes(person));
    };
    const humans = present.filter((person) => !isPet(person));
    const company = [...choose(humans, ROOM.people), ...choose(present.filter(isPet), ROOM.pets)];
    for (const { id } of company) this.lastSeen.set(id, this.turn);
    this.turn++;
    return company.map((person) => roleOf(person, yearOf(day)));
  }
}
