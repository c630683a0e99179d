import { buildPage, FARM } from '../../dev/testing/accountFixtures';
import { createSignedInStore } from '../../dev/testing/createSignedInStore';
import { FakeApi } from '../../dev/testing/FakeApi';
import '../../src/api/animalsApi';
import { baseApi } from '../../src/api/baseApi';
import '../../src/api/farmsApi';

const { listFarms, listRecentAnimals } = baseApi.endpoints;

let api, store;

beforeEach(async () => {
  api = new FakeApi();
  ({ store } = await createSignedInStore(api));
});

it('joins all pages of a whole list', async () => {
  const secondFarm = { ...FARM, name: 'Millbrook Kennels' };
  api.handle('GET /farms', ({ params }) => ({
    data: params.cursor ? buildPage([secondFarm]) : buildPage([FARM], 'next'),
  }));
  const { data } = await store.dispatch(listFarms.initiate());
  expect(data.items).toEqual([FARM, secondFarm]);
});

it('returns no partial list when a later page fails', async () => {
  api.handle('GET /farms', ({ params }) =>
    params.cursor ? undefined : { data: buildPage([FARM], 'next') },
  );
  const { data, error } = await store.dispatch(listFarms.initiate());
  expect(data).toBeUndefined();
  expect(error.code).toBe('unreachable');
});

it('builds the URL and parameters of a page from the argument', async () => {
  await store.dispatch(
    listRecentAnimals.initiate({ farmId: FARM.id, species: 'cattle' }),
  );
  const [request] = api.getRequests(`GET /farms/${FARM.id}/animals`);
  expect(request.params).toEqual({
    species: 'cattle',
    cursor: null,
    limit: 20,
  });
});
