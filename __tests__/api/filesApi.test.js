import { createSignedInStore } from '../../dev/testing/createSignedInStore';
import { FakeApi } from '../../dev/testing/FakeApi';
import { filesApi } from '../../src/api/filesApi';
import { selectToken, signedOut } from '../../src/store/sessionSlice';

const REQUEST = { url: '/reports/1/pdf', path: 'user/report.pdf' };

let store, fileStorage;

beforeEach(async () => {
  const context = await createSignedInStore(new FakeApi());
  store = context.store;
  fileStorage = context.services.fileStorage;
});

function downloadFile(options) {
  return store.dispatch(
    filesApi.endpoints.downloadFile.initiate({ ...REQUEST, ...options }),
  );
}

it('downloads from the API with the session token', async () => {
  const { data } = await downloadFile();
  expect(fileStorage.downloadRequests).toEqual([
    {
      url: 'https://api.example.com/reports/1/pdf',
      headers: { Authorization: 'Bearer first-token' },
      path: REQUEST.path,
    },
  ]);
  expect(data).toEqual({ path: REQUEST.path, uri: 'file:///user/report.pdf' });
});

it.each([
  [true, 0],
  [false, 1],
])(
  'with a stored copy and isImmutable %s sends %i requests',
  async (isImmutable, expectedCount) => {
    fileStorage.paths.add(REQUEST.path);
    await downloadFile({ isImmutable });
    expect(fileStorage.downloadRequests).toHaveLength(expectedCount);
  },
);

it('returns the reason of a refusal', async () => {
  const errorBody = JSON.stringify({ code: 'not_found', reason: 'No report.' });
  fileStorage.downloadResponse = { status: 404, errorBody };
  expect((await downloadFile()).error.reason).toBe('No report.');
});

it('reports a network failure as unreachable', async () => {
  fileStorage.downloadResponse = new Error('timeout');
  expect((await downloadFile()).error.code).toBe('unreachable');
});

it('ends the session after a 401', async () => {
  fileStorage.downloadResponse = { status: 401, errorBody: '' };
  await downloadFile();
  expect(selectToken(store.getState())).toBeNull();
});

it('deletes a file that arrives after sign-out', async () => {
  const storeFile = fileStorage.downloadFile;
  fileStorage.downloadFile = request => {
    store.dispatch(signedOut());
    return storeFile(request);
  };
  await downloadFile();
  await jest.advanceTimersByTimeAsync(0);
  expect(fileStorage.downloadRequests).toHaveLength(1);
  expect(fileStorage.paths.size).toBe(0);
});
