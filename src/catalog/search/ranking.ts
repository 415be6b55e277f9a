import { COMMON_EXERCISE_IDS } from './popularity';
import type { Label, SearchDocument } from './search-document';
import type { QueryTerm } from './search-index';
import { EQUIPMENT_TERMS, POSTURE_TERMS } from './vocabulary';

/** A document's penalties are summed, and the lowest sum ranks first. */
const PENALTIES = {
  aliasLabel: 0.4,
  reorderedLabel: 0.4,
  differentLabel: 1,
  inexactTerm: 1,
  termInMuscleOrOtherLabel: 1.5,
  missingPostureTerm: 3,
  missingEquipmentTerm: 4,
  missingTerm: 6,
  untypedEquipmentTerm: 0.4,
  untypedTerm: 1,
  leastPopularCommonLift: 0.8,
  uncommonLift: 1.2,
};

interface Score {
  document: SearchDocument;
  penalty: number;
  /** True if the query has every term of some label, equipment aside. */
  coversLabel: boolean;
}

/**
 * Returns, best first, the documents that match the most query terms (over half of them), and
 * those whose whole label is in the query with at most one unmatched term beside it.
 */
export function rankDocuments(
  documents: readonly SearchDocument[],
  query: readonly QueryTerm[],
): SearchDocument[] {
  const matchCounts = countMatchesByDocumentId(query);
  const requiredCount = Math.max(Math.floor(query.length / 2) + 1, ...matchCounts.values());
  const candidateCount = Math.max(1, Math.min(requiredCount, query.length - 1));
  const getMatchCount = (document: SearchDocument): number => matchCounts.get(document.id) ?? 0;

  return documents
    .filter((document) => getMatchCount(document) >= candidateCount)
    .map((document) => scoreDocument(document, query))
    .filter((score) => score.coversLabel || getMatchCount(score.document) >= requiredCount)
    .sort((left, right) => left.penalty - right.penalty || left.document.id - right.document.id)
    .map((score) => score.document);
}

function countMatchesByDocumentId(query: readonly QueryTerm[]): Map<number, number> {
  const matchCounts = new Map<number, number>();
  for (const { documentIds } of query) {
    documentIds.forEach((id) => matchCounts.set(id, (matchCounts.get(id) ?? 0) + 1));
  }
  return matchCounts;
}

function scoreDocument(document: SearchDocument, query: readonly QueryTerm[]): Score {
  const scores = document.labels.map((label) => scoreLabel(document, label, query));
  return {
    document,
    penalty: Math.min(...scores.map((score) => score.penalty)) + getPopularityPenalty(document),
    coversLabel: scores.some((score) => score.coversLabel),
  };
}

function scoreLabel(document: SearchDocument, label: Label, query: readonly QueryTerm[]): Score {
  const typedIndexes: number[] = [];
  let penalty = getWordingPenalty(label, query) + (label.isAlias ? PENALTIES.aliasLabel : 0);

  for (const queryTerm of query) {
    const indexes = findMatchedIndexes(label, queryTerm);
    typedIndexes.push(...indexes);
    if (indexes.length === 0) penalty += getPenaltyOutsideLabel(document, queryTerm);
    else if (!label.terms.includes(queryTerm.text)) penalty += PENALTIES.inexactTerm;
  }

  const untypedTerms = label.terms.filter((_, index) => !typedIndexes.includes(index));
  for (const term of untypedTerms) {
    penalty += EQUIPMENT_TERMS.has(term) ? PENALTIES.untypedEquipmentTerm : PENALTIES.untypedTerm;
  }
  return {
    document,
    penalty,
    coversLabel: untypedTerms.every((term) => EQUIPMENT_TERMS.has(term)),
  };
}

/** Order only breaks near ties, such as "low to high" against "high to low". */
function getWordingPenalty({ terms }: Label, query: readonly QueryTerm[]): number {
  const hasSameTerms =
    terms.length === query.length && query.every(({ text }) => terms.includes(text));
  if (!hasSameTerms) return PENALTIES.differentLabel;
  return query.every(({ text }, index) => text === terms[index]) ? 0 : PENALTIES.reorderedLabel;
}

/** Returns the indexes in `label.terms` of the match: one, two for a joined term, or none. */
function findMatchedIndexes(label: Label, { text, matchedTerms }: QueryTerm): number[] {
  const exactIndex = label.terms.indexOf(text);
  if (exactIndex !== -1) return [exactIndex];

  const inexactIndex = label.terms.findIndex((term) => matchedTerms.has(term));
  if (inexactIndex !== -1) return [inexactIndex];

  const joinedIndex = label.joinedTerms.findIndex((term) => matchedTerms.has(term));
  return joinedIndex === -1 ? [] : [joinedIndex, joinedIndex + 1];
}

function getPenaltyOutsideLabel(document: SearchDocument, queryTerm: QueryTerm): number {
  if (queryTerm.text === document.exercise.equipment) return 0;
  if (queryTerm.documentIds.has(document.id)) return PENALTIES.termInMuscleOrOtherLabel;
  if (POSTURE_TERMS.has(queryTerm.text)) return PENALTIES.missingPostureTerm;
  return EQUIPMENT_TERMS.has(queryTerm.text)
    ? PENALTIES.missingEquipmentTerm
    : PENALTIES.missingTerm;
}

function getPopularityPenalty({ exercise, popularityRank }: SearchDocument): number {
  // Users create only the exercises that they train.
  if (exercise.isCustom) return PENALTIES.leastPopularCommonLift;
  if (popularityRank === COMMON_EXERCISE_IDS.length) return PENALTIES.uncommonLift;
  return (PENALTIES.leastPopularCommonLift * popularityRank) / COMMON_EXERCISE_IDS.length;
}
