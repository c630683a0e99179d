import { baseApi } from './baseApi';
import { vCodeVerificationResult, vSignedInSession } from './generated/schemas';

export const authApi = baseApi.injectEndpoints({
  endpoints: build => ({
    requestCode: build.mutation({
      query: data => ({ url: '/auth/code/request', method: 'POST', data }),
    }),
    verifyCode: build.mutation({
      query: data => ({ url: '/auth/code/verify', method: 'POST', data }),
      responseSchema: vCodeVerificationResult,
    }),
    register: build.mutation({
      query: data => ({ url: '/auth/register', method: 'POST', data }),
      responseSchema: vSignedInSession,
    }),
    revokeSession: build.mutation({
      query: () => ({ url: '/auth/signout', method: 'POST' }),
    }),
  }),
});

export const {
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useRegisterMutation,
  useRevokeSessionMutation,
} = authApi;
