import {
  buildSamples,
  createClient,
  createOrder,
  expect,
  test,
} from './support';
import {
  buildTags,
  openSamplesStep,
  orderAgain,
  scanTag,
} from './support/herdOrdering';
import { continueToReview, fillSamples, pressButton } from './support/newOrder';
import { pasteLines } from './support/resultImport';
import { countTaps } from './support/tapCounter';

let client;

test.beforeEach(async () => {
  client = await createClient({ farm: { species: ['cattle'] } });
});

/** Sends the order from the review step, and returns its samples as stored. */
async function sendOrder(page) {
  await pressButton(page, 'Send order');
  await expect(page.getByRole('heading', { name: 'Order sent' })).toBeVisible();
  const { items } = await client.api.get('/orders');
  return (await client.api.get(`/orders/${items[0].id}`)).samples;
}

test('200 animals with two analyses take at most 15 taps and one paste', async ({
  openApp,
}) => {
  const tags = buildTags(200);
  const page = await openApp(client.email);
  const getTapCount = await countTaps(page);

  await pressButton(page, 'New order');
  await pressButton(page, 'Continue');
  await page.getByRole('button', { name: 'Sample type' }).click();
  await page.getByRole('radio', { name: 'Serum' }).click();
  await page.getByRole('button', { name: 'Analyses' }).click();
  await page.getByRole('checkbox', { name: 'BVD antibodies' }).click();
  await page.getByRole('checkbox', { name: 'Johne' }).click();
  await pressButton(page, 'Done');
  await pasteLines(page, tags);
  await pressButton(page, 'Add 200 animals');
  await continueToReview(page);

  expect(await sendOrder(page)).toMatchObject(
    tags.map(animalRef => ({ animalRef, analysisCodes: ['BVD-AB', 'MAP-AB'] })),
  );
  expect(await getTapCount()).toBeLessThanOrEqual(15);
});

test('repeating an order takes at most 6 taps', async ({ openApp }) => {
  const samples = buildSamples(3);
  samples[1] = { ...samples[1], isLot: true, analysisCodes: ['MAP-AB'] };
  const order = await createOrder(client, { samples });
  const page = await openApp(client.email);
  const getTapCount = await countTaps(page);

  await orderAgain(page, order);
  await pressButton(page, 'Continue');

  expect(await sendOrder(page)).toMatchObject(
    order.samples.map(({ animalRef, animalId, analysisCodes }) => ({
      animalRef,
      animalId,
      analysisCodes,
    })),
  );
  expect(await getTapCount()).toBeLessThanOrEqual(6);
});

test('ordering again keeps a started draft unless confirmed', async ({
  openApp,
}) => {
  const order = await createOrder(client);
  const page = await openApp(client.email);
  await fillSamples(page, ['Daisy']);
  await pressButton(page, 'Close');
  await pressButton(page, 'Keep draft');

  await orderAgain(page, order);
  await pressButton(page, 'Continue my draft');

  await expect(
    page.getByRole('button', { name: 'Edit S1, Daisy' }),
  ).toBeVisible();
});

test('scans, a range, a recent animal and a file keep their entry order', async ({
  openApp,
}) => {
  const earlierOrder = await createOrder(client);
  const page = await openApp(client.email);
  await openSamplesStep(page);

  await pressButton(page, 'Scan');
  await scanTag(page, 'UK 123456 700412');
  await scanTag(page, 'uk123456700412');
  await expect(page.getByText('Already added', { exact: true })).toBeVisible();
  await pressButton(page, 'Done');

  await pressButton(page, 'Range');
  await page.getByLabel('Name (optional)').fill('Pen');
  await page.getByLabel('Last number').fill('2');
  await pressButton(page, 'Add 2 samples');

  await pressButton(page, 'Recent');
  await page.getByRole('searchbox', { name: 'Search animals' }).fill('cow2');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await page.getByRole('checkbox', { name: 'Cow 2' }).click();
  await pressButton(page, 'Add 1 animal');

  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'File');
  await (
    await fileChooser
  ).setFiles({
    name: 'tags.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('EID\r\n982000123456789\r\n'),
  });
  await pressButton(page, 'Add 1 animal');
  await continueToReview(page);

  expect(await sendOrder(page)).toMatchObject([
    { animalRef: 'UK 123456 700412' },
    { animalRef: expect.stringMatching(/^Pen.*1$/), animalId: null },
    { animalRef: expect.stringMatching(/^Pen.*2$/), animalId: null },
    { animalRef: 'Cow 2', animalId: earlierOrder.samples[1].animalId },
    { animalRef: '982000123456789' },
  ]);
});

test('an undone removal and a change of analyses keep the tube order', async ({
  openApp,
}) => {
  const page = await openApp(client.email);
  await fillSamples(page, ['Daisy', 'Bella', 'Rosie']);

  await pressButton(page, 'Remove S1, Daisy');
  await pressButton(page, 'Undo');
  await pressButton(page, 'Edit S2, Bella');
  await page.getByRole('checkbox', { name: 'Johne' }).click();
  await pressButton(page, 'Save');
  await continueToReview(page);

  expect(await sendOrder(page)).toMatchObject([
    { animalRef: 'Daisy', analysisCodes: ['BVD-AB'] },
    { animalRef: 'Bella', analysisCodes: ['BVD-AB', 'MAP-AB'] },
    { animalRef: 'Rosie', analysisCodes: ['BVD-AB'] },
  ]);
});
