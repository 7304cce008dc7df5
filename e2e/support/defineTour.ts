import { expect, test, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { LANGUAGES } from '../../src/domain/settings';
import { getTranslator } from '../../src/i18n';
import { AppDriver } from './AppDriver';
import { findBrokenWords } from './findBrokenWords';
import { openPreview, type OpenPreviewOptions } from './openPreview';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
  { width: 820, height: 1180 },
];

/** Longer than a sheet's or a screen's transition. */
const SETTLE_TIME_MS = 600;

/** SCREENSHOT_VARIANTS is a pattern for names such as "dark-de-320". "." selects all 24. */
const VARIANTS = (['light', 'dark'] as const)
  .flatMap((colorScheme) =>
    LANGUAGES.flatMap((language) =>
      VIEWPORTS.map((viewport) => ({
        name: `${colorScheme}-${language}-${viewport.width}`,
        colorScheme,
        language,
        viewport,
      })),
    ),
  )
  .filter(({ name }) => new RegExp(process.env.SCREENSHOT_VARIANTS ?? 'en-390').test(name));

/** The screenshots that the README shows. They are also written to docs/screenshots. */
const README_SCREENSHOTS = [
  'dark-en-390/collection-grid',
  'dark-en-390/locations',
  'light-en-390/set-detail',
  'light-en-390/stats',
];

interface Tour {
  app: AppDriver;
  page: Page;
  t: TFunction;
  /** Writes build/screenshots/<variant>/<name>.png. */
  capture: (name: string) => Promise<void>;
}

/** Defines a walk through some screens, which runs once for each selected variant. */
export function defineTour(
  title: string,
  options: OpenPreviewOptions,
  walk: (tour: Tour) => Promise<void>,
): void {
  for (const { name: variantName, ...variant } of VARIANTS) {
    test(`${title} (${variantName})`, async ({ page }) => {
      await page.emulateMedia({ reducedMotion: 'reduce' });
      await openPreview(page, { insets: variant.viewport.width === 390, ...variant, ...options });

      async function capture(name: string) {
        await page.waitForTimeout(SETTLE_TIME_MS);
        // A lazy image outside the viewport never loads, so it is made eager first.
        await page.waitForFunction(() =>
          [...document.images]
            .map((image) => Object.assign(image, { loading: 'eager' }))
            .every(({ complete }) => complete),
        );
        await page.screenshot({ path: `build/screenshots/${variantName}/${name}.png` });
        if (README_SCREENSHOTS.includes(`${variantName}/${name}`))
          await page.screenshot({ path: `docs/screenshots/${name}.png` });
        expect
          .soft(await page.locator('body').innerText(), `Unresolved text in ${name}`)
          .not.toMatch(/{{|\bundefined\b|\bNaN\b/);
        expect.soft(await findBrokenWords(page), `Broken words in ${name}`).toEqual([]);
      }

      await walk({ app: new AppDriver(page), page, t: getTranslator(variant.language), capture });
    });
  }
}
