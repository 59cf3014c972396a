// Usage: npm run coach:thumbnails -- [animationKey…]
import { prepareMotions } from './media/prepare-motions';
import { removeOrphans, renderMediaFiles, writeAssetIndex } from './media/render-media';
import { listThumbnailFiles, THUMBNAIL_DIRECTORY } from './media/thumbnail-files';
import { listCompiledKeys } from './motion/motion-files';

async function renderThumbnails(): Promise<void> {
  const keys = prepareMotions(process.argv.slice(2));
  await renderMediaFiles(THUMBNAIL_DIRECTORY, keys.flatMap(listThumbnailFiles));
  removeOrphans(THUMBNAIL_DIRECTORY, listCompiledKeys().flatMap(listThumbnailFiles));
  writeAssetIndex(THUMBNAIL_DIRECTORY, 'THUMBNAIL_LOADERS', 'coach:thumbnails');
}

void renderThumbnails();
