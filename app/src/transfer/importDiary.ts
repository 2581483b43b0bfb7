// Another journal's entries: one text file, or those in a zip with its media beside them.
import type { Day } from '@core/days';
import { LIMITS } from '@core/limits';
import type { FindFile } from '@core/transfer/dayOne';
import { readDiary, type DateQuestion } from '@core/transfer/readDiary';
import { Refusal, type Source } from '@core/transfer/rows';
import type { DateOrder } from '@core/transfer/writtenDates';
import { t } from '@/strings';
import { formatDay } from '@/ui/dates';
import { ask } from '@/ui/messages';
import { addArrivals, type Import } from './addArrivals';
import { withScratch } from './leftovers';
import { Sorter } from './Sorter';
import { partOf, Stopped, type Work } from './work';
import type { ZipEntry } from './zip';

const TEXT_FILE = /\.(jsonl?|csv|tsv)$/i;

async function askOrder({ written, choices }: DateQuestion): Promise<DateOrder> {
  const byDay = new Map<Day, DateOrder>(
    choices.map(({ day, order }) => [day, order] as const).reverse(),
  );
  const order = await ask<DateOrder | null>({
    title: t('transfer.orderQuestion', { written }),
    message: t('transfer.orderMessage'),
    choices: [
      { label: t('common.cancel'), answer: null },
      ...[...byDay].reverse().map(([day, answer]) => ({ label: formatDay(day), answer })),
    ],
  });
  if (!order) throw new Stopped();
  return order;
}

/** Reports how far into the file the furthest reading has come. */
function withProgress(source: Source, work: Work): Source {
  let furthest = 0;
  return {
    size: source.size,
    async *pieces() {
      let done = 0;
      for await (const piece of source.pieces()) {
        yield piece;
        furthest = Math.max(furthest, (done += piece.length));
        work.progress(furthest / source.size);
      }
    },
  };
}

/** Nothing is stored until every text has been read, so a refusal leaves the journal as it was. */
function importTexts(
  texts: (Source & { path?: string })[],
  media: ReadonlyMap<string, ZipEntry>,
  into: Import,
): Promise<void> {
  const { journal, report, work } = into;
  const byName = new Map(
    [...media.keys()].map((path) => [path.replace(/^.*\/|\.\w*$/g, '').toLowerCase(), path]),
  );
  const findFile: FindFile = (name) => (name ? byName.get(name.toLowerCase()) : undefined);
  const around = { now: new Date(), findFile, askOrder, pause: work.pause };
  const readShare = media.size > 0 ? 0.1 : 0.5;

  return withScratch(journal, async (scratch) => {
    const sorter = new Sorter(scratch, work);
    const refused = new Map<string | undefined, Refusal>();
    let rowCount = 0;
    for (const [at, text] of texts.entries()) {
      const reading = partOf(
        work,
        (readShare * at) / texts.length,
        (readShare * (at + 1)) / texts.length,
      );
      try {
        for await (const findings of readDiary(withProgress(text, reading), around)) {
          rowCount += findings.length;
          for (const finding of findings) report.note(finding, text.path);
          await sorter.add(
            findings.flatMap((finding) => ('arrival' in finding ? finding.arrival : [])),
          );
        }
      } catch (error) {
        if (!(error instanceof Refusal) || texts.length === 1) throw error;
        if (error.kind !== 'noEntries' && error.kind !== 'empty') refused.set(text.path, error);
      }
    }
    if (rowCount === 0) throw [...refused.values()][0] ?? new Refusal('noEntries');
    for (const [path, { kind }] of refused) report.unreadFile(path!, t(`transfer.refusal.${kind}`));

    for await (const { arrivals, share } of sorter.byFile()) {
      await addArrivals(arrivals, async (path) => media.get(path)?.pieces(), into);
      partOf(work, readShare, 1).progress(share);
    }
  });
}

export const importDiary = (file: Source, into: Import): Promise<void> =>
  importTexts([file], new Map(), into);

export function importZippedDiary(
  files: ReadonlyMap<string, ZipEntry>,
  into: Import,
): Promise<void> {
  if (files.has('backup.daylio')) throw new Refusal('daylioBackup');
  if (files.has('[Content_Types].xml') || files.has('mimetype')) {
    const isSheet = [...files.keys()].some((path) => path.startsWith('xl/'));
    throw new Refusal(isSheet ? 'spreadsheet' : 'document');
  }
  const texts = [...files.values()].filter(({ path }) => TEXT_FILE.test(path));
  if (texts.length === 0) throw new Refusal('noJournalInZip');
  const media = [...files].filter(
    ([path, { size }]) => !TEXT_FILE.test(path) && size <= LIMITS.mediaBytes,
  );
  return importTexts(texts, new Map(media), into);
}
