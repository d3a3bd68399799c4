import { formatDateTime, formatEventAge, formatRecentTime } from './timeFormat';

const NOW_MS = Date.parse('2024-01-17T12:00:00Z');

describe('formatEventAge', () => {
  test.each([
    ['2024-01-17T12:03:00Z', '<1 min'],
    ['2024-01-17T11:59:01Z', '<1 min'],
    ['2024-01-17T11:59:00Z', '1 min'],
    ['2024-01-17T11:00:01Z', '59 min'],
    ['2024-01-17T11:00:00Z', '1 h'],
    ['2024-01-15T12:00:01Z', '47 h'],
    ['2024-01-15T12:00:00Z', '2 d'],
  ])('formats occurredAt %s as "%s"', (occurredAt, expected) => {
    expect(formatEventAge({ occurredAt }, NOW_MS)).toBe(expected);
  });

  test.each([
    ['2024-01-17T09:00:00Z', 'Today'],
    ['2024-01-16T23:00:00Z', 'Yesterday'],
    ['2024-01-15T23:00:00Z', '2 d'],
  ])('counts UTC dates for a day-precision event at %s', (occurredAt, expected) => {
    expect(formatEventAge({ occurredAt, timePrecision: 'day' }, NOW_MS)).toBe(expected);
  });
});

describe('formatDateTime', () => {
  test('converts the date together with the time', () => {
    const timeMs = Date.parse('2024-01-14T23:30:00Z');

    expect(formatDateTime(timeMs, 'Europe/Kyiv')).toBe('15 Jan 2024, 01:30');
  });

  test('formats midnight as 00:00', () => {
    expect(formatDateTime(Date.parse('2024-09-01T00:00:00Z'), 'UTC')).toBe('1 Sep 2024, 00:00');
  });
});

describe('formatRecentTime', () => {
  const timeMs = Date.parse('2024-01-17T06:00:00Z');

  test('omits the date on the same local day', () => {
    expect(formatRecentTime(timeMs, NOW_MS, 'UTC')).toBe('06:00');
  });

  test('adds the date on an earlier local day', () => {
    expect(formatRecentTime(timeMs, NOW_MS, 'America/Los_Angeles')).toBe('16 Jan 2024, 22:00');
  });
});
