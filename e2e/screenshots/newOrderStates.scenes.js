import { addDays } from 'date-fns/addDays';
import { formatIsoDate } from '../../src/utils/dates';
import {
  createClient,
  createOrder,
  expect,
  setOffline,
  test,
} from '../support';
import { openSamplesStep, orderAgain } from '../support/herdOrdering';
import {
  continueToReview,
  fillSamples,
  pressButton,
  resendEditedOrder,
} from '../support/newOrder';
import { restartApp } from '../support/offline';
import {
  captureInFlight,
  interceptRequests,
  replaceResponse,
} from '../support/requestStates';

test('pickers', async ({ openApp, capture }) => {
  const page = await openApp((await createClient()).email);
  await fillSamples(page, ['Daisy']);
  await pressButton(page, 'Other species');
  await capture(page, { name: 'species' });
  await page.getByRole('radio', { name: 'Cattle' }).last().click();
  await pressButton(page, /^Sample type/);
  await capture(page, { name: 'sample type' });
  await page.getByRole('radio', { name: 'Serum' }).click();

  await pressButton(page, 'Continue');
  await pressButton(page, /Choose any day/);
  await expect(page.getByLabel('Select date')).toBeVisible();
  await capture(page, { name: 'date picker' });
});

test('remove group', async ({ openApp, capture }) => {
  const page = await openApp((await createClient()).email);
  await fillSamples(page, ['Daisy', 'Bella']);
  await pressButton(page, 'Add another group');
  await pressButton(page, 'Group 1 (2)');
  await pressButton(page, 'Remove this group');
  await capture(page);
});

test('review', async ({ openApp, capture }) => {
  const page = await openApp((await createClient()).email);
  await fillSamples(page, ['Daisy', 'Bella', 'Clover', 'Maple', 'Poppy']);
  await continueToReview(page);
  await setOffline(page, true);
  await expect(page.getByText('Sending needs a connection')).toBeVisible();
  await capture(page, { name: 'review offline' });

  await setOffline(page, false);
  await captureInFlight(page, capture, {
    name: 'sending',
    pathPrefix: '/orders',
    startAction: () => pressButton(page, 'Send order'),
  });
});

test('duplicate order', async ({ openApp, capture }) => {
  const page = await openApp((await createClient()).email);
  await resendEditedOrder(page);
  await expect(page.getByText('The lab already has this order')).toBeVisible();
  await capture(page);
});

test('replace draft', async ({ openApp, capture }) => {
  const client = await createClient();
  const order = await createOrder(client);
  const page = await openApp(client.email);
  await fillSamples(page, ['Daisy']);
  await pressButton(page, 'Close');
  await pressButton(page, 'Keep draft');
  await orderAgain(page, order);
  await expect(page.getByText('Replace your draft?')).toBeVisible();
  await capture(page);
});

test('dispatch date passed', async ({ openApp, capture }) => {
  const client = await createClient();
  const options = await client.api.get('/dispatch-options');
  const page = await openApp(client.email);
  await fillSamples(page, ['Daisy']);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Today');
  await replaceResponse(page, '**/api/dispatch-options', {
    ...options,
    earliestDate: formatIsoDate(addDays(options.earliestDate, 2)),
  });
  await restartApp(page, 'online');
  await pressButton(page, /^Continue your order/);
  await expect(page.getByText('That day has passed')).toBeVisible();
  await capture(page);
});

test('recent animals', async ({ openApp, capture }) => {
  const client = await createClient();
  await createOrder(client);
  const page = await openApp(client.email);
  await openSamplesStep(page);
  const captureRequestStates = await interceptRequests(
    page,
    `/farms/${client.farm.id}/animals`,
  );
  await pressButton(page, 'Recent');
  await captureRequestStates(capture, 'recent animals');

  await page.getByPlaceholder('Search animals').fill('Bella');
  await expect(page.getByText('No animal matches')).toBeVisible();
  await capture(page, { name: 'recent animals no match' });
});
