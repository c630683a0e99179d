import { act, screen } from '@testing-library/react-native';
import {
  buildPage,
  CLIENT,
  FARM,
  VET,
} from '../../../dev/testing/accountFixtures';
import { pressControl, startApp } from '../../../dev/testing/appDriver';
import { FakeApi } from '../../../dev/testing/FakeApi';
import {
  buildOrderDetail,
  buildOrderSample,
  buildProvisionalResult,
  buildTimelineEvent,
} from '../../../dev/testing/orderDetailFixtures';

const IN_PROGRESS = {
  status: 'in_progress',
  finishedSampleCount: 0,
  canCancel: false,
};

async function openOrder(overrides, user = CLIENT) {
  const order = buildOrderDetail(overrides);
  const api = new FakeApi()
    .respond('GET /farms', buildPage([FARM]))
    .respond('GET /orders', buildPage([order]))
    .respond(`GET /orders/${order.id}`, order);
  const services = await startApp({ api, user });
  await pressControl('Orders', 'tab');
  await pressControl(/ZL-2026-000123/);
  return { api, order, services };
}

function openSample(overrides) {
  return openOrder({ ...IN_PROGRESS, samples: [buildOrderSample(overrides)] });
}

function openResult(overrides) {
  return openSample({
    status: 'final',
    results: [buildProvisionalResult(overrides)],
  });
}

it('copies the order code', async () => {
  const { order, services } = await openOrder();
  await pressControl(/^Copy order code/);
  expect(services.clipboard.text).toBe(order.code);
});

it('shows a provisional result with its value, unit and flag', async () => {
  await openResult();
  expect(screen.getByLabelText('Sample ZL-2026-000123-S1')).toHaveTextContent(
    /Provisional.*Creatinine212 µmol\/LHigh/,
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
  await openOrder({
    status: 'rejected',
    canCancel: false,
    timeline: [buildTimelineEvent('rejected', { reason: 'Wrong farm' })],
  });
  expect(screen.getByText('Wrong farm')).toBeOnTheScreen();
});

it('tells a veterinarian that the results are not shared', async () => {
  await openOrder({ ...IN_PROGRESS, hasResultAccess: false }, VET);
  expect(screen.getByText(/has not shared this order/)).toBeOnTheScreen();
});

it('sends no cancellation when the order is kept', async () => {
  const { api, order } = await openOrder();
  await pressControl('Cancel order');
  await pressControl('Keep order');
  expect(api.getRequests(`POST /orders/${order.id}/cancel`)).toEqual([]);
});

it('disables Cancel order when offline', async () => {
  const { services } = await openOrder();
  act(() => services.networkMonitor.setOnline(false));
  expect(screen.getByRole('button', { name: 'Cancel order' })).toBeDisabled();
});
