import { validate } from '@mapbox/mapbox-gl-style-spec';

import { buildMapboxStyle } from './mapboxStyle';

const API_BASE_URL = 'https://groundtrack.example';
const style = buildMapboxStyle(API_BASE_URL);

test('passes the validator of the style specification', () => {
  expect(validate(JSON.stringify(style))).toEqual([]);
});

test('refers to no origin but apiBaseUrl', () => {
  const origins = JSON.stringify(style).match(/\w+:\/\/[^/"]+/g);

  expect(new Set(origins)).toEqual(new Set([API_BASE_URL]));
});

test('dashes the disputed borders and no other line', () => {
  const dashedLayers = style.layers.filter((layer) => 'line-dasharray' in layer.paint);

  expect(dashedLayers).not.toEqual([]);
  expect(dashedLayers).toEqual(style.layers.filter(({ id }) => id.endsWith('disputedBorders')));
});
