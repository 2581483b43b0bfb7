import { Refusal } from './Refusal';

const MOST_VALUES = 100_000;
const DEEPEST = 12;

/** A schema reports on every wrong value, so a body of millions is turned away before it is asked. */
export function refuseSprawl(body: unknown): void {
  let values = 0;
  function visit(value: unknown, depth: number): void {
    if (typeof value !== 'object' || value === null || ArrayBuffer.isView(value)) return;
    const children = Array.isArray(value) ? value : Object.values(value);
    values += children.length;
    if (values > MOST_VALUES || depth > DEEPEST) {
      throw new Refusal(
        413,
        'too-large',
        'This request holds too many values, or nests too deeply.',
      );
    }
    for (const child of children) visit(child, depth + 1);
  }
  visit(body, 1);
}
