import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { Button } from '@/components/base/button';
import { SegmentedProgress } from '@/components/base/segmented-progress';
import { ExerciseThumbnail } from '@/components/exercises/exercise-thumbnail';
import { ListCard } from '@/components/layout/card';
import { DisplayHeader, DisplayPanel, DisplayTitle } from '@/components/layout/display-panel';
import { ListRow } from '@/components/layout/list-row';
import { Footer, ScrollContent } from '@/components/layout/screen';
import { EntryProgress } from '@/components/workouts/entry-progress';
import { getSessionTotals } from '@/domain/history/session-totals';
import type { SessionEntry } from '@/domain/session';
import { formatCount } from '@/domain/text/quantities';
import { describeEntryProgress } from '@/domain/text/workout-text';
import { useCurrentSession } from '@/store/selectors';

// Memoized, because this screen stays mounted under the session while sets are logged.
const ProgressRow = memo(function ProgressRow({ entry }: { entry: SessionEntry }): ReactElement {
  return (
    <ListRow
      thumbnail={<ExerciseThumbnail exerciseId={entry.exerciseId} />}
      title={entry.exercise.name}
      subtitle={entry.isSkipped ? 'Skipped' : describeEntryProgress(entry)}
      trailing={<EntryProgress entry={entry} />}
    />
  );
});

export function SessionInProgress(): ReactElement | null {
  const session = useCurrentSession();
  if (!session) return null;
  const { completedSetCount, setCount } = getSessionTotals(session);
  return (
    <>
      <ScrollContent>
        <DisplayPanel>
          <DisplayTitle text={session.workoutName} />
          <DisplayHeader
            text="In progress"
            detail={`${completedSetCount} of ${formatCount(setCount, 'set')}`}
          />
          <SegmentedProgress count={setCount} filledCount={completedSetCount} marksCurrent />
        </DisplayPanel>
        <ListCard>
          {session.entries.map((entry) => (
            <ProgressRow key={entry.id} entry={entry} />
          ))}
        </ListCard>
      </ScrollContent>
      <Footer isTab>
        <Button label="Resume" icon="play" onPress={() => router.navigate('/session')} />
      </Footer>
    </>
  );
}
