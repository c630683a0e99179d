import {
  buildSamples,
  createClient,
  createOrder,
  expect,
  expectRequestFailure,
  test,
  TEST_LOGINS,
} from '../support';
import { pressButton } from '../support/labScreens';
import { openReceiveTab, scanCode, setCameraStatus } from '../support/scanner';

test('receive', async ({ openApp, capture }) => {
  const order = await createOrder(await createClient(), {
    samples: buildSamples(24),
  });
  const page = await openApp(TEST_LOGINS.lab);
  expectRequestFailure(page, 404);
  await setCameraStatus(page, 'blocked');
  await openReceiveTab(page);
  await expect(page.getByText('Open Settings')).toBeVisible();
  await capture(page, { name: 'camera-blocked' });

  await pressButton(page, 'Open Settings');
  await page.getByRole('tab', { name: 'Home' }).click();
  await openReceiveTab(page);
  await scanCode(page, order.code);
  await pressButton(page, 'Sample 3, not received');
  await capture(page);

  await scanCode(page, 'ZL-2020-999999');
  await scanCode(page, order.samples[0].code);
  await expect(page.getByText('Undo receipt')).toBeVisible();
  await capture(page, { name: 'tube' });

  await pressButton(page, 'Correct sample');
  await capture(page, { name: 'correction' });
});
