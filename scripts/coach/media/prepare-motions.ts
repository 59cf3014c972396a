import {
  compileForBothCharacters,
  isStale,
  listMotionKeys,
  readMotion,
  updateIndex,
  writeCompiledFile,
} from '../motion/motion-files';

/** Returns `requestedKeys`, or every key when it is empty, after compiling the stale ones. */
export function prepareMotions(requestedKeys: string[]): string[] {
  const keys = requestedKeys.length > 0 ? requestedKeys : listMotionKeys();
  for (const key of keys) {
    try {
      if (isStale(key)) writeCompiledFile(key, compileForBothCharacters(readMotion(key)));
    } catch (cause) {
      throw new Error(`Motion "${key}" does not compile`, { cause });
    }
  }
  updateIndex();
  return keys;
}
