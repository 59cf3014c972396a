import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { useAction } from '@/hooks/use-store';
import { startGeneratedPlan } from '@/lib/store/actions/plan-start';

interface LockedPlanDialogProps {
  onRenew: () => void;
  onClose: () => void;
}

/** Both steps share one Dialog, because iOS cannot present a modal while another is closing. */
export function LockedPlanDialog({ onRenew, onClose }: LockedPlanDialogProps): ReactElement {
  const navigation = useNavigation();
  const startFreePlan = useAction(startGeneratedPlan);
  const [isConfirmingSwitch, setIsConfirmingSwitch] = useState(false);

  function handleSwitch(): void {
    onClose();
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    startFreePlan();
  }

  if (isConfirmingSwitch) {
    return (
      <Dialog
        isOpen
        onClose={onClose}
        title="Switch to your free plan?"
        message="You’ll start day 1 of a plan built for your goal and level. Your current plan ends, and your workout history stays."
        actions={
          <>
            <Button label="Start free plan" size="medium" onPress={handleSwitch} />
            <Button label="Keep current plan" variant="outlined" size="medium" onPress={onClose} />
          </>
        }
      />
    );
  }
  return (
    <Dialog
      isOpen
      onClose={onClose}
      title="This plan needs Premium"
      message="Your Premium has ended, but your progress is safe. Renew to pick up where you left off, or switch to a free plan."
      actions={
        <>
          <Button label="Renew Premium" size="medium" onPress={onRenew} />
          <Button
            label="Switch plan"
            variant="outlined"
            size="medium"
            onPress={() => setIsConfirmingSwitch(true)}
          />
          <Button label="Not now" variant="text" size="medium" onPress={onClose} />
        </>
      }
    />
  );
}
