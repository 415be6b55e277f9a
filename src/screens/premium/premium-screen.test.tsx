import { act, screen } from 'expo-router/testing-library';

import { formatTimestamp } from '@/domain/dates';
import { buildEntry, buildFinishedSession, buildWorkout, NOW, SECOND } from '@test/builders';
import { advanceTime, createOnboardedPhone, pressButtons, renderApp } from '@test/render-app';

const EXPIRING_PURCHASE = {
  premium: true,
  plan: 'monthly',
  expiresAt: formatTimestamp(NOW + 10 * SECOND),
} as const;

it('never loads an ad for a premium user', async () => {
  const phone = createOnboardedPhone();
  phone.backend.values.set('purchase', JSON.stringify({ ...EXPIRING_PURCHASE, receipt: null }));

  await renderApp(phone);

  expect(phone.services.adSlot.loadCount).toBe(0);
});

it('locks when the plan expires with the app open', async () => {
  const phone = createOnboardedPhone();
  phone.purchase.update(EXPIRING_PURCHASE);
  await renderApp(phone);

  await advanceTime(11 * SECOND);

  expect(await screen.findByText('Test ad')).toBeOnTheScreen();
});

it('collapses an ad slot that fails to load', async () => {
  const phone = createOnboardedPhone();
  phone.services.adSlot.failsLoad = true;

  await renderApp(phone);

  expect(phone.services.adSlot.loadCount).toBeGreaterThan(0);
  expect(screen.queryByText('Ad')).toBeNull();
});

it('shows no ad while a session is active', async () => {
  const phone = createOnboardedPhone();
  await renderApp(phone, '/history');
  expect(screen.getByText('Test ad')).toBeOnTheScreen();

  act(() => phone.currentSession.start(buildWorkout()));

  expect(screen.queryByText('Test ad')).toBeNull();
});

it('suggests no overload to a free user', async () => {
  await renderApp(createOnboardedPhone(buildWorkout([buildEntry('A', { sets: 1 })])));

  await pressButtons('Start', 'Done', 'Finish');

  expect(await screen.findByText('Push done')).toBeOnTheScreen();
  expect(screen.queryByText('Raise')).toBeNull();
});

it('tells a free user that older sessions are kept', async () => {
  const phone = createOnboardedPhone();
  const session = buildFinishedSession(undefined, { daysAgo: 30 });
  phone.sessions.save(session.id, session);

  await renderApp(phone, '/history');

  expect(screen.getByText('1 older workout kept')).toBeOnTheScreen();
});

it.each([
  ['cancel', /^Continue/, 'Cancelled. Nothing was charged.'],
  ['failure', /^Continue/, "Couldn't reach the store. Try again."],
  ['success', 'Restore', 'Nothing to restore for this store account.'],
] as const)(
  'unlocks nothing when the store answers %s to %s',
  async (behavior, buttonName, message) => {
    const phone = createOnboardedPhone();
    await renderApp(phone, '/premium');
    phone.services.billing.setBehavior(behavior);

    await pressButtons(buttonName);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(phone.purchase.getState().premium).toBe(false);
  },
);

it('shows the prices on a retry after the store was unreachable', async () => {
  const phone = createOnboardedPhone();
  phone.services.billing.setBehavior('failure');
  await renderApp(phone, '/premium');
  phone.services.billing.setBehavior('success');

  await pressButtons('Try again');

  expect(await screen.findByText('$59.99')).toBeOnTheScreen();
});
