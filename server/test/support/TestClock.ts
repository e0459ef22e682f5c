import type { Clock } from "../../src/time/clock.ts";
import { addDuration } from "../../src/time/durations.ts";

export const TEST_START_TIME = "2027-01-15T12:00:00.000Z";

export class TestClock implements Clock {
  private instant = new Date(TEST_START_TIME);

  now() {
    return this.instant;
  }

  setTime(isoTime: string) {
    this.instant = new Date(isoTime);
  }

  advanceTime(durationMs: number) {
    this.instant = addDuration(this.instant, durationMs);
  }
}
