import { buildEntry, buildSession, getPendingSetIds, pressDone } from '@test/builders';

import {
  addSessionEntries,
  moveGroupToEnd,
  moveGroupToFocus,
  restoreEntry,
  skipEntry,
  unlinkEntry,
} from './queue-editing';

const session = buildSession([
  buildEntry('A', { sets: 2 }),
  buildEntry('B', { sets: 2, supersetWithNext: true }),
  buildEntry('C', { sets: 2 }),
  buildEntry('D', { sets: 1 }),
]);

it.each([
  [
    'Do now brings the whole superset forward',
    moveGroupToFocus(session, 'C'),
    'B1 C1 B2 C2 A1 A2 D1',
  ],
  ['Do last moves the whole superset back', moveGroupToEnd(session, 'B'), 'A1 A2 D1 B1 C1 B2 C2'],
  [
    'a part-done entry keeps its logged set',
    moveGroupToEnd(pressDone(session, 1), 'A'),
    'B1 C1 B2 C2 D1 A2',
  ],
  ['Unlink puts the entry after its partner', unlinkEntry(session, 'B'), 'A1 A2 C1 C2 B1 B2 D1'],
  ['Skip leaves out one member', skipEntry(session, 'B'), 'A1 A2 C1 C2 D1'],
  [
    'Restore goes after the focused group',
    restoreEntry(skipEntry(session, 'A'), 'A'),
    'B1 C1 B2 C2 A1 A2 D1',
  ],
  [
    'Restore works with nothing else pending',
    restoreEntry(pressDone(skipEntry(session, 'A')), 'A'),
    'A1 A2',
  ],
  [
    'an added entry goes last',
    addSessionEntries(pressDone(session, 6), [buildEntry('E', { sets: 1 })]),
    'D1 E1',
  ],
])('%s', (_name, updatedSession, expectedOrder) => {
  expect(getPendingSetIds(updatedSession).join(' ')).toBe(expectedOrder);
});
