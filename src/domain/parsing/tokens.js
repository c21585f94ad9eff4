import { foldText } from '../text/normalizeText';
import { ABBREVIATIONS } from './wordLists/grammarWords';

/**
 * @typedef {object} Token A run of letters, a number, or `&`.
 * @property {string} text The characters as written.
 * @property {string} key Lowercase, without accents, apostrophes or the periods of initials.
 * @property {number} start Character offset in the input.
 * @property {number} end
 * @property {string} gap The characters between the previous token and this one.
 * @property {boolean} isJoined No space precedes it, as with "five" in "forty-five" and "h" in "2h".
 * @property {boolean} followsPause Punctuation that separates phrases precedes it.
 */

// The Unicode blocks that hold letters; Hermes has no \p{L} in a pattern that is built at run time.
const LETTER = String.raw`(?:[a-zªµº\u00c0-\u1fff\u2100-\u218f\u2c00-\ud7ff\uf900-\ufdff\ufe70-\uffdc]|[\ud800-\ud83b\ud840-\ud8bf][\udc00-\udfff])`;
const TOKEN_PATTERN = new RegExp(
  [
    String.raw`[a-z](?:\.[a-z](?!${LETTER}))+`,
    `${LETTER}+(?:['’]${LETTER}+)*`,
    String.raw`\d+(?:st|nd|rd|ths?)\b`,
    String.raw`\d+(?:[.,:/]\d+)*`,
    // A recognizer can attach ".5" to the word before it; "Dkt.5" is an abbreviation.
    String.raw`(?:\B|(?<=[a-z]{5}))\.\d+`,
    '[&¼½¾]',
  ].join('|'),
  'gi',
);
const PAUSE_PATTERN = /[,;:.!?()[\]—\n]|\s[-–]|--/;

function getKey(text) {
  if (text === '&') {
    return 'and';
  }
  return /\d/.test(text)
    ? text.toLowerCase()
    : foldText(text).replace(/['.]/g, '');
}

function isPause(gap, previousToken) {
  if (gap === ' ' || !previousToken) {
    return false;
  }
  const isAbbreviation =
    ABBREVIATIONS.has(previousToken.key) ||
    /^[A-Z]$|^[A-Za-z](?:\.[A-Za-z])+$/.test(previousToken.text);
  return PAUSE_PATTERN.test(isAbbreviation ? gap.replace(/^\./, '') : gap);
}

/** @returns {Token[]} */
export function tokenize(input) {
  const tokens = [];
  let previousToken = null;
  // matchAll would copy and recompile the pattern for each of thousands of names.
  let match;
  while ((match = TOKEN_PATTERN.exec(input))) {
    const { 0: text, index: start } = match;
    const gap = input.slice(previousToken?.end ?? 0, start);
    const followsPause = isPause(gap, previousToken);
    previousToken = {
      text,
      key: getKey(text),
      start,
      end: start + text.length,
      gap,
      isJoined:
        previousToken !== null && text[0] !== '.' && !/[\s,;—]|--/.test(gap),
      followsPause,
    };
    tokens.push(previousToken);
  }
  return tokens;
}

/** Returns whether tokens[start, end) neither begins nor ends inside a written word. */
export function isWholeWords(tokens, start, end) {
  return !tokens[start].isJoined && !tokens[end]?.isJoined;
}

/** Returns the key at index when it continues the phrase before it, or else undefined. */
export function getNextKey(tokens, index) {
  return tokens[index]?.followsPause ? undefined : tokens[index]?.key;
}

/** Returns the key before index when it is in the same phrase, or else undefined. */
export function getPreviousKey(tokens, index) {
  return tokens[index]?.followsPause ? undefined : tokens[index - 1]?.key;
}

/** Returns whether the whole word key precedes index in the same phrase; "follow-on" is not "on". */
export function followsWord(tokens, index, key) {
  return getPreviousKey(tokens, index) === key && !tokens[index - 1].isJoined;
}

/** Converts a token range to character offsets. */
export function getCharacterRange(tokens, { start, end }) {
  return { start: tokens[start].start, end: tokens[end - 1].end };
}
