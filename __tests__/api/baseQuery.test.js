import { CLIENT } from '../../dev/testing/accountFixtures';
import { createSignedInStore } from '../../dev/testing/createSignedInStore';
import { FakeApi } from '../../dev/testing/FakeApi';
import { meApi } from '../../src/api/meApi';
import { selectToken, signedIn, signedOut } from '../../src/store/sessionSlice';

const { getProfile } = meApi.endpoints;

let api, store, services;

beforeEach(async () => {
  api = new FakeApi();
  ({ store, services } = await createSignedInStore(api));
});

afterEach(() => jest.restoreAllMocks());

const loadProfile = () => store.dispatch(getProfile.initiate());

function switchAccount() {
  store.dispatch(signedOut());
  store.dispatch(signedIn({ token: 'second-token' }));
}

it('sends the session token as a bearer token', async () => {
  api.respond('GET /me', CLIENT);
  await loadProfile();
  expect(api.requests[0].headers.Authorization).toBe('Bearer first-token');
});

it('returns the code and reason of a refusal', async () => {
  api.refuse('GET /me', 409, { code: 'conflict', reason: 'Too late.' });
  expect((await loadProfile()).error).toEqual({
    status: 409,
    code: 'conflict',
    reason: 'Too late.',
    fields: [],
  });
});

it('reports a network failure as unreachable', async () => {
  api.disconnect('GET /me');
  expect((await loadProfile()).error.reason).toBe('Could not reach the lab');
});

it.each([
  [502, 'unreachable'],
  [500, 'unexpected_response'],
])('maps status %i without an error body to %s', async (status, code) => {
  api.respond('GET /me', '<html>Error</html>', status);
  expect((await loadProfile()).error.code).toBe(code);
});

it('rejects a response that fails its schema', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  api.respond('GET /me', { ...CLIENT, role: 'admin' });
  const { data, error } = await loadProfile();
  expect(data).toBeUndefined();
  expect(error.code).toBe('unexpected_response');
});

it('clears the stored token after a 401', async () => {
  api.refuse('GET /me', 401, { reason: 'Session ended.' });
  await loadProfile();
  expect(selectToken(store.getState())).toBeNull();
  expect(services.tokenStore.token).toBeNull();
});

it('empties the cache and the file storage on sign-out', async () => {
  api.respond('GET /me', CLIENT);
  await loadProfile();
  services.fileStorage.paths.add('user/report.pdf');
  store.dispatch(signedOut());
  expect(store.getState().api.queries).toEqual({});
  expect(services.fileStorage.paths.size).toBe(0);
});

it('discards a late response of the previous account', async () => {
  const releaseResponse = api.hold('GET /me');
  loadProfile();
  await jest.advanceTimersByTimeAsync(0);
  switchAccount();
  releaseResponse({ data: CLIENT });
  await jest.advanceTimersByTimeAsync(0);
  expect(JSON.stringify(store.getState())).not.toContain(CLIENT.email);
});

it('keeps the new session after a late 401 of the previous account', async () => {
  const releaseResponse = api.hold('GET /me');
  loadProfile();
  await jest.advanceTimersByTimeAsync(0);
  switchAccount();
  releaseResponse({ status: 401 });
  await jest.advanceTimersByTimeAsync(0);
  expect(selectToken(store.getState())).toBe('second-token');
});
