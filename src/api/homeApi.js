import { baseApi, LIST_ID } from './baseApi';
import { vHomeSummary } from './generated/schemas';

export const homeApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getHomeSummary: build.query({
      query: () => '/home',
      responseSchema: vHomeSummary,
      providesTags: [
        { type: 'Order', id: LIST_ID },
        { type: 'Report', id: LIST_ID },
      ],
    }),
  }),
});

export const { useGetHomeSummaryQuery } = homeApi;
