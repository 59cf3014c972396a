import type { LocalDate } from './local-date';
import type { Plan } from './plan';

export type PlanContent = Pick<Plan, 'title' | 'source' | 'templateId' | 'level' | 'days'>;

export function createPlan(id: string, content: PlanContent, startedOn: LocalDate): Plan {
  return {
    id,
    ...content,
    startedOn,
    currentDay: 1,
    completions: [],
    skippedRestDays: [],
    status: 'active',
  };
}
