// Who walks beside the avatar. The stage holds only so many, so a large cast takes turns.
import { ageIn } from '@core/ages';
import { isPet } from '@core/chapters';
import { hatIn } from '@core/hats';
import type { Avatar, Person } from '@core/records';
import type { Role } from './plan';

export const ROOM = { people: 5, pets: 2 } as const;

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

function roleOf(person: Person): Role {
  const { id, name } = person;
  return person.kind === 'dog' || person.kind === 'cat'
    ? { id, name, species: person.kind, look: person.look }
    : { id, name, species: 'human', look: person.look, hat: 'none' };
}

export class Turns {
  private readonly lastSeen = new Map<string, number>();
  private turn = 0;

  hasWalked = ({ id }: Person): boolean => this.lastSeen.has(id);

  /** The company from among `present`. On a `change`, those who have waited longest come in. */
  next(present: readonly Person[], change: boolean): Role[] {
    const seenAt = ({ id }: Person): number => this.lastSeen.get(id) ?? -1;
    const choose = (candidates: Person[], room: number): Person[] => {
      const partner = candidates.filter(({ kind }) => kind === 'partner').slice(0, 1);
      const others = candidates.filter((person) => person !== partner[0]);
      others.sort((a, b) => (change ? seenAt(a) - seenAt(b) : seenAt(b) - seenAt(a)));
      const chosen = [...partner, ...others].slice(0, room);
      return candidates.filter((person) => chosen.includes(person));
    };
    const people = present.filter((person) => !isPet(person));
    const company = [...choose(people, ROOM.people), ...choose(present.filter(isPet), ROOM.pets)];
    for (const { id } of company) this.lastSeen.set(id, this.turn);
    this.turn++;
    return company.map(roleOf);
  }
}
