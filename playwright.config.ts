import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

export const API_PORT = 8011;
const PREVIEW_PORT = 5183;
const OUTPUT_DIRECTORY = '../../build/e2e';

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync(
    'command -v chromium || command -v chromium-browser || command -v google-chrome',
  )
    .toString()
    .trim();

export const SERVER_OPTIONS = {
  timeout: 180_000,
  // Lets the server drop its database.
  gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
} as const;

export function createPreviewServer(mode: 'development' | 'production') {
  return {
    command:
      `vite build --mode ${mode} --logLevel error --outDir ${OUTPUT_DIRECTORY} && ` +
      `vite preview --logLevel silent --port ${PREVIEW_PORT} --outDir ${OUTPUT_DIRECTORY}`,
    env: { API_PORT: String(API_PORT), NODE_ENV: mode },
    port: PREVIEW_PORT,
    timeout: SERVER_OPTIONS.timeout,
  };
}

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 12_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'es-ES',
    timezoneId: 'Europe/Madrid',
    actionTimeout: 12_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/tests' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      use: {
        deviceScaleFactor: 2,
        contextOptions: { reducedMotion: 'reduce' },
      },
    },
  ],
  webServer: [
    {
      ...SERVER_OPTIONS,
      command: `.venv/bin/python -m dev.e2e ${API_PORT}`,
      cwd: 'server',
      url: `http://127.0.0.1:${API_PORT}/health`,
    },
    // A development build, so that React's warnings reach the console.
    createPreviewServer('development'),
  ],
});
