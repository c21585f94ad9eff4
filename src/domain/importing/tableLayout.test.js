import {
  listOutcomes,
  listRecords,
  previewImport,
} from '../../../test/previewImport';

const HEADER = 'Date,Client,Project,Hours,Notes';
const CALL = '2027-01-05,Harbor Co,Lease Dispute,1.5,Call';
const CLIO_HEADER =
  'matter,date,activity_description,note,price,quantity,type,activity_user,non_billable';
const CALL_RECORD = {
  projectId: 'p1',
  date: '2027-01-05',
  durationMin: 90,
  billable: true,
  narrative: 'Call',
};

test.each([
  [
    'Toggl',
    '"Description","Duration","Member","Project","Client","Start date","Stop date"',
    '"Call","1:30:00","Jo","Lease Dispute","-","2027-01-05","2027-01-06"',
  ],
  [
    'Harvest',
    'Date,Client,Project,Task,Notes,Hours,Hours Rounded,Billable?,Billable Rate',
    '2027-01-05,Harbor Co,Lease Dispute,Advice,Call,"1,5",2,Yes,"1.000,0"',
  ],
  [
    'Clockify',
    'Project,Client,Description,Start Date,Duration (decimal),Duration (h)',
    'Lease Dispute,(Without client),Call,01/05/2027,1.49,01:30:01',
  ],
  ['Clio', CLIO_HEADER, 'Lease Dispute,1/5/2027,Phone,Call,300,1.5,,Jo,'],
  [
    'a sheet that starts in its second column',
    '\tDay\tDate\tMatter\tTime\tHrs\tWork done',
    '\tTue\t5-Jan-27\tLease Dispute\t9:00\t1.5\tCall\tside note',
  ],
  [
    'a sheet in minutes',
    'DATE;CASE;TIME (MIN);DETAILS',
    '2027-01-05;Lease Dispute;90;Call',
  ],
  [
    'a sheet in hours and minutes',
    'Date,Project,Hours,Minutes,Notes',
    '2027-01-05,Lease Dispute,1,30,Call',
  ],
  [
    'a sheet with its own names',
    'Date,Matter,"Hours\nlogged",What I did',
    '2027-01-05,Lease Dispute,1.5,Call',
  ],
  [
    'a sheet with unquoted commas in its values',
    HEADER,
    'Tue, Jan 5, 2027,Harbor Co,Lease Dispute,1,5,Call',
  ],
])('reads %s by column name', (name, ...lines) => {
  expect(listRecords(lines)).toMatchObject([CALL_RECORD]);
});

test.each([
  ['a title', ['Timesheet, January', '', HEADER, CALL]],
  [
    'labelled details',
    ['Client:,Harbor Co,Matter:,Lease', 'Date:,1/5/2027', HEADER, CALL],
  ],
  ['a total', [HEADER, CALL, 'Total,,,1.5,']],
  ['a weekly total', [HEADER, CALL, 'Week 1 total,,,1.5,']],
  ['a repeated header', [HEADER, CALL, 'Week 2', HEADER]],
])('does not count %s as a row', (name, lines) => {
  expect(listOutcomes(lines)).toEqual(['valid']);
});

test('reports an entry above the header instead of dropping it', () => {
  expect(listOutcomes([CALL, HEADER, CALL])).toEqual(['unknownRow', 'valid']);
});

test('reads typed rows and two tables in one paste', () => {
  const lines = [
    HEADER,
    CALL,
    'word,sc,Status call',
    'Matter\tDate\tHours',
    'Lease Dispute\t2027-01-06\t2',
  ];
  expect(listRecords(lines)).toMatchObject([
    CALL_RECORD,
    { word: 'sc' },
    { durationMin: 120 },
  ]);
});

test('reads an entry whose first cell is the name of a row type', () => {
  expect(
    listRecords(['Project,Date,Hours', 'Word,2027-01-05,1']),
  ).toMatchObject([{ type: 'entry', projectName: 'Word' }]);
});

test.each(['word,dt,Date, time, hours', 'project,Company,Merger,'])(
  'does not take %j for a header',
  line => {
    expect(listOutcomes([line])).toEqual(['valid']);
  },
);

test('reads a typed entry below a table with similar columns', () => {
  const lines = [
    'Client,Project,Date,Hours',
    'entry,Lease Dispute,2027-01-05,1.5,y,Call',
  ];
  expect(listRecords(lines)).toMatchObject([CALL_RECORD]);
});

test('takes the status from a non-billable amount of money', () => {
  const lines = [
    'Date,Hours,Matter,Billable ($),Non-billable ($)',
    '1/5/2027,1,Lease Dispute,300.00,0.00',
    '1/5/2027,1,Lease Dispute,0.00,300.00',
  ];
  expect(listRecords(lines).map(record => record.billable)).toEqual([
    true,
    false,
  ]);
});

test("inverts Clio's non_billable", () => {
  const lines = [CLIO_HEADER, 'Lease Dispute,1/5/2027,,Call,300,1,,Jo,yes'];
  expect(listRecords(lines)).toMatchObject([{ billable: false }]);
});

test.each(['ExpenseEntry', 'HardCostEntry'])('rejects a Clio %s', type => {
  const lines = [CLIO_HEADER, `Lease Dispute,1/5/2027,,Fee,400,1,${type},Jo,`];
  expect(listOutcomes(lines)).toEqual(['expense']);
});

test('applies the default setting without a billable column', () => {
  const settings = { defaultBillable: false };
  expect(listRecords([HEADER, CALL], { settings })).toMatchObject([
    { billable: false },
  ]);
});

test('adds a missing client and project once, with the matter number', () => {
  const row = '2027-01-05,Acme,Merger,1042,1';
  expect(
    previewImport(['date,client,project,matter,hours', row, row]),
  ).toMatchObject({
    newClients: [{ name: 'Acme' }],
    newProjects: [{ name: 'Merger', matterNumber: '1042' }],
  });
});

test('puts a new project without a client under "No client"', () => {
  expect(listRecords([HEADER, '2027-01-05,,Admin,1,Filing'])).toMatchObject([
    { clientName: 'No client' },
  ]);
});

test('gives a row without a client the project that a later row adds', () => {
  const lines = [
    HEADER,
    '2027-01-05,,Merger,1,Call',
    '2027-01-06,Acme,Merger,1,Call',
  ];
  expect(listRecords(lines)[0].clientName).toBe('Acme');
});

test('names the project after the client without a project column', () => {
  expect(listRecords(['Date,Client,Hours', '2027-01-05,Acme,1'])).toMatchObject(
    [{ clientName: 'Acme', projectName: 'Acme' }],
  );
});

test('reads a list of matters as projects', () => {
  const lines = [
    'Client,Matter,Matter #,Deadline',
    'Acme,Merger,1042,1 March 2027',
  ];
  expect(listRecords(lines)).toMatchObject([
    {
      type: 'project',
      name: 'Merger',
      matterNumber: '1042',
      dueDate: '2027-03-01',
    },
  ]);
});

test.each([
  ['date', 'Client,Project,Hours'],
  ['hours', 'Date,Project,Notes'],
  ['hours', 'Date,Project,Notes,Billable hours,Non-billable hours'],
  ['hours', 'Date,Project,Notes,Start,End,Break'],
  ['project', 'Date,Hours,Notes'],
])('names the missing %s column of %j', (column, header) => {
  expect(previewImport([header, 'a,b,c']).rows).toMatchObject([
    { error: { code: 'missingColumn', column } },
  ]);
});

test('rejects unquoted commas that are not in the last column', () => {
  const lines = [
    'Date,Project,Hours,Notes,Tags',
    '2027-01-05,Merger,1,Call, draft,x',
  ];
  expect(listOutcomes(lines)).toEqual(['tooManyCells']);
});

test('lists the columns that it does not import', () => {
  const lines = [`${HEADER},Rate`, `${CALL},300`];
  expect(previewImport(lines).ignoredColumns).toEqual(['Rate']);
});

test('reads a Markdown table', () => {
  const lines = [
    '| Date | Project | Hours | Notes |',
    '| --- | --- | --: | --- |',
    '| 2027-01-05 | Lease Dispute | 1.5 | Call |',
  ];
  expect(listRecords(lines)).toMatchObject([CALL_RECORD]);
});

describe('start and end times', () => {
  test.each([
    ['Date,Start,End', '2027-01-05,11:00 AM,12:30 PM'],
    ['Date,From,To', '2027-01-05,12am,1:30 a.m.'],
    ['Date,Time in,Time out', '2027-01-05,13:00:10,14:30:20'],
    ['Start,End', '2027-01-05 23:00,2027-01-06T00:30:00'],
    [
      'Start date,Start time,End date,End time',
      '1/5/2027,11:00 PM,1/6/2027,12:30 AM',
    ],
  ])('give the duration under %j', (header, cells) => {
    const lines = [`${header},Project,Notes`, `${cells},Lease Dispute,Call`];
    expect(listRecords(lines)).toMatchObject([CALL_RECORD]);
  });

  test.each([
    '11:00,1:00',
    '1:00,2:00 PM',
    '9:00,',
    '9,10',
    '13:00 PM,2:00 PM',
  ])('are not guessed from %j', times => {
    const lines = ['Date,Project,Start,End', `2027-01-05,Merger,${times}`];
    expect(listOutcomes(lines)).toEqual(['unreadableTimes']);
  });

  test('give way to a duration column', () => {
    const lines = [`Start,End,${HEADER}`, `9:00,17:00,${CALL}`];
    expect(listRecords(lines)).toMatchObject([CALL_RECORD]);
  });
});
