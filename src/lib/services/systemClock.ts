import type { Clock } from './AppServices';

export const systemClock: Clock = {
  getCurrentTime: () => Date.now(),
  waitForDelay: (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)),
};
