import type { ReactElement } from 'react';

import { BmiGauge } from '@/components/profile/bmi-gauge';
import { Card } from '@/components/ui/card';
import { calculateBmi } from '@/lib/domain/bmi';
import { getWeightRange } from '@/lib/domain/measurement-input';
import type { Units } from '@/lib/domain/profile';
import { parseDraftHeight, parseDraftWeight, setDraftWeight } from '@/lib/domain/profile-draft';
import {
  convertWeightFromKg,
  convertWeightToKg,
  formatWeight,
  getWeightUnit,
} from '@/lib/domain/units';
import { WEIGHT_KG_RANGE } from '@/lib/domain/weight-entry';

import { LargeNumberInput } from './large-number-input';
import { MeasurementLayout, type MeasurementStepProps } from './measurement-layout';
import { Ruler, type RulerScale } from './ruler';
import { StepLayout } from './step-layout';

const SCALES: Record<Units, RulerScale> = {
  metric: { ...getWeightRange('metric'), step: 0.5, ticksPerLabel: 10, formatLabel: String },
  imperial: { ...getWeightRange('imperial'), step: 1, ticksPerLabel: 10, formatLabel: String },
};

export function WeightStep(props: MeasurementStepProps): ReactElement {
  const { draft, onChange, error } = props;
  const { units } = draft;
  const height = parseDraftHeight(draft);
  const weight = parseDraftWeight(draft);
  const weightKg = weight.isValid ? weight.value : (draft.weightKg ?? WEIGHT_KG_RANGE.min);

  return (
    <StepLayout title="And your weight?" subtitle="Used only for calories and BMI.">
      <MeasurementLayout
        {...props}
        inputs={
          <LargeNumberInput
            aria-label="Weight"
            unit={getWeightUnit(units)}
            isInvalid={error !== undefined}
            value={draft.weightText}
            onChangeText={(weightText) => onChange({ ...draft, weightText })}
          />
        }
        ruler={
          <Ruler
            key={units}
            aria-label="Weight ruler"
            scale={SCALES[units]}
            value={convertWeightFromKg(weightKg, units)}
            valueText={formatWeight(weightKg, units)}
            onChange={(value) => onChange(setDraftWeight(draft, convertWeightToKg(value, units)))}
          />
        }
      >
        {height.isValid && (
          // Kept in the layout while the weight is invalid, so that the field stays put during typing.
          <Card className={weight.isValid ? 'py-3' : 'py-3 opacity-40'}>
            <BmiGauge bmi={calculateBmi(weightKg, height.value)} />
          </Card>
        )}
      </MeasurementLayout>
    </StepLayout>
  );
}
