import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';

export const TICK_SPACING = 12;
const TICK_HEIGHTS = { major: 44, middle: 32, minor: 22 };

interface RulerSegmentProps {
  /** The index of the segment's first tick, which is the labelled one. */
  startTick: number;
  tickCount: number;
  minTick: number;
  maxTick: number;
  label: string;
}

function getTickHeight(tickOffset: number, tickCount: number): number {
  if (tickOffset === 0) return TICK_HEIGHTS.major;
  return tickOffset === tickCount / 2 ? TICK_HEIGHTS.middle : TICK_HEIGHTS.minor;
}

export const RulerSegment = memo(function RulerSegment({
  startTick,
  tickCount,
  minTick,
  maxTick,
  label,
}: RulerSegmentProps): ReactElement {
  const isInRange = (tick: number): boolean => tick >= minTick && tick <= maxTick;
  const tickPath = Array.from({ length: tickCount }, (_, tickOffset) =>
    isInRange(startTick + tickOffset)
      ? `M${tickOffset * TICK_SPACING + 1} 1v${getTickHeight(tickOffset, tickCount)}`
      : '',
  ).join('');

  return (
    <View className="absolute top-2" style={{ left: startTick * TICK_SPACING - 1 }}>
      <Svg width={tickCount * TICK_SPACING} height={TICK_HEIGHTS.major + 2}>
        <Path d={tickPath} stroke={colors.outline} strokeWidth={2} strokeLinecap="round" />
      </Svg>
      {isInRange(startTick) && (
        <Text variant="meta" className="-ml-10 mt-3 w-20 select-none text-center">
          {label}
        </Text>
      )}
    </View>
  );
});
