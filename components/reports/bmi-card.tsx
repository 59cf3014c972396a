import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BmiGauge } from '@/components/profile/bmi-gauge';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Text } from '@/components/ui/text';
import { useStore } from '@/hooks/use-store';
import { useUnits } from '@/hooks/use-units';
import { calculateBmi } from '@/lib/domain/bmi';
import { formatHeight, formatWeight } from '@/lib/domain/units';

export function BmiCard(): ReactElement {
  const navigation = useNavigation();
  const heightCm = useStore((state) => state.profile?.heightCm ?? null);
  const weightKg = useStore((state) => state.weightEntries.at(-1)?.kg ?? null);
  const units = useUnits();
  const openProfile = (): void => navigation.navigate('EditProfile');

  if (heightCm === null || weightKg === null) {
    return (
      <Card title="Body mass index">
        <EmptyState
          icon="human-male-height"
          title="Add height and weight"
          message="Your BMI needs both."
          action={
            heightCm === null
              ? { label: 'Add height', onPress: openProfile }
              : { label: 'Log your weight', onPress: () => navigation.navigate('WeightEditor', {}) }
          }
          className="py-2"
        />
      </Card>
    );
  }

  return (
    <Card title="Body mass index" action={{ label: 'Edit height', onPress: openProfile }}>
      <BmiGauge bmi={calculateBmi(weightKg, heightCm)} />
      <Text variant="caption">
        {`From ${formatWeight(weightKg, units)} at ${formatHeight(heightCm, units)}. `}
        BMI doesn’t tell muscle from fat, so treat it as a rough guide.
      </Text>
    </Card>
  );
}
