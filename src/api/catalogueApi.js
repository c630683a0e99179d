import { baseApi } from './baseApi';
import { vPageAnalysisSummary, vSavedAnalysis } from './generated/schemas';
import { buildWholeListQuery } from './pagination';

export const catalogueApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listAnalyses: build.query({
      ...buildWholeListQuery('/catalogue'),
      responseSchema: vPageAnalysisSummary,
      providesTags: ['Catalogue'],
    }),
    getLabAnalysis: build.query({
      query: code => ({ url: `/lab/catalogue/${code}` }),
      responseSchema: vSavedAnalysis,
      providesTags: ['Catalogue'],
      // The editor copies the first response, which must not come from an earlier visit.
      keepUnusedDataFor: 0,
    }),
    createAnalysis: build.mutation({
      query: data => ({ url: '/lab/catalogue', method: 'POST', data }),
      responseSchema: vSavedAnalysis,
      invalidatesTags: ['Catalogue'],
    }),
    updateAnalysis: build.mutation({
      query: data => ({
        url: `/lab/catalogue/${data.code}`,
        method: 'PUT',
        data,
      }),
      responseSchema: vSavedAnalysis,
      // The result forms of open orders list the analytes.
      invalidatesTags: ['Catalogue', 'Order'],
    }),
  }),
});

export const {
  useListAnalysesQuery,
  useGetLabAnalysisQuery,
  useLazyGetLabAnalysisQuery,
  useCreateAnalysisMutation,
  useUpdateAnalysisMutation,
} = catalogueApi;
