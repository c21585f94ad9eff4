import sortBy from 'lodash-es/sortBy';
import { parseDurationText } from '../entries/durationText';
import { foldText, getNameKey } from '../text/normalizeText';
import {
  indexTriggerWords,
  isPrefixPosition,
} from '../triggerWords/findTriggerWords';
import { insertExpansion, shiftSpans } from '../triggerWords/inlineExpansion';
import { suggestProjects } from './typing/suggestProjects';

const MAX_SUGGESTION_COUNT = 8;
const MAX_QUERY_LENGTH = 60;

// Only a project's name can contain spaces.
const QUERY_PATTERN = /([;#])([^\s;#@]*)$|(@)["“]?((?:[^\s@"“”][^@"“”\n]*)?)$/;

const TAGS = [
  ['#0.1h', 'duration'],
  ['#0.2h', 'duration'],
  ['#0.5h', 'duration'],
  ['#1h', 'duration'],
  ['#timer', 'timer'],
  ['#nb', 'nonBillable'],
  ['#b', 'billable'],
];

function findQuery(text, cursorIndex) {
  const minStart = Math.max(0, cursorIndex - MAX_QUERY_LENGTH);
  for (let start = cursorIndex - 1; start >= minStart; start -= 1) {
    if (';#@'.includes(text[start]) && isPrefixPosition(text, start)) {
      const match = QUERY_PATTERN.exec(text.slice(start, cursorIndex));
      const [restOfWord] = /^[^\s.,;:!?)\]]*/.exec(text.slice(cursorIndex));
      return match?.index === 0
        ? {
            prefix: text[start],
            query: foldText(match[2] ?? match[4]),
            start,
            end: cursorIndex + restOfWord.length,
          }
        : null;
    }
  }
  return null;
}

function suggestTriggerWords(query, { triggerWords }) {
  const matches = triggerWords.filter(({ word }) =>
    foldText(word).startsWith(query),
  );
  return sortBy(matches, ({ word }) => foldText(word) !== query).map(
    ({ word, expansion }) => ({
      type: 'trigger',
      label: `;${word}`,
      detail: expansion,
      insertText: `;${word}`,
    }),
  );
}

function suggestTags(query) {
  const typedDurations = ['h', 'm']
    .filter(unit => /\d$/.test(query) && (unit === 'h' || /^\d+$/.test(query)))
    .map(unit => (query.includes(':') ? query : query + unit))
    .filter(duration => parseDurationText(duration) !== null)
    .map(duration => [`#${duration}`, 'duration']);
  const tags = new Map([
    ...typedDurations,
    ...TAGS.filter(([tag]) => tag.startsWith(`#${query}`)),
  ]);
  return Array.from(tags, ([tag, detail]) => ({
    type: 'tag',
    label: tag,
    detail,
    insertText: tag,
  }));
}

const SUGGESTERS = {
  ';': suggestTriggerWords,
  '#': suggestTags,
  '@': suggestProjects,
};

/**
 * Suggests completions of the `;`, `@` or `#` token at cursorIndex. projects are ordered most recent first.
 * @returns {{ type, label, detail, insertText, start, end }[]} insertText replaces text[start, end).
 */
export function getSuggestions({ text, cursorIndex, ...sources }) {
  const token = findQuery(text, Math.min(cursorIndex, text.length));
  if (!token) {
    return [];
  }
  const { prefix, query, start, end } = token;
  return SUGGESTERS[prefix](query, sources, MAX_SUGGESTION_COUNT)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(suggestion => ({ ...suggestion, start, end }));
}

/**
 * Inserts suggestion and a space after it; a trigger word is inserted expanded.
 * @returns {{ text, expandedSpans, cursorIndex }}
 */
export function applySuggestion({
  text,
  suggestion: { type, insertText, start, end },
  expandedSpans = [],
  triggerWords,
}) {
  const remainingText = text.slice(text[end] === ' ' ? end + 1 : end);
  const field = {
    text: `${text.slice(0, start)}${insertText} ${remainingText}`,
    expandedSpans: shiftSpans(expandedSpans, {
      start,
      end: text.length - remainingText.length,
      insertedLength: insertText.length + 1,
    }),
  };
  const triggerWord =
    type === 'trigger' &&
    indexTriggerWords(triggerWords).get(getNameKey(insertText.slice(1)));
  const nextField = triggerWord
    ? insertExpansion(field, {
        start,
        end: start + insertText.length,
        triggerWord,
      })
    : field;
  return {
    ...nextField,
    cursorIndex: nextField.text.length - remainingText.length,
  };
}
