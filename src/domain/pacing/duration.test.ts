import {
  buildEntry,
  buildFinishedSession,
  buildSession,
  buildWorkout,
  MINUTE,
  NOW,
  pressDone,
} from '@test/builders';

import {
  estimateEntryMinutes,
  estimateWorkoutMinutes,
  getMinutesUntilEntry,
  getPace,
  getProjectedMinutes,
} from './duration';
import { getDurationMultiplier } from './duration-multiplier';

const entries = [...'ABCDE'].map((name) => buildEntry(name));

describe('the estimate', () => {
  it('is 56 minutes for five exercises of three sets', () => {
    expect(estimateWorkoutMinutes(buildWorkout(entries), 1)).toBe(56);
  });

  it('counts rests with the timer off', () => {
    expect(estimateWorkoutMinutes(buildWorkout(entries, { restOn: false }), 1)).toBe(56);
  });

  it('is scaled by the multiplier', () => {
    expect(estimateWorkoutMinutes(buildWorkout(entries), 1.25)).toBe(70);
  });

  it('charges an entry for its setup, sets and rests', () => {
    const workout = buildWorkout([buildEntry('A', { restSeconds: 180 }), buildEntry('B')]);

    expect(estimateEntryMinutes(workout, 1).get('A')).toBe(3 + 3 + 9);
  });
});

describe('the projection', () => {
  const pace = getPace(buildSession(entries), 1);

  it('stays at 56 minutes throughout a session on pace', () => {
    let session = buildSession(entries);
    let nowMs = NOW;
    for (const { minutes } of pace.estimates) {
      nowMs += minutes * MINUTE;
      expect(getProjectedMinutes(getPace(session, 1), nowMs - MINUTE / 2)).toBe(56);
      session = pressDone(session, 1, nowMs);
    }
  });

  it('grows once the focused step overruns its share', () => {
    expect(getProjectedMinutes(pace, NOW + 13 * MINUTE)).toBe(60);
  });

  it('counts down to an entry', () => {
    expect(getMinutesUntilEntry(pace, 'B', NOW + 4 * MINUTE)).toBe(10);
  });
});

describe('the multiplier', () => {
  it.each([
    ['is 1 without sessions', [], 1],
    ['is the median ratio', [56, 70, 112], 1.25],
    ['averages the two middle ratios', [56, 84], 1.25],
    ['ignores sessions outside 15 to 180 minutes', [14, 181, 84], 1.5],
    ['is at least 0.5', [15], 0.5],
    ['is at most 2', [180], 2],
    ['uses the last 10 sessions', [...Array(10).fill(84), ...Array(11).fill(28)], 1.5],
  ])('%s', (_name, durations, expectedMultiplier) => {
    const history = durations.map((minutes) => buildFinishedSession(entries, { minutes }));

    expect(getDurationMultiplier(history)).toBe(expectedMultiplier);
  });
});
