import { defineConfig } from '@playwright/test';
import which from 'which';

// These settings have their own names because every run resets its database:
// an exported DATABASE_URL must never be the one that is dropped.
const {
  E2E_API_PORT = '8010',
  E2E_PREVIEW_PORT = '8090',
  E2E_DATABASE_URL = 'postgresql://localhost/ripely_e2e',
  E2E_REDIS_URL = 'redis://localhost/15',
  E2E_OUTPUT_DIRECTORY = 'build/e2e',
  CHROMIUM_PATH,
} = process.env;

const apiUrl = `http://127.0.0.1:${E2E_API_PORT}`;
const previewUrl = `http://127.0.0.1:${E2E_PREVIEW_PORT}`;
const serverOptions = {
  timeout: 300_000,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
} as const;

export default defineConfig({
  testDir: 'e2e',
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.capture.ts', timeout: 900_000 },
    { name: 'benchmark', testMatch: '*.benchmark.ts', timeout: 900_000 },
  ],
  metadata: { apiUrl },
  outputDir: E2E_OUTPUT_DIRECTORY,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: [
    {
      ...serverOptions,
      name: 'server',
      command: 'poetry -C server run python -m dev --reset',
      url: `${apiUrl}/health`,
      env: {
        API_PORT: E2E_API_PORT,
        DATABASE_URL: E2E_DATABASE_URL,
        REDIS_URL: E2E_REDIS_URL,
      },
    },
    {
      ...serverOptions,
      name: 'preview',
      command: 'npm run --silent preview -- --env once',
      url: previewUrl,
      stdout: 'pipe',
      env: { API_PORT: E2E_API_PORT, PREVIEW_PORT: E2E_PREVIEW_PORT },
    },
  ],
});
