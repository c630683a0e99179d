import { render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry, NativeModules, Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { App } from '../../src/App';
import { FakeBlobUtil } from './FakeBlobUtil';

jest.mock('react-native-passkey', () => ({
  Passkey: { isSupported: () => false },
}));
jest.mock('@react-native-async-storage/async-storage', () => {
  const storage = {
    getItem: async () => null,
    setItem: async () => {},
    removeItem: async () => {},
    getAllKeys: async () => [],
  };
  return {
    __esModule: true,
    default: storage,
    createAsyncStorage: () => storage,
  };
});
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-camera-kit', () => ({}));
jest.mock('react-native-keychain', () => ({ resetGenericPassword: jest.fn() }));
jest.mock('react-native-notify-kit', () => ({
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
  getInitialNotification: async () => null,
  cancelDisplayedNotifications: jest.fn(),
}));
jest.mock('react-native-permissions', () => ({}));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-share', () => ({}));

NativeModules.ReactNativeBlobUtil = new FakeBlobUtil();
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const [registeredName, getRootComponent] = registerComponent.mock.lastCall;

async function launchApp() {
  const Root = getRootComponent();
  BootSplash.hide.mockClear();
  render(<Root apiUrl="https://lab.test" appVersion="1.2.0" />);
  await waitFor(() => expect(BootSplash.hide).toHaveBeenCalled());
  return screen.UNSAFE_getByType(App).props.services;
}

afterEach(() => jest.restoreAllMocks());

it('registers the component name that the native projects start', () => {
  expect(registeredName).toBe('ZebuLab');
});

it('shows the sign-in screen on the first launch', async () => {
  await launchApp();

  expect(screen.getByLabelText(/e-mail/i)).toBeOnTheScreen();
});

it('passes the build settings to the app', async () => {
  const { config } = await launchApp();

  expect(config).toEqual({ apiUrl: 'https://lab.test', appVersion: '1.2.0' });
});

it.each([
  ['ios', 'DatePickerSheet'],
  ['android', 'DatePickerDialog'],
])('on %s, selects %s', async (platform, expectedName) => {
  jest.replaceProperty(Platform, 'OS', platform);

  const { DatePicker } = await launchApp();

  expect(DatePicker.name).toBe(expectedName);
});
