/**
 * Finds the indexed words that a misheard word may stand for. Hash lookups
 * make a shortlist (same sound or similar spelling), and Fuse scores only that.
 */
import Fuse from 'fuse.js';
import { appendToMap } from './appendToMap';

export const MIN_SIMILARITY = 0.6;

const MIN_WORD_LENGTH = 3;
const MAX_WORD_LENGTH = 32;
const MIN_MISSPELLED_LENGTH = 4;
const PREFIX_LENGTH = 5;
const MAX_LENGTH_DIFFERENCE = 3;
// Homophones can share few letters ("writes", "rights").
const SOUND_SIMILARITY_BONUS = 0.15;
const MIN_SOUND_SIMILARITY = 0.62;
const MAX_INEXACT_SIMILARITY = 0.95;
const FUSE_OPTIONS = { ignoreLocation: true, threshold: 1 - MIN_SIMILARITY };

const SOUNDS = {
  ph: 'f',
  gh: '',
  wr: 'r',
  kn: 'n',
  sch: 'x',
  tch: 'x',
  sh: 'x',
  ch: 'k',
  th: 't',
  dg: 'j',
  ce: 's',
  ci: 's',
  cy: 's',
  c: 'k',
  q: 'k',
  x: 'ks',
  z: 's',
  d: 't',
  v: 'f',
};
const SOUND_PATTERN = new RegExp(
  `${Object.keys(SOUNDS).join('|')}|[aeiouyhw]`,
  'g',
);

/** Returns the consonant sounds of word, after a mark for an initial vowel, h or w. */
export function getSoundKey(word) {
  const initial = /^(?:[aeiouy]|h|w(?!r))/.exec(word)?.[0] ?? '';
  const consonants = word
    .replace(SOUND_PATTERN, letters => SOUNDS[letters] ?? '')
    .replace(/(.)\1+/g, '$1');
  return initial.replace(/[eiouy]/, 'a') + consonants;
}

/** Two words share one of these keys when they are one letter apart or start alike. */
function listSpellingKeys(word) {
  const keys =
    word.length > PREFIX_LENGTH
      ? [word, `${word.slice(0, PREFIX_LENGTH)}…`]
      : [word];
  if (word.length >= MIN_MISSPELLED_LENGTH) {
    for (let index = 0; index < word.length; index += 1) {
      keys.push(word.slice(0, index) + word.slice(index + 1));
    }
  }
  return keys;
}

export function isSpeakable(word) {
  return (
    word.length >= MIN_WORD_LENGTH &&
    word.length <= MAX_WORD_LENGTH &&
    !/\d/.test(word)
  );
}

export function createSimilarityIndex(words) {
  const wordsBySound = new Map();
  const wordsBySpelling = new Map();
  for (const word of words.filter(isSpeakable)) {
    appendToMap(wordsBySound, getSoundKey(word), word);
    for (const key of listSpellingKeys(word)) {
      appendToMap(wordsBySpelling, key, word);
    }
  }
  return { wordsBySound, wordsBySpelling };
}

/** Fuse finds a pattern anywhere in a text, so the longer word is the pattern. Its score is 0 for a perfect match. */
function getSpellingSimilarity(firstWord, secondWord) {
  const { isMatch, score } =
    firstWord.length >= secondWord.length
      ? Fuse.match(firstWord, secondWord, FUSE_OPTIONS)
      : Fuse.match(secondWord, firstWord, FUSE_OPTIONS);
  return isMatch ? 1 - score : 0;
}

/** Returns the shortlist for heardWord as a map from each word to whether it sounds the same. */
export function shortlistWords(index, heardWord, { isSoundOnly }) {
  const shortlist = new Map();
  if (!isSpeakable(heardWord)) {
    return shortlist;
  }
  if (!isSoundOnly) {
    for (const key of listSpellingKeys(heardWord)) {
      index.wordsBySpelling
        .get(key)
        ?.forEach(word => shortlist.set(word, false));
    }
  }
  const sound = getSoundKey(heardWord);
  // Many unrelated words share one sound: "today" and "due".
  index.wordsBySound
    .get(sound)
    ?.filter(
      word =>
        Math.abs(word.length - heardWord.length) <= MAX_LENGTH_DIFFERENCE &&
        (sound.length > 1 || word[0] === heardWord[0]),
    )
    .forEach(word => shortlist.set(word, true));
  shortlist.delete(heardWord);
  return shortlist;
}

/** Returns a similarity from 0 to just under 1 for two different words. */
export function scoreSimilarity(heardWord, word, soundsSame) {
  const similarity = getSpellingSimilarity(heardWord, word);
  return Math.min(
    MAX_INEXACT_SIMILARITY,
    soundsSame
      ? Math.max(MIN_SOUND_SIMILARITY, similarity + SOUND_SIMILARITY_BONUS)
      : similarity,
  );
}
