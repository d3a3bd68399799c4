import type { ReportedEvent } from '@/models/api';
import { MINUTE_MS } from '@/models/calendar';

export const SAMPLE_ID_PREFIX = 'sample-';

type Sample = Pick<ReportedEvent, 'title' | 'theater' | 'kind' | 'severity'> &
  Partial<ReportedEvent> & { ageMinutes: number };

const SAMPLES: Sample[] = [
  {
    ageMinutes: 14,
    title: 'drones over Kharkiv',
    theater: 'ukraine',
    kind: 'drone',
    severity: 4,
    launch: { lat: 51.7, lon: 36.2, estimated: true, description: 'Kursk Oblast' },
    interception: { lat: 50.4, lon: 36.1, estimated: true, description: 'North of Kharkiv' },
    impact: { lat: 49.99, lon: 36.23, description: 'Kharkiv' },
  },
  {
    ageMinutes: 190,
    title: 'missile fired at a cargo ship',
    theater: 'red_sea',
    kind: 'missile',
    severity: 3,
    launch: { lat: 14.8, lon: 44, estimated: true, description: 'Western Yemen' },
    impact: { lat: 14.2, lon: 42.2, description: 'Southern Red Sea' },
    hardware: [
      { type: 'ship', label: 'Sample ship', lat: 14.2, lon: 42.2, estimated: false, side: null },
    ],
  },
  {
    ageMinutes: 430,
    title: 'shelling in El Fasher',
    theater: 'sudan',
    kind: 'artillery',
    severity: 2,
    impact: { lat: 13.63, lon: 25.35, description: 'El Fasher' },
  },
  {
    ageMinutes: 1150,
    title: 'drone intercepted near Eilat',
    theater: 'israel_iran',
    kind: 'drone',
    severity: 1,
    interception: { lat: 29.56, lon: 34.95, estimated: true, description: 'Near Eilat' },
  },
  {
    ageMinutes: 1700,
    title: 'airstrike in Sagaing Region',
    theater: 'myanmar',
    kind: 'airstrike',
    severity: 3,
    impact: { lat: 23, lon: 95.3, estimated: true, description: 'Sagaing Region' },
  },
  {
    ageMinutes: 2500,
    title: 'clash at an unreported location',
    theater: 'sahel',
    kind: 'ground',
    severity: 2,
  },
];

/** Returns invented events for development, dated relative to nowMs and labelled as samples. */
export function buildSampleEvents(nowMs: number): ReportedEvent[] {
  return SAMPLES.map(({ ageMinutes, title, ...fields }, index) => {
    const time = new Date((Math.floor(nowMs / MINUTE_MS) - ageMinutes) * MINUTE_MS).toISOString();
    return {
      id: `${SAMPLE_ID_PREFIX}${index + 1}`,
      title: `Sample: ${title}`,
      summary: 'This is an invented sample for development. It did not happen.',
      occurredAt: time,
      reportedAt: time,
      updatedAt: time,
      casualtiesText: null,
      launch: null,
      interception: null,
      impact: null,
      hardware: [],
      sources: [
        { outlet: 'Sample News', headline: '', url: 'https://example.org/', publishedAt: time },
      ],
      ...fields,
    };
  });
}
