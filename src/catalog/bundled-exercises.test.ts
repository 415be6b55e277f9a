import { exerciseSchema, MUSCLES, type Exercise } from '@/domain/exercise';

import { findBundledExercise, getBundledExercises } from './bundled-exercises';
import { COMMON_EXERCISE_IDS } from './search/popularity';

const exercises = getBundledExercises();

function findIds(predicate: (exercise: Exercise) => boolean): string[] {
  return exercises.filter(predicate).map((exercise) => exercise.id);
}

function findDuplicates(values: readonly string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9]/g, '');
}

describe('catalog rows', () => {
  it('number more than 600', () => {
    expect(exercises.length).toBeGreaterThan(600);
  });

  it('satisfy the exercise schema', () => {
    expect(findIds((exercise) => !exerciseSchema.safeParse(exercise).success)).toEqual([]);
  });

  it('have unique ids', () => {
    expect(findDuplicates(exercises.map(({ id }) => id))).toEqual([]);
  });

  it('have kebab-case ids', () => {
    expect(findIds(({ id }) => !/^[a-z0-9]+(-[a-z0-9]+)*$/.test(id))).toEqual([]);
  });

  it('use the id as the media key', () => {
    expect(findIds(({ id, mediaKey }) => mediaKey !== id)).toEqual([]);
  });

  it('share no name or alias', () => {
    const labels = exercises.flatMap(({ name, aliases }) => [name, ...aliases]);

    expect(findDuplicates(labels.map(normalizeName))).toEqual([]);
  });

  it('have ASCII names of at most 40 characters', () => {
    expect(findIds(({ name }) => !/^[A-Z][A-Za-z0-9' -]{1,39}$/.test(name))).toEqual([]);
  });

  it('have three to five form steps', () => {
    expect(findIds(({ formSteps }) => formSteps.length < 3 || formSteps.length > 5)).toEqual([]);
  });

  it('share no form step', () => {
    expect(findDuplicates(exercises.flatMap(({ formSteps }) => formSteps))).toEqual([]);
  });

  it('list each muscle at most once', () => {
    const ids = findIds(
      ({ primaryMuscles, secondaryMuscles }) =>
        findDuplicates([...primaryMuscles, ...secondaryMuscles]).length > 0,
    );

    expect(ids).toEqual([]);
  });

  it('cover every muscle as a first primary muscle', () => {
    const firstMuscles = exercises.map(({ primaryMuscles }) => primaryMuscles[0]);

    expect(new Set(firstMuscles)).toEqual(new Set(MUSCLES));
  });

  it('are not custom', () => {
    expect(findIds(({ isCustom }) => isCustom)).toEqual([]);
  });

  it('set usesBar only for barbell equipment', () => {
    expect(findIds(({ usesBar, equipment }) => usesBar && equipment !== 'barbell')).toEqual([]);
  });

  it('do not set usesBar for a specialty bar or a landmine', () => {
    const nonstandardBar = /EZ-Bar|Trap Bar|Safety Bar|Swiss Bar|T-Bar|Landmine/;

    expect(findIds(({ usesBar, name }) => usesBar && nonstandardBar.test(name))).toEqual([]);
  });

  it('set usesAssistance exactly for assisted machine exercises', () => {
    const ids = findIds(
      ({ usesAssistance, equipment, name }) =>
        usesAssistance !== (equipment === 'machine' && name.startsWith('Assisted')),
    );

    expect(ids).toEqual([]);
  });

  it('set isTimed for holds, planks and carries', () => {
    expect(findIds(({ isTimed, name }) => !isTimed && /(Hold|Plank|Carry)$/.test(name))).toEqual(
      [],
    );
  });

  it.each([
    ['Barbell', 'barbell'],
    ['Dumbbell', 'dumbbell'],
    ['Cable', 'cable'],
    ['Machine', 'machine'],
    ['Kettlebell', 'other'],
    ['Band', 'other'],
  ])('with "%s" in the name have equipment %s', (word, expectedEquipment) => {
    const ids = findIds(
      ({ name, equipment }) => name.includes(word) && equipment !== expectedEquipment,
    );

    expect(ids).toEqual([]);
  });
});

describe('getBundledExercises', () => {
  it('starts with the common lifts in order of popularity', () => {
    const ids = exercises.slice(0, COMMON_EXERCISE_IDS.length).map(({ id }) => id);

    expect(ids).toEqual(COMMON_EXERCISE_IDS);
  });

  it('orders the other exercises by name', () => {
    const names = exercises.slice(COMMON_EXERCISE_IDS.length).map(({ name }) => name.toLowerCase());

    expect(names).toEqual([...names].sort());
  });

  it('returns the cached list on later calls', () => {
    expect(getBundledExercises()).toBe(exercises);
  });
});

describe('findBundledExercise', () => {
  it('returns the exercise with the id', () => {
    expect(findBundledExercise('face-pull')?.name).toBe('Face Pull');
  });

  it('returns undefined for an unknown id', () => {
    expect(findBundledExercise('unknown')).toBeUndefined();
  });
});
