import Papa from 'papaparse';
import { createEntry, HARBOR, LEASE_DISPUTE } from './harborPractice';

/** Two clients with 3.5 hours in the week of TODAY, 0.2 earlier in January and 2.0 in December. */
export const REPORT_RECORDS = {
  clients: [HARBOR, { id: 'reyes', name: 'Reyes Family' }],
  projects: [
    LEASE_DISPUTE,
    { id: 'dock', clientId: HARBOR.id, name: 'Dock Permit', status: 'closed' },
    { id: 'estate', clientId: 'reyes', name: 'Reyes Estate' },
  ],
  entries: [
    ['december', 'lease', '2026-12-31', 120, true, 'Draft answer'],
    ['early', 'estate', '2027-01-04', 12, true, 'Call Peña'],
    ['monday', 'lease', '2027-01-11', 90, true, 'Review notice'],
    ['tuesday', 'dock', '2027-01-12', 48, false, 'Prepare exhibits'],
    ['today', 'estate', '2027-01-13', 72, true, 'Draft inventory'],
  ].map(([id, projectId, date, durationMin, billable, narrative]) =>
    createEntry({ id, projectId, date, durationMin, billable, narrative }),
  ),
};

/** Returns the rows of the last shared CSV file as objects by column name. */
export function readSharedRows(files) {
  const [{ content }] = files.shareFile.mock.lastCall;
  return Papa.parse(content, { header: true, skipEmptyLines: true }).data;
}
