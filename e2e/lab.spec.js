import {
  buildSamples,
  createClient,
  createOrder,
  expect,
  expectRequestFailure,
  finaliseSamples,
  receiveSamples,
  signIn,
  test,
  TEST_LOGINS,
} from './support';
import { createPartlyReceivedOrder } from './support/bulkResults';
import { getCustodySteps } from './support/custody';
import {
  getResultInput,
  getResultRow,
  METABOLIC_PROFILE,
  openLabOrder,
  openSampleSheet,
  pressButton,
  typeValues,
} from './support/labScreens';

const RATIO = 'S/P ratio';

async function createReceivedOrder(samples) {
  const client = await createClient();
  return {
    client,
    order: await createOrder(client, { status: 'in_progress', samples }),
  };
}

async function getSampleSheet(sample) {
  const { api } = await signIn(TEST_LOGINS.lab);
  return api.get(`/lab/samples/${sample.id}`);
}

test.describe('results', () => {
  test('shows the client a finalised sample as Provisional and the other as Processing', async ({
    openApp,
  }) => {
    const { client, order } = await createReceivedOrder();
    const page = await openApp(TEST_LOGINS.lab);
    await openLabOrder(page, order);

    await pressButton(page, 'Enter results');
    await getResultInput(page, RATIO).fill('1,25');
    await pressButton(page, 'Mark sample final');
    await expect(page.getByText('Cow 2 · Cattle · Serum')).toBeVisible();

    const clientPage = await openApp(client.email);
    await clientPage.getByRole('tab', { name: 'Orders' }).click();
    await clientPage.getByRole('button', { name: order.code }).click();
    await expect(
      clientPage.getByText('Provisional', { exact: true }),
    ).toHaveCount(1);
    await expect(clientPage.getByText('1.25')).toBeVisible();
    await expect(
      clientPage.getByText('Processing', { exact: true }),
    ).toHaveCount(1);
  });

  test('saves and flags each value as Next moves down the fields', async ({
    openApp,
  }) => {
    const { order } = await createReceivedOrder(
      buildSamples(1, METABOLIC_PROFILE),
    );
    const page = await openApp(TEST_LOGINS.lab);
    await openSampleSheet(page, order);

    await typeValues(page, 'β-hydroxybutyrate', ['3.1', '0.2', '5']);

    await expect(page.getByText('3 of 5 saved')).toBeVisible();
    await expect(getResultRow(page, 'β-hydroxybutyrate')).toContainText('High');
    await expect(getResultInput(page, 'Albumin')).toBeFocused();
    const { fields } = await getSampleSheet(order.samples[0]);
    expect(fields.slice(0, 3).map(field => field.result.value)).toEqual([
      '3.10',
      '0.20',
      '5',
    ]);
  });

  test('keeps an invalid value in its field and the sample open', async ({
    openApp,
  }) => {
    const { order } = await createReceivedOrder();
    const page = await openApp(TEST_LOGINS.lab);
    await openSampleSheet(page, order);
    expectRequestFailure(page, 422);

    await getResultInput(page, RATIO).fill('1.2.3');
    await page.keyboard.press('Enter');

    await expect(getResultRow(page, RATIO).getByRole('alert')).toBeVisible();
    await expect(getResultInput(page, RATIO)).toHaveValue('1.2.3');
    await expect(
      page.getByRole('button', { name: 'Mark sample final' }),
    ).toBeDisabled();
  });

  test('asks before leaving a sample with a refused value', async ({
    openApp,
  }) => {
    const { order } = await createReceivedOrder();
    const page = await openApp(TEST_LOGINS.lab);
    await openSampleSheet(page, order);
    expectRequestFailure(page, 422);

    await getResultInput(page, RATIO).fill('abc');
    await pressButton(page, 'Next sample');
    await pressButton(page, 'Keep editing');

    await expect(getResultInput(page, RATIO)).toHaveValue('abc');
  });

  test('leads from a sample that has not arrived to Receive', async ({
    openApp,
  }) => {
    const order = await createPartlyReceivedOrder(2);
    const page = await openApp(TEST_LOGINS.lab);
    await openSampleSheet(page, order, 2);

    await pressButton(page, 'Receive samples');

    await expect(page.getByText('Receive the other 1')).toBeVisible();
  });

  test('saves the typed value on Back', async ({ openApp }) => {
    const { order } = await createReceivedOrder();
    const page = await openApp(TEST_LOGINS.lab);
    await openSampleSheet(page, order);

    await getResultInput(page, RATIO).fill('0.12');
    await pressButton(page, 'Back');

    await expect(
      page.getByRole('button', { name: order.samples[0].code }),
    ).toContainText('Processing');
    expect(
      (await getSampleSheet(order.samples[0])).fields[0].result.value,
    ).toBe('0.12');
  });

  test('shows the saved value after a colleague’s change', async ({
    openApp,
  }) => {
    const { order } = await createReceivedOrder();
    const page = await openApp(TEST_LOGINS.lab);
    const colleaguePage = await openApp(TEST_LOGINS.lab);
    await openSampleSheet(page, order);
    await openSampleSheet(colleaguePage, order);
    await typeValues(colleaguePage, RATIO, ['0.11']);
    await expect(colleaguePage.getByText('1 of 1 saved')).toBeVisible();
    expectRequestFailure(page, 409);

    await typeValues(page, RATIO, ['0.99']);

    await expect(page.getByRole('alert')).toContainText(
      'changed in the meantime',
    );
    await expect(page.getByText('Saved value: 0.11')).toBeVisible();
    await pressButton(page, 'Replace with mine');
    await expect(getResultRow(page, RATIO)).toContainText('Positive');
  });

  test('finalises a sample with one analyte marked not tested', async ({
    openApp,
  }) => {
    const { order } = await createReceivedOrder(
      buildSamples(1, METABOLIC_PROFILE),
    );
    const page = await openApp(TEST_LOGINS.lab);
    await openSampleSheet(page, order);
    await typeValues(page, 'β-hydroxybutyrate', ['0.5', '0.2', '5', '30']);

    await pressButton(page, 'Mark one value as not tested');
    await page.getByRole('button', { name: /^AST/ }).click();
    await pressButton(page, 'Haemolysed');
    await pressButton(page, 'Mark as not tested');
    await pressButton(page, 'Mark sample final');

    await expect(
      page.getByRole('button', { name: 'Review and publish' }),
    ).toBeVisible();
    expect(
      (await getSampleSheet(order.samples[0])).fields[4].result.notTestedReason,
    ).toBe('Haemolysed');
  });

  test('closes a missing sample as not tested', async ({ openApp }) => {
    const client = await createClient();
    const order = await createOrder(client);
    await receiveSamples(order, [order.samples[0]]);
    const page = await openApp(TEST_LOGINS.lab);
    await openSampleSheet(page, order, 2);

    await pressButton(page, 'Sample cannot be tested');
    await pressButton(page, 'Never arrived');
    await pressButton(page, 'Close as not tested');

    await expect(
      page.getByText('This sample is closed as not tested.'),
    ).toBeVisible();
    const { samples } = await client.api.get(`/orders/${order.id}`);
    expect(samples[1].notTestedReason).toBe('Never arrived');
  });

  test('withdraws the provisional result of a reopened sample', async ({
    openApp,
  }) => {
    const { client, order } = await createReceivedOrder();
    await finaliseSamples(order, [order.samples[0]], { RATIO: '0.12' });
    const page = await openApp(TEST_LOGINS.lab);
    await openSampleSheet(page, order);

    await pressButton(page, 'Reopen sample');
    await pressButton(page, 'Repeating the test');
    await pressButton(page, 'Reopen');

    await expect(getResultInput(page, RATIO)).toHaveValue('0.12');
    const { samples } = await client.api.get(`/orders/${order.id}`);
    expect(samples[0].results).toEqual([]);
  });
});

test('opens a worklist stage from its tile on Home', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.lab);

  await page.getByRole('button', { name: /^Expected, \d+/ }).click();

  await expect(
    page.getByRole('button', { name: 'Expected', exact: true }),
  ).toHaveAttribute('aria-pressed', 'true');
  await expect(page.getByText(/Dispatch/).first()).toBeVisible();
});

test.describe('order menu', () => {
  async function openOrderMenu(openApp) {
    const { order } = await createReceivedOrder(buildSamples(1));
    const page = await openApp(TEST_LOGINS.lab);
    await openLabOrder(page, order);
    await pressButton(page, 'More actions');
    return { page, order };
  }

  test('opens the chain of custody', async ({ openApp }) => {
    const { page } = await openOrderMenu(openApp);

    await pressButton(page, 'Chain of custody');

    await expect(getCustodySteps(page).last()).toContainText(/received/i);
  });

  test('opens the labels', async ({ openApp }) => {
    const { page, order } = await openOrderMenu(openApp);

    await pressButton(page, 'Print labels');

    await expect(page.getByRole('img', { name: 'PDF page 1' })).toContainText(
      order.code,
    );
  });
});
