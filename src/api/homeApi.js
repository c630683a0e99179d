import { baseApi, LIST_ID } from './baseApi';
import { vHomeSummary } from './generated/schemas';

export const homeApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getHomeSummary: build.query({
      query: scope => ({ url: '/home', params: scope }),
      responseSchema: vHomeSummary,
      providesTags: [
        { type: 'Order', id: LIST_ID },
        { type: 'Report', id: LIST_ID },
      ],
    }),
  }),
});

export const { useGetHomeSummaryQuery } = homeApi;
