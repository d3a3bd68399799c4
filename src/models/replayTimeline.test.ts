import { buildEvent } from '@test/builders';

import { EVENT_KINDS } from './api';
import { buildReplayTimeline, getReplayClockMs } from './replayTimeline';

const DISTANT_EVENT = buildEvent({ launch: { lat: 51, lon: 36 }, impact: { lat: 50, lon: 30 } });

const buildEventAt = (time: string) =>
  buildEvent({ id: time, occurredAt: `2024-01-15T${time}:00Z` });

test('orders entries by event time', () => {
  const { entries } = buildReplayTimeline(['18:00', '03:00', '09:00'].map(buildEventAt));

  expect(entries.map((entry) => entry.event.id)).toEqual(['03:00', '09:00', '18:00']);
});

test.each(EVENT_KINDS)('animates a %s event for 3 to 8 s', (kind) => {
  const { entries } = buildReplayTimeline([buildEvent({ kind }), { ...DISTANT_EVENT, kind }]);

  const durationsMs = entries.map(({ startMs, endMs }) => endMs - startMs);
  expect(Math.min(...durationsMs)).toBeGreaterThanOrEqual(3000);
  expect(Math.max(...durationsMs)).toBeLessThanOrEqual(8000);
});

test('gives the camera longer to reach a distant event', () => {
  const { entries } = buildReplayTimeline([buildEvent(), buildEvent(), DISTANT_EVENT]);

  const approachesMs = entries.map(({ startMs, stageTimesMs }) => stageTimesMs.launch - startMs);
  expect(approachesMs).toEqual([1400, 1400, 2400]);
});

test('plays a 7 minute interval in 7 s', () => {
  const { entries } = buildReplayTimeline(['10:00', '10:07'].map(buildEventAt));

  expect(entries[1]?.startMs).toBe(7000);
});

test('skips an idle interval longer than 2 s', () => {
  const { entries } = buildReplayTimeline(['10:00', '15:00'].map(buildEventAt));

  expect(entries[1]?.startMs).toBe(entries[0]?.endMs);
});

test('omits an event without coordinates', () => {
  expect(buildReplayTimeline([buildEvent({ launch: null, impact: null })]).entries).toEqual([]);
});

test('holds only eventId in a single-event replay', () => {
  const { entries } = buildReplayTimeline(['10:00', '15:00'].map(buildEventAt), '15:00');

  expect(entries.map((entry) => entry.event.id)).toEqual(['15:00']);
});

test('advances the clock one minute per second', () => {
  const timeline = buildReplayTimeline(['10:00', '15:00'].map(buildEventAt));

  expect(getReplayClockMs(timeline, 2000)).toBe(Date.parse('2024-01-15T10:02:00Z'));
});

test('has no clock time for an event with day precision', () => {
  const timeline = buildReplayTimeline([buildEvent({ timePrecision: 'day' })]);

  expect(getReplayClockMs(timeline, 0)).toBeNull();
});
