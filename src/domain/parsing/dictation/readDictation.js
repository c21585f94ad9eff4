import last from 'lodash-es/last';
import { tokenize } from '../tokens';
import { findFields } from './findFields';
import { removeHesitations } from './hesitations';
import { readSpokenEntry } from './readSpokenEntry';
import {
  findImpliedSeparators,
  findStatedSeparators,
  splitTokens,
} from './splitEntries';
import { mergeTriggerTokens } from './spokenTriggers';

// How many brackets, quotes and signs can touch the first or last word of an entry.
const MAX_SIGN_COUNT = 4;

/** Returns `{ tokens, fields, isContinuation }` per entry; a continuation follows another without "next entry". */
function listEntryParts(tokens, context) {
  return splitTokens(tokens, findStatedSeparators(tokens)).flatMap(
    partTokens => {
      const fields = findFields(partTokens, context);
      const separators = findImpliedSeparators(partTokens, fields);
      return separators.length === 0
        ? [{ tokens: partTokens, fields, isContinuation: false }]
        : splitTokens(partTokens, separators).map((entryTokens, index) => ({
            tokens: entryTokens,
            fields: findFields(entryTokens, context),
            isContinuation: index > 0,
          }));
    },
  );
}

/** Returns the characters of tokens, with the signs that touch them and any text before the first token or after the last. */
function getSourceRange(transcript, tokens, allTokens) {
  const { start, gap } = tokens[0];
  const { end } = last(tokens);
  const [opening] = /(?:;\s?)?[("“'‘[$£€§]*$/.exec(gap.slice(-MAX_SIGN_COUNT));
  const [closing] = /^[)"”'’\]%.!?]*/.exec(
    transcript.slice(end, end + MAX_SIGN_COUNT),
  );
  return {
    start: tokens[0] === allTokens[0] ? 0 : start - opening.length,
    end:
      last(tokens) === last(allTokens)
        ? transcript.length
        : end + closing.length,
  };
}

/** "…, then another 20 minutes drafting the reply" continues the previous entry's project. */
function inheritProject(entry, part, previousEntry) {
  const isUnnamed =
    !entry.projectMatch.unmatchedName &&
    !entry.projectMatch.project &&
    !part.fields.names.some(name => name.isNamed);
  return part.isContinuation && isUnnamed && previousEntry.projectMatch.project
    ? {
        ...entry,
        projectMatch: { ...previousEntry.projectMatch, unmatchedName: null },
        uncertainFields: ['project', ...entry.uncertainFields],
      }
    : entry;
}

/** Reads the entries of a dictation, each as the input of createDraft. There is at least one. */
export function readDictation(transcript, context) {
  const { today, triggerWordsByKey } = context;
  const { tokens, hesitationRanges } = removeHesitations(
    mergeTriggerTokens(transcript, tokenize(transcript), triggerWordsByKey),
  );
  const entries = [];
  let leadingDate = today;
  for (const part of listEntryParts(tokens, context)) {
    const entry = readSpokenEntry(
      { ...part, sourceRange: getSourceRange(transcript, part.tokens, tokens) },
      { transcript, hesitationRanges, triggerWordsByKey },
    );
    leadingDate = entry.isDateLeading ? entry.date : leadingDate;
    entries.push({
      ...inheritProject(entry, part, last(entries)),
      date: entry.date ?? leadingDate,
    });
  }
  const sourceRange = { start: 0, end: transcript.length };
  return entries.length > 0
    ? entries
    : [{ edits: [sourceRange], date: today, sourceRange }];
}
