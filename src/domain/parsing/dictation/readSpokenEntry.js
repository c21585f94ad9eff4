import last from 'lodash-es/last';
import maxBy from 'lodash-es/maxBy';
import sortedIndexBy from 'lodash-es/sortedIndexBy';
import uniq from 'lodash-es/uniq';
import { getCharacterRange } from '../tokens';
import { listWithCorrected } from './corrections';
import { CERTAIN_DURATION_SCORE } from './durations/scoreDuration';
import { markNarrativeTokens } from './narrativeTokens';
import { chooseProject } from './projects/chooseProject';
import { createUnknownMention } from './projects/findNames';
import { findOpeningTrigger } from './spokenTriggers';
import { listRuns } from './tokenRanges';

const NEAR_TIE_SCORE = 1;

/** One of several itemized times is not the time of the whole entry. */
function dropItemized(durations) {
  const totals = durations.filter(duration => !duration.isItemized);
  return durations.length - totals.length > 1 ? totals : durations;
}

function chooseDuration(durations) {
  const duration = maxBy(durations, 'score');
  const hasRival = durations.some(
    other =>
      other !== duration && other.score >= duration.score - NEAR_TIE_SCORE,
  );
  const isUncertain =
    hasRival ||
    duration?.isEstimate ||
    duration?.score < CERTAIN_DURATION_SCORE;
  return { duration, hasRival, isUncertain };
}

/** Returns the sorted ranges that start inside outerRange. */
function sliceRanges(ranges, outerRange) {
  return ranges.slice(
    sortedIndexBy(ranges, outerRange, 'start'),
    sortedIndexBy(ranges, { start: outerRange.end }, 'start'),
  );
}

function listWarnings(tokens, hasRivalDuration, billableValues) {
  const unknownWords = uniq(tokens.map(token => token.unknownTriggerWord));
  return [
    hasRivalDuration && { code: 'conflictingDurations' },
    uniq(billableValues).length > 1 && { code: 'conflictingBillable' },
    ...unknownWords.map(word => word && { code: 'unknownTriggerWord', word }),
  ].filter(Boolean);
}

/**
 * Chooses among the fields of one entry.
 * @returns The input of createDraft, with a null date when none was said, and isDateLeading.
 */
export function readSpokenEntry(
  { tokens, fields, sourceRange },
  { transcript, hesitationRanges, triggerWordsByKey },
) {
  const toCharacterRange = range => getCharacterRange(tokens, range);
  const durationChoice = chooseDuration(dropItemized(fields.durations));
  const { duration } = durationChoice;
  const date =
    fields.dates.find(({ isCertain }) => isCertain) ?? fields.dates[0];
  const otherMentions = [duration, date, ...fields.statuses].filter(Boolean);
  const projectChoice = chooseProject(
    tokens,
    fields.names,
    otherMentions.flatMap(listWithCorrected),
  );
  const { usedNames, unmatchedRange } = projectChoice;

  const removedMentions = [
    ...otherMentions,
    ...usedNames.filter(name => name.isNamed),
  ].flatMap(listWithCorrected);
  const isNarrative = markNarrativeTokens(tokens, removedMentions);
  const listRemovals = marks => listRuns(marks, false).map(toCharacterRange);
  const triggerSpans = [
    findOpeningTrigger(tokens, isNarrative.indexOf(true), triggerWordsByKey),
    ...tokens,
  ].filter(span => span?.triggerWord);
  const billableValues = otherMentions
    .map(mention => mention.billable)
    .filter(billable => billable !== undefined);
  const unmatchedCharacters =
    unmatchedRange && toCharacterRange(unmatchedRange);

  return {
    edits: [
      ...listRemovals(isNarrative),
      ...sliceRanges(hesitationRanges, sourceRange),
      ...triggerSpans,
    ],
    // A misheard name is one of usedNames, so it is already removed or else narrative.
    nameEdits:
      unmatchedRange && !usedNames.includes(unmatchedRange)
        ? listRemovals(
            markNarrativeTokens(tokens, [
              ...removedMentions,
              createUnknownMention(tokens, unmatchedRange),
            ]),
          )
        : [],
    date: date?.date ?? null,
    isDateLeading:
      date !== undefined && !isNarrative.slice(0, date.start).includes(true),
    sourceRange,
    projectMatch: {
      ...projectChoice.projectMatch,
      unmatchedName: unmatchedCharacters
        ? transcript.slice(unmatchedCharacters.start, unmatchedCharacters.end)
        : null,
    },
    minutes: duration?.minutes,
    explicitBillable: last(billableValues),
    startsTimer: fields.statuses.some(status => status.type === 'timer'),
    triggerSpans,
    spans: [
      ...[...otherMentions, ...usedNames].map(mention => ({
        type: mention.type,
        ...toCharacterRange(mention),
      })),
      ...triggerSpans.map(span => ({ ...span, type: 'trigger' })),
    ],
    uncertainFields: [
      projectChoice.isUncertain && 'project',
      durationChoice.isUncertain && 'duration',
      date && !date.isCertain && 'date',
    ].filter(Boolean),
    warnings: listWarnings(tokens, durationChoice.hasRival, billableValues),
  };
}
