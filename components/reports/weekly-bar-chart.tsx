import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { mergeClasses } from '@/components/ui/class-names';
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

const BAR_AREA_RATIO = 0.7;
const BAR_LABEL_HEIGHT = 18;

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
  // The bars span the plot from edge to edge, so each day label is centred under a known position.
  const barWidth = (plotWidth * BAR_AREA_RATIO) / days.length;
  const gapWidth = (plotWidth * (1 - BAR_AREA_RATIO)) / (days.length - 1);
  const axis = createBarAxis(Math.max(...days.map(({ value }) => value)));
  const data = days.map(({ value }) => ({
    value,
    topLabelComponent: value > 0 ? () => <BarLabel value={value} /> : undefined,
  }));

  return (
    <View>
      <View aria-hidden>
        <BarChart
          {...CHART_STYLE_PROPS}
          data={data}
          width={plotWidth}
          barWidth={barWidth}
          spacing={gapWidth}
          initialSpacing={0}
          maxValue={axis.step * AXIS_SECTION_COUNT}
          yAxisLabelTexts={formatAxisLabels(axis)}
          yAxisExtraHeight={BAR_LABEL_HEIGHT}
          frontColor={color}
          barBorderTopLeftRadius={6}
          barBorderTopRightRadius={6}
          disablePress
        />
      </View>
      <View
        className="flex-row pt-1"
        style={{ marginLeft: AXIS_LABEL_WIDTH - gapWidth / 2, marginRight: -gapWidth / 2 }}
      >
        {days.map(({ date, value }) => (
          <Text
            key={date}
            variant="caption"
            aria-label={`${formatLocalDate(date, 'dddd')}: ${formatValue(value)}`}
            numberOfLines={1}
            adjustsFontSizeToFit
            className={mergeClasses(
              'flex-1 text-center',
              date === today && 'font-bold text-accent',
            )}
          >
            {formatLocalDate(date, 'ddd')}
          </Text>
        ))}
      </View>
    </View>
  );
}

function BarLabel({ value }: { value: number }): ReactElement {
  return (
    <Text
      variant="caption"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1}
      className="pb-0.5 font-semibold text-[11px] text-foreground"
    >
      {value}
    </Text>
  );
}
