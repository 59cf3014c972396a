import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CoachCover } from '@/components/coach/coach-cover';
import { mergeClasses } from '@/components/ui/class-names';
import { applyOpacity, colors } from '@/constants/theme';
import { useStore } from '@/hooks/use-store';
import type { CoverName } from '@/lib/catalog/cover-names';

interface CoachPanelProps {
  cover: CoverName;
  color?: string;
  children: ReactNode;
}

/** A tinted panel with text on the left and the user's coach on the right. */
export function CoachPanel({
  cover,
  color = colors.accent,
  children,
}: CoachPanelProps): ReactElement {
  const character = useStore((state) => state.settings.coachCharacter);

  return (
    <View
      className="flex-row overflow-hidden rounded-card border bg-card"
      style={{ borderColor: applyOpacity(color, 0.35) }}
    >
      <LinearGradient
        colors={[applyOpacity(color, 0.04), applyOpacity(color, 0.26)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="flex-1 justify-center gap-2 py-4 pl-4">{children}</View>
      <CoachCover
        character={character}
        cover={cover}
        // The portrait is cropped at the thighs, so it has to touch the bottom edge.
        className={mergeClasses('mx-2 mt-3 w-[36%]', cover !== 'portrait' && 'mb-3')}
      />
    </View>
  );
}
