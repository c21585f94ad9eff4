import { parseDurationText } from '../../../entries/durationText';
import { getPreviousKey } from '../../tokens';
import { NUMBERED_NOUNS } from '../../wordLists/grammarWords';
import {
  isArticle,
  readFraction,
  readHomophone,
  readInteger,
  readMixedNumber,
  readSpokenDecimal,
} from '../numbers';

function withForm(number, form) {
  return number ? { ...number, form } : null;
}

function readWrittenNumber(tokens, index) {
  const { key } = tokens[index];
  const minutes = /^\d*[.,]\d\d?$|^\d\d?:\d\d$/.test(key)
    ? parseDurationText(key)
    : null;
  return minutes === null
    ? null
    : {
        value: minutes / 60,
        end: index + 1,
        form: key.includes(':') ? 'clock' : 'decimal',
      };
}

function readCouple(tokens, index) {
  const coupleIndex = tokens[index].key === 'a' ? index + 1 : index;
  return tokens[coupleIndex]?.key === 'couple'
    ? { value: 2, end: coupleIndex + 1 }
    : null;
}

function readArticle(tokens, index) {
  const { key } = tokens[index];
  return isArticle(key) || key === 'another'
    ? { value: 1, end: index + 1 }
    : null;
}

/** Reads an amount; its form is undefined when it means nothing without a unit. */
export function readAmount(tokens, index) {
  const fraction = readFraction(tokens, index);
  // In "chapter eleven point five" the first number belongs to the noun.
  const startsNumber = !NUMBERED_NOUNS.has(getPreviousKey(tokens, index));
  const spokenDecimal = readSpokenDecimal(tokens, index);
  return (
    readWrittenNumber(tokens, index) ??
    withForm(
      (startsNumber || spokenDecimal?.value < 1) && spokenDecimal,
      spokenDecimal?.isHomophone ? 'decimal' : 'spokenDecimal',
    ) ??
    withForm(startsNumber && readMixedNumber(tokens, index), 'mixedNumber') ??
    withForm(fraction, fraction?.denominator === 10 ? 'tenths' : undefined) ??
    withForm(readInteger(tokens, index), 'integer') ??
    readCouple(tokens, index) ??
    readArticle(tokens, index) ??
    readHomophone(tokens, index)
  );
}
