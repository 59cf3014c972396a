import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';

const BENEFITS: { icon: IconName; label: string }[] = [
  { icon: 'lightning-bolt', label: 'Advanced plans' },
  { icon: 'dumbbell', label: 'Every exercise' },
  { icon: 'advertisements-off', label: 'No ads' },
];

export function PremiumBenefits(): ReactElement {
  return (
    <View className="gap-1.5">
      {BENEFITS.map(({ icon, label }) => (
        <View key={label} className="flex-row items-center gap-2">
          <Icon name={icon} size={18} color={colors.accent} />
          <Text variant="label" className="shrink">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
