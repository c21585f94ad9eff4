import { addCalendarDays, getWeekday } from '../src/domain/dates/calendarDate';
import { applyDeadlineChanges } from '../src/domain/projects/projectDeadlines';
import { MS_PER_MINUTE, toRunning } from '../src/domain/timers/timer';

const HISTORY_DAY_COUNT = 75;

const CLIENTS = [
  {
    id: 'client-harbor-1',
    name: 'Harbor Co',
    code: 'HARB',
    notes: 'Invoices go to accounts payable on the 5th.',
  },
  { id: 'client-okafor-8', name: 'Okafor Medical', code: 'OKA' },
  { id: 'client-reyes-1', name: 'Reyes Family', code: 'REY' },
  { id: 'client-brightline-8', name: 'Brightline Labs', code: 'BRL' },
  { id: 'client-firm-6', name: 'Firm' },
];
const [HARBOR, OKAFOR, REYES, BRIGHTLINE, FIRM] = CLIENTS.map(
  client => client.id,
);

// A deadline is [title, days from today].
const PROJECTS = [
  {
    id: 'okafor',
    clientId: OKAFOR,
    name: 'Okafor v. Meridian',
    matterNumber: '26-087',
    urgency: 'high',
    aliases: ['Meridian case'],
    deadlines: [
      ['Reply brief', 2],
      ['Expert disclosures', 37],
    ],
    narratives: [
      'Draft reply in support of motion to compel',
      'Review deposition transcript of plaintiff’s expert',
      'Research privilege waiver under Rule 502(b)',
      'Meet and confer with opposing counsel on discovery',
    ],
  },
  {
    id: 'lease',
    clientId: HARBOR,
    name: 'Lease Dispute',
    matterNumber: '26-114',
    deadlines: [['Answer complaint', 6]],
    narratives: [
      'Review notice of default and rent ledger',
      'Draft answer and counterclaim',
      'Call with landlord’s counsel on cure period',
    ],
  },
  {
    id: 'reyes',
    clientId: REYES,
    name: 'Reyes Estate',
    matterNumber: '26-052',
    urgency: 'high',
    deadlines: [['File inventory', -2]],
    narratives: [
      'Prepare inventory of assets',
      'Correspond with appraiser regarding real property',
      'Draft notice to creditors',
    ],
  },
  {
    id: 'series-b',
    clientId: BRIGHTLINE,
    name: 'Series B Financing',
    matterNumber: '26-131',
    deadlines: [['Closing', 44]],
    narratives: [
      'Revise investor rights agreement',
      'Update disclosure schedules',
      'Telephone conference with client regarding term sheet',
    ],
  },
  {
    id: 'dock',
    clientId: HARBOR,
    name: 'Dock Permit',
    matterNumber: '26-120',
    narratives: ['Prepare exhibits for harbor commission hearing'],
  },
  {
    id: 'admin',
    clientId: FIRM,
    name: 'Firm Admin',
    urgency: 'low',
    defaultBillable: false,
    narratives: ['Intake call and conflict check', 'Review monthly pre-bills'],
  },
  {
    id: 'trademark',
    clientId: BRIGHTLINE,
    name: 'Trademark Filing',
    matterNumber: '25-209',
    status: 'closed',
    narratives: [],
  },
];

// Each row is [projectId, durationMin, narrative index].
const TODAY_ENTRIES = [
  ['reyes', 144, 0],
  ['admin', 30, 0],
  ['series-b', 72, 2],
  ['lease', 30, 0],
];
const WORKDAY_PLANS = [
  [
    ['okafor', 186],
    ['reyes', 102],
    ['series-b', 114],
    ['admin', 42],
  ],
  [
    ['okafor', 144],
    ['lease', 126],
    ['dock', 48],
    ['reyes', 90],
  ],
  [
    ['series-b', 168],
    ['okafor', 198],
    ['lease', 54],
    ['admin', 72],
  ],
  [
    ['reyes', 132],
    ['okafor', 222],
    ['series-b', 36],
    ['admin', 18],
  ],
];

function createProject({ narratives, deadlines = [], ...project }, today) {
  const deadlineFields = deadlines.reduce(
    (fields, [title, dayCount]) =>
      applyDeadlineChanges(
        fields.deadlines,
        {
          id: `${project.id}-${dayCount}`,
          title,
          dueAt: addCalendarDays(today, dayCount),
        },
        Date.now(),
      ),
    { deadlines: [] },
  );
  return { ...project, ...deadlineFields };
}

function createEntries(date, rows, defaultNarrativeIndex) {
  return rows.map(
    (
      [projectId, durationMin, narrativeIndex = defaultNarrativeIndex],
      index,
    ) => {
      const { narratives, defaultBillable = true } = PROJECTS.find(
        project => project.id === projectId,
      );
      const narrative = narratives[narrativeIndex % narratives.length];
      return {
        id: `${date}-${index}`,
        projectId,
        date,
        durationMin,
        narrative,
        billable: defaultBillable,
        source: 'voice',
        createdAt: `${addCalendarDays(date, -1)}T0${index}:00:00.000Z`,
      };
    },
  );
}

function createHistory(today) {
  return Array.from({ length: HISTORY_DAY_COUNT }, (_, index) =>
    addCalendarDays(today, -index - 1),
  )
    .filter(date => ![0, 6].includes(getWeekday(date)))
    .flatMap((date, index) =>
      createEntries(
        date,
        WORKDAY_PLANS[index % WORKDAY_PLANS.length],
        Math.floor(index / 3),
      ),
    );
}

/** A small practice, dated relative to today, as input for saveRecords. */
export function createSampleRecords(today) {
  const timer = {
    id: 'timer',
    projectId: 'okafor',
    date: today,
    narrative: 'Draft reply brief',
    billable: true,
    source: 'timer',
    ...toRunning(24.3 * MS_PER_MINUTE, Date.now()),
  };
  return {
    clients: CLIENTS,
    projects: PROJECTS.map(project => createProject(project, today)),
    entries: [
      ...createHistory(today),
      ...createEntries(today, TODAY_ENTRIES),
      timer,
    ],
    triggerWords: [
      {
        id: 'word-sc',
        word: 'sc',
        expansion: 'Weekly status call with client regarding',
        defaultDurationMin: 30,
      },
      {
        id: 'word-pb',
        word: 'pb',
        expansion: 'Pro bono consultation regarding',
        defaultBillable: false,
      },
    ],
  };
}
