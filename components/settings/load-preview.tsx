import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/constants/labels';
import { formatLoad } from '@/lib/domain/loads/load-units';
import { getOwnedLoadsKg } from '@/lib/domain/loads/owned-loads';
import type { OwnedDumbbells } from '@/lib/domain/settings';

const MAX_LISTED_LOAD_COUNT = 24;

/** Lists the loads of an adjustable pair, so that the user can check the step. */
export function LoadPreview({ dumbbells }: { dumbbells: OwnedDumbbells }): ReactElement {
  const loadsKg = getOwnedLoadsKg(dumbbells);
  const unlistedCount = loadsKg.length - MAX_LISTED_LOAD_COUNT;

  return (
    <Card>
      <Text variant="overline">{formatCount(loadsKg.length, 'weight')} to choose from</Text>
      <View className="flex-row flex-wrap items-center gap-1.5">
        {loadsKg.slice(0, MAX_LISTED_LOAD_COUNT).map((loadKg) => (
          <Tag key={loadKg} label={formatLoad(loadKg, dumbbells.unit, 1)} />
        ))}
        {unlistedCount > 0 && <Text variant="caption">and {unlistedCount} more</Text>}
      </View>
    </Card>
  );
}
