import { baseApi, LIST_ID } from './baseApi';
import { vDispatchOptions, vSubmittedOrder } from './generated/schemas';

const ORDER_LIST_TAG = { type: 'Order', id: LIST_ID };

export const orderSubmissionApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getDispatchOptions: build.query({
      query: () => '/dispatch-options',
      responseSchema: vDispatchOptions,
      providesTags: ['Catalogue'],
    }),
    submitOrder: build.mutation({
      query: data => ({ url: '/orders', method: 'POST', data }),
      responseSchema: vSubmittedOrder,
      // A refusal can mean that the cached farms, analyses or dates are stale.
      invalidatesTags: (_order, error) =>
        error?.status
          ? [ORDER_LIST_TAG, 'Business', 'Catalogue']
          : [ORDER_LIST_TAG],
    }),
  }),
});

export const { useGetDispatchOptionsQuery, useSubmitOrderMutation } =
  orderSubmissionApi;
