import {
  listSpanTexts,
  parseSpokenDraft,
  parseTranscript,
} from '../../../../test/parseEntries';

describe('connectors', () => {
  test.each([
    'I spent about two hours on the lease dispute matter drafting notice',
    "drafting notice took me maybe 2 hours, that's for the lease dispute",
    'put two hours on the lease dispute for drafting notice',
    'drafting notice, 2 hours, charge it to the lease dispute',
    'drafting notice it should be billed to the lease dispute and it was 2 hours',
    "drafting notice I'd like to bill 2 hours to the lease dispute",
    "drafting notice that one's the lease dispute all told two hours",
    'Can you log 2 hours against matter 1042 for drafting notice please',
    'Client is Harbor Co, matter is lease dispute, time is 2 hours, drafting notice',
    'two hours with regard to the lease dispute drafting notice',
    'Okay so um I worked on, uh, the lease dispute for like 2 hours drafting notice',
    'drafting notice (lease dispute) 2 hours or so',
    "Here's one for the lease dispute, drafting notice, no more than 2 hours",
    'drafting notice regarding the lease dispute matter, figure 2 hours',
    'drafting notice and bill the lease dispute 2 hours start to finish',
    'Please record the following for the lease dispute drafting notice, chalk up 2 hours',
    'Note 2 hours on the lease dispute, task, drafting notice',
  ])('are removed from "%s"', transcript => {
    expect(parseSpokenDraft(transcript)).toMatchObject({
      projectId: 'project-lease',
      durationMin: 120,
      narrative: 'drafting notice',
    });
  });

  test.each([
    'prepare privilege log',
    'review bill',
    'benchmark nurse spend',
    'prepare new entry for the docket',
    'finalize and file',
    'review, finalize, and file',
    'email to client following hearing today',
    'circulate draft to all',
    'check the filing and report on it',
    'UM coverage letter',
    'letter to let you know the terms',
    'review docket; tc with client; rev order',
  ])('are not found at the end of "%s"', narrative => {
    expect(
      parseSpokenDraft(`${narrative} 2 hours on the lease dispute`).narrative,
    ).toBe(narrative);
  });

  test.each([
    'case law research',
    'file motion to compel',
    'on the phone with the clerk',
    'mark up',
    'note to file',
    're: settlement, emails with client',
    '$2.5 million claim (disputed)',
  ])('are not found at the start of "%s"', narrative => {
    expect(
      parseSpokenDraft(`2 hours on the lease dispute ${narrative}`).narrative,
    ).toBe(narrative);
  });
});

describe('billable status', () => {
  test.each([
    ['mark it non-billable', false],
    ['this one is not billable', false],
    ["but don't charge the client for it", false],
    ["and let's write that off", false],
    ['pro bono', false],
    ['make it billable', true],
    ['and bill it', true],
  ])('is read from "%s"', (phrase, explicitBillable) => {
    expect(
      parseSpokenDraft(`2 hours lease dispute drafted notice ${phrase}`),
    ).toMatchObject({
      explicitBillable,
      narrative: 'drafted notice',
    });
  });

  test('is read from inside a duration', () => {
    expect(parseSpokenDraft('two non-billable hours on admin')).toMatchObject({
      durationMin: 120,
      billable: false,
    });
  });

  test.each([
    'discuss write off',
    'analyze whether travel was billable',
    'pro bono clinic intake',
  ])('is not read from "%s"', narrative => {
    expect(
      parseSpokenDraft(`2 hours lease dispute ${narrative}`),
    ).toMatchObject({
      explicitBillable: null,
      narrative,
    });
  });
});

describe('several entries', () => {
  test.each([
    'drafted notice 1 hour lease dispute and then drafted will 2 hours Smith estate',
    'Lease dispute drafted notice 1 hour. Smith estate drafted will 2 hours.',
    'lease dispute 1 hour drafted notice Smith estate 2 hours drafted will',
    '1 hour on the lease dispute drafted notice and drafted will 2 hours Smith estate',
  ])('are split in "%s"', transcript => {
    expect(parseTranscript(transcript)).toMatchObject([
      {
        projectId: 'project-lease',
        durationMin: 60,
        narrative: 'drafted notice',
      },
      {
        projectId: 'project-smith-estate',
        durationMin: 120,
        narrative: 'drafted will',
      },
    ]);
  });

  test('share the project when the second names none', () => {
    const [, draft] = parseTranscript(
      'two hours on the lease dispute drafting and then another 20 minutes calling the client',
    );

    expect(draft).toMatchObject({
      projectId: 'project-lease',
      uncertainFields: ['project'],
    });
  });

  test.each([
    ['another hour on the Smith estate', 'project-smith-estate', 60],
    ['point three on Brennan intake', null, 18],
  ])('are split before "and %s"', (words, projectId, durationMin) => {
    expect(
      parseTranscript(
        `point five on the lease dispute call with client and ${words} drafted letter`,
      ),
    ).toMatchObject([
      { narrative: 'call with client' },
      { projectId, durationMin },
    ]);
  });

  test('report their own part of the transcript', () => {
    const transcript = 'one hour drafting next entry two hours reading';
    const sourceTexts = parseTranscript(transcript).map(({ sourceRange }) =>
      transcript.slice(sourceRange.start, sourceRange.end),
    );

    expect(sourceTexts).toEqual(['one hour drafting', 'two hours reading']);
  });
});

test('marks the recognized words without their connectors', () => {
  const transcript =
    'Yesterday I spent 2 hours on the lease dispute semicolon tc rent, no charge';

  expect(listSpanTexts(transcript, parseSpokenDraft(transcript))).toEqual([
    ['date', 'Yesterday'],
    ['duration', '2 hours'],
    ['project', 'lease dispute'],
    ['trigger', 'semicolon tc'],
    ['billable', 'no charge'],
  ]);
});

test('drops the comma after a trigger word whose expansion runs on', () => {
  expect(parseSpokenDraft('one hour semicolon TC, rent').narrative).toBe(
    'Telephone conference with client regarding rent',
  );
});

test('starts a timer on request', () => {
  expect(
    parseSpokenDraft('start a timer on the lease dispute drafting'),
  ).toMatchObject({
    startsTimer: true,
    narrative: 'drafting',
  });
});

test('warns of an unknown trigger word and keeps it', () => {
  expect(parseSpokenDraft('one hour semicolon zzq the motion')).toMatchObject({
    narrative: 'semicolon zzq the motion',
    warnings: [{ code: 'unknownTriggerWord', word: 'zzq' }],
  });
});
