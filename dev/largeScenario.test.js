import meanBy from 'lodash-es/meanBy';
import uniqBy from 'lodash-es/uniqBy';
import { listEntries } from '../src/domain/records/recordSet';
import { hasErrors, validateEntry } from '../src/domain/records/validation';
import { createLargeRecordSet } from './largeScenario';

const OPTIONS = { entryCount: 5000, projectCount: 2000, today: '2025-06-18' };
const recordSet = createLargeRecordSet(OPTIONS);
const entries = listEntries(recordSet.entries);

test('returns the same records for the same options', () => {
  expect(createLargeRecordSet(OPTIONS)).toEqual(recordSet);
});

test('creates entryCount valid entries', () => {
  const validEntries = entries.filter(
    entry =>
      !hasErrors(validateEntry(entry)) && recordSet.projects[entry.projectId],
  );

  expect(validEntries).toHaveLength(OPTIONS.entryCount);
});

test('spreads 5,000 entries over the year that ends today', () => {
  const dates = entries.map(entry => entry.date).sort();

  expect([dates[0], dates.at(-1)]).toEqual(['2024-06-19', OPTIONS.today]);
});

test('writes narratives of about 120 characters', () => {
  expect(meanBy(entries, 'narrative.length')).toBeCloseTo(120, -1);
});

test.each([
  ['clients', 500],
  ['projects', 2000],
])('gives %s unique names', (collectionName, expectedCount) => {
  const records = Object.values(recordSet[collectionName]);

  expect(uniqBy(records, 'name')).toHaveLength(expectedCount);
});
