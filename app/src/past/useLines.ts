import { z } from 'zod';
import { localDay, monthOf } from '@core/days';
import { versionOf } from '@core/journalIndex';
import type { Memory } from '@core/records';
import { editSchema, saveEdit, useEdit } from '@/journal/edits';
import { useScope, type Scope } from '@/journal/scope';
import { useJournal } from '@/journal/store';
import { useRead } from '@/journal/useRead';
import { t } from '@/strings';
import { goTo } from '@/ui/navigation';
import type { Unsaved } from '@/ui/unsaved';

const DRAFT = 'past-lines';
const draftSchema = editSchema(z.object({ lines: z.record(z.string(), z.string()) }));

interface Lines {
  /** Oldest first. Undefined while loading. */
  memories: Memory[] | undefined;
  /** By memory id. */
  lines: Record<string, string>;
  type: (id: string, line: string) => void;
  save: () => Promise<void>;
}

/** The words of the photos and videos that were placed `since` an instant, all on one screen. */
export function useLines(since: string): Lines {
  const { journal } = useScope();
  const { index, overview } = useJournal();
  const firstDay = localDay(new Date(since));
  const months = [...overview.months].flatMap(([month, { backdated }]) =>
    month >= monthOf(firstDay) || Object.keys(backdated).some((day) => day >= firstDay)
      ? month
      : [],
  );
  const memories = useRead(since, versionOf(index, ''), async () => {
    const read = await Promise.all(months.map((month) => journal.memoriesIn(month)));
    return read
      .flat()
      .filter(
        ({ createdAt, mediaRefs }) =>
          createdAt >= since && mediaRefs.some(({ source }) => source !== 'recorded'),
      );
  });
  const saved = Object.fromEntries(memories?.map(({ id, body }) => [id, body]) ?? []);
  const edit = useEdit(DRAFT, draftSchema, { lines: saved });
  const { lines } = edit.form;

  async function write(): Promise<void> {
    for (const memory of memories ?? []) {
      const body = lines[memory.id]?.trim() ?? memory.body;
      const edited = { ...memory, body, updatedAt: new Date().toISOString() };
      if (body !== memory.body) await saveEdit(journal, 'memory', memory, edited);
    }
  }

  return {
    memories: edit.isReady ? memories : undefined,
    lines,
    type: (id, line) => edit.change({ lines: { ...lines, [id]: line } }),
    save: async () => (memories && edit.isChanged ? edit.save(write) : undefined),
  };
}

export async function unsavedLines({ drafts, journal }: Scope): Promise<Unsaved | null> {
  const kept = await drafts.read(DRAFT, draftSchema);
  for (const [id, detail] of Object.entries(kept?.lines ?? {})) {
    const memory = detail !== kept?.base?.lines?.[id] && (await journal.memory(id));
    if (!memory || memory.body === detail.trim()) continue;
    const open = (): void => goTo('Past', { step: 'photos' });
    return { icon: 'image-text', title: t('home.unsaved.lines'), detail, open };
  }
  return null;
}
