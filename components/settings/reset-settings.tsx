import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { showToast } from '@/components/ui/toast';
import { useActivePlan } from '@/hooks/use-active-plan';
import { useAction } from '@/hooks/use-store';
import { deleteAllData } from '@/lib/store/actions/lifecycle';
import { resetPlan } from '@/lib/store/actions/plan-start';

export function ResetSettings(): ReactElement {
  const activePlan = useActivePlan();
  const reset = useAction(resetPlan);
  const deleteData = useAction(deleteAllData);
  const [openDialog, setOpenDialog] = useState<'resetPlan' | 'deleteData' | null>(null);

  function handleReset(): void {
    setOpenDialog(null);
    reset();
    showToast('Your plan is back at day 1');
  }

  async function handleDelete(): Promise<void> {
    setOpenDialog(null);
    try {
      await deleteData();
    } catch {
      showToast('Nothing was deleted. Please try again.', { tone: 'error' });
    }
  }

  return (
    <>
      <SettingsGroup title="Start over">
        {activePlan && (
          <SettingsRow
            isDestructive
            icon="restart"
            title="Reset plan"
            onPress={() => setOpenDialog('resetPlan')}
          />
        )}
        <SettingsRow
          isDestructive
          icon="trash-can"
          title="Delete all data"
          onPress={() => setOpenDialog('deleteData')}
        />
      </SettingsGroup>
      <ConfirmDialog
        isDestructive
        isOpen={openDialog === 'resetPlan'}
        title="Reset your plan?"
        message="Your plan is rebuilt from day 1, without your edits. Your workout history stays."
        confirmLabel="Reset to day 1"
        onConfirm={handleReset}
        onCancel={() => setOpenDialog(null)}
      />
      <ConfirmDialog
        isDestructive
        isOpen={openDialog === 'deleteData'}
        title="Delete all data?"
        message={
          'Your profile, plans, routines, workouts, weights and reminders will be erased from this phone. This can’t be undone.\n\nStore subscriptions and workouts already in your health app remain.'
        }
        confirmLabel="Delete everything"
        onConfirm={() => void handleDelete()}
        onCancel={() => setOpenDialog(null)}
      />
    </>
  );
}
