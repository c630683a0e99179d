import {
  blockRequests,
  createClient,
  createOrder,
  createVet,
  expect,
  holdRequests,
  setOffline,
  test,
} from '../support';
import { openTab } from '../support/accountScreens';
import {
  createLinkedAccounts,
  openApprovals,
} from '../support/approvalScreens';
import { openWizard, pressButton } from '../support/newOrder';
import { openInbox, waitForNotifications } from '../support/notifications';
import {
  getOrderCards,
  openOrder,
  openOrdersTab,
} from '../support/orderScreens';
import { captureFailedRefresh } from '../support/requestStates';
import { fillSearch } from '../support/search';

// `getPathPrefix` returns the path of the request that the screen waits for.
const SCREENS = [
  { name: 'home', getPathPrefix: () => '/home' },
  { name: 'vet home', role: 'vet', getPathPrefix: () => '/home' },
  {
    name: 'vet orders',
    role: 'vet',
    getPathPrefix: () => '/orders',
    openScreen: openOrdersTab,
  },
  { name: 'orders', getPathPrefix: () => '/orders', openScreen: openOrdersTab },
  {
    name: 'order',
    getPathPrefix: order => `/orders/${order.id}`,
    async openScreen(page) {
      await openOrdersTab(page);
      await getOrderCards(page).click();
    },
  },
  {
    name: 'custody',
    getPathPrefix: order => `/orders/${order.id}/custody`,
    async openScreen(page, order) {
      await openOrder(page, order);
      await page.getByRole('button', { name: order.samples[0].code }).click();
    },
  },
  {
    name: 'new order',
    getPathPrefix: () => '/dispatch-options',
    openScreen: openWizard,
  },
  {
    name: 'approvals',
    getPathPrefix: () => '/orders',
    openScreen: openApprovals,
  },
  {
    name: 'notifications',
    getPathPrefix: () => '/notifications',
    openScreen: openInbox,
  },
  {
    name: 'veterinarians',
    getPathPrefix: () => '/vet-links',
    async openScreen(page) {
      await openTab(page, 'Profile');
      await pressButton(page, /^Veterinarians/);
    },
  },
  {
    name: 'businesses',
    role: 'vet',
    getPathPrefix: () => '/vet-links',
    async openScreen(page) {
      await openTab(page, 'Profile');
      await pressButton(page, /^Businesses/);
    },
  },
];

const getSkeleton = page =>
  page.getByRole('progressbar', { name: 'Loading', exact: true });

for (const { name, role = 'client', getPathPrefix, openScreen } of SCREENS) {
  test(name, async ({ openApp, capture }) => {
    const accounts = await createLinkedAccounts();
    const order = await createOrder(accounts.client, {
      vet: accounts.vet,
      status: 'awaiting_approval',
    });
    await waitForNotifications(accounts.client, 1);
    const pathPrefix = getPathPrefix(order);
    let restoreApi;
    const page = await openApp(accounts[role].email, {
      async beforeLoad(newPage) {
        restoreApi = await blockRequests(newPage, pathPrefix);
      },
    });
    await openScreen?.(page, order);
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await capture(page, { name: `${name} error` });

    await restoreApi();
    const releaseRequests = await holdRequests(page, pathPrefix);
    await pressButton(page, 'Retry');
    await expect(getSkeleton(page)).toBeVisible();
    await capture(page, { name: `${name} loading` });

    releaseRequests();
    await expect(getSkeleton(page)).toBeHidden();
    // The preview fetches each font on first use, which fails offline.
    await page.evaluate(() => document.fonts.ready);
    await captureFailedRefresh(page, capture, name);
    await setOffline(page, true);
    await capture(page, { name: `${name} offline` });
  });
}

test('new client', async ({ openApp, capture }) => {
  const page = await openApp((await createClient()).email);
  await openOrdersTab(page);
  await expect(page.getByText('No orders yet')).toHaveCount(2);
  await capture(page, { name: 'orders empty' });

  await blockRequests(page, '/search/orders');
  await fillSearch(page, 'orders', 'Daisy');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture(page, { name: 'search error' });

  await openWizard(page);
  await pressButton(page, 'Continue');
  await capture(page, { name: 'samples empty' });
  await pressButton(page, 'Recent');
  await expect(page.getByText('No recent animals')).toBeVisible();
  await capture(page, { name: 'recent animals empty' });
});

test('new veterinarian', async ({ openApp, capture }) => {
  const page = await openApp((await createVet()).email);
  await pressButton(page, /^Businesses/);
  await expect(page.getByText('No farms yet')).toHaveCount(2);
  await capture(page, { name: 'businesses empty' });
  await pressButton(page, 'Back');
  await openOrdersTab(page);
  await capture(page, { name: 'orders no farms' });
});
