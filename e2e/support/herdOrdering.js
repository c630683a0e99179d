import { chooseAnalysis, openWizard, pressButton } from './newOrder';

export function buildTags(count) {
  return Array.from(
    { length: count },
    (_, index) => `UK 123456 ${700001 + index}`,
  );
}

export async function openSamplesStep(page) {
  await openWizard(page);
  await pressButton(page, 'Continue');
  await chooseAnalysis(page);
}

export async function scanTag(page, tag) {
  await page.getByLabel('Simulate scan').fill(tag);
  await page.keyboard.press('Enter');
}

export async function orderAgain(page, order) {
  await page.getByRole('tab', { name: 'Orders' }).click();
  await page.getByRole('button', { name: order.code }).last().click();
  await pressButton(page, 'More actions');
  await pressButton(page, 'Order again');
}
