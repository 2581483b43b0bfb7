import { useEffect, useMemo } from 'react';
import { sourceHashOf } from '@core/chat/excerpts';
import type { YearStory } from '@core/story/story';
import { useAccount } from '@/journal/account';
import { perScope, useScope, type Scope } from '@/journal/scope';
import { useJournal } from '@/journal/store';
import { useRead } from '@/journal/useRead';
import { newId } from '@/platform/ids';
import { logged } from '@/platform/log';
import { useConnection } from '@/platform/server/connection';
import { callRelay, eraseIfSourceIsGone, hasModel, readRecap } from './relay';

/** A year that is only swiped past is not sent. */
const VIEWED_AFTER_MS = 600;
const underWayIn = perScope(() => new Set<string>());

async function writeSummary(scope: Scope, year: number): Promise<void> {
  const { journal } = scope;
  // Without a model no summary can come, so the year's words stay here.
  if (!(await hasModel(scope))) return;
  const recap = await readRecap(scope, year);
  const reply = await callRelay(scope, '/ai/summary', recap);
  if (!reply?.text) return;
  await journal.batch(async () => {
    for (const old of await journal.all('summary'))
      if (old.year === year) await journal.remove('summary', old.id);
    await journal.put('summary', {
      text: reply.text,
      sourceIds: reply.sourceIds,
      id: `${year}-${newId()}`,
      year,
      sourceHash: sourceHashOf(recap.memories),
      generatedAt: new Date().toISOString(),
    });
    await eraseIfSourceIsGone(journal, reply.sourceIds);
  });
}

/** The year's AI summary while it is current. A stale one is hidden, since it may quote what is gone. */
export function useAiSummary(
  year: number,
  story: YearStory | undefined,
  viewed: boolean,
): string | null {
  const scope = useScope();
  const allowed = useAccount(({ aiConsent, plan }) => aiConsent && plan !== 'lapsed');
  const online = useConnection((connection) => connection.online);
  const version = useJournal((state) => state.index.summaries?.stamp);
  const stored = useRead(String(year), version, async (journal) =>
    (await journal.all('summary')).filter((summary) => summary.year === year),
  );
  const needsHash = allowed || Boolean(stored?.length);
  const hash = useMemo(
    () => (needsHash && story ? sourceHashOf(story.memories) : null),
    [needsHash, story],
  );
  const text = stored?.find(({ sourceHash }) => sourceHash === hash)?.text ?? null;
  const wanted = viewed && allowed && online && stored !== undefined && text === null;

  useEffect(() => {
    if (!wanted || hash === null) return;
    const underWay = underWayIn(scope);
    const job = `${year}:${hash}`;
    const timer = setTimeout(async () => {
      if (underWay.has(job)) return;
      underWay.add(job);
      // The recap stays in its place, and the next viewing tries again.
      await writeSummary(scope, year).catch(logged('summarise a year'));
      underWay.delete(job);
    }, VIEWED_AFTER_MS);
    return () => clearTimeout(timer);
  }, [scope, wanted, hash, year]);
  return text;
}
