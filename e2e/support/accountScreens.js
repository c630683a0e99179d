import { TEST_LOGINS, createEmail } from './accounts';
import { signIn } from './api';
import { pressButton } from './newOrder';

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export async function openStaff(page) {
  await openTab(page, 'Manage');
  await pressButton(page, /^Staff/);
}

export async function openAccountDeletion(page) {
  await openTab(page, 'Profile');
  await pressButton(page, 'Delete account');
}

export async function createStaffMember(displayName) {
  const lab = await signIn(TEST_LOGINS.lab);
  return lab.api.post('/lab/staff', { email: createEmail(), displayName });
}
