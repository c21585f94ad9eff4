import { TODAY } from '../../../test/harborPractice';
import { parseExample } from '../../components/examples/parseExample';
import { HELP_PAGES } from './helpExamples';

const SETTINGS = { roundingMin: 6, defaultBillable: true };

const EMPTY_DRAFT = {
  projectId: null,
  durationMin: null,
  narrative: '',
  date: TODAY,
  explicitBillable: null,
  startsTimer: false,
  warnings: [],
};

const EXPECTED_DRAFTS = {
  spokenEntry: [
    {
      durationMin: 30,
      projectId: 'lease',
      narrative: 'reviewed the draft lease',
    },
  ],
  tenths: [{ durationMin: 18 }],
  fraction: [{ durationMin: 90 }],
  minutes: [{ durationMin: 30 }],
  clockRange: [{ durationMin: 150 }],
  correction: [{ durationMin: 180 }],
  projectName: [{ projectId: 'dock' }],
  clientName: [{ projectId: 'financing' }],
  matterNumber: [{ projectId: 'lease' }],
  yesterday: [{ date: '2027-01-12', durationMin: 120, projectId: 'dock' }],
  nonBillable: [
    {
      durationMin: 30,
      narrative: 'updating the file',
      explicitBillable: false,
    },
  ],
  spokenTimer: [{ startsTimer: true, projectId: 'lease' }],
  spokenTrigger: [
    {
      durationMin: 12,
      narrative: 'Telephone conference with client regarding scheduling',
    },
  ],
  twoEntries: [
    { durationMin: 60, projectId: 'dock', narrative: 'site visit.' },
    {
      durationMin: 30,
      projectId: 'lease',
      narrative: 'call with the landlord',
    },
  ],
  typedEntry: [
    {
      durationMin: 30,
      projectId: 'lease',
      narrative: 'Telephone conference with client regarding scheduling',
    },
  ],
  projectTag: [{ projectId: 'dock' }],
  matterTag: [{ projectId: 'lease' }],
  hoursTag: [{ durationMin: 90 }],
  minutesTag: [{ durationMin: 30 }],
  clockTag: [{ durationMin: 150 }],
  timerTag: [{ startsTimer: true }],
  billableTag: [{ explicitBillable: true }],
  nonBillableTag: [{ explicitBillable: false }],
  typedTrigger: [{ narrative: 'Review and analyze the draft lease' }],
};

const EXAMPLES = Object.entries(HELP_PAGES).flatMap(
  ([mode, { leadExample, sections }]) =>
    [leadExample, ...Object.values(sections).flat()].map(name => [name, mode]),
);

test.each(EXAMPLES)('the example %s parses as documented', (name, mode) => {
  const { drafts } = parseExample(name, {
    mode,
    settings: SETTINGS,
    today: TODAY,
  });
  expect(drafts).toMatchObject(
    EXPECTED_DRAFTS[name].map(fields => ({ ...EMPTY_DRAFT, ...fields })),
  );
});
