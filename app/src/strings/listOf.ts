import { t } from '.';

/** "Ada, Jo and Sam". Hermes has no `Intl.ListFormat`. */
export function listOf(items: readonly string[]): string {
  if (items.length < 2) return items.join('');
  return t('summary.and', { some: items.slice(0, -1).join(', '), last: items.at(-1)! });
}
