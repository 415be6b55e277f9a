import { buildFinishedSession, buildWorkout } from '@test/builders';
import { createPhone, launchPhone, relaunchPhone } from '@test/phone';
import storageFormat1 from '@test/storage-format-1.json';

import { mapCollections } from './collections';
import { loadStores } from './load-stores';

async function launchWithCorruptRecord(json = '{"id":') {
  const phone = await launchPhone();
  phone.workouts.save('push', buildWorkout());
  phone.backend.values.set('workout/corrupt', json);
  return relaunchPhone(phone);
}

it.each(['{"id":', '{"id":"corrupt"}'])(
  'loads the other records beside the corrupt %p',
  async (json) => {
    expect((await launchWithCorruptRecord(json)).workouts.getState().items).toEqual([
      buildWorkout(),
    ]);
  },
);

it('leaves a corrupt record untouched', async () => {
  const phone = await relaunchPhone(await launchWithCorruptRecord());

  expect(phone.backend.values.get('workout/corrupt')).toBe('{"id":');
});

it('reports a corrupt record at one launch only', async () => {
  const phone = await launchWithCorruptRecord();

  expect(phone.messages.getState().notices).toEqual([
    expect.stringContaining("1 saved item couldn't be read"),
  ]);
  expect((await relaunchPhone(phone)).messages.getState().notices).toEqual([]);
});

it('refuses a newer storage format without writing to it', async () => {
  const phone = await launchPhone({ values: new Map([['formatVersion', '2']]) });
  await phone.storage.waitForWrites();

  expect([phone.loadStatus.getState(), phone.backend.writtenLength]).toEqual(['newerFormat', 0]);
});

it('reports storage that cannot be read', async () => {
  const phone = createPhone();
  jest.spyOn(phone.backend, 'getAllKeys').mockRejectedValue(new Error('I/O error'));

  await loadStores(phone);

  expect(phone.loadStatus.getState()).toBe('failed');
});

it('has the newest sessions for the first frame, and the older ones afterwards', async () => {
  const sessions = Array.from({ length: 50 }, (_, daysAgo) =>
    buildFinishedSession(undefined, { daysAgo }),
  );
  const firstPhone = await launchPhone();
  sessions.forEach((session) => firstPhone.sessions.save(session.id, session));
  await firstPhone.storage.waitForWrites();
  const phone = createPhone({ values: firstPhone.backend.values });
  const sessionsByStatus: Record<string, unknown> = {};
  phone.loadStatus.subscribe(
    (status) => (sessionsByStatus[status] = phone.sessions.getState().items),
  );

  await loadStores(phone);

  expect(sessionsByStatus).toEqual({ partial: sessions.slice(0, 10), complete: sessions });
});

it('loads the other records when reading one of them fails', async () => {
  const { backend } = await launchWithCorruptRecord();
  const phone = createPhone({ values: backend.values });
  jest
    .spyOn(phone.backend, 'multiGet')
    .mockImplementation((keys) =>
      keys.includes('workout/corrupt')
        ? Promise.reject(new Error('Row too big'))
        : backend.multiGet(keys),
    );

  await loadStores(phone);

  expect(phone.workouts.getState().items).toEqual([buildWorkout()]);
});

it('opens everything that was stored in format 1', async () => {
  const entries = Object.entries(storageFormat1).map(
    ([key, value]) => [key, JSON.stringify(value)] as const,
  );

  const phone = await launchPhone({ values: new Map(entries) });

  expect(phone.storage.status.getState().unreadableKeys).toEqual([]);
  expect(mapCollections(phone, (collection) => collection.getState().items.length)).toEqual([
    1, 1, 1, 1, 1, 1,
  ]);
  expect(phone.currentSession.getState().session?.rest?.durationSeconds).toBe(90);
});
