import { baseApi } from './baseApi';
import { vProfile } from './generated/schemas';

export const meApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getProfile: build.query({
      query: () => '/me',
      responseSchema: vProfile,
      providesTags: ['User'],
    }),
    updateProfile: build.mutation({
      query: data => ({ url: '/me', method: 'PUT', data }),
      responseSchema: vProfile,
      invalidatesTags: ['User', 'Staff'],
    }),
    signOutOtherDevices: build.mutation({
      query: () => ({ url: '/me/signout-others', method: 'POST' }),
    }),
    deleteAccount: build.mutation({
      query: () => ({ url: '/me', method: 'DELETE' }),
    }),
    updateNotificationSettings: build.mutation({
      query: data => ({
        url: '/me/notification-settings',
        method: 'PUT',
        data,
      }),
      responseSchema: vProfile,
      invalidatesTags: ['User'],
      onQueryStarted(settings, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          meApi.util.updateQueryData('getProfile', undefined, profile => {
            Object.assign(profile, settings);
          }),
        );
        queryFulfilled.catch(patch.undo);
      },
    }),
    savePushToken: build.mutation({
      query: pushToken => ({
        url: '/me/push-token',
        method: 'PUT',
        data: { pushToken },
      }),
    }),
  }),
});

const selectProfileQuery = meApi.endpoints.getProfile.select();

export const selectProfile = state => selectProfileQuery(state).data;

export const {
  useGetProfileQuery,
  useUpdateProfileMutation,
  useSignOutOtherDevicesMutation,
  useDeleteAccountMutation,
  useUpdateNotificationSettingsMutation,
  useSavePushTokenMutation,
} = meApi;
