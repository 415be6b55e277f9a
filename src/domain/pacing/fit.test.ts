import { buildEntry, buildSession, buildWorkout, NOW, pressDone } from '@test/builders';

import { moveGroupToFocus } from '../logging/queue-editing';
import type { Schedule } from '../logging/steps';
import type { Session } from '../session';
import { fitSchedule, shouldOfferFit } from './fit';
import { listFitChanges } from './fit-changes';
import { createSessionFitInput, createWorkoutFitInput } from './fit-inputs';

const workout = buildWorkout([...'ABCDE'].map((name) => buildEntry(name)));
const input = createWorkoutFitInput(workout, 1);

function describeSchedule({ restSeconds, entries }: Schedule) {
  const keptEntries = entries.filter((entry) => !entry.isSkipped);
  return `${restSeconds} s: ${keptEntries.map(({ id, sets }) => `${id}×${sets.length}`).join(' ')}`;
}

function fitSession(session: Session, targetMinutes: number, plan = workout) {
  return fitSchedule(createSessionFitInput(session, plan, 1, NOW), targetMinutes);
}

it.each([
  [62, false],
  [63, true],
])('for %d of 60 minutes, offers fitting: %p', (minutes, expected) => {
  expect(shouldOfferFit(minutes, 60)).toBe(expected);
});

it.each([
  ['changes nothing within the target', 56, '90 s: A×3 B×3 C×3 D×3 E×3'],
  ['stops shortening rests once it fits', 53, '75 s: A×3 B×3 C×3 D×3 E×3'],
  ['then removes sets from the last exercise backward', 45, '60 s: A×3 B×3 C×3 D×2 E×2'],
  ['then removes the last exercise and starts again', 38, '60 s: A×3 B×3 C×3 D×2'],
  ['keeps the first exercise even if nothing fits', 10, '60 s: A×2'],
])('%s', (_name, targetMinutes, expectedSchedule) => {
  expect(describeSchedule(fitSchedule(input, targetMinutes))).toBe(expectedSchedule);
});

it('keeps two thirds of the planned rest, also when fitted twice', () => {
  const plan = { ...workout, restSeconds: 180 };
  const session = buildSession(plan.entries, plan);

  expect(fitSession({ ...session, ...fitSession(session, 10, plan) }, 10, plan).restSeconds).toBe(
    120,
  );
});

it('cuts in the order of the plan after a reorder', () => {
  const session = moveGroupToFocus(buildSession(workout.entries), 'E');

  expect(describeSchedule(fitSession(session, 47))).toBe('60 s: E×2 A×3 B×3 C×3 D×3');
});

it('keeps a begun exercise', () => {
  const session = pressDone(moveGroupToFocus(buildSession(workout.entries), 'E'), 1);

  expect(describeSchedule(fitSession(session, 10))).toBe('60 s: E×2 A×2');
});

it('lists each change with the minutes it saves', () => {
  expect(listFitChanges(input, fitSchedule(input, 38))).toEqual([
    { title: 'Shorter rests', detail: '90 s to 60 s', savedMinutes: 7 },
    { title: 'E', detail: 'Left out', savedMinutes: 9 },
    { title: 'D', detail: '3 sets to 2', savedMinutes: 2 },
  ]);
});
