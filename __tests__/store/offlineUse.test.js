import { buildPage, CLIENT, VET } from '../../dev/testing/accountFixtures';
import { createSignedInStore } from '../../dev/testing/createSignedInStore';
import { FakeApi } from '../../dev/testing/FakeApi';
import { buildOrderDetail } from '../../dev/testing/orderDetailFixtures';
import {
  buildReport,
  REPORT_ID,
  REPORT_ORDER_ID,
} from '../../dev/testing/reportFixtures';
import { baseApi } from '../../src/api/baseApi';
import { filesApi } from '../../src/api/filesApi';
import { liveEventReceived } from '../../src/api/liveEvents';
import { buildReportPdfRequest } from '../../src/api/reportsApi';
import { createStore } from '../../src/store/createStore';
import { farmScopeSelected } from '../../src/store/farmScopeSlice';
import {
  draftOpened,
  samplesAdded,
  selectDraft,
} from '../../src/store/orderDraftSlice';
import {
  sessionExpired,
  signedIn,
  signedOut,
} from '../../src/store/sessionSlice';
import { selectHasWriteFailed } from '../../src/store/storageStatusSlice';

const REPORT = buildReport({});
const REPORT_ROUTE = `GET /reports/${REPORT_ID}`;

let api, store, services;

const flushWrites = () => jest.advanceTimersByTimeAsync(500);
const getCachedData = (endpointName, arg) =>
  baseApi.endpoints[endpointName].select(arg)(store.getState()).data;
const getStoredText = () =>
  JSON.stringify([
    ...services.keyValueStore.items,
    ...services.fileStorage.paths,
  ]);

async function runQuery(endpointName, arg, options) {
  store.dispatch(
    baseApi.endpoints[endpointName].initiate(arg, {
      subscribe: false,
      forceRefetch: true,
      ...options,
    }),
  );
  await flushWrites();
}

async function restartStore() {
  store = createStore(services);
  await flushWrites();
}

async function signInAs(user) {
  api.respond('GET /me', user);
  store.dispatch(signedIn({ token: 'second-token' }));
  await runQuery('getProfile');
}

beforeEach(async () => {
  api = new FakeApi()
    .respond('GET /me', VET)
    .respond('GET /reports', buildPage([REPORT]))
    .respond(REPORT_ROUTE, REPORT);
  ({ store, services } = await createSignedInStore(api));
  await runQuery('getProfile');
  await runQuery('listReports', {});
  await runQuery('getReport', REPORT_ID);
  store.dispatch(
    filesApi.endpoints.downloadFile.initiate(buildReportPdfRequest(REPORT)),
  );
  store.dispatch(draftOpened({ ownerId: VET.id }));
  store.dispatch(samplesAdded([{ animalRef: 'Clover' }]));
  store.dispatch(
    farmScopeSelected({
      userId: VET.id,
      scope: { businessId: 'dairy', farmId: null },
    }),
  );
  await flushWrites();
});

it('has the profile after a restart, before any response', async () => {
  api.hold('GET /me');
  await restartStore();
  expect(getCachedData('getProfile').id).toBe(VET.id);
});

it('shows a saved report while its request is pending', async () => {
  api.hold(REPORT_ROUTE);
  await restartStore();
  await runQuery('getReport', REPORT_ID);
  expect(getCachedData('getReport', REPORT_ID).id).toBe(REPORT_ID);
});

it('keeps a saved report when its tag is invalidated', async () => {
  store.dispatch(baseApi.util.invalidateTags(['Report']));
  api.disconnect(REPORT_ROUTE);
  await runQuery('getReport', REPORT_ID);
  expect(getCachedData('getReport', REPORT_ID).id).toBe(REPORT_ID);
});

it('does not save a search', async () => {
  await runQuery('listReports', { search: 'needle' });
  expect(getStoredText()).not.toContain('needle');
});

it('deletes a report from lists and files after a 404', async () => {
  api.refuse(REPORT_ROUTE, 404, { reason: 'No report.' });
  await runQuery('getReport', REPORT_ID);
  expect(getStoredText()).not.toContain(REPORT_ID);
});

it('does not show a denied report again when the server is unreachable', async () => {
  await runQuery('getReport', REPORT_ID, { subscribe: true });
  api.refuse(REPORT_ROUTE, 403, { reason: 'No access.' });
  await runQuery('getReport', REPORT_ID);
  api.disconnect(REPORT_ROUTE);
  await runQuery('getReport', REPORT_ID);
  expect(getCachedData('getReport', REPORT_ID)).toBeUndefined();
});

it('deletes a report that has left the list', async () => {
  api.respond('GET /reports', buildPage([]));
  await runQuery('listReports', {});
  expect(getStoredText()).not.toContain(REPORT_ID);
});

it('deletes a report whose order has no result access after an event', async () => {
  api.respond(
    `GET /orders/${REPORT_ORDER_ID}`,
    buildOrderDetail({
      id: REPORT_ORDER_ID,
      hasResultAccess: false,
      reportId: null,
    }),
  );
  store.dispatch(
    liveEventReceived({ type: 'order_changed', orderId: REPORT_ORDER_ID }),
  );
  await flushWrites();
  expect(getStoredText()).not.toContain(REPORT_ID);
});

it('stores nothing of the user after sign-out', async () => {
  store.dispatch(signedOut());
  await flushWrites();
  expect(getStoredText()).not.toMatch(
    new RegExp(`${VET.id}|${REPORT_ID}|Clover`),
  );
});

it('keeps the draft through an expired session and a restart', async () => {
  store.dispatch(sessionExpired());
  await flushWrites();
  await restartStore();
  await signInAs(VET);
  expect(selectDraft(store.getState()).samples).toMatchObject([
    { animalRef: 'Clover' },
  ]);
});

it('stores nothing of an expired user after another signs in', async () => {
  store.dispatch(sessionExpired());
  await signInAs(CLIENT);
  expect(getStoredText()).not.toMatch(
    new RegExp(`${VET.id}|${REPORT_ID}|Clover`),
  );
});

it('records a failed write of the draft', async () => {
  services.keyValueStore.setItem = () => Promise.reject(new Error('disk full'));
  store.dispatch(samplesAdded([{ animalRef: 'Bella' }]));
  await flushWrites();
  expect(selectHasWriteFailed(store.getState())).toBe(true);
});
