import { buildEvent } from '@test/builders';

import { buildReplayTimeline } from '../replayTimeline';
import { buildFlightArc, getFlownPoints } from './flightArc';
import { projectToWorld } from './mercator';

const interception = { lat: 14.1, lon: 42.6, estimated: false };
const impact = { lat: 13.5, lon: 42.2 };

describe('buildFlightArc', () => {
  test('ends at the burst when there is no impact', () => {
    const arc = buildFlightArc(buildEvent({ interception, impact: null }));

    expect(arc?.points.at(-1)).toEqual(projectToWorld(interception));
  });

  test('passes the burst and ends at the crater', () => {
    const arc = buildFlightArc(buildEvent({ interception, impact }));

    expect(arc?.points).toContainEqual(projectToWorld(interception));
    expect(arc?.points.at(-1)).toEqual(projectToWorld(impact));
  });

  test('returns null without a launch', () => {
    expect(buildFlightArc(buildEvent({ launch: null }))).toBeNull();
  });
});

describe('getFlownPoints', () => {
  const event = buildEvent({ interception, impact });
  const arc = buildFlightArc(event)!;
  const entry = buildReplayTimeline([event]).entries[0]!;

  test('is empty before the launch', () => {
    expect(getFlownPoints(arc, entry, entry.stageTimesMs.launch - 1)).toEqual([]);
  });

  test('reaches the burst at the time of the interception', () => {
    const actual = getFlownPoints(arc, entry, entry.stageTimesMs.interception);

    expect(actual.at(-1)).toEqual(projectToWorld(interception));
  });

  test('is the whole arc at the time of the impact', () => {
    expect(getFlownPoints(arc, entry, entry.stageTimesMs.impact)).toEqual(arc.points);
  });
});
