import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'com.zebulab.app.session';

// The iOS keychain outlives an uninstall and this storage does not, so a token
// without the marker belongs to an earlier installation.
const installationStorage = createAsyncStorage('installation');
const MARKER_KEY = 'hasToken';

async function getToken() {
  try {
    if (!(await installationStorage.getItem(MARKER_KEY))) {
      await resetGenericPassword({ service });
      return null;
    }
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  } catch {
    // An unreadable keystore, such as one with an invalidated key, means signed out.
    return null;
  }
}

async function setToken(token) {
  const result = await setGenericPassword('session', token, {
    service,
    accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
  if (!result) {
    throw new Error(`setGenericPassword returned false for service ${service}`);
  }
  await installationStorage.setItem(MARKER_KEY, 'true');
}

async function clearToken() {
  await installationStorage.removeItem(MARKER_KEY);
  await resetGenericPassword({ service });
}

/** @type {import('../context/ServicesContext').TokenStore} */
export const tokenStore = { getToken, setToken, clearToken };
