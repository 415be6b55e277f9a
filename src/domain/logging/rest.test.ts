import { buildEntry, buildSession, MINUTE, NOW, pressDone, SECOND } from '@test/builders';

import { skipEntry } from './queue-editing';
import { extendRest, getRemainingSeconds, setRestOn } from './rest';
import { reopenSet } from './set-logging';

const restingSession = pressDone(buildSession(), 2);
const superset = [buildEntry('A', { supersetWithNext: true, restSeconds: 180 }), buildEntry('B')];

it('has 30 s of a 90 s rest left after 60 s', () => {
  expect(getRemainingSeconds(restingSession.rest, NOW + 60 * SECOND)).toBe(30);
});

it('stops at zero', () => {
  expect(getRemainingSeconds(restingSession.rest, NOW + 5 * MINUTE)).toBe(0);
});

it('ends the rest when the clock is set back', () => {
  expect(getRemainingSeconds(restingSession.rest, NOW - 60 * MINUTE)).toBe(0);
});

it('extends the rest by 15 s', () => {
  expect(getRemainingSeconds(extendRest(restingSession).rest, NOW)).toBe(105);
});

it('starts no rest while rest is off', () => {
  expect(pressDone(buildSession(undefined, { restOn: false }), 1).rest).toBeNull();
});

it('ends the rest when rest is switched off', () => {
  expect(setRestOn(restingSession, false).rest).toBeNull();
});

it('takes the longest rest of a superset', () => {
  expect(pressDone(buildSession(superset), 2).rest?.durationSeconds).toBe(180);
});

it('ignores the rest of a skipped superset member', () => {
  expect(pressDone(skipEntry(buildSession(superset), 'A'), 1).rest?.durationSeconds).toBe(90);
});

it('cancels the rest when its set is reopened', () => {
  expect(reopenSet(restingSession, 'A2').rest).toBeNull();
});

it('keeps the rest when an earlier set is reopened', () => {
  expect(reopenSet(restingSession, 'A1').rest).toEqual(restingSession.rest);
});
