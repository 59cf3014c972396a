import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/constants/labels';
import { colors } from '@/constants/theme';
import { useStore } from '@/hooks/use-store';
import { useStreak } from '@/hooks/use-streak';
import { formatLocalDate } from '@/lib/domain/local-date';

export function HomeHeader(): ReactElement {
  const today = useStore((state) => state.today);
  return (
    <ScreenHeader
      title="Today"
      subtitle={formatLocalDate(today, 'dddd D MMMM')}
      trailing={<StreakBadge />}
    />
  );
}

function StreakBadge(): ReactElement {
  const navigation = useNavigation();
  const { currentDayCount } = useStreak();
  const label = formatCount(currentDayCount, 'day');

  return (
    <Pressable
      aria-label={`Streak: ${label}`}
      onPress={() => navigation.navigate('Tabs', { screen: 'Reports' })}
      className="min-h-11 flex-row items-center gap-1.5 rounded-full border border-border bg-card pl-3 pr-4"
    >
      <Icon name="fire" size={20} color={currentDayCount > 0 ? colors.warning : colors.secondary} />
      <Text variant="label">{label}</Text>
    </Pressable>
  );
}
