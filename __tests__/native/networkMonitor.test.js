import NetInfo from '@react-native-community/netinfo';
import { createNetworkMonitor } from '../../src/native/networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it('probes the health route of the API with GET', () => {
  createNetworkMonitor('https://lab.test');

  expect(NetInfo.configure).toHaveBeenLastCalledWith({
    reachabilityUrl: 'https://lab.test/health/live',
    reachabilityMethod: 'GET',
  });
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to isOnline %s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  createNetworkMonitor('https://lab.test').subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({ isConnected });

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

it('returns the unsubscribe function', () => {
  const unsubscribe = jest.fn();
  NetInfo.addEventListener.mockReturnValueOnce(unsubscribe);
  const networkMonitor = createNetworkMonitor('https://lab.test');

  expect(networkMonitor.subscribe(jest.fn())).toBe(unsubscribe);
});
