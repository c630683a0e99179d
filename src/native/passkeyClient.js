import { Passkey } from 'react-native-passkey';

const ERROR_CODES = {
  CredentialAlreadyExists: 'already_exists',
  NoCredentials: 'no_credentials',
  NoCreateOption: 'no_provider',
};

/** The library rejects with a plain `{ error, message }` object. */
async function resolveCredential(credentialPromise) {
  try {
    return await credentialPromise;
  } catch ({ error, message }) {
    if (error === 'UserCancelled') {
      return null;
    }
    throw Object.assign(new Error(`${error}: ${message}`), {
      code: ERROR_CODES[error] ?? 'failed',
    });
  }
}

/** @type {import('../context/ServicesContext').PasskeyClient} */
export const passkeyClient = {
  isSupported: async () => Passkey.isSupported(),
  createCredential: options => resolveCredential(Passkey.create(options)),
  getCredential: options => resolveCredential(Passkey.get(options)),
};
