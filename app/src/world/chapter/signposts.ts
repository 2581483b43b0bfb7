import { wordsOf } from '@core/memories';
import type { Memory } from '@core/records';
import type { ToldMemory } from '@core/story/story';
import { excerpt } from '@core/text';
import type { SignpostKind } from '../motifs/emblems/kinds';
import type { Signpost } from './plan';

const CAPTION_LENGTH = 280;

export function signpostKindOf({ kind, mediaRefs }: Memory): SignpostKind {
  const visual = mediaRefs.find(({ type }) => type !== 'audio');
  if (kind !== 'text' || !visual) return kind;
  return visual.type === 'photo' ? 'photo' : 'video';
}

export function signpostOf(all: readonly ToldMemory[]): Signpost {
  // A run that is only walked past does not put a sorrow on show.
  const lighter = all.filter(({ tone }) => tone !== 'heavy');
  const told = (lighter.length > 0 ? lighter : all).reduce((best, one) =>
    one.weight > best.weight ? one : best,
  );
  const kind = all.length > 1 ? 'group' : signpostKindOf(told.memory);
  return { kind, memories: all.map(({ memory }) => memory), told };
}

/** A memory as short as a Daily 20 is read out whole, and a longer one by its carrying sentence. */
export function captionOf({ memory, sentence }: ToldMemory): string {
  const words = wordsOf(memory);
  const whole = excerpt(words, CAPTION_LENGTH);
  const isWhole = !whole.endsWith('…') || words.length <= CAPTION_LENGTH;
  return isWhole ? whole : excerpt(sentence || words, CAPTION_LENGTH);
}
