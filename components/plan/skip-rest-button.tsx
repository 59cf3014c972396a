import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useAction } from '@/hooks/use-store';
import { skipCurrentRestDay } from '@/lib/store/actions/plans';

export function SkipRestButton({ restDayIndex }: { restDayIndex: number }): ReactElement {
  const skipRestDay = useAction(skipCurrentRestDay);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button label="Skip rest day" variant="outlined" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Skip your rest day?"
        message="Muscles grow while you recover. Skip it only if you feel fresh."
        confirmLabel={`Unlock day ${restDayIndex + 1}`}
        cancelLabel="Keep resting"
        onConfirm={() => {
          setIsConfirming(false);
          skipRestDay();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
