import { CORRECTION_MARKERS } from '../wordLists/grammarWords';
import { isConnector, skipPhrasesBackward } from './layout';

const MAX_CONNECTOR_COUNT = 4;

/** Returns the token range of "no, make that" or "I mean" before mention, or null. */
function findMarker(tokens, mention) {
  const minEnd = Math.max(0, mention.outerStart - MAX_CONNECTOR_COUNT);
  for (let end = mention.start; end > minEnd; end -= 1) {
    const start = skipPhrasesBackward(tokens, end, CORRECTION_MARKERS);
    if (start < end) {
      return { start, end };
    }
    if (end <= mention.outerStart && !isConnector(tokens, end - 1)) {
      break;
    }
  }
  return null;
}

/** A lone "no" or "actually" is also an ordinary word, so it corrects only what directly precedes it. */
function isCorrection(tokens, marker, previous) {
  const isLoneWord =
    marker.end - marker.start === 1 &&
    !['sorry', 'correction', 'oops'].includes(tokens[marker.start].key);
  return (
    marker.start >= previous.end &&
    (!isLoneWord ||
      marker.start <= previous.outerEnd + 1 ||
      tokens[marker.start].followsPause ||
      tokens[marker.start].key === 'actually')
  );
}

/**
 * Links self-corrections among mentions of one type, which are in order. A
 * mention that corrects the last one for which isCorrectable is true gets that
 * one as `corrects`, and the marker as part of its connectors.
 */
export function linkCorrections(tokens, mentions, isCorrectable) {
  let previous = null;
  return mentions.map(mention => {
    const marker = previous && findMarker(tokens, mention);
    const linkedMention =
      marker && isCorrection(tokens, marker, previous)
        ? {
            ...mention,
            outerStart: Math.min(marker.start, mention.outerStart),
            corrects: previous,
          }
        : mention;
    if (linkedMention.corrects || isCorrectable(mention)) {
      previous = linkedMention;
    }
    return linkedMention;
  });
}

/** Drops the mentions that a later one corrects. */
export function dropCorrected(mentions) {
  const correctedMentions = new Set(mentions.map(mention => mention.corrects));
  return mentions.filter(mention => !correctedMentions.has(mention));
}

/** Returns mention and all that it corrects. */
export function listWithCorrected(mention) {
  const mentions = [];
  for (let current = mention; current; current = current.corrects) {
    mentions.push(current);
  }
  return mentions;
}
