import { z } from 'zod';

import { localDateSchema } from './local-date';
import { workoutSourceSchema } from './workout-source';
import { playerProgressSchema } from './workout/player-state';

export const checkpointSchema = z.object({
  /** The id that the Session will have; a checkpoint whose Session exists is discarded at launch. */
  sessionId: z.string(),
  source: workoutSourceSchema,
  title: z.string(),
  startedAt: z.iso.datetime(),
  /** These become the Session's end, so a workout saved days later keeps the date it was done on. */
  savedAt: z.iso.datetime(),
  localDate: localDateSchema,
  progress: playerProgressSchema,
});

export type Checkpoint = z.infer<typeof checkpointSchema>;
