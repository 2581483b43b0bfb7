import fc from 'fast-check';
import { STARTING_PLACE } from '@core/looks';
import { mergeWithoutBase } from '@core/merge/withoutBase';
import { memorySchema } from '@core/records';
import { sampleAvatar, sampleMemory, samplePhoto } from '../server/sampleRecords';

const text = fc.string({ unit: fc.constantFrom('a', 'b', '\n', '🌙'), maxLength: 6 });
const version = fc
  .record({
    title: text,
    body: text,
    transcript: fc.option(text),
    mediaRefs: fc.subarray(['one', 'two', 'three'].map((id) => samplePhoto(id))),
  })
  .map((fields) => sampleMemory({ id: '2026-03-same', ...fields }));

test('a merged memory holds the texts and media of both, and merging again adds nothing', () => {
  const property = fc.property(version, version, (stored, arriving) => {
    const merged = memorySchema.parse(mergeWithoutBase('memory', stored, arriving, false));
    for (const side of [stored, arriving]) {
      for (const field of ['title', 'body', 'transcript']) {
        expect(merged[field] ?? '').toContain(side[field] ?? '');
      }
      expect(merged.mediaRefs).toEqual(expect.arrayContaining(side.mediaRefs));
    }
    expect(mergeWithoutBase('memory', merged, arriving, false)).toEqual(merged);
  });
  fc.assert(property, { seed: 7 });
});

test("a new phone's avatar never replaces the real one, whichever reaches the server first", () => {
  const real = sampleAvatar({ hair: 'bun' }, { 2020: 'cap' });
  expect(mergeWithoutBase('avatar', real, sampleAvatar(), true)).toEqual(real);
  expect(mergeWithoutBase('avatar', real, sampleAvatar({ hair: 'bob' }), true)).toEqual(real);
  expect(mergeWithoutBase('avatar', sampleAvatar(), real, true)).toEqual(real);
});

test('hats chosen on two devices are both kept', () => {
  const [one, other] = [sampleAvatar({}, { 2020: 'cap' }), sampleAvatar({}, { 2021: 'crown' })];
  expect(mergeWithoutBase('avatar', one, other, false).hatsByYear).toEqual({
    2020: 'cap',
    2021: 'crown',
  });
});

test('homes from two devices are joined without an overlap, and starting homes give way', () => {
  const home = (id, startYear, endYear) => ({ id, place: 'beach', startYear, endYear });
  const homes = (currentPlace, ...residences) => ({ id: 'homes', currentPlace, residences });
  const stored = homes('city', home('a', 2000, 2004), home('b', 2010, 2012));
  const arriving = homes('forest', home('c', 2012, null));

  expect(mergeWithoutBase('homes', stored, arriving, false)).toEqual(
    homes('forest', home('c', 2012, null), home('a', 2000, 2004)),
  );
  expect(mergeWithoutBase('homes', stored, homes(STARTING_PLACE), true)).toEqual(stored);
  expect(mergeWithoutBase('homes', homes(STARTING_PLACE), stored, true)).toEqual(stored);
});
