// Random edits of any field of any record, with an account of what must come of them. The fields
// are found in the schemas, so a new one is covered as soon as it exists.
import { z } from 'zod';
import { between, pickOne } from '@core/random';
import { RECORD_SCHEMAS } from '@core/records';
import { samplePhoto } from '../server/sampleRecords';

/** Set once, or by the app itself. */
const FIXED = /^(id|createdOn|createdAt|updatedAt|capsule|mediaRefs\..+)$/;
const PROSE = /^(title|body|name|currentName|\w+\.\w+\.name)$/;
const KEYED = { hatsByYear: ['2001', '2002'], headlinesByYear: ['2001', '2002'] };

/**
 * Each edit also leaves its number in its record, in a way that never clashes. So a version itself
 * shows which edits its device had seen, without asking the code under test.
 */
const SIGN = {
  memory: (record, n) => (record.transcript = `${record.transcript ?? ''}\nE${n}.`.trim()),
  avatar: (record, n) => ((record.headlinesByYear ??= {})[3000 + n] = `E${n}.`),
  person: (record, n) => (record.otherNames ??= []).push(`E${n}.`),
  homes: (record, n) =>
    (record.formerPlaces ??= []).push({ ...formerPlace(`sign${n}`), name: `E${n}.` }),
};
const formerPlace = (id) => ({ id, place: 'city', untilYear: 1990, movedTo: null });
const NEW_ITEM = {
  mediaRefs: (word) => samplePhoto(word),
  otherNames: (word) => word,
  formerPlaces: formerPlace,
  // Each home has years of its own, so that no fix for an overlap moves them.
  residences: (id, n) => ({ id, place: 'city', startYear: 1200 + 4 * n, endYear: 1202 + 4 * n }),
};

const numbersIn = (value, letter) =>
  [...JSON.stringify(value ?? '').matchAll(new RegExp(`${letter}(\\d+)\\b`, 'g'))].map(
    ([, n]) => +n,
  );
const childOf = (parent, key) =>
  Array.isArray(parent) ? parent.find(({ id }) => id === key) : parent?.[key];
const valueAt = (record, path) => path.reduce(childOf, record);

function* fieldsOf(declared, value, path = []) {
  let schema = declared;
  while (schema instanceof z.ZodOptional || schema instanceof z.ZodNullable)
    schema = schema.unwrap();
  const name = path.join('.');
  if (FIXED.test(name) || path.at(-1) === 'id' || name === 'transcript' || /sign\d/.test(name))
    return;
  if (schema instanceof z.ZodUnion) {
    yield* fieldsOf(
      schema.options.find((one) => one.safeParse(value).success),
      value,
      path,
    );
  } else if (schema instanceof z.ZodObject) {
    for (const [key, field] of Object.entries(schema.shape))
      yield* fieldsOf(field, value[key], [...path, key]);
  } else if (schema instanceof z.ZodRecord) {
    for (const key of KEYED[name])
      yield { path: [...path, key], schema: schema.valueType, isProse: name === 'headlinesByYear' };
  } else if (name in NEW_ITEM) {
    yield { path, isList: true };
    for (const item of value ?? [])
      if (item.id) yield* fieldsOf(schema.element, item, [...path, item.id]);
  } else if (!(name === 'kind' && 'text' in (schema.enum ?? {}))) {
    yield { path, schema, declared, isProse: PROSE.test(name) };
  }
}

export class Edits {
  private count = 0;
  /** By record: the numbered words and items that it must hold, and the writes of each choice. */
  private readonly ledgers = new Map();

  constructor(private readonly random) {}

  /** The record after one edit. Undefined where a list has no room for another. */
  next(type, current) {
    const { random } = this;
    if (!this.ledgers.has(current.id))
      this.ledgers.set(current.id, { type, edits: [], owed: new Map(), writes: new Map() });
    const ledger = this.ledgers.get(current.id);
    if (type === 'person' && ledger.edits.length === 10) return undefined;

    const [record, n] = [structuredClone(current), this.count++];
    const field = pickOne(random, [...fieldsOf(RECORD_SCHEMAS[type], record)]);
    const { path } = field;
    const parent = path
      .slice(0, -1)
      .reduce((at, key) => childOf(at, key) ?? (at[key] = {}), record);
    const before = parent[path.at(-1)];
    const after = field.isList
      ? this.nextList(path[0], before ?? [], n)
      : field.isProse
        ? this.nextProse(path.at(-1), before ?? '', n)
        : this.nextChoice(field, before, parent);
    parent[path.at(-1)] = after;

    const name = path.join('.');
    if (field.isList || field.isProse) {
      const [was, now] = [numbersIn(before, 'w'), numbersIn(after, 'w')];
      for (const word of was) if (!now.includes(word)) ledger.owed.delete(word);
      if (now.includes(n)) ledger.owed.set(n, path);
    } else if (name === 'look.extras') {
      const extra = [...before, ...after].find(
        (one) => before.includes(one) !== after.includes(one),
      );
      this.write(ledger, `${name}.${extra}`, current, n, after.includes(extra), (final) =>
        final.look.extras.includes(extra),
      );
    } else {
      this.write(ledger, name, current, n, after, (final) => valueAt(final, path), path);
    }
    ledger.edits.push(n);
    SIGN[type](record, n);
    return record;
  }

  /** Every edit is in the record, but for those that a later one knowingly replaced. */
  check(record) {
    const ledger = this.ledgers.get(record.id);
    if (!ledger) return;
    const sorted = (numbers) => numbers.toSorted((one, other) => one - other);
    const remains = (path) => !path || valueAt(record, path.slice(0, -1)) !== undefined;
    expect(sorted(numbersIn(record, 'E'))).toEqual(ledger.edits);
    expect(sorted(numbersIn(record, 'w'))).toEqual(
      [...ledger.owed].filter(([, path]) => remains(path)).map(([word]) => word),
    );
    for (const { latest, read, path } of ledger.writes.values()) {
      if (remains(path)) expect(latest.map(({ value }) => value)).toContainEqual(read(record));
    }
  }

  /** Where the server lost versions, something removed may return, but no words are lost. */
  checkWords(record) {
    const { edits = [], owed = new Map() } = this.ledgers.get(record.id) ?? {};
    if (!('body' in record)) return;
    expect(numbersIn(record, 'E')).toEqual(expect.arrayContaining(edits));
    expect(numbersIn(record, 'w')).toEqual(expect.arrayContaining([...owed.keys()]));
  }

  private write(ledger, name, current, n, value, read, path?) {
    const seen = numbersIn(current, 'E');
    const unseen = (ledger.writes.get(name)?.latest ?? []).filter((one) => !seen.includes(one.n));
    ledger.writes.set(name, { latest: [...unseen, { n, value }], read, path });
  }

  private nextList(name, items, n) {
    const gone = pickOne(
      this.random,
      items.filter((item) => numbersIn(item, 'w').length > 0),
    );
    return gone && this.random() < 0.4
      ? items.filter((item) => item !== gone)
      : [...items, NEW_ITEM[name](`w${n}`, n)];
  }

  private nextProse(name, text, n) {
    if (name !== 'body') return `w${n}`;
    const paragraphs = text ? text.split(/\n+/) : [];
    const at = between(this.random, 0, paragraphs.length);
    const [removes, adds] = pickOne(this.random, [
      [0, 1],
      [0, 1],
      [1, 0],
      [1, 1],
    ]);
    return paragraphs.toSpliced(at, removes, ...(adds ? [`Then w${n} came.`] : [])).join('\n\n');
  }

  private nextChoice({ path, schema, declared = schema }, before, parent) {
    const { random } = this;
    const name = path.at(-1);
    if (name === 'extras') {
      const extra = pickOne(random, schema.element.options);
      return before.includes(extra) ? before.filter((one) => one !== extra) : [...before, extra];
    }
    if (path[0] === 'residences' && name.endsWith('Year')) return parent[name] ^ 1;
    const year = between(random, 1990, 2020);
    const candidates = [...(schema.options ?? []), true, false, null, year, `${year}-01-01`];
    const fitting = candidates.filter((one) => one !== before && declared.safeParse(one).success);
    return fitting.length > 0 ? pickOne(random, fitting) : before;
  }
}
