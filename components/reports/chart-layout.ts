import { useWindowDimensions } from 'react-native';

import { colors, fonts } from '@/constants/theme';
import { AXIS_SECTION_COUNT, type ValueAxis } from '@/lib/domain/reports/chart-axis';

export const AXIS_LABEL_WIDTH = 32;

/** The screen margin, the card's border and its padding, on both sides. */
const CARD_INSET_WIDTH = 2 * (16 + 1 + 16);

/** Props that give the bar and line charts the same axes. */
export const CHART_STYLE_PROPS = {
  height: 132,
  disableScroll: true,
  // The axis has a fixed width, in which enlarged labels would be cut off.
  allowFontScaling: false,
  noOfSections: AXIS_SECTION_COUNT,
  endSpacing: 0,
  rulesType: 'solid',
  rulesColor: colors.divider,
  xAxisColor: colors.border,
  xAxisLabelsHeight: 0,
  yAxisThickness: 0,
  yAxisLabelWidth: AXIS_LABEL_WIDTH,
  yAxisTextStyle: { color: colors.secondary, fontFamily: fonts.medium, fontSize: 11 },
} as const;

/** The width right of the value axis, for a chart in a full-width card. */
export function usePlotWidth(): number {
  return useWindowDimensions().width - CARD_INSET_WIDTH - AXIS_LABEL_WIDTH;
}

export function formatAxisLabels({ min, step }: ValueAxis): string[] {
  return Array.from({ length: AXIS_SECTION_COUNT + 1 }, (_, index) => String(min + index * step));
}
