import path from 'node:path';
import { expect } from '@playwright/test';
import { ROOT_DIRECTORY } from '../../dev/environment';
import { listAccessibilityViolations } from './accessibility';
import { emulatePhone, PHONE, SMALL_PHONE } from './phone';

// Longer than the app's transitions, which run in JavaScript and emit no event.
const TRANSITION_DURATION_MS = 350;
const CAPTURE_TIMEOUT_MS = 20_000;

const buildSlug = text =>
  text
    .toLowerCase()
    .match(/[a-z\d]+/g)
    .join('-');

async function writeContactSheet(browser, images, sheetPath) {
  const figures = images.map(
    ({ label, buffer }) =>
      `<div><p>${label}</p><img src="data:image/png;base64,${buffer.toString('base64')}"></div>`,
  );
  const page = await browser.newPage({
    viewport: { width: 1600, height: 900 },
  });
  await page.setContent(`
    <style>
      main { display: inline-flex; gap: 16px; padding: 0 16px 12px; background: #6b7280; }
      p { margin: 8px 0; color: #fff; font: 14px sans-serif; }
    </style>
    <main>${figures.join('')}</main>`);
  await page.locator('main').screenshot({ path: sheetPath });
  await page.close();
}

/**
 * Captures the current state of `page` in both themes on both phones, into
 * screenshots/<area>/<scene>/, and side by side into screenshots/<area>/<scene>.png.
 * An accessibility violation in either theme is a soft failure.
 * `name` replaces the test's title; `height` lengthens the larger phone.
 */
export async function captureScene({
  browser,
  page,
  testInfo,
  name = testInfo.title,
  height = PHONE.height,
}) {
  testInfo.setTimeout(testInfo.timeout + CAPTURE_TIMEOUT_MS);
  const area = path.basename(testInfo.file, '.scenes.js');
  const sceneDirectory = path.join(
    ROOT_DIRECTORY,
    'screenshots',
    area,
    buildSlug(name),
  );
  const images = [];
  for (const phone of [{ ...PHONE, height }, SMALL_PHONE]) {
    await emulatePhone(page, phone);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      const label = `${colorScheme}-${phone.width}`;
      const buffer = await page.screenshot({
        path: path.join(sceneDirectory, `${label}.png`),
      });
      images.push({ label, buffer });
      if (phone.width === PHONE.width) {
        const violations = await listAccessibilityViolations(page);
        expect.soft(violations, `"${name}", ${label}`).toEqual([]);
      }
    }
  }
  await emulatePhone(page, PHONE);
  await page.emulateMedia({ colorScheme: 'light' });
  await writeContactSheet(browser, images, `${sceneDirectory}.png`);
}
