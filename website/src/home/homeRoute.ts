import { useRoute, useSearchParams } from 'wouter';

import type { UtcDate } from '@/models/calendar';

export interface HomeRoute {
  /** From /e/{eventId}. */
  eventId: string | null;
  /** From /?day=…, not yet validated. */
  dayParam: string | null;
  /** From /?day=…&event=…&event=…: the events under one marker. */
  clusterEventIds: string[];
}

export function buildDayPath(date: UtcDate | null): string {
  return date ? `/?day=${date}` : '/';
}

export function buildClusterPath(date: UtcDate, eventIds: string[]): string {
  return `/?${new URLSearchParams([['day', date], ...eventIds.map((id) => ['event', id])])}`;
}

export function buildEventPath(eventId: string): string {
  return `/e/${encodeURIComponent(eventId)}`;
}

export function useHomeRoute(): HomeRoute {
  const [, pathParams] = useRoute('/e/:eventId');
  const [searchParams] = useSearchParams();
  return {
    eventId: pathParams?.eventId ?? null,
    dayParam: searchParams.get('day'),
    clusterEventIds: searchParams.getAll('event'),
  };
}
