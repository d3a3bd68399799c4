import { buildEvent } from '@test/builders';
import * as fc from 'fast-check';

import type { ReportedEvent } from '@/models/api';
import type { Coordinates } from '@/models/eventGeometry';
import { createBox, overlapsBox } from '@/models/map/mercator';

import type { MapLabel } from '../basemap/tileData';
import { GlobeView } from '../camera/GlobeView';
import { convertToVector } from '../camera/sphere';
import { NO_INSETS } from '../camera/viewport';
import { SceneState } from '../SceneState';
import { layOutSymbols } from './layOutSymbols';
import { getSymbolCenter } from './SymbolLayout';
import type { TextLine } from './text';

// Jest has no canvas to measure text with.
jest.mock('./text', () => ({
  measureText: ({ text, sizePx }: TextLine) => 0.6 * sizePx * text.length,
}));

const VIEW = new GlobeView(
  { lat: 15, lon: 44, distance: 0.5, pitch: 40, bearing: 0, anchor: { x: 195, y: 422 } },
  { width: 390, height: 844, insets: NO_INSETS },
);

function buildCity(coordinates: Coordinates, name: string): MapLabel {
  return { name, kind: 'city', minZoom: 0, rank: 0, position: convertToVector(coordinates) };
}

function listSymbols(events: ReportedEvent[], labels: MapLabel[]) {
  const state = new SceneState();
  state.setEvents(events);
  return layOutSymbols(state.getFrame(0), VIEW, labels).symbols;
}

test('never overlaps two markers or labels', () => {
  const positionArbitrary = fc.record({
    lat: fc.integer({ min: 1100, max: 1900 }).map((value) => value / 100),
    lon: fc.integer({ min: 4100, max: 4700 }).map((value) => value / 100),
  });
  const eventsArbitrary = fc
    .array(fc.record({ launch: positionArbitrary, impact: positionArbitrary }), { minLength: 20 })
    .map((flights) =>
      flights.map((flight, index) => buildEvent({ ...flight, locationName: `Target ${index}` })),
    );
  const citiesArbitrary = fc
    .array(positionArbitrary, { minLength: 40 })
    .map((positions) => positions.map((position, index) => buildCity(position, `City ${index}`)));

  fc.assert(
    fc.property(eventsArbitrary, citiesArbitrary, (events, cities) => {
      const boxes = listSymbols(events, cities).map((symbol) =>
        createBox(getSymbolCenter(symbol, VIEW), symbol.image.width / 2, symbol.image.height / 2),
      );

      const overlapping = boxes.filter((a) => boxes.some((b) => a !== b && overlapsBox(a, b)));
      expect(overlapping).toEqual([]);
    }),
  );
});

test.each([
  { estimated: false, expected: true },
  { estimated: true, expected: false },
])('names a city near a launch only if the launch is reported: %j', ({ estimated, expected }) => {
  const event = buildEvent({ launch: { lat: 15, lon: 44, estimated }, impact: null });
  const city = buildCity({ lat: 15, lon: 44.7 }, 'Sanaa');

  const symbols = listSymbols([event], [city]);

  expect(symbols.some(({ position }) => position === city.position)).toBe(expected);
});

test('does not repeat the name of an event’s location', () => {
  const event = buildEvent({ launch: null, impact: { lat: 15, lon: 44 }, locationName: 'Sanaa' });

  const symbols = listSymbols([event], [buildCity({ lat: 17, lon: 44 }, 'Sanaa')]);

  expect(symbols.filter(({ image }) => image.key.includes('Sanaa'))).toHaveLength(1);
});
