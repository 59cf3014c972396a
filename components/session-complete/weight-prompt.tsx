import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconBadge } from '@/components/ui/icon-badge';
import { ListRow } from '@/components/ui/list-row';
import { colors } from '@/constants/theme';
import { useStore } from '@/hooks/use-store';
import { useUnits } from '@/hooks/use-units';
import { formatWeight } from '@/lib/domain/units';

/** Opens the weight form, which validates and asks before replacing today's entry. */
export function WeightPrompt(): ReactElement {
  const navigation = useNavigation();
  const units = useUnits();
  const today = useStore((state) => state.today);
  const latestEntry = useStore(({ weightEntries }) => weightEntries.at(-1));
  const isLoggedToday = latestEntry?.date === today;

  function formatSubtitle(): string {
    if (!latestEntry) return 'Optional · makes calories more accurate';
    const weight = formatWeight(latestEntry.kg, units);
    return isLoggedToday ? `${weight} logged today` : `Optional · last time ${weight}`;
  }

  return (
    <ListRow
      title={isLoggedToday ? 'Update your weight' : 'Log your weight'}
      subtitle={formatSubtitle()}
      leading={
        <IconBadge icon="scale-bathroom" color={isLoggedToday ? colors.success : colors.accent} />
      }
      className="rounded-card p-1.5"
      onPress={() => navigation.navigate('WeightEditor', {})}
    />
  );
}
