import * as v from 'valibot';

import { baseApi } from './baseApi';
import { vImportPreview, vSavedResult } from './generated/schemas';
import { buildOrderTags } from './orderTags';

const resultImportApi = baseApi.injectEndpoints({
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
        buildOrderTags(
          orderId,
          entries.map(entry => entry.sampleId),
        ),
    }),
  }),
});

export const {
  useGetResultImportPreviewQuery,
  useSaveImportedResultsMutation,
} = resultImportApi;
