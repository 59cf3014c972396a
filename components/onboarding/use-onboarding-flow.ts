import { useEffect, useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import type { Gender } from '@/lib/domain/profile';
import {
  parseDraftHeight,
  parseDraftWeight,
  type ProfileDraft,
  setDraftHeight,
  setDraftWeight,
} from '@/lib/domain/profile-draft';
import { isHeightInputEmpty } from '@/lib/domain/measurement-input';

export const STEPS = [
  'welcome',
  'gender',
  'goal',
  'level',
  'focus',
  'limitations',
  'height',
  'weight',
  'plan',
] as const;

type Step = (typeof STEPS)[number];

/** Where each ruler starts. */
const TYPICAL_MEASUREMENTS: Record<Gender, { heightCm: number; weightKg: number }> = {
  male: { heightCm: 178, weightKg: 75 },
  female: { heightCm: 165, weightKg: 62 },
};

interface OnboardingFlow {
  stepIndex: number;
  /** The current step's validation message, once the user has tried to continue. */
  error?: string;
  goBack: () => void;
  goForward: () => void;
  omitMeasurement: () => void;
}

function findStepError(step: Step, draft: ProfileDraft): string | undefined {
  if (step !== 'height' && step !== 'weight') return undefined;
  const result = step === 'height' ? parseDraftHeight(draft) : parseDraftWeight(draft);
  return result.isValid ? undefined : result.error;
}

function prefillMeasurement(step: Step, draft: ProfileDraft): ProfileDraft {
  const { heightCm, weightKg } = TYPICAL_MEASUREMENTS[draft.gender];
  if (step === 'height' && isHeightInputEmpty(draft.heightInput, draft.units)) {
    return setDraftHeight(draft, heightCm);
  }
  return step === 'weight' && draft.weightText === '' ? setDraftWeight(draft, weightKg) : draft;
}

export function useOnboardingFlow(
  draft: ProfileDraft,
  setDraft: (draft: ProfileDraft) => void,
): OnboardingFlow {
  const [stepIndex, setStepIndex] = useState(0);
  const [showsError, setShowsError] = useState(false);
  const step = STEPS[stepIndex];
  const error = findStepError(step, draft);

  function showStep(nextIndex: number, nextDraft: ProfileDraft): void {
    Keyboard.dismiss();
    setDraft(prefillMeasurement(STEPS[nextIndex], nextDraft));
    setShowsError(false);
    setStepIndex(nextIndex);
  }

  function goBack(): void {
    showStep(stepIndex - 1, draft);
  }

  function goForward(): void {
    if (error) setShowsError(true);
    else showStep(stepIndex + 1, draft);
  }

  function omitMeasurement(): void {
    const clearMeasurement = step === 'height' ? setDraftHeight : setDraftWeight;
    showStep(stepIndex + 1, clearMeasurement(draft, null));
  }

  useEffect(() => {
    if (stepIndex === 0) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  });

  return { stepIndex, error: showsError ? error : undefined, goBack, goForward, omitMeasurement };
}
