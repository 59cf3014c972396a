import { useState } from 'react';

import { useStore } from '@/hooks/use-store';
import { DEFAULT_PROFILE_ANSWERS } from '@/lib/domain/profile';
import {
  createProfileDraft,
  createSubmission,
  type ProfileDraft,
  type ProfileSubmission,
} from '@/lib/domain/profile-draft';

interface ProfileForm {
  initialDraft: ProfileDraft;
  draft: ProfileDraft;
  setDraft: (draft: ProfileDraft) => void;
  submission: ProfileSubmission;
  /** Defined when saving would replace today's WeightEntry, which needs a confirmation. */
  weightConflict?: { storedKg: number; enteredKg: number };
}

/** A draft prefilled with the stored Profile and the latest weight, where they exist. */
export function useProfileForm(): ProfileForm {
  const profile = useStore((state) => state.profile);
  const latestEntry = useStore((state) => state.weightEntries.at(-1));
  const storedKg = useStore(
    ({ weightEntries, today }) => weightEntries.find(({ date }) => date === today)?.kg,
  );
  const [initialDraft] = useState(() =>
    createProfileDraft(profile ?? DEFAULT_PROFILE_ANSWERS, latestEntry?.kg ?? null),
  );
  const [draft, setDraft] = useState(initialDraft);

  const submission = createSubmission(draft);
  const enteredKg = submission.weightKg;
  const hasConflict = storedKg !== undefined && enteredKg !== null && enteredKg !== storedKg;
  const weightConflict = hasConflict ? { storedKg, enteredKg } : undefined;

  return { initialDraft, draft, setDraft, submission, weightConflict };
}
