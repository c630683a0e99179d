// The default storage is excluded from iOS backups; named storages are not.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { cameraPermission } from './cameraPermission';
import { clipboard } from './clipboard';
import { CodeScanner } from './CodeScanner';
import { createConfig } from './config';
import { DatePickerDialog } from './DatePickerDialog';
import { DatePickerSheet } from './DatePickerSheet';
import { filePicker } from './filePicker';
import { fileStorage } from './fileStorage';
import { createNetworkMonitor } from './networkMonitor';
import { passkeyClient } from './passkeyClient';
import { PdfView } from './PdfView';
import { createPushService } from './pushService';
import { tokenStore } from './tokenStore';

/**
 * @param {{ apiUrl: string, appVersion: string }} buildSettings
 * @returns {import('../context/ServicesContext').Services}
 */
export function createServices(buildSettings) {
  const config = createConfig(buildSettings);
  return {
    config,
    tokenStore,
    keyValueStore: AsyncStorage,
    networkMonitor: createNetworkMonitor(config.apiUrl),
    fileStorage,
    filePicker,
    passkeyClient,
    clipboard,
    pushService: createPushService(AsyncStorage),
    splashScreen: { hide: () => BootSplash.hide({ fade: true }) },
    cameraPermission,
    CodeScanner,
    PdfView,
    DatePicker: Platform.OS === 'android' ? DatePickerDialog : DatePickerSheet,
  };
}
