import last from 'lodash-es/last';
import maxBy from 'lodash-es/maxBy';
import sortBy from 'lodash-es/sortBy';
import uniqBy from 'lodash-es/uniqBy';
import { rewriteText } from '../rewriteText';
import { getCharacterRange } from '../tokens';
import { chooseProject } from './chooseProject';
import { listWithCorrected } from './corrections';
import { CERTAIN_DURATION_SCORE } from './durations';
import { isWeakName } from './nameCandidates';
import { listRuns, markMentions, markRemovedTokens } from './narrativeTokens';
import { readTriggerWord } from './spokenTriggers';
import { findUnknownName } from './unknownName';

/** A recognizer writes "semicolon tc" as "; TC". Inside a narrative, that is only punctuation. */
function findOpeningTrigger(tokens, isRemoved, triggerWordsByKey) {
  const start = isRemoved.indexOf(false);
  const semicolonOffset = tokens[start]?.gap.lastIndexOf(';') ?? -1;
  const match =
    semicolonOffset >= 0 &&
    !tokens[start].triggerWord &&
    readTriggerWord(tokens, start, triggerWordsByKey);
  return match
    ? [
        {
          start:
            tokens[start].start - tokens[start].gap.length + semicolonOffset,
          end: tokens[match.end - 1].end,
          triggerWord: match.triggerWord,
        },
      ]
    : [];
}

function createNarrative(transcript, sourceRange, edits) {
  const localEdits = sortBy(edits, 'start')
    .filter(
      ({ start, end }) => start >= sourceRange.start && end <= sourceRange.end,
    )
    .map(({ start, end, triggerWord }) => ({
      start: start - sourceRange.start,
      end: end - sourceRange.start,
      replacement: triggerWord?.expansion,
    }));
  return rewriteText(
    transcript.slice(sourceRange.start, sourceRange.end),
    localEdits,
  );
}

/** In "case administration, point three" the words that resemble a name are all the narrative there is. */
function isWholeNarrative(tokens, name, otherMentions) {
  return (
    isWeakName(name) &&
    !name.position.hasPreposition &&
    !name.position.isAnnounced &&
    !markRemovedTokens(tokens, [name, ...otherMentions]).includes(false)
  );
}

function listWarnings(tokens, rivalDurations, billableMentions) {
  return [
    ...(rivalDurations.length > 0 ? [{ code: 'conflictingDurations' }] : []),
    ...(uniqBy(billableMentions, 'billable').length > 1
      ? [{ code: 'conflictingBillable' }]
      : []),
    ...uniqBy(
      tokens.filter(token => token.unknownTriggerWord),
      'unknownTriggerWord',
    ).map(token => ({
      code: 'unknownTriggerWord',
      word: token.unknownTriggerWord,
    })),
  ];
}

/** Chooses among the fields of one entry and returns the input of createDraft; date is null when none was said. */
export function readSpokenEntry(
  { tokens, fields, sourceRange },
  { transcript, hesitationRanges, triggerWordsByKey },
) {
  const duration = maxBy(fields.durations, 'score');
  const rivalDurations = fields.durations.filter(
    other => other !== duration && other.score >= duration.score - 1,
  );
  const date =
    fields.dates.find(({ certainty }) => certainty === 'certain') ??
    fields.dates[0];
  const otherMentions = [duration, date, ...fields.statuses]
    .filter(Boolean)
    .flatMap(listWithCorrected);
  const { projectMatch, usedNames, isUncertain, unknownName } = chooseProject(
    fields.names.filter(name => !isWholeNarrative(tokens, name, otherMentions)),
    names =>
      findUnknownName(
        tokens,
        markMentions(tokens, [
          ...otherMentions.filter(mention => mention.certainty !== 'uncertain'),
          ...names.filter(name => name.isNamed),
        ]),
      ),
  );
  const removedNames = usedNames
    .filter(name => name.isNamed)
    .flatMap(listWithCorrected);
  const isRemoved = markRemovedTokens(tokens, [
    ...otherMentions,
    ...removedNames,
  ]);
  const triggerSpans = [
    ...findOpeningTrigger(tokens, isRemoved, triggerWordsByKey),
    ...tokens.filter(token => token.triggerWord),
  ];
  const billableMentions = [duration, ...fields.statuses].filter(
    mention => mention?.billable !== undefined,
  );
  const toCharacterRange = range => getCharacterRange(tokens, range);
  const unknownRange = unknownName && toCharacterRange(unknownName);

  return {
    narrative: createNarrative(transcript, sourceRange, [
      ...listRuns(isRemoved, true).map(toCharacterRange),
      ...hesitationRanges,
      ...triggerSpans,
    ]),
    date: date?.date ?? null,
    isDateLeading:
      date !== undefined && !isRemoved.slice(0, date.start).includes(false),
    sourceRange,
    projectMatch: {
      ...projectMatch,
      unmatchedName: unknownRange
        ? transcript.slice(unknownRange.start, unknownRange.end)
        : null,
    },
    minutes: duration?.minutes,
    explicitBillable: last(billableMentions)?.billable,
    startsTimer: fields.statuses.some(status => status.type === 'timer'),
    triggerSpans,
    spans: [
      ...[duration, date, ...fields.statuses, ...usedNames]
        .filter(Boolean)
        .map(mention => ({ type: mention.type, ...toCharacterRange(mention) })),
      ...triggerSpans.map(span => ({ ...span, type: 'trigger' })),
    ],
    uncertainFields: [
      isUncertain && 'project',
      (duration?.score < CERTAIN_DURATION_SCORE ||
        duration?.isEstimate ||
        rivalDurations.length > 0) &&
        'duration',
      date?.certainty === 'uncertain' && 'date',
    ].filter(Boolean),
    warnings: listWarnings(tokens, rivalDurations, billableMentions),
  };
}
