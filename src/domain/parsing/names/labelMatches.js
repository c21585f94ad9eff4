import { isWholeWords } from '../tokens';
import { LINK_WORDS } from '../wordLists/nameWords';
import { appendToMap } from './appendToMap';
import { getWordKey, listReadings } from './nameKeys';
import { lookUpByNeighbors, lookUpWord } from './wordLookup';

/**
 * @typedef {object} LabelMatch tokens[start, end) say some or all words of label, in order.
 * @property {import('./nameIndex').Label} label
 * @property {number} start
 * @property {number} end
 * @property {number} wordEnd The index in label.words after the last matched word.
 * @property {number} wordCount Matched words.
 * @property {number} significantCount Matched words that are significant.
 * @property {number} similarity The mean over the matched words; 1 is exact.
 */

// A speaker may replace a link inside a name: "Smith against Jones".
const SPOKEN_LINKS = ['and', 'v', 'against', 'of'];

function extendMatch(previous, { label, wordStart, wordEnd }, hit) {
  const previousCount = previous?.wordCount ?? 0;
  const addedCount = wordEnd - wordStart;
  const wordCount = previousCount + addedCount;
  let significantCount = previous?.significantCount ?? 0;
  for (let index = wordStart; index < wordEnd; index += 1) {
    significantCount += label.isSignificant[index] ? 1 : 0;
  }
  return {
    label,
    start: previous?.start ?? hit.start,
    end: hit.end,
    wordEnd,
    wordCount,
    significantCount,
    similarity:
      ((previous?.similarity ?? 0) * previousCount +
        hit.similarity * addedCount) /
      wordCount,
  };
}

/** Returns the longest match of the posting's label that the token at start can continue. */
function findPreviousMatch(matchesByEnd, tokens, wordKeys, start, posting) {
  if (posting.wordStart === 0) {
    return undefined;
  }
  const { label, wordStart } = posting;
  const direct = matchesByEnd[start]?.get(label);
  if (direct && direct.wordEnd <= wordStart) {
    // A pause may precede only a suffix, as in "Northgate Foods, Inc."
    const isContinued =
      !tokens[start].followsPause ||
      !label.isSignificant[wordStart] ||
      (direct.wordEnd === wordStart && label.kind === 'client');
    return isContinued ? direct : undefined;
  }
  const beforeLink = matchesByEnd[start - 1]?.get(label);
  const isLinked =
    beforeLink?.wordEnd <= wordStart &&
    SPOKEN_LINKS.includes(wordKeys[start - 1]) &&
    !label.isSignificant[wordStart - 1] &&
    !tokens[start].followsPause;
  return isLinked ? beforeLink : undefined;
}

function isBetterMatch(match, other) {
  return (
    !other ||
    match.wordCount > other.wordCount ||
    (match.wordCount === other.wordCount && match.similarity > other.similarity)
  );
}

/** For each token index, returns the best match of each label that ends there. */
function matchWords(tokens, nameIndex) {
  const wordKeys = tokens.map(getWordKey);
  const matchesByEnd = [];
  for (let start = 0; start < tokens.length; start += 1) {
    for (const { key, end } of listReadings(tokens, wordKeys, start)) {
      const foundWords = [
        ...lookUpWord(nameIndex, key, wordKeys.slice(start, end)),
        ...(end === start + 1
          ? lookUpByNeighbors(nameIndex, wordKeys, start)
          : []),
      ];
      for (const found of foundWords) {
        const hit = { start, end, similarity: found.similarity };
        matchesByEnd[end] ??= new Map();
        nameIndex.postingsByWord.get(found.word).forEach(posting => {
          const previous = findPreviousMatch(
            matchesByEnd,
            tokens,
            wordKeys,
            start,
            posting,
          );
          const match = extendMatch(previous, posting, hit);
          if (isBetterMatch(match, matchesByEnd[end].get(posting.label))) {
            matchesByEnd[end].set(posting.label, match);
          }
        });
      }
    }
  }
  return matchesByEnd;
}

/**
 * Finds every token range that says part of a label.
 * @returns {{ start: number, end: number, matches: LabelMatch[] }[]}
 */
export function findLabelMatches(tokens, nameIndex) {
  const ranges = [];
  matchWords(tokens, nameIndex).forEach((matchesByLabel, end) => {
    const matchesByStart = new Map();
    matchesByLabel.forEach(match => {
      const { label, wordEnd, significantCount, start } = match;
      const endsOnLink =
        wordEnd < label.words.length &&
        LINK_WORDS.has(label.words[wordEnd - 1]);
      if (significantCount > 0 && !endsOnLink) {
        appendToMap(matchesByStart, start, match);
      }
    });
    matchesByStart.forEach((matches, start) => {
      if (isWholeWords(tokens, start, end)) {
        ranges.push({ start, end, matches });
      }
    });
  });
  return ranges;
}
