import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useAppStore } from '@/hooks/use-store';
import type { BackupData } from '@/lib/domain/backup';
import { findActivePlan } from '@/lib/domain/plan-progress';
import type { UserData } from '@/lib/domain/user-data';
import { formatInteger } from '@/constants/labels';

type ComparedData = Pick<UserData, 'sessions' | 'weightEntries' | 'routines' | 'plans'>;

function formatPlanDay({ plans }: ComparedData): string {
  const plan = findActivePlan(plans);
  return plan ? `Day ${plan.currentDay}` : 'None';
}

const ROWS: { label: string; format: (data: ComparedData) => string }[] = [
  { label: 'Workouts', format: (data) => formatInteger(data.sessions.length) },
  { label: 'Weights', format: (data) => formatInteger(data.weightEntries.length) },
  { label: 'Routines', format: (data) => formatInteger(data.routines.length) },
  { label: 'Plan', format: formatPlanDay },
];

export function BackupComparison({ backup }: { backup: BackupData }): ReactElement {
  const current = useAppStore().getState();

  return (
    <View className="gap-2.5 rounded-input bg-raised p-3">
      <View aria-hidden className="flex-row justify-end">
        <Text variant="overline" className="w-[30%] text-right">
          Now
        </Text>
        <Text variant="overline" className="w-[32%] text-right">
          Backup
        </Text>
      </View>
      {ROWS.map(({ label, format }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${format(current)} now, ${format(backup)} in the backup`}
          className="flex-row"
        >
          <Text variant="bodySmall" className="flex-1">
            {label}
          </Text>
          <Text variant="bodySmall" className="w-[30%] text-right">
            {format(current)}
          </Text>
          <Text variant="label" className="w-[32%] text-right text-accent">
            {format(backup)}
          </Text>
        </View>
      ))}
    </View>
  );
}
