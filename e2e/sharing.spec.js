import {
  createOrder,
  createVet,
  expect,
  linkVet,
  setShare,
  test,
} from './support';
import {
  createLinkedAccounts,
  openNotifications,
  openShareSheet,
} from './support/approvalScreens';
import { pressButton } from './support/newOrder';
import { openOrder } from './support/orderScreens';

const COMMENTS = 'Retest in eight weeks.';

test('hides a report from the veterinarian until the client shares it', async ({
  openApp,
}) => {
  const { client, vet } = await createLinkedAccounts();
  const order = await createOrder(client, {
    vet,
    status: 'delivered',
    comments: COMMENTS,
  });
  const vetPage = await openApp(vet.email);
  await openOrder(vetPage, order);
  await expect(vetPage.getByText(/has not shared the report/)).toBeVisible();
  await expect(
    vetPage.getByRole('button', { name: 'Open report' }),
  ).toBeHidden();

  const clientPage = await openApp(client.email);
  await openShareSheet(clientPage, order);
  const shareSwitch = clientPage.getByRole('switch', {
    name: vet.user.displayName,
  });
  await shareSwitch.click();
  await expect(shareSwitch).toBeChecked();

  await vetPage.goto('/');
  await openNotifications(vetPage);
  await vetPage.getByRole('button', { name: /Report available/ }).click();
  await expect(vetPage.getByText(COMMENTS)).toBeVisible();
});

test('withdraws one veterinarian’s share and keeps the other’s', async ({
  openApp,
}) => {
  const { client, vet } = await createLinkedAccounts();
  const otherVet = await createVet({ displayName: 'Omar Said' });
  await linkVet(client, otherVet, { autoShare: true });
  const order = await createOrder(client, { status: 'delivered' });
  await setShare(client, order, vet);

  const page = await openApp(client.email);
  await openShareSheet(page, order);
  const shareSwitch = page.getByRole('switch', { name: 'Omar Said' });
  await shareSwitch.click();
  await expect(shareSwitch).not.toBeChecked();

  expect((await otherVet.api.get('/reports')).items).toHaveLength(0);
  expect((await vet.api.get('/reports')).items).toHaveLength(1);
});

test('opens the share sheet from the report notification', async ({
  openApp,
}) => {
  const { client, vet } = await createLinkedAccounts();
  await createOrder(client, { status: 'delivered' });
  const page = await openApp(client.email);
  await openNotifications(page);
  await pressButton(page, 'Share with veterinarian');

  await expect(
    page.getByRole('switch', { name: vet.user.displayName }),
  ).not.toBeChecked();
});
