import {
  createRecord,
  createRecordLists,
  createRecordSet,
  editRecord,
  MS_PER_DAY,
  START_MS,
} from '../../../test/syncRecords';
import { listEntries } from '../records/recordSet';
import { mergeRecords } from './mergeRecords';
import { createExpiredMarkers } from './tombstones';

const entry = createRecord('entries');
const deletedEntry = editRecord(entry, { deleted: true }, 1);
const deletedProject = editRecord(
  createRecord('projects'),
  { deleted: true },
  1,
);

function createMarkersAfter(dayCount, recordLists) {
  return createExpiredMarkers(
    createRecordSet(recordLists),
    START_MS + dayCount * MS_PER_DAY,
  );
}

test('keeps a tombstone whole for 90 days', () => {
  expect(createMarkersAfter(90, { entries: [deletedEntry] }).entries).toEqual(
    [],
  );
});

test.each([
  ['entries', deletedEntry, { date: entry.date }],
  ['projects', deletedProject, { clientId: 'harbor' }],
])(
  'reduces an older tombstone in %s to a marker',
  (name, tombstone, fields) => {
    const { id, updatedAt } = tombstone;
    expect(createMarkersAfter(91, { [name]: [tombstone] })[name]).toEqual([
      { id, updatedAt, deleted: true, ...fields },
    ]);
  },
);

test('keeps the content of a deleted project that still has an entry', () => {
  const recordLists = { projects: [deletedProject], entries: [entry] };
  expect(createMarkersAfter(91, recordLists).projects).toEqual([]);
});

test.each([
  ['the live record', entry],
  ['the whole tombstone', deletedEntry],
])('a marker survives a merge with %s', (name, remoteEntry) => {
  const markers = createMarkersAfter(91, { entries: [deletedEntry] });
  const { entries } = mergeRecords(
    createRecordSet(markers),
    createRecordLists({ entries: [remoteEntry] }),
  );
  expect(listEntries(entries)).toEqual(markers.entries);
});
