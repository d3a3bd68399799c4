function loadConfig(settings: Record<string, string>) {
  jest.resetModules();
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...settings });
  return jest.requireActual('../app.config').default;
}

afterEach(() => {
  jest.restoreAllMocks();
});

describe('a release build', () => {
  const release = { APP_VARIANT: 'production', API_BASE_URL: 'https://groundtrack.example.org' };

  test.each([
    ['API_BASE_URL', ''],
    ['API_BASE_URL', 'http://groundtrack.example.org'],
    ['GLOBE_URL', 'http://globe.example.org/'],
  ])('refuses %s="%s"', (name, value) => {
    expect(() => loadConfig({ ...release, [name]: value })).toThrow(
      `${name} must be an https:// URL`,
    );
  });

  test('claims the server’s web links', () => {
    expect(loadConfig(release).ios.associatedDomains).toEqual(['applinks:groundtrack.example.org']);
  });
});

test('a development build needs no server address', () => {
  expect(loadConfig({}).extra).toMatchObject({
    apiBaseUrl: undefined,
    developmentServerPort: '8080',
  });
});
