import { useServices } from '@/hooks/use-store';
import type { Exercise } from '@/lib/domain/exercise';

/** Returns undefined when the exercise has no video or the build has no base URL. */
export function useVideoUrl({ videoUrl }: Exercise): string | undefined {
  const { videoBaseUrl } = useServices().config;
  if (!videoBaseUrl || !videoUrl) return undefined;
  return `${videoBaseUrl.replace(/\/$/, '')}/${videoUrl}`;
}
