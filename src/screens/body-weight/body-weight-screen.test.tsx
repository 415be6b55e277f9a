import { screen } from 'expo-router/testing-library';

import { createOnboardedPhone, pressButtons, pressControl, renderApp } from '@test/render-app';

async function renderWeighIns() {
  const phone = createOnboardedPhone();
  phone.bodyWeights.save('2027-01-11', { date: '2027-01-11', weightKg: 80 });
  phone.bodyWeights.save('2027-01-04', { date: '2027-01-04', weightKg: 81 });
  await renderApp(phone, '/body-weight');
  return () =>
    phone.bodyWeights.getState().items.map(({ date, weightKg }) => `${date} ${weightKg}`);
}

it('asks before replacing the weigh-in of an occupied date', async () => {
  const listWeighIns = await renderWeighIns();

  await pressButtons('Log weight', '7', '9', 'OK', 'Replace with 79 kg');

  expect(listWeighIns()).toEqual(['2027-01-11 79', '2027-01-04 81']);
});

it('moves a weigh-in to another date', async () => {
  const listWeighIns = await renderWeighIns();
  await pressButtons(/^Today/, /^Date/);

  await pressControl('radio', 'Friday 1 January');
  await pressButtons('OK');

  expect(listWeighIns()).toEqual(['2027-01-04 81', '2027-01-01 80']);
});

it('falls back to the previous weigh-in when the newest is deleted', async () => {
  await renderWeighIns();

  await pressButtons(/^Today/, 'Delete weigh-in');

  // The headline and the one remaining row.
  expect(screen.getAllByText('81 kg')).toHaveLength(2);
});
