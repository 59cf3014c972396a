import { type ReactElement, useState } from 'react';

import { MeasurementFields } from '@/components/profile/measurement-fields';
import { createRegeneratePlanPrompt } from '@/components/profile/regenerate-plan-prompt';
import { createReplaceWeightPrompt } from '@/components/profile/replace-weight-prompt';
import { TrainingFields } from '@/components/profile/training-fields';
import { useProfileForm } from '@/components/profile/use-profile-form';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Dialog, type DialogPrompt } from '@/components/ui/dialog';
import { DiscardDialog } from '@/components/ui/discard-dialog';
import { FieldError } from '@/components/ui/field-error';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { showToast } from '@/components/ui/toast';
import { useActivePlan } from '@/hooks/use-active-plan';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useAction } from '@/hooks/use-store';
import { createSubmission, getDraftErrors, haveSamePlanInputs } from '@/lib/domain/profile-draft';
import { saveProfile } from '@/lib/store/actions/profile';

import type { ScreenProps } from '../navigation/routes';

/** The question being asked before a save. `weightKg` carries the answer to the first one. */
type Confirmation = { kind: 'replaceWeight' } | { kind: 'regeneratePlan'; weightKg: number | null };

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const { initialDraft, draft, setDraft, submission, weightConflict } = useProfileForm();
  const activePlan = useActivePlan();
  const save = useAction(saveProfile);
  const [showsErrors, setShowsErrors] = useState(false);
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);

  const hasErrors = Object.values(getDraftErrors(draft)).some(Boolean);
  const guard = useDiscardGuard(
    hasErrors || JSON.stringify(submission) !== JSON.stringify(createSubmission(initialDraft)),
  );

  function saveAndLeave(weightKg: number | null, regeneratesPlan: boolean): void {
    setConfirmation(null);
    save({ ...submission, weightKg }, { regeneratesPlan });
    showToast(regeneratesPlan ? 'Your new plan is ready' : 'Profile saved');
    guard.leave();
  }

  function offerPlanOrSave(weightKg: number | null): void {
    if (haveSamePlanInputs(draft, initialDraft) || !activePlan) saveAndLeave(weightKg, false);
    else setConfirmation({ kind: 'regeneratePlan', weightKg });
  }

  function handleSave(): void {
    if (hasErrors) setShowsErrors(true);
    else if (weightConflict) setConfirmation({ kind: 'replaceWeight' });
    else offerPlanOrSave(submission.weightKg);
  }

  function createPrompt(): DialogPrompt | undefined {
    if (confirmation?.kind === 'replaceWeight' && weightConflict) {
      const { units } = draft;
      return createReplaceWeightPrompt({ ...weightConflict, units, onChoose: offerPlanOrSave });
    }
    if (confirmation?.kind === 'regeneratePlan' && activePlan) {
      return createRegeneratePlanPrompt({
        currentDay: activePlan.currentDay,
        hasAddedLimitations: draft.limitations.some(
          (tag) => !initialDraft.limitations.includes(tag),
        ),
        onChoose: (regeneratesPlan) => saveAndLeave(confirmation.weightKg, regeneratesPlan),
      });
    }
    return undefined;
  }

  const prompt = createPrompt();

  return (
    <Screen
      header={<ScreenHeader title="Edit profile" onBack={navigation.goBack} />}
      footer={
        <>
          {/* The field with the error may be scrolled out of view. */}
          {showsErrors && hasErrors && <FieldError message="Check your height and weight" />}
          <Button label="Save" onPress={handleSave} />
        </>
      }
    >
      <Card title="Body">
        <MeasurementFields draft={draft} onChange={setDraft} showsErrors={showsErrors} />
      </Card>
      <TrainingFields draft={draft} onChange={setDraft} />
      {prompt && <Dialog isOpen {...prompt} onClose={() => setConfirmation(null)} />}
      <DiscardDialog {...guard} />
    </Screen>
  );
}
