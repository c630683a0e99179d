import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { CLIENT, LAB_USER } from '../../dev/testing/accountFixtures';
import {
  enterText,
  flushRequests,
  pressControl,
  startApp,
} from '../../dev/testing/appDriver';
import { FakeApi } from '../../dev/testing/FakeApi';

let api;

beforeEach(() => {
  api = new FakeApi();
});

describe('status bar', () => {
  // The system applies the style of the stack's top screen.
  const getBarStyle = () =>
    screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.statusBarStyle;

  it('is light over the sign-in gradient', async () => {
    await startApp({ api });
    expect(getBarStyle()).toBe('light');
  });

  it.each([
    ['Light', 'dark'],
    ['Dark', 'light'],
  ])('in the %s theme is %s', async (themeLabel, barStyle) => {
    await startApp({ api, user: CLIENT });
    await pressControl('Profile', 'tab');
    await pressControl(themeLabel, 'radio');
    expect(getBarStyle()).toBe(barStyle);
  });

  it('is light only while the scanner tab is open', async () => {
    await startApp({ api, user: LAB_USER });
    await pressControl('Receive', 'tab');
    expect(getBarStyle()).toBe('light');
    await pressControl('Profile', 'tab');
    expect(getBarStyle()).toBe('dark');
  });
});

describe('Android’s back button', () => {
  beforeEach(async () => {
    jest.spyOn(BackHandler, 'addEventListener');
    await startApp({ api, user: CLIENT });
    await pressControl('Profile', 'tab');
  });

  async function pressHardwareBack() {
    const [, listener] = BackHandler.addEventListener.mock.lastCall;
    act(() => {
      listener();
    });
    await flushRequests();
  }

  it('goes from another tab to Home', async () => {
    await pressHardwareBack();
    expect(screen.getByRole('tab', { selected: true })).toHaveTextContent(
      'Home',
    );
  });

  it('asks before discarding typed text', async () => {
    await pressControl(/^Edit name/);
    await enterText('Your name', 'Thomas');
    await pressHardwareBack();
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('sign-in keyboards', () => {
  beforeEach(() => startApp({ api }));

  it('offers the e-mail keyboard and autofill for the address', () => {
    expect(screen.getByLabelText('E-mail address').props).toMatchObject({
      inputMode: 'email',
      autoComplete: 'email',
      autoCapitalize: 'none',
    });
  });

  it('offers the number pad and autofill for the code', async () => {
    api.respond('POST /auth/code/request', '', 204);
    await enterText('E-mail address', CLIENT.email);
    await pressControl('Send code');
    expect(screen.getByLabelText('Six-digit code').props).toMatchObject({
      inputMode: 'numeric',
      textContentType: 'oneTimeCode',
    });
  });
});
