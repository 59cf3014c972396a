import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { UNITS_OPTIONS } from '@/components/profile/profile-options';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { setDraftUnits } from '@/lib/domain/profile-draft';

import type { StepProps } from './step-layout';

export interface MeasurementStepProps extends StepProps {
  /** Defined once the user has tried to continue with an invalid value. */
  error?: string;
  /** Continues without this measurement. */
  onOmit: () => void;
}

interface MeasurementLayoutProps extends MeasurementStepProps {
  inputs: ReactNode;
  ruler: ReactNode;
  children?: ReactNode;
}

export function MeasurementLayout({
  draft,
  onChange,
  error,
  onOmit,
  inputs,
  ruler,
  children,
}: MeasurementLayoutProps): ReactElement {
  return (
    <>
      <View className="grow justify-center gap-4">
        <SegmentedControl
          aria-label="Units"
          className="w-52 self-center"
          options={UNITS_OPTIONS}
          value={draft.units}
          onChange={(units) => onChange(setDraftUnits(draft, units))}
        />
        <View className="items-center gap-2">
          {/* The padding balances the unit label, which keeps the number over the marker. */}
          <View className="flex-row gap-3 pl-8">{inputs}</View>
          {error ? <FieldError message={error} /> : null}
        </View>
        {ruler}
      </View>
      {children}
      <Button
        label="Prefer not to say"
        variant="text"
        size="small"
        className="-my-2"
        onPress={onOmit}
      />
    </>
  );
}
