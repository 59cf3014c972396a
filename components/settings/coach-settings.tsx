import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { useAction, useStore } from '@/hooks/use-store';
import { SPEEDS } from '@/lib/domain/settings';
import { updateSettings } from '@/lib/store/actions/settings';

import { CoachPreview } from './coach-preview';
import { GENDER_OPTIONS } from '@/components/profile/profile-options';

const SPEED_OPTIONS = SPEEDS.map((value) => ({ value, label: `${value}×` }));

export function CoachSettings(): ReactElement {
  const character = useStore((state) => state.settings.coachCharacter);
  const speed = useStore((state) => state.settings.speed);
  const update = useAction(updateSettings);

  return (
    <SettingsGroup title="Coach">
      <CoachPreview character={character} speed={speed} />
      <SettingsRow icon="account" title="Character">
        <SegmentedControl
          aria-label="Coach character"
          options={GENDER_OPTIONS}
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
