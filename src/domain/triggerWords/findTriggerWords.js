import { getNameKey } from '../text/normalizeText';

const TRIGGER_PATTERN = /;([\p{L}\p{N}]+(?:[_-][\p{L}\p{N}]+)*)/gu;
const OPENING_PATTERN = /[\s([{"'“”‘’]/;

/** Returns whether a `;`, `@` or `#` at index is at the start of text or after a space, bracket or quote. */
export function isPrefixPosition(text, index) {
  return index === 0 || OPENING_PATTERN.test(text[index - 1]);
}

export function isInsideSpans(spans, index) {
  return spans.some(span => span.start <= index && index < span.end);
}

export function indexTriggerWords(triggerWords) {
  return new Map(
    triggerWords.map(triggerWord => [
      getNameKey(triggerWord.word),
      triggerWord,
    ]),
  );
}

/**
 * Finds each `;word` outside expandedSpans.
 * @returns {{ start, end, word, triggerWord }[]} triggerWord is undefined for an unknown word.
 */
export function findTriggerWords(text, expandedSpans, triggerWordsByKey) {
  return Array.from(text.matchAll(TRIGGER_PATTERN))
    .filter(
      ({ index }) =>
        isPrefixPosition(text, index) && !isInsideSpans(expandedSpans, index),
    )
    .map(({ 0: prefixedWord, 1: word, index }) => ({
      start: index,
      end: index + prefixedWord.length,
      word,
      triggerWord: triggerWordsByKey.get(getNameKey(word)),
    }));
}
