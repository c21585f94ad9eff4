/** The editor's values are `{ word, expansion, defaultBillable, durationText }`. */
import pickBy from 'lodash-es/pickBy';
import { parseDurationText } from '../entries/durationText';
import { formatMinutesAsHours } from '../entries/hours';
import { validateTriggerWord } from '../records/validation';

/** Returns the values for editing or duplicating triggerWord, or empty values without one. */
export function createFormValues(triggerWord = {}) {
  const {
    word = '',
    expansion = '',
    defaultBillable = null,
    defaultDurationMin,
  } = triggerWord;
  const durationText = defaultDurationMin
    ? formatMinutesAsHours(defaultDurationMin)
    : '';
  return { word, expansion, defaultBillable, durationText };
}

/** Returns null for blank text or zero, and NaN, which validation rejects, for unreadable text. */
function readDefaultDuration(durationText) {
  if (durationText.trim() === '') {
    return null;
  }
  const durationMin = Math.round(parseDurationText(durationText) ?? NaN);
  return durationMin === 0 ? null : durationMin;
}

/** Returns the record fields that values describe. The word may be written with its `;`. */
export function readFormValues({
  word,
  expansion,
  defaultBillable,
  durationText,
}) {
  return {
    word: word.trim().replace(/^;/, ''),
    expansion: expansion.trim(),
    defaultBillable,
    defaultDurationMin: readDefaultDuration(durationText),
  };
}

/** id is that of the word being edited, if there is one. */
export function validateFormValues(values, { id, customTriggerWords }) {
  const { defaultDurationMin, ...errors } = validateTriggerWord(
    { id, ...readFormValues(values) },
    customTriggerWords,
  );
  return pickBy({ ...errors, durationText: defaultDurationMin });
}
