import { z } from 'zod';

import { type Exercise, exerciseSchema } from './exercise';

/** The form edits the steps as one text, one step per line. */
export type ExerciseDraft = Omit<Exercise, 'formSteps'> & { formSteps: string };

/** Names that differ only in case, accents, spaces or hyphens count as the same. */
function normalizeName(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s'’-]/g, '')
    .toLowerCase();
}

function splitLines(text: string): string[] {
  return text.split('\n').filter((line) => line.trim() !== '');
}

export function createExerciseDraft(id: string, values: Partial<Exercise>): ExerciseDraft {
  return {
    id,
    name: '',
    aliases: [],
    primaryMuscles: [],
    secondaryMuscles: [],
    equipment: 'machine',
    mediaKey: null,
    isCustom: true,
    usesBar: false,
    isTimed: false,
    usesAssistance: false,
    ...values,
    formSteps: values.formSteps?.join('\n') ?? '',
  };
}

export function createExerciseDraftSchema(
  otherExercises: readonly Exercise[],
): z.ZodType<Exercise, ExerciseDraft> {
  const { name, formSteps } = exerciseSchema.shape;
  return exerciseSchema.extend({
    name: name.refine(
      (text) => !otherExercises.some((other) => normalizeName(other.name) === normalizeName(text)),
      'An exercise with this name already exists.',
    ),
    formSteps: z.string().transform((text, context) => {
      const result = formSteps.safeParse(splitLines(text));
      // Reported on the text field itself, not on one of its lines.
      if (!result.success) context.addIssue('Use at most 10 steps of 300 characters each.');
      return result.data ?? z.NEVER;
    }),
  });
}
