import { createClient, expect, expectRequestFailure, test } from './support';
import {
  chooseAnalysis,
  continueToReview,
  fillSamples,
  getAnimalField,
  openWizard,
  pressButton,
  resendEditedOrder,
  sendWithLostResponse,
  typeAnimals,
} from './support/newOrder';

async function listOrders(client) {
  const { items } = await client.api.get('/orders');
  return Promise.all(items.map(({ id }) => client.api.get(`/orders/${id}`)));
}

function expectOrderSent(page) {
  return expect(
    page.getByRole('heading', { name: 'Order sent' }),
  ).toBeVisible();
}

let client;
let page;

test.beforeEach(async ({ openApp }) => {
  client = await createClient({ farm: { species: ['cattle', 'sheep'] } });
  page = await openApp(client.email);
});

test('a client creates a pending joint order with coded samples', async () => {
  await fillSamples(page, ['UK 123456 700412', '0042']);
  await continueToReview(page);
  await pressButton(page, 'Send order');
  await expectOrderSent(page);

  const [order] = await listOrders(client);
  expect(order).toMatchObject({
    status: 'pending',
    isJoint: true,
    code: expect.stringMatching(/^ZL-\d{4}-\d{6}$/),
    samples: [
      { code: `${order.code}-S1`, animalRef: 'UK 123456 700412' },
      { code: `${order.code}-S2`, animalRef: '0042' },
    ],
  });
  await expect(page.getByText(`${order.code}-S1`)).toBeVisible();
  await expect(page.getByText(`${order.code}-S2`)).toBeVisible();
  await pressButton(page, 'View order');
  await expect(page.getByText('Pending').last()).toBeVisible();
});

test('numbers the tubes of several groups in entry order', async () => {
  await fillSamples(page, ['Daisy']);
  await pressButton(page, 'Add another group');
  await page.getByRole('radio', { name: 'Sheep' }).click();
  await chooseAnalysis(page, 'Faeces', 'Faecal egg count');
  await typeAnimals(page, ['Ewe 7']);
  await pressButton(page, 'Group 1 (1)');
  await typeAnimals(page, ['Bella']);
  await continueToReview(page);
  await pressButton(page, 'Send order');
  await expectOrderSent(page);

  const [order] = await listOrders(client);
  expect(order.samples).toMatchObject([
    { animalRef: 'Daisy', species: 'cattle', sampleType: 'serum' },
    { animalRef: 'Ewe 7', species: 'sheep', sampleType: 'faeces' },
    { animalRef: 'Bella', species: 'cattle', sampleType: 'serum' },
  ]);
});

test('a retry after an unreachable server makes one order', async () => {
  await fillSamples(page, ['Daisy']);
  await continueToReview(page);
  await sendWithLostResponse(page);

  await pressButton(page, 'Retry');

  await expectOrderSent(page);
  expect(await listOrders(client)).toHaveLength(1);
});

test('offers a second order when a sent draft was edited', async () => {
  await resendEditedOrder(page);

  await expect(page.getByText(/already sent as ZL\u2011/)).toBeVisible();
  await pressButton(page, 'Send as a second order');

  await expectOrderSent(page);
  const orders = await listOrders(client);
  expect(orders.map(order => order.samples.length)).toEqual([2, 1]);
});

test('adds the text left in the field on Continue', async () => {
  await fillSamples(page, ['Daisy']);
  await getAnimalField(page).fill('Bella');

  await continueToReview(page);

  await expect(page.getByText('Bella')).toBeVisible();
});

test('shows a refused animal ID on its row', async () => {
  await fillSamples(page, ['Daisy', 'Bella']);
  await continueToReview(page);
  // The wizard refuses such an ID itself, so it is put in on the way to the server.
  await page.route('**/api/orders', route =>
    route.continue({
      postData: route.request().postData().replace('Bella', '9.82E+14'),
    }),
  );
  expectRequestFailure(page, 422);

  await pressButton(page, 'Send order');

  await expect(page.getByText('The lab could not accept S2.')).toBeVisible();
  await expect(page.getByText(/A spreadsheet has shortened/)).toBeVisible();
});

test('asks before discarding the draft', async () => {
  await fillSamples(page, ['Daisy']);

  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');

  await openWizard(page);
  await pressButton(page, 'Continue');
  await expect(page.getByText('0 added')).toBeVisible();
});
