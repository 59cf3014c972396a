import type { ReactElement } from 'react';

import { OptionCard } from '@/components/ui/option-card';
import { SectionHeader } from '@/components/ui/section-header';
import { LEVEL_LABELS } from '@/constants/labels';
import type { Level } from '@/lib/domain/exercise';
import { findNextLevel } from '@/lib/domain/plan-summary';

interface NextPlanOptionsProps {
  finishedLevel: Level;
  selectedLevel: Level;
  onSelect: (level: Level) => void;
}

export function NextPlanOptions({
  finishedLevel,
  selectedLevel,
  onSelect,
}: NextPlanOptionsProps): ReactElement {
  const nextLevel = findNextLevel(finishedLevel);

  return (
    <>
      <SectionHeader title="Your next 30 days" className="pt-2" />
      {nextLevel && (
        <OptionCard
          icon="trending-up"
          title={`Move up to ${LEVEL_LABELS[nextLevel]}`}
          description="Harder exercises, and one more in every workout."
          isSelected={selectedLevel === nextLevel}
          onPress={() => onSelect(nextLevel)}
        />
      )}
      <OptionCard
        icon="repeat"
        title={`Stay at ${LEVEL_LABELS[finishedLevel]}`}
        description="Build up again from day 1 with heavier dumbbells."
        isSelected={selectedLevel === finishedLevel}
        onPress={() => onSelect(finishedLevel)}
      />
    </>
  );
}
