import type { ReactElement } from 'react';

import { getTopRecords } from '@/domain/history/personal-records';
import type { Session } from '@/domain/session';
import { formatCompactSet, formatSet } from '@/domain/text/set-text';
import { useBodyStats, usePersonalRecords } from '@/store/selectors';

import { Text } from '../base/text';
import { ListCard } from '../layout/card';
import { ListRow } from '../layout/list-row';
import { SectionLabel } from '../layout/section-label';

/** The session's personal records, one per exercise. */
export function RecordList({ session }: { session: Session }): ReactElement | null {
  const { unit } = useBodyStats();
  const records = getTopRecords(usePersonalRecords(session));
  if (records.length === 0) return null;
  return (
    <>
      <SectionLabel text={records.length === 1 ? 'New record' : 'New records'} />
      <ListCard>
        {records.map(({ entry, set, previousBest }) => (
          <ListRow
            key={set.id}
            icon="star"
            iconColor="personalRecord"
            title={entry.exercise.name}
            subtitle={`Was ${formatSet(previousBest, entry.exercise, unit).toLowerCase()}`}
            trailing={
              <Text variant="bodyStrong" color="personalRecord">
                {formatCompactSet(set, unit)}
              </Text>
            }
          />
        ))}
      </ListCard>
    </>
  );
}
