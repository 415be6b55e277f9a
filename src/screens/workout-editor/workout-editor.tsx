import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { Button } from '@/components/base/button';
import { PillButton } from '@/components/base/pill-button';
import { CloseButton, Header } from '@/components/layout/header';
import { navigateBack } from '@/components/layout/navigation';
import { Footer, Screen, SCROLL_CONTENT_PROPS } from '@/components/layout/screen';
import { WorkoutChooser } from '@/components/workouts/workout-chooser';
import type { Workout } from '@/domain/workout';
import { assignDay, saveWorkout } from '@/store/plan-actions';
import { useWorkouts } from '@/store/selectors';
import { useStores } from '@/store/stores-context';

import { type EditorSheet, EditorSheets } from './editor-sheets';
import { EmptyEntryList, EntryList } from './entry-list';
import { EstimatePanel } from './estimate-panel';
import { NameField } from './name-field';
import { useLeaveGuard } from './use-leave-guard';
import { useWorkoutForm, type WorkoutFormValues } from './use-workout-form';
import { WeekdayField } from './weekday-field';
import { WorkoutSettings } from './workout-settings';

interface WorkoutEditorProps {
  initialValues: WorkoutFormValues;
  isNew: boolean;
}

export function WorkoutEditor({ initialValues, isNew }: WorkoutEditorProps): ReactElement {
  const stores = useStores();
  const { form, draft } = useWorkoutForm(initialValues);
  const { allowLeaving, leavePrompt } = useLeaveGuard(form.formState.isDirty);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [sheet, setSheet] = useState<EditorSheet | null>(null);
  const [isChoosingExisting, setIsChoosingExisting] = useState(false);
  const canUseExisting = useWorkouts().length > 0 && isNew && initialValues.weekdays.length > 0;
  const isEmpty = draft.workout.entries.length === 0;

  function returnToWeek(): void {
    stores.messages.hideToast();
    allowLeaving();
    router.dismissTo('/week');
  }

  function saveDraft({ workout, weekdays }: WorkoutFormValues): void {
    saveWorkout(stores, workout, weekdays);
    returnToWeek();
  }

  function scheduleExisting(workout: Workout): void {
    form.getValues('weekdays').forEach((weekday) => assignDay(stores, weekday, workout.id));
    returnToWeek();
  }

  // The name, at the top, is the only field whose control accepts an invalid value.
  const scrollToName = (): void => scrollRef.current?.scrollTo({ y: 0 });

  return (
    <Screen>
      <Header
        title={isNew ? 'New workout' : 'Edit workout'}
        leading={<CloseButton onPress={navigateBack} />}
        trailing={
          <PillButton
            label="Save"
            isAccented
            onPress={() => form.handleSubmit(saveDraft, scrollToName)()}
          />
        }
      />
      <Animated.ScrollView ref={scrollRef} keyboardDismissMode="on-drag" {...SCROLL_CONTENT_PROPS}>
        <NameField control={form.control} />
        <WeekdayField control={form.control} workoutId={draft.workout.id} />
        <EstimatePanel draft={draft} onFit={() => setSheet({ name: 'fit' })} />
        {isEmpty ? (
          <EmptyEntryList
            onUseExisting={canUseExisting ? () => setIsChoosingExisting(true) : undefined}
          />
        ) : (
          <EntryList
            draft={draft}
            scrollRef={scrollRef}
            onOpenEntry={(entryId) => setSheet({ name: 'entry', entryId })}
          />
        )}
        <WorkoutSettings draft={draft} />
      </Animated.ScrollView>
      <Footer>
        <Button
          label="Add exercises"
          icon="add"
          variant={isEmpty ? 'primary' : 'secondary'}
          onPress={() => setSheet({ name: 'add' })}
        />
      </Footer>

      {sheet && <EditorSheets draft={draft} sheet={sheet} onChangeSheet={setSheet} />}
      {isChoosingExisting && (
        <WorkoutChooser
          title="Use an existing workout"
          onChoose={scheduleExisting}
          onClose={() => setIsChoosingExisting(false)}
        />
      )}
      {leavePrompt}
    </Screen>
  );
}
