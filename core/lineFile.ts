// The journal's file format: a header line, then one JSON value a line, so that damage costs
// only the lines that it touches.
import { checksumOf } from './checksum';

const FORMAT_VERSION = 2;

export class NewerFormatError extends Error {}

function parseLine(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return undefined;
  }
}

export function encodeLines(values: readonly unknown[]): string {
  const body = values.map((value) => `${JSON.stringify(value)}\n`).join('');
  const header = { format: FORMAT_VERSION, checksum: checksumOf(body, FORMAT_VERSION) };
  return `${JSON.stringify(header)}\n${body}`;
}

/** Where `intact` is false, `values` holds whatever still parses, and the caller must check each. */
export function decodeLines(text: string): { values: unknown[]; intact: boolean } {
  const bodyStart = text.indexOf('\n') + 1;
  const body = text.slice(bodyStart);
  const { format, checksum } = Object(parseLine(text.slice(0, bodyStart)));
  // The version seeds the checksum, so that damage cannot pass for a newer format.
  const intact = Number.isInteger(format) && checksum === checksumOf(body, format);
  if (intact && format > FORMAT_VERSION) throw new NewerFormatError(`Format ${format}`);
  const lines = (intact ? body : text).split('\n').filter(Boolean);
  return { values: lines.map(parseLine).filter((value) => value !== undefined), intact };
}
