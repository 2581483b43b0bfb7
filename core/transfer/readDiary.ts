// Reads any text file of entries, whatever its format, into records for the journal.
import { yearOf, localDay, type Day } from '../days';
import { LIMITS } from '../limits';
import { fromArchiveLine } from './archiveLayout';
import { dayOneReader, isDayOne, type FindFile } from './dayOne';
import type { Outcome } from './foreignMemory';
import { headOf, readerFor } from './formats';
import { isBlank, layoutOf, plainEntryReader, withPlainNames, writtenDateOf } from './plainEntries';
import {
  hasFields,
  Refusal,
  rowsOf,
  type Fields,
  type Row,
  type RowReader,
  type Source,
} from './rows';
import {
  DATE_ORDERS,
  onlyDay,
  ordersLeft,
  readingsOf,
  type DateOrder,
  type Readings,
} from './writtenDates';

const SAMPLE_ROWS = 50;

/** A date that can be read in several ways, which the rest of its file does not settle. */
export interface DateQuestion {
  written: string;
  choices: { order: DateOrder; day: Day }[];
}

export interface Surroundings {
  now: Date;
  findFile: FindFile;
  askOrder(question: DateQuestion): Promise<DateOrder>;
  /** Awaited between small steps. It throws to stop the reading. */
  pause(): Promise<void>;
}

export type Finding = Outcome & { unit: RowReader['unit']; at: number };

type Rows = () => AsyncGenerator<Row[]>;
type ReadEntry = (fields: Fields) => Outcome | Promise<Outcome>;

const fieldsIn = (rows: Row[]): Fields[] =>
  rows.flatMap((row) => ('value' in row && hasFields(row.value) ? [row.value] : []));

async function sampleOf(rows: Rows): Promise<Row[]> {
  const sample: Row[] = [];
  for await (const some of rows()) {
    if (sample.push(...some.slice(0, SAMPLE_ROWS)) >= SAMPLE_ROWS) break;
  }
  return sample;
}

function causeOfNoEntries([first]: Row[], unit: RowReader['unit']): Refusal {
  const fault = first && 'fault' in first ? first.fault : undefined;
  if (fault === 'notUtf8') return new Refusal('notUtf8');
  return new Refusal(fault && unit !== 'row' ? 'brokenJson' : 'noEntries');
}

function plainReader(sample: Fields[], rows: Rows, around: Surroundings): ReadEntry | undefined {
  const layout = layoutOf(sample.map(withPlainNames));
  if (!layout) return undefined;
  const thisYear = yearOf(localDay(around.now));
  const toMemory = plainEntryReader(layout, around.now);
  let fileOrder: DateOrder | undefined;

  /** Reads the file once more, for the dates that can be read only one way. */
  const settleOrder = async (written: string, days: Exclude<Readings, Day>): Promise<DateOrder> => {
    const possible = ordersLeft(DATE_ORDERS, days);
    let orders = possible;
    for await (const some of rows()) {
      for (const fields of fieldsIn(some).map(withPlainNames))
        orders = ordersLeft(orders, readingsOf(writtenDateOf(fields, layout), thisYear));
    }
    if (orders.length === 1) return orders[0]!;
    const choices = (orders.length > 0 ? orders : possible).map((order) => ({
      order,
      day: days[order]!,
    }));
    return around.askOrder({ written, choices });
  };

  return async (named) => {
    const fields = withPlainNames(named);
    const written = writtenDateOf(fields, layout);
    if (isBlank(written)) return { fault: 'noDate' };
    const readings = readingsOf(written, thisYear);
    let date = readings && onlyDay(readings);
    if (!date && readings && typeof readings !== 'string')
      date = readings[(fileOrder ??= await settleOrder(String(written), readings))];
    return date ? toMemory(fields, date) : { fault: 'badDate' };
  };
}

/** One of an export's own month files keeps its ids, so that it joins the memories that it copies. */
function ownMemory(fields: Fields): Outcome | undefined {
  const arrival = 'mediaRefs' in fields ? fromArchiveLine('memory', fields) : undefined;
  return arrival && { arrival };
}

/** Good entries arrive, whatever is wrong with the others. Throws a `Refusal` for the whole file. */
export async function* readDiary(source: Source, around: Surroundings): AsyncGenerator<Finding[]> {
  const newReader = readerFor(await headOf(source));
  if (source.size > LIMITS.importBytes) throw new Refusal('tooLarge');
  const rows: Rows = async function* () {
    for await (const some of rowsOf(source, newReader())) {
      await around.pause();
      yield some;
    }
  };
  const { unit } = newReader();
  const firstRows = await sampleOf(rows);
  const sample = fieldsIn(firstRows);
  const readEntry = isDayOne(sample)
    ? dayOneReader(around.findFile, around.now)
    : plainReader(sample, rows, around);
  if (!readEntry) throw causeOfNoEntries(firstRows, unit);

  let count = 0;
  for await (const some of rows()) {
    if ((count += some.length) > LIMITS.importLines) throw new Refusal('tooLarge');
    const findings: Finding[] = [];
    for (const row of some) {
      const outcome: Outcome =
        'fault' in row
          ? row
          : hasFields(row.value)
            ? (ownMemory(row.value) ?? (await readEntry(row.value)))
            : { fault: 'notObject' };
      findings.push({ ...outcome, unit, at: row.at });
    }
    yield findings;
  }
}
