import { LIMITS } from '../limits';
import type { Row, RowReader } from './rows';

const LINE_FEED = 10;

export function joinBytes(parts: Uint8Array[], length: number): Uint8Array {
  if (parts.length === 1) return parts[0]!;
  const whole = new Uint8Array(length);
  parts.reduce((at, part) => (whole.set(part, at), at + part.length), 0);
  return whole;
}

/** Blank lines are passed over. */
export class JsonLinesReader implements RowReader {
  readonly unit = 'line';
  private readonly decoder = new TextDecoder('utf-8', { fatal: true });
  private parts: Uint8Array[] = [];
  private length = 0;
  private line = 0;

  push(piece: Uint8Array): Row[] {
    const lines: Row[] = [];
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
  end(): Row[] {
    const { parts, length } = this;
    const at = ++this.line;
    this.parts = [];
    this.length = 0;
    if (length === 0) return [];
    if (length > LIMITS.importLineBytes) return [{ at, fault: 'lineTooLong' }];
    let text: string | undefined;
    try {
      text = this.decoder.decode(joinBytes(parts, length)).trim();
      // Lines that were cut from a JSON array keep their commas.
      return text ? [{ at, value: JSON.parse(text.replace(/,$/, '')) }] : [];
    } catch {
      return [{ at, fault: text === undefined ? 'notUtf8' : 'notJson' }];
    }
  }

  private hold(part: Uint8Array): void {
    this.length += part.length;
    if (part.length > 0 && this.length <= LIMITS.importLineBytes) this.parts.push(part);
  }
}
