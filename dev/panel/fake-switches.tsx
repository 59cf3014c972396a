import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { HEALTH_MODES } from '@/test/health.fake';

import { AD_MODES } from '../ad-slot.fake';
import { BILLING_MODES } from '../billing.fake';
import type { DevControls } from '../dev-controls';
import { saveFakeModes } from '../fake-modes';
import { NOTIFIER_MODES } from '../notifier.fake';

interface FakeSwitchesProps {
  controls: DevControls;
  /** Called before an event is simulated, so that the panel does not cover its effect. */
  onClose: () => void;
}

export function FakeSwitches({ controls, onClose }: FakeSwitchesProps): ReactElement {
  const { billing, notifier, healthSync, adSlot } = controls.services;
  const saveModes = (): void => void saveFakeModes(controls.services);
  const schedule = notifier.scheduledReminders.map(({ day, time }) => `day ${day} at ${time}`);

  const events = {
    Relaunch: () => controls.advanceDays(0),
    'Approve purchase': () => billing.grantProduct('yearly'),
    'End purchase': () => billing.revokeProduct(),
    'Tap reminder': () => notifier.tapReminder(),
    'Health rationale': () => healthSync.requestRationale(),
  };

  return (
    <>
      <ModeChips title="Billing" modes={BILLING_MODES} fake={billing} onChange={saveModes} />
      <ModeChips title="Notifier" modes={NOTIFIER_MODES} fake={notifier} onChange={saveModes} />
      <Text variant="caption">Scheduled: {schedule.join(', ') || 'nothing'}</Text>
      <ModeChips title="Health" modes={HEALTH_MODES} fake={healthSync} onChange={saveModes} />
      <Text variant="caption">Records written since launch: {healthSync.records.size}</Text>
      <ModeChips title="Ads" modes={AD_MODES} fake={adSlot} onChange={saveModes} />
      <Text variant="overline">Simulate</Text>
      <View style={styles.buttons}>
        {Object.entries(events).map(([label, simulateEvent]) => (
          <Button
            key={label}
            label={label}
            variant="tinted"
            size="small"
            onPress={() => {
              onClose();
              void simulateEvent();
            }}
          />
        ))}
      </View>
    </>
  );
}

interface ModeChipsProps<Mode extends string> {
  title: string;
  modes: readonly Mode[];
  fake: { mode: Mode };
  onChange: () => void;
}

function ModeChips<Mode extends string>({
  title,
  modes,
  fake,
  onChange,
}: ModeChipsProps<Mode>): ReactElement {
  const [selectedMode, setSelectedMode] = useState(fake.mode);

  function selectMode(mode: Mode): void {
    Object.assign(fake, { mode });
    setSelectedMode(mode);
    onChange();
  }

  return (
    <View>
      <Text variant="overline">{title}</Text>
      <View style={styles.chips}>
        {modes.map((mode) => (
          <Chip
            key={mode}
            role="radio"
            label={mode}
            aria-label={`${title}: ${mode}`}
            isSelected={mode === selectedMode}
            onPress={() => selectMode(mode)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
