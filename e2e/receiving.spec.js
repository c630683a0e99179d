import {
  buildSamples,
  createClient,
  createOrder,
  expect,
  expectRequestFailure,
  test,
  TEST_LOGINS,
} from './support';
import { lookUpCode, openLabOrder, pressButton } from './support/labScreens';
import { openReceiveTab, scanCode, setCameraStatus } from './support/scanner';
import { countTaps } from './support/tapCounter';

async function openWithOrder(openApp, sampleCount) {
  const client = await createClient();
  const order = await createOrder(client, {
    samples: buildSamples(sampleCount),
  });
  const page = await openApp(TEST_LOGINS.lab);
  return { page, order, getOrder: () => client.api.get(`/orders/${order.id}`) };
}

function getReceivedCells(page) {
  return page.getByLabel(/^Sample \d+, received$/);
}

test.describe('typing', () => {
  test('shows "Unknown code" for a code that the lab does not know', async ({
    openApp,
  }) => {
    const page = await openApp(TEST_LOGINS.lab);
    expectRequestFailure(page, 404);

    await lookUpCode(page, 'ZL-2020-999999');

    await expect(page.getByRole('alert')).toHaveText('Unknown code');
  });

  test('receives a sample by its typed code', async ({ openApp }) => {
    const client = await createClient();
    const order = await createOrder(client);
    const page = await openApp(TEST_LOGINS.lab);

    await lookUpCode(page, ` ${order.samples[0].code.toLowerCase()} `);
    await pressButton(page, 'Mark received');

    await expect(page.getByText(/^Received on/)).toBeVisible();
    await expect(page.getByRole('listitem')).toHaveText(
      `${order.samples[0].code}Received`,
    );
    await expect(
      page.getByRole('button', { name: 'Sample 2, not received' }),
    ).toBeVisible();
    expect((await client.api.get(`/orders/${order.id}`)).status).toBe(
      'in_progress',
    );
  });

  test('says when a sample was already received', async ({ openApp }) => {
    const order = await createOrder(await createClient(), {
      status: 'in_progress',
    });
    const page = await openApp(TEST_LOGINS.lab);

    await lookUpCode(page, order.samples[0].code);

    await expect(
      page.getByText(/Already received on .+, \d\d:\d\d/),
    ).toBeVisible();
  });

  test('receives nothing for an order code', async ({ openApp }) => {
    const client = await createClient();
    const order = await createOrder(client);
    const page = await openApp(TEST_LOGINS.lab);

    await lookUpCode(page, order.code);

    await expect(
      page.getByRole('button', { name: /not received/ }),
    ).toHaveCount(2);
    expect((await client.api.get(`/orders/${order.id}`)).status).toBe(
      'pending',
    );
  });

  test('names the business to contact about a cancelled order', async ({
    openApp,
  }) => {
    const client = await createClient({ businessName: 'Ash Farms' });
    const order = await createOrder(client, { status: 'cancelled' });
    const page = await openApp(TEST_LOGINS.lab);

    await lookUpCode(page, order.samples[0].code);

    await expect(page.getByRole('alert')).toContainText(
      'cancelled. Contact Ash Farms',
    );
    await expect(
      page.getByRole('button', { name: 'Mark received' }),
    ).toBeHidden();
  });

  test('opens a pending order’s grid from the order', async ({ openApp }) => {
    const order = await createOrder(await createClient());
    const page = await openApp(TEST_LOGINS.lab);
    await openLabOrder(page, order);

    await pressButton(page, 'Receive samples');
    await pressButton(page, 'Receive all 2');

    await expect(
      page.getByRole('button', { name: /\d, received/ }),
    ).toHaveCount(2);
  });
});

test.describe('scanning', () => {
  test('receives a box of 200 with one scan, two taps and one request', async ({
    openApp,
  }) => {
    const { page, order } = await openWithOrder(openApp, 200);
    const receiptRequests = [];
    page.on('request', request => {
      if (request.url().endsWith('/receive')) {
        receiptRequests.push(request);
      }
    });
    const getTapCount = await countTaps(page);

    await openReceiveTab(page);
    await scanCode(page, order.code);
    await expect(page.getByLabel('Receive all 200')).toBeInViewport();
    await pressButton(page, 'Receive all 200');

    await expect(getReceivedCells(page)).toHaveCount(200);
    expect(await getTapCount()).toBeLessThanOrEqual(2);
    expect(receiptRequests).toHaveLength(1);
  });

  test('receives all but the marked samples', async ({ openApp }) => {
    const { page, order, getOrder } = await openWithOrder(openApp, 3);
    await openReceiveTab(page);
    await scanCode(page, order.code);

    await pressButton(page, 'Sample 2, not received');
    await pressButton(page, 'Receive 2, leave 1 missing');

    await expect(page.getByText('2 samples received')).toBeVisible();
    expect((await getOrder()).samples.map(({ status }) => status)).toEqual([
      'received',
      'expected',
      'received',
    ]);
  });

  test('loses no keyboard scan while an earlier one is in flight', async ({
    openApp,
  }) => {
    const { page, order } = await openWithOrder(openApp, 3);
    await openReceiveTab(page);
    let releaseRequests;
    const release = new Promise(resolve => {
      releaseRequests = resolve;
    });
    await page.route('**/lab/lookup*', route =>
      release.then(() => route.continue()),
    );
    const field = page.getByLabel('Order or sample code');
    await field.focus();

    await page.keyboard.type(
      order.samples.map(({ code }) => `${code}\n`).join(''),
    );
    await expect(page.getByText('Checking…')).toHaveCount(3);
    releaseRequests();

    await expect(getReceivedCells(page)).toHaveCount(3);
    await expect(field).toBeFocused();
    await expect(field).toHaveValue('');
  });

  test('keeps an unknown code visible after the next scan', async ({
    openApp,
  }) => {
    const { page, order } = await openWithOrder(openApp, 1);
    expectRequestFailure(page, 404);
    await openReceiveTab(page);

    await scanCode(page, 'ZL-2020-999999');
    await scanCode(page, order.samples[0].code);

    await expect(getReceivedCells(page)).toHaveCount(1);
    await expect(page.getByText('Unknown code')).toBeInViewport();
  });

  test('retries a scan that failed', async ({ openApp }) => {
    const { page, order } = await openWithOrder(openApp, 1);
    expectRequestFailure(page, 503);
    await openReceiveTab(page);
    await page.route('**/receive', route => route.fulfill({ status: 503 }), {
      times: 1,
    });

    await scanCode(page, order.samples[0].code);
    await pressButton(page, `Retry ${order.samples[0].code}`);

    await expect(getReceivedCells(page)).toHaveCount(1);
  });

  test('undoes a mistaken receipt', async ({ openApp }) => {
    const { page, order, getOrder } = await openWithOrder(openApp, 2);
    await openReceiveTab(page);
    await scanCode(page, order.samples[0].code);

    await pressButton(page, 'Undo receipt');

    await expect(page.getByLabel('Mark received')).toBeVisible();
    expect((await getOrder()).status).toBe('pending');
  });

  test('corrects an animal ID', async ({ openApp }) => {
    const { page, order } = await openWithOrder(openApp, 1);
    await openReceiveTab(page);
    await scanCode(page, order.samples[0].code);

    await pressButton(page, 'Correct sample');
    await page.getByRole('textbox', { name: 'Animal ID' }).fill('0042');
    await page.getByRole('textbox', { name: 'Reason' }).fill('Label differs');
    await pressButton(page, 'Save correction');

    await expect(page.getByText('0042', { exact: true })).toBeVisible();
  });

  test('starts the camera once it is allowed', async ({ openApp }) => {
    const page = await openApp(TEST_LOGINS.lab);
    await setCameraStatus(page, 'undetermined');
    await openReceiveTab(page);

    await pressButton(page, 'Allow camera');

    await expect(page.getByLabel('Simulate scan')).toBeVisible();
  });
});
