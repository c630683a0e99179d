async function resolveCredential(credentialPromise) {
  try {
    return (await credentialPromise).toJSON();
  } catch (error) {
    // WebAuthn does not distinguish a cancellation from a missing credential.
    if (error.name === 'NotAllowedError') {
      return null;
    }
    throw Object.assign(new Error(error.message), {
      code: error.name === 'InvalidStateError' ? 'already_exists' : 'failed',
    });
  }
}

const { PublicKeyCredential } = window;

/** @type {import('../../../src/context/ServicesContext').PasskeyClient} */
export const passkeyClient = {
  // Like a phone, the preview requires a built-in authenticator.
  isSupported: () =>
    PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable(),
  createCredential: options =>
    resolveCredential(
      navigator.credentials.create({
        publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(options),
      }),
    ),
  getCredential: options =>
    resolveCredential(
      navigator.credentials.get({
        publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(options),
      }),
    ),
};
