import { configure } from '@testing-library/react-native';

// With fake timers, this is simulated time.
configure({ asyncUtilTimeout: 2000 });

// React captures a stack for each element it creates. This is Node's default depth; Jest raises it to 100.
Error.stackTraceLimit = 10;

// React reads this clock for each component. The preset's `jest.fn(Date.now)` would record every call.
performance.now = Date.now;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
