import {
  buildPage,
  BUSINESS,
  FARM,
  VET,
} from '../../dev/testing/accountFixtures';
import { FakeApi } from '../../dev/testing/FakeApi';
import {
  ANIMAL_ID,
  buildHistory,
  buildNumericResult,
  buildSource,
  buildTrend,
} from '../../dev/testing/historyFixtures';
import {
  buildOrderDetail,
  buildOrderSample,
  buildProvisionalResult,
} from '../../dev/testing/orderDetailFixtures';
import {
  buildReport,
  REPORT_ID,
  REPORT_ORDER_ID,
} from '../../dev/testing/reportFixtures';
import { flushStore, StoreDriver } from '../../dev/testing/StoreDriver';
import { ACTIVE_LINK, OTHER_FARM } from '../../dev/testing/vetLinkFixtures';
import '../../src/api/historyApi';
import { liveEventReceived } from '../../src/api/liveEvents';
import { buildReportPdfRequest, reportsApi } from '../../src/api/reportsApi';

const REPORT = buildReport();
const REPORT_ROUTE = `GET /reports/${REPORT_ID}`;
const PDF_REQUEST = scopeToVet(buildReportPdfRequest(REPORT));
const NOT_FOUND = { code: 'not_found', reason: 'No report.' };

let api, driver, fileStorage;

function scopeToVet(request) {
  return { ...request, path: `${VET.id}/${request.path}` };
}

function refuseDownloads() {
  const errorBody = JSON.stringify(NOT_FOUND);
  fileStorage.downloadResponse = { status: 404, errorBody };
}

async function denyReport() {
  api.refuse(REPORT_ROUTE, 404, NOT_FOUND);
  refuseDownloads();
  await driver.runEndpoint('getReport', REPORT_ID);
}

function withdrawShare({ orderId, orderCode }) {
  api.respond(
    `GET /orders/${orderId}`,
    buildOrderDetail({ id: orderId, code: orderCode, hasResultAccess: false }),
  );
  return driver.dispatch(liveEventReceived({ type: 'order_changed', orderId }));
}

function loadReportList(reports, scope = {}) {
  api.respond('GET /reports', buildPage(reports));
  return driver.runEndpoint('listReports', scope);
}

beforeEach(async () => {
  api = new FakeApi().respond(REPORT_ROUTE, REPORT);
  driver = await StoreDriver.signIn(api, VET);
  ({ fileStorage } = driver.services);
});

describe('a saved report', () => {
  beforeEach(async () => {
    await loadReportList([REPORT]);
    await driver.runEndpoint('getReport', REPORT_ID);
    await driver.runEndpoint('downloadFile', PDF_REQUEST);
  });

  it('is deleted from lists and files after a 404', async () => {
    await denyReport();
    expect(driver.getStoredText()).not.toContain(REPORT_ID);
  });

  it('is deleted after a 404 of its export', async () => {
    refuseDownloads();
    await driver.runEndpoint(
      'downloadFile',
      scopeToVet({ url: `/reports/${REPORT_ID}/csv`, path: 'results.csv' }),
    );
    expect(driver.getStoredText()).not.toContain(REPORT_ID);
  });

  it('is not shown again after a refusal when the server is unreachable', async () => {
    await driver.mountQuery('getReport', REPORT_ID);
    await denyReport();
    api.disconnect(REPORT_ROUTE);
    await driver.runEndpoint('getReport', REPORT_ID);
    expect(driver.getQuery('getReport', REPORT_ID).data).toBeUndefined();
  });

  it('is deleted when it has left the list', async () => {
    await loadReportList([]);
    expect(driver.getStoredText()).not.toContain(REPORT_ID);
  });

  it('is deleted when the first list of its farm lacks it', async () => {
    await loadReportList([], { businessId: BUSINESS.id, farmId: FARM.id });
    expect(driver.getStoredText()).not.toContain(REPORT_ID);
  });

  it('is kept when the list of another farm lacks it', async () => {
    await loadReportList([], { businessId: null, farmId: OTHER_FARM.id });
    expect(driver.getStoredText()).toContain(PDF_REQUEST.path);
  });

  it('is deleted when its order has no result access after an event', async () => {
    await withdrawShare(REPORT);
    expect(driver.getStoredText()).not.toContain(REPORT_ID);
  });

  it('loses its PDF when a later revision arrives', async () => {
    api.respond(REPORT_ROUTE, buildReport({ revisionNumber: 2 }));
    await driver.runEndpoint('getReport', REPORT_ID);
    expect([...fileStorage.paths]).toEqual([]);
  });

  it('shows the refusal in its open PDF viewer', async () => {
    await driver.mountQuery('getFile', PDF_REQUEST);
    await denyReport();
    const { data, error } = driver.getQuery('getFile', PDF_REQUEST);
    expect({ data, error }).toMatchObject({
      data: undefined,
      error: NOT_FOUND,
    });
  });
});

it('does not save a response that was sent before a withdrawal', async () => {
  await loadReportList([REPORT]);
  const releaseResponse = api.hold(REPORT_ROUTE);
  await driver.runEndpoint('getReport', REPORT_ID);
  await loadReportList([]);
  releaseResponse({ data: REPORT });
  await flushStore();
  expect(driver.getStoredText()).not.toContain(REPORT_ID);
});

describe('a running download', () => {
  it('is deleted when access is lost before it ends', async () => {
    const releaseDownloads = fileStorage.holdDownloads();
    await driver.runEndpoint('downloadFile', PDF_REQUEST);
    await denyReport();
    releaseDownloads();
    await flushStore();
    expect([...fileStorage.paths]).toEqual([]);
  });

  it('is deleted with its report although its viewer closed first', async () => {
    const releaseDownloads = fileStorage.holdDownloads();
    const closeViewer = await driver.mountQuery('getFile', PDF_REQUEST);
    closeViewer();
    await flushStore();
    releaseDownloads();
    await flushStore();
    await denyReport();
    expect([...fileStorage.paths]).toEqual([]);
  });
});

it('keeps the labels of an order without result access', async () => {
  const path = `${VET.id}/${BUSINESS.id}/orders/${REPORT_ORDER_ID}/${REPORT.orderCode}-labels.pdf`;
  await driver.runEndpoint('downloadFile', { url: '/labels', path });
  await withdrawShare(REPORT);
  await driver.runEndpoint('getOrder', REPORT_ORDER_ID);
  expect([...fileStorage.paths]).toEqual([path]);
});

it('keeps a saved report from a later page after a restart', async () => {
  const newerReport = buildReport({
    id: buildSource(0).reportId,
    orderId: buildSource(0).orderId,
    publishedAt: '2027-01-10T09:00:00Z',
  });
  api.handle('GET /reports', ({ params }) => ({
    data: params.cursor
      ? buildPage([REPORT])
      : buildPage([newerReport], 'next'),
  }));
  await driver.runEndpoint('listReports', {});
  await driver.dispatch(
    reportsApi.endpoints.listReports.initiate({}, { direction: 'forward' }),
  );
  await driver.runEndpoint('downloadFile', PDF_REQUEST);

  await driver.restartStore();
  await driver.runEndpoint('listReports', {});

  expect([...fileStorage.paths]).toEqual([PDF_REQUEST.path]);
});

describe('saved provisional results', () => {
  const order = buildOrderDetail({
    samples: [buildOrderSample({ results: [buildProvisionalResult()] })],
  });

  function loadLink(autoShare) {
    api.respond('GET /vet-links', buildPage([{ ...ACTIVE_LINK, autoShare }]));
    return driver.runEndpoint('listVetLinks');
  }

  beforeEach(async () => {
    api.respond(`GET /orders/${order.id}`, order);
    await loadLink(true);
    await driver.runEndpoint('getOrder', order.id);
  });

  it('are deleted when the client turns auto-share off', async () => {
    await loadLink(false);
    expect(driver.getStoredText()).not.toContain('Creatinine');
  });

  it('are kept while auto-share stays on', async () => {
    await loadLink(true);
    expect(driver.getStoredText()).toContain('Creatinine');
  });
});

describe('saved history', () => {
  const source = buildSource(0);
  const result = buildNumericResult('171');

  it.each([
    [
      'getPreviousValues',
      REPORT_ID,
      `/reports/${REPORT_ID}/previous-values`,
      {
        businessId: BUSINESS.id,
        orderId: REPORT_ORDER_ID,
        items: [{ ...result, ...source, sampleId: ANIMAL_ID }],
      },
    ],
    [
      'getAnimalHistory',
      ANIMAL_ID,
      `/animals/${ANIMAL_ID}/history`,
      buildHistory([result]),
    ],
    [
      'getFarmTrend',
      { farmId: FARM.id, analysisCode: 'MAP-AB' },
      `/farms/${FARM.id}/trend`,
      buildTrend([4]),
    ],
  ])(
    'of %s is deleted when a source is un-shared',
    async (endpointName, argument, path, body) => {
      api.respond(`GET ${path}`, body);
      await driver.runEndpoint(endpointName, argument);
      expect(driver.getStoredText()).toContain(endpointName);

      await withdrawShare(source);

      expect(driver.getStoredText()).not.toContain(endpointName);
    },
  );
});
