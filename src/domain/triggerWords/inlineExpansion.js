/**
 * Expands trigger words in a text field. An expanded span is
 * `{ start, end, triggerWord }`: it keeps the word's default tags, and a `;word`
 * inside it never expands again.
 */
import sortBy from 'lodash-es/sortBy';
import { LIMITS } from '../records/validation';
import { findTriggerWords, indexTriggerWords } from './findTriggerWords';

// These characters can continue a trigger word, so they do not end one.
const JOINING_CHARACTERS = ['-', '_'];

/** Returns the edit that replaced previousText[start, end) with insertedLength characters. */
function findEdit(previousText, text) {
  const maxSharedLength = Math.min(previousText.length, text.length);
  let prefixLength = 0;
  while (
    prefixLength < maxSharedLength &&
    previousText[prefixLength] === text[prefixLength]
  ) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    suffixLength < maxSharedLength - prefixLength &&
    previousText[previousText.length - 1 - suffixLength] ===
      text[text.length - 1 - suffixLength]
  ) {
    suffixLength += 1;
  }
  const insertedLength = text.length - prefixLength - suffixLength;
  const end = previousText.length - suffixLength;

  // A space typed before a space looks the same as one typed after it; the first can end a trigger word.
  const repeatsPreviousCharacter =
    end === prefixLength &&
    insertedLength === 1 &&
    text[prefixLength] === ' ' &&
    text[prefixLength - 1] === ' ';
  return repeatsPreviousCharacter
    ? { start: prefixLength - 1, end: end - 1, insertedLength }
    : { start: prefixLength, end, insertedLength };
}

/** Moves spans to their positions after an edit, and drops those whose text it deleted. */
export function shiftSpans(spans, { start, end, insertedLength }) {
  const offset = insertedLength - (end - start);
  return spans
    .filter(span => span.start < start || span.end > end)
    .map(span => {
      if (span.end <= start) {
        return span;
      }
      return {
        ...span,
        start:
          span.start < start ? span.start : Math.max(span.start, end) + offset,
        end: span.end > end ? span.end + offset : start,
      };
    });
}

/** Replaces text[start, end) with the expansion of triggerWord and records its span. */
export function insertExpansion(
  { text, expandedSpans },
  { start, end, triggerWord },
) {
  const { expansion } = triggerWord;
  const edit = { start, end, insertedLength: expansion.length };
  const span = { start, end: start + expansion.length, triggerWord };
  return {
    text: text.slice(0, start) + expansion + text.slice(end),
    expandedSpans: sortBy([...shiftSpans(expandedSpans, edit), span], 'start'),
  };
}

function findKnownWords({ text, expandedSpans }, triggerWords) {
  if (text.length > LIMITS.typedInputLength) {
    return [];
  }
  return findTriggerWords(
    text,
    expandedSpans,
    indexTriggerWords(triggerWords),
  ).filter(match => match.triggerWord);
}

/**
 * Handles a text field's change from previousText to text: expands each trigger
 * word that the change ended with a space or punctuation.
 * @returns {{ text, expandedSpans, cursorIndex }} cursorIndex is null unless a word expanded.
 */
export function applyTextEdit({
  previousText,
  text,
  expandedSpans = [],
  triggerWords,
}) {
  const edit = findEdit(previousText, text);
  const editEnd = edit.start + edit.insertedLength;
  const field = { text, expandedSpans: shiftSpans(expandedSpans, edit) };
  const endedWords = findKnownWords(field, triggerWords).filter(
    ({ end }) =>
      end >= edit.start &&
      end < editEnd &&
      !JOINING_CHARACTERS.includes(text[end]),
  );
  const expandedField = endedWords.reduceRight(insertExpansion, field);
  const addedLength = expandedField.text.length - text.length;
  return {
    ...expandedField,
    cursorIndex: endedWords.length > 0 ? editEnd + addedLength : null,
  };
}
