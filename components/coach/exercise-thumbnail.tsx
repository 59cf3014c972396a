import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { findThumbnail } from '@/lib/catalog/media';
import type { Gender } from '@/lib/domain/profile';

interface ExerciseThumbnailProps {
  animationKey: string;
  character: Gender;
  /** Side of the square tile in points. */
  size?: number;
  /** Plays the key poses instead of showing only the first. */
  isAnimated?: boolean;
}

/** Decorative: the row that contains the tile names the exercise. */
export function ExerciseThumbnail({
  animationKey,
  character,
  size = 64,
  isAnimated = false,
}: ExerciseThumbnailProps): ReactElement {
  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-input bg-raised"
      style={{ width: size, height: size }}
    >
      <Image
        // expo-image applies `autoplay` only when it loads a source.
        key={String(isAnimated)}
        source={findThumbnail(animationKey, character)}
        recyclingKey={`${animationKey}.${character}`}
        autoplay={isAnimated}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
