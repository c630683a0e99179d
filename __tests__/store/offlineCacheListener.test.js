import { readdirSync } from 'node:fs';
import path from 'node:path';
import { buildPage, VET } from '../../dev/testing/accountFixtures';
import { FakeApi } from '../../dev/testing/FakeApi';
import { buildReport, REPORT_ID } from '../../dev/testing/reportFixtures';
import { StoreDriver } from '../../dev/testing/StoreDriver';
import { baseApi } from '../../src/api/baseApi';
import '../../src/api/publicationApi';
import { OfflineCache } from '../../src/store/OfflineCache';
import { SAVED_ENDPOINT_NAMES } from '../../src/store/savedEndpoints';

const REPORT = buildReport();
const REPORT_ROUTE = `GET /reports/${REPORT_ID}`;

let api, driver;

beforeEach(async () => {
  api = new FakeApi()
    .respond('GET /reports', buildPage([REPORT]))
    .respond(REPORT_ROUTE, REPORT);
  driver = await StoreDriver.signIn(api, VET);
  await driver.runEndpoint('getReport', REPORT_ID);
});

it('has the profile after a restart, before any response', async () => {
  api.hold('GET /me');
  await driver.restartStore();
  expect(driver.getQuery('getProfile').data.id).toBe(VET.id);
});

it('shows a saved report while its request is pending', async () => {
  api.hold(REPORT_ROUTE);
  await driver.restartStore();
  await driver.runEndpoint('getReport', REPORT_ID);
  expect(driver.getQuery('getReport', REPORT_ID).data.id).toBe(REPORT_ID);
});

it('keeps a saved report when its tag is invalidated', async () => {
  await driver.dispatch(baseApi.util.invalidateTags(['Report']));
  api.disconnect(REPORT_ROUTE);
  await driver.runEndpoint('getReport', REPORT_ID);
  expect(driver.getQuery('getReport', REPORT_ID).data.id).toBe(REPORT_ID);
});

it('does not save a search', async () => {
  await driver.runEndpoint('listReports', { search: 'needle' });
  expect(driver.getStoredText()).not.toContain('needle');
});

it('does not save an endpoint that is not listed', async () => {
  api.respond('GET /lab/orders/1/preview', REPORT);
  await driver.mountQuery('getReportPreview', '1');
  expect(driver.getStoredText()).not.toContain('getReportPreview');
});

it('does not restore a stored response of an endpoint that is not listed', async () => {
  const offlineCache = new OfflineCache(driver.services);
  await offlineCache.loadEntries();
  offlineCache.saveData('getReportPreview("1")', REPORT);
  await offlineCache.pendingOperation;
  await driver.restartStore();
  await driver.mountQuery('getReportPreview', '1');
  expect(driver.getQuery('getReportPreview', '1').data).toBeUndefined();
});

it('lists only endpoints that exist', () => {
  const directory = path.join(__dirname, '../../src/api');
  readdirSync(directory)
    .filter(fileName => fileName.endsWith('Api.js'))
    .forEach(fileName => require(path.join(directory, fileName)));

  expect(Object.keys(baseApi.endpoints)).toEqual(
    expect.arrayContaining([...SAVED_ENDPOINT_NAMES]),
  );
});
