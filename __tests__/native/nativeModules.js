import { NativeModules } from 'react-native';
import { FakeBlobUtil } from './FakeBlobUtil';

const EVENT_EMITTER = { addListener() {}, removeListeners() {} };

/** Mocks the native side of each library as on a first launch. The libraries' JavaScript runs unchanged. */
export function installNativeModules() {
  Object.assign(NativeModules, {
    NotifeeApiModule: {
      ...EVENT_EMITTER,
      getInitialNotification: async () => null,
      cancelDisplayedNotifications: async () => {},
    },
    Passkey: {},
    ReactNativeBlobUtil: new FakeBlobUtil(),
    RNAsyncStorage: {
      getValues: async () => [],
      removeValues: async () => {},
      legacy_getAllKeys: async () => [],
      legacy_multiGet: async () => [],
      legacy_multiSet: async () => {},
      legacy_multiRemove: async () => {},
    },
    RNBootSplash: { hide: jest.fn(async () => {}) },
    RNCameraKitModule: {},
    RNCClipboard: EVENT_EMITTER,
    RNCDatePicker: {},
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
    RNCNetInfo: {
      ...EVENT_EMITTER,
      configure() {},
      getCurrentState: async () => ({
        type: 'wifi',
        isConnected: true,
        isInternetReachable: true,
      }),
    },
    RNCTimePicker: {},
    RNDocumentPicker: {},
    RNKeychainManager: {
      getConstants: () => ({}),
      resetGenericPasswordForOptions: async () => true,
    },
    RNPermissions: { check: jest.fn(async () => 'denied') },
    RNShare: { getConstants: () => ({}) },
  });
}
