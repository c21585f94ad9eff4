import { EMPTY_RECORD_SET, listEntries, upsertRecords } from './recordSet';

const JANUARY_ENTRY = { id: 'first', date: '2027-01-31' };
const MARCH_ENTRY = { id: 'second', date: '2027-03-01' };
const recordSet = upsertRecords(EMPTY_RECORD_SET, {
  entries: [JANUARY_ENTRY, MARCH_ENTRY],
});

test('moves an entry whose month changed', () => {
  const movedEntry = { ...JANUARY_ENTRY, date: '2027-02-01' };
  const { entries } = upsertRecords(recordSet, { entries: [movedEntry] });
  expect(listEntries(entries)).toEqual([MARCH_ENTRY, movedEntry]);
});

test('keeps the reference of an unchanged month', () => {
  const { entries } = upsertRecords(recordSet, {
    entries: [{ ...JANUARY_ENTRY, narrative: 'Call' }],
  });
  expect(entries['2027-03']).toBe(recordSet.entries['2027-03']);
});
