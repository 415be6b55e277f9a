import type { ComponentProps, ReactElement } from 'react';

import { getCompletedWorkingSets } from '@/domain/history/exercise-history';
import { getWorkingSets } from '@/domain/logging/steps';
import type { SessionEntry } from '@/domain/session';

import { SegmentedProgress } from '../base/segmented-progress';

type EntryProgressProps = Partial<ComponentProps<typeof SegmentedProgress>> & {
  entry: SessionEntry;
};

/** One segment per working set. */
export function EntryProgress({ entry, ...props }: EntryProgressProps): ReactElement {
  return (
    <SegmentedProgress
      isCompact
      count={getWorkingSets(entry).length}
      filledCount={getCompletedWorkingSets(entry).length}
      color="success"
      trackColor="surfaceHighlight"
      {...props}
    />
  );
}
