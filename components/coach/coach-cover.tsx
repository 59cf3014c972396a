import { Image, type ImageContentPosition } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { CoverName } from '@/lib/catalog/cover-names';
import { findCover } from '@/lib/catalog/media';
import type { Gender } from '@/lib/domain/profile';

interface CoachCoverProps {
  character: Gender;
  cover: CoverName;
  contentPosition?: ImageContentPosition;
  className?: string;
  style?: StyleProp<ViewStyle>;
}

/** A decorative still with a transparent background, scaled to fit the box that the caller sizes. */
export function CoachCover({
  character,
  cover,
  contentPosition = 'bottom',
  className,
  style,
}: CoachCoverProps): ReactElement {
  return (
    <View aria-hidden className={className} style={style}>
      <Image
        source={findCover(cover, character)}
        contentFit="contain"
        contentPosition={contentPosition}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
