import {
  BARBELL,
  buildEntry,
  buildSession,
  getPendingSetIds,
  getWeights,
  NOW,
  pressDone,
} from '@test/builders';

import type { CurrentSession } from '../session';
import { markSetCompleted, reopenSet } from './set-logging';
import { getFocusedStep } from './steps';

const LINKED = { supersetWithNext: true };
const DROP = { isDrop: true };

/** Presses Done to the end, and lists each set id with a dot for each rest. */
function listSetsAndRests(session: CurrentSession): string[] {
  const step = getFocusedStep(session);
  if (!step) return [];
  const updatedSession = pressDone(session, 1);
  return [step.set.id, ...(updatedSession.rest ? ['·'] : []), ...listSetsAndRests(updatedSession)];
}

it.each([
  ['straight sets', [buildEntry('A', { sets: 2 }), buildEntry('B', { sets: 1 })], 'A1 · A2 · B1 ·'],
  [
    'a superset of three with unequal sets',
    [
      buildEntry('A', LINKED),
      buildEntry('B', { sets: 2, ...LINKED }),
      buildEntry('C', { sets: 1 }),
    ],
    'A1 B1 C1 · A2 B2 · A3 ·',
  ],
  [
    'a double drop inside a superset',
    [buildEntry('A', { sets: [{}, DROP, DROP, {}], ...LINKED }), buildEntry('B', { sets: 2 })],
    'A1 A2 A3 B1 · A4 B2 ·',
  ],
  [
    'the warmups of a superset',
    [
      buildEntry('A', { sets: 1, warmupSets: 1, ...LINKED }),
      buildEntry('B', { sets: 1, warmupSets: 1 }),
    ],
    'A-w0 · B-w0 · A1 B1 ·',
  ],
])('orders the sets and rests of %s', (_name, entries, expectedOrder) => {
  expect(listSetsAndRests(buildSession(entries)).join(' ')).toBe(expectedOrder);
});

it('prefills a warmup with half the first working weight', () => {
  const session = buildSession([
    buildEntry('A', { exercise: BARBELL, sets: 1, weight: 82.5, warmupSets: 1 }),
  ]);

  expect(getWeights(session)).toEqual([42.5, 82.5]);
});

it('leaves out warmups while the warmup is off', () => {
  const session = buildSession([buildEntry('A', { sets: 1, warmupSets: 2 })], { warmupOn: false });

  expect(getPendingSetIds(session)).toEqual(['A1']);
});

it.each([
  ['unweighted', { weight: 0 }],
  ['timed', { exercise: { isTimed: true } }],
  ['assisted', { exercise: { usesAssistance: true } }],
])('gives no warmup to an exercise that is %s', (_name, options) => {
  const session = buildSession([buildEntry('A', { sets: 1, warmupSets: 2, ...options })]);

  expect(getPendingSetIds(session)).toEqual(['A1']);
});

it('skips the earlier warmups and drop sets when a working set is completed', () => {
  const session = buildSession([buildEntry('A', { sets: [{}, DROP, {}, DROP], warmupSets: 1 })]);

  expect(getPendingSetIds(markSetCompleted(session, 'A3', NOW))).toEqual(['A1', 'A4']);
});

it('focuses a reopened set', () => {
  const session = reopenSet(pressDone(buildSession(), 2), 'A1');

  expect(getPendingSetIds(session)).toEqual(['A1', 'A3']);
});
