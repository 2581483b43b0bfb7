import { LIMITS } from '../limits';

export type LineFault = 'notUtf8' | 'notJson' | 'lineTooLong';
export type JsonLine = { line: number } & ({ value: unknown } | { fault: LineFault });

export class TooManyLinesError extends Error {}

const LINE_FEED = 10;

function join(parts: Uint8Array[], length: number): Uint8Array {
  if (parts.length === 1) return parts[0]!;
  const whole = new Uint8Array(length);
  parts.reduce((at, part) => (whole.set(part, at), at + part.length), 0);
  return whole;
}

/** Reads JSON Lines piece by piece, holding one line at most. Blank lines are passed over. */
export class JsonLinesReader {
  private readonly decoder = new TextDecoder('utf-8', { fatal: true });
  private parts: Uint8Array[] = [];
  private length = 0;
  private line = 0;

  /** The lines that this piece completes. */
  push(piece: Uint8Array): JsonLine[] {
    const lines: JsonLine[] = [];
    let start = 0;
    for (let end = piece.indexOf(LINE_FEED); end >= 0; end = piece.indexOf(LINE_FEED, start)) {
      this.hold(piece.subarray(start, end));
      lines.push(...this.end());
      start = end + 1;
    }
    this.hold(piece.subarray(start));
    return lines;
  }

  /** Ends the line being read, as the end of the file does. */
  end(): JsonLine[] {
    const { parts, length } = this;
    const line = ++this.line;
    this.parts = [];
    this.length = 0;
    if (length === 0) return [];
    if (line > LIMITS.importLines) throw new TooManyLinesError();
    if (length > LIMITS.importLineBytes) return [{ line, fault: 'lineTooLong' }];
    let text: string | undefined;
    try {
      text = this.decoder.decode(join(parts, length)).trim();
      // Lines that were cut from a JSON array keep their commas.
      return text ? [{ line, value: JSON.parse(text.replace(/,$/, '')) }] : [];
    } catch {
      return [{ line, fault: text === undefined ? 'notUtf8' : 'notJson' }];
    }
  }

  private hold(part: Uint8Array): void {
    this.length += part.length;
    if (part.length > 0 && this.length <= LIMITS.importLineBytes) this.parts.push(part);
  }
}
