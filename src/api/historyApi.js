import { baseApi, LIST_ID } from './baseApi';
import {
  vAnimalHistory,
  vFarmTrend,
  vPreviousValues,
} from './generated/schemas';

/** The list tag covers a report that is published or shared later. */
function buildReportTags(sources = []) {
  const reportIds = new Set(sources.map(source => source.reportId));
  return [LIST_ID, ...reportIds].map(id => ({ type: 'Report', id }));
}

const historyApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getPreviousValues: build.query({
      query: reportId => `/reports/${reportId}/previous-values`,
      responseSchema: vPreviousValues,
      providesTags: (data, _error, reportId) =>
        buildReportTags([{ reportId }, ...(data?.items ?? [])]),
    }),
    getAnimalHistory: build.query({
      query: animalId => `/animals/${animalId}/history`,
      responseSchema: vAnimalHistory,
      providesTags: history => buildReportTags(history?.reports),
    }),
    getFarmTrend: build.query({
      query: ({ farmId, analysisCode }) => ({
        url: `/farms/${farmId}/trend`,
        params: { analysisCode },
      }),
      responseSchema: vFarmTrend,
      providesTags: trend => buildReportTags(trend?.reports),
    }),
  }),
});

export const {
  useGetPreviousValuesQuery,
  useGetAnimalHistoryQuery,
  useGetFarmTrendQuery,
} = historyApi;
