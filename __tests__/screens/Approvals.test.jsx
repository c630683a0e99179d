import { act, screen } from '@testing-library/react-native';
import { buildPage, CLIENT, FARM } from '../../dev/testing/accountFixtures';
import { enterText, pressControl, startApp } from '../../dev/testing/appDriver';
import { FakeApi } from '../../dev/testing/FakeApi';
import { buildOrderDetail } from '../../dev/testing/orderDetailFixtures';

const ORDER = buildOrderDetail({
  status: 'awaiting_approval',
  canApprove: true,
  createdByName: 'Marta Vidal',
  createdByRole: 'vet',
});
const APPROVE_ROUTE = `POST /orders/${ORDER.id}/approve`;
const REJECT_ROUTE = `POST /orders/${ORDER.id}/reject`;

async function openOrder() {
  const api = new FakeApi()
    .respond('GET /farms', buildPage([FARM]))
    .respond('GET /orders', buildPage([ORDER]))
    .respond(`GET /orders/${ORDER.id}`, ORDER)
    .respond(APPROVE_ROUTE, ORDER);
  const services = await startApp({ api, user: CLIENT });
  await pressControl('Orders', 'tab');
  await pressControl(/ZL-2026-000123/);
  return { api, services };
}

it('approves without sharing by default', async () => {
  const { api } = await openOrder();
  await pressControl('Approve');
  await pressControl('Approve order');
  expect(api.getRequests(APPROVE_ROUTE)[0].body).toEqual({
    shareResults: false,
  });
});

it('resets the share switch when the sheet is reopened', async () => {
  await openOrder();
  await pressControl('Approve');
  await pressControl(/Share results/, 'switch');
  await pressControl('Go back');
  await pressControl('Approve');
  expect(screen.getByRole('switch')).not.toBeChecked();
});

it('keeps the reason after a failed rejection', async () => {
  const { api } = await openOrder();
  api.disconnect(REJECT_ROUTE);
  await pressControl('Reject');
  await enterText('Reason', 'We sold these cows');
  await pressControl('Reject order');
  expect(screen.getByDisplayValue('We sold these cows')).toBeOnTheScreen();
});

it('closes the sheet when the order no longer awaits approval', async () => {
  const { api } = await openOrder();
  api.refuse(APPROVE_ROUTE, 409, {
    code: 'order_not_awaiting_approval',
    reason: 'This order was cancelled.',
  });
  await pressControl('Approve');
  await pressControl('Approve order');
  expect(screen.getByText('This order was cancelled.')).toBeOnTheScreen();
  expect(screen.queryByText('Approve this order?')).toBeNull();
});

it.each(['Approve', 'Reject'])('disables %s when offline', async name => {
  const { services } = await openOrder();
  act(() => services.networkMonitor.setOnline(false));
  expect(screen.getByRole('button', { name })).toBeDisabled();
  expect(screen.getByText(/rejecting needs a connection/)).toBeOnTheScreen();
});
