import { isolateRightLeg } from './lower-body-presets';
import type { PoseSet } from '../../illustration';
import { LEG_EXTENSION } from '../legs/leg-machines';

export const POSES: PoseSet = { 'single-leg-extension': isolateRightLeg(LEG_EXTENSION) };
