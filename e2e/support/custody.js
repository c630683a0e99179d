import { expect } from '@playwright/test';
import { openOrder } from './orderScreens';

export function getCustodySteps(page) {
  return page
    .getByRole('list', { name: 'Chain of custody' })
    .getByRole('listitem');
}

export async function openCustody(page, order, sample) {
  await openOrder(page, order);
  await page.getByRole('button', { name: sample.code }).click();
  await expect(getCustodySteps(page).first()).toBeVisible();
}
