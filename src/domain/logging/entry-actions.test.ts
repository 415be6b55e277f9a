import { buildEntry, buildSession, pressDone } from '@test/builders';

import { getEntryActions } from './entry-actions';
import { skipEntry } from './queue-editing';

const entries = [...'ABCDEF'].map((name) =>
  buildEntry(name, { sets: 1, supersetWithNext: name === 'B' }),
);
const session = skipEntry(pressDone(buildSession(entries), 1), 'F');

it.each([
  ['finished', 0, []],
  ['linked to the focused one', 2, ['unlink', 'doLast', 'swap', 'skip']],
  ['in the middle', 3, ['doNow', 'doLast', 'swap', 'skip']],
  ['last', 4, ['doNow', 'swap', 'skip']],
  ['skipped', 5, ['restore']],
])('offers the actions that affect an entry that is %s', (_name, index, expectedActions) => {
  expect(getEntryActions(session, session.entries[index]!)).toEqual(expectedActions);
});
