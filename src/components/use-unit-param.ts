import { useLocalSearchParams } from 'expo-router';

import type { WeightUnit } from '@/domain/body';

/** Returns the unit chosen on the welcome screen, which is not stored until onboarding ends. */
export function useUnitParam(): WeightUnit {
  return useLocalSearchParams().unit === 'lb' ? 'lb' : 'kg';
}
