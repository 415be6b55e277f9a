import * as fc from 'fast-check';
import MiniSearch from 'minisearch';

import { getBundledExercises } from '@/catalog/bundled-exercises';
import type { Exercise } from '@/domain/exercise';
import { buildExercise } from '@test/builders';

import { createExerciseSearch } from './exercise-search';

const exercises = getBundledExercises();
const searchExercises = createExerciseSearch(exercises);

function searchNames(query: string): string[] {
  return searchExercises(query).map((exercise) => exercise.name);
}

function buildCustomExercise(name: string): Exercise {
  return buildExercise('custom', { name, equipment: 'other' });
}

afterEach(() => jest.restoreAllMocks());

describe('index', () => {
  it('is not built for a blank query', () => {
    const addAll = jest.spyOn(MiniSearch.prototype, 'addAll');

    createExerciseSearch(exercises)(' ');

    expect(addAll).not.toHaveBeenCalled();
  });

  it('is built once for all queries', () => {
    const addAll = jest.spyOn(MiniSearch.prototype, 'addAll');
    const search = createExerciseSearch(exercises);

    search('row');
    search('curl');

    expect(addAll).toHaveBeenCalledTimes(1);
  });
});

describe('matching', () => {
  it.each(['', ' \n'])('returns the list as given for %j', (query) => {
    const reversedExercises = [...exercises].reverse();

    expect(createExerciseSearch(reversedExercises)(query)).toEqual(reversedExercises);
  });

  it.each([
    ['ignores case', 'FACE PULL', 'Face Pull'],
    ['ignores accents', 'plié squat', 'Sumo Squat'],
    ['ignores punctuation', 'farmer’s-walk!', "Farmer's Walk"],
    ['ignores word order', 'squat front', 'Front Squat'],
    ['ignores stop words', 'squat on the smith machine', 'Smith Machine Squat'],
    ['matches a plural', 'cable crunches', 'Cable Crunch'],
    ['matches an irregular plural', 'dumbbell flyes', 'Dumbbell Fly'],
    ['matches a singular', 'tricep pushdown', 'Triceps Pushdown'],
    ['matches joined words', 'pullup', 'Pull-Up'],
    ['matches a split word', 'dead lift', 'Deadlift'],
    ['matches prefixes', 'bulg spl', 'Bulgarian Split Squat'],
    ['matches a prefix of joined words', 'skullcr', 'Skull Crusher'],
    ['matches an alias', 'military press', 'Overhead Press'],
    ['matches the equipment', 'Lateral Raise (Dumbbell)', 'Lateral Raise'],
    ['matches a muscle', 'concentration bicep curl', 'Concentration Curl'],
    ['forgives an omitted letter', 'dumbell curl', 'Dumbbell Curl'],
    ['forgives a wrong letter', 'goblit squat', 'Goblet Squat'],
    ['forgives a transposition', 'sqaut', 'Barbell Back Squat'],
    ['tolerates an extra word', 'tempo front squat', 'Front Squat'],
  ])('%s: "%s" finds %s', (_behavior, query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  it.each([
    ['rdl', 'Romanian Deadlift'],
    ['ohp', 'Overhead Press'],
    ['db bench', 'Dumbbell Bench Press'],
    ['bb row', 'Barbell Row'],
    ['kb swings', 'Kettlebell Swing'],
    ['sldl', 'Stiff-Leg Deadlift'],
  ])('expands the shorthand in "%s"', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  it('does not treat a known word as a typo', () => {
    expect(searchNames('hack')).not.toContain('Barbell Back Squat');
  });

  it('omits exercises that share only one of two words', () => {
    expect(searchNames('bench press')).not.toContain('Leg Press');
  });

  it.each(['xyzzy', 'asdf qwer', '???', 'constructor'])('returns nothing for "%s"', (query) => {
    expect(searchNames(query)).toEqual([]);
  });

  it('returns each exercise at most once for arbitrary text', () => {
    const property = fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (query) => {
      const names = searchNames(query);

      expect(new Set(names).size).toBe(names.length);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('ranking', () => {
  it.each([
    ['bench', 'Barbell Bench Press'],
    ['squat', 'Barbell Back Squat'],
    ['dead', 'Deadlift'],
    ['row', 'Barbell Row'],
    ['curl', 'Dumbbell Curl'],
    ['lat', 'Lat Pulldown'],
  ])('puts the common lift first for "%s"', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  it('prefers the movement to the posture when no exercise has both', () => {
    expect(searchNames('seated zottman curl')[0]).toBe('Zottman Curl');
  });

  it('prefers the movement to the equipment when no exercise has both', () => {
    expect(searchNames('cable concentration curl')[0]).toBe('Concentration Curl');
  });

  it('puts every exercise first for its own name', () => {
    const names = exercises.map((exercise) => exercise.name);

    expect(names.filter((name) => searchNames(name)[0] !== name)).toEqual([]);
  });

  it('puts every exercise in the top three for each of its aliases', () => {
    const missedAliases = exercises.flatMap(({ name, aliases }) =>
      aliases.filter((alias) => !searchNames(alias).slice(0, 3).includes(name)),
    );

    expect(missedAliases).toEqual([]);
  });
});

describe('custom exercises', () => {
  it.each([
    ['Développé couché', 'developpe'],
    ['Жим лёжа', 'ЖИМ ЛЕЖА'],
    ['哑铃卧推', '卧推'],
    ['벤치프레스', '벤치'],
    ['ضغط الصدر', 'الصدر'],
    ['DB Zeus Press', 'dumbbell zeus'],
    ['💪', '💪'],
  ])('finds "%s" by "%s"', (name, query) => {
    const customExercise = buildCustomExercise(name);

    expect(createExerciseSearch([...exercises, customExercise])(query)[0]).toBe(customExercise);
  });
});
