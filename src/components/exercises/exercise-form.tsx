import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { getBundledExercises } from '@/catalog/bundled-exercises';
import { createExerciseDraft, createExerciseDraftSchema } from '@/domain/custom-exercise';
import { EQUIPMENT_TYPES, type Exercise } from '@/domain/exercise';
import { createId } from '@/services/create-id';
import { saveCustomExercise } from '@/store/custom-exercise-actions';
import { useCustomExercises } from '@/store/selectors';
import { useStores } from '@/store/stores-context';

import { MuscleFields } from './muscle-fields';
import { Button } from '../base/button';
import { ChipGroup } from '../base/chip-group';
import { ErrorText } from '../base/error-text';
import { FormTextField } from '../base/form-text-field';
import { ListCard } from '../layout/card';
import { FormLayout } from '../layout/form-layout';
import { CloseButton, Header } from '../layout/header';
import { Screen } from '../layout/screen';
import { SectionLabel } from '../layout/section-label';
import { SwitchRow } from '../layout/switch-row';
import { DiscardChangesSheet } from '../sheets/discard-changes-sheet';
import { Overlay } from '../sheets/overlay';

const USER_EDIT = { shouldDirty: true, shouldValidate: true };

interface ExerciseFormProps {
  /** With an `id` the form edits that custom exercise; without one it creates a new one. */
  initialValues: Partial<Exercise>;
  onSave?: (exercise: Exercise) => void;
  onClose: () => void;
}

export function ExerciseForm({ initialValues, onSave, onClose }: ExerciseFormProps): ReactElement {
  const stores = useStores();
  const exercises = [...useCustomExercises(), ...getBundledExercises()];
  const [defaultValues] = useState(() => createExerciseDraft(createId(), initialValues));
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues,
    resolver: zodResolver(
      createExerciseDraftSchema(exercises.filter(({ id }) => id !== defaultValues.id)),
    ),
  });
  const { errors, isDirty } = formState;
  const [primaryMuscles, secondaryMuscles, equipment, usesBar, isTimed, usesAssistance] = useWatch({
    control,
    name: [
      'primaryMuscles',
      'secondaryMuscles',
      'equipment',
      'usesBar',
      'isTimed',
      'usesAssistance',
    ],
  });
  const title = initialValues.id ? 'Edit exercise' : 'New exercise';
  const requestClose = (): void => (isDirty ? setIsConfirmingDiscard(true) : onClose());

  function saveExercise(exercise: Exercise): void {
    saveCustomExercise(stores, exercise);
    onClose();
    onSave?.(exercise);
  }

  return (
    <Overlay label={title} onClose={requestClose}>
      <Screen>
        <Header title={title} leading={<CloseButton onPress={requestClose} />} />
        <FormLayout footer={<Button label="Save exercise" onPress={handleSubmit(saveExercise)} />}>
          <FormTextField
            control={control}
            name="name"
            label="Name"
            placeholder="Pendulum Row"
            autoCapitalize="words"
          />
          <SectionLabel text="Muscles" />
          <MuscleFields
            muscles={{ primaryMuscles, secondaryMuscles }}
            onChange={(muscles) => {
              setValue('primaryMuscles', muscles.primaryMuscles, USER_EDIT);
              setValue('secondaryMuscles', muscles.secondaryMuscles, USER_EDIT);
            }}
          />
          <ErrorText message={errors.primaryMuscles?.message} />
          <SectionLabel text="Equipment" />
          <ChipGroup
            label="Equipment"
            options={EQUIPMENT_TYPES}
            selectedOptions={[equipment]}
            onPress={(option) => {
              setValue('equipment', option, USER_EDIT);
              setValue('usesBar', option === 'barbell', USER_EDIT);
              setValue('usesAssistance', usesAssistance && option !== 'barbell', USER_EDIT);
            }}
          />
          <ListCard>
            <SwitchRow
              title="Timed"
              subtitle="Log seconds instead of reps"
              value={isTimed}
              onChange={(value) => setValue('isTimed', value, USER_EDIT)}
            />
            {equipment === 'barbell' ? (
              <SwitchRow
                title="Standard bar"
                subtitle="Show the plates to load"
                value={usesBar}
                onChange={(value) => setValue('usesBar', value, USER_EDIT)}
              />
            ) : (
              <SwitchRow
                title="Assisted"
                subtitle="The weight helps you, so less is harder"
                value={usesAssistance}
                onChange={(value) => setValue('usesAssistance', value, USER_EDIT)}
              />
            )}
          </ListCard>
          <FormTextField
            control={control}
            name="formSteps"
            label="Form steps"
            placeholder="Optional, one step per line"
            multiline
          />
        </FormLayout>
      </Screen>
      {isConfirmingDiscard && (
        <DiscardChangesSheet onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </Overlay>
  );
}
