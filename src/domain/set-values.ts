import type { SetValues } from './entry';

export type SetField = keyof SetValues;

export interface SetChange {
  setId: string;
  field: SetField;
  /** In kilograms if `field` is `weight`. */
  value: number;
}

/** A set's quantity is its reps, or its seconds if the exercise is timed. */
export function getQuantityField(set: SetValues): 'reps' | 'holdSeconds' {
  return set.holdSeconds === undefined ? 'reps' : 'holdSeconds';
}

export function getQuantity(set: SetValues): number {
  return set.holdSeconds ?? set.reps ?? 0;
}

/** Returns the weight and quantity of `set`, without its id and flags. */
export function pickSetValues(set: SetValues): SetValues {
  return { weight: set.weight, [getQuantityField(set)]: getQuantity(set) };
}

export function applySetChange<Values extends SetValues>(set: Values, change: SetChange): Values {
  return { ...set, [change.field]: change.value };
}
