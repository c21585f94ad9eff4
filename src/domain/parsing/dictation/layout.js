/**
 * Speakers put the fields of an entry together, before or after the narrative.
 * So the best evidence that a phrase is a field is what stands next to it.
 *
 * @typedef {object} Mention tokens[start, end) may state a field.
 * @property {'duration' | 'project' | 'date' | 'billable' | 'timer'} type
 * @property {number} start
 * @property {number} end
 * @property {number} outerStart The start including the connectors that belong to it.
 * @property {number} outerEnd
 */
import { skipPhrase, skipPhraseBackward } from '../phrases';
import { CONNECTOR_WORDS, ENTRY_OPENINGS } from '../wordLists/connectors';
import { getPreviousKey } from '../tokens';
import { CORRECTION_MARKERS, PREPOSITIONS } from '../wordLists/grammarWords';

/** The neighbor of a mention that starts or ends the entry. */
export const EDGE = { type: 'edge' };

// Also bounds each search for a neighbor, which keeps parsing linear.
const MAX_CONNECTOR_COUNT = 12;

export function isConnector(tokens, index) {
  const { key, isJoined } = tokens[index];
  const startsIdiom =
    key === 'with' &&
    ['regard', 'regards', 'respect', 'reference'].includes(
      tokens[index + 1]?.key,
    );
  const isPronoun =
    key === 'one' && ['this', 'that'].includes(tokens[index - 1]?.key);
  const isOpening = index < skipPhrase(tokens, 0, ENTRY_OPENINGS);
  return (
    (CONNECTOR_WORDS.has(key) || isPronoun || startsIdiom || isOpening) &&
    !isJoined &&
    !tokens[index + 1]?.isJoined
  );
}

export function isField(neighbor) {
  return neighbor !== null && neighbor !== EDGE;
}

export function overlaps(first, second) {
  return first.start < second.end && second.start < first.end;
}

/** Like skipPhraseBackward, but leaves the object of a preposition: "it" in "report on it took an hour". */
export function skipLeadIn(tokens, end, phraseSet) {
  const start = skipPhraseBackward(tokens, end, phraseSet);
  const isObject =
    start < end &&
    PREPOSITIONS.has(getPreviousKey(tokens, start)) &&
    ['it', 'that', 'this', 'all'].includes(tokens[start].key);
  return isObject
    ? skipPhraseBackward(tokens, end, phraseSet, start + 1)
    : start;
}

/** Like skipPhraseBackward, for a phrase that counts only after a pause or the start of the entry. */
export function skipLabelBackward(tokens, end, phraseSet) {
  const start = skipPhraseBackward(tokens, end, phraseSet);
  return getPreviousKey(tokens, start) === undefined ? start : end;
}

/** Returns the end of the run of phrases that starts at start. */
export function skipPhrases(tokens, start, phraseSet) {
  let end = start;
  let previousEnd;
  do {
    previousEnd = end;
    end = skipPhrase(tokens, end, phraseSet);
  } while (end > previousEnd);
  return end;
}

/** Returns the start of the run of phrases that ends at end. */
export function skipPhrasesBackward(tokens, end, phraseSet) {
  const minStart = Math.max(0, end - MAX_CONNECTOR_COUNT);
  let start = end;
  let previousStart;
  do {
    previousStart = start;
    start = skipPhraseBackward(tokens, start, phraseSet, minStart);
  } while (start < previousStart);
  return start;
}

/**
 * Returns functions that find what stands before and after a mention when only
 * connectors lie between: one of mentions, EDGE, or null for narrative.
 */
export function createLayout(tokens, mentions) {
  const mentionsByToken = [];
  for (const mention of mentions) {
    for (let index = mention.outerStart; index < mention.outerEnd; index += 1) {
      (mentionsByToken[index] ??= []).push(mention);
    }
  }

  function findNeighbor(mention, index) {
    return mentionsByToken[index]?.find(other => !overlaps(other, mention));
  }

  function findBefore(mention) {
    let index = mention.start - 1;
    while (index >= 0 && mention.outerStart - index <= MAX_CONNECTOR_COUNT) {
      const neighbor = findNeighbor(mention, index);
      if (neighbor) {
        return neighbor;
      }
      const markerStart = skipPhraseBackward(
        tokens,
        index + 1,
        CORRECTION_MARKERS,
      );
      if (index >= mention.outerStart || isConnector(tokens, index)) {
        index -= 1;
      } else if (markerStart <= index) {
        index = markerStart - 1;
      } else {
        return null;
      }
    }
    return index < 0 ? EDGE : null;
  }

  function findAfter(mention) {
    let index = mention.end;
    while (
      index < tokens.length &&
      index - mention.outerEnd < MAX_CONNECTOR_COUNT
    ) {
      const neighbor = findNeighbor(mention, index);
      if (neighbor) {
        return neighbor;
      }
      const markerEnd = skipPhrase(tokens, index, CORRECTION_MARKERS);
      if (markerEnd > index) {
        index = markerEnd;
      } else if (index < mention.outerEnd || isConnector(tokens, index)) {
        index += 1;
      } else {
        return null;
      }
    }
    return index === tokens.length ? EDGE : null;
  }

  /** Also reports whether a pause stands on each side of the mention and its connectors. */
  return function getSurroundings(mention) {
    return {
      before: findBefore(mention),
      after: findAfter(mention),
      followsPause:
        tokens[mention.outerStart].followsPause ||
        tokens[mention.start].followsPause,
      precedesPause: tokens[mention.outerEnd]?.followsPause ?? false,
    };
  };
}
