import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { findThumbnail } from '@/lib/catalog/media';
import type { Gender } from '@/lib/domain/profile';

type ExerciseThumbnailProps = {
  animationKey: string;
  character: Gender;
  /** Side of the square tile in points. */
  size?: number;
};

/** Decorative: the row that contains the tile names the exercise. */
export function ExerciseThumbnail({
  animationKey,
  character,
  size = 64,
}: ExerciseThumbnailProps): ReactElement {
  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-xl bg-raised"
      style={{ width: size, height: size }}
    >
      <Image
        source={findThumbnail(animationKey, character)}
        recyclingKey={`${animationKey}.${character}`}
        autoplay={false}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
