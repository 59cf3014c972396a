import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useStore } from '@/hooks/use-store';
import { useUnits } from '@/hooks/use-units';
import { formatWeight } from '@/lib/domain/units';
import type { WeightEntry } from '@/lib/domain/weight-entry';

import { formatDayLabel, formatWeightChange } from './report-labels';

interface WeightRowProps {
  entry: WeightEntry;
  previousEntry?: WeightEntry;
  className?: string;
}

export function WeightRow({ entry, previousEntry, className }: WeightRowProps): ReactElement {
  const navigation = useNavigation();
  const today = useStore((state) => state.today);
  const units = useUnits();

  return (
    <ListRow
      title={formatWeight(entry.kg, units)}
      subtitle={[formatDayLabel(entry.date, today), entry.note].filter(Boolean).join(' · ')}
      trailing={
        <View className="flex-row items-center gap-1">
          {previousEntry && (
            <Text variant="meta" isTabular>
              {formatWeightChange(previousEntry.kg, entry.kg, units)}
            </Text>
          )}
          <Icon name="chevron-right" color={colors.secondary} />
        </View>
      }
      className={className}
      onPress={() => navigation.navigate('WeightEditor', { entryId: entry.id })}
    />
  );
}
