import { useMemo } from 'react';

import type { DayTemplate } from '@/lib/domain/plan';
import { buildTemplatePlan } from '@/lib/store/actions/plan-start';

import { useAction } from './use-store';

/** The days of a stock plan exactly as this user would get them. */
export function useTemplateDays(templateId: string): DayTemplate[] {
  const buildPlan = useAction(buildTemplatePlan);
  return useMemo(() => buildPlan(templateId).days, [buildPlan, templateId]);
}
