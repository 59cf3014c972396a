import { Vector3 } from 'three';

import { decodeCharacter, MUSCLE_MASK_NAMES } from '@/lib/coach/character';

import { encodeCharacter, quantizeWeights } from './encode';
import { createVertex } from './mesh';

describe('quantizeWeights', () => {
  it('keeps the four largest weights in descending order', () => {
    const influences = quantizeWeights(Float32Array.of(0.05, 0.4, 0.1, 0.25, 0.2));

    expect(influences.map(({ boneIndex }) => boneIndex)).toEqual([1, 3, 4, 2]);
  });

  it('adds the rounding remainder to the largest weight', () => {
    const influences = quantizeWeights(Float32Array.of(0.25, 0.25, 0.25, 0.25));

    expect(influences.map(({ weight }) => weight)).toEqual([66, 63, 63, 63]);
  });
});

describe('encodeCharacter and decodeCharacter', () => {
  it('round-trip the documented vertex layout', () => {
    const vertex = createVertex(new Vector3(0.0001, 0.0256, -0.0001), 'head');
    vertex.normal.set(0, 1, 0);
    vertex.color.set(1, 0, 0.2);
    vertex.gloss = 1;
    vertex.masks[MUSCLE_MASK_NAMES.indexOf('biceps')] = 1;
    vertex.masks[MUSCLE_MASK_NAMES.indexOf('calves')] = 1;
    vertex.masks[MUSCLE_MASK_NAMES.indexOf('outerHips')] = 1;

    const { vertexBytes } = decodeCharacter(encodeCharacter({ vertices: [vertex], faces: [] }, []));

    expect(Buffer.from(vertexBytes).toString('hex').match(/.{8}/g)).toEqual([
      '01000001',
      'ffff00ff',
      '007f007f',
      'ff0033ff',
      '08000102',
      'ff000000',
      '00ff0000',
      '00000000',
      '00000000',
    ]);
  });

  it('round-trip the triangle indices', () => {
    const vertices = [0, 1, 2].map((x) => createVertex(new Vector3(x, 0, 0), 'root'));

    const { indices } = decodeCharacter(encodeCharacter({ vertices, faces: [[2, 0, 1]] }, []));

    expect([...indices]).toEqual([2, 0, 1]);
  });
});
