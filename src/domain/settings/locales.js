const SUNDAY = 0;
const MONDAY = 1;
const FALLBACK_LOCALE = 'en-US';

const WEEK_START_BY_LOCALE = {
  'en-US': SUNDAY,
  'en-GB': MONDAY,
  'en-CA': SUNDAY,
  'en-AU': MONDAY,
  'en-IN': SUNDAY,
};

export const SUPPORTED_LOCALES = Object.keys(WEEK_START_BY_LOCALE);

/** Returns the supported locale of countryCode, such as `GB`, or US English. */
export function getLocaleForCountry(countryCode) {
  const locale = `en-${countryCode}`;
  return SUPPORTED_LOCALES.includes(locale) ? locale : FALLBACK_LOCALE;
}

export function getDefaultWeekStart(locale) {
  return WEEK_START_BY_LOCALE[locale];
}
