import { getDefaultDate, getUtcDate, listArchiveDates, listMonthWeeks } from './calendar';

const buildDayIndex = (dates: string[]) => dates.map((date) => ({ date, count: 1, fileKey: date }));

test('files 01:30 in Kyiv under the previous UTC day', () => {
  expect(getUtcDate('2024-01-15T01:30:00+02:00')).toBe('2024-01-14');
});

test('lists archive dates from 2024-01-01 to today, inclusive', () => {
  expect(listArchiveDates('2024-01-03')).toEqual(['2024-01-01', '2024-01-02', '2024-01-03']);
});

test('starts the weeks of a month on the Monday before it', () => {
  expect(listMonthWeeks('2024-09-01')[0]?.[0]).toBe('2024-08-26');
});

describe('getDefaultDate', () => {
  test('returns today when it has events', () => {
    const dayIndex = buildDayIndex(['2024-01-15', '2024-01-17']);

    expect(getDefaultDate(dayIndex, '2024-01-17')).toBe('2024-01-17');
  });

  test('returns the newest day with events while today has none', () => {
    const dayIndex = buildDayIndex(['2024-01-12', '2024-01-15']);

    expect(getDefaultDate(dayIndex, '2024-01-17')).toBe('2024-01-15');
  });

  test('returns today for an empty index', () => {
    expect(getDefaultDate([], '2024-01-17')).toBe('2024-01-17');
  });
});
