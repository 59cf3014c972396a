import {
  MUSCLE_MASK_NAMES,
  type CharacterFile,
  type CharacterId,
  type MuscleMaskName,
} from '@/lib/coach/character';

import { applyAmbientOcclusion } from './ambient-occlusion';
import { bridgeSeat, enhanceMuscleRelief, smoothChest, smoothStrapArea } from './body-shape';
import { decimateRegion } from './decimate';
import { encodeCharacter } from './encode';
import { createEyes } from './eyes';
import { createWeightField } from './fields';
import { createFigure, type Figure, type Landmarks } from './figure';
import { createHair, createHiddenScalpField } from './hair';
import type { MakeHumanSource } from './makehuman';
import { SKIN_MATERIAL } from './materials';
import { extractMesh, mergeMeshes, triangulateMesh, type Mesh, type Vertex } from './mesh';
import { paintMuscleMasks } from './muscle-masks';
import { addOutfit, createWaistField } from './outfit';
import { createShoes } from './shoes';
import { paintFace, paintSkin } from './skin-color';
import { bindHeelsToFeet, refineSkinWeights } from './skin-weights';
import { STYLES, type Style } from './styles';
import { subdivideMesh } from './subdivide';
import { createSurface, separateMaterials } from './surface';

/** Hair and eyes add about 2,500 triangles and are not decimated. */
const TRIANGLE_BUDGETS = { head: 5200, hands: 2500, torsoAndLimbs: 12200, shoes: 2200 };

/** These masks add to the decimation error, so a change to one alters the triangles. */
const DECIMATION_MASK_NAMES: MuscleMaskName[] = MUSCLE_MASK_NAMES.filter(
  (name) => name !== 'traps' && name !== 'outerHips',
);

const getHeadWeight = createWeightField(/^head/);
const getHandWeight = createWeightField(/^(wrist|finger)/);
const isHead = (vertex: Vertex): boolean => getHeadWeight(vertex) > 0.5;
const isHand = (vertex: Vertex): boolean => getHandWeight(vertex) > 0.5;

/** The steps before subdivision rely on the source's vertex order and edge lengths. */
function createBody(source: MakeHumanSource, { body, landmarks }: Figure, style: Style): Mesh {
  paintSkin(body, source, style);
  smoothChest(body, source, style);
  enhanceMuscleRelief(body, style);
  refineSkinWeights(body, landmarks);
  bindHeelsToFeet(body, landmarks);
  smoothStrapArea(body, landmarks);
  const subdivided = triangulateMesh(subdivideMesh(body));
  bridgeSeat(subdivided, landmarks);
  paintFace(subdivided, landmarks, style);

  return subdivided;
}

function removeHiddenFaces(
  { vertices, faces }: Mesh,
  { eye, ankle }: Landmarks,
  style: Style,
): Mesh {
  const getScalpDepth = createHiddenScalpField(eye, style);
  const isInsideShoe = ({ position }: Vertex): boolean =>
    position.y < ankle.y - 0.035 || (position.y < ankle.y + 0.03 && position.z > ankle.z + 0.065);
  const isHidden = vertices.map(
    (vertex) => isInsideShoe(vertex) || (isHead(vertex) && getScalpDepth(vertex) > 0),
  );
  return extractMesh(
    vertices,
    faces.filter((face) => !face.every((index) => isHidden[index])),
  );
}

/** Separate budgets keep the face and fingers detailed, although their errors are small in meters. */
async function decimateBody(body: Mesh): Promise<Mesh> {
  const withHead = await decimateRegion(body, {
    triangleCount: TRIANGLE_BUDGETS.head,
    priority: 'detail',
    isInRegion: isHead,
  });
  const withHands = await decimateRegion(withHead, {
    triangleCount: TRIANGLE_BUDGETS.hands,
    priority: 'detail',
    isInRegion: isHand,
  });
  return decimateRegion(withHands, {
    triangleCount: TRIANGLE_BUDGETS.torsoAndLimbs,
    priority: 'deformation',
    isInRegion: (vertex) => !isHead(vertex) && !isHand(vertex),
  });
}

export async function bakeCharacter(
  source: MakeHumanSource,
  characterId: CharacterId,
): Promise<CharacterFile> {
  const style = STYLES[characterId];
  const figure = createFigure(source, characterId);
  const { landmarks } = figure;
  const body = createBody(source, figure, style);
  const head = extractMesh(
    body.vertices,
    body.faces.filter(([index]) => body.vertices[index].position.y > landmarks.neck.y),
  );

  const surface = createSurface(removeHiddenFaces(body, landmarks, style), SKIN_MATERIAL);
  addOutfit(surface, landmarks, style);
  const getWaistHeight = createWaistField(landmarks, style);
  paintMuscleMasks(surface, DECIMATION_MASK_NAMES, landmarks, getWaistHeight);
  const decimated = await decimateBody(separateMaterials(surface));
  paintMuscleMasks(decimated, MUSCLE_MASK_NAMES, landmarks, getWaistHeight);

  const character = mergeMeshes([
    decimated,
    await createShoes(figure.shoes, landmarks, TRIANGLE_BUDGETS.shoes),
    createHair(head, landmarks.eye, style),
    createEyes(head, landmarks.eye, style),
  ]);
  applyAmbientOcclusion(character);
  return encodeCharacter(character, figure.bones);
}
