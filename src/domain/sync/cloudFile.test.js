import sortBy from 'lodash-es/sortBy';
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
let json;

beforeAll(async () => {
  json = await serializeCloudFile(recordSet, 'dataset');
});

async function getStatus(text, localSet = recordSet) {
  return (await parseCloudFile(text, localSet)).status;
}

async function readEntries(text, localSet) {
  const { recordLists } = await parseCloudFile(text, localSet);
  return sortBy(recordLists.entries, 'date');
}

function getStatusAfter(changeContent) {
  const content = JSON.parse(json);
  changeContent(content);
  return getStatus(JSON.stringify(content), EMPTY_RECORD_SET);
}

test('reads back the records that it wrote', async () => {
  const { recordLists } = await parseCloudFile(json, EMPTY_RECORD_SET);
  expect(mergeRecords(EMPTY_RECORD_SET, recordLists)).toEqual(recordSet);
});

test('writes the same text whatever the order in which records were added', async () => {
  const sameMonth = ['a', 'b'].map(id => createRecord('entries', { id }));
  const serialize = list =>
    serializeCloudFile(createRecordSet({ entries: list }), 'dataset');
  const allEntries = [...entries, ...sameMonth];
  expect(await serialize(allEntries)).toBe(
    await serialize([...allEntries].reverse()),
  );
});

test('skips a month that the device already has, and reads one that differs', async () => {
  const localSet = createRecordSet({ entries: [entries[1]] });
  expect(await readEntries(json, localSet)).toEqual([
    entries[0],
    entries[2],
    entries[3],
  ]);
});

test('reads a file with another layout', async () => {
  const indentedJson = JSON.stringify(JSON.parse(json), null, 2);
  expect(await readEntries(indentedJson, recordSet)).toEqual(entries);
});

test('rejects every truncation, even of months that the device has', async () => {
  const statuses = await Promise.all(
    Array.from(json, (character, length) => getStatus(json.slice(0, length))),
  );
  expect(new Set(statuses)).toEqual(new Set(['invalid']));
});

test('rejects a month line that is not JSON', async () => {
  const damagedJson = json.replace('"date":"2026-11-05"', '"date":');
  expect(await getStatus(damagedJson)).toBe('invalid');
});

test.each(['null', '[]', '42', '{}', '<html></html>'])(
  'rejects %s',
  async text => {
    expect(await getStatus(text)).toBe('invalid');
  },
);

test('reports a newer version without judging its content', async () => {
  expect(await getStatus('{"version":2}')).toBe('newerVersion');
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
])('rejects %s whose %s is %j', async (collectionName, field, value) => {
  expect(
    await getStatusAfter(
      content => (content[collectionName][0][field] = value),
    ),
  ).toBe('invalid');
});

test.each([
  ['a missing datasetId', content => delete content.datasetId],
  ['a missing collection', content => delete content.triggerWords],
  ['a null record', content => content.entries.push(null)],
  ['a repeated id', content => content.entries.push(content.entries[0])],
])('rejects %s', async (name, changeContent) => {
  expect(await getStatusAfter(changeContent)).toBe('invalid');
});
