import type { Clock } from './deviceServices';

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  // Hermes caches the offset that Date uses until restart. A new formatter reads the current zone.
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};
