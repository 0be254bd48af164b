import { milliseconds, type Duration } from 'date-fns';
import type { Clock } from '../../src/adapters/clock.js';

/** Stands still until a test moves it. */
export class TestClock implements Clock {
  private time = new Date('2030-01-08T18:00:00Z');

  now(): Date {
    return new Date(this.time);
  }

  getTimeAfter(duration: Duration): Date {
    return new Date(+this.time + milliseconds(duration));
  }

  advance(duration: Duration): void {
    this.time = this.getTimeAfter(duration);
  }

  set(time: Date | string): void {
    this.time = new Date(time);
  }
}
