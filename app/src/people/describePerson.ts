import { lastDayOf } from '@core/chapters';
import { yearOf } from '@core/days';
import type { Person } from '@core/records';
import { t } from '@/strings';

/** Such as "Dog · 2021 to 2023". */
export function describePerson(person: Person): string {
  const facts = { kind: t(`people.kinds.${person.kind}`), start: yearOf(person.startDate) };
  const lastDay = lastDayOf(person);
  if (!lastDay) return t('people.since', facts);
  const end = yearOf(lastDay);
  return end === facts.start ? t('people.oneYear', facts) : t('people.span', { ...facts, end });
}
