import { createFormatter } from '../../locales/createFormatter';
import { i18n } from '../../locales/i18n';
import { formatRange } from './formatRange';

test.each([
  ['en-US', '2027-01-13', '2027-01-13', 'Wed, Jan 13, 2027'],
  ['en-US', '2027-01-04', '2027-01-10', 'Jan 4 – 10, 2027'],
  ['en-GB', '2027-01-04', '2027-01-10', '4 – 10 Jan 2027'],
  ['en-US', '2027-01-25', '2027-02-07', 'Jan 25 – Feb 7, 2027'],
  ['en-US', '2026-12-28', '2027-01-03', 'Dec 28, 2026 – Jan 3, 2027'],
  ['en-US', '2027-01-01', '2027-01-31', 'January 2027'],
  ['en-US', '2027-01-01', '2027-12-31', '2027'],
  ['en-US', '2026-07-01', '2027-06-30', 'Jul 1, 2026 – Jun 30, 2027'],
])('in %s, %s to %s is "%s"', (locale, startDate, endDate, expected) => {
  const { formatDate } = createFormatter(locale);
  expect(formatRange({ startDate, endDate }, formatDate, i18n.t)).toBe(
    expected,
  );
});
