import { baseApi } from './baseApi';
import {
  vAnalyteSheet,
  vBulkOutcome,
  vOrderAnalytes,
} from './generated/schemas';
import { buildOrderTags } from './orderTags';

function getBulkActionTags(outcome, _error, { orderId }) {
  return buildOrderTags(orderId, outcome?.changedSampleIds);
}

const bulkResultsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getLabAnalytes: build.query({
      query: orderId => `/lab/orders/${orderId}/analytes`,
      responseSchema: vOrderAnalytes,
    }),
    // Untagged, so that a colleague's value never lands in the focused field.
    // It is not kept either, so that each visit loads the current values.
    getAnalyteSheet: build.query({
      query: ({ orderId, ...params }) => ({
        url: `/lab/orders/${orderId}/analyte-sheet`,
        params,
      }),
      responseSchema: vAnalyteSheet,
      keepUnusedDataFor: 0,
    }),
    fillRemainingResults: build.mutation({
      query: ({ orderId, ...data }) => ({
        url: `/lab/orders/${orderId}/fill-remaining`,
        method: 'POST',
        data,
      }),
      responseSchema: vBulkOutcome,
      invalidatesTags: getBulkActionTags,
    }),
    finaliseOrderSamples: build.mutation({
      query: ({ orderId }) => ({
        url: `/lab/orders/${orderId}/finalise`,
        method: 'POST',
      }),
      responseSchema: vBulkOutcome,
      invalidatesTags: getBulkActionTags,
    }),
  }),
});

/** @type {import('./resultsApi').SheetCache} */
export const ANALYTE_SHEET_CACHE = {
  endpointName: 'getAnalyteSheet',
  getArgument: (orderId, { analysisCode, analyteCode }) => ({
    orderId,
    analysisCode,
    analyteCode,
  }),
  findField: (sheet, { sampleId }) =>
    sheet.rows.find(row => row.sample.id === sampleId).field,
};

export const {
  useGetLabAnalytesQuery,
  useGetAnalyteSheetQuery,
  useFillRemainingResultsMutation,
  useFinaliseOrderSamplesMutation,
} = bulkResultsApi;
