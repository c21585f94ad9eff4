import { convertHoursToMinutes } from './hours';

const NUMBER = String.raw`(\d+(?:[.,]\d*)?|[.,]\d+)`;
const HOURS = '(?:h|hrs?|hours?)';
const MINUTES = '(?:m|mins?|minutes?)';

const CLOCK_PATTERN = new RegExp(
  String.raw`^(\d+):([0-5]\d)(?::([0-5]\d))?\s*${HOURS}?$`,
);
const HOURS_PATTERN = new RegExp(String.raw`^${NUMBER}\s*${HOURS}?$`);
const MINUTES_PATTERN = new RegExp(String.raw`^${NUMBER}\s*${MINUTES}$`);
const HOURS_AND_MINUTES_PATTERN = new RegExp(
  String.raw`^(\d+)\s*${HOURS}\s*(\d+)\s*${MINUTES}?$`,
);

function parseDecimal(text) {
  return Number(text.replace(',', '.'));
}

/**
 * Reads a written duration such as `1.5`, `1,5h`, `.5`, `90m`, `1h15m`, `1:30`
 * or `01:30:00`. A number without a unit counts hours.
 * @returns {number | null} Unrounded minutes, or null when text is not a duration.
 */
export function parseDurationText(text) {
  const normalizedText = text.trim().toLowerCase();

  const clockMatch =
    CLOCK_PATTERN.exec(normalizedText) ??
    HOURS_AND_MINUTES_PATTERN.exec(normalizedText);
  if (clockMatch) {
    const [, hours, minutes, seconds = 0] = clockMatch;
    return Number(hours) * 60 + Number(minutes) + Number(seconds) / 60;
  }
  const hoursMatch = HOURS_PATTERN.exec(normalizedText);
  if (hoursMatch) {
    return convertHoursToMinutes(parseDecimal(hoursMatch[1]));
  }
  const minutesMatch = MINUTES_PATTERN.exec(normalizedText);
  return minutesMatch ? parseDecimal(minutesMatch[1]) : null;
}
