// Usage: npm run coach:compile -- [--force] [key…]. Without keys, it takes every motion.
// It skips fresh output unless --force is given, which a change to the compiler or the mesh needs.
import { parseArgs } from 'node:util';

import {
  compileForBothCharacters,
  isStale,
  listMotionKeys,
  readMotion,
  updateIndex,
  writeCompiledFile,
} from './motion/motion-files';

const { values: options, positionals: requestedKeys } = parseArgs({
  options: { force: { type: 'boolean' } },
  allowPositionals: true,
});

for (const key of requestedKeys.length > 0 ? requestedKeys : listMotionKeys()) {
  try {
    if (!options.force && !isStale(key)) continue;
    writeCompiledFile(key, compileForBothCharacters(readMotion(key)));
  } catch (error) {
    console.error(`${key}: ${error instanceof Error ? error.message : error}`);
    process.exitCode = 1;
  }
}
updateIndex();
