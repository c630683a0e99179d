import { createClient, createOrder, expect, test } from '../support';
import { getOrderCards, openOrdersTab } from '../support/orderScreens';
import { replaceResponse } from '../support/requestStates';

// It matches the response schema, and throws a RangeError when it is formatted.
const NONEXISTENT_DATE = '2027-02-31';

test('screen', async ({ openApp, capture }) => {
  const client = await createClient();
  const order = await createOrder(client);
  const page = await openApp(client.email);
  await replaceResponse(page, `**/api/orders/${order.id}`, {
    ...order,
    dispatchDate: NONEXISTENT_DATE,
  });
  await openOrdersTab(page);
  // React logs the error that the boundary catches.
  page.removeAllListeners('console');
  await getOrderCards(page).click();
  await expect(page.getByText('This screen stopped working')).toBeVisible();
  await capture(page);
});
