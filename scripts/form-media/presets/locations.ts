import type { LandmarkLocation } from '../equipment/locations';

export function locateFromHip(x: number, y: number, z = 0): LandmarkLocation {
  return { landmark: 'hip', offset: [x, y, z] };
}

export function locateFromToes(x: number, y: number, z = 0): LandmarkLocation {
  return { landmark: 'toes', offset: [x, y, z] };
}

export function locateFromHand(x: number, y: number, z = 0): LandmarkLocation {
  return { landmark: 'hand', offset: [x, y, z] };
}
