import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/components/ui/class-names';
import { Icon, type IconName } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import type { DayTemplate } from '@/lib/domain/plan';
import type { DayStatus } from '@/lib/domain/plan-progress';

interface CellStyle {
  className: string;
  color: string;
  icon: IconName;
}

const TRAINING_STYLES: Record<DayStatus, CellStyle> = {
  done: { className: 'border-accent/35 bg-accent/14', color: colors.accent, icon: 'check-bold' },
  current: { className: 'border-accent bg-accent', color: colors.inverse, icon: 'dumbbell' },
  locked: { className: 'border-divider bg-raised', color: colors.secondary, icon: 'lock-outline' },
};

const REST_STYLES: Record<DayStatus, CellStyle> = {
  done: {
    className: 'border-warning/35 bg-warning/8',
    color: colors.warning,
    icon: 'moon-waning-crescent',
  },
  current: {
    className: 'border-warning bg-warning',
    color: colors.inverse,
    icon: 'moon-waning-crescent',
  },
  locked: { className: 'border-divider', color: colors.warning, icon: 'moon-waning-crescent' },
};

interface DayGridProps {
  days: readonly DayTemplate[];
  getStatus: (dayIndex: number) => DayStatus;
  onDayPress: (dayIndex: number) => void;
}

export function DayGrid({ days, getStatus, onDayPress }: DayGridProps): ReactElement {
  return (
    // The negative margin keeps six targets of 44 pt on a 320 pt screen.
    <View className="-mx-1.5 flex-row flex-wrap">
      {days.map(({ dayIndex, rest }) => {
        const status = getStatus(dayIndex);
        const { className, color, icon } = (rest ? REST_STYLES : TRAINING_STYLES)[status];
        return (
          <Pressable
            key={dayIndex}
            aria-label={`Day ${dayIndex}, ${rest ? 'rest, ' : ''}${status}`}
            onPress={() => onDayPress(dayIndex)}
            className="w-[16.66%] p-[3px]"
          >
            <View
              className={mergeClasses(
                'min-h-11 items-center justify-center rounded-input border py-1',
                className,
              )}
            >
              <Text variant="label" className="font-bold leading-[18px]" style={{ color }}>
                {dayIndex}
              </Text>
              <Icon name={icon} size={12} color={color} />
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
