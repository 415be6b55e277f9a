import { SPLITS } from '@/catalog/split-definitions';
import { getBodyStats, getWeek } from '@/store/collections';
import { changePlanWithUndo, deleteWorkout, saveWorkout } from '@/store/plan-actions';
import { applySplit, completeOnboarding } from '@/store/split-actions';
import { buildFinishedSession, buildWorkout, DAY, NOW } from '@test/builders';
import { FakeApi } from '@test/FakeApi';
import { EMAIL, launchPhone, launchSignedInPhone, type Phone } from '@test/phone';

import { getQueuedRecords } from './record-mapper';
import { runSync } from './run-sync';

let api: FakeApi;
let phone: Phone;
let otherPhone: Phone;

beforeEach(async () => {
  api = new FakeApi();
  phone = await launchSignedInPhone(api);
  otherPhone = await launchSignedInPhone(api);
});

afterEach(() => jest.useRealTimers());

function saveName({ workouts }: Phone, name: string, editTimeMs = NOW) {
  workouts.save('push', buildWorkout(undefined, { name }), editTimeMs);
}

async function syncInOrder(...phones: Phone[]) {
  for (const nextPhone of phones) await runSync(nextPhone);
}

it('restores a log of several batches and pages', async () => {
  for (let daysAgo = 0; daysAgo < 210; daysAgo += 1) {
    const session = buildFinishedSession(undefined, { daysAgo });
    phone.sessions.save(session.id, session);
  }

  await syncInOrder(phone, otherPhone);

  expect(otherPhone.sessions.getState().items).toEqual(phone.sessions.getState().items);
});

it.each([
  ['keeps a later local edit', NOW + 1, 'Local'],
  ['takes the server version on a tie', NOW, 'Remote'],
])('%s', async (_name, editTimeMs, expectedName) => {
  saveName(otherPhone, 'Remote');
  saveName(phone, 'Local', editTimeMs);

  await syncInOrder(otherPhone, phone);

  expect(phone.workouts.find('push')?.name).toBe(expectedName);
});

it('lets a phone with a slow clock edit what it has downloaded', async () => {
  saveName(otherPhone, 'First');
  await syncInOrder(otherPhone, phone);

  saveName(phone, 'Second', NOW - DAY);
  await syncInOrder(phone, otherPhone);

  expect(otherPhone.workouts.find('push')?.name).toBe('Second');
});

it('uploads an edit that was made during an upload', async () => {
  saveName(phone, 'First');
  api.onResponse = (route) => {
    if (route === 'PUT /sync' && phone.workouts.find('push')?.name === 'First')
      saveName(phone, 'Second');
  };

  await runSync(phone);

  expect(api.getRecords(EMAIL)).toMatchObject([{ data: { name: 'Second' } }]);
});

it('deletes on the other phone', async () => {
  saveName(phone, 'Push');
  await syncInOrder(phone, otherPhone);

  phone.workouts.remove('push');
  await syncInOrder(phone, otherPhone);

  expect(otherPhone.workouts.getState().items).toEqual([]);
});

it("replaces a split picked before signing in with the account's plan", async () => {
  completeOnboarding(phone, 'lb', SPLITS[0]);
  completeOnboarding(otherPhone, 'kg', SPLITS[1]!);

  await syncInOrder(phone, otherPhone, phone);

  expect(getWeek(otherPhone).map((workout) => workout?.name)).toEqual([
    'Push',
    undefined,
    'Pull',
    undefined,
    'Legs',
    undefined,
    undefined,
  ]);
  expect(phone.workouts.getState().items).toHaveLength(3);
});

it("replaces the unit picked before signing in with the account's", async () => {
  completeOnboarding(phone, 'lb', null);
  completeOnboarding(otherPhone, 'kg', null);

  await syncInOrder(phone, otherPhone);

  expect(getBodyStats(otherPhone).unit).toBe('lb');
});

it('misses no record, wherever a download is killed', async () => {
  completeOnboarding(phone, 'kg', SPLITS[0]);
  await runSync(phone);
  await otherPhone.storage.waitForWrites();
  const firstSnapshotIndex = otherPhone.backend.snapshots.length;
  await runSync(otherPhone);
  await otherPhone.storage.waitForWrites();

  for (const values of otherPhone.backend.snapshots.slice(firstSnapshotIndex)) {
    const relaunched = await launchPhone({ values, api });
    await relaunched.services.tokenStore.setToken(EMAIL);
    await runSync(relaunched);

    expect(getWeek(relaunched)).toEqual(getWeek(phone));
  }
});

it.each(['offline', 'lostResponse', 401, 403, 429, 500] as const)(
  'keeps a record queued after the failure %p',
  async (failure) => {
    saveName(phone, 'Push');
    api.failure = failure;
    api.failsUploadsOnly = true;

    await expect(runSync(phone)).rejects.toThrow();

    expect(getQueuedRecords(phone)).toHaveLength(1);
  },
);

it('gives up on a request after 15 s', async () => {
  jest.useFakeTimers();
  api.delayMs = 16_000;

  const outcome = runSync(phone).catch((error: Error) => error.message);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await outcome).toBe('The request was aborted.');
});

it('reports a rejected record once', async () => {
  const showNotice = jest.spyOn(phone.messages, 'showNotice');
  api.rejectedIds = ['push'];
  saveName(phone, 'Push');

  await syncInOrder(phone, phone);

  expect(showNotice.mock.calls).toEqual([
    ["1 item couldn't be backed up, but will stay on this phone."],
  ]);
});

it('keeps a split that was picked on Week after another phone had dropped it', async () => {
  completeOnboarding(phone, 'kg', SPLITS[0]);
  await runSync(phone);
  applySplit(phone, SPLITS[2]!, 'kg', NOW);
  applySplit(otherPhone, SPLITS[0], 'kg', NOW + 1);

  await syncInOrder(phone, otherPhone, phone);

  expect(getWeek(phone).flatMap((workout) => workout?.name ?? [])).toEqual([
    'Push',
    'Pull',
    'Legs',
  ]);
});

it('does not overwrite an edited split workout by saving or restoring an unedited one', async () => {
  [phone, otherPhone].forEach((stores) => completeOnboarding(stores, 'kg', SPLITS[0]));
  const workout = getWeek(phone)[0]!;
  phone.workouts.save(workout.id, { ...workout, name: 'Mine' }, Date.now() - DAY);

  saveWorkout(otherPhone, workout, [0]);
  changePlanWithUndo(otherPhone, 'Deleted', () => deleteWorkout(otherPhone, workout.id));
  otherPhone.messages.getState().toast?.onUndo?.();
  await syncInOrder(phone, otherPhone);

  expect(getWeek(otherPhone)[0]?.name).toBe('Mine');
});

it('uploads no displaced split workout after an interrupted first download', async () => {
  completeOnboarding(phone, 'kg', SPLITS[0]);
  completeOnboarding(otherPhone, 'kg', SPLITS[1]!);
  await runSync(phone);
  api.onResponse = () => (api.failure = 'offline');
  await expect(runSync(otherPhone)).rejects.toThrow();

  Object.assign(api, { failure: null, onResponse() {} });
  await runSync(otherPhone);

  expect(api.getRecords(EMAIL).filter(({ type }) => type === 'workout')).toHaveLength(3);
});
