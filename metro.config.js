const {existsSync} = require('node:fs');
const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const ENV_FILE_PATH = path.join(__dirname, '.env');
const RELEASE_URL_PATTERN = /^https:\/\/[^\s/?#]+(\/[^\s/?#]+)*$/;

// Babel inherits this environment, so the value checked here is the value it inlines.
if (existsSync(ENV_FILE_PATH)) {
  process.loadEnvFile(ENV_FILE_PATH);
}
const apiBaseUrl = process.env.API_BASE_URL ?? '';

function checkReleaseApiBaseUrl() {
  if (!RELEASE_URL_PATTERN.test(apiBaseUrl)) {
    throw new Error(
      `A release build needs an https API_BASE_URL with no trailing slash, but API_BASE_URL="${apiBaseUrl}". ` +
        'Set it in the environment or in .env (see .env.example)',
    );
  }
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Metro's cache key does not include the variables that Babel inlines.
  cacheVersion: `API_BASE_URL=${apiBaseUrl}`,
  transformer: {
    // Metro calls this before it transforms the files of a bundle.
    async getTransformOptions(entryPoints, options, getDependencies) {
      if (!options.dev) {
        checkReleaseApiBaseUrl();
      }
      return defaultConfig.transformer.getTransformOptions(
        entryPoints,
        options,
        getDependencies,
      );
    },
  },
});
