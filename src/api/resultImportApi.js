import * as v from 'valibot';

import { baseApi, LIST_ID } from './baseApi';
import { vImportPreview, vSavedResult } from './generated/schemas';

export const resultImportApi = baseApi.injectEndpoints({
  endpoints: build => ({
    // No tags: a live event must not swap the versions that the technician reviewed.
    getResultImportPreview: build.query({
      query: ({ orderId, table, answers }) => ({
        url: `/lab/orders/${orderId}/result-import-preview`,
        method: 'POST',
        data: { ...table, answers },
      }),
      responseSchema: vImportPreview,
      keepUnusedDataFor: 0,
    }),
    saveImportedResults: build.mutation({
      query: ({ orderId, entries }) => ({
        url: `/lab/orders/${orderId}/results`,
        method: 'PUT',
        data: { entries },
      }),
      responseSchema: v.array(vSavedResult),
      invalidatesTags: (_results, _error, { orderId, entries }) =>
        [
          LIST_ID,
          orderId,
          ...new Set(entries.map(entry => entry.sampleId)),
        ].map(id => ({ type: 'Order', id })),
    }),
  }),
});

export const {
  useGetResultImportPreviewQuery,
  useSaveImportedResultsMutation,
} = resultImportApi;
