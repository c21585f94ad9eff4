import { findTriggerWords } from '../triggerWords/findTriggerWords';
import { insertExpansion } from '../triggerWords/inlineExpansion';
import { getTriggerDefaults } from '../triggerWords/triggerDefaults';
import { roundUpDuration } from './hours';

/** Returns spans that keep each `;word` of an already expanded narrative from expanding. */
export function protectTriggerWords(narrative) {
  return findTriggerWords(narrative, [], new Map()).map(({ start, end }) => ({
    start,
    end,
    triggerWord: {},
  }));
}

/** Returns the draft fields that change when its narrative becomes text, with the defaults of its trigger words. */
export function getNarrativeChanges(
  draft,
  { text, expandedSpans },
  roundingMin,
) {
  const { triggerBillable, defaultDurationMin } =
    getTriggerDefaults(expandedSpans);
  const usesDefaultDuration =
    draft.durationMin === null &&
    defaultDurationMin !== null &&
    !draft.startsTimer;
  return {
    narrative: text,
    expandedSpans,
    triggerBillable: triggerBillable ?? draft.initial.triggerBillable,
    durationMin: usesDefaultDuration
      ? roundUpDuration(defaultDurationMin, roundingMin)
      : draft.durationMin,
  };
}

/** Inserts a template. The first one opens the narrative, as in "Prepare for …"; a later one adds a task. */
export function insertTemplate({ narrative, expandedSpans }, triggerWord) {
  if (expandedSpans.length === 0) {
    return insertExpansion(
      { text: ` ${narrative}`, expandedSpans },
      { start: 0, end: 0, triggerWord },
    );
  }
  const text = `${narrative.trimEnd()};  `;
  const index = text.length - 1;
  return insertExpansion(
    { text, expandedSpans },
    { start: index, end: index, triggerWord },
  );
}
