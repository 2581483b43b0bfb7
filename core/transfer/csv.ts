// A table separated by commas, semicolons, tabs or bars, whose header may be preceded by anything.
import Papa from 'papaparse';
import { LIMITS } from '../limits';
import { isDateName, namesAnEntry, plainName } from './fieldNames';
import { Refusal, type Row, type RowReader } from './rows';
import { isWrittenDate } from './writtenDates';

const DELIMITERS = [',', ';', '\t', '|', ', ', '; '];
const ROWS_SEARCHED = 40;

export interface Table {
  delimiter: string;
  /** The columns' names. A column without one goes by its number. */
  names: string[];
  /** How many rows precede the entries. */
  above: number;
}

const withPlainLineEnds = (text: string): string => text.replace(/\r\n?/g, '\n');
const filled = (cells: string[] = []): string[] => cells.filter((cell) => cell.trim());
const holdsEntry = (cells: string[]): boolean =>
  filled(cells).length > 1 && cells.some(isWrittenDate);

/** The surest sign of a header comes first. -1 where the entries begin with none. */
function headerIn(rows: string[][]): { at: number; doubt: number } | undefined {
  const signs = [
    namesAnEntry,
    (cells: string[]) => filled(cells).length > 1 && cells.some(isDateName) && !holdsEntry(cells),
  ];
  for (const [doubt, isHeader] of signs.entries()) {
    const at = rows.findIndex(isHeader);
    if (at >= 0) return { at, doubt };
  }
  const first = rows.findIndex(holdsEntry);
  if (first < 0) return undefined;
  return { at: first - 1, doubt: signs.length };
}

/** Undefined if no delimiter shows a table of dates and words in the file's opening. */
export function findTable(head: string): Table | undefined {
  const text = withPlainLineEnds(head);
  const tables = DELIMITERS.flatMap((delimiter) => {
    const config = { delimiter, newline: '\n', preview: ROWS_SEARCHED } as const;
    const rows = Papa.parse<string[]>(text, config).data;
    const header = headerIn(rows);
    if (!header) return [];
    const below = rows.slice(header.at + 1);
    const isNamed = filled(rows[header.at]).length > 1;
    const names = isNamed ? rows[header.at]! : below[0]!.map(() => '');
    const fitting = below.filter((cells) => cells.length === names.length && holdsEntry(cells));
    return { delimiter, names, above: header.at + 1, doubt: header.doubt, fit: fitting.length };
  });
  return tables.sort((a, b) => a.doubt - b.doubt || b.fit - a.fit)[0];
}

export class CsvReader implements RowReader {
  readonly unit = 'row';
  private readonly decoder = new TextDecoder('utf-8', { fatal: true });
  private readonly keys: string[];
  private held = '';
  private count = 0;

  constructor(private readonly table: Table) {
    const names = table.names.map(plainName);
    const width = names.findLastIndex(Boolean) + 1 || names.length;
    this.keys = names
      .slice(0, width)
      .map((name, at) => (name && names.indexOf(name) === at ? name : `column${at + 1}`));
  }

  push(piece: Uint8Array): Row[] {
    return this.read(this.decode(piece), false);
  }

  end(): Row[] {
    return this.read(this.decode(), true);
  }

  private decode(piece?: Uint8Array): string {
    try {
      return this.decoder.decode(piece, { stream: piece !== undefined });
    } catch {
      throw new Refusal('notUtf8');
    }
  }

  private read(more: string, isLast: boolean): Row[] {
    const all = this.held + more;
    // The line feed that belongs to a final carriage return may be in the next piece.
    const waiting = !isLast && all.endsWith('\r') ? '\r' : '';
    let text = withPlainLineEnds(waiting ? all.slice(0, -1) : all);
    const rows: Row[] = [];
    for (;;) {
      const { used, badQuote } = this.readWellQuoted(text, isLast, rows);
      text = text.slice(used);
      const isEndless = text.length > LIMITS.importLineBytes;
      if (!badQuote && !isEndless) break;
      // A stray quote would swallow the rows below it, so its line is read on its own.
      const line = text.split('\n', 1)[0]!;
      if (line.length > LIMITS.importLineBytes) throw new Refusal('tooLarge');
      const isClosed = line.split('"').length % 2 === 1;
      if (isClosed) rows.push(...this.rowFrom(line.split(this.table.delimiter)));
      else if (++this.count > this.table.above) rows.push({ at: this.count, fault: 'openQuote' });
      text = text.slice(line.length + 1);
    }
    this.held = text + waiting;
    return rows;
  }

  /** Adds whole rows to `rows`, up to one that is unfinished or wrongly quoted. */
  private readWellQuoted(
    text: string,
    isLast: boolean,
    rows: Row[],
  ): { used: number; badQuote: boolean } {
    const result = { used: 0, badQuote: false };
    Papa.parse<string[]>(text, {
      delimiter: this.table.delimiter,
      newline: '\n',
      step: ({ data, errors, meta }, parser) => {
        const isWhole = isLast || meta.cursor < text.length;
        result.badQuote = isWhole && errors.length > 0;
        if (!isWhole || result.badQuote) return parser.abort();
        rows.push(...this.rowFrom(data));
        result.used = meta.cursor;
      },
    });
    return result;
  }

  private rowFrom(cells: string[]): Row[] {
    const at = ++this.count;
    const { keys, table } = this;
    if (at <= table.above || filled(cells).length === 0) return [];
    const value = Object.fromEntries(keys.map((key, column) => [key, cells[column]?.trim() ?? '']));
    const extra = cells.slice(keys.length, cells.findLastIndex((cell) => cell.trim()) + 1);
    if (extra.length === 0) return [{ at, value }];
    // Typed by hand, words in the last column have no quotes around their commas.
    if (!namesAnEntry(['date', keys.at(-1)!])) return [{ at, fault: 'extraCells' }];
    value[keys.at(-1)!] = [cells[keys.length - 1], ...extra].join(table.delimiter).trim();
    return [{ at, value }];
  }
}
