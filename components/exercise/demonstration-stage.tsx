import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { CoachView, type CoachViewProps } from '@/components/coach/coach-view';
import { mergeClasses } from '@/components/ui/class-names';

import { ExerciseVideo, type VideoStatus } from './exercise-video';
import { VideoNotice } from './video-notice';

interface DemonstrationStageProps extends Omit<CoachViewProps, 'className' | 'style'> {
  /** When defined, the video replaces the animation for as long as it can play. */
  videoUrl?: string;
}

/** Fills its parent. */
export function DemonstrationStage({
  videoUrl,
  isPlaying = true,
  speed = 1,
  isMirrored = false,
  isRotatable = false,
  getElapsedSeconds,
  ...coachProps
}: DemonstrationStageProps): ReactElement {
  const [videoStatus, setVideoStatus] = useState<VideoStatus>('loading');
  const [statusUrl, setStatusUrl] = useState(videoUrl);
  if (statusUrl !== videoUrl) {
    setStatusUrl(videoUrl);
    setVideoStatus('loading');
  }
  const isVideoShown = videoUrl !== undefined && videoStatus === 'ready';

  return (
    <View className="flex-1">
      {/* Frozen rather than unmounted behind the video, so that it takes over without a delay. */}
      <View
        aria-hidden={isVideoShown}
        // Otherwise hiding it gives the coach a new native parent, and Android drops the GL context.
        collapsable={false}
        className="flex-1"
      >
        <CoachView
          {...coachProps}
          isPlaying={isPlaying && !isVideoShown}
          speed={speed}
          getElapsedSeconds={isVideoShown ? undefined : getElapsedSeconds}
          isMirrored={isMirrored}
          isRotatable={isRotatable && !isVideoShown}
          className="flex-1"
        />
      </View>
      {videoUrl !== undefined && videoStatus !== 'unavailable' && (
        <ExerciseVideo
          key={videoUrl}
          url={videoUrl}
          isPlaying={isPlaying}
          speed={speed}
          isMirrored={isMirrored}
          isShown={isVideoShown}
          onStatusChange={setVideoStatus}
        />
      )}
      {videoUrl !== undefined && !isVideoShown && (
        // The lasting message takes its own row, so that it never covers the coach's feet.
        <View
          className={mergeClasses(
            'items-center px-2 pb-3',
            videoStatus === 'loading' && 'absolute inset-x-0 bottom-0',
          )}
        >
          <VideoNotice
            isLoading={videoStatus === 'loading'}
            onRetry={() => setVideoStatus('loading')}
          />
        </View>
      )}
    </View>
  );
}
