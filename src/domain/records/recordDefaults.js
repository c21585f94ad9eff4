/** The values that a new record has for the fields that its creator omits. */
export const RECORD_DEFAULTS = {
  clients: { code: null, notes: null },
  projects: {
    matterNumber: null,
    urgency: 'normal',
    status: 'open',
    aliases: [],
    defaultBillable: null,
    deadlines: [],
    dueDate: null,
  },
  entries: { narrative: '', state: 'saved' },
  triggerWords: {
    defaultBillable: null,
    defaultDurationMin: null,
    builtIn: false,
  },
};
