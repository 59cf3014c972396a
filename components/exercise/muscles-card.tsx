import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BodyMap } from '@/components/profile/body-map';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { MUSCLE_GROUP_LABELS } from '@/constants/labels';
import { applyOpacity, colors } from '@/constants/theme';
import { useStore } from '@/hooks/use-store';
import type { Exercise, MuscleGroup } from '@/lib/domain/exercise';

const SECONDARY_COLOR = applyOpacity(colors.warning, 0.85);

export function MusclesCard({ exercise }: { exercise: Exercise }): ReactElement {
  const character = useStore((state) => state.settings.coachCharacter);
  const [primaryGroup, ...secondaryGroups] = exercise.muscleGroups;
  const groupColors = Object.fromEntries(
    exercise.muscleGroups.map((group) => [
      group,
      group === primaryGroup ? colors.muscle : SECONDARY_COLOR,
    ]),
  );

  return (
    <Card title={exercise.category === 'stretch' ? 'Muscles stretched' : 'Muscles worked'}>
      <BodyMap gender={character} groupColors={groupColors} height={240} />
      <View className="flex-row flex-wrap justify-center gap-x-5 gap-y-1">
        <LegendEntry label="Main" groups={[primaryGroup]} color={colors.muscle} />
        {secondaryGroups.length > 0 && (
          <LegendEntry label="Also" groups={secondaryGroups} color={SECONDARY_COLOR} />
        )}
      </View>
    </Card>
  );
}

interface LegendEntryProps {
  label: string;
  groups: MuscleGroup[];
  color: string;
}

function LegendEntry({ label, groups, color }: LegendEntryProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: color }} />
      <Text variant="bodySmall" className="shrink">
        {label}: {groups.map((group) => MUSCLE_GROUP_LABELS[group]).join(', ')}
      </Text>
    </View>
  );
}
