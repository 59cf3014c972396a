import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { Text } from '@/components/ui/text';
import { formatLocalDate, type LocalDate } from '@/lib/domain/local-date';
import { AXIS_SECTION_COUNT, createBarAxis } from '@/lib/domain/reports/chart-axis';
import type { DatedValue } from '@/lib/domain/reports/line-series';

import {
  AXIS_LABEL_WIDTH,
  CHART_STYLE_PROPS,
  formatAxisLabels,
  usePlotWidth,
} from './chart-layout';

const BAR_WIDTH_RATIO = 0.56;

interface WeeklyBarChartProps {
  days: readonly DatedValue[];
  today: LocalDate;
  color: string;
  formatValue: (value: number) => string;
}

export function WeeklyBarChart({
  days,
  today,
  color,
  formatValue,
}: WeeklyBarChartProps): ReactElement {
  const plotWidth = usePlotWidth();
  const columnWidth = plotWidth / days.length;
  const barWidth = columnWidth * BAR_WIDTH_RATIO;
  const axis = createBarAxis(Math.max(...days.map(({ value }) => value)));

  return (
    <View>
      <View aria-hidden>
        <BarChart
          {...CHART_STYLE_PROPS}
          data={days.map(({ value }) => ({ value }))}
          width={plotWidth}
          barWidth={barWidth}
          spacing={columnWidth - barWidth}
          initialSpacing={(columnWidth - barWidth) / 2}
          maxValue={axis.step * AXIS_SECTION_COUNT}
          yAxisLabelTexts={formatAxisLabels(axis)}
          frontColor={color}
          barBorderTopLeftRadius={6}
          barBorderTopRightRadius={6}
          disablePress
        />
      </View>
      <View className="flex-row pt-1" style={{ marginLeft: AXIS_LABEL_WIDTH }}>
        {days.map(({ date, value }) => (
          <View
            key={date}
            accessible
            aria-label={`${formatLocalDate(date, 'dddd')}: ${formatValue(value)}`}
            className="flex-1 items-center"
          >
            <Text
              variant="caption"
              numberOfLines={1}
              className={date === today ? 'font-extrabold text-accent' : undefined}
            >
              {formatLocalDate(date, 'dd')}
            </Text>
            <Text
              variant="caption"
              numberOfLines={1}
              adjustsFontSizeToFit
              className="font-semibold text-foreground"
            >
              {value > 0 ? value : ' '}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
