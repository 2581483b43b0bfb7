import type { Account } from '@core/api/account';
import { localDay } from '@core/days';
import { t } from '@/strings';
import { formatDay } from '@/ui/dates';

export function describePlan({ plan, trialEndsAt }: Account): string {
  return t(`plan.status.${plan}`, { date: formatDay(localDay(new Date(trialEndsAt))) });
}
