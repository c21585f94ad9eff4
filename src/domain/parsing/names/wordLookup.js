/** Finds the indexed words that heard words may stand for, each as `{ word, similarity }`. */
import { LINK_WORDS } from '../wordLists/nameWords';
import {
  MIN_SIMILARITY,
  getSoundKey,
  isSpeakable,
  scoreSimilarity,
  shortlistWords,
} from './similarWords';

const MAX_JOINED_WORD_COUNT = 3;
// Any two short words sound like some name, so joined words must also be spelled like it.
const MIN_JOINED_SIMILARITY = 0.75;
// Below this, words that sound different are different names: "O'Connor" and "O'Connell".
const MIN_MISSPELLED_SIMILARITY = 0.7;
// A word in more labels than this is too common to confirm its neighbor.
const MAX_NEIGHBOR_LABEL_COUNT = 8;
const MIN_CONFIRMED_WORD_LENGTH = 5;

/** "Call away" is "Calloway", but "conversion I" is not a misheard "conversion". */
function needsAllParts(partKeys, word) {
  const sound = getSoundKey(word);
  return [partKeys.slice(1), partKeys.slice(0, -1)]
    .map(keys => keys.join(''))
    .every(
      part => part.length < word.length - 2 || getSoundKey(part) !== sound,
    );
}

/** Looks up key, which was heard as the words partKeys. */
export function lookUpWord(nameIndex, key, partKeys) {
  const words = nameIndex.postingsByWord.has(key)
    ? [{ word: key, similarity: 1 }]
    : [];
  if (LINK_WORDS.has(key) || partKeys.length > MAX_JOINED_WORD_COUNT) {
    return words;
  }
  const isJoined = partKeys.length > 1;
  const shortlist = shortlistWords(nameIndex.getSimilarityIndex(), key, {
    isSoundOnly: isJoined,
  });
  shortlist.forEach((soundsSame, word) => {
    const similarity = scoreSimilarity(key, word, soundsSame);
    const isSimilar = isJoined
      ? similarity >= MIN_JOINED_SIMILARITY && needsAllParts(partKeys, word)
      : soundsSame || similarity >= MIN_MISSPELLED_SIMILARITY;
    if (isSimilar) {
      words.push({ word, similarity });
    }
  });
  return words;
}

function listRarePostings(nameIndex, key) {
  const postings = nameIndex.postingsByWord.get(key) ?? [];
  return postings.length > MAX_NEIGHBOR_LABEL_COUNT || LINK_WORDS.has(key)
    ? []
    : postings;
}

/**
 * Looks up wordKeys[index] in the labels that contain the word before or after
 * it. Those labels are the shortlist: "condo conversation", "Everhart workout".
 */
export function lookUpByNeighbors(nameIndex, wordKeys, index) {
  const key = wordKeys[index];
  if (key.length < MIN_CONFIRMED_WORD_LENGTH || !isSpeakable(key)) {
    return [];
  }
  const expectedWords = [
    ...listRarePostings(nameIndex, wordKeys[index - 1]).map(
      ({ label, wordEnd }) => ({ label, wordIndex: wordEnd }),
    ),
    ...listRarePostings(nameIndex, wordKeys[index + 1]).map(
      ({ label, wordStart }) => ({ label, wordIndex: wordStart - 1 }),
    ),
  ];
  return expectedWords.flatMap(({ label, wordIndex }) => {
    const word = label.words[wordIndex];
    const similarity =
      word !== key && word?.[0] === key[0]
        ? scoreSimilarity(key, word, false)
        : 0;
    // The first word is usually the one that tells two names apart.
    const minSimilarity =
      wordIndex === 0 ? MIN_MISSPELLED_SIMILARITY : MIN_SIMILARITY;
    return similarity >= minSimilarity ? [{ word, similarity }] : [];
  });
}
