import { baseApi } from './baseApi';
import { vLabOrder } from './generated/schemas';
import { buildOrderTags } from './orderTags';

const receivingApi = baseApi.injectEndpoints({
  endpoints: build => ({
    undoReceipt: build.mutation({
      query: ({ orderId, sampleIds }) => ({
        url: `/lab/orders/${orderId}/undo-receipt`,
        method: 'POST',
        data: { sampleIds },
      }),
      responseSchema: vLabOrder,
      // Restoring a pending order also reopens its closed samples.
      invalidatesTags: ['Order'],
    }),
    correctSample: build.mutation({
      query: ({ sampleId, correction }) => ({
        url: `/lab/samples/${sampleId}/correct`,
        method: 'POST',
        data: correction,
      }),
      responseSchema: vLabOrder,
      invalidatesTags: (_order, _error, { orderId, sampleId }) =>
        buildOrderTags(orderId, [sampleId]),
    }),
  }),
});

export const { useUndoReceiptMutation, useCorrectSampleMutation } =
  receivingApi;
