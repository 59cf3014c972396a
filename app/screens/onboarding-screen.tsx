import { type ReactElement, useState } from 'react';

import { FocusStep } from '@/components/onboarding/focus-step';
import { GenderStep } from '@/components/onboarding/gender-step';
import { HeightStep } from '@/components/onboarding/height-step';
import { GoalStep, LevelStep, LimitationsStep } from '@/components/onboarding/option-steps';
import { PlanStep } from '@/components/onboarding/plan-step';
import { StepHeader } from '@/components/onboarding/step-header';
import { STEPS, useOnboardingFlow } from '@/components/onboarding/use-onboarding-flow';
import { WeightStep } from '@/components/onboarding/weight-step';
import { WelcomeStep } from '@/components/onboarding/welcome-step';
import { createReplaceWeightPrompt } from '@/components/profile/replace-weight-prompt';
import { useProfileForm } from '@/components/profile/use-profile-form';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Dialog } from '@/components/ui/dialog';
import { Screen } from '@/components/ui/screen';
import { useAction, useStore } from '@/hooks/use-store';
import { completeOnboarding, findPlanToKeep, skipOnboarding } from '@/lib/store/actions/profile';

const STEP_COMPONENTS = {
  gender: GenderStep,
  goal: GoalStep,
  level: LevelStep,
  focus: FocusStep,
  limitations: LimitationsStep,
  height: HeightStep,
  weight: WeightStep,
  plan: PlanStep,
};

export function OnboardingScreen(): ReactElement {
  const { draft, setDraft, submission, weightConflict } = useProfileForm();
  const flow = useOnboardingFlow(draft, setDraft);
  const hasProfile = useStore((state) => state.profile !== null);
  const keepsPlan = useStore((state) => findPlanToKeep(state) !== undefined);
  const complete = useAction(completeOnboarding);
  const skip = useAction(skipOnboarding);
  const [openDialog, setOpenDialog] = useState<'skip' | 'replaceWeight' | null>(null);

  const step = STEPS[flow.stepIndex];
  if (step === 'welcome') {
    return (
      <WelcomeStep character={draft.gender} onStart={flow.goForward} onSkip={() => skip(draft)} />
    );
  }

  const StepComponent = STEP_COMPONENTS[step];
  const isLastStep = step === 'plan';

  return (
    <Screen
      isScrollable={false}
      footerClassName="border-t-0 px-5"
      header={
        <StepHeader
          stepNumber={flow.stepIndex}
          stepCount={STEPS.length - 1}
          onBack={flow.goBack}
          onSkip={isLastStep ? undefined : () => setOpenDialog('skip')}
        />
      }
      footer={
        isLastStep ? (
          <Button
            label={keepsPlan ? 'Back to my plan' : 'Start my plan'}
            haptic="success"
            onPress={() => (weightConflict ? setOpenDialog('replaceWeight') : complete(submission))}
          />
        ) : (
          <Button label="Continue" haptic="selection" onPress={flow.goForward} />
        )
      }
    >
      <StepComponent
        draft={draft}
        onChange={setDraft}
        error={flow.error}
        onOmit={flow.omitMeasurement}
      />
      <ConfirmDialog
        isOpen={openDialog === 'skip'}
        title="Skip all the questions?"
        message={
          hasProfile || keepsPlan
            ? 'Your answers here won’t be saved. You can edit your profile in Settings.'
            : 'You’ll start with a beginner full-body plan. You can finish your profile later.'
        }
        confirmLabel="Skip questions"
        cancelLabel="Keep going"
        onConfirm={() => skip(draft)}
        onCancel={() => setOpenDialog(null)}
      />
      {openDialog === 'replaceWeight' && weightConflict && (
        <Dialog
          isOpen
          {...createReplaceWeightPrompt({
            ...weightConflict,
            units: draft.units,
            onChoose: (weightKg) => complete({ ...submission, weightKg }),
          })}
          onClose={() => setOpenDialog(null)}
        />
      )}
    </Screen>
  );
}
