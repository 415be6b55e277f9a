import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { PillButton } from '@/components/base/pill-button';
import { SegmentedControl } from '@/components/base/segmented-control';
import { Caption, Text } from '@/components/base/text';
import { ExerciseForm } from '@/components/exercises/exercise-form';
import { FormFrames, FormSteps, MuscleCard } from '@/components/exercises/form-guide';
import { EmptyState } from '@/components/layout/empty-state';
import { Header } from '@/components/layout/header';
import { MessageScreen } from '@/components/layout/message-screen';
import { Footer, Screen, SCROLL_CONTENT_PROPS } from '@/components/layout/screen';
import { PlateCalculator } from '@/components/plates/plate-calculator';
import type { Exercise } from '@/domain/exercise';
import { createReplacement } from '@/domain/planning/prefill';
import { describeExercise } from '@/domain/text/exercise-text';
import { joinClauses } from '@/domain/text/quantities';
import { useBodyStats, useExercise, useHistory } from '@/store/selectors';

import { AddToWorkoutButton } from './add-to-workout-button';
import { ExerciseMenuButton } from './exercise-menu-button';
import { ProgressTab } from './progress-tab';

const TABS = [
  { value: 'form', label: 'Form' },
  { value: 'plates', label: 'Plates' },
  { value: 'progress', label: 'Progress' },
];

function FormTab({ exercise }: { exercise: Exercise }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <MuscleCard exercise={exercise} />
      <FormSteps exercise={exercise} />
      {exercise.formSteps.length === 0 && (
        <EmptyState icon="list" title="No form steps" message="Write down your own setup and cues.">
          <PillButton label="Add steps" onPress={() => setIsEditing(true)} />
        </EmptyState>
      )}
      {isEditing && <ExerciseForm initialValues={exercise} onClose={() => setIsEditing(false)} />}
    </>
  );
}

function PlatesTab({ exercise }: { exercise: Exercise }): ReactElement {
  const { prefill } = createReplacement(exercise, useHistory(), useBodyStats());
  const [weightKg, setWeightKg] = useState(prefill.weight);
  return (
    <>
      {!exercise.usesBar && (
        <Caption>
          {
            "This exercise doesn't use your standard bar. If it takes plates, set Bar to the empty weight."
          }
        </Caption>
      )}
      <PlateCalculator weightKg={weightKg} onChange={setWeightKg} />
    </>
  );
}

export function ExerciseDetailScreen(): ReactElement {
  const exercise = useExercise(useLocalSearchParams<{ id: string }>().id);
  const [tab, setTab] = useState('form');
  const scrollRef = useRef<ScrollView>(null);
  const [titleOffset, setTitleOffset] = useState(0);

  // The calculator and the chart need the space that the frames take.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: tab === 'form' ? 0 : titleOffset });
  }, [tab, titleOffset]);

  if (!exercise) {
    return (
      <MessageScreen
        icon="barbell-outline"
        title="Exercise not found"
        message="It may have been deleted."
      />
    );
  }
  return (
    <Screen>
      <Header trailing={<ExerciseMenuButton exercise={exercise} />} />
      <ScrollView ref={scrollRef} {...SCROLL_CONTENT_PROPS}>
        <FormFrames exercise={exercise} />
        <View onLayout={(event) => setTitleOffset(event.nativeEvent.layout.y)}>
          <Text role="heading" variant="title">
            {exercise.name}
          </Text>
          <Caption>
            {joinClauses(describeExercise(exercise), exercise.isCustom && 'your own')}
          </Caption>
        </View>
        <SegmentedControl label="Section" options={TABS} value={tab} onChange={setTab} />
        {tab === 'form' && <FormTab exercise={exercise} />}
        {tab === 'plates' && <PlatesTab exercise={exercise} />}
        {tab === 'progress' && <ProgressTab exercise={exercise} />}
      </ScrollView>
      <Footer>
        <AddToWorkoutButton exercise={exercise} />
      </Footer>
    </Screen>
  );
}
