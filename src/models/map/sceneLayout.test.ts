import { buildEvent } from '@test/builders';
import * as fc from 'fast-check';

import type { ReportedEvent } from '../api';
import type { PlacedLabel } from './LabelPlacer';
import { LABEL_HEIGHT } from './labelStyles';
import { MARKER_SIZE } from './markerLayout';
import { containsBox, createBox, overlapsBox, projectToWorld } from './mercator';
import { layOutScene } from './sceneLayout';
import { frameScene } from './sceneViewport';
import { getUncoveredBox, projectToScreen, type Viewport } from './viewport';

const SIZE = { width: 390, height: 760 };
const INSETS = { top: 160, right: 0, bottom: 170, left: 0 };
const SANAA = { lat: 15.355, lon: 44.207 };
const SEA_POSITION = { lat: 14.1, lon: 42.6 };

function layOutEvents(events: ReportedEvent[], focusedEvent: ReportedEvent | null = null) {
  const focus = { events, focusedEvent, replayEntry: null };
  const viewport = frameScene(focus, SIZE, INSETS);
  const layout = layOutScene(focus, viewport, INSETS);
  const labels = [...layout.labels, ...layout.markers.flatMap((marker) => marker.caption ?? [])];
  return {
    ...layout,
    texts: labels.map((label) => label.text),
    labelBoxes: labels.map((label) => getLabelBox(label, viewport)),
    markerBoxes: layout.markers.map(({ worldPoint }) =>
      createBox(projectToScreen(worldPoint, viewport), MARKER_SIZE / 2),
    ),
  };
}

function layOutFocusedEvent(overrides: Partial<ReportedEvent>) {
  const event = buildEvent({ impact: SEA_POSITION, ...overrides });
  return layOutEvents([event], event);
}

function getLabelBox({ worldPoint, offset, width }: PlacedLabel, viewport: Viewport) {
  const { x, y } = projectToScreen(worldPoint, viewport);
  return createBox({ x: x + offset.x, y: y + offset.y }, width / 2, LABEL_HEIGHT / 2);
}

describe('labels', () => {
  test('an exact launch in a town has its name', () => {
    const { texts } = layOutFocusedEvent({ launch: { ...SANAA, estimated: false } });

    expect(texts).toContain('Sanaa');
  });

  test('an estimated launch never borrows the name of a town', () => {
    const { texts } = layOutFocusedEvent({ launch: { ...SANAA, estimated: true } });

    expect(texts).toContain('Estimated launch');
    expect(texts).not.toContain('Sanaa');
  });

  test('the reported location replaces the town label of the same name', () => {
    const { texts } = layOutFocusedEvent({ launch: null, impact: SANAA, locationName: 'Sanaa' });

    expect(texts.filter((text) => text === 'Sanaa')).toHaveLength(1);
  });

  test('hardware at the position of the impact has its name', () => {
    const ship = { type: 'ship' as const, label: 'Example Star', estimated: false, side: null };

    const { texts } = layOutFocusedEvent({ hardware: [{ ...ship, ...SEA_POSITION }] });

    expect(texts).toContain('Example Star');
  });
});

describe('a burst at the position of the crater', () => {
  const { markers, focusedArc } = layOutFocusedEvent({
    interception: { ...SEA_POSITION, estimated: true },
  });
  const [crater, burst] = markers;

  test('leaves the crater at its reported position', () => {
    expect(crater?.worldPoint).toEqual(projectToWorld(SEA_POSITION));
  });

  test('moves back along the flight path', () => {
    expect(focusedArc?.points.slice(0, -1)).toContainEqual(burst?.worldPoint);
  });
});

describe('any day in Ukraine', () => {
  const position = fc.record({
    lat: fc.integer({ min: 4500, max: 5200 }).map((value) => value / 100),
    lon: fc.integer({ min: 3000, max: 4000 }).map((value) => value / 100),
    estimated: fc.boolean(),
  });
  const eventFields = fc.record({
    launch: fc.option(position),
    impact: position,
    locationName: fc.constantFrom('Town', 'A region with a long name', undefined),
  });
  const day = fc
    .array(eventFields, { minLength: 1, maxLength: 40, size: 'max' })
    .map((list) => list.map((fields, index) => buildEvent({ ...fields, id: `event-${index}` })));

  function checkEveryDay(checkDay: (events: ReportedEvent[]) => void) {
    fc.assert(fc.property(day, checkDay), { numRuns: 40 });
  }

  test('has no label or marker that overlaps another', () => {
    checkEveryDay((events) => {
      const { labelBoxes, markerBoxes } = layOutEvents(events);

      const boxes = [...labelBoxes, ...markerBoxes];
      const overlappingBoxes = boxes.filter((box) =>
        boxes.some((other) => other !== box && overlapsBox(box, other)),
      );
      expect(overlappingBoxes).toEqual([]);
    });
  });

  test('has no label or marker under the insets', () => {
    checkEveryDay((events) => {
      const { labelBoxes, markerBoxes } = layOutEvents(events);

      const uncoveredBox = getUncoveredBox(SIZE, INSETS);
      const boxes = [...labelBoxes, ...markerBoxes];
      expect(boxes.filter((box) => !containsBox(uncoveredBox, box))).toEqual([]);
    });
  });

  test('has each event in exactly one primary marker', () => {
    checkEveryDay((events) => {
      const primaryMarkers = layOutEvents(events).markers.filter((marker) => marker.isPrimary);

      const actualIds = primaryMarkers.flatMap((marker) => marker.events.map(({ id }) => id));
      expect(actualIds.sort()).toEqual(events.map(({ id }) => id).sort());
    });
  });
});
