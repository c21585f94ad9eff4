/**
 * Keys under which a name is indexed and looked up. They make "Fund III",
 * "fund three" and "Fund 3" equal, and also "red line" and "Redline".
 */
import { getNameKey } from '../../text/normalizeText';

import {
  NAME_HOMOPHONES,
  NAME_SPELLINGS,
  NUMBER_SEPARATORS,
} from '../wordLists/nameWords';
import {
  NUMBER_WORDS,
  ORDINAL_WORDS,
  ROMAN_NUMERALS,
  ZERO_WORDS,
} from '../wordLists/numberWords';

const MAX_SPLIT_WORD_COUNT = 3;
const MAX_SPELLED_TOKEN_COUNT = 14;
const ZEROS_BY_MULTIPLIER = new Map([
  ['hundred', '00'],
  ['thousand', '000'],
]);

export function getWordKey({ key }) {
  const number =
    NUMBER_WORDS.get(key) ?? ORDINAL_WORDS.get(key) ?? ROMAN_NUMERALS.get(key);
  if (number !== undefined) {
    return String(number);
  }
  return /\d/.test(key)
    ? key.replace(/\D/g, '')
    : (NAME_SPELLINGS.get(key) ?? key);
}

/** Returns the text that names one project even when another client has a project of that name. */
export function getQualifiedName(project, client) {
  return `${client?.name}: ${project.name}`;
}

/** Returns the key of a name exactly as written; a phone keyboard may curl its quotes. */
export function getExactKey(name) {
  return getNameKey(name).replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
}

function isSpelledOut(token, wordKey) {
  return (
    wordKey.length <= 2 ||
    /^\d/.test(wordKey) ||
    ZEROS_BY_MULTIPLIER.has(token.key) ||
    NUMBER_SEPARATORS.has(token.key)
  );
}

/** Appends a token to `{ key, zeroCount }`; a number word fills the zeros that "sixty" or "thousand" left. */
function appendToken({ key, zeroCount }, token, wordKey) {
  const followsDigit = /\d$/.test(key);
  const zeros = ZEROS_BY_MULTIPLIER.get(token.key);
  if (zeros && followsDigit) {
    const isAfterThousand = zeros === '00' && /00[1-9]$/.test(key);
    const digits = isAfterThousand ? key.slice(0, -3) + key.slice(-1) : key;
    return { key: digits + zeros, zeroCount: zeros.length };
  }
  if (NUMBER_SEPARATORS.has(token.key) && key) {
    return { key, zeroCount: 0 };
  }
  if (token.key === 'and' && zeroCount > 1) {
    return { key, zeroCount };
  }
  if (ZERO_WORDS.has(token.key) && (followsDigit || token.key === 'oh')) {
    return { key: `${key}0`, zeroCount: 0 };
  }
  const number = NUMBER_WORDS.get(token.key);
  const fillsZeros = number > 0 && wordKey.length <= zeroCount;
  return {
    key: (fillsZeros ? key.slice(0, -wordKey.length) : key) + wordKey,
    zeroCount: number >= 20 ? 1 : 0,
  };
}

/**
 * Lists the ways to read the tokens from start as one word of a name: alone,
 * or joined with the next ones ("blue bird", "fifty sixty one", "A F 219").
 * @returns {{ key: string, end: number }[]}
 */
export function listReadings(tokens, wordKeys, start) {
  const homophone = NAME_HOMOPHONES.get(tokens[start].key);
  const readings = homophone ? [{ key: homophone, end: start + 1 }] : [];
  const maxEnd = Math.min(tokens.length, start + MAX_SPELLED_TOKEN_COUNT);
  let reading = { key: '', zeroCount: 0 };
  for (let index = start; index < maxEnd; index += 1) {
    const token = tokens[index];
    const isSpelled = isSpelledOut(token, wordKeys[index]);
    if (
      (index > start && token.followsPause && !token.isJoined) ||
      (index - start >= MAX_SPLIT_WORD_COUNT && !isSpelled)
    ) {
      break;
    }
    const previousKey = reading.key;
    reading = isSpelled
      ? appendToken(reading, token, wordKeys[index])
      : { key: previousKey + wordKeys[index], zeroCount: 0 };
    if (reading.key !== previousKey) {
      readings.push({ key: reading.key, end: index + 1 });
    }
    if (/['’]s$/.test(token.text)) {
      readings.push({ key: reading.key.slice(0, -1), end: index + 1 });
    }
  }
  return readings;
}
