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
