import AsyncStorage from '@react-native-async-storage/async-storage';

import type { WeightUnit } from '@/domain/body';
import { getLocalDate } from '@/domain/dates';
import { getWorkoutWeekdays, sortWorkouts, type Week } from '@/domain/planning/week';
import { getBodyStats, saveBodyStats } from '@/store/collections';
import { createStores, type Stores } from '@/store/create-stores';
import { saveWorkout } from '@/store/plan-actions';
import { completeOnboarding } from '@/store/split-actions';
import { createEditedRecord } from '@/store/stored-record';

import type { DevServices } from './dev-services';
import { createSampleBodyWeights, createSampleHistory } from './sample-history';
import { createLongestWeek, createRegularWeek, createTechniqueWeek } from './sample-workouts';

export interface Scenario {
  createWeek: (unit: WeightUnit) => Week;
  unit?: WeightUnit;
  sessionCount?: number;
  weighInCount?: number;
  isPremium?: boolean;
}

/** Null leaves the storage empty. */
export const SCENARIOS: Record<string, Scenario | null> = {
  'fresh-install': null,
  'empty-week': { createWeek: () => [] },
  techniques: { createWeek: createTechniqueWeek },
  regular: { createWeek: createRegularWeek, sessionCount: 40, weighInCount: 45 },
  pounds: { createWeek: createRegularWeek, sessionCount: 40, weighInCount: 45, unit: 'lb' },
  'premium-year': {
    createWeek: createRegularWeek,
    sessionCount: 270,
    weighInCount: 365,
    isPremium: true,
  },
  longest: { createWeek: createLongestWeek, sessionCount: 3, weighInCount: 1 },
  'sessions-0': { createWeek: createRegularWeek, isPremium: true },
  'sessions-5': { createWeek: createRegularWeek, sessionCount: 5, isPremium: true },
  'sessions-100': { createWeek: createRegularWeek, sessionCount: 100, isPremium: true },
  'sessions-1000': { createWeek: createRegularWeek, sessionCount: 1000, isPremium: true },
};

export async function writeScenario(stores: Stores, scenario: Scenario): Promise<void> {
  const { createWeek, unit = 'kg', sessionCount = 0, weighInCount = 0, isPremium } = scenario;
  const nowMs = Date.now();
  const today = getLocalDate(nowMs);
  const week = createWeek(unit);

  completeOnboarding(stores, unit, null);
  const stats = getBodyStats(stores);
  if (weighInCount > 0) saveBodyStats(stores, { ...stats, heightCm: 181 });
  for (const workout of sortWorkouts(week, [])) {
    saveWorkout(stores, workout, getWorkoutWeekdays(week, workout.id));
  }
  stores.sessions.putRecords(
    createSampleHistory(week, sessionCount, today, stats).map((session) =>
      createEditedRecord(session.id, session, undefined, nowMs),
    ),
  );
  stores.bodyWeights.putRecords(
    createSampleBodyWeights(weighInCount, today, stats).map((entry) =>
      createEditedRecord(entry.date, entry, undefined, nowMs),
    ),
  );
  const entitlement = isPremium && (await stores.services.billing.purchase('lifetime'));
  if (entitlement) stores.purchase.update(entitlement);
  await stores.storage.waitForWrites();
}

/** Replaces everything in storage with the scenario called `name`. */
export async function loadScenario(name: string, services: DevServices): Promise<void> {
  const scenario = SCENARIOS[name];
  if (scenario === undefined) {
    throw new Error(
      `Unknown scenario=${name}. Expected one of ${Object.keys(SCENARIOS).join(', ')}.`,
    );
  }
  await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
  if (scenario) await writeScenario(createStores(services), scenario);
}
