export const AGES = ['baby', 'child', 'grown'] as const;
export type Age = (typeof AGES)[number];

const FIRST_YEAR_AS = { child: 2, grown: 13 };

/** Someone whose year of birth is not known is grown. */
export function ageIn({ birthYear }: { birthYear?: number | null }, year: number): Age {
  const years = birthYear ? year - birthYear : Infinity;
  if (years >= FIRST_YEAR_AS.grown) return 'grown';
  return years >= FIRST_YEAR_AS.child ? 'child' : 'baby';
}
