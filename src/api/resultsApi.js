import * as v from 'valibot';

import { baseApi, LIST_ID } from './baseApi';
import { normalizeError } from './errors';
import { vSampleSheet, vSavedResult } from './generated/schemas';

/** Options of a mutation that changes a sample's status. Its argument is `{ orderId, sampleId, reason }`. */
function buildSampleAction(action) {
  return {
    query: ({ sampleId, reason }) => ({
      url: `/lab/samples/${sampleId}/${action}`,
      method: 'POST',
      data: reason && { reason },
    }),
    responseSchema: vSampleSheet,
    async onQueryStarted({ sampleId }, { dispatch, queryFulfilled }) {
      const { data: sheet } = await queryFulfilled.catch(() => ({}));
      if (sheet) {
        dispatch(
          baseApi.util.updateQueryData('getSampleSheet', sampleId, () => sheet),
        );
      }
    },
    invalidatesTags: (_sheet, error, { orderId, sampleId }) =>
      [LIST_ID, orderId, ...(error ? [sampleId] : [])].map(id => ({
        type: 'Order',
        id,
      })),
  };
}

export const resultsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getSampleSheet: build.query({
      query: sampleId => `/lab/samples/${sampleId}`,
      responseSchema: vSampleSheet,
      // Not tagged with the order's ID, which every saved value invalidates.
      providesTags: (_sheet, _error, sampleId) => [
        { type: 'Order', id: sampleId },
      ],
    }),
    saveResults: build.mutation({
      query: ({ orderId, entries }) => ({
        url: `/lab/orders/${orderId}/results`,
        method: 'PUT',
        data: { entries },
      }),
      responseSchema: v.array(vSavedResult),
      invalidatesTags: (_results, _error, { orderId }) => [
        { type: 'Order', id: orderId },
      ],
    }),
    finaliseSample: build.mutation(buildSampleAction('finalise')),
    closeSampleAsNotTested: build.mutation(buildSampleAction('not-tested')),
    reopenSample: build.mutation(buildSampleAction('reopen')),
  }),
});

/**
 * A thunk that saves one entry. It resolves to `{ result }` (null when cleared)
 * or `{ error }`, after the cached sheet has been updated or, on a 409, reloaded.
 *
 * @param {string} orderId
 * @param {import('./generated/schemas').ResultEntry} entry
 */
export function saveResultEntry(orderId, entry) {
  const { sampleId, analysisCode, analyteCode } = entry;
  const { endpoints, util } = resultsApi;

  return async dispatch => {
    // A sheet requested before the save would overwrite the new version.
    await dispatch(util.getRunningQueryThunk('getSampleSheet', sampleId));
    const { data, error } = await dispatch(
      endpoints.saveResults.initiate(
        { orderId, entries: [entry] },
        { track: false },
      ),
    );
    if (error?.status === 409) {
      await dispatch(
        endpoints.getSampleSheet.initiate(sampleId, {
          subscribe: false,
          forceRefetch: true,
        }),
      );
    }
    if (error) {
      return { error: normalizeError(error) };
    }

    const [result = null] = data;
    dispatch(
      util.updateQueryData('getSampleSheet', sampleId, sheet => {
        sheet.fields.find(
          field =>
            field.analysisCode === analysisCode &&
            field.analyteCode === analyteCode,
        ).result = result;
      }),
    );
    return { result };
  };
}

export const {
  useGetSampleSheetQuery,
  useFinaliseSampleMutation,
  useCloseSampleAsNotTestedMutation,
  useReopenSampleMutation,
} = resultsApi;
