/**
 * Android's AsyncStorage holds 6 MB in all and cannot read a row above about 2 MB. The caches stay
 * under 5 MB together, so that alert rules and widget configurations always have space.
 */
export const STORAGE_BUDGET_BYTES = {
  feed: 1_200_000,
  days: 1_800_000,
  search: 1_800_000,
} as const;
