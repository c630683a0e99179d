import * as v from 'valibot';
import { baseApi } from './baseApi';
import {
  vPagePasskeySummary,
  vPasskeyAvailability,
  vPasskeySummary,
  vSignedInSession,
} from './generated/schemas';
import { buildWholeListQuery } from './pagination';

export const DEVICE_ERROR_REASONS = {
  unsupported: 'This phone cannot use passkeys.',
  already_exists: 'This phone already has a passkey for your account.',
  no_credentials: 'No passkey on this phone. Sign in with a code instead.',
  no_provider: 'Turn on a screen lock and a password manager to use passkeys.',
  failed: 'The passkey did not work on this phone. Please try again.',
};

/** @returns {import('./errors').ApiError} */
function buildDeviceError(code) {
  return { status: null, code, reason: DEVICE_ERROR_REASONS[code], fields: [] };
}

/**
 * Returns a `queryFn` that fetches a challenge, has the device answer it and
 * posts the answer to `url`. Its data is null when the user cancels.
 *
 * @param {string} url
 * @param {'createCredential' | 'getCredential'} methodName A method of `PasskeyClient`.
 */
function buildCeremonyQuery(url, methodName) {
  return async (_argument, { extra }, _extraOptions, baseQuery) => {
    if (!(await extra.passkeyClient.isSupported())) {
      return { error: buildDeviceError('unsupported') };
    }
    const options = await baseQuery({ url: `${url}/options`, method: 'POST' });
    if (options.error) {
      return options;
    }
    const { challengeId, publicKey } = options.data;
    let credential;
    try {
      credential = await extra.passkeyClient[methodName](publicKey);
    } catch (error) {
      return { error: buildDeviceError(error.code) };
    }
    if (!credential) {
      return { data: null };
    }
    const { id: credentialId, response } = credential;
    const data = { challengeId, credentialId, response };
    return baseQuery({ url, method: 'POST', data });
  };
}

const passkeysApi = baseApi.injectEndpoints({
  endpoints: build => ({
    isPasskeySupported: build.query({
      queryFn: async (_argument, { extra }) => ({
        data: await extra.passkeyClient.isSupported(),
      }),
    }),
    getPasskeyAvailability: build.query({
      query: () => '/auth/passkey',
      responseSchema: vPasskeyAvailability,
    }),
    listPasskeys: build.query({
      ...buildWholeListQuery('/me/passkeys'),
      responseSchema: vPagePasskeySummary,
      providesTags: ['Passkey'],
    }),
    addPasskey: build.mutation({
      queryFn: buildCeremonyQuery('/auth/passkey/register', 'createCredential'),
      responseSchema: v.nullable(vPasskeySummary),
      invalidatesTags: ['Passkey'],
    }),
    removePasskey: build.mutation({
      query: id => ({ url: `/me/passkeys/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Passkey'],
    }),
    signInWithPasskey: build.mutation({
      queryFn: buildCeremonyQuery('/auth/passkey/assert', 'getCredential'),
      responseSchema: v.nullable(vSignedInSession),
    }),
  }),
});

export const {
  useIsPasskeySupportedQuery,
  useGetPasskeyAvailabilityQuery,
  useListPasskeysQuery,
  useAddPasskeyMutation,
  useRemovePasskeyMutation,
  useSignInWithPasskeyMutation,
} = passkeysApi;
