import { dayNumber, type Day } from '@core/days';
import en from '@/strings/en';

/** Read directly, because `t` would translate the whole list at every call. */
export const promptFor = (day: Day): string =>
  en.capture.prompts.at(dayNumber(day) % en.capture.prompts.length)!;
