import { baseApi } from './baseApi';
import { vProfile } from './generated/schemas';

export const meApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getProfile: build.query({
      query: () => '/me',
      responseSchema: vProfile,
      providesTags: ['User'],
    }),
  }),
});

export const { useGetProfileQuery } = meApi;
