import { createClient, expect, test, TEST_LOGINS } from '../support';
import {
  createStaffMember,
  openStaff,
  openTab,
} from '../support/accountScreens';
import { pressButton } from '../support/newOrder';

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

test('account-settings', async ({ openApp, capture }) => {
  const page = await openApp((await createClient()).email);
  await openTab(page, 'Profile');
  await page.getByText('Delete account').scrollIntoViewIfNeeded();
  await capture(page);
  await pressButton(page, 'Edit name');
  await capture(page, { name: 'edit-name' });
  await pressButton(page, 'Back');
  await pressButton(page, 'Delete account');
  await capture(page, { name: 'delete-account' });
  await pressButton(page, 'Delete my account');
  await capture(page, { name: 'delete-account-confirmation' });
});
