import type { ReactElement } from 'react';

import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { Stepper } from '@/components/ui/stepper';
import { SwitchRow } from '@/components/ui/switch-row';
import { useAction, useStore } from '@/hooks/use-store';
import { REST_SEC_RANGE } from '@/lib/domain/settings';
import { updateSettings } from '@/lib/store/actions/settings';

import { DefaultRoundsRow } from './default-rounds-row';

const REST_STEP_SEC = 5;

const SWITCHES = [
  {
    key: 'warmUpEnabled',
    icon: 'run',
    title: 'Warm-up',
    description: '2–3 minutes before plan days',
  },
  {
    key: 'coolDownEnabled',
    icon: 'yoga',
    title: 'Cool-down',
    description: 'A short stretch after plan days',
  },
  {
    key: 'handsFreeEnabled',
    icon: 'hand-back-right-off',
    title: 'Hands-free reps',
    description: 'The coach counts and moves on',
  },
  {
    key: 'soundEnabled',
    icon: 'volume-high',
    title: 'Sound',
    description: 'Tones play over your music',
  },
  {
    key: 'hapticsEnabled',
    icon: 'vibrate',
    title: 'Haptics',
    description: 'Vibrate on taps and countdowns',
  },
] as const;

export function WorkoutSettings(): ReactElement {
  const settings = useStore((state) => state.settings);
  const update = useAction(updateSettings);

  return (
    <SettingsGroup title="Workouts">
      <DefaultRoundsRow />
      <SettingsRow icon="timer-sand" title="Rest between sets">
        <Stepper
          label="rest"
          value={settings.restSec}
          {...REST_SEC_RANGE}
          step={REST_STEP_SEC}
          formatValue={(restSec) => `${restSec} s`}
          onChange={(restSec) => update({ restSec })}
        />
      </SettingsRow>
      {SWITCHES.map(({ key, ...rowProps }) => (
        <SwitchRow
          key={key}
          {...rowProps}
          value={settings[key]}
          onChange={(value) => update({ [key]: value })}
        />
      ))}
    </SettingsGroup>
  );
}
