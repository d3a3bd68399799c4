import { buildEvent } from '@test/builders';

import type { ReportedEvent } from '@/models/api';
import { buildReplayTimeline } from '@/models/replayTimeline';

import { buildEventModel, type EventModel } from './eventModel';
import { buildPathGeometry } from './pathGeometry';

const INTERCEPTION = { lat: 14.1, lon: 45.2 };

function buildModel(overrides: Partial<ReportedEvent>) {
  return buildEventModel(buildReplayTimeline([buildEvent(overrides)]).entries[0]!, 0);
}

function getApexRatio({ path }: EventModel) {
  const apex = Math.max(...path.map(({ position }) => position.length() - 1));
  return apex / path[0]!.position.distanceTo(path.at(-1)!.position);
}

test('ends an intercepted flight at its burst', () => {
  const { path, mainMarker } = buildModel({ interception: INTERCEPTION, impact: null });

  expect(mainMarker).toMatchObject({ type: 'interception', position: path.at(-1)!.position });
});

test('passes the burst and ends at the crater', () => {
  const { path, markers } = buildModel({ interception: INTERCEPTION });

  const pathIndexes = markers.map((marker) =>
    path.findIndex(({ position }) => position.distanceTo(marker.position) < 1e-9),
  );

  expect(pathIndexes).toEqual([path.length - 1, (path.length - 1) / 2, 0]);
});

test.each([
  ['missile', 0.26],
  ['drone', 0.06],
] as const)('raises a %s to %d of its chord', (kind, expected) => {
  expect(getApexRatio(buildModel({ kind }))).toBeCloseTo(expected);
});

test.each([
  ['a ground event', { kind: 'ground' }],
  ['an event without a launch', { launch: null }],
  ['an impact at the launch position', { impact: { lat: 15.3, lon: 44.2 } }],
] as const)('has no path for %s', (_, overrides) => {
  expect(buildModel(overrides).path).toEqual([]);
});

test.each([true, false])('dashes the path only when the impact is estimated: %s', (estimated) => {
  const model = buildModel({ impact: { lat: 12.5, lon: 46.8, estimated } });

  const stroke = buildPathGeometry([model]).getAttribute('stroke');

  const dashDistance = stroke.getW(stroke.count - 1);
  expect(dashDistance > 0).toBe(estimated);
});

test('never gives a launch the name of the target', () => {
  const { mainMarker } = buildModel({ impact: null, locationName: 'Kyiv' });

  expect(mainMarker).toMatchObject({ type: 'launch', name: '' });
});
