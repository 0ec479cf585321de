import type { Clock } from '../../src/lib/services/AppServices';

/** Runs with the system clock, but skips ahead instead of sleeping. */
export class FakeClock implements Clock {
  private offsetMs = 0;

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  getCurrentTime(): number {
    return Date.now() + this.offsetMs;
  }

  async waitForDelay(delayMs: number): Promise<void> {
    this.advanceTime(delayMs);
  }
}
