import { createOrder, createVet, expect, linkVet, test } from '../support';
import { createLinkedAccounts } from '../support/approvalScreens';
import { pressButton } from '../support/newOrder';
import { openOrder } from '../support/orderScreens';

test('menu', async ({ openApp, capture }) => {
  const { client, vet } = await createLinkedAccounts();
  await linkVet(client, await createVet({ displayName: 'Omar Said' }), {
    autoShare: true,
  });
  const order = await createOrder(client, { vet, shareResults: true });
  const page = await openApp(client.email);
  await openOrder(page, order);
  await capture(page, { name: 'detail' });
  await pressButton(page, 'More actions');
  await capture(page);
  await page.getByRole('button', { name: 'Share with veterinarian' }).click();
  await expect(page.getByRole('switch')).toBeChecked();
  await capture(page, { name: 'draft-shares' });
});
