import { createTestServices } from '../../../test/createTestServices';
import { launchStore } from '../../../test/launchStore';
import { readSharedRows, REPORT_RECORDS } from '../../../test/reportPractice';
import { NO_CRITERIA } from '../../domain/reports/reportFilter';
import { saveRecords } from '../records/saveRecords';
import { exportReport } from './exportReport';

const WINTER = {
  startDate: '2026-11-01',
  endDate: '2027-02-28',
  ...NO_CRITERIA,
};

let files;
let store;
beforeEach(async () => {
  jest.useFakeTimers();
  ({ files } = createTestServices());
  store = await launchStore({ files });
  store.dispatch(saveRecords(REPORT_RECORDS));
});

test('writes several months under one header, oldest first', async () => {
  await store.dispatch(exportReport({ ...WINTER, clientId: 'harbor' }));
  expect(readSharedRows(files).map(row => row.date)).toEqual([
    '2026-12-31',
    '2027-01-11',
    '2027-01-12',
  ]);
});

test('writes the header when the first month has no match', async () => {
  await store.dispatch(exportReport({ ...WINTER, billable: false }));
  expect(readSharedRows(files)).toMatchObject([{ project: 'Dock Permit' }]);
});

test('removes earlier files before it shares', async () => {
  await store.dispatch(exportReport(WINTER));
  expect(files.clearSharedFiles.mock.invocationCallOrder.at(-1)).toBe(
    files.shareFile.mock.invocationCallOrder[0] - 1,
  );
});

test('shares even when earlier files cannot be removed', async () => {
  files.clearSharedFiles.mockRejectedValue(new Error('unlink failed'));
  await store.dispatch(exportReport(WINTER));
  expect(files.shareFile).toHaveBeenCalledTimes(1);
});
