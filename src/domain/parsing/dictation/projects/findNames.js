import { findLabelMatches } from '../../names/labelMatches';
import { skipPhraseBackward } from '../../phrases';
import { getNextKey, getPreviousKey } from '../../tokens';
import {
  MATTER_NOUNS,
  NAME_ARTICLES,
  NAME_LABELS,
  POLITE_LEAD_INS,
  PROJECT_COMMANDS,
  PROJECT_LEAD_INS,
  PROJECT_PREPOSITIONS,
  TOPIC_PREPOSITIONS,
  WORK_LEAD_INS,
} from '../../wordLists/connectors';
import { COMPANY_SUFFIXES } from '../../wordLists/nameWords';
import { skipLabelBackward, skipLeadIn } from '../layout';
import { joinCandidates } from './joinCandidates';
import { createCandidate, isWeakName } from './nameCandidates';

/** Returns the start of "matter" in "matter 1042". "Case administration", "in case" and "the case, X" hold no such label. */
function skipLabel(tokens, candidate) {
  const { start, isMatterNumber } = candidate;
  const labelStart = skipPhraseBackward(tokens, start, NAME_LABELS);
  const previousKey = getPreviousKey(tokens, labelStart);
  const isInNarrative =
    !isMatterNumber &&
    (previousKey === 'in' ||
      (previousKey !== undefined && tokens[start].followsPause));
  const isWrongKind =
    tokens[start - 1]?.key === 'client' &&
    !(candidate.firstPart ?? candidate).isClientOnly;
  return isWeakName(candidate) || isInNarrative || isWrongKind
    ? start
    : labelStart;
}

/** Without a preposition, "call with client" and "review file" keep their noun. */
function isLabelFree(tokens, labelStart, { start, isMatterNumber }) {
  return (
    getPreviousKey(tokens, labelStart) === undefined ||
    (isMatterNumber &&
      (tokens[labelStart].key === 'matter' || start - labelStart > 1))
  );
}

function skipWithinPhrase(tokens, end, phraseSet) {
  return tokens[end].followsPause
    ? end
    : skipPhraseBackward(tokens, end, phraseSet);
}

/** Returns the start of "on" in "on the appeal", or of "regarding" in "regarding the Smith matter". */
function skipPreposition(tokens, end, candidate) {
  const start = skipWithinPhrase(tokens, end, PROJECT_PREPOSITIONS);
  return getNextKey(tokens, candidate.end) === 'matter'
    ? Math.min(start, skipWithinPhrase(tokens, end, TOPIC_PREPOSITIONS))
    : start;
}

/** Takes in an "Inc" or "LLC" that the stored name lacks. */
function skipCompanySuffix(tokens, end) {
  return COMPANY_SUFFIXES.has(getNextKey(tokens, end)) &&
    !tokens[end + 1]?.isJoined
    ? end + 1
    : end;
}

/** Adds the connectors before a name, as in "charge it to the" or "on matter number". */
function createMention(tokens, candidate) {
  const labelStart = skipLabel(tokens, candidate);
  const articleStart = skipWithinPhrase(tokens, labelStart, NAME_ARTICLES);
  const leadInStart = Math.min(
    skipLeadIn(tokens, articleStart, PROJECT_LEAD_INS),
    skipLabelBackward(tokens, articleStart, PROJECT_COMMANDS),
  );
  const prepositionStart = skipPreposition(tokens, articleStart, candidate);
  const hasLeadIn = leadInStart < articleStart;
  const hasPreposition = prepositionStart < articleStart;
  const hasLabel =
    labelStart < candidate.start &&
    (hasLeadIn || hasPreposition || isLabelFree(tokens, labelStart, candidate));

  let outerStart = hasLabel ? labelStart : candidate.start;
  if (hasLeadIn) {
    outerStart = skipPhraseBackward(tokens, leadInStart, POLITE_LEAD_INS);
  } else if (hasPreposition) {
    outerStart = skipPhraseBackward(tokens, prepositionStart, WORK_LEAD_INS);
  }
  const end = skipCompanySuffix(tokens, candidate.end);
  return {
    ...candidate,
    type: 'project',
    end,
    outerStart,
    outerEnd: end,
    hasLeadIn,
    hasPreposition,
    hasLabel,
    hasArticle: articleStart < labelStart,
  };
}

/** Adds the connectors on both sides of a name that is in no index, as in "on the Vandermeer matter". */
export function createUnknownMention(tokens, { start, end }) {
  const mention = createMention(tokens, { start, end, isWhole: true });
  return MATTER_NOUNS.has(getNextKey(tokens, mention.end))
    ? { ...mention, outerEnd: mention.end + 1 }
    : mention;
}

/** Finds every reading of tokens as a client or project. The mentions overlap, and most are only narrative words. */
export function findNames(tokens, nameIndex) {
  const candidates = findLabelMatches(tokens, nameIndex)
    .map(range => createCandidate(tokens, range))
    .filter(Boolean);
  return [
    ...candidates.filter(candidate => !candidate.isFragment),
    ...joinCandidates(tokens, candidates),
  ].map(candidate => createMention(tokens, candidate));
}
