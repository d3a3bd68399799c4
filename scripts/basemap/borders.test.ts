import { type BoundaryProperties, buildBorders } from './borders';

const INTERNATIONAL = 'International boundary (verify)';
const BALKAN_LINE = [
  [20, 42],
  [21, 43],
];
const PEREKOP_LINE = [
  [33.6, 46.1],
  [35, 45.7],
];

function classifyLine(coordinates: number[][], overrides: Partial<BoundaryProperties>) {
  const properties = { FEATURECLA: INTERNATIONAL, FCLASS_ISO: null, FCLASS_UA: null, ...overrides };
  const border = buildBorders([
    { type: 'Feature', geometry: { type: 'LineString', coordinates }, properties },
  ]).find(({ geometry }) => geometry.coordinates.map(String).includes(String(coordinates)));
  if (!border) return 'omitted';
  return border.properties.disputed ? 'disputed' : 'recognised';
}

test.each([
  [{}, 'recognised'],
  [{ FEATURECLA: 'Line of control (please verify)' }, 'disputed'],
  [{ FEATURECLA: 'Disputed (please verify)', FCLASS_ISO: INTERNATIONAL }, 'recognised'],
  [{ FCLASS_ISO: 'Unrecognized' }, 'disputed'],
  [{ FEATURECLA: 'Lease limit' }, 'omitted'],
])('a line with %j is %s', (properties, expected) => {
  expect(classifyLine(BALKAN_LINE, properties)).toBe(expected);
});

test('applies FCLASS_UA to a line in Ukraine', () => {
  expect(classifyLine(PEREKOP_LINE, { FCLASS_UA: 'Unrecognized' })).toBe('omitted');
});

test('ignores FCLASS_UA outside Ukraine', () => {
  expect(classifyLine(BALKAN_LINE, { FCLASS_UA: 'Unrecognized' })).toBe('recognised');
});
