import {
  buildEntry,
  buildSession,
  createTestId,
  editSet,
  getPendingSetIds,
  getWeights,
  KG_GYM,
  pressDone,
} from '@test/builders';

import { updateEntry } from '../update-entry';
import { addDropSet, addWorkingSet, removeLoggedSet } from './set-editing';

it('carries a weight to the later sets that had the same weight', () => {
  const session = buildSession([buildEntry('A', { sets: [{}, {}, { weight: 70 }, {}] })]);

  expect(getWeights(editSet(session, 'A2', 'weight', 65))).toEqual([60, 65, 70, 65]);
});

it('does not carry a weight to a completed set', () => {
  expect(getWeights(editSet(pressDone(buildSession(), 2), 'A1', 'weight', 65))).toEqual([
    65, 60, 65,
  ]);
});

it('updates only the pending warmups with the first working weight', () => {
  const session = pressDone(buildSession([buildEntry('A', { sets: 1, warmupSets: 2 })]), 1);

  expect(getWeights(editSet(session, 'A1', 'weight', 100))).toEqual([30, 50, 100]);
});

it('changes the reps of one set only', () => {
  const session = editSet(buildSession(), 'A1', 'reps', 6);

  expect(session.entries[0]?.sets.map((set) => set.reps)).toEqual([6, 8, 8]);
});

it('adds a copy of the last working set', () => {
  const session = buildSession([
    buildEntry('A', { sets: [{ weight: 70 }, { weight: 50, isDrop: true }] }),
  ]);

  const updatedSession = updateEntry(session, 'A', (entry) => addWorkingSet(entry, createTestId));

  expect(getWeights(updatedSession)).toEqual([70, 50, 70]);
});

it('refuses a 31st set', () => {
  const session = buildSession([buildEntry('A', { sets: 30 })]);

  expect(() => updateEntry(session, 'A', (entry) => addWorkingSet(entry, createTestId))).toThrow(
    'An exercise holds up to 30 sets.',
  );
});

it('inserts a lighter drop set after its working set', () => {
  const session = updateEntry(buildSession(), 'A', (entry) =>
    addDropSet(entry, 'A1', KG_GYM, createTestId),
  );

  expect(getWeights(session)).toEqual([60, 47.5, 60, 60]);
});

it('removes a working set together with its drop sets', () => {
  const session = buildSession([buildEntry('A', { sets: [{}, { isDrop: true }, {}] })]);

  expect(
    getPendingSetIds(updateEntry(session, 'A', (entry) => removeLoggedSet(entry, 'A1'))),
  ).toEqual(['A3']);
});

it('keeps the only working set', () => {
  const session = buildSession([buildEntry('A', { sets: 1 })]);

  expect(
    getPendingSetIds(updateEntry(session, 'A', (entry) => removeLoggedSet(entry, 'A1'))),
  ).toEqual(['A1']);
});
