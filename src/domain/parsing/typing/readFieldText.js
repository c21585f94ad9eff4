/** Reads the entry field, whose text can be shorthand, a plain sentence, both, or several pasted lines. */
import mapValues from 'lodash-es/mapValues';
import { findFields } from '../dictation/findFields';
import { readDictation } from '../dictation/readDictation';
import { readSpokenEntry } from '../dictation/readSpokenEntry';
import { createTriggerToken } from '../dictation/spokenTriggers';
import { tokenize } from '../tokens';
import { readTypedEntry } from './readTypedEntry';

function moveRange(range, offset) {
  return { ...range, start: range.start + offset, end: range.end + offset };
}

/** Returns the tokens of text without its tags, and with one token for each trigger word or expansion. */
function listUntaggedTokens(text, spans) {
  const spansByIndex = [];
  for (const span of spans) {
    for (let index = span.start; index < span.end; index += 1) {
      spansByIndex[index] = span;
    }
  }
  return tokenize(text).flatMap((token, index, tokens) => {
    const span = spansByIndex[token.start];
    const previousSpan = spansByIndex[tokens[index - 1]?.start];
    if (!span) {
      return [{ ...token, followsSpan: previousSpan !== undefined }];
    }
    return span.type === 'trigger' && span !== previousSpan
      ? [createTriggerToken(token, span)]
      : [];
  });
}

/** Reads the words outside the tags of typed as a dictation, for the fields that no tag states. */
function readUntaggedFields(text, typed, context) {
  const tokens = listUntaggedTokens(text, typed.spans);
  const { names, durations, dates, statuses } = findFields(tokens, context);
  const hasDuration = typed.minutes !== undefined || typed.startsTimer;
  const isUninterrupted = ({ start, end }) =>
    !tokens.slice(start + 1, end).some(token => token.followsSpan);
  const fields = mapValues(
    {
      names: typed.projectMatch ? [] : names,
      durations: hasDuration ? [] : durations,
      dates,
      statuses: typed.explicitBillable === undefined ? statuses : [],
    },
    mentions => mentions.filter(isUninterrupted),
  );
  return readSpokenEntry(
    { tokens, fields, sourceRange: typed.sourceRange },
    { transcript: text, hesitationRanges: [], triggerWordsByKey: new Map() },
  );
}

function completeEntry(text, typed, context) {
  const spoken = readUntaggedFields(text, typed, context);
  const { projectMatch, nameEdits } = typed.projectMatch ? typed : spoken;
  return {
    ...typed,
    projectMatch,
    nameEdits,
    edits: [...typed.edits, ...spoken.edits.filter(edit => !edit.triggerWord)],
    date: spoken.date ?? typed.date,
    minutes: typed.minutes ?? spoken.minutes,
    explicitBillable: typed.explicitBillable ?? spoken.explicitBillable,
    startsTimer: typed.startsTimer || spoken.startsTimer,
    spans: [
      ...typed.spans,
      ...spoken.spans.filter(span => span.type !== 'trigger'),
    ],
    uncertainFields: [...typed.uncertainFields, ...spoken.uncertainFields],
    warnings: [...typed.warnings, ...spoken.warnings],
  };
}

/** Reads one line as an entry whose ranges are offsets in the whole text, or returns null when it has no tag. */
function readTaggedLine({ 0: line, index: offset }, context) {
  const expandedSpans = context.expandedSpans
    .map(span => moveRange(span, -offset))
    .filter(({ start, end }) => start >= 0 && end <= line.length);
  const typed = readTypedEntry(line, { ...context, expandedSpans });
  if (!typed.projectMatch && typed.minutes === undefined) {
    return null;
  }
  const entry = completeEntry(line, typed, context);
  const move = range => moveRange(range, offset);
  return {
    ...entry,
    sourceRange: move(entry.sourceRange),
    edits: entry.edits.map(move),
    nameEdits: entry.nameEdits.map(move),
    spans: entry.spans.map(move),
  };
}

/** Reads the entries of text, each as the input of createDraft. There is at least one. */
export function readFieldText(text, context) {
  const typed = readTypedEntry(text, context);
  if (typed.spans.length === 0 && typed.warnings.length === 0) {
    return readDictation(text, context);
  }
  const lines = Array.from(text.matchAll(/\S.*/g));
  const lineEntries =
    lines.length > 1 ? lines.map(line => readTaggedLine(line, context)) : [];
  // "@Lease Dispute" on one line and "#1h" on the next are one entry.
  const hasEntryPerLine =
    lineEntries.every(Boolean) &&
    (lineEntries.filter(entry => entry.minutes !== undefined).length > 1 ||
      lineEntries.filter(entry => entry.projectMatch.project).length > 1);
  return hasEntryPerLine ? lineEntries : [completeEntry(text, typed, context)];
}
