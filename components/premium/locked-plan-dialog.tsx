import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';

interface LockedPlanDialogProps {
  onRenew: () => void;
  onClose: () => void;
}

export function LockedPlanDialog({ onRenew, onClose }: LockedPlanDialogProps): ReactElement {
  const navigation = useNavigation();

  function handleSwitch(): void {
    onClose();
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  }

  return (
    <Dialog
      isOpen
      onClose={onClose}
      title="This plan needs Premium"
      message="Your Premium has ended, but your progress is safe. Renew to pick up where you left off, or switch to a free plan."
      actions={
        <>
          <Button label="Renew Premium" size="small" className="min-h-12" onPress={onRenew} />
          <Button
            label="Switch plan"
            variant="outlined"
            size="small"
            className="min-h-12"
            onPress={handleSwitch}
          />
          <Button label="Not now" variant="text" size="small" onPress={onClose} />
        </>
      }
    />
  );
}
