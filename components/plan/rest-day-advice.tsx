import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { IconBadge } from '@/components/ui/icon-badge';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';

import { LitCover } from './lit-cover';

const ADVICE: { icon: IconName; title: string; subtitle: string }[] = [
  { icon: 'walk', title: 'Move a little', subtitle: 'An easy walk eases sore muscles.' },
  { icon: 'food-apple', title: 'Eat and drink well', subtitle: 'Have protein with every meal.' },
  { icon: 'weather-night', title: 'Sleep enough', subtitle: 'Aim for seven to nine hours.' },
];

export function RestDayAdvice(): ReactElement {
  return (
    <>
      <LitCover cover="rest" color={colors.warning} className="h-52" />
      <View className="gap-1 pb-2">
        <Text role="heading" variant="screenTitle" className="text-center">
          Rest day
        </Text>
        <Text className="text-center">
          You get stronger between workouts, and resting keeps your streak.
        </Text>
      </View>
      <View className="gap-2">
        {ADVICE.map(({ icon, ...text }) => (
          <ListRow
            key={icon}
            leading={<IconBadge icon={icon} color={colors.warning} />}
            {...text}
          />
        ))}
      </View>
    </>
  );
}
