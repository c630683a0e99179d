import { CLIENT, VET } from '../../dev/testing/accountFixtures';
import { FakeApi } from '../../dev/testing/FakeApi';
import { buildReport, REPORT_ID } from '../../dev/testing/reportFixtures';
import { StoreDriver } from '../../dev/testing/StoreDriver';
import { buildReportPdfRequest } from '../../src/api/reportsApi';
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

const REPORT = buildReport();
const USER_DATA_PATTERN = new RegExp(`${VET.id}|${REPORT_ID}|Clover`);

let api, driver;

async function signInAs(user) {
  api.respond('GET /me', user);
  await driver.dispatch(signedIn({ token: 'second-token' }));
  await driver.runEndpoint('getProfile');
}

beforeEach(async () => {
  api = new FakeApi().respond(`GET /reports/${REPORT_ID}`, REPORT);
  driver = await StoreDriver.signIn(api, VET);
  await driver.runEndpoint('getReport', REPORT_ID);
  await driver.runEndpoint('downloadFile', buildReportPdfRequest(REPORT));
  await driver.dispatch(draftOpened({ ownerId: VET.id }));
  await driver.dispatch(samplesAdded([{ animalRef: 'Clover' }]));
  await driver.dispatch(
    farmScopeSelected({
      userId: VET.id,
      scope: { businessId: 'dairy', farmId: null },
    }),
  );
});

it('stores nothing of the user after sign-out', async () => {
  await driver.dispatch(signedOut());
  expect(driver.getStoredText()).not.toMatch(USER_DATA_PATTERN);
});

it('keeps the draft through an expired session and a restart', async () => {
  await driver.dispatch(sessionExpired());
  await driver.restartStore();
  await signInAs(VET);
  expect(selectDraft(driver.store.getState()).samples).toMatchObject([
    { animalRef: 'Clover' },
  ]);
});

it('stores nothing of an expired user after another signs in', async () => {
  await driver.dispatch(sessionExpired());
  await signInAs(CLIENT);
  expect(driver.getStoredText()).not.toMatch(USER_DATA_PATTERN);
});

it('records a failed write of the draft', async () => {
  driver.services.keyValueStore.setItem = () =>
    Promise.reject(new Error('disk full'));
  await driver.dispatch(samplesAdded([{ animalRef: 'Bella' }]));
  expect(selectHasWriteFailed(driver.store.getState())).toBe(true);
});
