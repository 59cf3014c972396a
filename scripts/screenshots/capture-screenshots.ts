import { once } from 'node:events';
import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { type Browser, chromium } from '@playwright/test';

import { CHROMIUM_WEBGL_ARGUMENTS, findChromiumPath } from '../chromium';
import { createWebExportServer } from '../web-export-server';
import { captureReadmeImages } from './readme-images';
import { type Device, runScenario } from './run-scenario';
import type { Scenario } from './scenario';
import { SCENARIOS } from './scenario-list';

// Usage: npm run screenshots -- [--width 320] [--large-text] [scenario prefix…]
//        npm run screenshots -- --readme
// Uses the output of `npm run export:web`, or the server at E2E_BASE_URL.

const EXPORT_PORT = 4175;
const OUTPUT_DIRECTORY = 'output/screenshots';
const LARGE_TEXT_SCALE = 1.3;

const DEVICES: Device[] = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
];

const { values: flags, positionals: namePrefixes } = parseArgs({
  allowPositionals: true,
  options: {
    width: { type: 'string', multiple: true },
    'large-text': { type: 'boolean', default: false },
    readme: { type: 'boolean', default: false },
  },
});

/** Replaces the files named `<scenario>.<index>-<state>.png` in the device's directory. */
async function captureScenario(
  browser: Browser,
  baseUrl: string,
  device: Device,
  scenario: Scenario,
): Promise<void> {
  const suffix = flags['large-text'] ? '-large-text' : '';
  const directory = path.join(OUTPUT_DIRECTORY, `${device.width}x${device.height}${suffix}`);
  mkdirSync(directory, { recursive: true });
  for (const fileName of readdirSync(directory)) {
    if (fileName.startsWith(`${scenario.name}.`)) rmSync(path.join(directory, fileName));
  }

  let fileCount = 0;
  await runScenario(browser, scenario, {
    baseUrl,
    device,
    textScale: flags['large-text'] ? LARGE_TEXT_SCALE : 1,
    saveScreenshot(page, stateName) {
      fileCount += 1;
      const fileName = `${scenario.name}.${String(fileCount).padStart(2, '0')}-${stateName}.png`;
      return page.screenshot({ path: path.join(directory, fileName) });
    },
  });
  console.log(`${directory}/${scenario.name}.*: ${fileCount} files`);
}

async function captureScenarios(browser: Browser, baseUrl: string): Promise<void> {
  const devices = DEVICES.filter(({ width }) => flags.width?.includes(String(width)) ?? true);
  const scenarios = SCENARIOS.filter(
    ({ name }) =>
      namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix)),
  );
  if (devices.length === 0) throw new Error(`No device has --width ${flags.width}`);
  if (scenarios.length === 0) throw new Error(`No scenario name starts with ${namePrefixes}`);

  for (const device of devices) {
    for (const scenario of scenarios) {
      try {
        await captureScenario(browser, baseUrl, device, scenario);
      } catch (error) {
        console.error(`Scenario ${scenario.name} failed at width ${device.width}: ${error}`);
        process.exitCode = 1;
      }
    }
  }
}

async function main(): Promise<void> {
  const serverUrl = process.env.E2E_BASE_URL;
  const server = serverUrl ? undefined : createWebExportServer().listen(EXPORT_PORT, '127.0.0.1');
  if (server) await once(server, 'listening');
  const baseUrl = serverUrl ?? `http://127.0.0.1:${EXPORT_PORT}`;
  const browser = await chromium.launch({
    executablePath: findChromiumPath(),
    args: CHROMIUM_WEBGL_ARGUMENTS,
  });
  try {
    if (flags.readme) await captureReadmeImages(browser, baseUrl);
    else await captureScenarios(browser, baseUrl);
  } finally {
    await browser.close();
    server?.close();
  }
}

void main();
