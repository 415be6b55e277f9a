import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';
import * as fc from 'fast-check';

import { bodyStatsSchema, bodyWeightSchema } from '@/domain/body';
import { EQUIPMENT_TYPES, exerciseSchema, MUSCLES } from '@/domain/exercise';
import { finishedSessionSchema } from '@/domain/session';
import { weekPlanDaySchema, workoutSchema } from '@/domain/workout';
import { pickItem, PROPERTY_OPTIONS, workoutArbitrary } from '@test/arbitraries';
import { buildExercise, buildFinishedSession, LB_GYM } from '@test/builders';

import { PASSWORD } from './support/accounts';
import { API_PORT } from './support/environment';

test.use({ baseURL: `http://localhost:${API_PORT}` });

function buildRecord(type: string, id: string, data: unknown) {
  return { type, id, data, deleted: false, updatedAt: new Date(0).toISOString() };
}

function generateRecords() {
  const textArbitrary = fc.string({ unit: 'binary', maxLength: 15 }).map((text) => `x${text}`);
  const samples = fc.sample(fc.tuple(workoutArbitrary, textArbitrary), {
    ...PROPERTY_OPTIONS,
    numRuns: 60,
  });
  return samples.flatMap(([workout, text], index) => {
    const id = `id${index}`;
    const traits = {
      name: text,
      primaryMuscles: [pickItem(MUSCLES, index)],
      equipment: pickItem(EQUIPMENT_TYPES, index),
    };
    return [
      buildRecord('workout', id, workoutSchema.parse({ ...workout, id, name: text })),
      buildRecord(
        'session',
        id,
        finishedSessionSchema.parse({ ...buildFinishedSession(workout.entries), id, note: text }),
      ),
      buildRecord('customExercise', id, exerciseSchema.parse(buildExercise(id, traits))),
    ];
  });
}

test("the server returns unchanged whatever the app's schemas accept", async ({ request }) => {
  const credentials = { email: `${randomUUID()}@example.com`, password: PASSWORD };
  const { token } = await (await request.post('/auth/signup', { data: credentials })).json();
  const headers = { Authorization: `Bearer ${token}` };
  const receipt = JSON.stringify({
    transactionId: randomUUID(),
    plan: 'lifetime',
    expiresAt: null,
  });
  await request.put('/account/entitlement', { headers, data: { receipt } });
  const records = [
    ...generateRecords(),
    buildRecord('weekPlanDay', '6', weekPlanDaySchema.parse({ weekday: 6, workoutId: null })),
    buildRecord(
      'bodyWeight',
      '2028-02-29',
      bodyWeightSchema.parse({ date: '2028-02-29', weightKg: 400 }),
    ),
    buildRecord('bodyStats', 'bodyStats', bodyStatsSchema.parse({ ...LB_GYM, heightCm: 180.34 })),
  ];

  await request.put('/sync', { headers, data: { records } });

  expect((await (await request.get('/sync', { headers })).json()).records).toEqual(records);
});
