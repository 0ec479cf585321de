import type { Clock } from '../src/lib/services/AppServices';

const timerClock: Clock = {
  getCurrentTime: () => Date.now(),
  waitForDelay: (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)),
};

/** Runs with `baseClock` and can be moved ahead. */
export class AdjustableClock implements Clock {
  private offsetMs = 0;

  constructor(private readonly baseClock = timerClock) {}

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  getCurrentTime(): number {
    return this.baseClock.getCurrentTime() + this.offsetMs;
  }

  waitForDelay(delayMs: number): Promise<void> {
    return this.baseClock.waitForDelay(delayMs);
  }
}
