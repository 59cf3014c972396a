import { EXERCISES } from '@/lib/catalog/exercises';
import { findPlanTemplate, getPlanTemplate } from '@/lib/catalog/plan-templates';
import type { Level } from '@/lib/domain/exercise';
import { createPlan, type PlanContent } from '@/lib/domain/new-plan';
import type { Plan } from '@/lib/domain/plan';
import { setItemRounds } from '@/lib/domain/plan-editing';
import { abandonPlan, findActivePlan } from '@/lib/domain/plan-progress';
import { generatePlanDays } from '@/lib/domain/planning/generate-plan';
import { applyLimitations } from '@/lib/domain/planning/limitations';
import { DEFAULT_PROFILE_ANSWERS, type ProfileAnswers } from '@/lib/domain/profile';

import type { StoreContext } from '../store-context';
import { getExerciseConstraints } from './exercise-swaps';

/** Stores nothing, so it also serves previews. */
export function buildGeneratedPlan(context: StoreContext, profile: ProfileAnswers): PlanContent {
  const { defaultRounds, hiddenExerciseIds } = context.getState().settings;
  const days = generatePlanDays({
    template: findPlanTemplate(profile.gender, profile.level),
    profile,
    exercises: EXERCISES,
    defaultRounds,
    excludedExerciseIds: hiddenExerciseIds,
  });
  return { title: 'Your personal plan', source: 'generated', level: profile.level, days };
}

/** A stock plan with the user's limitations, hidden exercises and default rounds applied. */
export function buildTemplatePlan(context: StoreContext, templateId: string): PlanContent {
  const { title, level, days: templateDays } = getPlanTemplate(templateId);
  const { defaultRounds } = context.getState().settings;
  // Only the advanced stock plans may hold premium exercises.
  const constraints = {
    ...getExerciseConstraints(context),
    level,
    hasPremium: level === 'advanced',
  };
  const days = applyLimitations(templateDays, constraints).map((day) => ({
    ...day,
    items: setItemRounds(day.items, defaultRounds),
  }));
  return { title, source: 'template', templateId, level, days };
}

/** Returns the `plans` collection with the active plan abandoned and `content` begun today. */
export function getPlansWithNewPlan(context: StoreContext, content: PlanContent): Plan[] {
  const { clock, createId } = context.services;
  const plan = createPlan(createId(), content, clock.getLocalDate());
  return [...context.getState().plans.map(abandonPlan), plan];
}

export function startGeneratedPlan(context: StoreContext): void {
  const content = buildGeneratedPlan(
    context,
    context.getState().profile ?? DEFAULT_PROFILE_ANSWERS,
  );
  context.update({ plans: getPlansWithNewPlan(context, content) });
}

export function startGeneratedPlanAtLevel(context: StoreContext, level: Level): void {
  const { profile } = context.getState();
  context.update({ profile: profile && { ...profile, level } });
  startGeneratedPlan(context);
}

export function startTemplatePlan(context: StoreContext, templateId: string): void {
  context.update({ plans: getPlansWithNewPlan(context, buildTemplatePlan(context, templateId)) });
}

/** Begins the latest plan again from day 1, without the user's edits. */
export function resetPlan(context: StoreContext): void {
  const { plans } = context.getState();
  const templateId = (findActivePlan(plans) ?? plans.at(-1))?.templateId;
  if (templateId) startTemplatePlan(context, templateId);
  else startGeneratedPlan(context);
}
