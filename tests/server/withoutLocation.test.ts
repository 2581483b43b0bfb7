import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import fc from 'fast-check';
import { withoutLocation } from '@server/sharing/clean/withoutLocation';
import { locatedMedia, PLACE } from './locatedMedia';

const folder = mkdtempSync(join(tmpdir(), 'pixel-journal-'));
afterAll(() => rmSync(folder, { recursive: true }));
const { cleanable, uncleanable } = locatedMedia(folder);

function saved(bytes) {
  writeFileSync(join(folder, 'file'), bytes);
  return join(folder, 'file');
}
const clean = (bytes) => buffer(withoutLocation(saved(bytes)));

/** A checksum of every frame and sound as a player shows them, turned the right way up. */
function played(bytes, options = []) {
  const output = ['-map', '0:v?', '-map', '0:a?', ...options, '-f', 'framemd5', '-'];
  return String(execFileSync('ffmpeg', ['-v', 'fatal', '-i', saved(bytes), ...output]));
}

describe.each(Object.keys(cleanable))('%s', (name) => {
  let original;
  beforeAll(() => (original = cleanable[name]()));

  test('loses its location and plays the same', async () => {
    const cleaned = await clean(original);
    expect(original.includes(PLACE)).toBe(true);
    expect(cleaned.toString('latin1')).not.toMatch(new RegExp(`${PLACE}|48\\.8577|loci|\xa9xyz`));
    const options = name.startsWith('JPEG') ? ['-frames:v', '1'] : [];
    expect(played(cleaned, options)).toMatch(/^0, /m);
    expect(played(cleaned, options)).toBe(played(original, options));
    expect(await clean(cleaned)).toEqual(cleaned);
    // The orientation entry, with its value of 6.
    expect(cleaned.toString('hex').includes('01120003000000010006')).toBe(name.includes('Exif'));
  });

  test('when damaged, is cleaned or refused and never fails otherwise', async () => {
    const place = fc.nat(Math.min(original.length, 1500) - 1);
    const damage = fc.array(fc.tuple(place, fc.boolean(), fc.nat(255)), { maxLength: 4 });
    const property = fc.asyncProperty(damage, fc.option(place), async (changes, cut) => {
      const damaged = Buffer.from(original);
      for (const [at, fromEnd, value] of changes)
        damaged[fromEnd ? damaged.length - 1 - at : at] = value;
      const outcome = await clean(damaged.subarray(0, cut ?? undefined)).then(
        () => 'cleaned',
        (error) => error.code ?? error,
      );
      expect(['cleaned', 'cannot-clean']).toContain(outcome);
    });
    await fc.assert(property, { seed: 1, numRuns: 80 });
  });
});

test.each(Object.keys(uncleanable))('%s is refused', async (name) => {
  await expect(clean(uncleanable[name]())).rejects.toMatchObject({ code: 'cannot-clean' });
});
