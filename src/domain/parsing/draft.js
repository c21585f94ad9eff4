import sortBy from 'lodash-es/sortBy';
import { resolveBillable } from '../entries/billable';
import { roundUpDuration } from '../entries/hours';
import { LIMITS } from '../records/validation';
import { getTriggerDefaults } from '../triggerWords/triggerDefaults';
import { rewriteText } from './rewriteText';

const MAX_CANDIDATE_COUNT = 5;

/** The outcome of matching names when there is no project to offer. */
export const NO_PROJECT = {
  project: null,
  clientId: null,
  candidates: [],
  unmatchedName: null,
};

function createNarrative(input, sourceRange, edits) {
  const localEdits = sortBy(edits, 'start').map(
    ({ start, end, triggerWord }) => ({
      start: start - sourceRange.start,
      end: end - sourceRange.start,
      replacement: triggerWord?.expansion,
    }),
  );
  return rewriteText(
    input.slice(sourceRange.start, sourceRange.end),
    localEdits,
  );
}

/**
 * Builds a draft from what a parser read in input. An edit `{ start, end,
 * triggerWord? }` expands its trigger word or else leaves the narrative, and
 * nameEdits also remove the unmatched name. minutes is unrounded, and
 * triggerSpans are the trigger words in use, each `{ start, triggerWord }`.
 * docs/voice-and-shorthand.md lists the fields of a draft.
 */
export function createDraft(
  input,
  {
    edits = [],
    nameEdits = [],
    date,
    sourceRange,
    projectMatch = NO_PROJECT,
    minutes = null,
    explicitBillable = null,
    startsTimer = false,
    triggerSpans = [],
    spans = [],
    uncertainFields = [],
    warnings = [],
  },
  settings,
) {
  const { project, clientId, candidates, unmatchedName } = projectMatch;
  const { triggerBillable, defaultDurationMin } =
    getTriggerDefaults(triggerSpans);
  // A timer is rounded when it stops, and a default duration is no time already worked.
  const statedMinutes = startsTimer ? minutes : (minutes ?? defaultDurationMin);
  const durationMin =
    statedMinutes === null
      ? null
      : roundUpDuration(statedMinutes, startsTimer ? 1 : settings.roundingMin);
  return {
    projectId: project?.id ?? null,
    clientId: project?.clientId ?? clientId,
    durationMin,
    narrative: createNarrative(input, sourceRange, edits),
    narrativeWithoutName:
      unmatchedName &&
      createNarrative(input, sourceRange, [...edits, ...nameEdits]),
    billable: resolveBillable({
      explicitBillable,
      triggerBillable,
      project,
      settings,
    }),
    date,
    startsTimer,
    isBillableExplicit: explicitBillable !== null,
    explicitBillable,
    triggerBillable,
    sourceRange,
    spans: sortBy(spans, 'start').map(({ type, start, end }) => ({
      type,
      start,
      end,
    })),
    candidateProjectIds: candidates
      .slice(0, MAX_CANDIDATE_COUNT)
      .map(candidate => candidate.id),
    unmatchedName,
    uncertainFields,
    warnings:
      durationMin > LIMITS.durationMin
        ? [...warnings, { code: 'durationTooLong' }]
        : warnings,
  };
}
