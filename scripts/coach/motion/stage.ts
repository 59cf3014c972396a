import type { DumbbellMode, SupportObject } from '@/lib/coach/compiled-motion';
import { createPoser, type Poser } from '@/lib/coach/pose/poser';

import type { CharacterModel } from './character-model';

/** One character with the props of one motion. Measurements read the poser's latest result. */
export interface Stage extends CharacterModel, Poser {
  dumbbellMode: DumbbellMode;
  supportObject: SupportObject | null;
}

export function createStage(
  model: CharacterModel,
  dumbbellMode: DumbbellMode,
  supportObject: SupportObject | null,
): Stage {
  return { ...model, ...createPoser(model.rig, dumbbellMode), dumbbellMode, supportObject };
}
