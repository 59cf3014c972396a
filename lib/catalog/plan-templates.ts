import planTemplates from '@/assets/generated/plan-templates.json';
import type { Level } from '@/lib/domain/exercise';
import type { PlanTemplate } from '@/lib/domain/plan';
import type { Gender } from '@/lib/domain/profile';

// JSON imports widen enum values to string. plan-templates.test.ts checks this cast against
// planTemplateSchema, which keeps schema validation out of the launch path.
export const PLAN_TEMPLATES = planTemplates as readonly PlanTemplate[];

export function getPlanTemplate(templateId: string): PlanTemplate {
  const template = PLAN_TEMPLATES.find(({ id }) => id === templateId);
  if (!template) throw new Error(`templateId must name a stock template, received "${templateId}"`);
  return template;
}

/** Every combination of gender and level has a template. */
export function findPlanTemplate(gender: Gender, level: Level): PlanTemplate {
  return getPlanTemplate(`${gender}-${level}`);
}
