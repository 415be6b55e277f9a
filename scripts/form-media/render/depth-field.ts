import { FIELD_SIZE, projectPoint, type Camera } from './camera';
import type { Texture } from './textures';
import type { Rings } from '../geometry/mesh';

export const NO_MESH = -1;
const EPSILON = 1e-6;

export interface TexturedMesh {
  rings: Rings;
  texture: Texture;
  /** The texture row of each ring. */
  textureRows: readonly number[];
}

/** The depth, mesh and tone of the nearest surface in each cell. */
export interface DepthField {
  size: number;
  depths: Float32Array;
  meshIndexes: Int16Array;
  toneIndexes: Uint8Array;
}

interface Vertex {
  x: number;
  y: number;
  depth: number;
  u: number;
  v: number;
}

/** Returns the x at which the edge crosses row `y`, or `fallback` if it does not. */
function getCrossing(from: Vertex, to: Vertex, y: number, fallback: number): number {
  const fraction = (y - from.y) / (to.y - from.y);
  return fraction >= 0 && fraction <= 1 ? from.x + fraction * (to.x - from.x) : fallback;
}

function sampleTriangle(
  field: DepthField,
  meshIndex: number,
  texture: Texture,
  a: Vertex,
  b: Vertex,
  c: Vertex,
): void {
  const area = (b.x - a.x) * (c.y - a.y) - (c.x - a.x) * (b.y - a.y);
  if (Math.abs(area) < EPSILON) return;
  const inverseArea = 1 / area;
  const { size, depths, meshIndexes, toneIndexes } = field;
  const top = Math.max(0, Math.min(a.y, b.y, c.y));
  const bottom = Math.min(size - 1, Math.max(a.y, b.y, c.y));

  for (let y = Math.ceil(top); y <= bottom; y++) {
    const left = Math.min(
      getCrossing(a, b, y, size),
      getCrossing(b, c, y, size),
      getCrossing(c, a, y, size),
    );
    const right = Math.max(
      getCrossing(a, b, y, -1),
      getCrossing(b, c, y, -1),
      getCrossing(c, a, y, -1),
    );
    const lastColumn = Math.min(size - 1, right + EPSILON);
    for (let x = Math.max(0, Math.ceil(left - EPSILON)); x <= lastColumn; x++) {
      const weightB = ((x - a.x) * (c.y - a.y) - (c.x - a.x) * (y - a.y)) * inverseArea;
      const weightC = ((b.x - a.x) * (y - a.y) - (x - a.x) * (b.y - a.y)) * inverseArea;
      const weightA = 1 - weightB - weightC;
      const cell = y * size + x;
      const depth = weightA * a.depth + weightB * b.depth + weightC * c.depth;
      // The margin resolves coplanar faces in favour of the earlier mesh.
      if (depth <= (depths[cell] ?? 0) + 0.01) continue;
      const u = Math.min(
        texture.width - 1,
        Math.trunc(weightA * a.u + weightB * b.u + weightC * c.u),
      );
      const v = Math.trunc(weightA * a.v + weightB * b.v + weightC * c.v);
      depths[cell] = depth;
      meshIndexes[cell] = meshIndex;
      toneIndexes[cell] = texture.toneIndexes[v * texture.width + u] ?? 0;
    }
  }
}

function projectMesh({ rings, texture, textureRows }: TexturedMesh, camera: Camera): Vertex[][] {
  return rings.map((ring, ringIndex) =>
    ring.map((point, pointIndex) => {
      const [x, y, depth] = projectPoint(camera, point);
      return {
        x,
        y,
        depth,
        u: (pointIndex / (ring.length - 1)) * texture.width,
        v: textureRows[ringIndex] ?? 0,
      };
    }),
  );
}

/** Resolves which surface is visible in each cell. */
export function createDepthField(meshes: readonly TexturedMesh[], camera: Camera): DepthField {
  const field = {
    size: FIELD_SIZE,
    depths: new Float32Array(FIELD_SIZE ** 2).fill(-Infinity),
    meshIndexes: new Int16Array(FIELD_SIZE ** 2).fill(NO_MESH),
    toneIndexes: new Uint8Array(FIELD_SIZE ** 2),
  };
  meshes.forEach((mesh, meshIndex) => {
    projectMesh(mesh, camera).forEach((ring, ringIndex, rings) => {
      const nextRing = rings[ringIndex + 1] ?? [];
      ring.forEach((a, index) => {
        const b = ring[index + 1];
        const c = nextRing[index + 1];
        const d = nextRing[index];
        if (!b || !c || !d) return;
        sampleTriangle(field, meshIndex, mesh.texture, a, b, c);
        sampleTriangle(field, meshIndex, mesh.texture, a, c, d);
      });
    });
  });
  return field;
}
