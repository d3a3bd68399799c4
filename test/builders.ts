import { FRONT_NAMES } from '@/constants/vocabulary';
import { type AlertDraft, type AlertRule, NEW_ALERT_DRAFT } from '@/models/alerts/alertRule';
import type { Feed, Front, ReportedEvent, SourceRef, Strait } from '@/models/api';

export function buildSource(overrides: Partial<SourceRef> = {}): SourceRef {
  return {
    outlet: 'Example News',
    headline: '',
    url: 'https://news.example.org/report',
    publishedAt: '2024-01-15T14:00:00Z',
    ...overrides,
  };
}

export function buildEvent(overrides: Partial<ReportedEvent> = {}): ReportedEvent {
  return {
    id: 'event-1',
    theater: 'red_sea',
    occurredAt: '2024-01-15T13:05:00Z',
    reportedAt: '2024-01-15T14:00:00Z',
    updatedAt: '2024-01-15T14:00:00Z',
    title: 'Missile strikes a cargo ship',
    summary: 'The ship continued to its next port.',
    severity: 3,
    kind: 'missile',
    casualtiesText: null,
    launch: { lat: 15.3, lon: 44.2, estimated: false },
    interception: null,
    impact: { lat: 12.5, lon: 46.8 },
    hardware: [],
    sources: [buildSource()],
    ...overrides,
  };
}

export function buildFront(overrides: Partial<Front> = {}): Front {
  const id = overrides.id ?? 'red_sea';
  return {
    id,
    name: FRONT_NAMES[id],
    bbox: [36, 10, 53, 22],
    counts7d: [1, 1, 1, 1, 1, 1, 1],
    trend: 'steady',
    ...overrides,
  };
}

export function buildStrait(overrides: Partial<Strait> = {}): Strait {
  return {
    id: 'hormuz',
    name: 'Strait of Hormuz',
    status: 'open',
    changedAt: '2024-01-10T06:00:00Z',
    note: 'Traffic is moving.',
    ...overrides,
  };
}

/** Returns eventCount events that differ only in their id. */
export function buildEvents(
  eventCount: number,
  overrides: Partial<ReportedEvent> = {},
): ReportedEvent[] {
  const theater = overrides.theater ?? 'red_sea';
  return Array.from({ length: eventCount }, (_, index) =>
    buildEvent({ id: `${theater}-${index}`, ...overrides }),
  );
}

export function buildFeed(overrides: Partial<Feed> = {}): Feed {
  return { events: [], fronts: [], straits: [], ...overrides };
}

export function buildAlertRule(overrides: Partial<AlertRule> = {}): AlertRule {
  return {
    ...NEW_ALERT_DRAFT,
    id: 'rule-1',
    name: 'Red Sea',
    fronts: ['red_sea'],
    enabled: true,
    createdAt: '2024-01-01T00:00:00Z',
    ...overrides,
  };
}

export function buildAlertDraft(overrides: Partial<AlertDraft> = {}): AlertDraft {
  return { ...NEW_ALERT_DRAFT, fronts: ['red_sea'], ...overrides };
}
