import * as v from 'valibot';

import { baseApi } from './baseApi';
import { normalizeError } from './errors';
import { vSampleSheet, vSavedResult } from './generated/schemas';
import { buildOrderTags } from './orderTags';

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
      buildOrderTags(orderId, error ? [sampleId] : []),
  };
}

const resultsApi = baseApi.injectEndpoints({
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
 * Locates an entry's field in the cached query that shows it.
 *
 * @typedef {object} SheetCache
 * @property {string} endpointName
 * @property {(orderId: string, entry: object) => any} getArgument
 * @property {(sheet: object, entry: object) => object} findField
 */

/** @type {SheetCache} */
export const SAMPLE_SHEET_CACHE = {
  endpointName: 'getSampleSheet',
  getArgument: (_orderId, { sampleId }) => sampleId,
  findField: (sheet, { analysisCode, analyteCode }) =>
    sheet.fields.find(
      field =>
        field.analysisCode === analysisCode &&
        field.analyteCode === analyteCode,
    ),
};

/**
 * A thunk that saves one entry. It resolves to `{ result }` (null when cleared)
 * or `{ error }`, after the cached sheet has been updated or, on a 409, reloaded.
 *
 * @param {string} orderId
 * @param {import('./generated/schemas').ResultEntry} entry
 * @param {SheetCache} sheetCache
 */
export function saveResultEntry(orderId, entry, sheetCache) {
  const { endpointName, getArgument, findField } = sheetCache;
  const sheetArgument = getArgument(orderId, entry);
  const { endpoints, util } = resultsApi;

  return async dispatch => {
    // A sheet requested before the save would overwrite the new version.
    await dispatch(util.getRunningQueryThunk(endpointName, sheetArgument));
    const { data, error } = await dispatch(
      endpoints.saveResults.initiate(
        { orderId, entries: [entry] },
        { track: false },
      ),
    );
    if (error?.status === 409) {
      await dispatch(
        endpoints[endpointName].initiate(sheetArgument, {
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
      util.updateQueryData(endpointName, sheetArgument, sheet => {
        findField(sheet, entry).result = result;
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
