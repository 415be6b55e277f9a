import * as fc from 'fast-check';

import { createActionsArbitrary, pickItem, PROPERTY_OPTIONS } from '@test/arbitraries';
import { buildWorkout, DAY, NOW } from '@test/builders';
import { FakeApi } from '@test/FakeApi';
import { EMAIL, launchSignedInPhone, type Phone } from '@test/phone';

import { runSync } from './run-sync';

const WORKOUT_IDS = ['push', 'pull'];
const CLOCK_SKEWS_MS = [-DAY, 0, 0, DAY];

function editWorkout({ workouts }: Phone, seed: number) {
  const id = pickItem(WORKOUT_IDS, seed);
  workouts.save(
    id,
    buildWorkout([], { id, name: `Edit ${seed}` }),
    NOW + pickItem(CLOCK_SKEWS_MS, seed >> 1),
  );
}

async function syncWithFailure(phone: Phone, failure: FakeApi['failure']) {
  phone.services.apiTransport.failure = failure;
  phone.services.apiTransport.failsUploadsOnly = failure === 'lostResponse';
  await runSync(phone).catch(() => {});
  phone.services.apiTransport.failure = null;
}

const ACTIONS: Record<string, (phone: Phone, seed: number) => unknown> = {
  edit: editWorkout,
  delete: ({ workouts }, seed) =>
    workouts.remove(pickItem(WORKOUT_IDS, seed), NOW + pickItem(CLOCK_SKEWS_MS, seed >> 1)),
  sync: (phone) => runSync(phone),
  syncOffline: (phone) => syncWithFailure(phone, 'offline'),
  syncWithLostResponse: (phone) => syncWithFailure(phone, 'lostResponse'),
  editDuringNextUpload(phone, seed) {
    const api = phone.services.apiTransport;
    api.onResponse = (route) => {
      if (route !== 'PUT /sync') return;
      api.onResponse = () => {};
      editWorkout(phone, seed);
    };
  },
};

function listVersions(records: Iterable<{ id: string; updatedAt: string; data: unknown }>) {
  return new Map([...records].map(({ id, updatedAt, data }) => [id, { updatedAt, data }]));
}

it('brings three phones to the state of the server', async () => {
  const property = fc.asyncProperty(createActionsArbitrary(ACTIONS), async (actions) => {
    const api = new FakeApi();
    const phones = await Promise.all([api, api, api].map(launchSignedInPhone));
    for (const [name, phoneSeed, seed] of actions)
      await ACTIONS[name]!(pickItem(phones, phoneSeed), seed);

    api.onResponse = () => {};
    for (const phone of [...phones, ...phones]) await runSync(phone);

    for (const { workouts } of phones) {
      expect(listVersions(workouts.getState().records.values())).toEqual(
        listVersions(api.getRecords(EMAIL)),
      );
    }
  });

  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 100 });
});
