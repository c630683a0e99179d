import { act, fireEvent, screen } from '@testing-library/react-native';
import { CLIENT, VET } from '../../../dev/testing/accountFixtures';
import {
  flushRequests,
  pressControl,
  startApp,
} from '../../../dev/testing/appDriver';
import { createFakeLab } from '../../../dev/testing/createFakeLab';
import { buildProvisionalResult } from '../../../dev/testing/orderDetailFixtures';

let api;
let workflow;

beforeEach(() => {
  ({ api, workflow } = createFakeLab());
});

async function openOrder(order, user = CLIENT) {
  const services = await startApp({ api, user });
  await pressControl('Orders', 'tab');
  await pressControl(new RegExp(order.code));
  return services;
}

async function createOrderInProgress() {
  const order = await workflow.submitOrder();
  await workflow.finaliseSamples(order, [order.samples[0]]);
  return workflow.getOrder(order);
}

/** For sample states that the fake server has no route to reach. */
async function openSample(overrides) {
  const order = await createOrderInProgress();
  const samples = [{ ...order.samples[0], results: [], ...overrides }];
  api.respond(`GET /orders/${order.id}`, { ...order, samples });
  await openOrder(order);
}

function openResult(overrides) {
  const result = buildProvisionalResult({
    analysisCode: 'BVD-AB',
    ...overrides,
  });
  return openSample({ results: [result] });
}

it('copies the order code', async () => {
  const order = await workflow.submitOrder();
  const services = await openOrder(order);
  await pressControl(/^Copy order code/);
  expect(services.clipboard.text).toBe(order.code);
});

it('shows a provisional result with its value, unit and flag', async () => {
  const order = await createOrderInProgress();
  await openOrder(order);
  expect(screen.getByLabelText(`Sample ${order.code}-S1`)).toHaveTextContent(
    /Provisional.*S\/P ratio0\.85 S\/PPositive/,
  );
});

it('omits the unit after a value in words', async () => {
  await openResult({
    value: 'Not detected',
    numericValue: null,
    flag: 'negative',
  });
  expect(screen.getByText('Not detected')).toBeOnTheScreen();
});

it('shows why an analyte was not tested', async () => {
  await openResult({
    value: null,
    numericValue: null,
    flag: null,
    notTestedReason: 'Too little serum',
  });
  expect(screen.getByText('Too little serum')).toBeOnTheScreen();
});

it('shows why a sample was not tested', async () => {
  await openSample({ status: 'not_tested', notTestedReason: 'Tube broken' });
  expect(screen.getByText('Tube broken')).toBeOnTheScreen();
});

it('shows why provisional results were withdrawn', async () => {
  await openSample({
    status: 'processing',
    withdrawalReason: 'Control failed',
  });
  expect(screen.getByText('Control failed')).toBeOnTheScreen();
});

it('shows why the order was rejected', async () => {
  const order = await workflow.submitOrder({ role: 'vet' });
  await workflow.client.post(`/orders/${order.id}/reject`, {
    reason: 'Wrong farm',
  });
  await openOrder(order);
  expect(screen.getByText('Wrong farm')).toBeOnTheScreen();
});

it('tells a veterinarian that the results are not shared', async () => {
  await openOrder(await createOrderInProgress(), VET);
  expect(screen.getByText(/has not shared this order/)).toBeOnTheScreen();
});

it('cancels a pending order', async () => {
  const order = await workflow.submitOrder();
  await openOrder(order);
  await pressControl('Cancel order');
  fireEvent.press(
    screen.getAllByRole('button', { name: /cancel order/i }).at(-1),
  );
  await flushRequests();
  expect((await workflow.getOrder(order)).status).toBe('cancelled');
});

it('sends no cancellation when the order is kept', async () => {
  const order = await workflow.submitOrder();
  await openOrder(order);
  await pressControl('Cancel order');
  await pressControl('Keep order');
  expect(api.getRequests(`POST /orders/${order.id}/cancel`)).toEqual([]);
});

it('disables Cancel order when offline', async () => {
  const services = await openOrder(await workflow.submitOrder());
  act(() => services.networkMonitor.setOnline(false));
  expect(screen.getByRole('button', { name: 'Cancel order' })).toBeDisabled();
});

it('offers no labels for a cancelled order', async () => {
  const order = await workflow.submitOrder();
  await workflow.client.post(`/orders/${order.id}/cancel`);
  await openOrder(order);
  await pressControl('More actions');
  expect(screen.queryByText('Print labels')).toBeNull();
});

it('offers a veterinarian no sharing', async () => {
  await openOrder(await createOrderInProgress(), VET);
  await pressControl('More actions');
  expect(screen.queryByText('Share with veterinarian')).toBeNull();
});

it('disables sharing when offline', async () => {
  const services = await openOrder(await createOrderInProgress());
  act(() => services.networkMonitor.setOnline(false));
  await pressControl('More actions');
  expect(
    screen.getByRole('button', { name: /Share with veterinarian/ }),
  ).toBeDisabled();
});
