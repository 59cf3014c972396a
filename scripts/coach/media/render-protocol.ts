import type { CharacterFile, CharacterId } from '@/lib/coach/character';
import type { CompiledMotion } from '@/lib/coach/compiled-motion';
import type { CoachSceneOptions } from '@/lib/coach/scene/coach-scene';

/** Frames of one character and motion, all from the motion's camera. */
export interface Shot {
  character: CharacterId;
  motion: CompiledMotion;
  cycleCounts: number[];
  width: number;
  height: number;
  options: CoachSceneOptions;
}

/** One exercise of a review sheet. Its frames fill rows from left to right. */
export interface Strip {
  label: string;
  shots: Shot[];
  /** Includes `STRIP_LABEL_HEIGHT`. */
  height: number;
}

export const SHEET_WIDTH = 1560;
export const STRIP_LABEL_HEIGHT = 18;
export const FRAMES_PATH = '/frames';

/** What `render-page.ts` offers to `render-host.ts`. */
export interface RenderPage {
  loadCharacter(character: CharacterId, file: CharacterFile): void;
  /** Posts the shot's pixels to `FRAMES_PATH`. */
  postFrames(shot: Shot): Promise<void>;
  /** Returns a PNG data URL. */
  drawSheet(strips: Strip[]): string;
}

declare global {
  interface Window {
    renderPage: RenderPage;
  }
}
