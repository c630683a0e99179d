import { NativeModules, Platform } from 'react-native';

// The library's JavaScript runs, over a fake native module.
NativeModules.Passkey = { create: jest.fn(), get: jest.fn() };
const getVersion = jest.spyOn(Platform, 'Version', 'get');
const { passkeyClient } = require('../../src/native/passkeyClient');

beforeEach(() => getVersion.mockReturnValue('18.0'));

it.each([
  ['15.8', false],
  ['16.0', true],
])('on iOS %s, isSupported is %s', async (version, expectedIsSupported) => {
  getVersion.mockReturnValue(version);
  expect(await passkeyClient.isSupported()).toBe(expectedIsSupported);
});

it('resolves to the credential', async () => {
  NativeModules.Passkey.create.mockResolvedValue('{"id":"AQ"}');
  expect(await passkeyClient.createCredential({})).toEqual({ id: 'AQ' });
});

it('resolves to null after a cancellation', async () => {
  NativeModules.Passkey.get.mockRejectedValue({ code: 'UserCancelled' });
  expect(await passkeyClient.getCredential({})).toBeNull();
});

it.each([
  ['NoCredentials', 'no_credentials'],
  ['CredentialAlreadyExists', 'already_exists'],
  ['NoCreateOption', 'no_provider'],
  ['BadConfiguration', 'failed'],
])('maps the native error %s to %s', async (nativeCode, code) => {
  NativeModules.Passkey.get.mockRejectedValue({ code: nativeCode });
  await expect(passkeyClient.getCredential({})).rejects.toMatchObject({ code });
});
