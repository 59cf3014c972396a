import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { BMI_CATEGORY_LABELS } from '@/constants/labels';
import { colors } from '@/constants/theme';
import { BMI_THRESHOLDS, type BmiCategory, classifyBmi } from '@/lib/domain/bmi';

const SCALE = { min: 14, max: 36 } as const;

const CATEGORY_COLORS: Record<BmiCategory, string> = {
  underweight: colors.info,
  normal: colors.success,
  overweight: colors.warning,
  obese: colors.error,
};

const BANDS = [
  { category: 'underweight', span: BMI_THRESHOLDS.normal - SCALE.min },
  { category: 'normal', span: BMI_THRESHOLDS.overweight - BMI_THRESHOLDS.normal },
  { category: 'overweight', span: BMI_THRESHOLDS.obese - BMI_THRESHOLDS.overweight },
  { category: 'obese', span: SCALE.max - BMI_THRESHOLDS.obese },
] as const;

function getScaleOffset(bmi: number): `${number}%` {
  const fraction = (bmi - SCALE.min) / (SCALE.max - SCALE.min);
  // The limits keep the marker inside the bar.
  return `${Math.min(97, Math.max(3, fraction * 100))}%`;
}

/** The value, its category, and a marker on the four category bands. */
export function BmiGauge({ bmi }: { bmi: number }): ReactElement {
  const category = classifyBmi(bmi);
  const categoryLabel = BMI_CATEGORY_LABELS[category];

  return (
    <View accessible aria-label={`BMI ${bmi.toFixed(1)}, ${categoryLabel}`} className="gap-2">
      <View className="flex-row items-center justify-between">
        <View className="flex-row items-baseline gap-1.5">
          <Text variant="stat" isTabular>
            {bmi.toFixed(1)}
          </Text>
          <Text variant="meta">BMI</Text>
        </View>
        <View>
          <Tag label={categoryLabel} color={CATEGORY_COLORS[category]} />
        </View>
      </View>
      <View className="h-5 justify-center">
        <View className="h-2 flex-row gap-0.5">
          {BANDS.map((band) => (
            <View
              key={band.category}
              className="rounded-full"
              style={{ flex: band.span, backgroundColor: CATEGORY_COLORS[band.category] }}
            />
          ))}
        </View>
        <View
          className="absolute -ml-2.5 h-5 w-5 rounded-full border-[3px] border-card bg-foreground"
          style={{ left: getScaleOffset(bmi) }}
        />
      </View>
      <View className="-mt-1 h-4">
        {Object.values(BMI_THRESHOLDS).map((threshold) => (
          <Text
            key={threshold}
            variant="caption"
            className="absolute -ml-6 w-12 text-center"
            style={{ left: getScaleOffset(threshold) }}
          >
            {threshold}
          </Text>
        ))}
      </View>
    </View>
  );
}
