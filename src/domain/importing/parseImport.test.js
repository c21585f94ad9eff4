import { cases, workspace } from '../../../test/fixtures/import-cases.json';
import {
  listOutcomes,
  listRecords,
  previewImport,
} from '../../../test/previewImport';

const CALL = 'entry,Lease Dispute,2027-01-05,1.5,y,Call';
const STORED = 'entry,Lease Dispute,2027-01-04,0.5,y,Review notice';
const CALL_RECORD = {
  type: 'entry',
  projectId: 'p1',
  date: '2027-01-05',
  durationMin: 90,
  billable: true,
  narrative: 'Call',
};

const createEntryLine = (date, narrative = 'Call') =>
  `entry,Lease Dispute,${date},1,y,${narrative}`;

test.each(cases)('model-labelled paste: $category', ({ text, expected }) => {
  expect(previewImport([text]).rows).toMatchObject(expected);
});

describe('typed rows', () => {
  test.each([
    'entry\tLease Dispute\t2027-01-05\t1.5\ty\tCall',
    'entry;Lease Dispute;2027-01-05;1,5;yes;Call',
    '  ENTRY , lease  dispute , 2027-01-05 , 1:30 , TRUE , Call  ',
    '"entry","Lease Dispute","2027-01-05","01:30:00","1","Call"',
    'entry, "Lease Dispute", "Jan 5, 2027", "1,5", y, "Call" ',
    'entry,Lease Dispute,Jan 5, 2027,1,5,y,Call',
    '\ufeffentry,Lease\u00a0Dispute,2027-01-05,90m,billable,Call,,,\r\n,,,,\r',
    '\t\tentry\tLease Dispute\t2027-01-05\t1.5\ty\tCall\t\t',
    'entry,Lease Dispute,2027-01-05,1.5,,Call',
    `type,project,date,hours,billable,narrative\n${CALL}`,
    `sep=,\n${CALL}`,
    `\`\`\`csv\n${CALL}\n\`\`\``,
  ])('reads %j like clean text', line => {
    expect(listRecords([line])).toMatchObject([CALL_RECORD]);
  });

  test('gives each line its own delimiter', () => {
    const lines = ['client;Acme, Inc.', 'project\tAcme, Inc.\tMerger', CALL];
    expect(listOutcomes(lines)).toEqual(['valid', 'valid', 'valid']);
  });

  test.each([
    'Call Lee, then "revise", send',
    '"Lease", then call',
    '"Lease" review',
    '"Unclosed quote',
    'Order 5" binders',
    '“Lease”',
    '5, 6 and 7 reviewed',
  ])('keeps the unquoted narrative %j', narrative => {
    expect(
      listRecords([createEntryLine('2027-01-05', narrative), CALL]),
    ).toMatchObject([{ narrative, durationMin: 60 }, CALL_RECORD]);
  });

  test('does not join the rows between two stray quotes', () => {
    const narratives = ['"Draft', 'Call', 'Binder, 5"'];
    const lines = narratives.map(text => createEntryLine('2027-01-05', text));
    expect(listRecords(lines).map(record => record.narrative)).toEqual(
      narratives,
    );
  });

  test('accepts curly quotes around a name with a comma', () => {
    expect(listRecords(['client,“Smith, Jones”,SJ'])).toMatchObject([
      { name: 'Smith, Jones', code: 'SJ' },
    ]);
  });

  test.each([
    'word,;sc,Status call',
    'word;;sc;Status call',
    'word;sc;Status call',
  ])('reads the trigger of %j', line => {
    expect(listRecords([line])).toEqual([
      { type: 'word', word: 'sc', expansion: 'Status call' },
    ]);
  });

  test('numbers rows by their first line', () => {
    const lines = ['', createEntryLine('2027-01-05', '"One\n\ntwo"'), '', CALL];
    expect(previewImport(lines).rows.map(row => row.lineNumber)).toEqual([
      2, 6,
    ]);
  });

  test('finds a project that two clients share by "Client / Project"', () => {
    const line = 'entry,Northgate Foods / General Advice,2027-01-05,1,y,Call';
    expect(listRecords([line])).toMatchObject([{ projectId: 'p3' }]);
  });

  test.each([
    ['entry,Unknown,2027-01-05,1,y,Call', 'unknownProject'],
    ['entry,General Advice,2027-01-05,1,y,Call', 'ambiguousProject'],
    ['entry,,2027-01-05,1,y,Call', 'missingProject'],
    ['entry,Lease Dispute,,1,y,Call', 'missingDate'],
    ['entry,Lease Dispute,2027-02-30,1,y,Call', 'unreadableDate'],
    ['entry,Lease Dispute,2027-01-05', 'missingHours'],
    ['entry,Lease Dispute,2027-01-05,-1,y,Call', 'unreadableHours'],
    ['entry,Lease Dispute,2027-01-05,1,Call', 'unreadableBillable'],
    ['entry,Lease Dispute,2027-01-05,24.1,y,Call', 'invalidField'],
    ['project,,Merger', 'invalidField'],
    ['project,Acme,Merger,soon', 'unreadableDate'],
    ['client,Smith, Jones,SJ', 'tooManyCells'],
    ['invoice,1,2', 'unknownRow'],
  ])('rejects %j as %s', (line, code) => {
    expect(listOutcomes([line])).toEqual([code]);
  });

  test('adds no client for a project row with an error', () => {
    expect(previewImport(['project,Acme,']).newClients).toEqual([]);
  });

  test('keeps the code of a client row that follows its project', () => {
    const { newClients } = previewImport([
      'project,acme,Merger',
      'client,Acme,AC',
    ]);
    expect(newClients).toMatchObject([{ name: 'Acme', code: 'AC' }]);
  });
});

describe('day and month order', () => {
  const listDates = (dates, overrides) =>
    listRecords(
      dates.map(date => createEntryLine(date)),
      overrides,
    ).map(record => record?.date);

  test.each([
    ['en-US', '2026-03-04'],
    ['en-GB', '2026-04-03'],
    ['en-IN', '2026-04-03'],
  ])('follows the locale %s', (locale, expected) => {
    expect(listDates(['03/04/2026'], { locale })).toEqual([expected]);
  });

  test('follows an unambiguous date before the locale', () => {
    expect(
      listDates(['03/04/2026', '03/14/2026'], { locale: 'en-GB' }),
    ).toEqual(['2026-03-04', '2026-03-14']);
  });

  test('follows the preferred order before the locale', () => {
    const overrides = { preferredDateOrder: 'dayFirst' };
    expect(listDates(['03/04/2026'], overrides)).toEqual(['2026-04-03']);
  });

  test('takes no order from a date that does not exist', () => {
    expect(listDates(['03/04/2026', '31/02/2026'])[0]).toBe('2026-03-04');
  });

  test('rejects an ambiguous date when the paste has both orders', () => {
    const dates = ['14/03/2026', '03/14/2026', '03/04/2026'];
    expect(listOutcomes(dates.map(date => createEntryLine(date)))).toEqual([
      'valid',
      'valid',
      'ambiguousDate',
    ]);
  });

  test('reports no order when no date depends on it', () => {
    expect(previewImport([CALL]).dateOrder).toBeNull();
  });
});

describe('duplicates', () => {
  test('lets each stored entry account for one row', () => {
    expect(listOutcomes([STORED, STORED])).toEqual(['duplicate', 'valid']);
  });

  test('keeps identical new entries', () => {
    expect(listOutcomes([CALL, CALL])).toEqual(['valid', 'valid']);
  });

  test('ignores the case and spacing of a narrative', () => {
    const line = STORED.replace('Review notice', 'review  NOTICE');
    expect(listOutcomes([line])).toEqual(['duplicate']);
  });

  test('keeps an entry whose stated billable status differs', () => {
    expect(listOutcomes([STORED.replace(',y,', ',n,')])).toEqual(['valid']);
  });

  test('matches either status when the row states none', () => {
    const settings = { defaultBillable: false };
    expect(listOutcomes([STORED.replace(',y,', ',,')], { settings })).toEqual([
      'duplicate',
    ]);
  });

  test('treats two stored projects with one client and name as one', () => {
    const twin = { id: 'p0', clientId: 'c1', name: 'Lease Dispute' };
    const projects = [twin, ...workspace.projects];
    expect(listOutcomes([STORED], { projects })).toEqual(['duplicate']);
  });

  test.each(['client,Acme', 'project,Acme,Merger', 'word,sc,Status call'])(
    'adds the repeated row %j once',
    line => {
      expect(listOutcomes([line, line.toUpperCase()])).toEqual([
        'valid',
        'duplicate',
      ]);
    },
  );
});

test.each([
  ['1,1,No, not today', { durationMin: 60, narrative: 'No, not today' }],
  ['1,1,no,Call', { durationMin: 66, narrative: 'Call' }],
])('tells a numeric flag from a decimal comma in %j', (cells, record) => {
  expect(
    listRecords([`entry,Lease Dispute,2027-01-05,${cells}`]),
  ).toMatchObject([record]);
});

test.each([
  ['entry,Lease Dispute,2028-01-05,1,y,Call', 'valid'],
  ['entry,Lease Dispute,2072-01-05,1,y,Call', 'futureDate'],
  ['project,Harbor Co,Renewal,2072-01-05', 'valid'],
])('on 2027-01-05, %j is %s', (line, outcome) => {
  expect(listOutcomes([line], { today: '2027-01-05' })).toEqual([outcome]);
});

describe('limits', () => {
  test('accepts 5,000 lines and any blank lines', () => {
    expect(previewImport(Array(5000).fill(`${CALL}\n`)).rows).toHaveLength(
      5000,
    );
  });

  test('accepts 5,000 rows below a header', () => {
    const rows = Array(5000).fill('2027-01-05,Lease Dispute,1');
    expect(previewImport(['Date,Project,Hours', ...rows]).rows).toHaveLength(
      5000,
    );
  });

  test('refuses 5,001 lines with their count', () => {
    expect(previewImport(Array(5001).fill(CALL))).toMatchObject({
      rows: [],
      refusal: { code: 'tooManyLines', count: 5001 },
    });
  });

  test('refuses over 12 million characters with their count', () => {
    expect(previewImport(['x'.repeat(12_000_001)]).refusal).toMatchObject({
      code: 'tooManyCharacters',
      count: 12_000_001,
    });
  });

  test('rejects one enormous line and reads the next', () => {
    expect(listOutcomes(['"a,'.repeat(100_000), CALL])).toEqual([
      'rowTooLong',
      'valid',
    ]);
  });
});
