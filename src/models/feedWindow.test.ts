import { buildEvent } from '@test/builders';
import { getTimeHoursAgo, TEST_NOW_MS } from '@test/fakes/FakeClock';

import { selectRecentEvents } from './feedWindow';

const boundaryEvent = buildEvent({ occurredAt: getTimeHoursAgo(72) });

test('includes an event exactly 72 hours old', () => {
  expect(selectRecentEvents([boundaryEvent], TEST_NOW_MS)).toEqual([boundaryEvent]);
});

test('excludes an event more than 72 hours old', () => {
  expect(selectRecentEvents([boundaryEvent], TEST_NOW_MS + 1)).toEqual([]);
});

test('sorts by occurredAt, newest first', () => {
  const older = buildEvent({ occurredAt: getTimeHoursAgo(5), reportedAt: getTimeHoursAgo(1) });
  const newer = buildEvent({ occurredAt: getTimeHoursAgo(4), reportedAt: getTimeHoursAgo(3) });

  expect(selectRecentEvents([older, newer], TEST_NOW_MS)).toEqual([newer, older]);
});

test('breaks a tie by reportedAt, newest first', () => {
  const older = buildEvent({ reportedAt: getTimeHoursAgo(3) });
  const newer = buildEvent({ reportedAt: getTimeHoursAgo(2) });

  expect(selectRecentEvents([older, newer], TEST_NOW_MS)).toEqual([newer, older]);
});
