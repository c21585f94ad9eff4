import memoize from 'lodash-es/memoize';

const DATE_STYLES = {
  full: { weekday: 'short', month: 'short', day: 'numeric', year: 'numeric' },
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  medium: { weekday: 'short', month: 'short', day: 'numeric' },
  short: { month: 'short', day: 'numeric' },
  shortWithYear: { month: 'short', day: 'numeric', year: 'numeric' },
  monthAndYear: { month: 'long', year: 'numeric' },
  monthShort: { month: 'short' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
};
const TIME_STYLE = { hour: 'numeric', minute: '2-digit' };

/** Returns the date and number formatting functions of locale. */
export const createFormatter = memoize(locale => {
  // Dates and clock times carry no zone, so both building and formatting use UTC.
  const createDateFormat = options =>
    new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  const getDateFormat = memoize(style => createDateFormat(DATE_STYLES[style]));
  const timeFormat = createDateFormat(TIME_STYLE);
  const countFormat = new Intl.NumberFormat(locale);

  return {
    /** Formats a `YYYY-MM-DD` date in one of DATE_STYLES. */
    formatDate: (date, style) =>
      getDateFormat(style).format(new Date(`${date}T12:00:00Z`)),
    /** Formats an `HH:mm` clock time. */
    formatTime: time => timeFormat.format(new Date(`2000-01-01T${time}:00Z`)),
    formatCount: count => countFormat.format(count),
  };
});
