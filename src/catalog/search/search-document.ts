import type { Exercise } from '@/domain/exercise';

import { getPopularityRank } from './popularity';
import { extractTerms, joinAdjacentTerms } from './terms';
import { MUSCLE_KEYWORDS } from './vocabulary';

/** The name or one alias of an exercise. */
export interface Label {
  terms: readonly string[];
  /** `joinedTerms[index]` is `terms[index]` followed by `terms[index + 1]`. */
  joinedTerms: readonly string[];
  isAlias: boolean;
}

export interface SearchDocument {
  /** The index of `exercise` in the searched list. */
  id: number;
  exercise: Exercise;
  labels: readonly Label[];
  /** The terms of every label, the equipment and the primary muscles. */
  terms: readonly string[];
  /** The joined terms of every label. */
  joinedTerms: readonly string[];
  popularityRank: number;
}

export function createSearchDocument(exercise: Exercise, index: number): SearchDocument {
  const labels = [
    createLabel(exercise.name, false),
    ...exercise.aliases.map((alias) => createLabel(alias, true)),
  ];
  const muscleWords = exercise.primaryMuscles.flatMap((muscle) => [
    muscle,
    MUSCLE_KEYWORDS[muscle],
  ]);
  const attributeTerms = extractTerms([exercise.equipment, ...muscleWords].join(' '));

  return {
    id: index,
    exercise,
    labels,
    terms: [...new Set([...labels.flatMap((label) => label.terms), ...attributeTerms])],
    joinedTerms: [...new Set(labels.flatMap((label) => label.joinedTerms))],
    popularityRank: getPopularityRank(exercise.id),
  };
}

function createLabel(text: string, isAlias: boolean): Label {
  const terms = extractTerms(text);
  return { terms, joinedTerms: joinAdjacentTerms(terms), isAlias };
}
