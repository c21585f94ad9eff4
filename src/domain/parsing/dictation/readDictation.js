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

/** Returns `{ tokens, fields, followsOn }` per entry; followsOn is true when no "next entry" precedes it. */
function listEntries(tokens, context) {
  return splitTokens(tokens, findStatedSeparators(tokens)).flatMap(
    partTokens => {
      const fields = findFields(partTokens, context);
      const separators = findImpliedSeparators(partTokens, fields);
      return separators.length === 0
        ? [{ tokens: partTokens, fields }]
        : splitTokens(partTokens, separators).map((entryTokens, index) => ({
            tokens: entryTokens,
            fields: findFields(entryTokens, context),
            followsOn: index > 0,
          }));
    },
  );
}

/** Returns the characters of tokens, with the brackets, quotes and signs that touch them. */
function getSourceRange(transcript, tokens, allTokens) {
  const [firstToken] = tokens;
  const lastToken = tokens[tokens.length - 1];
  const opening =
    firstToken === allTokens[0]
      ? firstToken.gap
      : /[("“'‘[$£€§]*$/.exec(firstToken.gap.slice(-4))[0];
  const isLast = lastToken === allTokens[allTokens.length - 1];
  const closing = transcript.slice(
    lastToken.end,
    isLast ? undefined : lastToken.end + 4,
  );
  return {
    start: firstToken.start - opening.length,
    end:
      lastToken.end +
      (isLast ? closing : /^[)"”'’\]%.!?]*/.exec(closing)[0]).length,
  };
}

/** "…, then another 20 minutes drafting the reply" continues the previous entry's project. */
function inheritProject(entry, previousEntry) {
  const { candidates, clientId, unmatchedName } = entry.projectMatch;
  const namesNothing =
    candidates.length === 0 && !clientId && !unmatchedName && !entry.hasName;
  return namesNothing && previousEntry.projectMatch.project
    ? {
        ...entry,
        projectMatch: { ...previousEntry.projectMatch, unmatchedName: null },
        uncertainFields: ['project', ...entry.uncertainFields],
      }
    : entry;
}

/** Reads the entries of a dictation, each as the input of createDraft. */
export function readDictation(transcript, context) {
  const { today, triggerWordsByKey } = context;
  const { tokens, hesitationRanges } = removeHesitations(
    mergeTriggerTokens(transcript, tokenize(transcript), triggerWordsByKey),
  );
  const entries = [];
  let leadingDate = today;
  for (const part of listEntries(tokens, context)) {
    const entry = readSpokenEntry(
      { ...part, sourceRange: getSourceRange(transcript, part.tokens, tokens) },
      { transcript, hesitationRanges, triggerWordsByKey },
    );
    leadingDate = entry.isDateLeading ? entry.date : leadingDate;
    entries.push({
      ...(part.followsOn
        ? inheritProject(
            { ...entry, hasName: part.fields.names.some(name => name.isNamed) },
            entries[entries.length - 1],
          )
        : entry),
      date: entry.date ?? leadingDate,
    });
  }
  return entries.length > 0
    ? entries
    : [
        {
          narrative: '',
          date: today,
          sourceRange: { start: 0, end: transcript.length },
        },
      ];
}
