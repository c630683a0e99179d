import { BUSINESS, FARM, VET } from '../../dev/testing/accountFixtures';
import { createSignedInStore } from '../../dev/testing/createSignedInStore';
import { FakeApi } from '../../dev/testing/FakeApi';
import {
  ANIMAL_ID,
  buildHistory,
  buildNumericResult,
  buildSource,
  buildTrend,
} from '../../dev/testing/historyFixtures';
import { buildOrderDetail } from '../../dev/testing/orderDetailFixtures';
import { REPORT_ID, REPORT_ORDER_ID } from '../../dev/testing/reportFixtures';
import { historyApi } from '../../src/api/historyApi';
import { liveEventReceived } from '../../src/api/liveEvents';
import { meApi } from '../../src/api/meApi';

const SOURCE = buildSource(0);
const RESULT = buildNumericResult('171');
const PREVIOUS_VALUES = {
  businessId: BUSINESS.id,
  orderId: REPORT_ORDER_ID,
  items: [{ ...RESULT, ...SOURCE, sampleId: ANIMAL_ID }],
};

test.each([
  [
    'getPreviousValues',
    REPORT_ID,
    `/reports/${REPORT_ID}/previous-values`,
    PREVIOUS_VALUES,
  ],
  [
    'getAnimalHistory',
    ANIMAL_ID,
    `/animals/${ANIMAL_ID}/history`,
    buildHistory([RESULT]),
  ],
  [
    'getFarmTrend',
    { farmId: FARM.id, analysisCode: 'MAP-AB' },
    `/farms/${FARM.id}/trend`,
    buildTrend([4]),
  ],
])(
  'deletes the saved %s when a source is un-shared',
  async (name, argument, path, body) => {
    const { orderId } = SOURCE;
    const api = new FakeApi()
      .respond('GET /me', VET)
      .respond(`GET ${path}`, body)
      .respond(
        `GET /orders/${orderId}`,
        buildOrderDetail({ id: orderId, hasResultAccess: false }),
      );
    const { store, services } = await createSignedInStore(api);
    store.dispatch(meApi.endpoints.getProfile.initiate());
    await jest.advanceTimersByTimeAsync(500);
    const getStoredText = () =>
      JSON.stringify([...services.keyValueStore.items]);
    store.dispatch(
      historyApi.endpoints[name].initiate(argument, { subscribe: false }),
    );
    await jest.advanceTimersByTimeAsync(500);
    expect(getStoredText()).toContain(name);

    store.dispatch(liveEventReceived({ type: 'order_changed', orderId }));
    await jest.advanceTimersByTimeAsync(500);

    expect(getStoredText()).not.toContain(name);
  },
);
