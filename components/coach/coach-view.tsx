import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { findThumbnail } from '@/lib/catalog/media';
import type { Gender } from '@/lib/domain/profile';

type CoachViewProps = {
  animationKey: string;
  character: Gender;
  isPlaying?: boolean;
  /** Multiplies the view's own clock. Not applied to `getElapsedSeconds`. */
  speed?: number;
  /** Replaces the view's own clock. Returns motion time, already scaled by the speed. */
  getElapsedSeconds?: () => number;
  isMirrored?: boolean;
  isRotatable?: boolean;
  accessibilityLabel?: string;
  className?: string;
  style?: StyleProp<ViewStyle>;
};

export function CoachView({
  animationKey,
  character,
  isPlaying = true,
  accessibilityLabel = 'Coach animation',
  className,
  style,
}: CoachViewProps): ReactElement {
  return (
    <View accessible role="img" aria-label={accessibilityLabel} className={className} style={style}>
      <Image
        source={findThumbnail(animationKey, character)}
        autoplay={isPlaying}
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
