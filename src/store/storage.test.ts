import { FakeStorageBackend } from '@test/FakeStorageBackend';

import { createStorage } from './storage';

async function failTwoWrites() {
  jest.useFakeTimers();
  const backend = new FakeStorageBackend();
  const storage = createStorage(backend);
  backend.failsWrites = true;
  storage.write([['first', 1]]);
  storage.write([['second', 2]]);
  await jest.advanceTimersByTimeAsync(5000);
  return { backend, storage };
}

it('reports a write error for as long as writes fail', async () => {
  const { backend, storage } = await failTwoWrites();
  expect(storage.status.getState().hasWriteError).toBe(true);

  backend.failsWrites = false;
  await jest.advanceTimersByTimeAsync(5000);

  expect(storage.status.getState().hasWriteError).toBe(false);
});

it('retries failed writes in their order', async () => {
  const { backend } = await failTwoWrites();

  backend.failsWrites = false;
  await jest.advanceTimersByTimeAsync(5000);

  expect([...backend.values.keys()]).toEqual(['first', 'second']);
});
