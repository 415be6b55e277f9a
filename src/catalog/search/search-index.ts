import MiniSearch, { type SearchResult } from 'minisearch';

import type { Exercise } from '@/domain/exercise';

import { createSearchDocument, type SearchDocument } from './search-document';
import { joinAdjacentTerms } from './terms';

const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

export interface SearchIndex {
  documents: readonly SearchDocument[];
  miniSearch: MiniSearch<SearchDocument>;
}

export interface QueryTerm {
  text: string;
  /** The indexed terms that `text` matches: whole, as a prefix, joined or with a typo. */
  matchedTerms: ReadonlySet<string>;
  /** The ids of the documents that contain any of `matchedTerms`. */
  documentIds: ReadonlySet<number>;
}

export function createSearchIndex(exercises: readonly Exercise[]): SearchIndex {
  const documents = exercises.map(createSearchDocument);
  const miniSearch = new MiniSearch<SearchDocument>({
    fields: ['terms', 'joinedTerms'],
    stringifyField: (terms: readonly string[]) => terms.join(' '),
    tokenize: (text) => text.split(' '),
  });
  miniSearch.addAll(documents);
  return { documents, miniSearch };
}

export function matchQueryTerms(searchIndex: SearchIndex, terms: readonly string[]): QueryTerm[] {
  // A compound typed as two words ("dead lift") is a match for both of them.
  const compoundResults = joinAdjacentTerms(terms).map((compound) =>
    searchIndex.miniSearch.search(compound, { prefix: true, fields: ['terms'] }),
  );

  return terms.map((text, index) => {
    const results = [
      ...searchTerm(searchIndex, text),
      ...(compoundResults[index - 1] ?? []),
      ...(compoundResults[index] ?? []),
    ];
    return {
      text,
      matchedTerms: new Set(results.flatMap((result) => result.terms)),
      documentIds: new Set(results.map((result) => result.id)),
    };
  });
}

/** Assumes a typo only if `term` starts no indexed term, so that "hack" never matches "back". */
function searchTerm({ miniSearch }: SearchIndex, term: string): SearchResult[] {
  const termResults = miniSearch.search(term, { prefix: true, fields: ['terms'] });
  const joinedResults = miniSearch.search(term, {
    prefix: termResults.length === 0,
    fields: ['joinedTerms'],
  });
  const results = [...termResults, ...joinedResults];
  if (results.length > 0) return results;

  // MiniSearch counts a transposition as two edits, so transpositions are searched explicitly.
  return [
    ...miniSearch.search(term, { fuzzy: getMaxEditDistance(term) }),
    ...miniSearch.search(getTranspositions(term).join(' ')),
  ];
}

function getMaxEditDistance(term: string): number {
  if (term.length >= MIN_LENGTH_FOR_TWO_EDITS) return 2;
  return term.length >= MIN_LENGTH_FOR_ONE_EDIT ? 1 : 0;
}

function getTranspositions(term: string): string[] {
  return Array.from(
    { length: term.length - 1 },
    (_, index) =>
      term.slice(0, index) + term.charAt(index + 1) + term.charAt(index) + term.slice(index + 2),
  );
}
