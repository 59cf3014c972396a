import type { Plan } from '@/lib/domain/plan';
import { findActivePlan } from '@/lib/domain/plan-progress';
import { applyLimitations } from '@/lib/domain/planning/limitations';
import { DEFAULT_PROFILE_ANSWERS, type Profile, type ProfileAnswers } from '@/lib/domain/profile';
import type { ProfileSubmission } from '@/lib/domain/profile-draft';

import type { StoreContext, StoreState } from '../store-context';
import { getExerciseConstraints } from './exercise-swaps';
import { buildGeneratedPlan, getPlansWithNewPlan } from './plan-start';
import { updateActivePlan } from './plans';
import { updateSettings } from './settings';
import { saveWeightEntry } from './weight-entries';

/**
 * The active plan that Onboarding keeps after a storage fault. An untouched plan with no
 * fault comes from an Onboarding that was interrupted before it wrote the Profile, and is replaced.
 */
export function findPlanToKeep({ plans, storageIssues }: StoreState): Plan | undefined {
  const activePlan = findActivePlan(plans);
  return storageIssues.length > 0 || activePlan?.completions.length ? activePlan : undefined;
}

function buildProfile(context: StoreContext, answers: ProfileAnswers, complete: boolean): Profile {
  const { profile } = context.getState();
  return {
    ...profile,
    ...answers,
    id: profile?.id ?? context.services.createId(),
    createdAt: profile?.createdAt ?? context.services.clock.getNow().toISOString(),
    complete,
  };
}

/** The form is prefilled with the latest weight, so that value is not a new measurement. */
function saveChangedWeight(context: StoreContext, weightKg: number | null): void {
  const { today, weightEntries } = context.getState();
  if (weightKg === null || weightKg === weightEntries.at(-1)?.kg) return;
  const todayEntry = weightEntries.find(({ date }) => date === today);
  saveWeightEntry(context, { ...todayEntry, date: today, kg: weightKg });
}

/** Swaps out what a new limitation excludes, also on finished days, which can be repeated. */
function applyAddedLimitations(context: StoreContext, { limitations }: ProfileAnswers): void {
  const { profile } = context.getState();
  if (limitations.every((tag) => profile?.limitations.includes(tag))) return;

  // Premium replacements would lock a free plan when the subscription lapses.
  const constraints = { ...getExerciseConstraints(context), limitations, hasPremium: false };
  updateActivePlan(context, (plan) => {
    const focusAreas = plan.source === 'generated' ? profile?.focusAreas : undefined;
    const limitedDays = applyLimitations(plan.days, { ...constraints, focusAreas });
    // A training day without items could never be completed.
    const days = limitedDays.map((day, index) => (day.items.length > 0 ? day : plan.days[index]));
    return { ...plan, days };
  });
}

function startPlanForAnswers(context: StoreContext, answers: ProfileAnswers): void {
  context.update({ plans: getPlansWithNewPlan(context, buildGeneratedPlan(context, answers)) });
}

/** Writes the Profile last, because its presence is what ends Onboarding at the next launch. */
function finishOnboarding(context: StoreContext, profile: Profile): void {
  const state = context.getState();
  if (findPlanToKeep(state)) applyAddedLimitations(context, profile);
  else startPlanForAnswers(context, profile);

  const hasChosenCoach =
    state.storageIssues.length > 0 &&
    state.storageIssues.every(({ collection }) => collection !== 'settings');
  if (!hasChosenCoach) updateSettings(context, { coachCharacter: profile.gender });

  context.update({ profile, needsOnboarding: false, storageIssues: [] });
}

export function completeOnboarding(context: StoreContext, submission: ProfileSubmission): void {
  saveChangedWeight(context, submission.weightKg);
  finishOnboarding(context, buildProfile(context, submission.answers, true));
}

/** Keeps a stored Profile. Otherwise only the gender and units that were on screen are kept. */
export function skipOnboarding(
  context: StoreContext,
  { gender, units }: Pick<ProfileAnswers, 'gender' | 'units'>,
): void {
  const answers = { ...DEFAULT_PROFILE_ANSWERS, gender, units };
  finishOnboarding(context, context.getState().profile ?? buildProfile(context, answers, false));
}

export function saveProfile(
  context: StoreContext,
  { answers, weightKg }: ProfileSubmission,
  { regeneratesPlan }: { regeneratesPlan: boolean },
): void {
  const { profile, settings } = context.getState();
  if (regeneratesPlan) startPlanForAnswers(context, answers);
  else applyAddedLimitations(context, answers);
  saveChangedWeight(context, weightKg);

  // The coach follows a change of gender unless the user had picked the other character.
  if (answers.gender !== profile?.gender && settings.coachCharacter === profile?.gender) {
    updateSettings(context, { coachCharacter: answers.gender });
  }
  context.update({ profile: buildProfile(context, answers, true) });
}
