// Usage: npm run coach:covers
import { COVER_DIRECTORY, listCoverFiles } from './media/cover-files';
import { removeOrphans, renderMediaFiles, writeAssetIndex } from './media/render-media';

async function renderCovers(): Promise<void> {
  const files = listCoverFiles();
  await renderMediaFiles(COVER_DIRECTORY, files);
  removeOrphans(COVER_DIRECTORY, files);
  writeAssetIndex(COVER_DIRECTORY, 'COVER_LOADERS', 'coach:covers');
}

void renderCovers();
