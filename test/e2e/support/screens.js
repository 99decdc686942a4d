import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { tap } from './steps.js';

/**
 * Fails on anything serious that axe finds on the page, and on an icon that the font lacks.
 * If SCREENSHOTS names a folder, a picture of the page is saved there under `name`.
 */
export const checkScreen = async (page, name) => {
  if (process.env.SCREENSHOTS) {
    // Photos and sheets take a moment to settle.
    await page.waitForTimeout(700);
    await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}.png` });
  }
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 300)}\n${failureSummary}`),
    );
  const unknownIcons = page.locator('[aria-hidden][style*=PakkaIcons]', { hasText: '?' });
  expect.soft(await unknownIcons.count(), `icons missing from the font on ${name}`).toBe(0);
  expect.soft(serious, `accessibility of ${name}`).toEqual([]);
};

/** Opens a sheet with the button named `opener`, checks it, and closes it. */
export const checkSheet = async (page, opener, name) => {
  await tap(page, opener);
  await expect(page.getByRole('dialog')).toBeVisible();
  await checkScreen(page, name);
  await tap(page, 'Close');
};
