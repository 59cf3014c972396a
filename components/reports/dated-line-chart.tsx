import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { LinearGradient, Stop } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { countDaysBetween, formatLocalDate } from '@/lib/domain/local-date';
import { AXIS_SECTION_COUNT, createLineAxis } from '@/lib/domain/reports/chart-axis';
import type { LinePoint } from '@/lib/domain/reports/line-series';

import {
  AXIS_LABEL_WIDTH,
  CHART_STYLE_PROPS,
  formatAxisLabels,
  usePlotWidth,
} from './chart-layout';

/** Keeps the first and last dots inside the plot. */
const EDGE_PADDING = 8;
/** Beyond this count the dots would merge, so only the last is drawn. */
const MAX_DOT_COUNT = 16;
const MAX_DAY_COUNT_WITHOUT_YEAR = 300;

interface DatedLineChartProps {
  /** At least one. */
  points: readonly LinePoint[];
  'aria-label': string;
}

export function DatedLineChart({
  points,
  'aria-label': accessibilityLabel,
}: DatedLineChartProps): ReactElement {
  const gradientId = useId();
  const plotWidth = usePlotWidth();
  const lineWidth = plotWidth - 2 * EDGE_PADDING;
  const positionSpan = points[points.length - 1].position - points[0].position;
  const values = points.map(({ value }) => value);
  const axis = createLineAxis(Math.min(...values), Math.max(...values));
  const data = points.map((point, index) => {
    const nextPoint = points.at(index + 1);
    return {
      value: point.value - axis.min,
      // The library reads `spacing` as the distance to the next point.
      spacing: nextPoint ? (nextPoint.position - point.position) * lineWidth : EDGE_PADDING,
      hideDataPoint: nextPoint !== undefined && points.length > MAX_DOT_COUNT,
    };
  });

  return (
    <View accessible role="img" aria-label={accessibilityLabel}>
      <LineChart
        {...CHART_STYLE_PROPS}
        data={data}
        width={plotWidth}
        initialSpacing={EDGE_PADDING + points[0].position * lineWidth}
        // The library closes the area as if every point were this far from the next.
        spacing={(positionSpan * lineWidth) / Math.max(1, points.length - 1)}
        maxValue={axis.step * AXIS_SECTION_COUNT}
        yAxisLabelTexts={formatAxisLabels(axis)}
        color={colors.accent}
        thickness={2.5}
        dataPointsColor={colors.accent}
        dataPointsRadius={4}
        areaChart={points.length > 1}
        // The library gives every chart's gradient the same id, which must be unique.
        areaGradientId={gradientId}
        areaGradientComponent={() => (
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.accent} stopOpacity={0.28} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
          </LinearGradient>
        )}
      />
      <DateLabels points={points} />
    </View>
  );
}

function DateLabels({ points }: Pick<DatedLineChartProps, 'points'>): ReactElement {
  const firstDate = points[0].date;
  const lastDate = points[points.length - 1].date;
  const hasYear = countDaysBetween(firstDate, lastDate) > MAX_DAY_COUNT_WITHOUT_YEAR;
  const dates = firstDate === lastDate ? [firstDate] : [firstDate, lastDate];

  return (
    <View
      className="flex-row pt-1"
      style={{
        marginLeft: AXIS_LABEL_WIDTH,
        justifyContent: dates.length === 1 ? 'center' : 'space-between',
      }}
    >
      {dates.map((date) => (
        <Text key={date} variant="caption">
          {formatLocalDate(date, hasYear ? 'MMM YYYY' : 'D MMM')}
        </Text>
      ))}
    </View>
  );
}
