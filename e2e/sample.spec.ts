import { byId, expect, signIn, test, text } from './support/app';
import { SAMPLE_CONTACT, startSample } from './support/sample';

test('the demo opens a marked sample life with homes, people and pictures', async ({ page }) => {
  const sample = await startSample();
  try {
    await signIn(page, sample, SAMPLE_CONTACT);
    await expect(byId(page, 'memory-card').first()).toContainText('This is a sample life.');
    await page.goto(`${sample.url}/life/${new Date().getFullYear() - 3}`);
    await expect(byId(page, 'chapter-summary')).toContainText('Adopted Biscuit!');
    await page.goto(`${sample.url}/search`);
    await page.getByRole('textbox').or(page.getByRole('searchbox')).fill('lighthouse basket');
    await text(page, 'Picnic under the').click();
    await expect(byId(page, 'media-photo').locator('img')).toHaveJSProperty('naturalWidth', 840);
  } finally {
    await sample.stop();
  }
});
