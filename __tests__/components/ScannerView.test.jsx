import { useIsFocused } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Vibration } from 'react-native';
import {
  createFakeServices,
  FakeCameraPermission,
} from '../../dev/testing/fakeServices';
import { ScannerView } from '../../src/components/ScannerView';
import { ServicesContext } from '../../src/context/ServicesContext';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: jest.fn(),
}));

async function renderScanner({ isFocused = true, ...permission } = {}) {
  useIsFocused.mockReturnValue(isFocused);
  const onScan = jest.fn();
  const cameraPermission = new FakeCameraPermission(permission);
  render(
    <ServicesContext value={createFakeServices({ cameraPermission })}>
      <ScannerView hint="Point at a label" onScan={onScan} />
    </ServicesContext>,
  );
  await act(async () => {});
  return { onScan, cameraPermission };
}

function readCode(code, time = 0) {
  const now = jest.spyOn(Date, 'now').mockReturnValue(time);
  fireEvent(screen.getByTestId('code-scanner'), 'read', code);
  now.mockRestore();
}

it('reports each code once while it stays in view', async () => {
  const { onScan } = await renderScanner();

  [0, 2000, 4000].forEach(time =>
    ['A', 'B'].forEach(code => readCode(code, time)),
  );

  expect(onScan.mock.calls).toEqual([['A'], ['B']]);
});

it('reports a code again after it was out of view', async () => {
  const { onScan } = await renderScanner();

  [0, 3000].forEach(time => readCode('A', time));

  expect(onScan).toHaveBeenCalledTimes(2);
});

it('vibrates on a scan', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockClear();
  await renderScanner();

  readCode('A');

  expect(vibrate).toHaveBeenCalledTimes(1);
});

it('runs no camera on an unfocused screen', async () => {
  await renderScanner({ isFocused: false });

  expect(screen.queryByTestId('code-scanner')).toBeNull();
});

it('stops the camera in the background', async () => {
  await renderScanner();

  act(() => AppState.addEventListener.mock.lastCall[1]('background'));

  expect(screen.queryByTestId('code-scanner')).toBeNull();
});

it('opens the settings after the permission is blocked', async () => {
  const { cameraPermission } = await renderScanner({
    status: 'undetermined',
    requestedStatus: 'blocked',
  });

  fireEvent.press(screen.getByText('Allow camera'));
  fireEvent.press(await screen.findByText('Open Settings'));

  expect(cameraPermission.hasOpenedSettings).toBe(true);
});
