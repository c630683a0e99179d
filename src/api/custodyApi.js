import { baseApi } from './baseApi';
import { vCustodySheet } from './generated/schemas';

const custodyApi = baseApi.injectEndpoints({
  endpoints: build => ({
    // Never retained or saved offline: its reasons must not outlast result access.
    getCustodySheet: build.query({
      query: ({ orderId, sampleIndex }) => ({
        url: `/orders/${orderId}/custody`,
        params: { sampleIndex },
      }),
      responseSchema: vCustodySheet,
      keepUnusedDataFor: 0,
      providesTags: (_sheet, _error, { orderId }) => [
        { type: 'Order', id: orderId },
      ],
    }),
  }),
});

export const { useGetCustodySheetQuery } = custodyApi;
