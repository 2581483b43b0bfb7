import { dayOfMonth, monthOf } from '@core/days';
import type { Memory } from '@core/records';
import { excerpt } from '@core/text';
import { t } from '@/strings';
import { formatShortDay } from '@/ui/dates';
import type { Signpost } from '@/world/chapter/plan';
import { captionOf } from '@/world/chapter/signposts';
import { leadOf } from '@/world/stage/signposts';

const LABEL_LENGTH = 70;

/** "Mar 4", or "Mar 4–9 · 6 memories". */
export function signpostHeading({ memories }: Signpost): string {
  const [first, last] = [memories[0]!.date, memories.at(-1)!.date];
  const from = formatShortDay(first);
  const to = monthOf(first) === monthOf(last) ? dayOfMonth(last) : formatShortDay(last);
  const days = first === last ? from : t('life.days', { from, to });
  if (memories.length === 1) return days;
  return t('life.group', { days, memories: t('common.memories', { count: memories.length }) });
}

export function contentsOf({ mediaRefs }: Memory): string {
  const [first] = mediaRefs;
  if (!first) return t('common.song');
  if (first.type !== 'photo') return t(first.type === 'audio' ? 'common.voice' : 'common.video');
  return t('common.photos', { count: mediaRefs.filter(({ type }) => type === 'photo').length });
}

/** What a signpost's caption says, under its title. */
export function signpostWords(signpost: Signpost): string {
  const memory = leadOf(signpost);
  return (signpost.told && captionOf(signpost.told)) || (memory.title ? '' : contentsOf(memory));
}

export function signpostLabel(signpost: Signpost): string {
  const words = excerpt(leadOf(signpost).title || signpostWords(signpost), LABEL_LENGTH);
  return t('life.signpost', { heading: signpostHeading(signpost), words });
}
