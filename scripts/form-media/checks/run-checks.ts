import type { Illustration } from '../illustration';
import type { RenderedPair } from '../render/render-pair';
import { FRAME_NAMES } from '../rig/pose';
import type { ScenePair } from '../scene';
import {
  measureBarClearance,
  measureFloorClearance,
  measurePadContact,
  measureRigidLengths,
  measureSupport,
} from './contact-checks';
import { FORM_RULES } from './form-rules';
import { measureJointRanges, measureMotion, measureReach } from './joint-checks';
import { isWithinLimits, type CheckResult, type Measurement } from './measurement';

function labelResults(
  check: CheckResult['check'],
  frame: CheckResult['frame'],
  measurements: Measurement[],
): CheckResult[] {
  return measurements.map((measurement) => ({ ...measurement, check, frame }));
}

function selectFailures(results: CheckResult[]): CheckResult[] {
  return results.filter((result) => !isWithinLimits(result));
}

/** Returns the failures of every check that needs no rendering. */
export function checkPoses(illustration: Illustration, pair: ScenePair): CheckResult[] {
  const frameResults = FRAME_NAMES.flatMap((frame) => {
    const scene = pair[frame];
    return [
      ...labelResults('reach', frame, measureReach(scene)),
      ...labelResults('jointRange', frame, measureJointRanges(scene)),
      ...labelResults('floor', frame, measureFloorClearance(scene)),
      ...labelResults('support', frame, measureSupport(scene)),
      ...labelResults('barClearance', frame, measureBarClearance(scene)),
      ...(illustration.rules ?? []).flatMap((rule) =>
        labelResults(rule, frame, [FORM_RULES[rule](scene.skeleton, pair.start.skeleton)]),
      ),
    ];
  });
  return selectFailures([
    ...frameResults,
    ...labelResults('padContact', 'both', measurePadContact(pair)),
    ...labelResults('rigidLength', 'both', measureRigidLengths(pair)),
    ...labelResults('motion', 'both', measureMotion(pair)),
  ]);
}

export function checkMuscleVisibility({ start, end }: RenderedPair): CheckResult[] {
  const value = Math.max(start.muscleArea, end.muscleArea);
  return selectFailures([
    {
      check: 'muscleVisibility',
      frame: 'both',
      subject: 'highlighted area',
      value,
      unit: 'cm²',
      minimum: 30,
    },
  ]);
}
