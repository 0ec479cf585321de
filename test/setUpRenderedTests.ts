import { configure } from '@testing-library/react-native';

// With fake timers, this is simulated time.
configure({ asyncUtilTimeout: 2000 });

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
