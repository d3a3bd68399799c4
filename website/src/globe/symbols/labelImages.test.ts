import { wrapText } from './labelImages';

jest.mock('./text', () => ({}));

test.each([
  ['Kharkiv', ['Kharkiv']],
  ['Gulf of Aden approach', ['Gulf of Aden', 'approach']],
  ['Slavyansk-na-Kubani', ['Slavyansk-', 'na-Kubani']],
  ['Dnipropetrovsk', ['Dnipropetrovsk']],
  ['Iran University of Science and Technology', ['Iran', 'University', 'of Science…']],
])('wraps "%s" at 12 characters', (text, expected) => {
  const lines = wrapText(text, { weight: 500, sizePx: 11, color: '#FFFFFF' }, 12);

  expect(lines.map((line) => line.text)).toEqual(expected);
});
