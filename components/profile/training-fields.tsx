import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { GOAL_LABELS, LEVEL_LABELS, LIMITATION_LABELS } from '@/constants/labels';
import { levelColors } from '@/constants/theme';
import { LEVELS, STRAIN_TAGS } from '@/lib/domain/exercise';
import { GOALS } from '@/lib/domain/profile';
import type { ProfileDraft } from '@/lib/domain/profile-draft';

import { FocusAreaChips } from './focus-area-chips';
import { GENDER_OPTIONS, GOAL_DETAILS } from './profile-options';
import { toggleMember } from '@/lib/domain/toggle-member';

interface TrainingFieldsProps {
  draft: ProfileDraft;
  onChange: (draft: ProfileDraft) => void;
}

/** The answers that a plan is generated from, in the compact form of Edit profile. */
export function TrainingFields({ draft, onChange }: TrainingFieldsProps): ReactElement {
  return (
    <>
      <Card title="Training">
        <Text variant="overline">Gender</Text>
        <SegmentedControl
          aria-label="Gender"
          className="-mt-1"
          options={GENDER_OPTIONS}
          value={draft.gender}
          onChange={(gender) => onChange({ ...draft, gender })}
        />
        <Text variant="overline">Goal</Text>
        <View role="radiogroup" aria-label="Goal" className="-mt-2 flex-row flex-wrap gap-x-2">
          {GOALS.map((goal) => (
            <Chip
              key={goal}
              role="radio"
              label={GOAL_LABELS[goal]}
              icon={GOAL_DETAILS[goal].icon}
              isSelected={draft.goal === goal}
              onPress={() => onChange({ ...draft, goal })}
            />
          ))}
        </View>
        <Text variant="overline">Level</Text>
        <View role="radiogroup" aria-label="Level" className="-mt-2 flex-row flex-wrap gap-x-2">
          {LEVELS.map((level) => (
            <Chip
              key={level}
              role="radio"
              label={LEVEL_LABELS[level]}
              color={levelColors[level]}
              isSelected={draft.level === level}
              onPress={() => onChange({ ...draft, level })}
            />
          ))}
        </View>
        <Text variant="overline">Focus areas</Text>
        <FocusAreaChips
          className="-mt-2"
          focusAreas={draft.focusAreas}
          onChange={(focusAreas) => onChange({ ...draft, focusAreas })}
        />
      </Card>
      <Card title="Limitations">
        <Text variant="meta" className="-mt-2">
          Your plan, swaps and warm-ups leave out these moves.
        </Text>
        <View className="flex-row flex-wrap gap-x-2">
          {STRAIN_TAGS.map((tag) => (
            <Chip
              key={tag}
              label={LIMITATION_LABELS[tag]}
              isSelected={draft.limitations.includes(tag)}
              onPress={() =>
                onChange({
                  ...draft,
                  limitations: toggleMember(STRAIN_TAGS, draft.limitations, tag),
                })
              }
            />
          ))}
        </View>
      </Card>
    </>
  );
}
