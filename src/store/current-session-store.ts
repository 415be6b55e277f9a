import { createStore, type StoreApi } from 'zustand';

import { finishSession, resumeSession } from '@/domain/logging/session-finish';
import { createSession } from '@/domain/logging/session-start';
import { type CurrentSession, currentSessionSchema, finishedSessionSchema } from '@/domain/session';
import { type Workout, workoutSchema } from '@/domain/workout';
import { createId } from '@/services/create-id';

import { type Collections, getBodyStats } from './collections';
import type { Storage } from './storage';

/** The key includes the id, so that a new session never overwrites an unreadable one. */
const SESSION_KEY_PREFIX = 'currentSession/';

/** The plan has its own key, so that logging a set does not rewrite it. */
const PLAN_KEY = 'currentPlan';

interface CurrentSessionState {
  /** The active session, or the finished one that Summary has not saved yet. */
  session: CurrentSession | null;
  /** The workout as it was at Start. */
  plan: Workout | null;
  undoStack: CurrentSession[];
}

export type SessionTransition = (session: CurrentSession) => CurrentSession;

export interface CurrentSessionStore extends StoreApi<CurrentSessionState> {
  load(storageKeys: readonly string[]): Promise<void>;
  /** Has no effect while another session is current. */
  start(workout: Workout): void;
  /** Applies an undoable action. */
  update(transition: SessionTransition): void;
  undo(): void;
  finish(): void;
  resume(): void;
  setNote(note: string): void;
  /** Moves the finished session to History, and applies `updateWorkout` to its workout. */
  save(updateWorkout: (workout: Workout) => Workout): void;
  discard(): void;
}

const EMPTY_STATE: CurrentSessionState = { session: null, plan: null, undoStack: [] };

export function createCurrentSessionStore(
  storage: Storage,
  collections: Collections,
): CurrentSessionStore {
  const store = createStore(() => EMPTY_STATE);

  function writeSession(session: CurrentSession, undoStack: CurrentSession[]): void {
    storage.write([[SESSION_KEY_PREFIX + session.id, session]]);
    store.setState({ session, undoStack });
  }

  function updateWithoutUndo(transition: SessionTransition): void {
    const { session, undoStack } = store.getState();
    if (session) writeSession(transition(session), undoStack);
  }

  function removeSession(): void {
    const { session } = store.getState();
    if (session) storage.remove([SESSION_KEY_PREFIX + session.id]);
    storage.remove([PLAN_KEY]);
    store.setState(EMPTY_STATE);
  }

  return {
    ...store,
    async load(storageKeys) {
      const sessionKeys = storageKeys.filter((key) => key.startsWith(SESSION_KEY_PREFIX));
      const [session] = await storage.read(sessionKeys, currentSessionSchema);
      if (!session) return;
      const [plan = null] = await storage.read([PLAN_KEY], workoutSchema);
      store.setState({ session, plan });
      // The app was killed during Save, after the session had reached History.
      if (collections.sessions.find(session.id)) removeSession();
    },
    start(workout) {
      if (store.getState().session) return;
      storage.write([[PLAN_KEY, workout]]);
      store.setState({ plan: workout });
      writeSession(createSession(workout, getBodyStats(collections), Date.now(), createId), []);
    },
    update(transition) {
      const { session, undoStack } = store.getState();
      if (session) writeSession(transition(session), [...undoStack, session]);
    },
    undo() {
      const { session, undoStack } = store.getState();
      const previousSession = undoStack.at(-1);
      if (!session || !previousSession) return;
      writeSession({ ...previousSession, note: session.note }, undoStack.slice(0, -1));
    },
    finish: () => updateWithoutUndo((session) => finishSession(session, Date.now())),
    resume: () => updateWithoutUndo(resumeSession),
    setNote: (note) => updateWithoutUndo((session) => ({ ...session, note })),
    save(updateWorkout) {
      const { session } = store.getState();
      if (!session) return;
      // The plan is written first: if the app is killed after that, Summary reopens.
      const workout = collections.workouts.find(session.workoutId);
      const updatedWorkout = workout && updateWorkout(workout);
      if (updatedWorkout && updatedWorkout !== workout) {
        collections.workouts.save(updatedWorkout.id, updatedWorkout);
      }
      collections.sessions.save(session.id, finishedSessionSchema.parse(session));
      removeSession();
    },
    discard: removeSession,
  };
}
