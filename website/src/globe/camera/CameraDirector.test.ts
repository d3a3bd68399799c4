import { buildEvent } from '@test/builders';

import type { ReportedEvent } from '@/models/api';
import { EARTH_RADIUS_KM } from '@/models/eventGeometry';

import { SceneState } from '../SceneState';
import { CameraDirector } from './CameraDirector';
import { GlobeCamera } from './GlobeCamera';

/** Returns a camera that frames a day of one event. */
function showEvent(overrides: Partial<ReportedEvent> = {}) {
  const state = new SceneState();
  const camera = new GlobeCamera();
  const director = new CameraDirector(camera, jest.fn());
  camera.updateViewport({ width: 390, height: 390 });
  state.setEvents([buildEvent({ id: 'event', ...overrides })]);
  director.applyFrame(state.getFrame(0));

  function selectEvent(eventId: string | null) {
    state.selectedEventId = eventId;
    director.applyFrame(state.getFrame(0));
  }
  return { camera, director, selectEvent };
}

test('flies to a selected event', () => {
  const { camera, selectEvent } = showEvent({ launch: null });

  selectEvent('event');

  expect(camera.destination.scale).toBeGreaterThan(camera.view.scale);
});

test('cuts to a selected event with reduced motion', () => {
  const { camera, selectEvent } = showEvent({ launch: null });
  const dayScale = camera.view.scale;
  camera.isMotionReduced = true;

  selectEvent('event');

  expect(camera.view.scale).toBeGreaterThan(dayScale);
  expect(camera.view).toBe(camera.destination);
});

test('frames at least 150 km around a short flight', () => {
  const { camera, selectEvent } = showEvent({ impact: { lat: 15.3, lon: 44.25 } });

  selectEvent('event');

  expect((390 / camera.destination.scale) * EARTH_RADIUS_KM).toBeGreaterThanOrEqual(150);
});

test('looks across a flight that runs due north', () => {
  const { camera, selectEvent } = showEvent({ impact: { lat: 20, lon: 44.2 } });

  selectEvent('event');

  expect(Math.abs(camera.destination.pose.bearing)).toBeGreaterThan(45);
});

test('returns to the user’s own view when the event is deselected', () => {
  const { camera, director, selectEvent } = showEvent();
  const expected = { ...camera.view.pose, lat: 10, distance: 1 };
  director.takeCamera().setPose(expected);
  selectEvent('event');

  selectEvent(null);

  expect(camera.destination.pose).toEqual(expected);
});
