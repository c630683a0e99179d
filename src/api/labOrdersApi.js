import { baseApi } from './baseApi';
import { vCodeMatch, vLabOrder, vReceipt } from './generated/schemas';
import { buildOrderTags } from './orderTags';

/** Caches the `order` of a response, which is newer than the cached one. */
async function cacheResponseOrder(_argument, { dispatch, queryFulfilled }) {
  const { data } = await queryFulfilled.catch(() => ({}));
  if (data) {
    dispatch(
      baseApi.util.upsertQueryEntries([
        { endpointName: 'getLabOrder', arg: data.order.id, value: data.order },
      ]),
    );
  }
}

const labOrdersApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getLabOrder: build.query({
      query: orderId => `/lab/orders/${orderId}`,
      responseSchema: vLabOrder,
      providesTags: (_order, _error, orderId) => [
        { type: 'Order', id: orderId },
      ],
    }),
    // A mutation, so that each submitted code is sent and none is cached.
    lookUpCode: build.mutation({
      query: code => ({ url: '/lab/lookup', params: { code } }),
      responseSchema: vCodeMatch,
      onQueryStarted: cacheResponseOrder,
    }),
    receiveSamples: build.mutation({
      query: ({ orderId, sampleIds }) => ({
        url: `/lab/orders/${orderId}/receive`,
        method: 'POST',
        data: { sampleIds },
      }),
      responseSchema: vReceipt,
      onQueryStarted: cacheResponseOrder,
      invalidatesTags: (_receipt, _error, { orderId, sampleIds }) =>
        buildOrderTags(orderId, sampleIds),
    }),
  }),
});

export const {
  useGetLabOrderQuery,
  useLookUpCodeMutation,
  useReceiveSamplesMutation,
} = labOrdersApi;
