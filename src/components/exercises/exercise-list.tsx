import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getBundledExercises } from '@/catalog/bundled-exercises';
import { EMPTY_FILTER, filterExercises, sortForBrowsing } from '@/catalog/exercise-filter';
import { createExerciseSearch } from '@/catalog/search/exercise-search';
import { spacing } from '@/constants/theme';
import type { Exercise } from '@/domain/exercise';
import { getRecentExerciseIds } from '@/domain/history/exercise-history';
import { describeExercise } from '@/domain/text/exercise-text';
import { useCustomExercises, useHistory } from '@/store/selectors';

import { ExerciseFilters } from './exercise-filters';
import { ExerciseThumbnail } from './exercise-thumbnail';
import { Icon } from '../base/icon';
import { IconButton } from '../base/icon-button';
import { PillButton } from '../base/pill-button';
import { TextButton } from '../base/text-button';
import { TextField } from '../base/text-field';
import { CardSegment } from '../layout/card';
import { EmptyState } from '../layout/empty-state';
import { ListRow, type ListRowProps } from '../layout/list-row';
import { VirtualList } from '../layout/virtual-list';

interface ExerciseListProps {
  /** Left out of the list, which starts with the other exercises for its main muscle. */
  replacedExercise?: Exercise;
  header?: ReactElement;
  getRowProps: (exercise: Exercise) => Partial<ListRowProps>;
  onCreate: (name: string) => void;
}

/** The searchable list of the Library tab and of the picker. */
export function ExerciseList({
  replacedExercise,
  header,
  getRowProps,
  onCreate,
}: ExerciseListProps): ReactElement {
  const customExercises = useCustomExercises();
  const history = useHistory();
  const [queryText, setQueryText] = useState('');
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const query = useDeferredValue(queryText.trim());

  const searchExercises = useMemo(
    () => createExerciseSearch([...customExercises, ...getBundledExercises()]),
    [customExercises],
  );
  const recentIds = useMemo(() => getRecentExerciseIds(history), [history]);
  const matches = useMemo(() => {
    const results = searchExercises(query).filter(({ id }) => id !== replacedExercise?.id);
    return query
      ? results
      : sortForBrowsing(results, recentIds, replacedExercise?.primaryMuscles[0]);
  }, [query, recentIds, replacedExercise, searchExercises]);
  const exercises = useMemo(
    () => filterExercises(matches, filter, recentIds),
    [filter, matches, recentIds],
  );

  const emptyState =
    matches.length > 0 ? (
      <EmptyState
        icon="funnel-outline"
        title="Nothing here yet"
        message="No exercise matches these filters."
      >
        <PillButton label="Clear filters" isAccented onPress={() => setFilter(EMPTY_FILTER)} />
      </EmptyState>
    ) : (
      <EmptyState icon="search" title="No match" message={`“${query}” isn't in the library.`}>
        <PillButton label="Create it" isAccented onPress={() => onCreate(query)} />
      </EmptyState>
    );

  return (
    <>
      <View style={styles.search}>
        <TextField
          label="Search exercises"
          hidesLabel
          placeholder="Search exercises"
          value={queryText}
          autoCorrect={false}
          returnKeyType="search"
          leading={<Icon name="search" />}
          trailing={
            queryText !== '' && (
              <IconButton
                icon="close-circle"
                label="Clear search"
                color="textMuted"
                onPress={() => setQueryText('')}
              />
            )
          }
          onChangeText={setQueryText}
        />
      </View>
      <ExerciseFilters filter={filter} onChange={setFilter} />
      <VirtualList
        resetKey={JSON.stringify([query, filter])}
        data={exercises}
        keyExtractor={(exercise) => exercise.id}
        keyboardDismissMode="on-drag"

        ListHeaderComponent={query ? null : header}
        ListEmptyComponent={emptyState}
        ListFooterComponent={
          exercises.length > 0 ? (
            <TextButton
              label="Create custom exercise"
              color="accent"
              onPress={() => onCreate(query)}
            />
          ) : null
        }
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === exercises.length - 1}>
            <ListRow
              testID="exercise-row"
              thumbnail={<ExerciseThumbnail exerciseId={item.id} />}
              title={item.name}
              subtitle={describeExercise(item)}
              {...getRowProps(item)}
            />
          </CardSegment>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg },
});
