import { dayNumber, type Day } from '@core/days';
import strings from '@/strings/capture.json';

/** Read directly, because `t` would translate the whole list at every call. */
export const promptFor = (day: Day): string =>
  strings.prompts.at(dayNumber(day) % strings.prompts.length)!;
