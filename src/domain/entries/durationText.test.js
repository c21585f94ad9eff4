import { parseDurationText } from './durationText';

test.each([
  ['1.5', 90],
  ['1,5h', 90],
  ['.5', 30],
  [' 90 MIN ', 90],
  ['1h15m', 75],
  ['1:30', 90],
  ['01:30:30', 90.5],
])('reads %j as %d minutes', (text, expected) => {
  expect(parseDurationText(text)).toBe(expected);
});

test.each(['', 'h', '-1', '1:75', '1.2.3', '1e3'])('rejects %j', text => {
  expect(parseDurationText(text)).toBeNull();
});
