import { dayNumber, type Day } from '@core/days';
import { t } from '@/strings';

export function promptFor(day: Day): string {
  const prompts = t('capture.prompts', { returnObjects: true });
  return prompts.at(dayNumber(day) % prompts.length)!;
}
