import { FakeWebSocket } from './FakeWebSocket';

global.WebSocket = FakeWebSocket;

// Each mock is the one that its library publishes for Jest.
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
