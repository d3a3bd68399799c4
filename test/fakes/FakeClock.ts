import { HOUR_MS } from '@/models/calendar';
import type { Clock } from '@/services/deviceServices';

export const TEST_NOW_MS = Date.parse('2024-01-17T12:00:00Z');

/** Returns the ISO time that lies hourCount hours before TEST_NOW_MS. */
export function getTimeHoursAgo(hourCount: number) {
  return new Date(TEST_NOW_MS - hourCount * HOUR_MS).toISOString();
}

export class FakeClock implements Clock {
  nowMs = TEST_NOW_MS;
  timeZone = 'UTC';

  getNowMs() {
    return this.nowMs;
  }

  getTimeZone() {
    return this.timeZone;
  }

  setTime(isoTime: string) {
    this.nowMs = Date.parse(isoTime);
  }
}
