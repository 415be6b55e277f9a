import { skipEntry } from '@/domain/logging/queue-editing';
import { applyOverload, getOverloadSuggestions } from '@/domain/summary/overload';
import { createLongestWeek } from '@dev/sample-workouts';
import { buildEntry, buildWorkout, getPendingSetIds, getWeights, pressDone } from '@test/builders';
import { launchPhone, type Phone, relaunchPhone } from '@test/phone';

async function startSession(workout = buildWorkout()) {
  const phone = await launchPhone();
  phone.workouts.save(workout.id, workout);
  phone.currentSession.start(workout);
  return phone;
}

function logSets(phone: Phone, count: number) {
  phone.currentSession.update((session) => pressDone(session, count, Date.now()));
}

function getSession(phone: Phone) {
  return phone.currentSession.getState().session!;
}

function saveWithOverload({ currentSession }: Phone) {
  const { plan, session } = currentSession.getState();
  if (!plan || !session) return;
  const [suggestion] = getOverloadSuggestions(plan, plan, session, 'kg');
  currentSession.save((workout) => applyOverload(workout, suggestion!, 'kg'));
}

it('resumes at the same set and rest after a kill', async () => {
  const phone = await startSession();
  logSets(phone, 1);

  expect(getSession(await relaunchPhone(phone))).toEqual(getSession(phone));
});

it('keeps the active session when another is started', async () => {
  const phone = await startSession();

  phone.currentSession.start(buildWorkout(undefined, { name: 'Pull' }));

  expect(getSession(phone).workoutName).toBe('Push');
});

it('undoes one action at a time', async () => {
  const phone = await startSession();
  logSets(phone, 1);
  phone.currentSession.update((session) => skipEntry(session, 'A'));

  phone.currentSession.undo();

  expect(getPendingSetIds(getSession(phone))).toEqual(['A2', 'A3']);
});

it('is not changed by editing its workout', async () => {
  const phone = await startSession();

  phone.workouts.save('push', buildWorkout([buildEntry('Z')]));

  expect(getPendingSetIds(getSession(await relaunchPhone(phone)))).toEqual(['A1', 'A2', 'A3']);
});

it('leaves nothing of a discarded session in storage', async () => {
  const phone = await startSession();
  logSets(phone, 1);

  phone.currentSession.discard();
  await phone.storage.waitForWrites();

  expect([...phone.backend.values.keys()]).toEqual(['formatVersion', 'workout/push']);
});

it('keeps a finished session out of History until Save', async () => {
  const phone = await startSession();
  logSets(phone, 3);

  phone.currentSession.finish();

  expect(phone.sessions.getState().items).toEqual([]);
});

it('writes less than 10 KB for one set of a workout with 13 exercises and 48 sets', async () => {
  const phone = await startSession(createLongestWeek()[0]!);
  logSets(phone, 47);
  await phone.storage.waitForWrites();
  phone.backend.writtenLength = 0;

  logSets(phone, 1);
  await phone.storage.waitForWrites();

  expect(phone.backend.writtenLength).toBeLessThan(10_240);
});

it('saves the session and raises the plan exactly once, wherever Save is killed', async () => {
  const phone = await startSession();
  logSets(phone, 3);
  phone.currentSession.finish();
  await phone.storage.waitForWrites();
  const firstSnapshotIndex = phone.backend.snapshots.length - 1;
  saveWithOverload(phone);
  await phone.storage.waitForWrites();

  for (const values of phone.backend.snapshots.slice(firstSnapshotIndex)) {
    const relaunched = await launchPhone({ values });
    saveWithOverload(relaunched);

    expect(relaunched.sessions.getState().items).toEqual(phone.sessions.getState().items);
    expect(getWeights(relaunched.workouts.find('push')!)).toEqual([61, 61, 61]);
  }
});

it('keeps the note through Undo', async () => {
  const phone = await startSession();
  logSets(phone, 1);
  phone.currentSession.setNote('Tired');

  phone.currentSession.undo();

  expect(getSession(phone).note).toBe('Tired');
});
