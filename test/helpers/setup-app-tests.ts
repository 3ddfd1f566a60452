import '@/theme/unistyles';

import { configure } from '@testing-library/react-native';
import { format } from 'node:util';
import { View } from 'react-native';

jest.mock('react-native-keyboard-controller', () => ({
  ...jest.requireActual('react-native-keyboard-controller/jest'),
  KeyboardChatScrollView: jest.requireActual('./FakeListScrollView').FakeListScrollView,
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// Reduce Motion stops the endless animations, each of which costs 60 timers per simulated second.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));
// React's scheduler keeps the `setImmediate` that it finds on import, and fake timers would outrun the real one.
// On microtasks, every render and effect completes before the next fake timer fires.
jest.mock('scheduler', () => {
  const { setImmediate } = globalThis;
  Object.assign(globalThis, { setImmediate: (task: () => void) => Promise.resolve().then(task) });
  const scheduler = jest.requireActual('scheduler');
  Object.assign(globalThis, { setImmediate });
  return scheduler;
});

// In simulated time: long enough for discovery, a handshake and a delivery.
configure({ asyncUtilTimeout: 10_000 });

let consoleMessages: string[] = [];

beforeEach(() => {
  jest.useFakeTimers();
  // Peers and timers update an app at any moment, as on a phone, so updates outside `act` are expected.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  // React Native's mock never calls back.
  jest.mocked(View.prototype.measureInWindow).mockImplementation((onMeasure) => onMeasure(12, 400, 200, 40));

  consoleMessages = [];
  for (const method of ['error', 'warn'] as const) {
    jest.spyOn(console, method).mockImplementation((...values) => consoleMessages.push(format(...values)));
  }
});

afterEach(() => {
  expect(consoleMessages).toEqual([]);
});
