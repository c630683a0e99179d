import { baseApi } from './baseApi';
import { vPageAnalysisSummary } from './generated/schemas';
import { buildWholeListQuery } from './pagination';

export const catalogueApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listAnalyses: build.query({
      ...buildWholeListQuery('/catalogue'),
      responseSchema: vPageAnalysisSummary,
      providesTags: ['Catalogue'],
    }),
  }),
});

export const { useListAnalysesQuery } = catalogueApi;
