import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import * as steps from '@/domain/logging/steps';
import { buildEntry, buildFinishedSession, buildWorkout, SECOND } from '@test/builders';
import {
  advanceTime,
  createOnboardedPhone,
  pressButtons,
  pressControl,
  renderApp,
} from '@test/render-app';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

async function startSession() {
  const phone = createOnboardedPhone(
    buildWorkout([buildEntry('A', { sets: 2 }), buildEntry('B'), buildEntry('C')]),
  );
  const lastSession = buildFinishedSession([buildEntry('A', { weight: 55 })]);
  phone.sessions.save(lastSession.id, lastSession);
  await renderApp(phone);
  await pressButtons('Start');
  return phone;
}

function countCompletedRows() {
  return screen.queryAllByRole('checkbox', { checked: true }).length;
}

it('shows what was lifted last time', async () => {
  await startSession();

  expect(screen.getAllByText('55 × 8')).toHaveLength(2);
});

it('ignores a second press of Done within 500 ms', async () => {
  await startSession();

  await pressButtons('Done', 'Done');

  expect(countCompletedRows()).toBe(1);
});

it('marks a personal record as it is logged', async () => {
  await startSession();

  await pressButtons('Done');

  expect(screen.getByRole('checkbox', { name: 'Set 1 done, new record' })).toBeChecked();
});

it('reopens a completed row', async () => {
  await startSession();
  await pressButtons('Done');

  await pressControl('checkbox', /^Set 1 done/);

  expect(countCompletedRows()).toBe(0);
});

it('signals the end of rest without logging anything', async () => {
  await startSession();
  await pressButtons('Done');

  await advanceTime(91 * SECOND);

  expect(notificationAsync).toHaveBeenLastCalledWith(NotificationFeedbackType.Warning);
  expect(countCompletedRows()).toBe(1);
});

it('refuses a weight above 1000 kg', async () => {
  await startSession();

  await pressButtons(/^Set 1 weight/, ...'1001', 'OK');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter 0 to 1000 kg.');
  expect(screen.getByRole('button', { name: 'Set 1 weight, 60 kg' })).toBeOnTheScreen();
});

it('offers only Discard when no set is completed', async () => {
  await startSession();

  await pressButtons('Finish');

  expect(screen.getByRole('button', { name: /^(Finish|Discard) workout/ })).toHaveAccessibleName(
    'Discard workout',
  );
});

it('announces a change of the Next line', async () => {
  await startSession();

  await pressButtons(/^Next:/, 'Do last');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Next: C');
});

it('shows a failed write and keeps the set', async () => {
  const phone = await startSession();
  phone.backend.failsWrites = true;

  await pressButtons('Done');

  expect(screen.getByText(/Couldn't save to this phone/)).toBeOnTheScreen();
  expect(countCompletedRows()).toBe(1);
});

it('does not re-render the session for a tick of the rest timer', async () => {
  await startSession();
  await pressButtons('Done');
  const getSteps = jest.spyOn(steps, 'getSteps');

  await advanceTime(3 * SECOND);

  expect(screen.getByRole('timer')).toHaveAccessibleName(/8[78] seconds/);
  expect(getSteps).not.toHaveBeenCalled();
});
