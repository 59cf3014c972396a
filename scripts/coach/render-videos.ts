// Usage: npm run coach:videos -- [animationKey…]
import { prepareMotions } from './media/prepare-motions';
import { removeOrphans, renderMediaFiles } from './media/render-media';
import { createVideoFile, VIDEO_DIRECTORY } from './media/video-files';
import { listCompiledKeys } from './motion/motion-files';

async function renderVideos(): Promise<void> {
  const keys = prepareMotions(process.argv.slice(2));
  await renderMediaFiles(VIDEO_DIRECTORY, keys.map(createVideoFile));
  removeOrphans(VIDEO_DIRECTORY, listCompiledKeys().map(createVideoFile));
}

void renderVideos();
