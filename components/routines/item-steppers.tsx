import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ValueStepper } from '@/components/ui/value-stepper';
import { getAmount, replaceAmount, stepAmount } from '@/lib/domain/item-editing';
import { type PlanItem, ROUNDS_RANGE } from '@/lib/domain/plan';

interface ItemSteppersProps {
  exerciseName: string;
  item: PlanItem;
  onChange: (item: PlanItem) => void;
  onTypeAmount: () => void;
}

export function ItemSteppers({
  exerciseName,
  item,
  onChange,
  onTypeAmount,
}: ItemSteppersProps): ReactElement {
  const amount = getAmount(item);
  const lowerAmount = stepAmount(amount, -1);
  const higherAmount = stepAmount(amount, 1);
  const repsUnit = amount.value === 1 ? 'rep' : 'reps';
  const { rounds } = item;

  return (
    <View className="flex-row gap-1.5">
      <ValueStepper
        label={`${exerciseName} ${amount.unit}`}
        value={amount.value}
        unit={amount.unit === 'reps' ? repsUnit : 'sec'}
        onDecrease={lowerAmount && (() => onChange(replaceAmount(item, lowerAmount)))}
        onIncrease={higherAmount && (() => onChange(replaceAmount(item, higherAmount)))}
        onEdit={onTypeAmount}
      />
      <ValueStepper
        label={`${exerciseName} rounds`}
        value={rounds}
        unit={rounds === 1 ? 'round' : 'rounds'}
        onDecrease={
          rounds > ROUNDS_RANGE.min ? () => onChange({ ...item, rounds: rounds - 1 }) : undefined
        }
        onIncrease={
          rounds < ROUNDS_RANGE.max ? () => onChange({ ...item, rounds: rounds + 1 }) : undefined
        }
      />
    </View>
  );
}
