import { createFakeServices } from '../../dev/testing/fakeServices';
import {
  buildReport,
  buildReportSample,
  buildResult,
} from '../../dev/testing/reportFixtures';
import {
  MAX_ENTRY_BYTES,
  MAX_FILE_COUNT,
  MAX_TOTAL_BYTES,
  OfflineCache,
} from '../../src/store/OfflineCache';

const LARGE_DATA = 'x'.repeat(MAX_TOTAL_BYTES * 0.4);

let services, cache;

beforeEach(() => {
  services = createFakeServices();
  cache = new OfflineCache(services);
  cache.setUser('ann');
});

afterEach(() => jest.restoreAllMocks());

async function reloadCache() {
  await cache.pendingOperation;
  const reloadedCache = new OfflineCache(services);
  await reloadedCache.loadEntries();
  return reloadedCache;
}

const listKeys = async () => (await reloadCache()).findKeys(() => true);

it('stores a report of 200 samples with 15 results each', async () => {
  const results = Array.from({ length: 15 }, () => buildResult());
  const samples = Array.from({ length: 200 }, (_, index) =>
    buildReportSample(index + 1, { results }),
  );
  const report = buildReport({ samples });
  cache.saveData('report', report);
  expect((await reloadCache()).getData('report')).toEqual(report);
});

it('deletes an entry that grows beyond the limit in bytes', async () => {
  cache.saveData('report', 'small');
  cache.saveData('report', 'µ'.repeat(MAX_ENTRY_BYTES / 2));
  expect(await listKeys()).toEqual([]);
});

it('evicts the least recently used entry', async () => {
  ['first', 'second', 'first', 'third'].forEach(key =>
    cache.saveData(key, LARGE_DATA),
  );
  expect(await listKeys()).toEqual(['first', 'third']);
});

it('never evicts the profile', async () => {
  cache.saveData('getProfile(undefined)', {});
  ['first', 'second', 'third'].forEach(key => cache.saveData(key, LARGE_DATA));
  expect(await listKeys()).toContain('getProfile(undefined)');
});

it('does not rewrite an unchanged entry', async () => {
  const setItem = jest.spyOn(services.keyValueStore, 'setItem');
  cache.saveData('order', { id: 1 });
  cache.saveData('order', { id: 1 });
  await cache.pendingOperation;
  expect(
    setItem.mock.calls.filter(([key]) => key.endsWith(':order')),
  ).toHaveLength(1);
});

it('deletes the previous response when its replacement cannot be written', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  cache.saveData('order', { results: ['Positive'] });
  await cache.pendingOperation;
  services.keyValueStore.setItem = () => Promise.reject(new Error('disk full'));
  cache.saveData('order', { results: [] });
  expect(await listKeys()).toEqual([]);
});

it('deletes the entries of another format version', async () => {
  await services.keyValueStore.setItem('cache:v0:ann:order', '{}');
  await reloadCache();
  expect(await services.keyValueStore.getAllKeys()).toEqual([]);
});

it('deletes the entries of the previous user', async () => {
  cache.saveData('order', {});
  cache.setUser('bob');
  await cache.pendingOperation;
  expect(await services.keyValueStore.getAllKeys()).toEqual([]);
});

it('deletes the least recently used file beyond the limit', async () => {
  const paths = Array.from(
    { length: MAX_FILE_COUNT + 1 },
    (_, index) => `ann/${index}.pdf`,
  );
  for (const path of paths) {
    services.fileStorage.paths.add(path);
    cache.trackFile(path);
  }
  await cache.pendingOperation;
  expect([...services.fileStorage.paths]).toEqual(paths.slice(1));
});
