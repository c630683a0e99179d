import { baseApi } from './baseApi';
import { vFarmSummary, vPageFarmSummary } from './generated/schemas';
import { buildWholeListQuery } from './pagination';

export const farmsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listFarms: build.query({
      ...buildWholeListQuery('/farms'),
      responseSchema: vPageFarmSummary,
      providesTags: ['Business'],
    }),
    createFarm: build.mutation({
      query: data => ({ url: '/farms', method: 'POST', data }),
      responseSchema: vFarmSummary,
      invalidatesTags: ['Business'],
    }),
    updateFarm: build.mutation({
      query: ({ farmId, ...data }) => ({
        url: `/farms/${farmId}`,
        method: 'PUT',
        data,
      }),
      responseSchema: vFarmSummary,
      // Orders and reports show the farm's name.
      invalidatesTags: ['Business', 'Order', 'Report'],
    }),
  }),
});

export const {
  useListFarmsQuery,
  useCreateFarmMutation,
  useUpdateFarmMutation,
} = farmsApi;
