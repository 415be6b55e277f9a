import { parse } from 'papaparse';

import { buildEntry, buildFinishedSession } from '@test/builders';

import type { FinishedSession } from '../session';
import { formatLogCsv } from './log-csv';
import { convertToKg } from '../weights/units';

function exportRows(session: FinishedSession) {
  return parse<Record<string, string>>(formatLogCsv([session], 'lb'), { header: true }).data;
}

it('writes one row per set in the unit of the user', () => {
  const session = buildFinishedSession([buildEntry('A', { weight: convertToKg(135, 'lb') })]);

  expect(exportRows(session)).toMatchObject(
    Array(3).fill({ Date: '2027-01-10', 'Weight (lb)': '135', Reps: '8' }),
  );
});

it('keeps commas, quotes and line breaks in a note', () => {
  const note = 'Easy, "fast"\nday';

  expect(exportRows({ ...buildFinishedSession(), note })[0]?.['Workout note']).toBe(note);
});

it.each(['=1+1', '+1', '-1', '@A1', '=1\n+1'])('keeps %p from being a formula', (note) => {
  expect(exportRows({ ...buildFinishedSession(), note })[0]?.['Workout note']).toBe(`'${note}`);
});
