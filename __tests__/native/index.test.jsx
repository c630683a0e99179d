// Runs as iOS with jest.config.js, and as Android with jest.android.config.js.
import { render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry, NativeModules, Platform } from 'react-native';
import { App } from '../../src/App';
import { installNativeModules } from './nativeModules';

// Jest loads this native view's compiled spec, which codegen cannot parse. Metro loads its source.
jest.mock(
  'react-native-camera-kit/dist/specs/CameraNativeComponent',
  () => 'CKCamera',
);

installNativeModules();
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const [registeredName, getRootComponent] = registerComponent.mock.lastCall;

async function launchApp() {
  const Root = getRootComponent();
  const { hide } = NativeModules.RNBootSplash;
  hide.mockClear();
  render(<Root apiUrl="https://lab.test" appVersion="1.2.0" />);
  await waitFor(() => expect(hide).toHaveBeenCalled());
  return screen.UNSAFE_getByType(App).props.services;
}

describe(`index.js on ${Platform.OS}`, () => {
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

  it("selects the platform's date picker", async () => {
    const expectedNames = {
      ios: 'DatePickerSheet',
      android: 'DatePickerDialog',
    };

    const { DatePicker } = await launchApp();

    expect(DatePicker.name).toBe(expectedNames[Platform.OS]);
  });

  it("checks the platform's camera permission", async () => {
    const expectedNames = {
      ios: 'ios.permission.CAMERA',
      android: 'android.permission.CAMERA',
    };
    const { cameraPermission } = await launchApp();

    await cameraPermission.getStatus();

    expect(NativeModules.RNPermissions.check).toHaveBeenLastCalledWith(
      expectedNames[Platform.OS],
    );
  });
});
