import {
  blockLiveEvents,
  createClient,
  createEmail,
  createOrder,
  createVet,
  expect,
  expectRequestFailure,
  inviteVet,
  receiveSamples,
  test,
} from '../support';
import {
  createLinkedAccounts,
  openApprovals,
} from '../support/approvalScreens';
import { pressButton } from '../support/newOrder';
import { openInbox, waitForNotifications } from '../support/notifications';
import { openOrder } from '../support/orderScreens';
import { captureInFlight } from '../support/requestStates';

async function createOrderToApprove() {
  const { client, vet } = await createLinkedAccounts();
  const order = await createOrder(client, { vet, status: 'awaiting_approval' });
  return { client, order };
}

test('approving', async ({ openApp, capture }) => {
  const { client, order } = await createOrderToApprove();
  const page = await openApp(client.email);
  await openApprovals(page);
  await pressButton(page, 'Approve');
  await captureInFlight(page, capture, {
    name: 'approving',
    pathPrefix: `/orders/${order.id}/approve`,
    startAction: () => pressButton(page, 'Approve order'),
  });
});

test('rejecting', async ({ openApp, capture }) => {
  const { client, order } = await createOrderToApprove();
  const page = await openApp(client.email);
  await openOrder(page, order);
  await pressButton(page, 'Reject');
  await pressButton(page, 'Already tested');
  await captureInFlight(page, capture, {
    name: 'rejecting',
    pathPrefix: `/orders/${order.id}/reject`,
    startAction: () => pressButton(page, 'Reject order'),
  });
});

test('cancelling', async ({ openApp, capture }) => {
  const client = await createClient();
  const order = await createOrder(client);
  const page = await openApp(client.email);
  await openOrder(page, order);
  await pressButton(page, 'Cancel order');
  await captureInFlight(page, capture, {
    name: 'cancelling',
    pathPrefix: `/orders/${order.id}/cancel`,
    startAction: () => pressButton(page, 'Yes, cancel order'),
  });
});

test('cancellation refused', async ({ openApp, capture }) => {
  const client = await createClient();
  const order = await createOrder(client);
  const page = await openApp(client.email, { beforeLoad: blockLiveEvents });
  await openOrder(page, order);
  await pressButton(page, 'Cancel order');
  await receiveSamples(order);
  expectRequestFailure(page, 409);
  await pressButton(page, 'Yes, cancel order');
  await expect(page.getByText('can no longer be cancelled')).toBeVisible();
  await capture(page);
});

test('inviting', async ({ openApp, capture }) => {
  const page = await openApp((await createClient()).email);
  await pressButton(page, /^Invite your veterinarian/);
  await pressButton(page, 'Invite veterinarian');
  await pressButton(page, 'Send invitation');
  await expect(page.getByText('Enter your veterinarian’s')).toBeVisible();
  await capture(page, { name: 'invitation invalid' });

  await page.getByLabel('Their e-mail address').fill(createEmail());
  await captureInFlight(page, capture, {
    name: 'inviting',
    pathPrefix: '/vet-links',
    startAction: () => pressButton(page, 'Send invitation'),
  });
});

test('answering an invitation', async ({ openApp, capture }) => {
  const [client, vet] = await Promise.all([createClient(), createVet()]);
  await inviteVet(client, vet);
  const page = await openApp(vet.email);
  await expect(page.getByText('You have an invitation')).toBeVisible();
  await capture(page, { name: 'home invited' });

  await pressButton(page, 'View invitation');
  await pressButton(page, 'Decline');
  await capture(page, { name: 'decline' });

  await pressButton(page, 'Go back');
  await captureInFlight(page, capture, {
    name: 'accepting',
    pathPrefix: '/vet-links/',
    startAction: () => pressButton(page, 'Accept'),
  });
});

test('marking all read', async ({ openApp, capture }) => {
  const client = await createClient();
  await createOrder(client, { status: 'delivered' });
  await waitForNotifications(client, 2);
  const page = await openApp(client.email);
  await openInbox(page);
  await captureInFlight(page, capture, {
    name: 'marking all read',
    pathPrefix: '/notifications/read-all',
    startAction: () => pressButton(page, 'Mark all read'),
  });
});
