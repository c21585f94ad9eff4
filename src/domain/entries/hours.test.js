import {
  convertHoursToMinutes,
  formatHours,
  roundUpDuration,
  stepDuration,
  sumEntries,
} from './hours';

test.each([
  [10, 6, 12],
  [12, 6, 12],
  [16, 15, 30],
])(
  'rounds %d minutes at increment %d up to %d',
  (durationMin, roundingMin, expected) => {
    expect(roundUpDuration(durationMin, roundingMin)).toBe(expected);
  },
);

test('converts 8.3 hours without floating-point excess', () => {
  expect(convertHoursToMinutes(8.3)).toBe(498);
});

test('sums the hundredths of each entry', () => {
  const entry = { durationMin: 20, billable: true };
  expect(sumEntries([entry, entry, { ...entry, billable: false }])).toEqual({
    total: 99,
    billable: 66,
    nonBillable: 33,
  });
});

test.each([
  [0, '0.0'],
  [120, '1.2'],
  [25, '0.25'],
  [249850, '2,498.5'],
])('formats %d hundredths as %s', (hundredths, expected) => {
  expect(formatHours(hundredths)).toBe(expected);
});

test.each([
  [18, 1, 24],
  [20, 1, 24],
  [20, -1, 18],
  [18, -1, 12],
  [0, -1, 0],
  [1440, 1, 1440],
])(
  'steps %d minutes in direction %d to %d',
  (durationMin, direction, expected) => {
    expect(stepDuration(durationMin, 6, direction)).toBe(expected);
  },
);
