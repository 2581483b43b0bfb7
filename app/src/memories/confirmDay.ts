import { yearOf, type Day } from '@core/days';
import { doubtAbout } from '@core/plausible';
import type { Scope } from '@/journal/scope';
import { useClock } from '@/platform/clock';
import { t } from '@/strings';
import { formatDay } from '@/ui/dates';
import { confirm } from '@/ui/messages';

/** Whether to save a memory under `day`. It asks only where the year or the clock looks wrong. */
export async function confirmDay({ contents, account }: Scope, day: Day): Promise<boolean> {
  const { today } = useClock.getState();
  const doubt = doubtAbout(day, today, {
    months: [...contents.getState().overview.months.keys()],
    joined: account.getState().createdAt.slice(0, 10),
  });
  if (!doubt) return true;
  return confirm({
    title: t('memories.doubt.title', { year: yearOf(day) }),
    message: t(`memories.doubt.${doubt}`, {
      today: formatDay(today),
      years: (yearOf(today) - yearOf(day)).toLocaleString('en-US'),
    }),
    action: t('memories.doubt.keep', { year: yearOf(day) }),
  });
}
