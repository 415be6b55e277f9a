import { moveGroupToFocus } from '@/domain/logging/queue-editing';
import { extendRest, skipRest } from '@/domain/logging/rest';
import { buildEntry, buildWorkout, NOW, pressDone, SECOND } from '@test/builders';
import { createPhone, type Phone } from '@test/phone';

import { subscribeRestNotifications } from './rest-notifications';

let phone: Phone;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  phone = createPhone();
  subscribeRestNotifications(phone);
  phone.currentSession.start(buildWorkout([buildEntry('A'), buildEntry('B')]));
});

async function getScheduled() {
  await jest.advanceTimersByTimeAsync(0);
  return phone.services.notifier.scheduled;
}

async function logSet() {
  phone.currentSession.update((session) => pressDone(session, 1));
  await getScheduled();
}

it('asks for permission at the first rest and not before', async () => {
  await getScheduled();
  expect(phone.services.notifier.permission).toBe('undetermined');

  await logSet();

  expect(phone.services.notifier.permission).toBe('granted');
});

it('keeps one notification that names the coming set', async () => {
  await logSet();
  await logSet();

  expect(await getScheduled()).toMatchObject([
    { time: new Date(NOW + 90 * SECOND), text: 'A, set 3: 60 kg × 8' },
  ]);
});

it('schedules nothing when permission is denied', async () => {
  phone.services.notifier.permissionAnswer = 'denied';

  await logSet();

  expect(await getScheduled()).toEqual([]);
});

it('reschedules for +15 s', async () => {
  await logSet();

  phone.currentSession.update(extendRest);

  expect(await getScheduled()).toMatchObject([{ time: new Date(NOW + 105 * SECOND) }]);
});

it('follows a reorder during the rest', async () => {
  await logSet();

  phone.currentSession.update((session) => moveGroupToFocus(session, 'B'));

  expect(await getScheduled()).toMatchObject([{ text: 'B, set 1: 60 kg × 8' }]);
});

it.each([
  ['Skip', () => phone.currentSession.update(skipRest)],
  ['Undo', () => phone.currentSession.undo()],
  ['Finish', () => phone.currentSession.finish()],
  ['Discard', () => phone.currentSession.discard()],
  ['switching alerts off', () => phone.settings.update({ restAlertsOn: false })],
])('cancels on %s', async (_name, performAction) => {
  await logSet();

  performAction();

  expect(await getScheduled()).toEqual([]);
});

it('tells the user when scheduling fails', async () => {
  jest
    .spyOn(phone.services.notifier, 'scheduleAt')
    .mockRejectedValue(new Error('No alarm service.'));

  await logSet();

  expect(phone.messages.getState().toast?.text).toContain("Couldn't set the rest alert");
});
