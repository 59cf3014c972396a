import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

// Exports the production bundles and fails when one holds development or test code, or a video.

const PLATFORMS = ['android', 'ios'];
const FORBIDDEN_SOURCE_PATTERN = /^(dev|test|e2e|scripts|media)\/|\.(fake|test)\.tsx?$/;
const REQUIRED_SOURCE = 'app/app.tsx';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function exportBundle(platform: string): string {
  const outputDirectory = path.join('dist', platform);
  const options = ['--platform', platform, '--source-maps', '--output-dir', outputDirectory];
  execFileSync('npx', ['expo', 'export', ...options], { stdio: ['ignore', 'ignore', 'inherit'] });
  return outputDirectory;
}

function listProjectSources(outputDirectory: string): string[] {
  return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(outputDirectory, fileName), 'utf8'))
    .flatMap((text) => sourceMapSchema.parse(JSON.parse(text)).sources)
    .filter((source) => !source.includes('node_modules/'))
    .map((source) => source.replace(/^\//, ''));
}

for (const platform of PLATFORMS) {
  const sources = listProjectSources(exportBundle(platform));
  // Guards the check itself against a change in how source maps spell paths.
  if (!sources.includes(REQUIRED_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${REQUIRED_SOURCE}`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle holds ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} project modules, none from dev/ or test/`);
}
