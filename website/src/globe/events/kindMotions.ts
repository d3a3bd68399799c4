import { MathUtils } from 'three';

import type { EventKind } from '@/models/api';

/** Rings that spread from a marker. */
export interface Waves {
  count: number;
  intervalMs: number;
  durationMs: number;
  radiusPx: number;
}

/** How one kind of event moves. */
interface KindMotion {
  /** The highest altitude of the flight, as a fraction of its length. */
  apexRatio: number;
  /** Returns the altitude (0 to 1) at a fraction of the flight. */
  getProfile: (fraction: number) => number;
  /** The waves of the impact. */
  waves: Waves;
}

function getBallisticProfile(fraction: number): number {
  return 4 * fraction * (1 - fraction);
}

/** A short climb, level flight and a short descent. */
function getCruiseProfile(fraction: number): number {
  return 1 - (2 * fraction - 1) ** 8;
}

/** A long climb and a steep dive. */
function getDiveProfile(fraction: number): number {
  return MathUtils.smoothstep(fraction, 0, 0.6) * (1 - fraction ** 10);
}

export const KIND_MOTIONS: Record<EventKind, KindMotion> = {
  missile: {
    apexRatio: 0.26,
    getProfile: getBallisticProfile,
    waves: { count: 2, intervalMs: 180, durationMs: 1500, radiusPx: 96 },
  },
  drone: {
    apexRatio: 0.06,
    getProfile: getCruiseProfile,
    waves: { count: 2, intervalMs: 600, durationMs: 1100, radiusPx: 60 },
  },
  artillery: {
    apexRatio: 0.19,
    getProfile: getBallisticProfile,
    waves: { count: 5, intervalMs: 260, durationMs: 600, radiusPx: 48 },
  },
  airstrike: {
    apexRatio: 0.13,
    getProfile: getDiveProfile,
    waves: { count: 3, intervalMs: 140, durationMs: 1300, radiusPx: 80 },
  },
  naval: {
    apexRatio: 0.015,
    getProfile: getCruiseProfile,
    waves: { count: 4, intervalMs: 200, durationMs: 1400, radiusPx: 68 },
  },
  ground: {
    apexRatio: 0,
    getProfile: getCruiseProfile,
    waves: { count: 3, intervalMs: 500, durationMs: 1000, radiusPx: 56 },
  },
  other: {
    apexRatio: 0.14,
    getProfile: getBallisticProfile,
    waves: { count: 1, intervalMs: 0, durationMs: 1600, radiusPx: 64 },
  },
};
