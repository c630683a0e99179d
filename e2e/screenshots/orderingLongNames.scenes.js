import {
  buildSamples,
  createClient,
  createOrder,
  createVet,
  expect,
  inviteVet,
  linkVet,
  test,
} from '../support';
import { openTab } from '../support/accountScreens';
import { openApprovals } from '../support/approvalScreens';
import { getCustodySteps } from '../support/custody';
import {
  chooseAnalysis,
  continueToReview,
  openWizard,
  pressButton,
  typeAnimals,
} from '../support/newOrder';
import { openInbox, waitForNotifications } from '../support/notifications';
import {
  getOrderCards,
  openOrder,
  openOrdersTab,
} from '../support/orderScreens';

// Each name has 60 characters.
const CLIENT = {
  displayName: 'Bartholomew Alexander Featherstonehaugh-Cholmondeley Windsor',
  businessName: 'Featherstonehaugh and Daughters Pedigree Livestock Farms Ltd',
  farm: {
    name: 'Llanfairpwllgwyngyll Upper Meadows Youngstock Rearing Unit 2',
    species: ['cattle', 'sheep', 'pig', 'horse', 'dog'],
  },
};
const VET = {
  displayName: 'Dr Maria de los Angeles Fernandez-Villaverde Etxeberria Ruiz',
};
const ANIMAL_REF =
  'Millbrook Goldwyn Lady Annabelle the 3rd of UK 123456 700412';

async function createAccountsWithOrders() {
  const [client, vet] = await Promise.all([
    createClient(CLIENT),
    createVet(VET),
  ]);
  await linkVet(client, vet);
  const options = { vet, samples: buildSamples(1, { animalRef: ANIMAL_REF }) };
  await createOrder(client, { ...options, status: 'rejected' });
  await createOrder(client, {
    ...options,
    status: 'delivered',
    shareResults: true,
  });
  const order = await createOrder(client, {
    ...options,
    status: 'awaiting_approval',
  });
  return { client, vet, order };
}

test('client orders', async ({ openApp, capture }) => {
  const { client, order } = await createAccountsWithOrders();
  const page = await openApp(client.email);
  await expect(page.getByText('Latest reports')).toBeVisible();
  await capture(page, { name: 'client home' });
  await openOrder(page, order);
  await capture(page, { name: 'client order' });
  await page.getByRole('button', { name: order.samples[0].code }).click();
  await expect(getCustodySteps(page)).toHaveCount(1);
  await capture(page, { name: 'custody' });
});

test('client links', async ({ openApp, capture }) => {
  const { client } = await createAccountsWithOrders();
  const page = await openApp(client.email);
  await openApprovals(page);
  await expect(page.getByRole('group', { name: /^Order ZL-/ })).toBeVisible();
  await capture(page, { name: 'approvals' });
  await pressButton(page, 'Approve');
  await capture(page, { name: 'approve' });
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, /^Veterinarians/);
  await expect(page.getByText('Active', { exact: true })).toBeVisible();
  await capture(page, { name: 'veterinarians' });
  await pressButton(page, 'Unlink');
  await capture(page, { name: 'unlink' });
});

test('veterinarian links', async ({ openApp, capture }) => {
  const { vet } = await createAccountsWithOrders();
  await inviteVet(await createClient(CLIENT), vet);
  await waitForNotifications(vet, 2);
  const page = await openApp(vet.email);
  await expect(page.getByText('Recently rejected')).toBeVisible();
  await capture(page, { name: 'vet home' });
  await openInbox(page);
  await expect(page.getByText('2 unread')).toBeVisible();
  await capture(page, { name: 'vet notifications' });
  await pressButton(page, 'Back');
  await openTab(page, 'Profile');
  await pressButton(page, /^Businesses/);
  await expect(page.getByText('Linked businesses')).toBeVisible();
  await capture(page, { name: 'businesses' });
});

test('veterinarian orders', async ({ openApp, capture }) => {
  const { vet } = await createAccountsWithOrders();
  const page = await openApp(vet.email);
  await openOrdersTab(page);
  await expect(getOrderCards(page).first()).toBeVisible();
  await capture(page, { name: 'vet orders' });
  await openWizard(page);
  await expect(page.getByRole('radio')).toBeVisible();
  await capture(page, { name: 'farm' });
  await pressButton(page, 'Continue');
  await chooseAnalysis(page);
  await typeAnimals(page, [ANIMAL_REF]);
  await capture(page, { name: 'samples' });
  await continueToReview(page);
  await capture(page, { name: 'review' });
  await pressButton(page, 'Send for approval');
  await expect(page.getByText('Sent for approval')).toBeVisible();
  await capture(page, { name: 'sent' });
});
