import { baseApi, LIST_ID } from './baseApi';
import { vPageOrderMatch, vPageReportMatch } from './generated/schemas';
import { buildPagedQuery } from './pagination';

const searchApi = baseApi.injectEndpoints({
  endpoints: build => ({
    searchOrders: build.infiniteQuery({
      ...buildPagedQuery('/search/orders'),
      responseSchema: vPageOrderMatch,
      providesTags: [{ type: 'Order', id: LIST_ID }],
    }),
    searchReports: build.infiniteQuery({
      ...buildPagedQuery('/search/reports'),
      responseSchema: vPageReportMatch,
      providesTags: [{ type: 'Report', id: LIST_ID }],
    }),
  }),
});

export const { useSearchOrdersInfiniteQuery, useSearchReportsInfiniteQuery } =
  searchApi;
