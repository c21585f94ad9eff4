import groupBy from 'lodash-es/groupBy';
import uniq from 'lodash-es/uniq';
import { findLabelMatches } from '../names/labelMatches';
import { isOpenProject } from '../names/nameIndex';
import { getWordKey } from '../names/nameKeys';
import { skipPhrase } from '../phrases';
import { NAME_LINKS } from '../wordLists/connectors';
import { GENERIC_NAME_WORDS, LINK_WORDS } from '../wordLists/nameWords';
import { WORK_WORDS } from '../wordLists/narrativeWords';
import { isOrdinaryWord } from './wordClasses';

/**
 * @typedef {object} NameCandidate What tokens[start, end) would mean as a name.
 * @property {number} strength One of STRENGTH.
 * @property {number} similarity
 * @property {object[]} projects The open projects that fit best.
 * @property {string[]} clientIds The clients that fit best.
 * @property {boolean} isClientOnly It names a client and no project.
 * @property {boolean} isClosed It names only closed projects.
 * @property {boolean} isMatterNumber
 * @property {object} [lastPart] The second of two joined names, with its own strength and start.
 */

export const STRENGTH = {
  ordinaryWord: 0, // "appeal"
  ordinaryWords: 1, // "water rights"
  distinctive: 2, // "Okafor", "1042"
  whole: 3, // "Water Rights Appeal"
};

const NEAR_TIE_MARGIN = 0.08;
// A misheard word needs more likeness when nothing else in the name confirms it.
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

function listContentKeys(tokens, { start, end }) {
  return tokens
    .slice(start, end)
    .map(getWordKey)
    .filter(key => !LINK_WORDS.has(key) && !GENERIC_NAME_WORDS.has(key));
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

function keepIfAny(items, predicate) {
  const keptItems = items.filter(predicate);
  return keptItems.length > 0 ? keptItems : items;
}

/** Keeps the matches that tie for best: exact before misheard, then whole before partial. */
function keepBestMatches(matches) {
  const bestMatches = keepIfAny(
    keepIfAny(matches, match => match.similarity === 1),
    isWholeMatch,
  );
  const similarity = Math.max(...bestMatches.map(match => match.similarity));
  return {
    similarity,
    bestMatches: bestMatches.filter(
      match => match.similarity >= similarity - NEAR_TIE_MARGIN,
    ),
  };
}

function getStrength(keys, bestMatches) {
  const [{ label, wordCount }] = bestMatches;
  const isOrdinary = keys.every(isOrdinaryWord);
  if (label.kind === 'number') {
    return STRENGTH.distinctive;
  }
  if (isWholeMatch(bestMatches[0]) && (wordCount > 1 || !isOrdinary)) {
    return STRENGTH.whole;
  }
  if (!isOrdinary) {
    return STRENGTH.distinctive;
  }
  return keys.length > 1 || isWholeMatch(bestMatches[0])
    ? STRENGTH.ordinaryWords
    : STRENGTH.ordinaryWord;
}

function listClientIds(projects) {
  return projects.map(project => project.clientId);
}

function createCandidate(tokens, range) {
  const keys = listContentKeys(tokens, range);
  const isOrdinary = keys.every(isOrdinaryWord);
  const matches = range.matches.filter(match =>
    isPlausibleMatch(match, isOrdinary),
  );
  if (matches.length === 0) {
    return null;
  }
  const { bestMatches, similarity } = keepBestMatches(matches);
  const labels = bestMatches.map(match => match.label);
  const projects = uniq(labels.flatMap(label => label.projects)).filter(
    isOpenProject,
  );
  const namedClientIds = labels.flatMap(label => label.clientIds);
  return {
    start: range.start,
    end: range.end,
    strength: getStrength(keys, bestMatches),
    similarity,
    projects,
    clientIds: uniq([...namedClientIds, ...listClientIds(projects)]),
    isClientOnly:
      namedClientIds.length > 0 &&
      projects.every(project => namedClientIds.includes(project.clientId)) &&
      !bestMatches.some(
        match => match.label.kind !== 'client' && isWholeMatch(match),
      ),
    isClosed: projects.length === 0 && namedClientIds.length === 0,
    isOrdinary,
    isMatterNumber: labels[0].kind === 'number',
    // "Review" or "2026" may be part of a name, but does not stand for it.
    isFragment:
      !isWholeMatch(bestMatches[0]) &&
      keys.every(key => WORK_WORDS.has(key) || /^\d+$|^.$/.test(key)),
    isWhole: isWholeMatch(bestMatches[0]),
    matches,
  };
}

/** Returns the matches of candidate whose label shares a project with another kind of label in other. */
function listAgreeingMatches(candidate, other) {
  const kindsByProject = new Map();
  for (const { label } of other.matches) {
    for (const project of label.projects) {
      kindsByProject.set(project, [
        ...(kindsByProject.get(project) ?? []),
        label.kind,
      ]);
    }
  }
  return candidate.matches
    .map(match => ({
      ...match,
      projects: match.label.projects.filter(project =>
        kindsByProject.get(project)?.some(kind => kind !== match.label.kind),
      ),
    }))
    .filter(match => match.projects.length > 0);
}

function listBestProjects(matches) {
  return uniq(
    keepBestMatches(matches).bestMatches.flatMap(match => match.projects),
  );
}

/** Joins a client and its project, or a name and its matter number: "Northgate trademark". */
function joinCandidates(first, second) {
  const firstMatches = listAgreeingMatches(first, second);
  if (firstMatches.length === 0 || (first.isFragment && second.isFragment)) {
    return null;
  }
  const firstProjects = listBestProjects(firstMatches);
  const secondProjects = listBestProjects(listAgreeingMatches(second, first));
  const namedProjects = keepIfAny(firstProjects, project =>
    secondProjects.includes(project),
  );
  const projects = namedProjects.filter(isOpenProject);
  if (projects.length === 0) {
    return null;
  }
  return {
    start: first.start,
    end: second.end,
    strength: Math.min(
      STRENGTH.whole,
      Math.max(first.strength, second.strength) + 1,
    ),
    similarity: (first.similarity + second.similarity) / 2,
    projects,
    clientIds: uniq(listClientIds(projects)),
    isWhole: true,
    isOrdinary: first.isOrdinary && second.isOrdinary,
    firstPart: first,
    lastPart: second,
  };
}

/** @returns {NameCandidate[]} Every reading of tokens as a name; they overlap. */
export function findNameCandidates(tokens, nameIndex) {
  const candidates = findLabelMatches(tokens, nameIndex)
    .map(range => createCandidate(tokens, range))
    .filter(Boolean);
  const candidatesByStart = groupBy(candidates, 'start');
  const joinedCandidates = candidates.flatMap(first =>
    uniq([first.end, skipPhrase(tokens, first.end, NAME_LINKS)])
      .flatMap(start => candidatesByStart[start] ?? [])
      .map(second => joinCandidates(first, second))
      .filter(Boolean),
  );
  return [
    ...candidates.filter(candidate => !candidate.isFragment),
    ...joinedCandidates,
  ];
}
