import { buildWorkout } from '@test/builders';
import { buildAuthResult, FakeApi } from '@test/FakeApi';
import { EMAIL, launchSignedInPhone, type Phone } from '@test/phone';

import { completeSignIn, deleteAccount, isOtherAccount, signOut } from './account';
import { getQueuedRecords } from './record-mapper';
import { runSync } from './run-sync';

const OTHER_EMAIL = 'other@example.com';

let api: FakeApi;
let phone: Phone;

beforeEach(async () => {
  api = new FakeApi();
  phone = await launchSignedInPhone(api);
  phone.workouts.save('push', buildWorkout());
  phone.workouts.remove('deleted');
  await runSync(phone);
});

it('signs out on a 401 and keeps the log', async () => {
  api.failure = 401;

  await expect(runSync(phone)).rejects.toThrow();

  expect([phone.auth.getState().account, phone.workouts.find('push')]).toEqual([
    null,
    buildWorkout(),
  ]);
});

it('deletes the token when signing out offline', async () => {
  api.failure = 'offline';

  await signOut(phone);

  expect(await phone.services.tokenStore.getToken()).toBeNull();
});

it.each([
  [EMAIL, false],
  [OTHER_EMAIL, true],
])('after signing out, counts %s as another account: %p', async (email, expected) => {
  await signOut(phone);

  expect(isOtherAccount(phone, buildAuthResult(email))).toBe(expected);
});

it('adds the log without its tombstones to another account', async () => {
  await signOut(phone);

  await completeSignIn(phone, buildAuthResult(OTHER_EMAIL));
  await runSync(phone);

  expect(api.getRecords(OTHER_EMAIL)).toMatchObject([{ id: 'push' }]);
});

it('keeps the log, ready for a new account, when the account is deleted', async () => {
  await deleteAccount(phone);

  expect(getQueuedRecords(phone)).toMatchObject([{ id: 'push' }]);
});

it('stores no download that arrives after signing out', async () => {
  const otherPhone = await launchSignedInPhone(api);
  api.onResponse = () => otherPhone.auth.update({ account: null });

  await expect(runSync(otherPhone)).rejects.toThrow('no longer signed in');

  expect(otherPhone.workouts.getState().items).toEqual([]);
});

it('asks again for a third account, even if the log never synced with the second', async () => {
  await completeSignIn(phone, buildAuthResult(OTHER_EMAIL));

  expect(isOtherAccount(phone, buildAuthResult('third@example.com'))).toBe(true);
});
