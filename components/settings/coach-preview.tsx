import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';

import { CoachView } from '@/components/coach/coach-view';
import { useIsInViewport } from '@/components/coach/use-is-in-viewport';
import type { Gender } from '@/lib/domain/profile';

interface CoachPreviewProps {
  character: Gender;
  speed: number;
}

/** Mounts the coach only while it is scrolled into view, so opening Settings loads no 3D scene. */
export function CoachPreview({ character, speed }: CoachPreviewProps): ReactElement {
  const viewRef = useRef<View>(null);
  const isInViewport = useIsInViewport(viewRef, useIsFocused(), { initialValue: false });

  return (
    <View
      ref={viewRef}
      accessible
      role="img"
      aria-label={`Preview of the ${character} coach`}
      className="my-2 h-52"
    >
      {isInViewport && (
        <CoachView
          animationKey="lateral-raise"
          character={character}
          speed={speed}
          className="flex-1"
        />
      )}
    </View>
  );
}
