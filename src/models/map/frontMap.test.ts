import { buildEvent } from '@test/builders';

import { buildFrontOutlines, frameFront, projectEventDots } from './frontMap';

const SIZE = { width: 92, height: 84 };
const RED_SEA = frameFront([36, 10, 53, 22], SIZE);
const SUDAN = frameFront([21.5, 8.5, 39, 22.5], SIZE);

describe('buildFrontOutlines', () => {
  test.each(['land', 'lakes', 'borders', 'disputedBorders'] as const)(
    '%s has only absolute M, L and Z commands',
    (layerName) => {
      expect(buildFrontOutlines(SUDAN)[layerName]).toMatch(/^([ML]-?[\d.]+ -?[\d.]+Z?)+$/);
    },
  );

  test('clips the outlines two points outside the view', () => {
    const pathData = Object.values(buildFrontOutlines(SUDAN)).join('');

    const coordinates = pathData.match(/-?[\d.]+/g)!.map(Number);
    expect([Math.min(...coordinates), Math.max(...coordinates)]).toEqual([-2, SIZE.width + 2]);
  });

  test('draws an ancestor tile where no detailed tile is bundled', () => {
    const vladivostok = frameFront([131, 42.5, 133, 44], { width: 390, height: 220 });

    expect(buildFrontOutlines(vladivostok).land).not.toBe('');
  });
});

describe('projectEventDots', () => {
  test('places the dot at the impact', () => {
    const [dot] = projectEventDots([buildEvent({ impact: { lat: 16, lon: 44.5 } })], RED_SEA);

    expect(dot?.x).toBeCloseTo(SIZE.width / 2);
  });

  test('orders the most severe event last', () => {
    const events = [5, 1, 3].map((severity) => buildEvent({ severity }));

    expect(projectEventDots(events, RED_SEA).map((dot) => dot.severity)).toEqual([1, 3, 5]);
  });

  test.each([
    ['has no coordinates', { launch: null, impact: null }],
    ['has only a launch', { impact: null }],
    ['ends outside the view', { impact: { lat: 32.1, lon: 34.8 } }],
  ])('omits an event that %s', (_, overrides) => {
    expect(projectEventDots([buildEvent(overrides)], RED_SEA)).toEqual([]);
  });
});
