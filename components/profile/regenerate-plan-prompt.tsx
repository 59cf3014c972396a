import { Button } from '@/components/ui/button';
import type { DialogPrompt } from '@/components/ui/dialog';

interface RegeneratePlanPromptOptions {
  currentDay: number;
  hasAddedLimitations: boolean;
  onChoose: (regeneratesPlan: boolean) => void;
}

export function createRegeneratePlanPrompt({
  currentDay,
  hasAddedLimitations,
  onChoose,
}: RegeneratePlanPromptOptions): DialogPrompt {
  const sentences = [
    currentDay > 1 && `You’re on day ${currentDay}.`,
    'A new plan follows your new answers and starts at day 1. Your history stays.',
    hasAddedLimitations && 'If you keep your plan, we’ll swap out the moves you want to avoid.',
  ];

  return {
    title: 'Build a new plan?',
    message: sentences.filter(Boolean).join(' '),
    actions: (
      <>
        <Button label="Build a new plan" size="medium" onPress={() => onChoose(true)} />
        <Button
          label="Keep my plan"
          variant="outlined"
          size="medium"
          onPress={() => onChoose(false)}
        />
      </>
    ),
  };
}
