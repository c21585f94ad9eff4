import { listUnique } from '../../listUnique';
import { isOpenProject } from '../../names/nameIndex';
import { getWordKey } from '../../names/nameKeys';
import {
  GENERIC_NAME_WORDS,
  LINK_WORDS,
  NAME_HOMOPHONES,
} from '../../wordLists/nameWords';
import { WORK_WORDS } from '../../wordLists/narrativeWords';
import { isOrdinaryWord } from '../wordClasses';

/**
 * @typedef {object} NameCandidate What tokens[start, end) would mean as a name.
 * @property {number} wordCount The words of the label that it matches.
 * @property {number} strength One of STRENGTH.
 * @property {number} similarity 1 is exact.
 * @property {object[]} projects The open projects that fit best.
 * @property {string[]} clientIds The clients that fit best.
 * @property {boolean} isWhole It has every significant word of a label.
 * @property {boolean} isOrdinary Each of its words could be in any narrative.
 * @property {boolean} isClientOnly It may name a client and no project.
 * @property {boolean} isClosed It names only closed projects.
 * @property {boolean} isMatterNumber
 * @property {boolean} isFragment Like "review" or "2026", it counts only when joined to another name.
 * @property {NameCandidate} [firstPart] Set, with lastPart, when two names were joined.
 * @property {NameCandidate} [lastPart]
 */

export const STRENGTH = {
  ordinaryWord: 0, // "appeal"
  ordinaryWords: 1, // "water rights", the alias "admin"
  distinctive: 2, // "Okafor", "1042"
  whole: 3, // "Water Rights Appeal"
};

const NEAR_TIE_SIMILARITY = 0.08;
// A misheard name needs more likeness when no other word of it confirms it.
const MIN_LONE_WORD_SIMILARITY = 0.75;
const MIN_PARTIAL_SIMILARITY = 0.8;

/** Returns whether candidate is only part of a name, in words that any narrative could contain. */
export function isWeakName(candidate) {
  return candidate.strength < STRENGTH.distinctive && !candidate.isWhole;
}

/** Returns whether candidate is one word that only resembles part of a name. */
export function isMisheardWord({ start, end, similarity, isWhole }) {
  return end - start === 1 && similarity < 1 && !isWhole;
}

/** "Harbor" alone is not all of "Harbor Co", since it is as much a part of "Harbor Point". */
function isWholeMatch({ label, wordCount, significantCount }) {
  return (
    significantCount === label.significantCount &&
    (wordCount > 1 || label.words.length === 1)
  );
}

function isPlausibleMatch(match, isOrdinary) {
  if (match.similarity === 1) {
    return true;
  }
  if (match.wordCount === 1) {
    return (
      !isOrdinary &&
      !isOrdinaryWord(match.label.words[match.wordEnd - 1]) &&
      match.similarity >= MIN_LONE_WORD_SIMILARITY
    );
  }
  return isWholeMatch(match) || match.similarity >= MIN_PARTIAL_SIMILARITY;
}

export function keepIfAny(items, predicate) {
  const keptItems = items.filter(predicate);
  return keptItems.length > 0 ? keptItems : items;
}

function getMaxSimilarity(matches) {
  return Math.max(...matches.map(match => match.similarity));
}

/** Keeps the label matches that tie for best: exact before misheard, then whole before partial. */
export function keepBestMatches(matches) {
  const bestMatches = keepIfAny(
    keepIfAny(matches, match => match.similarity === 1),
    isWholeMatch,
  );
  const minSimilarity = getMaxSimilarity(bestMatches) - NEAR_TIE_SIMILARITY;
  return bestMatches.filter(match => match.similarity >= minSimilarity);
}

function getStrength(match, contentKeys, isOrdinary) {
  if (match.label.kind === 'number') {
    return STRENGTH.distinctive;
  }
  if (isWholeMatch(match) && (match.wordCount > 1 || !isOrdinary)) {
    return STRENGTH.whole;
  }
  if (!isOrdinary) {
    return STRENGTH.distinctive;
  }
  return contentKeys.length > 1 || isWholeMatch(match)
    ? STRENGTH.ordinaryWords
    : STRENGTH.ordinaryWord;
}

/** A work word, a number or a letter, also when it is heard as "be" or "see". */
function isFragmentWord(key) {
  return (
    WORK_WORDS.has(key) || NAME_HOMOPHONES.has(key) || /^(?:\d+|.)$/.test(key)
  );
}

function describeRecords(matches) {
  const allProjects = [];
  const namedClientIds = [];
  for (const { label } of matches) {
    allProjects.push(...label.projects);
    namedClientIds.push(...label.clientIds);
  }
  const projects = listUnique(allProjects).filter(isOpenProject);
  const clientIds = listUnique([
    ...namedClientIds,
    ...projects.map(project => project.clientId),
  ]);
  return {
    projects,
    clientIds,
    isClosed: clientIds.length === 0,
    isClientOnly:
      namedClientIds.length > 0 &&
      clientIds.length === namedClientIds.length &&
      !matches.some(
        match => match.label.kind !== 'client' && isWholeMatch(match),
      ),
  };
}

/** @returns {NameCandidate | null} for one range of findLabelMatches. */
export function createCandidate(tokens, { start, end, matches }) {
  const contentKeys = tokens
    .slice(start, end)
    .map(getWordKey)
    .filter(key => !LINK_WORDS.has(key) && !GENERIC_NAME_WORDS.has(key));
  const isOrdinary = contentKeys.every(isOrdinaryWord);
  const plausibleMatches = matches.filter(match =>
    isPlausibleMatch(match, isOrdinary),
  );
  if (plausibleMatches.length === 0) {
    return null;
  }
  const bestMatches = keepBestMatches(plausibleMatches);
  const [match] = bestMatches;
  const isWhole = isWholeMatch(match);
  return {
    start,
    end,
    matches: plausibleMatches,
    wordCount: match.wordCount,
    strength: getStrength(match, contentKeys, isOrdinary),
    similarity: getMaxSimilarity(bestMatches),
    ...describeRecords(bestMatches),
    isWhole,
    isOrdinary,
    isMatterNumber: match.label.kind === 'number',
    isFragment: !isWhole && contentKeys.every(isFragmentWord),
  };
}
