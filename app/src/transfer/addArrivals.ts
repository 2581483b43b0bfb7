// Stores what an import brings, by the rules of core/transfer/placeArrival.ts.
import { dequal } from 'dequal/lite';
import { groupByFile, type Entry } from '@core/entries';
import type { MediaRef, Memory } from '@core/records';
import { refsOf, type Arrival } from '@core/transfer/archiveLayout';
import { placeArrival, type Placement } from '@core/transfer/placeArrival';
import { removeUnusedMedia } from '@/journal/deleteMemory';
import { revised, type Journal } from '@/journal/Journal';
import { locateOnDevice } from '@/journal/localMedia';
import { mediaPath } from '@/journal/mediaPaths';
import { writeMediaFile } from '@/platform/storage/mediaFiles';
import { t } from '@/strings';
import { confirm } from '@/ui/messages';
import type { ImportReport } from './importReport';
import { copyPieces, type Work } from './work';

export interface Import {
  journal: Journal;
  report: ImportReport;
  work: Work;
}

/** The content of one of an arrival's `files`, if the import has it. */
export type OpenFile = (path: string) => Promise<AsyncIterable<Uint8Array> | undefined>;

/** Also for a memory that the journal has, whose files may be gone. */
async function bringMedia(
  { files }: Arrival,
  { outcome, value, mediaRefs }: Placement,
  openFile: OpenFile,
  { journal, report, work }: Import,
): Promise<void> {
  const lacking: MediaRef['type'][] = [];
  for (const [at, ref] of mediaRefs.entries()) {
    await work.pause();
    const isWanted = refsOf(value).some(({ id }) => id === ref.id);
    if (!isWanted || (await locateOnDevice(journal, ref)).uri) continue;
    const pieces = files && (await openFile(files[at]!));
    const write = (paced: AsyncIterable<Uint8Array>): Promise<void> =>
      writeMediaFile(mediaPath(journal, ref), ref.mimeType, paced);
    if (pieces ? !(await copyPieces(pieces, write, work)) : outcome !== 'known')
      lacking.push(ref.type);
  }
  if (lacking.length > 0) report.lacking((value as Memory).date, lacking);
}

/** Undefined where the journal's entry stays as it is. */
function entryFor(
  arrival: Arrival,
  placed: Placement,
  before: Entry | undefined,
): Entry | undefined {
  const { outcome, value, imported } = placed;
  if (!value) return undefined;
  const letter = before?.letter ?? arrival.letter;
  if (outcome !== 'known')
    return { ...revised(arrival.type, value.id, value, before), letter, imported };
  const isSame = letter === before!.letter && dequal(imported, before!.imported);
  return isSame ? undefined : { ...before!, letter, imported };
}

/** One write, for arrivals that fall in one file. Resolves with those that the user has to choose about. */
async function addToFile(
  file: string,
  arrivals: Arrival[],
  openFile: OpenFile,
  into: Import,
): Promise<Arrival[]> {
  const { journal, report, work } = into;
  // Media first, so that no memory is ever stored without its files.
  const withMedia = arrivals.filter(({ value }) => refsOf(value).length > 0);
  const before = new Map(
    (withMedia.length > 0 ? await journal.entriesIn(file) : []).map((entry) => [entry.id, entry]),
  );
  for (const arrival of withMedia)
    await bringMedia(arrival, placeArrival(arrival, before), openFile, into);
  await work.pause();

  const placements: Placement[] = [];
  const dropped: MediaRef[] = [];
  let held: Map<string, Entry> | undefined;
  await journal.editMany(arrivals, (arrival, stored) => {
    held ??= new Map(stored);
    const placed = placeArrival(arrival, held);
    placements.push(placed);
    const old = held.get(placed.value?.id ?? '');
    const entry = placed.outcome === 'disputed' ? undefined : entryFor(arrival, placed, old);
    if (!entry) return [];
    const needed = refsOf(entry.value).map(({ id }) => id);
    dropped.push(...refsOf(old?.value).filter(({ id }) => !needed.includes(id)));
    held.set(entry.id, entry);
    return entry;
  });
  if (arrivals[0]!.type === 'memory')
    for (const { outcome } of placements) report.counts[outcome]++;
  await removeUnusedMedia(journal, dropped);
  return arrivals.filter((_, at) => placements[at]!.outcome === 'disputed');
}

/** Resolves with the arrivals that were left for `settleDisputes`. */
export async function addArrivals(
  arrivals: Arrival[],
  openFile: OpenFile,
  into: Import,
): Promise<Arrival[]> {
  const disputed: Arrival[] = [];
  for (const [file, inFile] of groupByFile(arrivals, (arrival) => arrival))
    disputed.push(...(await addToFile(file, inFile, openFile, into)));
  return disputed;
}

export const hasMemories = (journal: Journal): boolean =>
  Object.keys(journal.index).some((file) => file.startsWith('month-'));

/** A journal has one avatar, one list of homes and one of each person, so these can only replace them. */
export async function settleDisputes(
  disputed: Arrival[],
  mustAsk: boolean,
  { journal, work }: Import,
): Promise<void> {
  if (disputed.length === 0) return;
  const names = disputed.map(({ type, value }) =>
    'name' in value
      ? value.name
      : t(type === 'avatar' ? 'transfer.yourAvatar' : 'transfer.yourPlaces'),
  );
  const question = {
    title: t('transfer.looksQuestion'),
    message: t('transfer.looksMessage', { names: names.join(', ') }),
    action: t('transfer.looksAction'),
  };
  await work.pause();
  const isAboutPeople = disputed.some(({ type }) => type === 'person');
  if ((mustAsk || isAboutPeople) && !(await confirm(question))) return;
  await journal.editMany(disputed, (arrival, stored) => {
    const placed = placeArrival(arrival, stored);
    return entryFor(arrival, placed, stored.get(placed.value!.id)) ?? [];
  });
}
