import { getDisplayHost } from './links';

describe('getDisplayHost', () => {
  test('omits "www."', () => {
    expect(getDisplayHost('https://www.example.org/report')).toBe('example.org');
  });

  test('returns a URL that cannot be parsed unchanged', () => {
    const url = 'https://news.example.org:99999/report';

    expect(getDisplayHost(url)).toBe(url);
  });
});
