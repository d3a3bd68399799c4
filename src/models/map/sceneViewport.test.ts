import { buildEvent } from '@test/builders';

import type { ReportedEvent } from '../api';
import { containsBox, projectBounds } from './mercator';
import { frameScene } from './sceneViewport';
import { getWorldBox } from './viewport';

const SIZE = { width: 390, height: 760 };
const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function frameEvent(event: ReportedEvent, insets = INSETS) {
  return frameScene({ events: [event], focusedEvent: event, replayEntry: null }, SIZE, insets);
}

test('frames every front from the Sahel to Myanmar on a day without events', () => {
  const viewport = frameScene({ events: [], focusedEvent: null, replayEntry: null }, SIZE, INSETS);

  expect(containsBox(getWorldBox(viewport), projectBounds([-10, -5, 100, 55]))).toBe(true);
});

test('frames an estimated position from farther away than an exact one', () => {
  const impact = { lat: 13.6, lon: 25.3 };

  const exactViewport = frameEvent(buildEvent({ launch: null, impact }));
  const estimatedViewport = frameEvent(
    buildEvent({ launch: null, impact: { ...impact, estimated: true } }),
  );

  expect(estimatedViewport.zoom).toBeLessThan(exactViewport.zoom);
});

test('keeps a regional zoom when a sheet leaves only 90 points uncovered', () => {
  const viewport = frameEvent(buildEvent(), { ...INSETS, top: 100, bottom: 570 });

  expect(viewport.zoom).toBeGreaterThan(3);
});
