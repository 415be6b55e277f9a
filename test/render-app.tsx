import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { Providers } from '@/providers';
import { saveWorkout } from '@/store/plan-actions';
import { completeOnboarding } from '@/store/split-actions';

import { buildWorkout, NOW } from './builders';
import { createPhone, type Phone } from './phone';

/** Sets the clock to a Monday, and returns a phone that has `workout` on Mondays. */
export function createOnboardedPhone(workout = buildWorkout()) {
  jest.useFakeTimers({ now: NOW });
  const phone = createPhone();
  completeOnboarding(phone, 'kg', null);
  saveWorkout(phone, workout, [0]);
  return phone;
}

export async function advanceTime(durationMs: number) {
  await act(async () => jest.advanceTimersByTime(durationMs));
}

export async function renderApp(phone: Phone, initialUrl = '/') {
  renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <Providers stores={phone}>{children}</Providers>,
  });
  await advanceTime(100);
  await advanceTime(100);
}

export async function pressControl(
  role: 'button' | 'radio' | 'checkbox' | 'switch',
  name: string | RegExp,
) {
  // A name also matches the text inside a control, so the topmost match is the intended one.
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1)!);
  await advanceTime(50);
}

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressControl('button', name);
}
