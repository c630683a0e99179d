import {
  buildSamples,
  createClient,
  createOrder,
  expect,
  expectRequestFailure,
  receiveSamples,
  setOffline,
  test,
  TEST_LOGINS,
} from '../support';
import { lookUpCode, pressButton } from '../support/labScreens';
import { captureInFlight } from '../support/requestStates';
import { openReceiveTab, scanCode, setCameraStatus } from '../support/scanner';

const MISSING_INDEXES = [9, 23, 24];

/** Hides the preview's stand-in for the camera, which still takes input. */
function hideScanField(page) {
  return page.addStyleTag({
    content: '[aria-label="Simulate scan"] { opacity: 0; }',
  });
}

test('camera', async ({ openApp, capture }) => {
  const page = await openApp(TEST_LOGINS.lab);
  await setCameraStatus(page, 'blocked');
  await openReceiveTab(page);
  await expect(page.getByText('Open Settings')).toBeVisible();
  await capture(page, { name: 'camera-blocked' });

  await page.getByRole('tab', { name: 'Home' }).click();
  await setCameraStatus(page, 'denied');
  await openReceiveTab(page);
  await expect(page.getByText(/Camera access was declined/)).toBeVisible();
  await capture(page, { name: 'camera-denied' });
});

test('receive', async ({ openApp, capture }) => {
  const client = await createClient({ farm: { name: 'Millbrook Dairy' } });
  const order = await createOrder(client, { samples: buildSamples(24) });
  await receiveSamples(
    order,
    order.samples.filter(({ index }) => !MISSING_INDEXES.includes(index)),
  );
  const page = await openApp(TEST_LOGINS.lab);
  expectRequestFailure(page, 404);
  await openReceiveTab(page);
  await hideScanField(page);
  await scanCode(page, order.code);
  await expect(page.getByText('Receive the other 3')).toBeVisible();
  await capture(page);

  await pressButton(page, 'Sample 9, not received');
  await scanCode(page, 'ZL-2020-999999');
  await scanCode(page, order.samples[22].code);
  await expect(page.getByText('Undo receipt')).toBeVisible();
  await capture(page, { name: 'tube', height: 1200 });

  await pressButton(page, 'Correct sample');
  await capture(page, { name: 'correction' });
});

test('offline', async ({ openApp, capture }) => {
  const page = await openApp(TEST_LOGINS.lab);
  await openReceiveTab(page);
  await hideScanField(page);
  await expect(page.getByText('Ready for the next box')).toBeVisible();
  await capture(page, { name: 'empty' });

  await setOffline(page, true);
  await scanCode(page, 'ZL-2020-999999-S1');
  await expect(page.getByText('Not confirmed', { exact: true })).toBeVisible();
  await capture(page);
});

test('box', async ({ openApp, capture }) => {
  const client = await createClient();
  const order = await createOrder(client);
  const cancelledOrder = await createOrder(client, { status: 'cancelled' });
  const page = await openApp(TEST_LOGINS.lab);
  await lookUpCode(page, order.code);
  await hideScanField(page);
  await captureInFlight(page, capture, {
    name: 'receiving',
    pathPrefix: `/lab/orders/${order.id}/receive`,
    startAction: () => pressButton(page, 'Receive all 2'),
  });
  await expect(page.getByText('2 samples received')).toBeVisible();
  await capture(page, { name: 'received' });

  await lookUpCode(page, cancelledOrder.code);
  await expect(page.getByRole('alert')).toContainText(client.business.name);
  await capture(page, { name: 'receipt refused' });
});
