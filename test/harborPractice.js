export const TODAY = '2027-01-13';

export const HARBOR = { id: 'harbor', name: 'Harbor Co' };
export const LEASE_DISPUTE = {
  id: 'lease',
  clientId: HARBOR.id,
  name: 'Lease Dispute',
};

/** One client with one project, as input for saveRecords. */
export const HARBOR_RECORDS = { clients: [HARBOR], projects: [LEASE_DISPUTE] };

export function createEntry(fields) {
  return {
    id: 'entry',
    projectId: LEASE_DISPUTE.id,
    date: TODAY,
    durationMin: 30,
    narrative: 'Review notice',
    billable: true,
    source: 'text',
    ...fields,
  };
}
