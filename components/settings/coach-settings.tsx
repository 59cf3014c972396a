import type { ReactElement } from 'react';

import { CoachView } from '@/components/coach/coach-view';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { GENDER_LABELS } from '@/constants/labels';
import { useAction, useStore } from '@/hooks/use-store';
import { GENDERS } from '@/lib/domain/profile';
import { SPEEDS } from '@/lib/domain/settings';
import { updateSettings } from '@/lib/store/actions/settings';

const CHARACTER_OPTIONS = GENDERS.map((value) => ({ value, label: GENDER_LABELS[value] }));
const SPEED_OPTIONS = SPEEDS.map((value) => ({ value, label: `${value}×` }));

export function CoachSettings(): ReactElement {
  const character = useStore((state) => state.settings.coachCharacter);
  const speed = useStore((state) => state.settings.speed);
  const update = useAction(updateSettings);

  return (
    <SettingsGroup title="Coach">
      <CoachView
        animationKey="lateral-raise"
        character={character}
        speed={speed}
        accessibilityLabel={`Preview of the ${character} coach`}
        className="my-2 h-52"
      />
      <SettingsRow icon="account" title="Character">
        <SegmentedControl
          aria-label="Coach character"
          options={CHARACTER_OPTIONS}
          value={character}
          onChange={(coachCharacter) => update({ coachCharacter })}
        />
      </SettingsRow>
      <SettingsRow icon="speedometer" title="Speed" description="The coach’s tempo and timed sets">
        <SegmentedControl
          aria-label="Speed"
          options={SPEED_OPTIONS}
          value={speed}
          onChange={(nextSpeed) => update({ speed: nextSpeed })}
        />
      </SettingsRow>
    </SettingsGroup>
  );
}
