import { baseApi, LIST_ID } from './baseApi';
import { vPageRecentAnimal } from './generated/schemas';
import { buildPagedQuery } from './pagination';

export const animalsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listRecentAnimals: build.infiniteQuery({
      infiniteQueryOptions: buildPagedQuery().infiniteQueryOptions,
      query: ({ queryArg: { farmId, ...queryArg }, pageParam }) =>
        buildPagedQuery(`/farms/${farmId}/animals`).query({
          queryArg,
          pageParam,
        }),
      responseSchema: vPageRecentAnimal,
      providesTags: [{ type: 'Order', id: LIST_ID }],
    }),
  }),
});

export const { useListRecentAnimalsInfiniteQuery } = animalsApi;
