import { Button } from '@/components/ui/button';
import type { DialogPrompt } from '@/components/ui/dialog';
import type { Units } from '@/lib/domain/profile';
import { formatWeight } from '@/lib/domain/units';

interface ReplaceWeightPromptOptions {
  storedKg: number;
  enteredKg: number;
  units: Units;
  /** Receives the weight that today should have. */
  onChoose: (weightKg: number) => void;
}

export function createReplaceWeightPrompt({
  storedKg,
  enteredKg,
  units,
  onChoose,
}: ReplaceWeightPromptOptions): DialogPrompt {
  return {
    title: 'Replace today’s weight?',
    message: `You already logged ${formatWeight(storedKg, units)} today.`,
    actions: (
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
    ),
  };
}
