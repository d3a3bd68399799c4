import { getTownName } from './townSpelling';

test.each([
  ['Odessa', 'UA', 'Odesa'],
  ['Mykolayiv', 'UA', 'Mykolaiv'],
  ['Izyum', 'UA', 'Izium'],
  ['Kyiv', 'UA', 'Kyiv'],
  ['Al Ḩudaydah', 'YE', 'Hodeidah'],
  ['Ménaka', 'ML', 'Ménaka'],
])('spells %s (%s) as %s', (geoNamesName, countryCode, expected) => {
  expect(getTownName(geoNamesName, countryCode)).toBe(expected);
});

test('omits a record that is no town', () => {
  expect(getTownName('Jadder Cemetery', 'YE')).toBeNull();
});

test('omits a name that is not in Latin script', () => {
  expect(getTownName('Черкаське', 'UA')).toBeNull();
});
