import type { ReactElement } from 'react';

import { IconButton } from '@/components/base/icon-button';
import { Stepper } from '@/components/base/stepper';
import { ListCard } from '@/components/layout/card';
import { ListRow } from '@/components/layout/list-row';
import { SwitchRow } from '@/components/layout/switch-row';
import { MAX_WARMUP_SET_COUNT } from '@/domain/entry';
import { findGroupIndex, getGroups, moveGroup } from '@/domain/groups';
import { createIntegerRange, REST_RANGE } from '@/domain/number-input';
import { setSupersetLink, setWarmupSetCount } from '@/domain/planning/workout-editing';
import { joinClauses } from '@/domain/text/quantities';
import { formatSet } from '@/domain/text/set-text';
import { canHaveWarmup, getWarmupKg } from '@/domain/weights/derived-weights';
import type { WorkoutEntry } from '@/domain/workout';
import { useBodyStats } from '@/store/selectors';

import type { WorkoutDraft } from './use-workout-form';

const WARMUP_RANGE = createIntegerRange(0, MAX_WARMUP_SET_COUNT, 1, '');

interface EntryRowProps {
  draft: WorkoutDraft;
  entry: WorkoutEntry;
}

function PositionRow({ draft: { workout, updateWorkout }, entry }: EntryRowProps): ReactElement {
  const groupIndex = findGroupIndex(workout.entries, entry.id);
  const groupCount = getGroups(workout.entries).length;

  function moveEntry(offset: number): void {
    updateWorkout((current) => ({
      ...current,
      entries: moveGroup(current.entries, entry.id, groupIndex + offset),
    }));
  }

  return (
    <ListRow
      title="Order"
      subtitle={`Exercise ${workout.entries.indexOf(entry) + 1} of ${workout.entries.length}`}
      trailing={
        <>
          <IconButton
            icon="arrow-up"
            label="Move up"
            background="surfaceRaised"
            disabled={groupIndex === 0}
            onPress={() => moveEntry(-1)}
          />
          <IconButton
            icon="arrow-down"
            label="Move down"
            background="surfaceRaised"
            disabled={groupIndex === groupCount - 1}
            onPress={() => moveEntry(1)}
          />
        </>
      }
    />
  );
}

export function EntryOptions({
  draft,
  entry,
  onEditNote,
}: EntryRowProps & { onEditNote: () => void }): ReactElement {
  const { workout, updateWorkout, updateWorkoutEntry } = draft;
  const gym = useBodyStats();
  const [firstSet] = entry.sets;
  const nextEntry = workout.entries[workout.entries.indexOf(entry) + 1];

  function setRestSeconds(seconds: number): void {
    const restSeconds = seconds === workout.restSeconds ? null : seconds;
    updateWorkoutEntry(entry.id, (current) => ({ ...current, restSeconds }));
  }

  return (
    <ListCard>
      {firstSet && canHaveWarmup(entry.exercise, firstSet.weight) && (
        <ListRow
          title="Warmup sets"
          subtitle={joinClauses(
            formatSet(
              { ...firstSet, weight: getWarmupKg(entry.exercise, firstSet.weight, gym) },
              entry.exercise,
              gym.unit,
            ),
            entry.warmupSets > 0 && !workout.warmupOn && 'warmup is off',
          )}
          trailing={
            <Stepper
              label="warmup sets"
              value={entry.warmupSets}
              range={WARMUP_RANGE}
              onChange={(count) =>
                updateWorkout((current) => setWarmupSetCount(current, entry.id, count))
              }
            />
          }
        />
      )}
      <ListRow
        title="Rest"
        subtitle={entry.restSeconds === null ? 'Default' : `Default is ${workout.restSeconds} s`}
        trailing={
          <Stepper
            label="rest"
            value={entry.restSeconds ?? workout.restSeconds}
            range={REST_RANGE}
            onChange={setRestSeconds}
          />
        }
      />
      {nextEntry && (
        <SwitchRow
          title="Superset with next"
          subtitle={nextEntry.exercise.name}
          value={entry.supersetWithNext}
          onChange={(isLinked) =>
            updateWorkout((current) => setSupersetLink(current, entry.id, isLinked))
          }
        />
      )}
      <ListRow title="Note" subtitle={entry.note} hasChevron onPress={onEditNote} />
      {getGroups(workout.entries).length > 1 && <PositionRow draft={draft} entry={entry} />}
    </ListCard>
  );
}
