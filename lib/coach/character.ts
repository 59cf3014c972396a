export const CHARACTER_IDS = ['male', 'female'] as const;
export type CharacterId = (typeof CHARACTER_IDS)[number];

const AXIAL_BONE_NAMES = [
  'root',
  'spine05',
  'spine04',
  'spine03',
  'spine02',
  'spine01',
  'neck01',
  'neck02',
  'head',
] as const;

/** `finger1` is the thumb; `toe3-1` carries all toes and its joint is the ball of the foot. */
const LIMB_BONE_NAMES = [
  'clavicle',
  'shoulder01',
  'upperarm01',
  'upperarm02',
  'lowerarm01',
  'lowerarm02',
  'wrist',
  'finger1-1',
  'finger1-2',
  'finger1-3',
  'finger2-1',
  'finger2-2',
  'finger2-3',
  'finger3-1',
  'finger3-2',
  'finger3-3',
  'finger4-1',
  'finger4-2',
  'finger4-3',
  'finger5-1',
  'finger5-2',
  'finger5-3',
  'upperleg01',
  'upperleg02',
  'lowerleg01',
  'foot',
  'toe3-1',
] as const;

export type BoneName =
  (typeof AXIAL_BONE_NAMES)[number] | `${(typeof LIMB_BONE_NAMES)[number]}.${'L' | 'R'}`;

/** The 63 bones in file order: axial, left, right. A parent precedes its children. */
export const BONE_NAMES: readonly BoneName[] = [
  ...AXIAL_BONE_NAMES,
  ...LIMB_BONE_NAMES.map((name) => `${name}.L` as const),
  ...LIMB_BONE_NAMES.map((name) => `${name}.R` as const),
];

/** `VERTEX_OFFSETS` locates them: twelve in `masks`, one in `normal` and two in `extraMasks`. */
export const MUSCLE_MASK_NAMES = [
  'shoulders',
  'biceps',
  'triceps',
  'forearms',
  'chest',
  'abs',
  'obliques',
  'back',
  'lowerBack',
  'glutes',
  'quads',
  'hamstrings',
  'calves',
  'traps',
  'outerHips',
] as const;
export type MuscleMaskName = (typeof MUSCLE_MASK_NAMES)[number];

export const VERTEX_STRIDE_BYTES = 36;
export const METERS_PER_POSITION_UNIT = 0.0001;

/** Byte offsets within one little-endian vertex. */
export const VERTEX_OFFSETS = {
  /** Int16 x 3 in units of METERS_PER_POSITION_UNIT. */
  position: 0,
  /** Normalized Uint8 x 2: the traps and outer hips masks. */
  extraMasks: 6,
  /** Normalized Int8 x 4: the unit normal, then the calves mask. */
  normal: 8,
  /** Normalized Uint8 x 4: sRGB with ambient occlusion applied, then gloss. */
  color: 12,
  /** Uint8 x 4 indices into BONE_NAMES, by descending weight. */
  boneIndices: 16,
  /** Normalized Uint8 x 4 that sum to exactly 255. */
  boneWeights: 20,
  /** Normalized Uint8 x 12 in MUSCLE_MASK_NAMES order. */
  masks: 24,
} as const;

/** Gloss also identifies the surface: cloth is the only one below 0.2. */
export const SURFACE_GLOSS = { cloth: 0.1, shoe: 0.25, skin: 0.3, hair: 0.35, eye: 1 } as const;

export interface CharacterBone {
  name: string;
  /** Index into `bones`, or -1 for the root. */
  parentIndex: number;
  /** Bind-pose [x, y, z] in meters: +x is the character's left, +y up, +z forward, floor at y = 0. */
  position: number[];
}

/** The JSON written by `npm run coach:bake`. Bind rotations are identity, so `bones` is the whole skeleton. */
export interface CharacterFile {
  vertexCount: number;
  triangleCount: number;
  bones: CharacterBone[];
  /** Base64 of the interleaved vertices, followed by Uint16 triangle indices. */
  data: string;
}

export interface CharacterMesh {
  vertexCount: number;
  /** Interleaved vertices. Starts at offset 0 of its buffer, so any typed array can view it. */
  vertexBytes: Uint8Array;
  /** Counter-clockwise triangles. */
  indices: Uint16Array;
}

/** Decodes about 650 KB, so callers keep the result instead of decoding per scene. */
export function decodeCharacter(file: CharacterFile): CharacterMesh {
  const vertexByteCount = file.vertexCount * VERTEX_STRIDE_BYTES;
  const indexCount = file.triangleCount * 3;
  const bytes = decodeBase64(file.data);
  return {
    vertexCount: file.vertexCount,
    vertexBytes: bytes.slice(0, vertexByteCount),
    indices: new Uint16Array(bytes.buffer, vertexByteCount, indexCount),
  };
}

function decodeBase64(text: string): Uint8Array {
  const binary = atob(text);
  const byteCount = binary.length;
  const bytes = new Uint8Array(byteCount);
  // Without a JIT, an index loop is more than twice as fast as Uint8Array.from with a callback.
  for (let index = 0; index < byteCount; index++) {
    bytes[index] = binary.charCodeAt(index);
  }
  return bytes;
}
