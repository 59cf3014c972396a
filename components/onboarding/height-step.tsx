import type { ReactElement } from 'react';

import { HEIGHT_INCH_RANGE, type HeightInput } from '@/lib/domain/measurement-input';
import { HEIGHT_CM_RANGE, type Units } from '@/lib/domain/profile';
import { parseDraftHeight, setDraftHeight } from '@/lib/domain/profile-draft';
import { CM_PER_INCH, formatHeight, INCHES_PER_FOOT } from '@/lib/domain/units';

import { LargeNumberInput } from './large-number-input';
import { MeasurementLayout, type MeasurementStepProps } from './measurement-layout';
import { Ruler, type RulerScale } from './ruler';
import { StepFigure } from './step-figure';
import { StepLayout } from './step-layout';

const SCALES: Record<Units, RulerScale> = {
  metric: { ...HEIGHT_CM_RANGE, step: 1, ticksPerLabel: 10, formatLabel: String },
  imperial: {
    ...HEIGHT_INCH_RANGE,
    step: 1,
    ticksPerLabel: INCHES_PER_FOOT,
    formatLabel: (inches) => `${inches / INCHES_PER_FOOT} ft`,
  },
};

export function HeightStep(props: MeasurementStepProps): ReactElement {
  const { draft, onChange, error } = props;
  const isMetric = draft.units === 'metric';
  const height = parseDraftHeight(draft);
  const heightCm = height.isValid ? height.value : (draft.heightCm ?? HEIGHT_CM_RANGE.min);

  function renderInput(field: keyof HeightInput, label: string, unit: string): ReactElement {
    return (
      <LargeNumberInput
        key={field}
        aria-label={label}
        unit={unit}
        isNarrow={!isMetric}
        isInvalid={error !== undefined}
        value={draft.heightInput[field]}
        onChangeText={(text) =>
          onChange({ ...draft, heightInput: { ...draft.heightInput, [field]: text } })
        }
      />
    );
  }

  return (
    <StepLayout title="How tall are you?" subtitle="Slide the ruler, or tap the number to type.">
      <StepFigure
        character={draft.gender}
        cover="standing"
        scale={0.5 + (0.5 * heightCm) / HEIGHT_CM_RANGE.max}
      />
      <MeasurementLayout
        {...props}
        inputs={
          isMetric
            ? renderInput('centimetres', 'Height', 'cm')
            : [
                renderInput('feet', 'Height, feet', 'ft'),
                renderInput('inches', 'Height, inches', 'in'),
              ]
        }
        ruler={
          <Ruler
            key={draft.units}
            aria-label="Height ruler"
            scale={SCALES[draft.units]}
            value={isMetric ? heightCm : Math.round(heightCm / CM_PER_INCH)}
            valueText={formatHeight(heightCm, draft.units)}
            onChange={(value) =>
              onChange(setDraftHeight(draft, isMetric ? value : value * CM_PER_INCH))
            }
          />
        }
      />
    </StepLayout>
  );
}
