import { getLandmark } from './landmarks';
import { mergePoses } from './merge-poses';
import { solveSkeleton } from './skeleton';
import { getDistance } from '../geometry/vector';

it('mirrors a shared hand target for the left arm', () => {
  const skeleton = solveSkeleton({ position: [0, 94], arms: { target: [30, 130, 25] } });

  expect(getDistance(getLandmark(skeleton, 'hand', 'left'), [30, 130, -25])).toBeCloseTo(0);
});

it('keeps the toes on the floor during a heel raise', () => {
  const skeleton = solveSkeleton({ position: [0, 98], legs: { target: [0, 0], heelRaise: 40 } });

  expect(getLandmark(skeleton, 'toes')[1]).toBeCloseTo(0);
});

it('keeps a shoulder anchor at its position when the spine bends', () => {
  const { chest } = solveSkeleton({ anchor: 'shoulders', position: [5, 150], spineFlexion: 40 });

  expect(getDistance(chest.origin, [5, 150, 0])).toBeCloseTo(0);
});

it('discards only the inherited placement when an override places a limb', () => {
  const pose = mergePoses(
    { arms: { target: [0, 100], grip: 'pronated' } },
    { arms: { angles: [90] } },
  );

  expect(pose.arms).toEqual({ angles: [90], grip: 'pronated' });
});
