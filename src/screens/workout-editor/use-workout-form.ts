import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { updateEntry } from '@/domain/update-entry';
import {
  weekPlanDaySchema,
  type Workout,
  type WorkoutEntry,
  workoutSchema,
} from '@/domain/workout';
import { useStores } from '@/store/stores-context';

const formSchema = z.object({
  workout: workoutSchema,
  weekdays: z.array(weekPlanDaySchema.shape.weekday),
});

export type WorkoutFormValues = z.infer<typeof formSchema>;

export interface WorkoutDraft {
  workout: Workout;
  /** Returns false, after telling the user, if `update` exceeds a limit. */
  updateWorkout: (update: (workout: Workout) => Workout) => boolean;
  updateWorkoutEntry: (entryId: string, update: (entry: WorkoutEntry) => WorkoutEntry) => void;
  updateWithUndo: (toastText: string, update: (workout: Workout) => Workout) => void;
}

export function useWorkoutForm(defaultValues: WorkoutFormValues): {
  form: UseFormReturn<WorkoutFormValues>;
  draft: WorkoutDraft;
} {
  const { messages } = useStores();
  const form = useForm({ defaultValues, resolver: zodResolver(formSchema) });
  const workout = useWatch({ control: form.control, name: 'workout' });

  function updateWorkout(update: (current: Workout) => Workout): boolean {
    // An Undo that is still showing would revert this edit too.
    messages.hideToast();
    return messages.runWithinLimits(() =>
      form.setValue('workout', update(form.getValues('workout')), { shouldDirty: true }),
    );
  }

  const draft: WorkoutDraft = {
    workout,
    updateWorkout,
    updateWorkoutEntry: (entryId, update) =>
      updateWorkout((current) => updateEntry(current, entryId, update)),
    updateWithUndo(toastText, update) {
      updateWorkout(update);
      messages.showToast(toastText, () => updateWorkout(({ name }) => ({ ...workout, name })));
    },
  };
  return { form, draft };
}
