import { readFileSync } from 'node:fs';

import { colors, getSeverityColor, mapColors } from '@/constants/theme';
import { SEVERITY_LEVELS } from '@/constants/vocabulary';
import strings from '@/locales/en/widgets.json';
import { HEADING_HEIGHT } from '@/models/widgets/widgetOutline';

import { buildGlyphCatalog } from '../../scripts/widgetAssets/glyphCatalog';
import { readConstants } from './swiftSource';

function listHexColors(source = '') {
  return [...source.matchAll(/0x(\w{6})/g)].map(([, digits]) => `#${digits}`);
}

const themeConstants = readConstants('Theme');

test.each(Object.entries(themeConstants).filter(([, source]) => source.startsWith('Color(')))(
  'Theme.%s is the colour of the app',
  (name, source) => {
    expect({ ...colors, ...mapColors }).toHaveProperty(name, listHexColors(source)[0]);
  },
);

test('Theme.severityColors are the colours of the app', () => {
  expect(listHexColors(themeConstants.severityColors)).toEqual(
    SEVERITY_LEVELS.map(getSeverityColor),
  );
});

test('OutlineProjection.headingHeight is that of the app', () => {
  expect(readConstants('OutlineProjection').headingHeight).toBe(String(HEADING_HEIGHT));
});

test.each(Object.entries(readConstants('Strings')))(
  'Strings.%s is in the locale file',
  (_, literal) => {
    expect(JSON.stringify(strings)).toContain(literal);
  },
);

test.each(Object.entries(buildGlyphCatalog()))('%s is up to date', (filePath, expected) => {
  expect(readFileSync(filePath, 'utf8')).toBe(expected);
});
