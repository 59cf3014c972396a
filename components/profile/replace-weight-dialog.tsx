import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import type { Units } from '@/lib/domain/profile';
import { formatWeight } from '@/lib/domain/units';

interface ReplaceWeightDialogProps {
  storedKg: number;
  enteredKg: number;
  units: Units;
  /** Receives the weight that today should have. */
  onChoose: (weightKg: number) => void;
  onClose: () => void;
}

export function ReplaceWeightDialog({
  storedKg,
  enteredKg,
  units,
  onChoose,
  onClose,
}: ReplaceWeightDialogProps): ReactElement {
  return (
    <Dialog
      isOpen
      title="Replace today’s weight?"
      message={`You already logged ${formatWeight(storedKg, units)} today.`}
      onClose={onClose}
      actions={
        <>
          <Button
            label={`Replace with ${formatWeight(enteredKg, units)}`}
            size="medium"
            onPress={() => onChoose(enteredKg)}
          />
          <Button
            label={`Keep ${formatWeight(storedKg, units)}`}
            variant="outlined"
            size="medium"
            onPress={() => onChoose(storedKg)}
          />
        </>
      }
    />
  );
}
