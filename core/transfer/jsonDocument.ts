// JSON that is not one entry a line: an array, or an object that holds one, of any size.
import { JSONParser, TokenType } from '@streamparser/json';
import { LIMITS } from '../limits';
import { isDateName, namesAnEntry } from './fieldNames';
import type { Row, RowReader } from './rows';
import { isWrittenDate } from './writtenDates';

/** The parser's work for each value grows with its depth. */
const MOST_DEPTH = 50;

function parserFor(paths?: string[]): JSONParser {
  const parser = new JSONParser({ paths, keepStack: !paths, separator: '' });
  let depth = 0;
  parser.onToken = ({ token }) => {
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) depth++;
    if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) depth--;
    if (depth > MOST_DEPTH) throw new RangeError('Nested too deeply');
  };
  return parser;
}

/**
 * Where the entries are in JSON that opens with an object. `$` is that object and any after it.
 * Undefined if the JSON breaks before that shows.
 */
export function pathToEntries(head: Uint8Array): string | undefined {
  const ownNames: string[] = [];
  let list: string | undefined;
  let [isFirstOver, isBroken] = [false, false];
  const parser = parserFor();
  parser.onValue = ({ key, value, stack }) => {
    isFirstOver ||= stack.length === 0;
    if (isFirstOver || typeof key !== 'string') return;
    const above = stack.slice(1).map((step) => step.key);
    if (above.length === 0) ownNames.push(key);
    if (list || typeof above.at(-1) !== 'number') return;
    if (isDateName(key) || isWrittenDate(value) || above[0] === 'entries') {
      const listAt = above.findIndex((step) => typeof step === 'number');
      list = ['$', ...above.slice(0, listAt), '*'].join('.');
    }
  };
  parser.onError = () => (isBroken = true);
  parser.write(head);
  if (namesAnEntry(ownNames)) return '$';
  return list ?? (isBroken ? undefined : '$');
}

/** Nothing can be read beyond a fault, but the entries before it arrive. */
export class JsonDocumentReader implements RowReader {
  readonly unit = 'entry';
  private readonly parser: JSONParser;
  private rows: Row[] = [];
  private count = 0;
  private bytesHeld = 0;
  private broken = false;

  constructor(path: string) {
    this.parser = parserFor([path]);
    this.parser.onValue = ({ value }) => {
      this.rows.push({ at: ++this.count, value });
      this.bytesHeld = 0;
    };
    this.parser.onError = () => this.breakOff();
  }

  push(piece: Uint8Array): Row[] {
    this.bytesHeld += piece.length;
    if (this.bytesHeld > LIMITS.importLineBytes) this.breakOff();
    if (!this.broken) this.parser.write(piece);
    return this.rows.splice(0);
  }

  end(): Row[] {
    if (!this.broken) this.parser.end();
    return this.rows.splice(0);
  }

  private breakOff(): void {
    if (!this.broken) this.rows.push({ at: this.count + 1, fault: 'brokenOff' });
    this.broken = true;
  }
}
