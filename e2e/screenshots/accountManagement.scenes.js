import {
  createClient,
  createOrder,
  expect,
  expectRequestFailure,
  setOffline,
  test,
  TEST_LOGINS,
} from '../support';
import {
  createStaffMember,
  openAccountDeletion,
  openStaff,
  openTab,
} from '../support/accountScreens';
import { pressButton } from '../support/newOrder';
import { captureInFlight } from '../support/requestStates';

test.slow();

test('staff', async ({ openApp, capture }) => {
  const { email } = await createStaffMember('Ana Ruiz');
  const page = await openApp(TEST_LOGINS.lab);
  await openTab(page, 'Manage');
  await capture(page, { name: 'manage' });
  await openStaff(page);
  await pressButton(
    page.getByRole('group').filter({ hasText: email }),
    'Deactivate',
  );
  await pressButton(page, 'Deactivate account');
  await expect(page.getByText('Deactivated', { exact: true })).toBeVisible();
  await capture(page);
  await pressButton(page, 'Add colleague');
  await capture(page, { name: 'add-colleague' });
});

test('edit name', async ({ openApp, capture }) => {
  const page = await openApp((await createClient()).email);
  await openTab(page, 'Profile');
  await pressButton(page, 'Edit name');
  await page.getByLabel('Your name').fill('Alex Rivera');
  await capture(page);
  await captureInFlight(page, capture, {
    name: 'edit name saving',
    pathPrefix: '/me',
    startAction: () => pressButton(page, 'Save'),
  });
});

test('delete account', async ({ openApp, capture }) => {
  const client = await createClient();
  await createOrder(client, { status: 'in_progress' });
  const page = await openApp(client.email);
  await openAccountDeletion(page);
  await capture(page);

  await setOffline(page, true);
  await expect(page.getByText('Deleting needs a connection.')).toBeVisible();
  await capture(page, { name: 'delete account offline' });
  await setOffline(page, false);

  await pressButton(page, 'Delete my account');
  await capture(page, { name: 'delete account confirmation' });

  expectRequestFailure(page, 409);
  await captureInFlight(page, capture, {
    name: 'deleting account',
    pathPrefix: '/me',
    startAction: () => pressButton(page, 'Yes, delete it'),
  });
  await expect(page.getByText(/^The lab is working on order/)).toBeVisible();
  await capture(page, { name: 'delete account refused' });
});

for (const role of ['vet', 'lab']) {
  test(`delete account ${role}`, async ({ openApp, capture }) => {
    const page = await openApp(TEST_LOGINS[role]);
    await openAccountDeletion(page);
    await expect(page.getByText('What the lab keeps')).toBeVisible();
    await capture(page);
  });
}
