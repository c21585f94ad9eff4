/** Each reader returns `{ date, end, form }` for a date on or before today that starts at index, or null. */
import {
  addCalendarDays,
  createCalendarDate,
  getWeekday,
  isCalendarDate,
  splitCalendarDate,
} from '../../../dates/calendarDate';
import { createPhraseSet, skipPhrase } from '../../phrases';
import { getNextKey } from '../../tokens';
import {
  HOUR_UNITS,
  MINUTE_UNITS,
  MONTHS,
  RELATIVE_DAYS,
  TIMES_OF_DAY,
  WEEKDAYS,
} from '../../wordLists/timeWords';
import { readDuration } from '../durations/durationGrammar';
import { isArticle, readFraction, readInteger, readOrdinal } from '../numbers';

const WEEKDAY_MODIFIERS = createPhraseSet(['last|this|this_past|past']);
const LAST_WEEK = createPhraseSet(['[of] last week [on]']);

function readRelativeDay(tokens, index, today) {
  for (const [phrases, dayCount] of RELATIVE_DAYS) {
    const end = skipPhrase(tokens, index, phrases);
    if (end > index) {
      return { date: addCalendarDays(today, -dayCount), end, form: 'relative' };
    }
  }
  return null;
}

/** Reads "two days ago" or "a week ago". */
function readDaysAgo(tokens, index, today) {
  const count = isArticle(tokens[index].key)
    ? { value: 1, end: index + 1 }
    : readInteger(tokens, index);
  if (
    !count ||
    count.value > 99 ||
    getNextKey(tokens, count.end + 1) !== 'ago'
  ) {
    return null;
  }
  const unitDays = { day: 1, days: 1, week: 7, weeks: 7 }[
    tokens[count.end].key
  ];
  return Number.isInteger(unitDays)
    ? {
        date: addCalendarDays(today, -count.value * unitDays),
        end: count.end + 2,
        form: 'relative',
      }
    : null;
}

/** Returns the latest of dates that exists and is not after today. */
function pickPastDate(dates, today) {
  return dates.find(date => isCalendarDate(date) && date <= today);
}

/** In "the statement for December 15 minutes" the number is a duration. */
function readDayNumber(tokens, index) {
  const number = readInteger(tokens, index);
  return number && readDuration(tokens, index)?.form === 'integer'
    ? number
    : null;
}

function readMonthAndDay(tokens, index) {
  const written = /^(\d\d?)\/(\d\d?)(?:\/(?:20)?(\d\d))?$/.exec(
    tokens[index].key,
  );
  // "1/2" and "3/10" are amounts of time.
  if (written && !readFraction(tokens, index)) {
    const [, month, day, year] = written.map(Number);
    return { month, day, year: year ? 2000 + year : undefined, end: index + 1 };
  }
  const skipThe = start => (tokens[start]?.key === 'the' ? start + 1 : start);
  const readDay = start =>
    readOrdinal(tokens, start) ?? readDayNumber(tokens, start);
  if (MONTHS.has(tokens[index].key)) {
    const day = readDay(skipThe(index + 1));
    return (
      day && {
        month: MONTHS.get(tokens[index].key),
        day: day.value,
        end: day.end,
      }
    );
  }
  const day = readDay(skipThe(index));
  const monthIndex =
    day && (tokens[day.end]?.key === 'of' ? day.end + 1 : day.end);
  const month = day && MONTHS.get(getNextKey(tokens, monthIndex));
  // In "claim 5 January 4" and "point two December statement" the first number is no day.
  const hasDayAfter = month && readDay(monthIndex + 1)?.value <= 31;
  return month && !hasDayAfter && tokens[index - 1]?.key !== 'point'
    ? { month, day: day.value, end: monthIndex + 1 }
    : null;
}

/** Reads "January 5th", "the fifth of January 2027" or "1/5". */
function readCalendarDate(tokens, index, today) {
  const parts = readMonthAndDay(tokens, index);
  const nextKey = parts && tokens[parts.end]?.key;
  if (!parts || HOUR_UNITS.has(nextKey) || MINUTE_UNITS.has(nextKey)) {
    return null;
  }
  const hasYear = /^(?:19|20)\d\d$/.test(nextKey);
  const statedYear = hasYear ? Number(nextKey) : parts.year;
  const [currentYear] = splitCalendarDate(today);
  const date = pickPastDate(
    (statedYear ? [statedYear] : [currentYear, currentYear - 1]).map(year =>
      createCalendarDate(year, parts.month, parts.day),
    ),
    today,
  );
  const end = hasYear ? parts.end + 1 : parts.end;
  return date ? { date, end, form: 'calendar' } : null;
}

/** Reads "the 5th", the latest such day. */
function readDayOfMonth(tokens, index, today) {
  const day = tokens[index].key === 'the' && readOrdinal(tokens, index + 1);
  if (!day) {
    return null;
  }
  const [year, month] = splitCalendarDate(today);
  const date = pickPastDate(
    [
      createCalendarDate(year, month, day.value),
      month === 1
        ? createCalendarDate(year - 1, 12, day.value)
        : createCalendarDate(year, month - 1, day.value),
    ],
    today,
  );
  return date ? { date, end: day.end, form: 'dayOfMonth' } : null;
}

/** Reads "Monday", "last Friday", "Tuesday of last week" or "Monday, January 11". */
function readWeekday(tokens, index, today) {
  const lastWeekEnd = skipPhrase(tokens, index, LAST_WEEK);
  const weekdayIndex = Math.max(
    lastWeekEnd,
    skipPhrase(tokens, index, WEEKDAY_MODIFIERS),
  );
  const weekday = WEEKDAYS.indexOf(tokens[weekdayIndex]?.key);
  if (weekday === -1) {
    return null;
  }
  const next = weekdayIndex + 1;
  const fullDate =
    next < tokens.length &&
    (readCalendarDate(tokens, next, today) ??
      readDayOfMonth(tokens, next, today));
  if (fullDate && getWeekday(fullDate.date) === weekday) {
    return { ...fullDate, form: 'calendar' };
  }
  const end = skipPhrase(tokens, next, LAST_WEEK);
  const daysSince = getWeekday(today) - weekday;
  const isLast =
    tokens[index].key === 'last' || tokens[weekdayIndex - 1]?.key === 'past';
  const isPreviousWeek =
    lastWeekEnd > index ||
    end > next ||
    daysSince < 0 ||
    (daysSince === 0 && isLast);
  return {
    date: addCalendarDays(today, -daysSince - (isPreviousWeek ? 7 : 0)),
    end,
    form: isLast || end > next ? 'relative' : 'weekday',
  };
}

export function readDate(tokens, index, today) {
  const date =
    readRelativeDay(tokens, index, today) ??
    readWeekday(tokens, index, today) ??
    readDaysAgo(tokens, index, today) ??
    readCalendarDate(tokens, index, today) ??
    readDayOfMonth(tokens, index, today);
  return date && !tokens[date.end]?.followsPause
    ? { ...date, end: skipPhrase(tokens, date.end, TIMES_OF_DAY) }
    : date;
}
