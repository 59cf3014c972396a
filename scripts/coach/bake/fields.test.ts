import { Vector3 } from 'three';

import { createWeightField, interpolateTable, smoothstep } from './fields';
import { blendVertices, createVertex } from './mesh';

describe('smoothstep', () => {
  it('falls when start exceeds end', () => {
    expect([0, 1, 2, 3].map((value) => smoothstep(2, 0, value))).toEqual([1, 0.5, 0, 0]);
  });
});

describe('interpolateTable', () => {
  const table: [number, number][] = [
    [0, 10],
    [2, 20],
    [4, 0],
  ];

  it('interpolates within the enclosing segment', () => {
    expect(interpolateTable(table, 3)).toBe(10);
  });

  it('clamps outside the table', () => {
    expect([-1, 5].map((input) => interpolateTable(table, input))).toEqual([10, 0]);
  });
});

describe('createWeightField', () => {
  it('sums the weights of the matching bones', () => {
    const boneNames = ['wrist.L', 'wrist.R', 'head', 'root'] as const;
    const vertex = blendVertices(boneNames.map((name) => createVertex(new Vector3(), name)));

    expect(createWeightField(/^wrist/)(vertex)).toBe(0.5);
  });
});
