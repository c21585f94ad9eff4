import { createEntryParser } from '../../domain/parsing/entryParser';
import { RECORD_DEFAULTS } from '../../domain/records/recordDefaults';
import { BUILT_IN_TRIGGER_WORDS } from '../../domain/triggerWords/builtInTriggerWords';
import { i18n } from '../../locales/i18n';

export const EXAMPLE_CLIENTS = [
  { id: 'harbor', name: 'Harbor Co' },
  { id: 'brightline', name: 'Brightline Labs' },
];

export const EXAMPLE_PROJECTS = [
  {
    id: 'lease',
    clientId: 'harbor',
    name: 'Lease Dispute',
    matterNumber: '26-114',
  },
  { id: 'dock', clientId: 'harbor', name: 'Dock Permit' },
  { id: 'financing', clientId: 'brightline', name: 'Series B Financing' },
].map(project => ({ ...RECORD_DEFAULTS.projects, ...project }));

/** The examples of each mode, as keys of `help.examples`: one whole entry, then sections. */
export const HELP_PAGES = {
  say: {
    leadExample: 'spokenEntry',
    sections: {
      time: ['tenths', 'fraction', 'minutes', 'clockRange', 'correction'],
      project: ['projectName', 'clientName', 'matterNumber'],
      extras: [
        'yesterday',
        'nonBillable',
        'spokenTimer',
        'spokenTrigger',
        'twoEntries',
      ],
    },
  },
  type: {
    leadExample: 'typedEntry',
    sections: {
      projectTags: ['projectTag', 'matterTag'],
      timeTags: ['hoursTag', 'minutesTag', 'clockTag', 'timerTag'],
      otherTags: ['billableTag', 'nonBillableTag', 'typedTrigger'],
    },
  },
};

/** Runs the app's parser on an example, so that the page cannot claim what the parser does not do. */
export function parseExample(name, { mode, settings, today }) {
  const { parseTranscript, parseTypedEntry } = createEntryParser({
    clients: EXAMPLE_CLIENTS,
    projects: EXAMPLE_PROJECTS,
    triggerWords: BUILT_IN_TRIGGER_WORDS,
    settings,
  });
  const parseText = mode === 'say' ? parseTranscript : parseTypedEntry;
  const text = i18n.t(`help.examples.${name}`);
  const drafts = parseText(text, { today });
  return { text, drafts, spans: drafts.flatMap(draft => draft.spans) };
}
