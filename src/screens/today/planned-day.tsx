import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdBanner } from '@/components/ad-banner';
import { Button } from '@/components/base/button';
import { Text } from '@/components/base/text';
import { Touchable } from '@/components/base/touchable';
import { ListCard } from '@/components/layout/card';
import { DisplayLabel, DisplayPanel, DisplayTitle } from '@/components/layout/display-panel';
import { EmptyState } from '@/components/layout/empty-state';
import { Row } from '@/components/layout/row';
import { Footer, ScrollContent } from '@/components/layout/screen';
import { EntryGroup } from '@/components/workouts/entry-group';
import { EntryRow } from '@/components/workouts/entry-row';
import { useStartWorkout } from '@/components/workouts/use-start-workout';
import { getGroups } from '@/domain/groups';
import { sumBy } from '@/domain/lists';
import { estimateWorkoutMinutes } from '@/domain/pacing/duration';
import { formatCount } from '@/domain/text/quantities';
import type { Workout } from '@/domain/workout';
import { useDurationMultiplier } from '@/store/selectors';

const TOTALS_WIDTH = 90;

interface PlannedDayProps {
  workout: Workout;
  isToday: boolean;
}

export function PlannedDay({ workout, isToday }: PlannedDayProps): ReactElement {
  const multiplier = useDurationMultiplier();
  const { startWorkout, startPrompt } = useStartWorkout();
  const setCount = sumBy(workout.entries, (entry) => entry.sets.length);
  const openEditor = (): void => router.navigate(`/workout/${workout.id}`);
  return (
    <>
      <ScrollContent>
        <Touchable accessibilityHint="Edits this workout" onPress={openEditor}>
          <DisplayPanel>
            <Row isSpread>
              <DisplayTitle text={workout.name} reservedWidth={TOTALS_WIDTH} />
              {setCount > 0 && (
                <View style={styles.totals}>
                  <Text
                    variant="displayMedium"
                    color="accent"
                  >{`${estimateWorkoutMinutes(workout, multiplier)} min`}</Text>
                  <DisplayLabel>{formatCount(setCount, 'set')}</DisplayLabel>
                </View>
              )}
            </Row>
          </DisplayPanel>
        </Touchable>
        {setCount === 0 && (
          <EmptyState title="No exercises yet" message="Add one and you can start." />
        )}
        {setCount > 0 && (
          <ListCard>
            {getGroups(workout.entries).map((group, index) => (
              <EntryGroup
                key={index}
                group={group}
                renderEntry={(entry) => (
                  <EntryRow
                    entry={entry}
                    isInSuperset={group.length > 1}
                    onPress={() => router.navigate(`/exercise/${entry.exerciseId}`)}
                  />
                )}
              />
            ))}
          </ListCard>
        )}
        <AdBanner />
      </ScrollContent>
      <Footer isTab>
        {setCount > 0 ? (
          <Button
            label={isToday ? 'Start' : 'Start now'}
            icon="play"
            onPress={() => startWorkout(workout)}
          />
        ) : (
          <Button label="Add exercises" icon="add" onPress={openEditor} />
        )}
      </Footer>
      {startPrompt}
    </>
  );
}

const styles = StyleSheet.create({
  totals: { alignItems: 'flex-end' },
});
