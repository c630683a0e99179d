import { screen } from '@testing-library/react-native';
import { CLIENT } from '../../dev/testing/accountFixtures';
import { pressControl, startApp } from '../../dev/testing/appDriver';
import { FakeApi } from '../../dev/testing/FakeApi';
import { EditorScreen } from '../../src/components/EditorScreen';
import { useDeepLinks } from '../../src/navigation/useDeepLinks';
import { ThemeSelector } from '../../src/screens/Profile/ThemeSelector';

jest.mock('../../src/navigation/useDeepLinks');
jest.mock('../../src/components/EditorScreen');
jest.mock('../../src/screens/Profile/ThemeSelector');

const queryCrashTitle = () => screen.queryByText('This screen stopped working');
const startClientApp = () => startApp({ api: new FakeApi(), user: CLIENT });

function throwRenderError() {
  throw new Error('render failed');
}

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  [useDeepLinks, EditorScreen, ThemeSelector].forEach(mock => mock.mockReset());
});

afterEach(() => {
  console.error.mockRestore();
});

describe('a tab that throws', () => {
  beforeEach(async () => {
    ThemeSelector.mockImplementation(throwRenderError);
    await startClientApp();
    await pressControl('Profile', 'tab');
  });

  it('shows the crash screen', () => {
    expect(queryCrashTitle()).toBeOnTheScreen();
  });

  it('leaves the other tabs usable', async () => {
    await pressControl('News', 'tab');
    expect(screen.getByRole('heading', { name: 'News' })).toBeOnTheScreen();
  });

  it('renders again on Try again', async () => {
    ThemeSelector.mockReset();
    await pressControl('Try again');
    expect(screen.getByText(CLIENT.email)).toBeOnTheScreen();
  });
});

it('goes back from a stack screen that throws', async () => {
  EditorScreen.mockImplementation(throwRenderError);
  await startClientApp();
  await pressControl('Profile', 'tab');
  await pressControl(/^Edit name/);
  expect(queryCrashTitle()).toBeOnTheScreen();
  await pressControl('Back');
  expect(queryCrashTitle()).toBeNull();
});

describe('a navigator that throws', () => {
  beforeEach(() => {
    useDeepLinks.mockImplementation(throwRenderError);
  });

  it('hides the splash screen', async () => {
    const { splashScreen } = await startClientApp();
    expect(splashScreen.isVisible).toBe(false);
  });

  it('restarts on Home on Try again', async () => {
    await startClientApp();
    useDeepLinks.mockReset();
    await pressControl('Try again');
    expect(screen.getByRole('tab', { selected: true })).toHaveTextContent(
      'Home',
    );
  });
});
