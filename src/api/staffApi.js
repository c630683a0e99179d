import { baseApi } from './baseApi';
import { vPageStaffMember, vStaffMember } from './generated/schemas';
import { buildWholeListQuery } from './pagination';

const staffApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listStaff: build.query({
      ...buildWholeListQuery('/lab/staff'),
      responseSchema: vPageStaffMember,
      providesTags: ['Staff'],
    }),
    addStaffMember: build.mutation({
      query: data => ({ url: '/lab/staff', method: 'POST', data }),
      responseSchema: vStaffMember,
      invalidatesTags: ['Staff'],
    }),
    setStaffMemberActive: build.mutation({
      query: ({ userId, active }) => ({
        url: `/lab/staff/${userId}/${active ? 'reactivate' : 'deactivate'}`,
        method: 'POST',
      }),
      invalidatesTags: ['Staff'],
    }),
  }),
});

export const {
  useListStaffQuery,
  useAddStaffMemberMutation,
  useSetStaffMemberActiveMutation,
} = staffApi;
