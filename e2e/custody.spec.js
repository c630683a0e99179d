import { createClient, createOrder, expect, test } from './support';
import { getCustodySteps, openCustody } from './support/custody';
import { receiveSamples } from './support/orders';

test('shows who handled a sample', async ({ openApp }) => {
  const client = await createClient({ displayName: 'Ruth Ames' });
  const order = await createOrder(client, { status: 'delivered' });
  const page = await openApp(client.email);

  await openCustody(page, order, order.samples[1]);

  await expect(page.getByText('Sample 2 of 2')).toBeVisible();
  await expect(getCustodySteps(page)).toHaveText([
    /^OrderedRuth Ames/,
    /^Received at the labLena Okafor/,
    /^Results enteredLena Okafor/,
    /^FinalisedLena Okafor/,
    /^Report publishedLena Okafor/,
  ]);
});

test('switches to another sample of the order', async ({ openApp }) => {
  const client = await createClient();
  const order = await createOrder(client);
  await receiveSamples(order, [order.samples[1]]);
  const page = await openApp(client.email);
  await openCustody(page, order, order.samples[0]);
  await expect(getCustodySteps(page)).toHaveCount(1);

  await page.getByRole('button', { name: 'Change' }).click();
  await page.getByRole('radio', { name: 'Cow 2' }).click();

  await expect(getCustodySteps(page)).toHaveText([/^Ordered/, /^Received/]);
});
