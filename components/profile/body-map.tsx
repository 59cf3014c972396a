import type { ReactElement } from 'react';
import { View } from 'react-native';
import Body, { type ExtendedBodyPart, type Slug } from 'react-native-body-highlighter';

import { Text } from '@/components/ui/text';
import { applyOpacity, colors } from '@/constants/theme';
import { MUSCLE_GROUPS, type MuscleGroup } from '@/lib/domain/exercise';
import type { Gender } from '@/lib/domain/profile';

/** The height of the library's drawing at scale 1. */
const BODY_HEIGHT = 400;

const MUSCLE_GROUP_SLUGS: Record<MuscleGroup, Slug[]> = {
  shoulders: ['deltoids'],
  arms: ['biceps', 'triceps', 'forearm'],
  chest: ['chest'],
  back: ['trapezius', 'upper-back', 'lower-back'],
  abs: ['abs', 'obliques'],
  legs: ['quadriceps', 'hamstring', 'gluteal', 'adductors', 'calves', 'tibialis'],
};

// The library's own greys override `defaultFill`, so every slug needs a colour.
const NEUTRAL_SLUGS: Slug[] = ['head', 'hair', 'neck', 'hands', 'knees', 'ankles', 'feet'];

const SIDES = [
  { side: 'front', label: 'Front' },
  { side: 'back', label: 'Back' },
] as const;

interface BodyMapProps {
  gender: Gender;
  /** The fill of each highlighted group. */
  groupColors: Partial<Record<MuscleGroup, string>>;
  /** Of each figure; the pair is as wide as it is high. */
  height?: number;
  onGroupPress?: (muscleGroup: MuscleGroup) => void;
}

/** Hidden from screen readers: the screen that shows it also lists the groups as text or chips. */
export function BodyMap({
  gender,
  groupColors,
  height = 260,
  onGroupPress,
}: BodyMapProps): ReactElement {
  const bodyParts: ExtendedBodyPart[] = [
    ...NEUTRAL_SLUGS.map((slug) => ({ slug, color: applyOpacity(colors.outline, 0.3) })),
    ...MUSCLE_GROUPS.flatMap((muscleGroup) =>
      MUSCLE_GROUP_SLUGS[muscleGroup].map((slug) => ({
        slug,
        color: groupColors[muscleGroup] ?? applyOpacity(colors.outline, 0.55),
      })),
    ),
  ];

  function handleBodyPartPress({ slug }: ExtendedBodyPart): void {
    const muscleGroup = MUSCLE_GROUPS.find(
      (group) => slug && MUSCLE_GROUP_SLUGS[group].includes(slug),
    );
    if (muscleGroup) onGroupPress?.(muscleGroup);
  }

  return (
    <View aria-hidden className="flex-row justify-center">
      {SIDES.map(({ side, label }) => (
        <View key={side} className="items-center">
          <Body
            gender={gender}
            side={side}
            data={bodyParts}
            scale={height / BODY_HEIGHT}
            border="none"
            onBodyPartPress={handleBodyPartPress}
          />
          <Text variant="overline">{label}</Text>
        </View>
      ))}
    </View>
  );
}
