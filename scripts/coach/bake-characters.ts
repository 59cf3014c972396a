import { writeFileSync } from 'node:fs';

import { CHARACTER_IDS } from '@/lib/coach/character';

import { encodeCharacter } from './bake/encode';
import { createFigure } from './bake/figure';
import { readMakeHumanSource } from './bake/makehuman';
import { extractMesh, mergeMeshes, triangulateMesh } from './bake/mesh';

const source = readMakeHumanSource();
for (const characterId of CHARACTER_IDS) {
  const { body, shoes, bones, landmarks } = createFigure(source, characterId);
  const faces = body.faces.filter((face) =>
    face.some((index) => body.vertices[index].position.y > landmarks.ankle.y + 0.05),
  );
  const skin = extractMesh(body.vertices, faces);
  skin.vertices.forEach((vertex) =>
    Object.assign(vertex, { gloss: 0.3 }).color.set(0.83, 0.6, 0.45),
  );
  skin.vertices.forEach((vertex) => {
    const { x, y } = vertex.position;
    if (Math.abs(x) < 0.23 && y > landmarks.knee.y + 0.1 && y < landmarks.shoulder.y)
      Object.assign(vertex, { gloss: 0.1 }).color.set(0.18, 0.75, 0.75);
  });
  shoes.vertices.forEach((vertex) =>
    Object.assign(vertex, { gloss: 0.25 }).color.set(0.94, 0.95, 0.97),
  );
  const file = encodeCharacter(triangulateMesh(mergeMeshes([skin, shoes])), bones);
  writeFileSync(`assets/generated/characters/${characterId}.json`, `${JSON.stringify(file)}\n`);
  console.log(
    characterId,
    file.triangleCount,
    JSON.stringify(landmarks, (_, v) => (typeof v === 'number' ? +v.toFixed(3) : v)),
  );
}
