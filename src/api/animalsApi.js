import { baseApi, LIST_ID } from './baseApi';
import { vPageRecentAnimal } from './generated/schemas';
import { buildPagedQuery } from './pagination';

const animalsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listRecentAnimals: build.infiniteQuery({
      ...buildPagedQuery(({ farmId, ...params }) => ({
        url: `/farms/${farmId}/animals`,
        params,
      })),
      responseSchema: vPageRecentAnimal,
      providesTags: [{ type: 'Order', id: LIST_ID }],
    }),
  }),
});

export const { useListRecentAnimalsInfiniteQuery } = animalsApi;
