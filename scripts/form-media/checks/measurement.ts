import type { RuleName } from './form-rules';

type CheckName =
  | 'reach'
  | 'jointRange'
  | 'floor'
  | 'support'
  | 'padContact'
  | 'barClearance'
  | 'rigidLength'
  | 'motion'
  | 'muscleVisibility';

/** A measured value and its inclusive limits. */
export interface Measurement {
  subject: string;
  value: number;
  unit: 'cm' | 'cm²' | 'degrees';
  minimum?: number;
  maximum?: number;
}

export interface CheckResult extends Measurement {
  check: CheckName | RuleName;
  frame: 'start' | 'end' | 'both';
}

export function isWithinLimits({
  value,
  minimum = -Infinity,
  maximum = Infinity,
}: Measurement): boolean {
  return value >= minimum && value <= maximum;
}

export function formatFailure({
  frame,
  check,
  subject,
  value,
  unit,
  minimum,
  maximum,
}: CheckResult): string {
  const limit =
    minimum !== undefined && value < minimum ? `at least ${minimum}` : `at most ${maximum}`;
  return `[${frame}] ${check}: ${subject} is ${value.toFixed(1)} ${unit}, expected ${limit}`;
}
