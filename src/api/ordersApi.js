import { baseApi, LIST_ID } from './baseApi';
import { vOrderDetail, vPageOrderSummary } from './generated/schemas';
import { buildOrderTags } from './orderTags';
import { buildPagedQuery } from './pagination';

export const ordersApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listOrders: build.infiniteQuery({
      ...buildPagedQuery('/orders'),
      responseSchema: vPageOrderSummary,
      providesTags: [{ type: 'Order', id: LIST_ID }],
    }),
    getOrder: build.query({
      query: orderId => `/orders/${orderId}`,
      responseSchema: vOrderDetail,
      providesTags: (_order, _error, id) => [{ type: 'Order', id }],
    }),
    cancelOrder: build.mutation({
      query: orderId => ({ url: `/orders/${orderId}/cancel`, method: 'POST' }),
      responseSchema: vOrderDetail,
      invalidatesTags: (_order, _error, id) => buildOrderTags(id),
    }),
  }),
});

export const {
  useListOrdersInfiniteQuery,
  useGetOrderQuery,
  useCancelOrderMutation,
} = ordersApi;
