import { expect } from '@playwright/test';

const SCROLL_DISTANCE = 10000;

export function getOrderCards(page) {
  return page.getByRole('button', { name: /ZL-\d{4}-\d{6} \d+ samples?/ });
}

export function openOrdersTab(page) {
  return page.getByRole('tab', { name: 'Orders' }).click();
}

export async function openOrder(page, order) {
  await openOrdersTab(page);
  await getOrderCards(page).filter({ hasText: order.code }).click();
  await expect(page.getByRole('list', { name: 'Timeline' })).toBeVisible();
}

/** Scrolls a virtualised list until it renders `locator`. */
export async function scrollUntilVisible(page, locator) {
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, SCROLL_DISTANCE);
    await expect(locator).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [100] });
}
