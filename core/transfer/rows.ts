// What every text format is read into, and the ways in which a file or one of its rows can fail.

/** Why one row gave no memory. */
export type Fault =
  | 'notUtf8'
  | 'notJson'
  | 'lineTooLong'
  | 'brokenOff'
  | 'openQuote'
  | 'extraCells'
  | 'notObject'
  | 'noDate'
  | 'badDate'
  | 'earlyDate'
  | 'futureDate'
  | 'noBody'
  | 'badTitle'
  | 'textTooLong'
  | 'badRecord';

/** Why a whole file is refused. */
export type Cause =
  | 'empty'
  | 'media'
  | 'document'
  | 'spreadsheet'
  | 'daylioBackup'
  | 'notText'
  | 'notUtf8'
  | 'brokenJson'
  | 'noEntries'
  | 'noJournalInZip'
  | 'locked'
  | 'cutOff'
  | 'newer'
  | 'tooLarge';

export class Refusal extends Error {
  constructor(readonly kind: Cause) {
    super(kind);
  }
}

/** `at` counts from 1, in the reader's unit. */
export type Row = { at: number } & ({ value: unknown } | { fault: Fault });

/** Reads a file piece by piece, holding one row at most. */
export interface RowReader {
  readonly unit: 'line' | 'row' | 'entry';
  /** The rows that this piece completes. */
  push(piece: Uint8Array): Row[];
  end(): Row[];
}

export type Fields = Record<string, unknown>;

export const hasFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** A file that can be read more than once. */
export interface Source {
  size: number;
  pieces(): AsyncIterable<Uint8Array>;
}

/** Small enough that reading one holds up no frame. */
const PIECE_BYTES = 32 * 1024;

/** A file's rows, a few at a time. */
export async function* rowsOf(source: Source, reader: RowReader): AsyncGenerator<Row[]> {
  for await (const piece of source.pieces()) {
    for (let at = 0; at < piece.length; at += PIECE_BYTES)
      yield reader.push(piece.subarray(at, at + PIECE_BYTES));
  }
  yield reader.end();
}
