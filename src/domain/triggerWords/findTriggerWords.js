import range from 'lodash-es/range';
import { getNameKey } from '../text/normalizeText';

const TRIGGER_PATTERN = /;([\p{L}\p{N}]+(?:[_-][\p{L}\p{N}]+)*)/gu;
const OPENING_PATTERN = /[\s([{"'“”‘’]/;

/** Returns whether a `;`, `@` or `#` at index is at the start of text or after a space, bracket or quote. */
export function isPrefixPosition(text, index) {
  return index === 0 || OPENING_PATTERN.test(text[index - 1]);
}

/** Keeps the items whose start is in none of spans. */
export function keepOutsideSpans(items, spans) {
  const coveredIndexes = new Set(
    spans.flatMap(({ start, end }) => range(start, end)),
  );
  return items.filter(({ start }) => !coveredIndexes.has(start));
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
  const words = Array.from(text.matchAll(TRIGGER_PATTERN))
    .filter(({ index }) => isPrefixPosition(text, index))
    .map(({ 0: prefixedWord, 1: word, index }) => ({
      start: index,
      end: index + prefixedWord.length,
      word,
      triggerWord: triggerWordsByKey.get(getNameKey(word)),
    }));
  return keepOutsideSpans(words, expandedSpans);
}
