// Usage: npm run coach:check -- [--describe] [key…]. With keys, it also rewrites their compiled
// files; without, it checks every motion, writes nothing and fails on stale output.
import { parseArgs } from 'node:util';

import { CHARACTER_IDS } from '@/lib/coach/character';

import { findCatalogMismatches, findDuplicateKeys, readExercises } from './motion/catalog-checks';
import { describeKeyframes } from './motion/describe-keyframes';
import { runFormChecks } from './motion/form-checks';
import {
  compileForBothCharacters,
  isStale,
  listCompiledKeys,
  listMotionKeys,
  readCompiledFile,
  readMotion,
  updateIndex,
  writeCompiledFile,
} from './motion/motion-files';

const { values: options, positionals: requestedKeys } = parseArgs({
  options: { describe: { type: 'boolean' } },
  allowPositionals: true,
});
const hasRequestedKeys = requestedKeys.length > 0;
const exercises = readExercises();
const compiledMotions = new Map(listCompiledKeys().map((key) => [key, readCompiledFile(key).male]));

function checkMotion(key: string): string[] {
  const compilations = compileForBothCharacters(readMotion(key));
  const { compiled } = compilations.male;
  compiledMotions.set(key, compiled);
  if (hasRequestedKeys) writeCompiledFile(key, compilations);
  if (options.describe) console.log([key, ...describeKeyframes(compilations.male)].join('\n'));

  const formFailures = CHARACTER_IDS.flatMap((characterId) =>
    runFormChecks(compilations[characterId]).map(
      ({ check, time, message }) =>
        `[${check}] ${characterId} at time ${time.toFixed(2)}: ${message}`,
    ),
  );
  const mismatches = exercises
    .filter(({ animationKey }) => animationKey === key)
    .flatMap((exercise) => findCatalogMismatches(exercise, compiled));
  return [
    ...formFailures,
    ...mismatches.map((mismatch) => `[catalog] ${mismatch}`),
    ...findDuplicateKeys(key, compiledMotions).map((other) => `[duplicate] same poses as ${other}`),
    ...(isStale(key) ? [`[stale] run npm run coach:compile -- ${key}`] : []),
  ];
}

function collectFailures(key: string): string[] {
  try {
    return checkMotion(key);
  } catch (error) {
    return [`[invalid] ${error instanceof Error ? error.message : error}`];
  }
}

const keys = hasRequestedKeys ? requestedKeys : listMotionKeys();
let failedCount = 0;
for (const key of keys) {
  const failures = collectFailures(key);
  for (const failure of failures) console.error(`${key} ${failure}`);
  if (failures.length > 0) failedCount++;
}
if (hasRequestedKeys) updateIndex();
console.log(`${keys.length - failedCount} of ${keys.length} motions pass`);
process.exitCode = failedCount > 0 ? 1 : 0;
