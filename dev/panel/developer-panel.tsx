import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { applyOpacity, colors } from '@/constants/theme';

import type { DevControls } from '../dev-controls';
import type { SampleName } from '../sample-data';
import { FakeSwitches } from './fake-switches';

const DAY_STEPS = [1, 7, 30];

const SAMPLES: { name: SampleName; label: string }[] = [
  { name: 'freshInstall', label: 'Fresh install' },
  { name: 'newUser', label: 'Day 1' },
  { name: 'restDay', label: 'Rest day' },
  { name: 'typical', label: 'Day 14' },
  { name: 'lastDay', label: 'Day 30' },
  { name: 'tenYears', label: 'Ten years' },
];

export function DeveloperPanel({ controls }: { controls: DevControls }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = (): void => setIsOpen(false);
  const { clock } = controls.services;

  function renderButton(label: string, runControl: () => Promise<void>): ReactElement {
    function handlePress(): void {
      closePanel();
      void runControl();
    }
    return <Button key={label} label={label} variant="tinted" size="small" onPress={handlePress} />;
  }

  if (!isOpen) {
    return (
      <Pressable aria-label="Developer panel" onPress={() => setIsOpen(true)} style={styles.handle}>
        <Icon name="chevron-left" size={14} color={colors.secondary} />
      </Pressable>
    );
  }
  return (
    <SafeAreaProvider style={StyleSheet.absoluteFill}>
      <Dialog
        isOpen
        title="Developer panel"
        onClose={closePanel}
        actions={<Button label="Close" variant="outlined" size="small" onPress={closePanel} />}
      >
        <Text variant="overline">Date: {clock.getLocalDate()}</Text>
        <View style={styles.buttons}>
          {DAY_STEPS.map((dayCount) =>
            renderButton(`+${dayCount} d`, () => controls.advanceDays(dayCount)),
          )}
          {renderButton('Today', () => controls.advanceDays(-clock.dayOffset))}
        </View>
        <Text variant="overline">Replace all data with</Text>
        <View style={styles.buttons}>
          {SAMPLES.map(({ name, label }) => renderButton(label, () => controls.loadSample(name)))}
        </View>
        <FakeSwitches controls={controls} onClose={closePanel} />
      </Dialog>
    </SafeAreaProvider>
  );
}

// Tailwind does not scan dev/, so that no development class reaches the production bundle.
const styles = StyleSheet.create({
  // Narrower than the screen margin, so that it covers no control.
  handle: {
    position: 'absolute',
    right: 0,
    top: '42%',
    width: 14,
    height: 56,
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: applyOpacity(colors.track, 0.7),
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
