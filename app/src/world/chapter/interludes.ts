// An activity that the user asks for in the middle of a walk.
import { castBetween } from '@core/chapters';
import type { Person } from '@core/records';
import { Turns } from './company';
import type { ActivityName, Halt, Role, Walk } from './plan';
import { stopAt } from './readings';

/** Those on stage, and as many more as there is room for from among the people of that day. */
export function companyAt(walk: Walk, time: number, people: readonly Person[]): Role[] {
  const { day, company, farewells = [] } = stopAt(walk, time);
  const staying = castBetween(people, day, day).filter(({ id }) => !farewells.includes(id));
  const turns = new Turns();
  turns.on(
    staying.filter(({ id }) => company.some((role) => role.id === id)),
    day,
  );
  return turns.on(staying, day);
}

export function interludeAt(
  walk: Walk,
  time: number,
  activity: ActivityName,
  people: readonly Person[],
): Halt {
  return {
    day: stopAt(walk, time).day,
    company: companyAt(walk, time, people),
    activity,
    stayMs: 0,
  };
}
