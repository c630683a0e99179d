import { pressButton } from './newOrder';

export async function chooseOrderAction(page, name) {
  await pressButton(page, 'More actions');
  await page.getByRole('dialog').getByRole('button', { name }).click();
}
