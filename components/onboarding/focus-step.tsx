import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { BodyMap } from '@/components/profile/body-map';
import { FocusAreaChips } from '@/components/profile/focus-area-chips';
import { useHaptics } from '@/components/ui/haptics';
import { applyOpacity, colors, muscleColors } from '@/constants/theme';
import { MUSCLE_GROUPS, type MuscleGroup } from '@/lib/domain/exercise';

import { StepLayout, type StepProps } from './step-layout';
import { toggleMember } from '@/lib/domain/toggle-member';

/** Room for the Front and Back captions under the figures. */
const CAPTION_HEIGHT = 24;

export function FocusStep({ draft, onChange }: StepProps): ReactElement {
  const playHaptic = useHaptics();
  const [figureHeight, setFigureHeight] = useState(0);
  const { focusAreas } = draft;

  const groupColors = Object.fromEntries(
    focusAreas.length === 0
      ? MUSCLE_GROUPS.map((group) => [group, applyOpacity(colors.accent, 0.6)])
      : focusAreas.map((group) => [group, muscleColors[group]]),
  );

  function toggleGroup(group: MuscleGroup): void {
    playHaptic('selection');
    onChange({ ...draft, focusAreas: toggleMember(MUSCLE_GROUPS, focusAreas, group) });
  }

  return (
    <StepLayout title="Pick your focus" subtitle="Tap the muscles you want to work most.">
      <View
        className="-mx-5 min-h-[200px] grow"
        onLayout={({ nativeEvent: { layout } }) =>
          setFigureHeight(Math.min(layout.width, layout.height - CAPTION_HEIGHT))
        }
      >
        {/* Absolute, so that the figures do not affect the height that they are fitted to. */}
        <View className="absolute inset-0 justify-center">
          {figureHeight > 0 && (
            <BodyMap
              gender={draft.gender}
              groupColors={groupColors}
              height={figureHeight}
              onGroupPress={toggleGroup}
            />
          )}
        </View>
      </View>
      <FocusAreaChips
        className="-mx-3 justify-center"
        focusAreas={focusAreas}
        onChange={(nextFocusAreas) => onChange({ ...draft, focusAreas: nextFocusAreas })}
      />
    </StepLayout>
  );
}
