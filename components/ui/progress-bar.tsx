import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, durationsMs } from '@/constants/theme';

import { mergeClasses } from './class-names';

interface ProgressBarProps {
  'aria-label': string;
  /** In 0..1. */
  progress: number;
  color?: string;
  className?: string;
}

export function ProgressBar({
  'aria-label': accessibilityLabel,
  progress,
  color = colors.accent,
  className,
}: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, { duration: durationsMs.slow }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={mergeClasses('h-1.5 overflow-hidden rounded-full bg-track', className)}
    >
      <Animated.View
        style={[{ height: '100%', borderRadius: 999, backgroundColor: color }, widthStyle]}
      />
    </View>
  );
}
