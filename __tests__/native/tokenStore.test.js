import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { tokenStore } from '../../src/native/tokenStore';

const mockKeychain = new Map();
const mockStorage = new Map();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  getGenericPassword: jest.fn(
    async ({ service }) => mockKeychain.get(service) ?? false,
  ),
  setGenericPassword: jest.fn(async (username, password, { service }) => {
    mockKeychain.set(service, { username, password });
    return { service };
  }),
  resetGenericPassword: async ({ service }) => mockKeychain.delete(service),
}));

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({
    getItem: async key => mockStorage.get(key) ?? null,
    setItem: async (key, value) => mockStorage.set(key, value),
    removeItem: async key => mockStorage.delete(key),
  }),
}));

beforeEach(() => tokenStore.setToken('session-token'));

it('returns the stored token', async () => {
  expect(await tokenStore.getToken()).toBe('session-token');
});

it('restricts the token to this device while it is unlocked', () => {
  const [, , options] = setGenericPassword.mock.lastCall;

  expect(options.accessible).toBe('thisDeviceOnly');
});

it('deletes the token from the keychain on clearToken', async () => {
  await tokenStore.clearToken();

  expect(mockKeychain.size).toBe(0);
});

it('returns null when the keychain is empty', async () => {
  mockKeychain.clear();

  expect(await tokenStore.getToken()).toBeNull();
});

it('returns null when the keychain is unreadable', async () => {
  getGenericPassword.mockRejectedValueOnce(new Error('E_CRYPTO_FAILED'));

  expect(await tokenStore.getToken()).toBeNull();
});

it('discards a token from an earlier installation', async () => {
  mockStorage.clear();

  expect(await tokenStore.getToken()).toBeNull();
  expect(mockKeychain.size).toBe(0);
});

it('rejects when the keychain does not store the token', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(tokenStore.setToken('token')).rejects.toThrow('returned false');
});
