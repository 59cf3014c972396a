import { createBorderDistanceField, smoothstep, type Field } from './fields';
import { SKIN_MATERIAL, type Material } from './materials';
import { getUsedVertices } from './mesh';
import { fillHollows } from './smoothing';
import { paintRegion, selectFaces, type Surface } from './surface';

/** Width of the strip that becomes the step from the skin up to the cloth. */
const RIM_WIDTH = 0.0012;
/** Distance from the border over which the cloth leaves the shape of the body. */
const DRAPE_FADE_DISTANCE = 0.025;

export interface Garment {
  material: Material;
  rimColor: string;
  /** The garment covers the skin where all of these are positive. */
  outline: Field[];
  /** More iterations span wider hollows and look looser. */
  drapeIterationCount: number;
  /** Distance of the cloth above the skin. */
  thickness: Field;
}

/** Turns a region of the skin into cloth. No skin remains below it, so none can poke through. */
export function addGarment(surface: Surface, garment: Garment): void {
  const { material } = garment;
  paintRegion(surface, SKIN_MATERIAL, material, garment.outline);

  const getBorderDistance = createBorderDistanceField(selectFaces(surface, material));
  const rim = { color: garment.rimColor, gloss: material.gloss, isRim: true };
  paintRegion(surface, material, rim, [(vertex) => RIM_WIDTH - getBorderDistance(vertex)]);

  // Offsetting first uses the body's smooth normals; recomputed ones are noisy along the cut.
  const cloth = selectFaces(surface, material);
  for (const vertex of getUsedVertices(cloth)) {
    vertex.position.addScaledVector(vertex.normal, garment.thickness(vertex));
  }

  const getHemDistance = createBorderDistanceField(cloth);
  fillHollows(cloth, garment.drapeIterationCount, (vertex) =>
    smoothstep(RIM_WIDTH, DRAPE_FADE_DISTANCE, getHemDistance(vertex)),
  );
}
