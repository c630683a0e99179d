import { expect } from '@playwright/test';
import { createClient, TEST_LOGINS } from './accounts';
import { openLabOrder, pressButton } from './labScreens';
import { buildSamples, createOrder } from './orders';

export const AMENDMENT_REASON = 'Transcription error';

/** Both samples of the delivered order are positive, with a ratio of 1.25. */
export async function openDeliveredOrder(openApp) {
  const client = await createClient();
  const order = await createOrder(client, {
    status: 'delivered',
    samples: buildSamples(2),
    values: { RATIO: '1.25' },
  });
  const page = await openApp(TEST_LOGINS.lab);
  await openLabOrder(page, order);
  return { client, order, page };
}

export async function startAmendment(page) {
  await pressButton(page, 'Amend report');
  await pressButton(page, AMENDMENT_REASON);
  await pressButton(page, 'Start amendment');
  await expect(page.getByText('Amendment in progress')).toBeVisible();
}

/** Starts and ends on the lab's order screen. */
export async function replaceFirstValue(page, order, value) {
  await page.getByRole('button', { name: `${order.code}-S1` }).click();
  await pressButton(page, 'Reopen sample');
  await pressButton(page, 'Repeating the test');
  await pressButton(page, 'Reopen');
  const input = page.getByRole('textbox', { name: /ratio/i });
  await input.fill(value);
  await input.press('Enter');
  await pressButton(page, 'Mark sample final');
  await expect(
    page.getByRole('button', { name: 'Review and publish' }),
  ).toBeVisible();
}

export async function publishAmendment(page) {
  await pressButton(page, 'Publish amendment');
  await pressButton(page, 'Publish');
  await expect(page.getByText('Amendment published')).toBeVisible();
}
