import { createClient, createOrder, expect, test } from '../support';
import { fillSamples, pressButton } from '../support/newOrder';
import { restartApp } from '../support/offline';
import { getOrderCards, openOrdersTab } from '../support/orderScreens';

test('saved data', async ({ openApp, capture }) => {
  const client = await createClient();
  await createOrder(client, { status: 'delivered' });
  const page = await openApp(client.email);
  await fillSamples(page, ['Daisy', 'Bella']);
  await capture(page, { name: 'saved draft' });
  await pressButton(page, 'Close');
  await capture(page, { name: 'leaving a draft' });

  await restartApp(page, 'offline');
  await expect(page.getByText('Continue your order')).toBeVisible();
  await capture(page, { name: 'home' });
  await openOrdersTab(page);
  await expect(getOrderCards(page)).toHaveCount(1);
  await capture(page, { name: 'orders' });
});
