import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { LoggedSet } from '@/lib/domain/session';

import { useSetFormatter } from './use-set-formatter';

export function SetList({ sets }: { sets: readonly LoggedSet[] }): ReactElement {
  const formatSet = useSetFormatter();

  return (
    <View className="gap-0.5">
      {sets.map((set, index) => (
        <View key={index} className="flex-row items-baseline gap-2">
          <Text variant="caption" isTabular>{`Set ${index + 1}`}</Text>
          <Text variant="bodySmall" isTabular className="shrink">
            {formatSet(set)}
          </Text>
        </View>
      ))}
    </View>
  );
}
