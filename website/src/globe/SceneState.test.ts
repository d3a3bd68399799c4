import { buildEvent } from '@test/builders';

import { COMPLETED_TIME_MS, SceneState } from './SceneState';

function createState() {
  const state = new SceneState();
  state.setEvents([
    buildEvent({ id: 'late', occurredAt: '2024-01-15T18:00:00Z' }),
    buildEvent({ id: 'early', occurredAt: '2024-01-15T03:00:00Z' }),
    buildEvent({ id: 'unlocated', launch: null, impact: null }),
  ]);
  return state;
}

test('counts an event without coordinates in its front', () => {
  expect(createState().getFrame(0).fronts[0]).toMatchObject({ id: 'red_sea', eventCount: 3 });
});

test('has no counts for an empty list, which may be a day that has not loaded', () => {
  const state = createState();

  state.setEvents([]);

  expect(state.getFrame(0).fronts.map((front) => front.eventCount)).toEqual(Array(7).fill(null));
});

test('shows the completed selection in place of a paused day replay', () => {
  const state = createState();
  state.setPlayback({ eventId: null, positionMs: 2000, startedAtMs: null });

  state.selectedEventId = 'late';

  expect(state.getFrame(0)).toMatchObject({
    focus: { event: { id: 'late' } },
    focusTimeMs: COMPLETED_TIME_MS,
  });
});

test('shows the paused instant of the selected event’s own replay', () => {
  const state = createState();
  state.selectedEventId = 'late';

  state.setPlayback({ eventId: 'late', positionMs: 2000, startedAtMs: null });

  expect(state.getFrame(0)).toMatchObject({ mode: 'paused', focusTimeMs: 600 });
});

test('stops playing at the end of the timeline', () => {
  const state = createState();

  state.setPlayback({ eventId: null, positionMs: 0, startedAtMs: 0 });

  expect([1000, 60_000].map((nowMs) => state.getFrame(nowMs).mode)).toEqual(['playing', 'paused']);
});
