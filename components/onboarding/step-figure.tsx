import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { LitCover } from '@/components/plan/lit-cover';
import type { CoverName } from '@/lib/catalog/cover-names';
import type { Gender } from '@/lib/domain/profile';

const MIN_WINDOW_HEIGHT = 740;

interface StepFigureProps {
  character: Gender;
  cover: CoverName;
  /** The fraction of the available height that the figure fills. */
  scale?: number;
}

/** The coach in the space that a step's controls leave; a short screen leaves too little. */
export function StepFigure({ character, cover, scale = 1 }: StepFigureProps): ReactElement | null {
  const { height } = useWindowDimensions();
  if (height < MIN_WINDOW_HEIGHT) return null;

  return (
    <View className="mb-1 grow-[20]">
      <View className="absolute inset-x-0 bottom-0" style={{ height: `${scale * 100}%` }}>
        <LitCover character={character} cover={cover} className="flex-1" />
      </View>
    </View>
  );
}
