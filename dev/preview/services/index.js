import { version } from '../../../package.json';
import { cameraPermission } from './cameraPermission';
import { CodeScanner } from './CodeScanner';
import { DatePicker } from './DatePicker';
import { filePicker } from './filePicker';
import { fileStorage } from './fileStorage';
import { keyValueStore } from './keyValueStore';
import { networkMonitor } from './networkMonitor';
import { passkeyClient } from './passkeyClient';
import { PdfView } from './PdfView';
import { BrowserPushService } from './BrowserPushService';
import { tokenStore } from './tokenStore';

/** @type {import('../../../src/context/ServicesContext').Services} */
export const browserServices = {
  config: { apiUrl: `${window.location.origin}/api`, appVersion: version },
  tokenStore,
  keyValueStore,
  networkMonitor,
  fileStorage,
  filePicker,
  passkeyClient,
  clipboard: {
    getString: () => navigator.clipboard.readText(),
    setString: text => navigator.clipboard.writeText(text),
  },
  pushService: new BrowserPushService(),
  splashScreen: { hide: async () => {} },
  cameraPermission,
  CodeScanner,
  PdfView,
  DatePicker,
};
