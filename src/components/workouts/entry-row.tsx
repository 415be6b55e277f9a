import type { ReactElement } from 'react';

import { getPlannedWorkingSets } from '@/domain/planning/entry-editing';
import { formatCount, joinClauses } from '@/domain/text/quantities';
import { formatLoad, formatSetScheme } from '@/domain/text/set-text';
import type { WorkoutEntry } from '@/domain/workout';
import { useBodyStats } from '@/store/selectors';

import { ValueBadge } from '../base/badge';
import { ExerciseThumbnail } from '../exercises/exercise-thumbnail';
import { ListRow, type ListRowProps } from '../layout/list-row';

interface EntryRowProps extends Pick<ListRowProps, 'onPress' | 'style'> {
  entry: WorkoutEntry;
  isInSuperset: boolean;
  /** What the entry adds to the workout's length. */
  minutes?: number;
}

/** A planned exercise with its load and set scheme. */
export function EntryRow({ entry, isInSuperset, minutes, ...props }: EntryRowProps): ReactElement {
  const { unit } = useBodyStats();
  const workingSets = getPlannedWorkingSets(entry);
  const dropCount = entry.sets.length - workingSets.length;
  return (
    <ListRow
      thumbnail={<ExerciseThumbnail exerciseId={entry.exerciseId} />}
      title={entry.exercise.name}
      subtitle={joinClauses(
        formatLoad(workingSets, entry.exercise, unit),
        dropCount > 0 && formatCount(dropCount, 'drop'),
        isInSuperset && 'superset',
        minutes !== undefined && `${minutes}\u00A0min`,
      )}
      trailing={<ValueBadge text={formatSetScheme(workingSets)} />}
      {...props}
    />
  );
}
