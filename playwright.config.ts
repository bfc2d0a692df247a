import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/harness/findChromium';
import { PHONE_LAYOUT } from './e2e/harness/variants';

// Concurrent runs need different ports. Each port has its own output directory.
const port = Number(process.env.E2E_PORT ?? 4173);
const outputDirectory = `${__dirname}/build/e2e/${port}`;
const viteOptions = `--config dev/preview/vite.config.mts --outDir "${outputDirectory}/site"`;
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  outputDir: `${outputDirectory}/results`,
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    actionTimeout: 30_000,
    viewport: PHONE_LAYOUT.viewport,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 600_000,
      fullyParallel: true,
      use: { deviceScaleFactor: 2 },
    },
  ],
  // A static build, because the development server can reload the page during a test.
  webServer: {
    command: `vite build ${viteOptions} --emptyOutDir && vite preview ${viteOptions} --port ${port}`,
    env: { PREVIEW_CACHE_DIRECTORY: `${outputDirectory}/cache` },
    url: baseURL,
    timeout: 300_000,
  },
});
