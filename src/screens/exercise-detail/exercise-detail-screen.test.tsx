import { screen } from 'expo-router/testing-library';

import { buildExercise } from '@test/builders';
import { createOnboardedPhone, pressButtons, renderApp } from '@test/render-app';

it('adds the exercise to a workout', async () => {
  const phone = createOnboardedPhone();
  await renderApp(phone, '/exercise/deadlift');

  await pressButtons('Add to workout', /^Push/);

  expect(phone.workouts.find('push')?.entries.at(-1)?.exerciseId).toBe('deadlift');
});

it('lists the workouts that keep a custom exercise from being deleted', async () => {
  const phone = createOnboardedPhone();
  phone.customExercises.save('A', buildExercise('A'));
  await renderApp(phone, '/exercise/A');

  await pressButtons('Exercise menu', 'Delete exercise');

  expect(screen.getByRole('button', { name: 'Push' })).toBeOnTheScreen();
  expect(phone.customExercises.find('A')).toBeDefined();
});

it('deletes a custom exercise that no workout uses', async () => {
  const phone = createOnboardedPhone();
  phone.customExercises.save('Z', buildExercise('Z'));
  await renderApp(phone, '/exercise/Z');

  await pressButtons('Exercise menu', 'Delete exercise');

  expect(phone.customExercises.find('Z')).toBeUndefined();
});
