import { findTriggerWords } from '../triggerWords/findTriggerWords';
import { getTriggerDefaults } from '../triggerWords/triggerDefaults';
import { insertExpansion } from '../triggerWords/inlineExpansion';
import { roundUpDuration } from './hours';

const WORD_WITHOUT_DEFAULTS = {
  defaultBillable: null,
  defaultDurationMin: null,
};
const TASK_SEPARATOR = '; ';

/** Marks each `;word` of an already expanded narrative as expanded, so that expansion is never recursive. */
export function protectTriggerWords(narrative) {
  return findTriggerWords(narrative, [], new Map()).map(({ start, end }) => ({
    start,
    end,
    triggerWord: WORD_WITHOUT_DEFAULTS,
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
  const changes = {
    narrative: text,
    expandedSpans,
    triggerBillable: triggerBillable ?? draft.initial.triggerBillable,
  };
  const usesDefaultDuration =
    draft.durationMin === null &&
    defaultDurationMin !== null &&
    !draft.startsTimer;
  return usesDefaultDuration
    ? {
        ...changes,
        durationMin: roundUpDuration(defaultDurationMin, roundingMin),
      }
    : changes;
}

/**
 * Inserts a template and a space. The first template opens the narrative, as in
 * "Prepare for …"; a later one adds a task at its end.
 * @returns {{ text, expandedSpans }}
 */
export function insertTemplate({ narrative, expandedSpans }, triggerWord) {
  const isFirst = expandedSpans.length === 0;
  const textBefore = isFirst ? '' : narrative.trimEnd() + TASK_SEPARATOR;
  const textAfter = isFirst ? narrative : '';
  const index = textBefore.length;
  return insertExpansion(
    { text: `${textBefore} ${textAfter}`, expandedSpans },
    { start: index, end: index, triggerWord },
  );
}
