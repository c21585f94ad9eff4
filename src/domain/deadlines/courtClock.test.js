import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import range from 'lodash-es/range';
import { addElapsedHours } from './courtClock';

/** Lists the court time at 17:00 UTC on every fourth day of the years, by the IANA database. */
function listZoneTimes(timeZone, firstYear, lastYear) {
  const formatter = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  return range(
    Date.UTC(firstYear, 0) + 17 * millisecondsInHour,
    Date.UTC(lastYear + 1, 0),
    4 * millisecondsInDay,
  ).map(timeMs => formatter.format(timeMs).replace(' ', 'T'));
}

test.each([
  ['NY', 'America/New_York', 1967, 2040],
  ['IN', 'America/Indiana/Indianapolis', 2000, 2010],
  ['AZ', 'America/Phoenix', 2025, 2026],
  ['HI', 'Pacific/Honolulu', 2025, 2026],
  ['PR', 'America/Puerto_Rico', 2025, 2026],
  ['GU', 'Pacific/Guam', 2025, 2026],
])('%s agrees with %s from %i to %i', (state, ...zoneAndYears) => {
  const times = listZoneTimes(...zoneAndYears);
  const laterTimes = times
    .slice(0, -1)
    .map(time => addElapsedHours(time, 96, state));
  expect(laterTimes).toEqual(times.slice(1));
});

test.each([
  ['into the skipped hour', '2025-03-09T01:00', 1, '2025-03-09T03:00'],
  ['back over the skipped hour', '2025-03-09T03:00', -1, '2025-03-09T01:00'],
  ['from a skipped time', '2025-03-09T02:30', 24, '2025-03-10T03:30'],
  ['into the repeated hour', '2025-11-02T00:30', 2, '2025-11-02T01:30'],
  ['from a repeated time', '2025-11-02T01:30', 24, '2025-11-03T00:30'],
  ['back over the repeated hour', '2025-11-02T02:00', -3, '2025-11-02T00:00'],
  ['over a year boundary', '2025-12-31T23:15', 1, '2026-01-01T00:15'],
])('counts %s', (_, courtTime, hourCount, expected) => {
  expect(addElapsedHours(courtTime, hourCount, 'NY')).toBe(expected);
});
