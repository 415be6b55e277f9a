import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildEntry, buildWorkout } from '@test/builders';
import { createOnboardedPhone, pressButtons, renderApp } from '@test/render-app';

async function openEditor(workout = buildWorkout()) {
  await renderApp(createOnboardedPhone(workout), '/week');
  await pressButtons(/^Monday/);
}

it('asks before back navigation drops unsaved changes', async () => {
  await openEditor();
  fireEvent.changeText(screen.getByLabelText('Workout name'), 'Chest');

  act(() => router.back());

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

it('names the limit when a 31st set is added', async () => {
  await openEditor(buildWorkout([buildEntry('A', { sets: 30 })]));

  await pressButtons('A', '+ Add set');

  expect(screen.getByText('An exercise holds up to 30 sets.')).toBeOnTheScreen();
});

it('names the limit when a note reaches 500 characters', async () => {
  await openEditor();
  await pressButtons('A', 'Note');

  fireEvent.changeText(screen.getByLabelText('Note'), 'x'.repeat(500));

  expect(screen.getByRole('alert')).toHaveTextContent('A note holds up to 500 characters.');
});
