import { projectPoint, type Camera } from './camera';
import { NO_MESH, type DepthField } from './depth-field';
import { TONES } from './palette';
import type { BodyPart } from '../body/build-body';
import type { Solid } from '../equipment/solids';
import { clamp, getDistance, type Vector } from '../geometry/vector';

const BODY_OUTLINE_CM = 1.1;
const EQUIPMENT_OUTLINE_CM = 0.8;
const SEAM_TAPER_CM = 4;
const BACKGROUND_INDEX = TONES.indexOf('background');

type Mesh = BodyPart | Solid;

function getOutlineWidthCm(near: Mesh, far: Mesh, edge: Vector, camera: Camera): number {
  if (!('seams' in near)) return 'seams' in far || near.isOutlined ? EQUIPMENT_OUTLINE_CM : 0;
  const seam = near.seams.find((candidate) => 'seams' in far && far.seams.includes(candidate));
  if (!seam) return BODY_OUTLINE_CM;
  const distance = getDistance(edge, projectPoint(camera, seam.center)) / camera.cellsPerCm;
  return BODY_OUTLINE_CM * clamp((distance - seam.radius) / SEAM_TAPER_CM, 0, 1);
}

function eraseDisc(field: DepthField, meshIndex: number, centerCell: number, radius: number): void {
  const extent = Math.floor(radius);
  for (let y = -extent; y <= extent; y++) {
    for (let x = -extent; x <= extent; x++) {
      const cell = centerCell + y * field.size + x;
      if (x * x + y * y <= radius * radius && field.meshIndexes[cell] === meshIndex) {
        field.toneIndexes[cell] = BACKGROUND_INDEX;
      }
    }
  }
}

/** Erases a band of the farther mesh wherever two meshes meet in `field`. */
export function drawOutlines(field: DepthField, meshes: readonly Mesh[], camera: Camera): void {
  const { size, depths, meshIndexes } = field;

  function outlineEdge(cellA: number, cellB: number): void {
    const [nearCell, farCell] =
      (depths[cellA] ?? 0) > (depths[cellB] ?? 0) ? [cellA, cellB] : [cellB, cellA];
    const farIndex = meshIndexes[farCell] ?? NO_MESH;
    const near = meshes[meshIndexes[nearCell] ?? NO_MESH];
    const far = meshes[farIndex];
    if (!near || !far) return;
    const edge: Vector = [nearCell % size, Math.floor(nearCell / size), depths[nearCell] ?? 0];
    const width = getOutlineWidthCm(near, far, edge, camera);
    eraseDisc(field, farIndex, nearCell, width * camera.cellsPerCm);
  }

  for (let cell = 0; cell < meshIndexes.length - size; cell++) {
    if (meshIndexes[cell] !== meshIndexes[cell + 1]) outlineEdge(cell, cell + 1);
    if (meshIndexes[cell] !== meshIndexes[cell + size]) outlineEdge(cell, cell + size);
  }
}
