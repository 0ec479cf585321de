import type { Clock } from '../src/lib/services/AppServices';
import { systemClock } from '../src/lib/services/systemClock';

/** Runs with the system clock and can be moved ahead. */
export class AdjustableClock implements Clock {
  private offsetMs = 0;

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  getCurrentTime(): number {
    return systemClock.getCurrentTime() + this.offsetMs;
  }

  waitForDelay(delayMs: number): Promise<void> {
    return systemClock.waitForDelay(delayMs);
  }
}
