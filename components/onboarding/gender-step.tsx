import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { LitCover } from '@/components/plan/lit-cover';
import { mergeClasses } from '@/components/ui/class-names';
import { Pressable } from '@/components/ui/pressable';
import { SelectionMark } from '@/components/ui/selection-mark';
import { Text } from '@/components/ui/text';
import { GENDER_LABELS } from '@/constants/labels';
import { colors } from '@/constants/theme';
import { GENDERS } from '@/lib/domain/profile';

import { StepLayout, type StepProps } from './step-layout';

/** Relative to the window width. In a taller tile the wider character would be drawn shorter. */
const MAX_TILE_HEIGHT_RATIO = 1.05;

export function GenderStep({ draft, onChange }: StepProps): ReactElement {
  const { width } = useWindowDimensions();

  return (
    <StepLayout title="Who’s training?" subtitle="This picks your plan and your coach.">
      <View
        role="radiogroup"
        aria-label="Gender"
        className="my-auto min-h-[240px] grow flex-row gap-3"
        style={{ maxHeight: width * MAX_TILE_HEIGHT_RATIO }}
      >
        {GENDERS.map((gender) => {
          const isSelected = draft.gender === gender;
          return (
            <Pressable
              key={gender}
              role="radio"
              aria-label={GENDER_LABELS[gender]}
              aria-checked={isSelected}
              haptic="selection"
              onPress={() => onChange({ ...draft, gender })}
              className={mergeClasses(
                'flex-1 gap-3 rounded-option border-2 p-3 pt-5',
                isSelected ? 'border-accent bg-accent/8' : 'border-divider bg-card',
              )}
            >
              <LitCover
                character={gender}
                cover="standing"
                color={isSelected ? colors.accent : colors.outline}
                className="-mx-3 flex-1"
              />
              <View className="flex-row items-center justify-between">
                <Text variant="rowTitle" className="shrink">
                  {GENDER_LABELS[gender]}
                </Text>
                <SelectionMark isSelected={isSelected} />
              </View>
            </Pressable>
          );
        })}
      </View>
    </StepLayout>
  );
}
