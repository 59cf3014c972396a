import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldError } from '@/components/ui/field-error';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { TextField } from '@/components/ui/text-field';
import type { HeightInput } from '@/lib/domain/measurement-input';
import { getDraftErrors, type ProfileDraft, setDraftUnits } from '@/lib/domain/profile-draft';
import { getWeightUnit } from '@/lib/domain/units';

import { UNITS_OPTIONS } from './profile-options';

interface MeasurementFieldsProps {
  draft: ProfileDraft;
  onChange: (draft: ProfileDraft) => void;
  showsErrors: boolean;
}

export function MeasurementFields({
  draft,
  onChange,
  showsErrors,
}: MeasurementFieldsProps): ReactElement {
  const errors = showsErrors ? getDraftErrors(draft) : {};

  function renderHeightField(field: keyof HeightInput, label: string, unit: string): ReactElement {
    return (
      <TextField
        label={label}
        suffix={unit}
        inputMode="decimal"
        maxLength={6}
        className="flex-1"
        isInvalid={errors.height !== undefined}
        value={draft.heightInput[field]}
        onChangeText={(text) =>
          onChange({ ...draft, heightInput: { ...draft.heightInput, [field]: text } })
        }
      />
    );
  }

  return (
    <>
      <SegmentedControl
        aria-label="Units"
        options={UNITS_OPTIONS}
        value={draft.units}
        onChange={(units) => onChange(setDraftUnits(draft, units))}
      />
      <View className="gap-1.5">
        {draft.units === 'metric' ? (
          <View className="flex-row">{renderHeightField('centimetres', 'Height', 'cm')}</View>
        ) : (
          <View className="flex-row items-end gap-3">
            {renderHeightField('feet', 'Height, feet', 'ft')}
            {renderHeightField('inches', 'Height, inches', 'in')}
          </View>
        )}
        {errors.height ? <FieldError message={errors.height} /> : null}
      </View>
      <TextField
        label="Weight"
        suffix={getWeightUnit(draft.units)}
        inputMode="decimal"
        maxLength={6}
        error={errors.weight}
        value={draft.weightText}
        onChangeText={(weightText) => onChange({ ...draft, weightText })}
      />
    </>
  );
}
