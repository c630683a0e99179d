import {
  createClient,
  createOrder,
  expect,
  finaliseSamples,
  receiveSamples,
  setOffline,
  test,
  TEST_LOGINS,
} from './support';
import {
  getResultInput,
  lookUpCode,
  openSampleSheet,
  pressButton,
} from './support/labScreens';
import { openOrder } from './support/orderScreens';

test('shows the client a receipt made on another phone', async ({
  openApp,
}) => {
  const client = await createClient();
  const order = await createOrder(client);
  const clientPage = await openApp(client.email);
  await openOrder(clientPage, order);
  const labPage = await openApp(TEST_LOGINS.lab);
  await lookUpCode(labPage, order.samples[0].code);

  await pressButton(labPage, 'Mark received');

  await expect(clientPage.getByText('Testing: 0 of 2 ready')).toBeVisible();
});

test('receives events again after the network returns', async ({ openApp }) => {
  const client = await createClient();
  const order = await createOrder(client);
  const page = await openApp(client.email);
  await openOrder(page, order);
  await setOffline(page, true);
  await receiveSamples(order);
  await setOffline(page, false);
  await expect(page.getByText('Testing: 0 of 2 ready')).toBeVisible();

  await finaliseSamples(order, [order.samples[0]]);

  await expect(page.getByText('Testing: 1 of 2 ready')).toBeVisible();
});

test('keeps a half-typed value while the order refreshes', async ({
  openApp,
}) => {
  const order = await createOrder(await createClient(), {
    status: 'in_progress',
  });
  const page = await openApp(TEST_LOGINS.lab);
  await openSampleSheet(page, order);
  const input = getResultInput(page, 'S/P ratio');
  await input.fill('0.');
  const refetch = page.waitForResponse(`**/lab/orders/${order.id}`);

  await finaliseSamples(order, [order.samples[1]]);
  await refetch;
  await page.keyboard.type('4');

  await expect(input).toHaveValue('0.4');
});

test('locks an open sample that a colleague finalises', async ({ openApp }) => {
  const order = await createOrder(await createClient(), {
    status: 'in_progress',
  });
  const page = await openApp(TEST_LOGINS.lab);
  await openSampleSheet(page, order);

  await finaliseSamples(order, [order.samples[0]]);

  await expect(
    page.getByRole('button', { name: 'Reopen sample' }),
  ).toBeVisible();
});
