import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { showToast } from '@/components/ui/toast';
import { useActivePlan } from '@/hooks/use-active-plan';
import { usePremiumAccess } from '@/hooks/use-premium-access';
import { useAction } from '@/hooks/use-store';
import { isTemplateLocked } from '@/lib/domain/access';
import type { PlanTemplate } from '@/lib/domain/plan';
import { startTemplatePlan } from '@/lib/store/actions/plan-start';

/** Starts a stock plan, asking first when that abandons the active one. */
export function PlanSwitchButton({ template }: { template: PlanTemplate }): ReactElement {
  const navigation = useNavigation();
  const activePlan = useActivePlan();
  const { isPremium, requirePremium } = usePremiumAccess();
  const startPlan = useAction(startTemplatePlan);
  const [isConfirming, setIsConfirming] = useState(false);
  const isLocked = isTemplateLocked(template, isPremium);
  const isRestart = activePlan?.templateId === template.id;

  function switchPlan(): void {
    setIsConfirming(false);
    startPlan(template.id);
    navigation.reset({ routes: [{ name: 'Tabs' }] });
    showToast(`${template.title} is your plan now`);
  }

  const requestSwitch = activePlan ? () => setIsConfirming(true) : switchPlan;

  return (
    <>
      <Button
        label={isRestart ? 'Restart this plan' : 'Start this plan'}
        icon={isLocked ? 'lock' : undefined}
        onPress={isLocked ? () => requirePremium(requestSwitch) : requestSwitch}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={`${isRestart ? 'Restart' : 'Start'} ${template.title}?`}
        message={`You’ll leave your current plan at day ${activePlan?.currentDay} and begin at day 1. Your workout history stays.`}
        confirmLabel={isRestart ? 'Restart plan' : 'Switch plan'}
        onConfirm={switchPlan}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
