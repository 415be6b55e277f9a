import { SPLITS } from '@/catalog/split-definitions';
import { getUnscheduledWorkouts } from '@/domain/planning/week';
import { buildExercise, buildWorkout } from '@test/builders';
import { createPhone, type Phone } from '@test/phone';

import { getWeek } from './collections';
import { saveCustomExercise } from './custom-exercise-actions';
import { changePlanWithUndo, saveWorkout, swapDays } from './plan-actions';
import { applySplit, completeOnboarding } from './split-actions';

let phone: Phone;

beforeEach(() => {
  phone = createPhone();
  completeOnboarding(phone, 'kg', SPLITS[0]);
});

function describeWeek() {
  return getWeek(phone)
    .map((workout) => workout?.name ?? '-')
    .join(' ');
}

function getUnscheduledNames() {
  return getUnscheduledWorkouts(getWeek(phone), phone.workouts.getState().items).map(
    ({ name }) => name,
  );
}

it('swaps two days', () => {
  swapDays(phone, 0, 2);

  expect(describeWeek()).toBe('Pull - Push - Legs - -');
});

it('puts a saved workout on exactly the given days', () => {
  saveWorkout(phone, getWeek(phone)[0]!, [1, 5]);

  expect(describeWeek()).toBe('- Push Pull - Legs Push -');
});

it('keeps a displaced workout', () => {
  saveWorkout(phone, buildWorkout(), [2]);

  expect(getUnscheduledNames()).toEqual(['Pull']);
});

it('keeps only the custom and edited workouts when the split is switched', () => {
  saveWorkout(phone, buildWorkout(undefined, { name: 'Custom' }), [6]);
  saveWorkout(phone, { ...getWeek(phone)[0]!, name: 'Edited' }, [0]);

  applySplit(phone, SPLITS[1]!, 'kg');

  expect(getUnscheduledNames()).toEqual(['Custom', 'Edited']);
});

it.each([
  ['a deletion', () => phone.workouts.remove(getWeek(phone)[0]!.id)],
  ['a switch of split', () => applySplit(phone, SPLITS[1]!, 'kg')],
])('undoes %s', (_name, changePlan) => {
  changePlanWithUndo(phone, 'Changed', changePlan);

  phone.messages.getState().toast?.onUndo?.();

  expect([describeWeek(), ...getUnscheduledNames()]).toEqual(['Push - Pull - Legs - -']);
});

it('updates the workouts that use an edited custom exercise', () => {
  saveWorkout(phone, buildWorkout(), []);

  saveCustomExercise(phone, buildExercise('A', { name: 'Wall Sit', isTimed: true }));

  expect(phone.workouts.find('push')?.entries[0]).toMatchObject({
    exercise: { name: 'Wall Sit' },
    sets: Array(3).fill({ weight: 60, holdSeconds: 30 }),
  });
});
