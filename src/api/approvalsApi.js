import { baseApi, LIST_ID } from './baseApi';
import { vOrderDetail } from './generated/schemas';

function buildDecisionMutation(action) {
  return {
    query: ({ orderId, ...data }) => ({
      url: `/orders/${orderId}/${action}`,
      method: 'POST',
      data,
    }),
    responseSchema: vOrderDetail,
    invalidatesTags: (_order, _error, { orderId }) => [
      { type: 'Order', id: orderId },
      { type: 'Order', id: LIST_ID },
    ],
  };
}

export const approvalsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    approveOrder: build.mutation(buildDecisionMutation('approve')),
    rejectOrder: build.mutation(buildDecisionMutation('reject')),
  }),
});

export const { useApproveOrderMutation, useRejectOrderMutation } = approvalsApi;
