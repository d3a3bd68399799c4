import { useSyncExternalStore } from 'react';

const mediaQuery = matchMedia('(prefers-reduced-motion: reduce)');

function subscribeToMediaQuery(onChange: () => void): () => void {
  mediaQuery.addEventListener('change', onChange);
  return () => mediaQuery.removeEventListener('change', onChange);
}

export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribeToMediaQuery, () => mediaQuery.matches);
}
