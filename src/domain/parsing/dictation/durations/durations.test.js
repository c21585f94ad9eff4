import { parseSpokenDraft } from '../../../../../test/parseEntries';

const UNROUNDED = { settings: { roundingMin: 1, defaultBillable: true } };

test.each([
  ['an hour and half', 90],
  ['hour and a half', 90],
  ['one and three quarters of an hour', 105],
  ['1/2h', 30],
  ['3/10', 18],
  ['two 10ths', 12],
  ['another hour', 60],
  ['1h30', 90],
  ['2 hours ten', 130],
  ['two hours and three tenths', 138],
  ['one hour, 15 minutes', 75],
  ['a hundred and ten minutes', 110],
  ['another 20 minutes', 20],
  ['one and a half', 90],
  ['8.3 hours', 498],
  ['point ate', 48],
  ['to and a half hours', 150],
  ['to point five hours', 150],
  ['for point five hours', 30],
  ['from nine thirty to eleven fifteen', 105],
  ['between 10 and noon', 120],
  ['9:15-11 a.m.', 105],
  ['9-11am', 120],
  ['from 11 p.m. to 1 a.m.', 120],
  ['started at 2 and finished at 3:30', 90],
  ['20 minutes no 40', 40],
  ['two no three hours', 180],
  ['2 hours well more like 2 and a half', 150],
])('reads "%s" as %i minutes', (phrase, durationMin) => {
  expect(
    parseSpokenDraft(`lease dispute ${phrase} drafted notice`, UNROUNDED),
  ).toMatchObject({
    durationMin,
    narrative: 'drafted notice',
  });
});

test.each([
  ['review claim 12 point five', 'review claim 12'],
  ['conference re chapter eleven point five', 'conference re chapter eleven'],
  ['prepare Form 410, call it point five', 'prepare Form 410'],
  ['point five January 12 hearing prep', 'January 12 hearing prep'],
  ['point five December fee statement', 'December fee statement'],
  ['call with landlord.5', 'call with landlord'],
  ['review Exhibit A half an hour', 'review Exhibit A'],
  ['review Exhibit 3 1/2 hour', 'review Exhibit 3'],
  ['fee statement for December 30 minutes', 'fee statement for December'],
  ['point five two calls with lender', 'two calls with lender'],
  ['half an hour 30 day notice', '30 day notice'],
  ['half an hour class action research', 'class action research'],
  ['review 45 minutes of audio 0.5', 'review 45 minutes of audio'],
  ['0.5 review motion (.3); call (.2)', 'review motion (.3); call (.2)'],
])(
  'tells the duration from the number beside it in "%s"',
  (words, narrative) => {
    expect(parseSpokenDraft(`lease dispute ${words}`)).toMatchObject({
      durationMin: 30,
      narrative,
    });
  },
);

test.each([
  'revise section 2.5',
  'moved the hearing from 10:00 to 11:30',
  'prepare for two hour hearing',
  'summarize three hour deposition',
  'letter about the 48 hours notice',
  'review $2.5 million claim',
  'review records from 2015 to 2018',
  'review motion (.3); draft reply (1.2); call (.2)',
])('finds no duration in "%s"', narrative => {
  expect(parseSpokenDraft(`lease dispute ${narrative}`)).toMatchObject({
    durationMin: null,
    narrative,
  });
});

test('takes the length of the activity when no other duration is said', () => {
  expect(
    parseSpokenDraft('30 minute call with the landlord on the lease dispute'),
  ).toMatchObject({
    durationMin: 30,
    narrative: 'call with the landlord',
  });
});

test('takes the larger amount of an estimate and marks it uncertain', () => {
  expect(
    parseSpokenDraft('two or three hours on the lease dispute'),
  ).toMatchObject({
    durationMin: 180,
    uncertainFields: ['duration'],
  });
});

test('is certain of a duration before an unknown name', () => {
  expect(
    parseSpokenDraft('one point two on the Whitfield arbitration'),
  ).toMatchObject({ durationMin: 72, uncertainFields: [] });
});

test.each([
  'drafted notice 0.5 bill it to Tillman Roofing',
  'bill Tillman Roofing 0.5 for drafting notice',
  'drafted notice point five Tillman Roofing',
])('finds the duration beside the unknown name in "%s"', transcript => {
  expect(parseSpokenDraft(transcript).durationMin).toBe(30);
});

test('warns when two durations fit equally', () => {
  expect(parseSpokenDraft('2 hours lease dispute 3 hours').warnings).toEqual([
    { code: 'conflictingDurations' },
  ]);
});

test('warns of a duration over 24 hours and keeps it', () => {
  expect(parseSpokenDraft('30 hours on the lease dispute')).toMatchObject({
    durationMin: 1800,
    warnings: [{ code: 'durationTooLong' }],
  });
});

test.each([
  'drafted notice came to point five hours',
  'point five drafted response to point two',
])('does not read the preposition in "%s" as 2', phrase => {
  expect(parseSpokenDraft(`lease dispute ${phrase}`).durationMin).toBe(30);
});
