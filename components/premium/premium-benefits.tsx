import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { IconBadge } from '@/components/ui/icon-badge';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';

const BENEFITS: { icon: IconName; label: string; detail: string }[] = [
  { icon: 'lightning-bolt', label: 'Advanced plans', detail: 'Our hardest 30 days' },
  { icon: 'dumbbell', label: 'Every exercise', detail: 'The whole library' },
  { icon: 'eye-off-outline', label: 'No ads', detail: 'Nothing in your way' },
];

/** On a shorter screen the details would push the prices and the terms out of view. */
const MIN_DETAILED_HEIGHT = 740;

export function PremiumBenefits(): ReactElement {
  const isDetailed = useWindowDimensions().height >= MIN_DETAILED_HEIGHT;

  return (
    <View className={isDetailed ? 'gap-3 py-1' : 'gap-1.5'}>
      {BENEFITS.map(({ icon, label, detail }) => (
        <View key={label} className="flex-row items-center gap-2.5">
          {isDetailed ? (
            <IconBadge icon={icon} size={36} />
          ) : (
            <Icon name={icon} size={18} color={colors.accent} />
          )}
          <View className="shrink">
            <Text variant="label">{label}</Text>
            {isDetailed && (
              <Text variant="caption" className="text-subdued">
                {detail}
              </Text>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}
