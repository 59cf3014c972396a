import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SettingsRow } from '@/components/ui/settings-row';
import { showToast } from '@/components/ui/toast';
import { formatCount } from '@/constants/labels';
import { useActivePlan } from '@/hooks/use-active-plan';
import { useAction, useStore } from '@/hooks/use-store';
import { type Plan, ROUNDS_RANGE } from '@/lib/domain/plan';
import { applyDefaultRounds } from '@/lib/store/actions/plans';
import { updateSettings } from '@/lib/store/actions/settings';

const ROUNDS_OPTIONS = Array.from({ length: ROUNDS_RANGE.max }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

/** Counts the remaining unedited training days whose round count differs from `rounds`. */
function countAffectedDays(plan: Plan, rounds: number): number {
  return plan.days
    .slice(plan.currentDay - 1)
    .filter((day) => !day.rest && !day.originalItems)
    .filter((day) => Math.max(...day.items.map((item) => item.rounds)) !== rounds).length;
}

export function DefaultRoundsRow(): ReactElement {
  const rounds = useStore((state) => state.settings.defaultRounds);
  const activePlan = useActivePlan();
  const update = useAction(updateSettings);
  const applyToPlan = useAction(applyDefaultRounds);
  const [offeredDayCount, setOfferedDayCount] = useState(0);

  function handleChange(defaultRounds: number): void {
    update({ defaultRounds });
    setOfferedDayCount(activePlan ? countAffectedDays(activePlan, defaultRounds) : 0);
  }

  function handleConfirm(): void {
    applyToPlan();
    setOfferedDayCount(0);
    showToast('Plan updated');
  }

  return (
    <SettingsRow icon="repeat" title="Default rounds" description="For new plans and routines">
      <SegmentedControl
        aria-label="Default rounds"
        options={ROUNDS_OPTIONS}
        value={rounds}
        onChange={handleChange}
      />
      <ConfirmDialog
        isOpen={offeredDayCount > 0}
        title="Update your plan too?"
        message={`Use ${formatCount(rounds, 'round')} for your ${formatCount(offeredDayCount, 'remaining workout')}. Days you edited stay as they are.`}
        confirmLabel="Update my plan"
        cancelLabel="Only new plans"
        onConfirm={handleConfirm}
        onCancel={() => setOfferedDayCount(0)}
      />
    </SettingsRow>
  );
}
