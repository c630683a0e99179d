import { act, screen } from '@testing-library/react-native';
import { CLIENT } from '../../dev/testing/accountFixtures';
import { enterText, pressControl, startApp } from '../../dev/testing/appDriver';
import { createFakeLab } from '../../dev/testing/createFakeLab';

async function openOrder() {
  const { api, workflow } = createFakeLab();
  const order = await workflow.submitOrder({ role: 'vet' });
  const services = await startApp({ api, user: CLIENT });
  await pressControl('Orders', 'tab');
  await pressControl(new RegExp(order.code));
  return { api, order, services, workflow };
}

it('approves without sharing by default', async () => {
  const { order, workflow } = await openOrder();
  await pressControl('Approve');
  await pressControl('Approve order');
  expect(await workflow.vet.get(`/orders/${order.id}`)).toMatchObject({
    status: 'pending',
    hasResultAccess: false,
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
  const { api, order } = await openOrder();
  api.disconnect(`POST /orders/${order.id}/reject`);
  await pressControl('Reject');
  await enterText('Reason', 'We sold these cows');
  await pressControl('Reject order');
  expect(screen.getByDisplayValue('We sold these cows')).toBeOnTheScreen();
});

it('closes the sheet when the order no longer awaits approval', async () => {
  const { order, workflow } = await openOrder();
  await workflow.vet.post(`/orders/${order.id}/cancel`);
  await pressControl('Approve');
  await pressControl('Approve order');
  expect(screen.getByText('This order is cancelled.')).toBeOnTheScreen();
  expect(screen.queryByText('Approve this order?')).toBeNull();
});

it.each(['Approve', 'Reject'])('disables %s when offline', async name => {
  const { services } = await openOrder();
  act(() => services.networkMonitor.setOnline(false));
  expect(screen.getByRole('button', { name })).toBeDisabled();
  expect(screen.getByText(/rejecting needs a connection/)).toBeOnTheScreen();
});
