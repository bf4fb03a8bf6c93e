import type { Clock } from '@buriti/server/config/clock';
import { milliseconds, type Duration } from 'date-fns';

/** Follows real time, plus whatever was advanced, until `freezeAt` stops it. */
export class TestClock implements Clock {
  private offsetMs = 0;
  private frozenTimeMs: number | undefined;

  now(): Date {
    return new Date((this.frozenTimeMs ?? Date.now()) + this.offsetMs);
  }

  advanceBy(duration: Duration): void {
    this.offsetMs += milliseconds(duration);
  }

  freezeAt(instant: Date): void {
    this.frozenTimeMs = instant.getTime();
    this.offsetMs = 0;
  }

  reset(): void {
    this.frozenTimeMs = undefined;
    this.offsetMs = 0;
  }
}
