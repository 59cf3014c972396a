import { createBorderDistanceField, smoothstep, type Field } from './fields';
import { SKIN_MATERIAL, type Material } from './materials';
import { updateNormals } from './mesh';
import { fillHollows, smoothNormals } from './smoothing';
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
  /** Distance of the cloth above the draped shape. */
  thickness: Field;
}

/** Turns a region of the skin into cloth. No skin remains below it, so none can poke through. */
export function addGarment(surface: Surface, garment: Garment): void {
  const { material } = garment;
  paintRegion(surface, SKIN_MATERIAL, material, garment.outline);

  const getBorderDistance = createBorderDistanceField(selectFaces(surface, material));
  const rim = { color: garment.rimColor, gloss: material.gloss, isRim: true };
  paintRegion(surface, material, rim, [(vertex) => RIM_WIDTH - getBorderDistance(vertex)]);

  const cloth = selectFaces(surface, material);
  fillHollows(cloth, garment.drapeIterationCount, (vertex) =>
    smoothstep(2 * RIM_WIDTH, DRAPE_FADE_DISTANCE, getBorderDistance(vertex)),
  );
  updateNormals(surface);
  smoothNormals(surface, 8);
  for (const index of new Set(cloth.faces.flat())) {
    const vertex = surface.vertices[index];
    vertex.position.addScaledVector(vertex.normal, garment.thickness(vertex));
  }
}
