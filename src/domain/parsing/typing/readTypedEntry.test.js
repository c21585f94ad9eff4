import {
  WORKSPACE,
  listSpanTexts,
  parseTypedDraft,
} from '../../../../test/parseEntries';

describe('# tags', () => {
  test.each([
    ['#1:30', 90],
    ['#1h15m', 78],
    ['#45MIN', 48],
    ['#1,5h', 90],
    ['#.5', 30],
    ['#1.5', 90],
    ['(#2h)', 120],
  ])('%s sets the duration', (tag, durationMin) => {
    expect(parseTypedDraft(`call ${tag}`)).toMatchObject({
      durationMin,
      narrative: 'call',
    });
  });

  test.each(['Exhibit #4', 'section #2.5', 'check #1,042', 'C#1h', '#brief'])(
    '%s stays text',
    text => {
      expect(parseTypedDraft(text)).toMatchObject({
        durationMin: null,
        narrative: text,
      });
    },
  );

  test.each([
    ['#1h #30m', { durationMin: 30 }, 'conflictingDurations'],
    ['#b #nb', { billable: false }, 'conflictingBillable'],
  ])('the last of %s wins, with a warning', (text, fields, code) => {
    expect(parseTypedDraft(text)).toMatchObject({
      ...fields,
      warnings: [{ code }],
    });
  });

  test('equal durations do not conflict', () => {
    expect(parseTypedDraft('#1h #60m').warnings).toEqual([]);
  });

  test('a timer starts from the unrounded duration', () => {
    expect(parseTypedDraft('#Timer #10m')).toMatchObject({
      startsTimer: true,
      durationMin: 10,
    });
  });

  test('a duration over 24 hours gets a warning', () => {
    expect(parseTypedDraft('#25h').warnings).toEqual([
      { code: 'durationTooLong' },
    ]);
  });
});

describe('@ tags', () => {
  test.each([
    ['@“Smith Estate”', 'project-smith-estate'],
    ["@'Smith Estate'", 'project-smith-estate'],
    ['@Mechanic’s Lien', 'project-lien'],
    ['@mechanicslien', 'project-lien'],
    ['@munoz v. redline freight', 'project-munoz-redline'],
    ['@2026-017', 'project-smith-jones'],
    ['@Northgate Foods Trademark Renewal', 'project-northgate-trademark'],
    ['@"Harbor Co: Trademark Renewal"', 'project-harbor-trademark'],
    ['@Cafe Lumiere', 'project-franchise'],
    ['@bluebird', 'project-bluebird'],
  ])('%s selects its project', (tag, projectId) => {
    expect(parseTypedDraft(`${tag} call`)).toMatchObject({
      projectId,
      narrative: 'call',
    });
  });

  test('the longest name wins', () => {
    const projects = ['Lease', 'Lease Appeal'].map(name => ({
      id: name,
      clientId: 'client-harbor',
      name,
    }));

    expect(parseTypedDraft('@lease appeal brief', { projects }).projectId).toBe(
      'Lease Appeal',
    );
  });

  test('a name of two projects offers both', () => {
    expect(parseTypedDraft('@Trademark Renewal')).toMatchObject({
      projectId: null,
      candidateProjectIds: [
        'project-harbor-trademark',
        'project-northgate-trademark',
      ],
    });
  });

  test.each([
    ['@Vandermeer call', 'Vandermeer'],
    ['@Jones v. Brown call', 'Jones v. Brown'],
    ['@Tillman Roofing Call with owner', 'Tillman Roofing'],
    ['@Data Breach Response call', 'Data Breach Response'],
    ['@OConnell Farms Boundary Survey', 'OConnell Farms Boundary Survey'],
    ['@"Warehouse Purchase" call', 'Warehouse Purchase'],
  ])('%s gets a warning and loses no text', (text, name) => {
    expect(parseTypedDraft(text)).toMatchObject({
      projectId: null,
      narrative: text,
      unmatchedName: name,
      warnings: [{ code: 'unknownProject', name }],
    });
  });

  test('a misspelled name is only offered', () => {
    expect(parseTypedDraft('@bluebrd')).toMatchObject({
      projectId: null,
      candidateProjectIds: ['project-bluebird'],
    });
  });
});

describe('trigger words', () => {
  function createExpandedField(word) {
    const triggerWord = WORKSPACE.triggerWords.find(
      other => other.word === word,
    );
    const text = triggerWord.expansion;
    return {
      text,
      expandedSpans: [{ start: 0, end: text.length, triggerWord }],
    };
  }

  test('an unknown word gets a warning', () => {
    expect(parseTypedDraft(';zzq').warnings).toEqual([
      { code: 'unknownTriggerWord', word: 'zzq' },
    ]);
  });

  test('a word expanded inline keeps its default tags', () => {
    const { text, expandedSpans } = createExpandedField('cle');

    expect(parseTypedDraft(text, { expandedSpans })).toMatchObject({
      billable: false,
      triggerBillable: false,
      explicitBillable: null,
    });
  });

  test('text expanded inline does not expand again', () => {
    const { text, expandedSpans } = createExpandedField('fu');

    expect(parseTypedDraft(text, { expandedSpans }).narrative).toBe(text);
  });
});

test.each([
  ['call, #1h, then letter', 'call, then letter'],
  ['call #1h. Letter.', 'call. Letter.'],
  ['#1h - call', 'call'],
  ['#1h .5 mile walk', '.5 mile walk'],
  ['call,  letter\nmemo #1h', 'call,  letter\nmemo'],
])('removes only the tag and its punctuation from %j', (text, narrative) => {
  expect(parseTypedDraft(text).narrative).toBe(narrative);
});

test('marks each tag and trigger word', () => {
  const text = '@Lease Dispute ;tc rent #nb #timer #6m';

  expect(listSpanTexts(text, parseTypedDraft(text))).toEqual([
    ['project', '@Lease Dispute'],
    ['trigger', ';tc'],
    ['billable', '#nb'],
    ['timer', '#timer'],
    ['duration', '#6m'],
  ]);
});

test("a word unique to one client selects it and offers the client's projects", () => {
  expect(parseTypedDraft('@Kessler call')).toMatchObject({
    clientId: 'client-kessler',
    candidateProjectIds: ['project-lien', 'project-osha', 'project-elm'],
    warnings: [],
  });
});
