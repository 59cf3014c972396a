import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { CoachView, type CoachViewProps } from '@/components/coach/coach-view';
import { mergeClasses } from '@/components/ui/class-names';

import { ExerciseVideo, type VideoStatus } from './exercise-video';
import { VideoNotice } from './video-notice';

const NOTICE_CLASSES = {
  top: { stage: 'flex-col-reverse', notice: 'top-0 items-start pl-2 pr-14 pt-2' },
  bottom: { stage: 'flex-col', notice: 'bottom-0 items-center px-2 pb-3' },
} as const;

interface DemonstrationStageProps extends Omit<CoachViewProps, 'className' | 'style'> {
  /** When defined, the video replaces the animation for as long as it can play. */
  videoUrl?: string;
  /** Where the loading and offline messages appear; `top` leaves the right corner free. */
  noticeEdge?: keyof typeof NOTICE_CLASSES;
}

/** Fills its parent. */
export function DemonstrationStage({
  videoUrl,
  noticeEdge = 'bottom',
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
    <View className={mergeClasses('flex-1', NOTICE_CLASSES[noticeEdge].stage)}>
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
        // The lasting message takes its own row, so that it never covers the coach.
        <View
          className={mergeClasses(
            NOTICE_CLASSES[noticeEdge].notice,
            videoStatus === 'loading' && 'absolute inset-x-0',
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
