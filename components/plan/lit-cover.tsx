import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { CoachCover } from '@/components/coach/coach-cover';
import { mergeClasses } from '@/components/ui/class-names';
import { colors } from '@/constants/theme';
import { useStore } from '@/hooks/use-store';
import type { CoverName } from '@/lib/catalog/cover-names';
import type { Gender } from '@/lib/domain/profile';

interface LitCoverProps {
  cover: CoverName;
  /** Defaults to the user's coach. */
  character?: Gender;
  color?: string;
  /** Sizes the picture. */
  className: string;
}

/** A coach render over a soft glow. */
export function LitCover({
  cover,
  character,
  color = colors.accent,
  className,
}: LitCoverProps): ReactElement {
  const coachCharacter = useStore((state) => state.settings.coachCharacter);
  const gradientId = useId();

  return (
    <View aria-hidden className={mergeClasses('pointer-events-none', className)}>
      {/* The square viewBox keeps the glow round in a picture of any shape. */}
      <Svg width="100%" height="100%" viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset="0" stopColor={color} stopOpacity={0.38} />
            <Stop offset="0.55" stopColor={color} stopOpacity={0.12} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
      <CoachCover
        character={character ?? coachCharacter}
        cover={cover}
        contentPosition="center"
        className="flex-1"
      />
    </View>
  );
}
