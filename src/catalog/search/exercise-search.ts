import type { Exercise } from '@/domain/exercise';

import { rankDocuments } from './ranking';
import { createSearchIndex, matchQueryTerms, type SearchIndex } from './search-index';
import { extractTerms } from './terms';

/** Exceeds any exercise name, and bounds the work that pasted text causes. */
const MAX_QUERY_LENGTH = 80;

/**
 * Returns a function that finds the `exercises` matching a query, best first, or all of them in
 * their given order for a blank query. The first non-blank query builds the index.
 */
export function createExerciseSearch(
  exercises: readonly Exercise[],
): (query: string) => Exercise[] {
  let searchIndex: SearchIndex | undefined;

  return (query: string): Exercise[] => {
    const text = query.trim().slice(0, MAX_QUERY_LENGTH);
    if (text === '') return [...exercises];

    searchIndex ??= createSearchIndex(exercises);
    const queryTerms = matchQueryTerms(searchIndex, extractTerms(text));
    return rankDocuments(searchIndex.documents, queryTerms).map((document) => document.exercise);
  };
}
