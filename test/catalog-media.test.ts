import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { MOTION_LOADERS } from '@/assets/generated/motions';
import { COVER_NAMES } from '@/lib/catalog/cover-names';
import { EXERCISES } from '@/lib/catalog/exercises';
import { findCover, findThumbnail } from '@/lib/catalog/media';
import { CHARACTER_IDS } from '@/lib/coach/character';
import { COVER_DIRECTORY, listCoverFiles } from '@/scripts/coach/media/cover-files';
import { listStaleFiles, type MediaFile } from '@/scripts/coach/media/media-files';
import { listThumbnailFiles, THUMBNAIL_DIRECTORY } from '@/scripts/coach/media/thumbnail-files';
import { createVideoFile, VIDEO_DIRECTORY } from '@/scripts/coach/media/video-files';
import { isStale } from '@/scripts/coach/motion/motion-files';

const ANIMATION_KEYS = EXERCISES.map(({ animationKey }) => animationKey);
const COMPILED_KEYS = ANIMATION_KEYS.filter((key) => key in MOTION_LOADERS);

function listStaleNames(directory: string, files: MediaFile[]): string[] {
  return listStaleFiles(directory, files).map(({ fileName }) => fileName);
}

function measureMegabytes(directory: string): number {
  const sizes = readdirSync(directory).map((name) => statSync(path.join(directory, name)).size);
  return sizes.reduce((sum, size) => sum + size, 0) / 1_000_000;
}

describe('npm run coach:compile', () => {
  test('has compiled a motion for every exercise', () => {
    expect(ANIMATION_KEYS.filter((key) => !COMPILED_KEYS.includes(key))).toEqual([]);
  });

  test('has left no motion stale', () => {
    expect(COMPILED_KEYS.filter(isStale)).toEqual([]);
  });
});

test('isAlternating marks exactly the reps exercises whose motion alternates', () => {
  const mismatches = EXERCISES.filter(({ mode, animationKey, isAlternating = false }) => {
    const { sideMode } = JSON.parse(readFileSync(`data/motions/${animationKey}.json`, 'utf8'));
    return isAlternating !== (mode === 'reps' && sideMode === 'alternate');
  });

  expect(mismatches.map(({ id }) => id)).toEqual([]);
});

describe('npm run coach:thumbnails', () => {
  test.each(CHARACTER_IDS)('has bundled a %s thumbnail for every exercise', (character) => {
    expect(ANIMATION_KEYS.filter((key) => findThumbnail(key, character) === undefined)).toEqual([]);
  });

  test('has left no thumbnail stale', () => {
    const files = COMPILED_KEYS.flatMap(listThumbnailFiles);

    expect(listStaleNames(THUMBNAIL_DIRECTORY, files)).toEqual([]);
  });

  test('adds at most 4.5 MB to the app', () => {
    expect(measureMegabytes(THUMBNAIL_DIRECTORY)).toBeLessThanOrEqual(4.5);
  });
});

describe('npm run coach:covers', () => {
  test.each(CHARACTER_IDS)('has bundled every %s cover', (character) => {
    expect(COVER_NAMES.filter((cover) => findCover(cover, character) === undefined)).toEqual([]);
  });

  test('has left no cover stale', () => {
    expect(listStaleNames(COVER_DIRECTORY, listCoverFiles())).toEqual([]);
  });
});

describe('npm run coach:videos', () => {
  test('has written the file that every videoUrl names', () => {
    const fileNames = readdirSync(VIDEO_DIRECTORY);
    const exercisesWithoutVideo = EXERCISES.filter(
      ({ videoUrl }) => !videoUrl || !fileNames.includes(videoUrl),
    );

    expect(exercisesWithoutVideo.map(({ id }) => id)).toEqual([]);
  });

  test('has left no video stale', () => {
    expect(listStaleNames(VIDEO_DIRECTORY, COMPILED_KEYS.map(createVideoFile))).toEqual([]);
  });

  test('writes at most 30 MB', () => {
    expect(measureMegabytes(VIDEO_DIRECTORY)).toBeLessThanOrEqual(30);
  });
});
