import { splitSearchTerms } from '../text/normalizeText';
import {
  createEntrySearch,
  createSearchIndex,
  findMatchSpans,
} from './searchEntries';

const SEARCH_TEXT_BY_ID = {
  lease: 'lease dispute\nharbor co\n26-114',
  estate: 'estate\nreyes family',
};
const INDEX = createSearchIndex([
  { id: 'call', projectId: 'lease', narrative: 'Call Peña re § 4(b)' },
  { id: 'draft', projectId: 'estate', narrative: 'Draft landlord’s lease' },
  { id: 'orphan', projectId: 'missing', narrative: 'Draft notice' },
]);

test.each([
  ['PENA', ['call']],
  ['peña', ['call']],
  ["landlord's", ['draft']],
  ['4(b)', ['call']],
  ['26-114', ['call']],
  ['lease', ['call', 'draft']],
  ['draft', ['draft', 'orphan']],
  ['draft reyes', ['draft']],
  ['draft harbor', []],
  ['.*', []],
])('the query %s finds %j', (query, expectedIds) => {
  const search = createEntrySearch(splitSearchTerms(query), SEARCH_TEXT_BY_ID);
  expect(search(INDEX).map(entry => entry.id)).toEqual(expectedIds);
});

test.each([
  ['Draft and redraft', 'draft', ['Draft', 'draft']],
  ['Call Peña today', 'today pena', ['Peña', 'today']],
  ['Cafe\u0301 lease', 'cafe lease', ['Cafe\u0301', 'lease']],
  ['📎 sublease', 'suble lease', ['sublease']],
  ['Review', 'harbor', []],
])('in %s the query %s marks %j', (text, query, expectedParts) => {
  const spans = findMatchSpans(text, splitSearchTerms(query));
  expect(spans.map(({ start, end }) => text.slice(start, end))).toEqual(
    expectedParts,
  );
});
