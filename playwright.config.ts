import { defineConfig } from '@playwright/test';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { getChromiumLaunchOptions } from './dev/chromium';
import { API_PORT, API_URL, APP_PORT, APP_URL } from './e2e/support/addresses';

const STARTUP_TIMEOUT_MS = 600_000;
const MANIFEST_PATHS = '../dev/starter-catalog.csv ../e2e/freemium-catalog.csv';
const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

// Metro caches modules with the EXPO_PUBLIC_ values inlined, so this build has a cache of its own.
const METRO_CACHE_DIRECTORY = path.join(__dirname, 'node_modules/.cache/e2e');
mkdirSync(METRO_CACHE_DIRECTORY, { recursive: true });

const screenshotProjects = [PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT].map((viewport) => ({
  name: `screenshots/${viewport.width}x${viewport.height}`,
  testMatch: '*.screens.ts',
  timeout: 300_000,
  use: { viewport, deviceScaleFactor: 2 },
}));

export default defineConfig({
  testDir: 'e2e',
  workers: 2,
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 25_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'benchmarks', testMatch: '*.benchmark.ts' },
    ...screenshotProjects,
  ],
  webServer: [
    {
      name: 'API',
      command: `uv run python -m tests.e2e_server ${API_PORT} ${MANIFEST_PATHS}`,
      cwd: 'server',
      url: `${API_URL}/health`,
      timeout: STARTUP_TIMEOUT_MS,
      gracefulShutdown: { signal: 'SIGINT', timeout: 20_000 },
    },
    {
      name: 'App',
      command: `expo export --platform web --no-minify --max-workers 2 && sirv dist --single --host 127.0.0.1 --port ${APP_PORT}`,
      cwd: 'dev',
      env: {
        EXPO_PUBLIC_API_URL: API_URL,
        EXPO_PUBLIC_FAKE_SCENARIO: '',
        EXPO_OFFLINE: '1',
        TMPDIR: METRO_CACHE_DIRECTORY,
      },
      url: APP_URL,
      timeout: STARTUP_TIMEOUT_MS,
    },
  ],
});
