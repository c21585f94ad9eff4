import maxBy from 'lodash-es/maxBy';
import { findPhrases, skipPhrase } from '../phrases';
import { getNextKey, getPreviousKey } from '../tokens';
import { ENTRY_SEPARATORS, SEQUENCE_MARKERS } from '../wordLists/connectors';
import { DETERMINERS, PREPOSITIONS } from '../wordLists/grammarWords';
import { DOCUMENT_VERBS } from '../wordLists/narrativeWords';
import { listWithCorrected } from './corrections';
import { CERTAIN_DURATION_SCORE } from './durations/scoreDuration';
import { isConnector } from './layout';
import { STRENGTH } from './projects/nameCandidates';
import { markMentions, markRanges } from './tokenRanges';

const SCORES = {
  sequenceMarker: 2.5,
  sentenceEnd: 1.5,
  and: 1,
  comma: 0.5,
  nameOnBothSides: 4,
  extraNameOnLeft: -2,
  narrativeOnSide: 3,
  besideField: 2,
};

/** Splits tokens at each separator, which belongs to neither side. */
export function splitTokens(tokens, separators) {
  return [...separators, { start: tokens.length }]
    .map(({ start }, index) =>
      tokens.slice(separators[index - 1]?.end ?? 0, start),
    )
    .filter(entryTokens => entryTokens.length > 0);
}

/** Finds each "next entry", but not "a new entry on the docket" or "next entry of default". */
export function findStatedSeparators(tokens) {
  return findPhrases(tokens, ENTRY_SEPARATORS).filter(({ start, end }) => {
    const { key } = tokens[start];
    const previousKey = getPreviousKey(tokens, start);
    const isObject = DETERMINERS.has(key)
      ? previousKey !== undefined
      : DOCUMENT_VERBS.has(previousKey) && key !== 'next';
    const isInSentence =
      isObject ||
      PREPOSITIONS.has(previousKey) ||
      DETERMINERS.has(previousKey) ||
      getNextKey(tokens, end) === 'of';
    return !isInSentence;
  });
}

/** Returns `{ end, score }` for the words or punctuation at index that could join two entries. */
function readJoiner(tokens, index) {
  const markerEnd = skipPhrase(tokens, index, SEQUENCE_MARKERS);
  const { key, gap, followsPause } = tokens[index];
  const punctuationScore = /[.;]/.test(gap) ? SCORES.sentenceEnd : SCORES.comma;
  const pauseScore = followsPause ? punctuationScore : 0;
  if (markerEnd > index) {
    return { end: markerEnd, score: SCORES.sequenceMarker + pauseScore };
  }
  return key === 'and'
    ? { end: index + 1, score: SCORES.and + pauseScore }
    : { end: index, score: pauseScore };
}

/** Returns a function that counts the true values of marks in [start, end). */
function createCounter(marks) {
  const sums = [0];
  marks.forEach((mark, index) => sums.push(sums[index] + (mark ? 1 : 0)));
  return (start, end) => (end > start ? sums[end] - sums[start] : 0);
}

function describeTokens(tokens, { durations, names, dates, statuses }) {
  const mentions = [...durations, ...names, ...dates, ...statuses].flatMap(
    listWithCorrected,
  );
  const isInMention = markMentions(tokens, mentions);
  const isInsideMention = markRanges(
    tokens,
    mentions.map(({ outerStart, outerEnd, corrects }) => ({
      start: (corrects?.start ?? outerStart) + 1,
      end: outerEnd,
    })),
  );
  const startsName = markRanges(
    tokens,
    names.map(({ start }) => ({ start, end: start + 1 })),
  );
  return {
    isInMention,
    isInsideMention,
    countNames: createCounter(startsName),
    countWords: createCounter(
      tokens.map(
        (_, index) => !isInMention[index] && !isConnector(tokens, index),
      ),
    ),
  };
}

/** Scores a separator at index between two durations; range spans both entries. */
function scoreSeparator(tokens, index, { range, first, second }, description) {
  const { isInMention, countNames, countWords } = description;
  const joiner = readJoiner(tokens, index);
  const end = Math.min(joiner.end, second.outerStart);
  const leftNameCount = countNames(range.start, index);
  const hasBothNames = leftNameCount > 0 && countNames(end, range.end) > 0;
  const hasLeftNarrative = countWords(range.start, index) > 0;
  const hasRightNarrative = countWords(end, range.end) > 0;
  let nextIndex = end;
  while (!isInMention[nextIndex] && isConnector(tokens, nextIndex)) {
    nextIndex += 1;
  }
  const precedesFields = isInMention[nextIndex];
  const followsFields = isInMention[index - 1];
  const isJoinedToDuration =
    joiner.score >= SCORES.and &&
    hasLeftNarrative &&
    hasRightNarrative &&
    (countWords(end, second.start) === 0 || countWords(first.end, index) === 0);
  const score =
    joiner.score +
    (hasBothNames ? SCORES.nameOnBothSides : 0) +
    (leftNameCount > 1 ? SCORES.extraNameOnLeft : 0) +
    (hasLeftNarrative ? SCORES.narrativeOnSide : 0) +
    (hasRightNarrative ? SCORES.narrativeOnSide : 0) +
    (precedesFields || followsFields ? SCORES.besideField : 0);
  return {
    start: index,
    end,
    score,
    isSeparator: hasBothNames || isJoinedToDuration,
  };
}

/**
 * Finds where one entry ends and the next begins without a stated separator.
 * Two durations are two entries when each has a name, or a joiner stands next to one.
 */
export function findImpliedSeparators(tokens, fields) {
  const durations = fields.durations.filter(
    ({ score }) => score >= CERTAIN_DURATION_SCORE,
  );
  if (durations.length < 2) {
    return [];
  }
  const names = fields.names.filter(
    name =>
      name.isNamed &&
      (name.strength >= STRENGTH.distinctive || name.position.hasPreposition),
  );
  const description = describeTokens(tokens, { ...fields, durations, names });
  const separators = [];
  durations.slice(1).forEach((second, firstIndex) => {
    const first = durations[firstIndex];
    const range = {
      start: separators[separators.length - 1]?.end ?? 0,
      end: durations[firstIndex + 2]?.outerStart ?? tokens.length,
    };
    const options = [];
    for (let index = first.outerEnd; index <= second.outerStart; index += 1) {
      if (!description.isInsideMention[index] && !tokens[index].isJoined) {
        options.push(
          scoreSeparator(tokens, index, { range, first, second }, description),
        );
      }
    }
    const separator = maxBy(
      options.filter(option => option.isSeparator),
      'score',
    );
    if (separator) {
      separators.push(separator);
    }
  });
  return separators;
}
