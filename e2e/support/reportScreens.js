import { expect } from '@playwright/test';

export async function openReportsTab(openApp, email, options) {
  const page = await openApp(email, options);
  await page.getByRole('tab', { name: 'Reports' }).click();
  return page;
}

/** Opens the latest report whose row matches `name`, such as an order code. */
export async function openReport(openApp, email, name) {
  const page = await openReportsTab(openApp, email);
  await page.getByRole('button', { name }).first().click();
  await expect(page.getByRole('button', { name: 'View PDF' })).toBeVisible();
  return page;
}

export function waitForPdf(page) {
  return expect(page.getByText(/^Page 1 of \d$/)).toBeVisible();
}
