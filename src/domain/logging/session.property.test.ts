import * as fc from 'fast-check';

import {
  createActionsArbitrary,
  pickItem,
  pickReplacement,
  PROPERTY_OPTIONS,
  workoutArbitrary,
} from '@test/arbitraries';
import { buildEntry, createTestId, editSet, KG_GYM, NOW, pressDone } from '@test/builders';

import { fitSchedule } from '../pacing/fit';
import { createSessionFitInput } from '../pacing/fit-inputs';
import { type CurrentSession, currentSessionSchema, type SessionEntry } from '../session';
import { applyPlanChanges } from '../summary/plan-change';
import { getPlanChanges } from '../summary/plan-changes';
import { getNextLine } from '../text/next-line';
import { updateEntry } from '../update-entry';
import { type Workout, workoutSchema } from '../workout';
import { swapExercise } from './exercise-swap';
import * as queue from './queue-editing';
import { createSession } from './session-start';
import { addDropSet, addWorkingSet, removeLoggedSet } from './set-editing';
import { markSetCompleted } from './set-logging';
import { getFocusedStep, hasPendingSet } from './steps';

type Action = (session: CurrentSession, entry: SessionEntry, seed: number) => CurrentSession;

const ACTIONS: Record<string, Action> = {
  done: (session) => pressDone(session, 1),
  doneOnAnyRow: (session, { sets }, seed) =>
    markSetCompleted(session, pickItem(sets, seed).id, NOW),
  doNow: (session, { id }) => queue.moveGroupToFocus(session, id),
  doLast: (session, { id }) => queue.moveGroupToEnd(session, id),
  drag: (session, { id }, seed) => queue.moveGroupToIndex(session, id, seed % 6),
  unlink: (session, { id }) => queue.unlinkEntry(session, id),
  skip: (session, { id }) => queue.skipEntry(session, id),
  restore: (session, { id }) => queue.restoreEntry(session, id),
  swap: (session, { id }, seed) =>
    swapExercise(session, id, pickReplacement(seed), KG_GYM, createTestId),
  addEntry: (session) => queue.addSessionEntries(session, [buildEntry(`${createTestId()}-`)]),
  addSet: (session, entry) =>
    updateEntry(session, entry.id, () => addWorkingSet(entry, createTestId)),
  addDrop: (session, entry, seed) =>
    updateEntry(session, entry.id, () =>
      addDropSet(entry, pickItem(entry.sets, seed).id, KG_GYM, createTestId),
    ),
  removeSet: (session, entry, seed) =>
    updateEntry(session, entry.id, () => removeLoggedSet(entry, pickItem(entry.sets, seed).id)),
  editWeight: (session, { sets }, seed) =>
    editSet(session, pickItem(sets, seed).id, 'weight', seed),
  fit: (session, _entry, seed) => ({
    ...session,
    ...fitSchedule(createSessionFitInput(session, null, 1, NOW), 10 + (seed % 60)),
  }),
};

/** Calls `check` with the session before and after each random action on a random workout. */
function checkEveryAction(
  check: (after: CurrentSession, before: CurrentSession, plan: Workout) => void,
) {
  const property = fc.property(
    workoutArbitrary,
    createActionsArbitrary(ACTIONS),
    (plan, actions) => {
      let session = createSession(plan, KG_GYM, NOW, createTestId);
      for (const [name, entrySeed, seed] of actions) {
        const updatedSession = ACTIONS[name]!(session, pickItem(session.entries, entrySeed), seed);
        check(updatedSession, session, plan);
        session = updatedSession;
      }
    },
  );
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 150 });
}

function findNextFocusedEntryId(session: CurrentSession): string | undefined {
  const entryId = getFocusedStep(session)?.entry.id;
  const nextSession = pressDone(session, 1);
  const nextEntryId = getFocusedStep(nextSession)?.entry.id;
  return nextEntryId && nextEntryId === entryId ? findNextFocusedEntryId(nextSession) : nextEntryId;
}

function listCompletedSets({ entries }: CurrentSession) {
  return entries.flatMap(({ exerciseId, sets }) =>
    sets.filter((set) => set.completed).map((set) => `${exerciseId}/${set.id}`),
  );
}

it('names the exercise that takes focus next when Done is pressed repeatedly', () => {
  checkEveryAction((session) => {
    expect(getNextLine(session, KG_GYM, 0).entry?.id).toBe(findNextFocusedEntryId(session));
  });
});

it('says "Last exercise" exactly when one entry is pending', () => {
  checkEveryAction((session) => {
    const pendingCount = session.entries.filter(hasPendingSet).length;
    expect(getNextLine(session, KG_GYM, 0).label === 'Last exercise').toBe(pendingCount === 1);
  });
});

it('loses no completed set', () => {
  checkEveryAction((after, before) => {
    expect(listCompletedSets(after)).toEqual(expect.arrayContaining(listCompletedSets(before)));
  });
});

it('stays readable from storage', () => {
  checkEveryAction((session) =>
    expect(currentSessionSchema.safeParse(session).error).toBeUndefined(),
  );
});

it('proposes only plan changes that leave a valid workout', () => {
  checkEveryAction((session, _before, plan) => {
    const updatedPlan = applyPlanChanges(plan, getPlanChanges(plan, session, 'kg'));
    expect(workoutSchema.safeParse(updatedPlan).error).toBeUndefined();
  });
});

it('proposes plan changes that can be applied twice with the same result', () => {
  checkEveryAction((session, _before, plan) => {
    const changes = getPlanChanges(plan, session, 'kg');
    const updatedPlan = applyPlanChanges(plan, changes);
    expect(applyPlanChanges(updatedPlan, changes)).toEqual(updatedPlan);
  });
});
