import { countDerivedText } from '@/journal/deleteMemory';
import type { Journal } from '@/journal/Journal';
import { t } from '@/strings';
import { listOf } from '@/strings/listOf';

/** A sentence for the dialog that deletes a memory. Null if nothing drew on it. */
export async function whatGoesWith(journal: Journal, memoryId: string): Promise<string | null> {
  const { replies, summaries } = await countDerivedText(journal, memoryId);
  const things = [
    ...(replies > 0 ? [t('chat.replies', { count: replies })] : []),
    ...(summaries > 0 ? [t('chat.summary')] : []),
  ];
  return things.length > 0 ? t('chat.goesWith', { things: listOf(things) }) : null;
}
