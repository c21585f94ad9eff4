import { isWholeWords } from '../tokens';
import { LINK_WORDS } from '../wordLists/nameWords';
import { getWordKey, listReadings } from './nameKeys';
import {
  MIN_SIMILARITY,
  appendToMap,
  getSoundKey,
  scoreSimilarity,
  shortlistWords,
} from './similarWords';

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

// Any two short words sound like some name, so joined words must also be spelled like it.
const MIN_JOINED_SIMILARITY = 0.75;
// Below this, words that sound different are different names: "O'Connor" and "O'Connell".
const MIN_MISSPELLED_SIMILARITY = 0.7;
// More labels than this share only common words, which confirm nothing.
const MAX_NEIGHBOR_LABEL_COUNT = 8;
const MIN_NEIGHBOR_WORD_LENGTH = 5;

/** "Call away" is "Calloway", but "conversion I" is not a misheard "conversion". */
function isSimilarWhenJoined(partKeys, word, similarity) {
  const sound = getSoundKey(word);
  return (
    similarity >= MIN_JOINED_SIMILARITY &&
    [partKeys.slice(1), partKeys.slice(0, -1)].every(
      keys => getSoundKey(keys.join('')) !== sound,
    )
  );
}

/** Returns `{ word, similarity }` for each indexed word that key may stand for. */
function lookUpWord(nameIndex, key, partKeys) {
  const tokenCount = partKeys.length;
  const words = nameIndex.postingsByWord.has(key)
    ? [{ word: key, similarity: 1 }]
    : [];
  if (LINK_WORDS.has(key) || tokenCount > 3) {
    return words;
  }
  shortlistWords(nameIndex.similarityIndex, key, {
    isSoundOnly: tokenCount > 1,
  }).forEach((soundsSame, word) => {
    const similarity = scoreSimilarity(key, word, soundsSame);
    const isSimilar =
      tokenCount > 1
        ? isSimilarWhenJoined(partKeys, word, similarity)
        : soundsSame || similarity >= MIN_MISSPELLED_SIMILARITY;
    if (isSimilar) {
      words.push({ word, similarity });
    }
  });
  return words;
}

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
    ['and', 'v', 'against', 'of'].includes(wordKeys[start - 1]) &&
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

/**
 * Returns the words that the token at index resembles among those that stand next to a
 * neighboring token's word in a label. A neighbor that was heard right makes a shortlist
 * unnecessary, as in "condo conversation" and "Everhart workout".
 */
function lookUpByNeighbors(nameIndex, wordKeys, index) {
  const key = wordKeys[index];
  if (key.length < MIN_NEIGHBOR_WORD_LENGTH) {
    return [];
  }
  const listPostings = neighborKey => {
    const postings = nameIndex.postingsByWord.get(neighborKey) ?? [];
    return postings.length > MAX_NEIGHBOR_LABEL_COUNT ||
      LINK_WORDS.has(neighborKey)
      ? []
      : postings;
  };
  const score = word => ({
    word,
    similarity:
      word !== key && word?.[0] === key[0]
        ? scoreSimilarity(key, word, false)
        : 0,
  });
  return [
    ...listPostings(wordKeys[index - 1])
      .map(({ label, wordEnd }) => score(label.words[wordEnd]))
      .filter(({ similarity }) => similarity >= MIN_SIMILARITY),
    // The first word is usually the one that tells two names apart.
    ...listPostings(wordKeys[index + 1])
      .map(({ label, wordStart }) => score(label.words[wordStart - 1]))
      .filter(({ similarity }) => similarity >= MIN_MISSPELLED_SIMILARITY),
  ];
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
