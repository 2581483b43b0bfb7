// Homes and people for a test's journal, brought in as an export would bring them.
import { TextReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import { seededRandom } from '@core/random';
import { randomLook } from '@/world/figures/randomLook';
import { button, expect, text } from './app';

const PETS = {
  dog: { shape: 'retriever', coat: 'golden' },
  cat: { shape: 'fluffy', coat: 'grey' },
};

/** `people` are [name, kind, startDate, endDate?] and `homes` [place, startYear, endYear?]. Call it before adding memories. */
export async function importLife(page, { people = [], homes = [] }) {
  const random = seededRandom(5);
  const files = {
    'journal.json': [{ app: 'pixel-journal-diary', format: 1 }],
    'people.jsonl': people.map(([name, kind, startDate, endDate = null], index) => ({
      id: `person-${index}`,
      name,
      kind,
      look: PETS[kind] ?? randomLook(random),
      startDate,
      endDate,
      ended: endDate !== null,
    })),
    'homes.jsonl': [
      {
        id: 'homes',
        currentPlace: homes.at(-1)?.[0] ?? 'lakeCabin',
        residences: homes.map(([place, startYear, endYear = null], index) => ({
          id: `home-${index}`,
          place,
          startYear,
          endYear,
        })),
      },
    ],
  };
  const zip = new ZipWriter(new Uint8ArrayWriter(), { level: 0 });
  for (const [path, lines] of Object.entries(files)) {
    await zip.add(path, new TextReader(lines.map((line) => `${JSON.stringify(line)}\n`).join('')));
  }
  const buffer = Buffer.from(await zip.close());

  await page.goto('/settings');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Import journal').click();
  await (await chooser).setFiles({ name: 'life.zip', mimeType: 'application/zip', buffer });
  await expect(text(page, /Imported [\d,]+/).first()).toBeVisible();
}
