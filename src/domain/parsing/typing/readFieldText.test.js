import {
  WORKSPACE,
  listSpanTexts,
  parseFieldText,
} from '../../../../test/parseEntries';

test('reads text without shorthand as a dictation', () => {
  expect(
    parseFieldText('2 hours on the lease dispute drafted motion'),
  ).toMatchObject([
    {
      projectId: 'project-lease',
      durationMin: 120,
      narrative: 'drafted motion',
    },
  ]);
});

test.each([
  '@Lease Dispute 1.5 drafted motion',
  '@Lease Dispute drafted motion 1.5h',
  'lease dispute drafted motion #1.5h',
  '@Lease Dispute\ndrafted motion #1.5h',
])('fills the fields that the tags of %j leave empty', text => {
  expect(parseFieldText(text)).toMatchObject([
    {
      projectId: 'project-lease',
      durationMin: 90,
      narrative: 'drafted motion',
    },
  ]);
});

test('reads a date beside tags', () => {
  expect(parseFieldText('@1042 drafted motion #1h yesterday')).toMatchObject([
    { date: '2027-01-12', narrative: 'drafted motion' },
  ]);
});

test('keeps the words that would override a tag in the narrative', () => {
  expect(
    parseFieldText('@1042 #1h #b 2 hours, Smith estate, no charge'),
  ).toMatchObject([
    {
      projectId: 'project-lease',
      durationMin: 60,
      billable: true,
      narrative: '2 hours, Smith estate, no charge',
    },
  ]);
});

test('takes the project from the name after a trigger word', () => {
  expect(parseFieldText(';tc Nguyen re settlement 20 minutes')).toMatchObject([
    {
      projectId: 'project-visa',
      durationMin: 24,
      narrative:
        'Telephone conference with client regarding Nguyen re settlement',
    },
  ]);
});

test('neither expands nor reads the text of an expansion', () => {
  const text = 'Follow up on ;tc notes, 2 hours';
  const [triggerWord] = WORKSPACE.triggerWords;
  const expandedSpans = [{ start: 0, end: text.length, triggerWord }];

  expect(parseFieldText(text, { expandedSpans })).toMatchObject([
    { durationMin: null, narrative: text },
  ]);
});

test('gives the narrative with and without an unknown name', () => {
  expect(parseFieldText('@Brennan intake call 20 minutes')).toMatchObject([
    { narrative: '@Brennan intake call', narrativeWithoutName: 'intake call' },
  ]);
});

describe('lines that each have tags', () => {
  const text = '@1042 call #1h\n\n@FOIA ;rev request #2h';

  test('give one draft each', () => {
    expect(parseFieldText(text)).toMatchObject([
      { projectId: 'project-lease', durationMin: 60, narrative: 'call' },
      {
        projectId: 'project-records',
        durationMin: 120,
        narrative: 'Review and analysis of request',
      },
    ]);
  });

  test('have spans that are offsets in the whole text', () => {
    expect(listSpanTexts(text, parseFieldText(text)[1])).toEqual([
      ['project', '@FOIA'],
      ['trigger', ';rev'],
      ['duration', '#2h'],
    ]);
  });
});
