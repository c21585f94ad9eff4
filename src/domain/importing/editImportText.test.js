import { previewImport } from '../../../test/previewImport';
import { getErrorText, replaceRowText } from './editImportText';

const LINES = [
  'Date,Project,Hours,Notes',
  '2027-01-05,Lease Dispute,1,Call',
  '2027-02-30,Lease Dispute,1,"One\r\ntwo"',
  '2027-01-06,Lease Dispute,?,Draft',
];

test('getErrorText keeps the rows with errors below their header', () => {
  expect(getErrorText(previewImport(LINES).rows)).toBe(
    [LINES[0], '2027-02-30,Lease Dispute,1,"One\ntwo"', LINES[3]].join('\n'),
  );
});

test('replaceRowText replaces every line of a row', () => {
  const row = previewImport(LINES).rows[1];
  expect(replaceRowText(LINES.join('\r\n'), row, 'fixed')).toBe(
    [LINES[0], LINES[1], 'fixed', LINES[3]].join('\n'),
  );
});
