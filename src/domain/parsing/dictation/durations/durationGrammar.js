import { convertHoursToMinutes } from '../../../entries/hours';
import { skipPhrase } from '../../phrases';
import { getNextKey } from '../../tokens';
import { CONNECTOR_WORDS } from '../../wordLists/connectors';
import {
  BILLABLE_PHRASES,
  NON_BILLABLE_PHRASES,
} from '../../wordLists/statusPhrases';
import {
  CALENDAR_UNITS,
  HOUR_UNITS,
  MINUTE_UNITS,
  UNIT_ADJECTIVES,
} from '../../wordLists/timeWords';
import { isArticle, readFraction, readInteger } from '../numbers';
import { MASKED_KEY } from '../tokenRanges';
import { isNarrativeOpener, isOrdinaryWord } from '../wordClasses';
import { readAmount } from './amounts';

/**
 * @typedef {object} Duration
 * @property {number} end
 * @property {number} minutes Unrounded.
 * @property {string} form How it was said; scoreDuration.js weighs each form.
 * @property {boolean} [countsMinutes] The amount is in minutes, not hours.
 * @property {boolean} [billable] Set by "two non-billable hours".
 */

// A larger number without a unit is a year, an amount of money or a citation.
const MAX_UNITLESS_HOURS = 24;
const MAX_AMOUNT = 999;
const MIN_BARE_MINUTES = 5;

/** Reads "hours", "of an hour", "more minutes" or "billable hours". */
function readUnit(tokens, start, amount) {
  let index = start;
  const isPart = !Number.isInteger(amount.value) || !amount.form;
  if (isPart && getNextKey(tokens, index) === 'of') {
    index += 1;
  }
  const isFraction = amount.value < 1 || amount.form === 'mixedNumber';
  if (isFraction && isArticle(getNextKey(tokens, index))) {
    index += 1;
  }
  index = skipPhrase(tokens, index, UNIT_ADJECTIVES);
  const nonBillableEnd = skipPhrase(tokens, index, NON_BILLABLE_PHRASES);
  const billableEnd = skipPhrase(tokens, index, BILLABLE_PHRASES);
  const unitIndex = Math.max(nonBillableEnd, billableEnd);
  const key = getNextKey(tokens, unitIndex);
  const countsMinutes = MINUTE_UNITS.has(key);
  const isUnit = countsMinutes
    ? amount.value >= 1 && amount.form !== 'spokenDecimal'
    : HOUR_UNITS.has(key);
  // The "H" of "H-1B" is no unit.
  const isPrefix =
    key?.length === 1 &&
    !tokens[unitIndex].isJoined &&
    tokens[unitIndex + 1]?.isJoined;
  return isUnit && !isPrefix && !tokens[start].followsPause
    ? {
        key,
        end: unitIndex + 1,
        countsMinutes,
        billable: unitIndex > index ? billableEnd > index : undefined,
      }
    : null;
}

/** "Ten" is minutes in "2 hours ten on the appeal", and not in "2 hours ten exhibits" or "one hour 30 day notice". */
function isBareMinutes(tokens, start, { value, end }) {
  const next = tokens[end];
  if (tokens[start].followsPause || next?.isJoined) {
    return false;
  }
  if (tokens[start].isJoined || !next || next.followsPause) {
    return true;
  }
  const isCount =
    CALENDAR_UNITS.has(next.key) ||
    next.key === 'page' ||
    (/[^siu]s$/.test(next.key) &&
      isOrdinaryWord(next.key) &&
      !(value % 5 === 0 && isNarrativeOpener(next)));
  const isUsualMinutes =
    value % 5 === 0 || isNarrativeOpener(next) || next.key === MASKED_KEY;
  return (
    value >= MIN_BARE_MINUTES &&
    (CONNECTOR_WORDS.has(next.key) || (isUsualMinutes && !isCount))
  );
}

/** Reads what follows whole hours: "and a half", "and 10 minutes", "fifteen". */
function readExtraMinutes(tokens, index) {
  const hasAnd = tokens[index]?.key === 'and';
  const start = hasAnd ? index + 1 : index;
  const fraction = hasAnd && readFraction(tokens, start);
  if (fraction) {
    const end = readUnit(tokens, fraction.end, fraction)?.end ?? fraction.end;
    return { value: fraction.value * 60, end };
  }
  const minutes = readInteger(tokens, start);
  if (!minutes || minutes.value > 59) {
    return null;
  }
  const unitKey = getNextKey(tokens, minutes.end);
  if (MINUTE_UNITS.has(unitKey)) {
    const isAttribute =
      unitKey === 'minute' &&
      minutes.value > 1 &&
      !isBareMinutes(tokens, start, { ...minutes, end: minutes.end + 1 });
    return isAttribute ? null : { ...minutes, end: minutes.end + 1 };
  }
  return !HOUR_UNITS.has(unitKey) && isBareMinutes(tokens, start, minutes)
    ? minutes
    : null;
}

function getUnitForm(tokens, amount, unit) {
  if (amount.isHomophone || ['m', 'our', 'ours'].includes(unit.key)) {
    return 'doubtfulUnit';
  }
  const isSingular = unit.key === 'hour' || unit.key === 'minute';
  const isHyphenated = tokens[unit.end - 1].gap === '-';
  return isSingular && (amount.value > 1 || isHyphenated)
    ? 'attribute'
    : 'unit';
}

function readAmountWithUnit(tokens, amount, unit) {
  const extra =
    !unit.countsMinutes &&
    Number.isInteger(amount.value) &&
    readExtraMinutes(tokens, unit.end);
  const minutes = unit.countsMinutes
    ? amount.value
    : convertHoursToMinutes(amount.value);
  return {
    end: extra ? extra.end : unit.end,
    minutes: minutes + (extra ? extra.value : 0),
    form: extra ? 'unit' : getUnitForm(tokens, amount, unit),
    countsMinutes: unit.countsMinutes,
    billable: unit.billable,
  };
}

/** Reads "hour and a half", said without "an". */
function readClippedHour(tokens, index) {
  const extra =
    tokens[index].key === 'hour' && readExtraMinutes(tokens, index + 1);
  return extra
    ? { end: extra.end, minutes: 60 + extra.value, form: 'unit' }
    : null;
}

/** @returns {Duration | null} The amount of time that starts at index. */
export function readDuration(tokens, index) {
  const amount = readAmount(tokens, index);
  if (!amount || amount.value > MAX_AMOUNT) {
    return readClippedHour(tokens, index);
  }
  const unit = readUnit(tokens, amount.end, amount);
  if (unit) {
    return readAmountWithUnit(tokens, amount, unit);
  }
  // An integer is kept at any size, because a correction can give it minutes as its unit.
  const isPlausible =
    amount.form === 'integer' || amount.value <= MAX_UNITLESS_HOURS;
  return amount.form && isPlausible
    ? {
        end: amount.end,
        minutes: convertHoursToMinutes(amount.value),
        form: amount.form,
      }
    : null;
}

/** Reads "10 to 15 minutes" or "two or three hours" as the larger amount. */
export function readEstimate(tokens, index) {
  const lower = readInteger(tokens, index);
  const isRange = lower && ['to', 'or'].includes(getNextKey(tokens, lower.end));
  const upper = isRange && readInteger(tokens, lower.end + 1);
  const duration =
    upper?.value > lower?.value &&
    upper.value <= 2 * lower.value &&
    readDuration(tokens, lower.end + 1);
  return duration?.form === 'unit' ? { ...duration, isEstimate: true } : null;
}
