import { RECORD_DEFAULTS } from '../../domain/records/recordDefaults';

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
