import { TODAY, parseSpokenDraft } from '../../../../../test/parseEntries';

test.each([
  ['the day before yesterday', '2027-01-11'],
  ['last night', '2027-01-12'],
  ['two days ago', '2027-01-11'],
  ['Thursday', '2027-01-07'],
  ['Wednesday', '2027-01-13'],
  ['last Wednesday', '2027-01-06'],
  ['Monday of last week', '2027-01-04'],
  ['Monday, January 4', '2027-01-04'],
  ['on the 5th', '2027-01-05'],
  ['the thirtieth of December', '2026-12-30'],
  ['March 3, 2026', '2026-03-03'],
  ['Monday sorry Tuesday', '2027-01-12'],
])('reads "%s" as %s', (phrase, date) => {
  expect(
    parseSpokenDraft(`${phrase} lease dispute 2 hours drafted notice`),
  ).toMatchObject({
    date,
    narrative: 'drafted notice',
  });
});

test.each([
  'prepare for hearing on January 5',
  'review order entered yesterday',
  "prepare for yesterday's hearing",
  'January 5 hearing transcript',
  'confirm that the brief is due on Monday',
  'the first draft of the brief',
  'attend hearing on January 5',
  'review bills from 1/6 to 1/11',
  'plan the outage until 8 a.m. Monday',
])('keeps the date in "%s" in the narrative', narrative => {
  expect(parseSpokenDraft(`lease dispute 2 hours ${narrative}`)).toMatchObject({
    date: TODAY,
    narrative,
  });
});

test('marks a work date inside the narrative uncertain', () => {
  expect(
    parseSpokenDraft(
      'lease dispute 1 hour met the client yesterday about the roof',
    ),
  ).toMatchObject({
    date: '2027-01-12',
    narrative: 'met the client about the roof',
    uncertainFields: ['date'],
  });
});
