import { Platform } from 'react-native';
import { Passkey } from 'react-native-passkey';

// The library also accepts iOS 15, where passkeys are a developer preview.
const MIN_IOS_VERSION = 16;

const ERROR_CODES = {
  CredentialAlreadyExists: 'already_exists',
  NoCredentials: 'no_credentials',
  NoCreateOption: 'no_provider',
};

async function isSupported() {
  return Platform.OS === 'ios'
    ? parseInt(Platform.Version, 10) >= MIN_IOS_VERSION
    : Passkey.isSupported();
}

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
  isSupported,
  createCredential: options => resolveCredential(Passkey.create(options)),
  getCredential: options => resolveCredential(Passkey.get(options)),
};
