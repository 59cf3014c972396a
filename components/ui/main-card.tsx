import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { colors } from '@/constants/theme';

import { mergeClasses } from './class-names';

interface MainCardProps {
  children: ReactNode;
  stripColor?: string;
  contentClassName?: string;
}

/** The one card that holds a screen's main action. */
export function MainCard({
  children,
  stripColor = colors.accent,
  contentClassName,
}: MainCardProps): ReactElement {
  return (
    <View className="overflow-hidden rounded-card border border-border bg-card">
      <View className="h-1" style={{ backgroundColor: stripColor }} />
      <View className={mergeClasses('gap-3 p-5', contentClassName)}>{children}</View>
    </View>
  );
}
