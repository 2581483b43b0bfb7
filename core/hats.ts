import type { Hat } from './looks';
import type { Avatar } from './records';

/** A hat carries on into later years until another, or `none`, is chosen. */
export function hatIn(avatar: Pick<Avatar, 'hatsByYear'>, year: number): Hat {
  const chosenYears = Object.keys(avatar.hatsByYear).map(Number);
  const latest = Math.max(...chosenYears.filter((chosen) => chosen <= year));
  return avatar.hatsByYear[latest] ?? 'none';
}
