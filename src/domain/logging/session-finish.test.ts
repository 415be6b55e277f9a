import {
  buildEntry,
  buildFinishedSession,
  buildSession,
  buildWorkout,
  createTestId,
  DAY,
  KG_GYM,
  MINUTE,
  NOW,
  pressDone,
} from '@test/builders';

import { finishSession } from './session-finish';
import { createSession } from './session-start';
import { getSessionTotals } from '../history/session-totals';

it('ends a session left overnight 10 minutes after its last set', () => {
  const session = pressDone(buildSession(), 1, NOW + 30 * MINUTE);

  expect(getSessionTotals(finishSession(session, NOW + DAY)).durationMinutes).toBe(40);
});

it('ends no earlier than its last set when the clock is set back', () => {
  const session = pressDone(buildSession(), 1, NOW + 30 * MINUTE);

  expect(getSessionTotals(finishSession(session, NOW - DAY)).durationMinutes).toBe(30);
});

it('counts Monday 23:40 to 00:25 as 45 minutes on Monday', () => {
  const startMs = new Date(2027, 0, 11, 23, 40).getTime();
  const endMs = new Date(2027, 0, 12, 0, 25).getTime();

  const session = finishSession(
    pressDone(createSession(buildWorkout(), KG_GYM, startMs, createTestId), 1, endMs),
    endMs,
  );

  expect([session.date, getSessionTotals(session).durationMinutes]).toEqual(['2027-01-11', 45]);
});

it('sums the volume of the completed working and drop sets', () => {
  const entry = buildEntry('A', { warmupSets: 1, sets: [{}, { weight: 40, isDrop: true }, {}] });

  expect(getSessionTotals(pressDone(buildSession([entry]), 3)).volumeKg).toBe(60 * 8 + 40 * 8);
});

it.each([{ isTimed: true }, { usesAssistance: true }])('counts no volume for %o', (exercise) => {
  expect(getSessionTotals(buildFinishedSession([buildEntry('A', { exercise })])).volumeKg).toBe(0);
});
