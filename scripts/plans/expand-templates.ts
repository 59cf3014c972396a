import { z } from 'zod';

import femaleAdvanced from '@/data/plan-templates/female-advanced.json';
import femaleBeginner from '@/data/plan-templates/female-beginner.json';
import femaleIntermediate from '@/data/plan-templates/female-intermediate.json';
import maleAdvanced from '@/data/plan-templates/male-advanced.json';
import maleBeginner from '@/data/plan-templates/male-beginner.json';
import maleIntermediate from '@/data/plan-templates/male-intermediate.json';
import { getExercise } from '@/lib/catalog/exercises';
import {
  type DayTemplate,
  isRestDay,
  PLAN_DAY_COUNT,
  type PlanTemplate,
  planTemplateSchema,
} from '@/lib/domain/plan';
import { compareWorkoutOrder } from '@/lib/domain/planning/exercise-traits';
import { createPlanItem } from '@/lib/domain/planning/volume';

const TEMPLATE_ROUNDS = 3;

const templateSourceSchema = planTemplateSchema.omit({ id: true, days: true }).extend({
  /** The training days cycle through these. */
  workouts: z.array(
    z.object({
      title: z.string(),
      /** One list per item. Each repeat of the workout takes the list's next exercise id. */
      rotations: z.array(z.array(z.string()).min(1)),
    }),
  ),
});

type TemplateSource = z.infer<typeof templateSourceSchema>;

function expandDay({ level, workouts }: TemplateSource, dayIndex: number): DayTemplate {
  if (isRestDay(dayIndex)) return { dayIndex, title: 'Rest Day', rest: true, items: [] };
  const trainingDayOffset = dayIndex - 1 - Math.floor(dayIndex / 4);
  const { title, rotations } = workouts[trainingDayOffset % workouts.length];
  const repeatIndex = Math.floor(trainingDayOffset / workouts.length);
  const items = rotations
    .map((exerciseIds) => getExercise(exerciseIds[repeatIndex % exerciseIds.length]))
    .sort(compareWorkoutOrder)
    .map((exercise) =>
      createPlanItem(exercise, { level, goal: 'buildMuscle', dayIndex, rounds: TEMPLATE_ROUNDS }),
    );
  return { dayIndex, title, rest: false, items };
}

function expandTemplate(source: TemplateSource): PlanTemplate {
  const { title, description, gender, level } = source;
  const days = Array.from({ length: PLAN_DAY_COUNT }, (_, index) => expandDay(source, index + 1));
  return { id: `${gender}-${level}`, title, description, gender, level, days };
}

export function expandTemplates(): PlanTemplate[] {
  return [
    maleBeginner,
    maleIntermediate,
    maleAdvanced,
    femaleBeginner,
    femaleIntermediate,
    femaleAdvanced,
  ].map((source) => expandTemplate(templateSourceSchema.parse(source)));
}
