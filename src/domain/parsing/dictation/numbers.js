/** Each reader returns `{ value, end }` for the number that starts at index, or null. */
import { getNextKey, getPreviousKey } from '../tokens';
import {
  DENOMINATORS,
  FRACTION_SYMBOLS,
  NUMBER_HOMOPHONES,
  NUMBER_WORDS,
  ORDINAL_WORDS,
  WORDS_BEFORE_TO_AMOUNT,
  ZERO_WORDS,
} from '../wordLists/numberWords';
import { HOUR_UNITS } from '../wordLists/timeWords';

const DECIMAL_POINTS = ['point', 'dot'];

export function isDigits(key) {
  return /^\d+$/.test(key ?? '');
}

export function isYear(key) {
  return /^(?:19|20)\d\d$/.test(key);
}

export function isArticle(key) {
  return key === 'a' || key === 'an';
}

function readBelowHundred(tokens, index) {
  const value = NUMBER_WORDS.get(tokens[index]?.key);
  if (value === undefined) {
    return null;
  }
  const units = NUMBER_WORDS.get(getNextKey(tokens, index + 1));
  return value >= 20 && units > 0 && units < 10
    ? { value: value + units, end: index + 2 }
    : { value, end: index + 1 };
}

/** Reads "45", "forty-five" or "a hundred and twenty". */
export function readInteger(tokens, index) {
  const key = tokens[index]?.key;
  if (isDigits(key)) {
    return { value: Number(key), end: index + 1 };
  }
  if (getNextKey(tokens, index + 1) !== 'hundred') {
    return readBelowHundred(tokens, index);
  }
  const hundreds = key === 'a' ? 1 : NUMBER_WORDS.get(key);
  const restStart = index + (getNextKey(tokens, index + 2) === 'and' ? 3 : 2);
  const rest = readBelowHundred(tokens, restStart);
  return hundreds === undefined
    ? null
    : {
        value: hundreds * 100 + (rest?.value ?? 0),
        end: rest?.end ?? index + 2,
      };
}

/** Reads "5th", "fifth" or "twenty-first". */
export function readOrdinal(tokens, index) {
  const key = tokens[index]?.key ?? '';
  if (/^\d+(?:st|nd|rd|th)$/.test(key)) {
    return { value: parseInt(key, 10), end: index + 1 };
  }
  const tens = NUMBER_WORDS.get(key);
  const units = ORDINAL_WORDS.get(getNextKey(tokens, index + 1));
  if (tens >= 20 && units < 10) {
    return { value: tens + units, end: index + 2 };
  }
  return ORDINAL_WORDS.has(key)
    ? { value: ORDINAL_WORDS.get(key), end: index + 1 }
    : null;
}

export function readHomophone(tokens, index) {
  const value = NUMBER_HOMOPHONES.get(tokens[index]?.key);
  return value ? { value, end: index + 1, isHomophone: true } : null;
}

/** Reads "1/2", "½", "half", "a quarter" or "three tenths"; the result has its denominator. */
export function readFraction(tokens, index) {
  const key = tokens[index]?.key ?? '';
  const written = /^(\d\d?)\/([2348]|10)$/.exec(key);
  if (written && Number(written[1]) < Number(written[2])) {
    const denominator = Number(written[2]);
    return { value: written[1] / denominator, end: index + 1, denominator };
  }
  if (FRACTION_SYMBOLS.has(key)) {
    return { value: FRACTION_SYMBOLS.get(key), end: index + 1 };
  }
  if (['half', 'quarter', 'tenth'].includes(key)) {
    const denominator = DENOMINATORS.get(key);
    return { value: 1 / denominator, end: index + 1, denominator };
  }
  const numerator = isArticle(key)
    ? { value: 1, end: index + 1 }
    : (readInteger(tokens, index) ?? readHomophone(tokens, index));
  const denominatorKey = numerator && getNextKey(tokens, numerator.end);
  const denominator = DENOMINATORS.get(denominatorKey);
  const isFraction =
    denominator !== undefined &&
    (numerator.value < denominator || denominatorKey === 'tenths') &&
    (!numerator.isHomophone || denominatorKey === 'tenths');
  return isFraction
    ? {
        value: numerator.value / denominator,
        end: numerator.end + 1,
        denominator,
      }
    : null;
}

/** Reads the digits after "point". A second spoken digit counts only in a usual fraction: "point five two calls" is 0.5. */
function readDecimalDigits(tokens, index) {
  const key = getNextKey(tokens, index);
  if (isDigits(key) && key.length === 2) {
    return { value: Number(`0.${key}`), end: index + 1 };
  }
  const first = ZERO_WORDS.has(key)
    ? { value: 0, end: index + 1 }
    : key && (readInteger(tokens, index) ?? readHomophone(tokens, index));
  if (!first || first.value > 99) {
    return null;
  }
  if (first.value > 9) {
    return { value: first.value / 100, end: first.end };
  }
  const second =
    getNextKey(tokens, first.end) && readInteger(tokens, first.end);
  const hundredths = first.value * 10 + second?.value;
  const hasSecondDigit =
    second?.value < 10 &&
    (hundredths < 10 ||
      hundredths % 25 === 0 ||
      HOUR_UNITS.has(getNextKey(tokens, second.end)));
  return hasSecondDigit
    ? { value: hundredths / 100, end: second.end }
    : { ...first, value: first.value / 10 };
}

/** Reads the misheard 2 of "to point five hours", but not the preposition of "comes to point five" or "reply to point two". */
function readWholeHomophone(tokens, index) {
  const { key } = tokens[index];
  const previousKey = getPreviousKey(tokens, index);
  if (previousKey === undefined) {
    return ['for', 'free'].includes(key) ? null : readHomophone(tokens, index);
  }
  const isNumber =
    key === 'to' &&
    HOUR_UNITS.has(getNextKey(tokens, index + 3)) &&
    !WORDS_BEFORE_TO_AMOUNT.has(previousKey) &&
    !readInteger(tokens, index - 1);
  return isNumber ? readHomophone(tokens, index) : null;
}

/** Reads "point five", "one point two" or "zero point 25". */
export function readSpokenDecimal(tokens, index) {
  const { key } = tokens[index];
  if (DECIMAL_POINTS.includes(key)) {
    const digits = readDecimalDigits(tokens, index + 1);
    // In "one open point one point two" the number starts at the next token.
    return digits &&
      !['point', 'tenths', 'minutes'].includes(getNextKey(tokens, digits.end))
      ? digits
      : null;
  }
  const whole = ZERO_WORDS.has(key)
    ? { value: 0, end: index + 1 }
    : (readInteger(tokens, index) ?? readWholeHomophone(tokens, index));
  if (!whole || !DECIMAL_POINTS.includes(getNextKey(tokens, whole.end))) {
    return null;
  }
  const digits = readDecimalDigits(tokens, whole.end + 1);
  // A recognizer writes one number in one style, so "claim 4 point three" is two numbers.
  const isMixedStyle =
    isDigits(key) && whole.value > 0 && !isDigits(tokens[whole.end + 1]?.key);
  return digits && !isMixedStyle
    ? {
        ...digits,
        value: whole.value + digits.value,
        isHomophone: whole.isHomophone || digits.isHomophone,
      }
    : null;
}

/** Reads "two and a half" or "1 1/2". */
export function readMixedNumber(tokens, index) {
  const whole =
    readInteger(tokens, index) ??
    (getNextKey(tokens, index + 1) === 'and'
      ? readHomophone(tokens, index)
      : null);
  if (!whole) {
    return null;
  }
  const nextKey = getNextKey(tokens, whole.end) ?? '';
  const fractionStart = nextKey === 'and' ? whole.end + 1 : whole.end;
  const fraction =
    (nextKey === 'and' || /[/¼½¾]/.test(nextKey)) &&
    readFraction(tokens, fractionStart);
  return fraction
    ? { value: whole.value + fraction.value, end: fraction.end }
    : null;
}
