import { NativeModules } from 'react-native';

const DEVELOPMENT_API_PORT = 8000;

/** `npm run dev` runs the API on the host that serves the JavaScript bundle. */
function getDevelopmentApiUrl() {
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  return `http://${new URL(scriptURL).hostname}:${DEVELOPMENT_API_PORT}`;
}

/**
 * @param {{ apiUrl: string, appVersion: string }} buildSettings
 *   `apiUrl` may be empty or use HTTP in a debug build only.
 */
export function createConfig({ apiUrl, appVersion }) {
  if (__DEV__ && !apiUrl) {
    return { apiUrl: getDevelopmentApiUrl(), appVersion };
  }
  if (!__DEV__ && !apiUrl.startsWith('https://')) {
    throw new Error(`apiUrl must start with https://, got "${apiUrl}"`);
  }
  return { apiUrl: apiUrl.replace(/\/+$/, ''), appVersion };
}
