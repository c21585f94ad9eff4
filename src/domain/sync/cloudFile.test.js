import { createRecord, createRecordSet } from '../../../test/syncRecords';
import { EMPTY_RECORD_SET } from '../records/recordSet';
import { parseCloudFile, serializeCloudFile } from './cloudFile';
import { mergeRecords } from './mergeRecords';

const entries = ['2026-10-05', '2026-11-05', '2026-12-05', '2027-01-05'].map(
  date => createRecord('entries', { id: date, date, narrative: 'a,\nb “c”' }),
);
const recordSet = createRecordSet({
  entries,
  triggerWords: [createRecord('triggerWords')],
});
const json = serializeCloudFile(recordSet, 'dataset');

function getStatusAfter(changeContent) {
  const content = JSON.parse(json);
  changeContent(content);
  return parseCloudFile(JSON.stringify(content), EMPTY_RECORD_SET).status;
}

test('reads back the records that it wrote', () => {
  const { recordLists } = parseCloudFile(json, EMPTY_RECORD_SET);
  expect(mergeRecords(EMPTY_RECORD_SET, recordLists)).toEqual(recordSet);
});

test('writes the same text whatever the order in which records were added', () => {
  const sameMonth = ['a', 'b'].map(id => createRecord('entries', { id }));
  const serialize = list =>
    serializeCloudFile(createRecordSet({ entries: list }), 'dataset');
  const allEntries = [...entries, ...sameMonth];
  expect(serialize(allEntries)).toBe(serialize([...allEntries].reverse()));
});

test('skips a month that the device already has, and reads one that differs', () => {
  const localSet = createRecordSet({ entries: [entries[1]] });
  expect(parseCloudFile(json, localSet).recordLists.entries).toEqual([
    entries[0],
    entries[2],
    entries[3],
  ]);
});

test('reads a file with another layout', () => {
  const indentedJson = JSON.stringify(JSON.parse(json), null, 2);
  expect(parseCloudFile(indentedJson, recordSet).recordLists.entries).toEqual(
    entries,
  );
});

test('rejects every truncation, even of months that the device has', () => {
  const statuses = Array.from(
    json,
    (character, length) =>
      parseCloudFile(json.slice(0, length), recordSet).status,
  );
  expect(new Set(statuses)).toEqual(new Set(['invalid']));
});

test.each(['null', '[]', '42', '{}', '<html></html>'])('rejects %s', text => {
  expect(parseCloudFile(text, recordSet).status).toBe('invalid');
});

test('reports a newer version without judging its content', () => {
  expect(parseCloudFile('{"version":2}', recordSet).status).toBe(
    'newerVersion',
  );
});

test.each([
  ['entries', 'id', '__proto__'],
  ['entries', 'date', '2027-02-30'],
  ['entries', 'durationMin', 1441],
  ['entries', 'durationMin', '30'],
  ['entries', 'narrative', null],
  ['entries', 'updatedAt', '2027-01-13'],
  ['entries', 'projectId', 'unknown'],
  ['entries', 'state', 'running'],
  ['projects', 'clientId', 'unknown'],
  ['projects', 'aliases', undefined],
  ['projects', 'deadlines', [{ id: 'deadline' }]],
  ['clients', 'name', ''],
  ['triggerWords', 'word', 7],
])('rejects %s whose %s is %j', (collectionName, field, value) => {
  expect(
    getStatusAfter(content => (content[collectionName][0][field] = value)),
  ).toBe('invalid');
});

test.each([
  ['a missing datasetId', content => delete content.datasetId],
  ['a missing collection', content => delete content.triggerWords],
  ['a null record', content => content.entries.push(null)],
  ['a repeated id', content => content.entries.push(content.entries[0])],
])('rejects %s', (name, changeContent) => {
  expect(getStatusAfter(changeContent)).toBe('invalid');
});
