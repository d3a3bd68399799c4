import { buildEvent } from '@test/builders';

import type { ReportedEvent } from './api';
import { getDistanceKm, getEventBounds, getFlightPath } from './eventGeometry';

const interception = { lat: 14.1, lon: 42.6, estimated: false };

function getPathStageTypes(overrides: Partial<ReportedEvent>) {
  return getFlightPath(buildEvent(overrides))?.stages.map(({ type }) => type);
}

describe('getFlightPath', () => {
  test('ends at the interception when there is no impact', () => {
    expect(getPathStageTypes({ interception, impact: null })).toEqual(['launch', 'interception']);
  });

  test('passes the interception and ends at the impact', () => {
    expect(getPathStageTypes({ interception })).toEqual(['launch', 'interception', 'impact']);
  });

  test('returns null without a launch', () => {
    expect(getFlightPath(buildEvent({ launch: null, interception }))).toBeNull();
  });

  test('returns null for a ground event', () => {
    expect(getFlightPath(buildEvent({ kind: 'ground' }))).toBeNull();
  });

  test('is solid when both ends are reported', () => {
    expect(getFlightPath(buildEvent())?.isDashed).toBe(false);
  });

  test.each(['launch', 'impact'])('is dashed when the %s is estimated', (stageType) => {
    const event = buildEvent({ [stageType]: { lat: 13, lon: 45, estimated: true } });

    expect(getFlightPath(event)?.isDashed).toBe(true);
  });
});

describe('getEventBounds', () => {
  test('returns west, south, east and north of all stages', () => {
    expect(getEventBounds([buildEvent({ interception })])).toEqual([42.6, 12.5, 46.8, 15.3]);
  });

  test('spans 150 km around a single point', () => {
    const event = buildEvent({ launch: null, impact: { lat: 50, lon: 36 } });

    const [west, , east] = getEventBounds([event])!;

    expect(getDistanceKm({ lat: 50, lon: west }, { lat: 50, lon: east })).toBeCloseTo(150, 1);
  });

  test('returns null without coordinates', () => {
    expect(getEventBounds([buildEvent({ launch: null, impact: null })])).toBeNull();
  });
});
