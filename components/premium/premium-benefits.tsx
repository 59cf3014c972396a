import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { IconBadge } from '@/components/ui/icon-badge';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';

import { useIsShortScreen } from './use-is-short-screen';

const BENEFITS: { icon: IconName; label: string; detail: string }[] = [
  { icon: 'lightning-bolt', label: 'Advanced plans', detail: 'Our hardest 30 days' },
  { icon: 'dumbbell', label: 'Every exercise', detail: 'The whole library' },
  { icon: 'eye-off-outline', label: 'No ads', detail: 'Nothing in your way' },
];

export function PremiumBenefits(): ReactElement {
  const isDetailed = !useIsShortScreen();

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
