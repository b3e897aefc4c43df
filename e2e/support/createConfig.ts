import {defineConfig} from '@playwright/test';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {ROOT_DIRECTORY} from '../../scripts/serverEnvironment';

const API_PORT = process.env.E2E_API_PORT ?? '8100';
const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '8101';

export const API_URL = `http://127.0.0.1:${API_PORT}`;
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

export function findChromium() {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    ['chromium-headless-shell', 'chromium']
      .flatMap(name => directories.map(directory => path.join(directory, name)))
      .find(existsSync);
  if (!chromiumPath) {
    throw new Error('chromium is not on PATH; install it or set CHROMIUM_PATH');
  }
  return chromiumPath;
}

export const DEV_SERVER_COMMAND = `npx tsx scripts/python.ts -m dev --quiet --port ${API_PORT}`;

function buildServerCommand(hasDemoData) {
  const demoOption = hasDemoData ? '' : '--no-demo-data';
  return `${DEV_SERVER_COMMAND} --database-name stallbook_e2e_${API_PORT} --reset ${demoOption}`;
}

/** Runs a production build of the preview against the real server, by default on a new database. */
export function createConfig({
  hasDemoData,
  serverCommand = buildServerCommand(hasDemoData),
  ...overrides
}) {
  return defineConfig(
    {
      forbidOnly: Boolean(process.env.CI),
      retries: process.env.CI ? 1 : 0,
      fullyParallel: true,
      workers: 2,
      timeout: 90_000,
      expect: {timeout: 15_000},
      reporter: 'list',
      outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
      use: {
        baseURL: PREVIEW_URL,
        actionTimeout: 15_000,
        locale: 'en-US',
        // Far from UTC+08:00, so that any use of the device's zone fails a test.
        timezoneId: 'America/Los_Angeles',
        viewport: {width: 1280, height: 800},
        screenshot: 'only-on-failure',
        launchOptions: {
          executablePath: findChromium(),
          // Phones draw text without hinting, which changes its width.
          args: ['--font-render-hinting=none'],
        },
      },
      webServer: [
        {
          command: serverCommand,
          url: `${API_URL}/health`,
        },
        {
          command: `npx vite build dev/preview && npx vite preview dev/preview --port ${PREVIEW_PORT} --strictPort --logLevel silent`,
          url: PREVIEW_URL,
          env: {API_PORT},
        },
      ].map(server => ({
        ...server,
        cwd: ROOT_DIRECTORY,
        timeout: 180_000,
        reuseExistingServer: !process.env.CI,
      })),
    },
    overrides,
  );
}
