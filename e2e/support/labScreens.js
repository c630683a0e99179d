import { expect } from '@playwright/test';

export const METABOLIC_PROFILE = { analysisCodes: ['METAB'] };

export function pressButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function getResultInput(page, analyteName) {
  return page.getByRole('textbox', { name: analyteName, exact: true });
}

export function getResultRow(page, analyteName) {
  return page.getByRole('group', { name: analyteName, exact: true });
}

export async function lookUpCode(page, code) {
  await page.getByRole('tab', { name: 'Receive' }).click();
  await page.getByRole('textbox', { name: 'Order or sample code' }).fill(code);
  await pressButton(page, 'Look up');
}

export async function openLabOrder(page, order) {
  await lookUpCode(page, order.code);
  await page.getByRole('button', { name: order.code }).click();
  await expect(page.getByText('Ordered by')).toBeVisible();
}

export async function openSampleSheet(page, order, sampleIndex = 1) {
  await openLabOrder(page, order);
  await page
    .getByRole('button', { name: `${order.code}-S${sampleIndex}` })
    .click();
  await expect(page.getByText(/of \d+ saved/).first()).toBeVisible();
}

/** Starts on the worklist by analysis. */
export async function openFirstAnalysis(page) {
  await page
    .getByRole('button', { name: /samples? in \d+ order/ })
    .first()
    .click();
  await expect(page.getByText('Orders waiting')).toBeVisible();
}

/** Types `values` down the fields, from `firstAnalyteName`, with Enter after each. */
export async function typeValues(page, firstAnalyteName, values) {
  await getResultInput(page, firstAnalyteName).click();
  for (const value of values) {
    await page.keyboard.type(value);
    await page.keyboard.press('Enter');
  }
}
