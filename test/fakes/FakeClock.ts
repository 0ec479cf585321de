import { AdjustableClock } from '../../dev/AdjustableClock';

/** Skips ahead instead of sleeping. */
export class FakeClock extends AdjustableClock {
  override async waitForDelay(delayMs: number): Promise<void> {
    this.advanceTime(delayMs);
  }
}
