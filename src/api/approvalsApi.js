import { baseApi } from './baseApi';
import { vOrderDetail } from './generated/schemas';
import { buildOrderTags } from './orderTags';

function buildDecisionMutation(action) {
  return {
    query: ({ orderId, ...data }) => ({
      url: `/orders/${orderId}/${action}`,
      method: 'POST',
      data,
    }),
    responseSchema: vOrderDetail,
    invalidatesTags: (_order, _error, { orderId }) => buildOrderTags(orderId),
  };
}

const approvalsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    approveOrder: build.mutation(buildDecisionMutation('approve')),
    rejectOrder: build.mutation(buildDecisionMutation('reject')),
  }),
});

export const { useApproveOrderMutation, useRejectOrderMutation } = approvalsApi;
