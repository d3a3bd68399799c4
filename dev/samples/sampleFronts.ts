import { FRONT_NAMES } from '@/constants/vocabulary';
import type { Front } from '@/models/api';

const SAMPLES: Omit<Front, 'name'>[] = [
  { id: 'ukraine', bbox: [22, 43, 43, 56.5], counts7d: [3, 2, 2, 2, 4, 5, 4], trend: 'rising' },
  { id: 'israel_iran', bbox: [32, 23, 60, 39], counts7d: [4, 3, 5, 3, 4, 3, 4], trend: 'steady' },
  { id: 'red_sea', bbox: [36, 10, 53, 22], counts7d: [3, 4, 3, 2, 1, 1, 0], trend: 'easing' },
  { id: 'sudan', bbox: [21.5, 8.5, 39, 22.5], counts7d: [1, 2, 1, 1, 2, 1, 2], trend: 'steady' },
  { id: 'myanmar', bbox: [92, 9.5, 101.5, 28.5], counts7d: [0, 1, 0, 0, 0, 0, 1], trend: 'steady' },
  { id: 'sahel', bbox: [-12.5, 9, 16, 25], counts7d: [1, 0, 0, 1, 0, 1, 0], trend: 'steady' },
  { id: 'east_congo', bbox: [25, -6, 32, 4], counts7d: [0, 0, 0, 0, 0, 0, 0], trend: 'steady' },
];

/** Invented counts for the stub feed. */
export const SAMPLE_FRONTS: Front[] = SAMPLES.map((front) => ({
  ...front,
  name: FRONT_NAMES[front.id],
}));
