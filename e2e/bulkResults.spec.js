import { expect, expectRequestFailure, test, TEST_LOGINS } from './support';
import {
  COGGINS_TEST,
  createPartlyReceivedOrder,
  openAnalyteList,
} from './support/bulkResults';
import {
  getResultRow,
  openSampleSheet,
  pressButton,
  typeValues,
} from './support/labScreens';

test('Next moves down the list, past a tube that has not arrived', async ({
  openApp,
}) => {
  const order = await createPartlyReceivedOrder(20);
  const page = await openApp(TEST_LOGINS.lab);
  await openAnalyteList(page, order);

  await typeValues(page, 'S1 · Cow 1', [...Array(11).fill('0.05'), '0.9']);

  await expect(page.getByText('12 of 20 saved')).toBeVisible();
  await expect(getResultRow(page, 'S13 · Cow 13')).toContainText('Positive');
});

test('sets the remaining of 200 samples and marks them final, in one request each', async ({
  openApp,
}) => {
  const order = await createPartlyReceivedOrder(200, COGGINS_TEST);
  const page = await openApp(TEST_LOGINS.lab);
  await openAnalyteList(page, order);
  await pressButton(getResultRow(page, 'S3 · Cow 3'), 'Positive');
  await pressButton(page, 'Set the remaining to Negative');
  await expect(page.getByText('Set the remaining to Negative?')).toBeVisible();
  const actions = [];
  page.on('request', request => {
    if (['POST', 'PUT'].includes(request.method())) {
      actions.push(request.url().split('/').at(-1));
    }
  });

  await pressButton(page, 'Set 198 samples to Negative');
  await expect(page.getByText('2 samples skipped:')).toBeVisible();
  await pressButton(page, 'Done');
  await pressButton(page, 'Back to order');
  await pressButton(page, 'Mark 199 samples final');

  await expect(page.getByText('199 samples marked final')).toBeVisible();
  await expect(
    page.getByText('This sample has not been received.'),
  ).toBeVisible();
  expect(actions).toEqual(['fill-remaining', 'finalise']);
});

test('does not set the remaining while a typed value is refused', async ({
  openApp,
}) => {
  const order = await createPartlyReceivedOrder(3, {
    species: 'pig',
    analysisCodes: ['PRRS-PCR'],
  });
  const page = await openApp(TEST_LOGINS.lab);
  expectRequestFailure(page, 422);
  await openAnalyteList(page, order);
  await typeValues(page, 'S1 · Cow 1', ['2x.5']);

  await pressButton(page, 'Set the remaining to Not detected');

  await expect(
    page.getByText('Correct the values marked in red first.'),
  ).toBeVisible();
});

test('an analysis of the worklist opens its orders', async ({ openApp }) => {
  const order = await createPartlyReceivedOrder(3, {
    species: 'cat',
    analysisCodes: ['FELV-FIV'],
  });
  const page = await openApp(TEST_LOGINS.lab);
  await page.getByRole('tab', { name: 'Worklist' }).click();
  await pressButton(page, 'Show by analysis');

  await page.getByRole('button', { name: /^FeLV antigen and FIV/ }).click();

  await expect(page.getByRole('button', { name: order.code })).toBeVisible();
});

test('corrects the animal ID from the result form', async ({ openApp }) => {
  const order = await createPartlyReceivedOrder(1);
  const page = await openApp(TEST_LOGINS.lab);
  await openSampleSheet(page, order);

  await pressButton(page, 'Correct sample');
  await page.getByRole('textbox', { name: 'Animal ID' }).fill('Cow 71');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Misread tag');
  await pressButton(page, 'Save correction');

  await expect(page.getByText('Cow 71 · Cattle · Serum')).toBeVisible();
});
