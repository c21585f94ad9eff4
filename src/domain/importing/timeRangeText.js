/** Reads start and end times such as `9:00 AM`, `9am`, `13:30` or `2027-01-05 09:00:00`. */
import { MINUTES_PER_DAY } from '../entries/hours';

// The groups are the hours, minutes, seconds and the first letter of AM or PM.
const TIME_OF_DAY_PATTERN =
  /(?:^|[\st])(\d{1,2})(?::([0-5]\d))?(?::([0-5]\d))?z?\s*(?:([ap])\.?m?\.?)?$/;
const MAX_TEXT_LENGTH = 60;

/** Returns `{ minuteOfDay, hasMeridiem }` for the time that ends text, or null. */
function readTimeOfDay(text) {
  const match =
    text.length <= MAX_TEXT_LENGTH &&
    TIME_OF_DAY_PATTERN.exec(text.toLowerCase());
  if (!match) {
    return null;
  }
  const [, hours, minutes, seconds = 0, meridiem] = match;
  const maxHours = meridiem ? 12 : 24;
  if (hours > maxHours || !(minutes || meridiem)) {
    return null;
  }
  const hourOfDay = meridiem
    ? (hours % 12) + (meridiem === 'p' ? 12 : 0)
    : Number(hours);
  return {
    minuteOfDay: hourOfDay * 60 + Number(minutes ?? 0) + seconds / 60,
    hasMeridiem: Boolean(meridiem),
  };
}

/**
 * Returns the minutes from startTime to endTime, dayCount days later, or null.
 * "11:00 to 1:00" and "1:00 to 2:00 PM" each have two readings, so both are null.
 */
export function countMinutesBetween(startTime, endTime, dayCount) {
  const start = readTimeOfDay(startTime);
  const end = readTimeOfDay(endTime);
  if (!start || !end || start.hasMeridiem !== end.hasMeridiem) {
    return null;
  }
  const minutes =
    dayCount * MINUTES_PER_DAY + end.minuteOfDay - start.minuteOfDay;
  return minutes >= 0 ? minutes : null;
}
