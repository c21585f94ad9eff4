import { MINUTES_PER_DAY } from '../../../entries/hours';
import { skipPhrase } from '../../phrases';
import { getNextKey } from '../../tokens';
import {
  AFTERNOON_PHRASES,
  HOUR_UNITS,
  MINUTE_UNITS,
  MORNING_PHRASES,
  RANGE_LINKS,
  RANGE_OPENERS,
} from '../../wordLists/timeWords';
import { isDigits, isYear, readInteger } from '../numbers';

const HALF_DAY_MINUTES = MINUTES_PER_DAY / 2;
const NAMED_TIMES = new Map([
  ['noon', HALF_DAY_MINUTES],
  ['midday', HALF_DAY_MINUTES],
  ['midnight', 0],
]);
const OFFSET_MINUTES = new Map([
  ['half past', 30],
  ['quarter past', 15],
  ['quarter after', 15],
  ['quarter to', -15],
]);

/** Reads the minutes of "two thirty" or "nine oh five"; "10-11" is two times. */
function readSpokenMinutes(tokens, index) {
  const key = getNextKey(tokens, index);
  const hasZero = key === 'oh' || key === 'o';
  const number = key && readInteger(tokens, hasZero ? index + 1 : index);
  const isMinutes =
    number?.value < 60 &&
    !(isDigits(key) && tokens[index].isJoined) &&
    (hasZero || number.value >= 10) &&
    !MINUTE_UNITS.has(tokens[number.end]?.key);
  return isMinutes ? number : null;
}

/** Returns `{ minutes, end, isExplicit }`; isExplicit is false for a bare number. */
function readHourAndMinutes(tokens, index) {
  const key = tokens[index]?.key ?? '';
  const written = /^([01]?\d|2[0-3])[:.]?([0-5]\d)$/.exec(key);
  if (written && !isYear(key)) {
    const minutes = written[1] * 60 + Number(written[2]);
    return { minutes, end: index + 1, isExplicit: key.includes(':') };
  }
  const offsetStart = key === 'a' ? index + 1 : index;
  const offset = OFFSET_MINUTES.get(
    `${tokens[offsetStart]?.key} ${tokens[offsetStart + 1]?.key}`,
  );
  const hour = readInteger(tokens, offset ? offsetStart + 2 : index);
  if (!hour || hour.value < 1 || hour.value > 12) {
    return null;
  }
  const extra = offset
    ? { value: offset, end: hour.end }
    : readSpokenMinutes(tokens, hour.end);
  return {
    minutes: hour.value * 60 + (extra?.value ?? 0),
    end: extra?.end ?? hour.end,
    isExplicit: Boolean(extra) && !isDigits(key),
  };
}

/** Returns `{ minutes, end, isExplicit, isHalfKnown }`; isHalfKnown says that a.m. or p.m. is certain. */
function readClockTime(tokens, start) {
  const index = ['about', 'around'].includes(tokens[start]?.key)
    ? start + 1
    : start;
  const namedMinutes = NAMED_TIMES.get(tokens[index]?.key);
  if (namedMinutes !== undefined) {
    const end = index + 1;
    return { minutes: namedMinutes, end, isExplicit: true, isHalfKnown: true };
  }
  const time = readHourAndMinutes(tokens, index);
  if (!time) {
    return null;
  }
  const hasSuffix = ['oclock', 'noon'].includes(getNextKey(tokens, time.end));
  const timeEnd = hasSuffix ? time.end + 1 : time.end;
  const afternoonEnd = skipPhrase(tokens, timeEnd, AFTERNOON_PHRASES);
  const end = Math.max(
    afternoonEnd,
    skipPhrase(tokens, timeEnd, MORNING_PHRASES),
  );
  if (end === timeEnd) {
    const isHalfKnown = time.minutes >= HALF_DAY_MINUTES + 60;
    return {
      ...time,
      end,
      isExplicit: time.isExplicit || hasSuffix,
      isHalfKnown,
    };
  }
  const minutes =
    (time.minutes % HALF_DAY_MINUTES) +
    (afternoonEnd > timeEnd ? HALF_DAY_MINUTES : 0);
  return { minutes, end, isExplicit: true, isHalfKnown: true };
}

/** Returns where the second time starts, or null when no range word follows the first. */
function skipRangeWord(tokens, index, opener) {
  const token = tokens[index];
  if (/^\.? ?[-–] ?$/.test(token?.gap ?? '')) {
    return index;
  }
  if (opener === 'between') {
    return token?.key === 'and' ? index + 1 : null;
  }
  const end = skipPhrase(tokens, index, RANGE_LINKS);
  return end > index ? end : null;
}

function getRangeForm(hasOpener, isExplicit) {
  if (hasOpener && isExplicit) {
    return 'fullClockRange';
  }
  return hasOpener || isExplicit ? 'clockRange' : 'numberRange';
}

/** Reads "from 2 to 3:30", "9:15-11 a.m." or "between ten and noon" as a Duration. */
export function readClockRange(tokens, index) {
  const firstStart = skipPhrase(tokens, index, RANGE_OPENERS);
  const opener = firstStart > index ? tokens[index].key : null;
  const first = readClockTime(tokens, firstStart);
  const secondStart = first && skipRangeWord(tokens, first.end, opener);
  const second = secondStart && readClockTime(tokens, secondStart);
  const nextKey = second && getNextKey(tokens, second.end);
  if (!second || HOUR_UNITS.has(nextKey) || MINUTE_UNITS.has(nextKey)) {
    return null;
  }
  const period =
    first.isHalfKnown && second.isHalfKnown
      ? MINUTES_PER_DAY
      : HALF_DAY_MINUTES;
  const minutes = (second.minutes - first.minutes + MINUTES_PER_DAY) % period;
  const form = getRangeForm(
    opener !== null,
    first.isExplicit || second.isExplicit,
  );
  return minutes > 0 ? { end: second.end, minutes, form } : null;
}
