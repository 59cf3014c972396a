import { z } from 'zod';

import { workoutSourceSchema } from './workout-source';

export const checkpointSchema = z.object({
  /** The id that the Session will have; a checkpoint whose Session exists is discarded at launch. */
  sessionId: z.string(),
  source: workoutSourceSchema,
  title: z.string(),
});

export type Checkpoint = z.infer<typeof checkpointSchema>;
