import { baseApi, LIST_ID } from './baseApi';
import {
  vAnalysisWorklist,
  vPageWorklistOrder,
  vWorkCounts,
} from './generated/schemas';
import { buildPagedQuery } from './pagination';

const worklistApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getWorkCounts: build.query({
      query: () => '/lab/work-counts',
      responseSchema: vWorkCounts,
      providesTags: [{ type: 'Order', id: LIST_ID }],
    }),
    getAnalysisWorklist: build.query({
      query: () => '/lab/worklist/analyses',
      responseSchema: vAnalysisWorklist,
      providesTags: [{ type: 'Order', id: LIST_ID }],
    }),
    listWorklist: build.infiniteQuery({
      ...buildPagedQuery('/lab/worklist'),
      responseSchema: vPageWorklistOrder,
      providesTags: [{ type: 'Order', id: LIST_ID }],
    }),
  }),
});

export const {
  useGetAnalysisWorklistQuery,
  useGetWorkCountsQuery,
  useListWorklistInfiniteQuery,
} = worklistApi;
