import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { TextField } from '@/components/ui/text-field';
import type { Exercise } from '@/lib/domain/exercise';
import {
  type Amount,
  AMOUNT_RANGES,
  getDefaultAmount,
  parseAmount,
} from '@/lib/domain/item-editing';

const UNIT_LABELS = { reps: 'Reps', seconds: 'Seconds' } as const;

const UNIT_OPTIONS = [
  { value: 'reps', label: 'Count reps' },
  { value: 'seconds', label: 'Use a timer' },
] as const;

interface AmountDialogProps {
  exercise: Exercise;
  amount: Amount;
  onChange: (amount: Amount) => void;
  onClose: () => void;
}

export function AmountDialog({
  exercise,
  amount,
  onChange,
  onClose,
}: AmountDialogProps): ReactElement {
  const [unit, setUnit] = useState(amount.unit);
  const [textByUnit, setTextByUnit] = useState({
    reps: String(getDefaultAmount(exercise, 'reps').value),
    seconds: String(getDefaultAmount(exercise, 'seconds').value),
    [amount.unit]: String(amount.value),
  });
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const parsedAmount = parseAmount(textByUnit[unit], unit);
  const { min, max } = AMOUNT_RANGES[unit];

  function submit(): void {
    setHasSubmitted(true);
    if (!parsedAmount) return;
    onChange(parsedAmount);
    onClose();
  }

  return (
    <Dialog
      isOpen
      title={exercise.name}
      onClose={onClose}
      actions={
        // One row leaves room for the field above the keyboard on a small phone.
        <View className="flex-row gap-2">
          <Button
            label="Cancel"
            variant="outlined"
            size="medium"
            className="flex-1"
            onPress={onClose}
          />
          <Button label="Done" size="medium" className="flex-1" onPress={submit} />
        </View>
      }
    >
      {/* A timed exercise, such as a hold, has no repetition to count. */}
      {exercise.mode === 'reps' && (
        <SegmentedControl
          aria-label="Reps or seconds"
          options={UNIT_OPTIONS}
          value={unit}
          onChange={setUnit}
        />
      )}
      <TextField
        label={exercise.isUnilateral ? `${UNIT_LABELS[unit]} each side` : UNIT_LABELS[unit]}
        keyboardType="number-pad"
        autoFocus
        selectTextOnFocus
        value={textByUnit[unit]}
        onChangeText={(text) => setTextByUnit({ ...textByUnit, [unit]: text })}
        onSubmitEditing={submit}
        error={hasSubmitted && !parsedAmount ? `Enter a whole number from ${min} to ${max}` : null}
      />
    </Dialog>
  );
}
