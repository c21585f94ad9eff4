import noop from 'lodash-es/noop';
import { createExportCsv } from '../../domain/importing/exportCsv';
import { getExportFileName } from '../../domain/reports/reportFilter';
import { mapInSlices } from './mapInSlices';
import { selectLookups, selectMonthlyEntries } from './reportSelectors';

/**
 * Opens the share sheet with the CSV of filter, which must match an entry.
 * onProgress receives the finished fraction, and 1 before sharing. Rejects when
 * the file cannot be written or shared.
 */
export function exportReport(filter, onProgress) {
  return async (dispatch, getState, { files }) => {
    const state = getState();
    const lookups = selectLookups(state);
    const parts = await mapInSlices(
      selectMonthlyEntries(state, filter),
      (entries, index) =>
        createExportCsv(entries, lookups, { hasHeader: index === 0 }),
      { onProgress },
    );
    onProgress?.(1);
    // An earlier file that cannot be removed must not prevent this export.
    await files.clearSharedFiles().catch(noop);
    await files.shareFile({
      fileName: getExportFileName(filter, lookups),
      mimeType: 'text/csv',
      content: parts.join(''),
    });
  };
}
