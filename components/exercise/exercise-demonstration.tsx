import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { CoachViewProps } from '@/components/coach/coach-view';
import { IconButton } from '@/components/ui/icon-button';
import type { Exercise } from '@/lib/domain/exercise';

import { DemonstrationStage } from './demonstration-stage';
import { useVideoUrl } from './use-video-url';

interface ExerciseDemonstrationProps extends Omit<CoachViewProps, 'animationKey'> {
  exercise: Exercise;
}

/** The coach with a compact Animation/Video switch in its corner. The choice outlasts `exercise`. */
export function ExerciseDemonstration({
  exercise,
  className,
  style,
  ...stageProps
}: ExerciseDemonstrationProps): ReactElement {
  const videoUrl = useVideoUrl(exercise);
  const [isVideoSelected, setIsVideoSelected] = useState(false);

  return (
    <View className={className} style={style}>
      <DemonstrationStage
        {...stageProps}
        animationKey={exercise.animationKey}
        noticeEdge="top"
        videoUrl={isVideoSelected ? videoUrl : undefined}
      />
      {videoUrl !== undefined && (
        <IconButton
          icon={isVideoSelected ? 'video-3d' : 'video-outline'}
          aria-label={isVideoSelected ? 'Show animation' : 'Show video'}
          haptic="selection"
          onPress={() => setIsVideoSelected(!isVideoSelected)}
          className="absolute right-2 top-2"
        />
      )}
    </View>
  );
}
