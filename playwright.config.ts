import { defineConfig } from '@playwright/test';

import { CHROMIUM_WEBGL_ARGUMENTS, findChromiumPath } from './scripts/chromium';

const EXPORT_PORT = 4173;

// E2E_BASE_URL points the tests at a running `npm run dev` instead of the web export.
const serverUrl = process.env.E2E_BASE_URL;
const baseURL = serverUrl ?? `http://127.0.0.1:${EXPORT_PORT}`;

export default defineConfig({
  testDir: 'e2e',
  // Software WebGL already uses every core.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: findChromiumPath(), args: CHROMIUM_WEBGL_ARGUMENTS },
  },
  webServer: serverUrl
    ? undefined
    : { command: `tsx scripts/serve-web-export.ts ${EXPORT_PORT}`, url: baseURL },
});
