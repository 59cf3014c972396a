import type { ReactElement } from 'react';

import {
  GOAL_DETAILS,
  LEVEL_DETAILS,
  LIMITATION_DETAILS,
} from '@/components/profile/profile-options';
import { OptionCard } from '@/components/ui/option-card';
import { GOAL_LABELS, LEVEL_LABELS, LIMITATION_LABELS } from '@/constants/labels';
import { levelColors } from '@/constants/theme';
import { LEVELS, STRAIN_TAGS } from '@/lib/domain/exercise';
import { GOALS } from '@/lib/domain/profile';

import { StepFigure } from './step-figure';
import { StepLayout, type StepProps } from './step-layout';
import { toggleMember } from '@/lib/domain/toggle-member';

const GOAL_COVERS = { loseWeight: 'abs', buildMuscle: 'arms', gainStrength: 'legs' } as const;
const LEVEL_COVERS = {
  beginner: 'standing',
  intermediate: 'shoulders',
  advanced: 'fullBody',
} as const;

export function GoalStep({ draft, onChange }: StepProps): ReactElement {
  return (
    <StepLayout title="What’s your goal?" subtitle="It decides the kind of sets you’ll do.">
      <StepFigure character={draft.gender} cover={GOAL_COVERS[draft.goal]} />
      {GOALS.map((goal) => (
        <OptionCard
          key={goal}
          title={GOAL_LABELS[goal]}
          {...GOAL_DETAILS[goal]}
          className="max-h-[120px] grow"
          isSelected={draft.goal === goal}
          onPress={() => onChange({ ...draft, goal })}
        />
      ))}
    </StepLayout>
  );
}

export function LevelStep({ draft, onChange }: StepProps): ReactElement {
  return (
    <StepLayout title="What’s your level?" subtitle="If in doubt, go lower. It builds daily.">
      <StepFigure character={draft.gender} cover={LEVEL_COVERS[draft.level]} />
      {LEVELS.map((level) => (
        <OptionCard
          key={level}
          title={LEVEL_LABELS[level]}
          {...LEVEL_DETAILS[level]}
          iconColor={levelColors[level]}
          className="max-h-[120px] grow"
          isSelected={draft.level === level}
          onPress={() => onChange({ ...draft, level })}
        />
      ))}
    </StepLayout>
  );
}

export function LimitationsStep({ draft, onChange }: StepProps): ReactElement {
  return (
    <StepLayout title="Anything to avoid?" subtitle="Optional. We’ll leave these moves out.">
      <StepFigure character={draft.gender} cover="rest" />
      {STRAIN_TAGS.map((tag) => (
        <OptionCard
          key={tag}
          role="checkbox"
          title={LIMITATION_LABELS[tag]}
          {...LIMITATION_DETAILS[tag]}
          isSelected={draft.limitations.includes(tag)}
          onPress={() =>
            onChange({ ...draft, limitations: toggleMember(STRAIN_TAGS, draft.limitations, tag) })
          }
        />
      ))}
    </StepLayout>
  );
}
