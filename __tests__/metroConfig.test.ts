jest.mock('@react-native/metro-config', () => ({
  getDefaultConfig: () => ({
    transformer: {getTransformOptions: async () => 'default options'},
  }),
  mergeConfig: (_defaultConfig, config) => config,
}));
jest.mock('node:fs', () => ({existsSync: () => false}));

function loadConfig(apiBaseUrl) {
  jest.resetModules();
  jest.replaceProperty(process, 'env', {
    ...process.env,
    API_BASE_URL: apiBaseUrl,
  });
  return require('../metro.config');
}

function getTransformOptions(apiBaseUrl, options) {
  return loadConfig(apiBaseUrl).transformer.getTransformOptions([], options);
}

test.each([
  undefined,
  '',
  'http://example.com',
  'example.com',
  'https://',
  'https://example.com/',
])('a release bundle refuses API_BASE_URL=%p', async apiBaseUrl => {
  await expect(getTransformOptions(apiBaseUrl, {dev: false})).rejects.toThrow(
    'A release build needs an https API_BASE_URL',
  );
});

test.each(['https://example.com', 'https://example.com:8443/api'])(
  'a release bundle accepts API_BASE_URL=%p',
  async apiBaseUrl => {
    await expect(getTransformOptions(apiBaseUrl, {dev: false})).resolves.toBe(
      'default options',
    );
  },
);

test('a debug bundle needs no API_BASE_URL', async () => {
  await expect(getTransformOptions(undefined, {dev: true})).resolves.toBe(
    'default options',
  );
});

test('a changed API_BASE_URL invalidates the cache', () => {
  expect(loadConfig('https://example.com').cacheVersion).not.toBe(
    loadConfig('https://example.org').cacheVersion,
  );
});
