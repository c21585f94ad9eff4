import { parseImport } from '../src/domain/importing/parseImport';
import { workspace } from './fixtures/import-cases.json';

/**
 * Parses lines against Harbor Co's "Lease Dispute", a "General Advice" under
 * two clients, and one entry: 2027-01-04, 0.5 hours, "Review notice".
 */
export function previewImport(lines, workspaceOverrides) {
  return parseImport(lines.join('\n'), { ...workspace, ...workspaceOverrides });
}

export function listRecords(lines, workspaceOverrides) {
  return previewImport(lines, workspaceOverrides).rows.map(row => row.record);
}

/** Returns each row's error code, or else its status. */
export function listOutcomes(lines, workspaceOverrides) {
  return previewImport(lines, workspaceOverrides).rows.map(
    row => row.error?.code ?? row.status,
  );
}
