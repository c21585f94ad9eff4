import { LIMITS } from '../records/validation';
import { indexTriggerWords } from '../triggerWords/findTriggerWords';
import { readDictation } from './dictation/readDictation';
import { createDraft } from './draft';
import { getNameIndex } from './names/nameIndex';
import { readFieldText } from './typing/readFieldText';
import { readTypedEntry } from './typing/readTypedEntry';

function refuseLongInput(input, today) {
  return {
    date: today,
    sourceRange: { start: 0, end: input.length },
    warnings: [{ code: 'inputTooLong', maxLength: LIMITS.typedInputLength }],
  };
}

/**
 * Returns the parsers, each of which returns one or more drafts. Creating
 * them is cheap: the name index is built on the first parse, and again only
 * when clients or projects is a new array.
 */
export function createEntryParser({
  clients,
  projects,
  triggerWords,
  settings,
}) {
  const triggerWordsByKey = indexTriggerWords(triggerWords);

  function parse(readEntries, input, options) {
    const entries =
      input.length > LIMITS.typedInputLength
        ? [refuseLongInput(input, options.today)]
        : readEntries(input, {
            ...options,
            nameIndex: getNameIndex(clients, projects),
            triggerWordsByKey,
          });
    return entries.map(entry => createDraft(input, entry, settings));
  }

  return {
    parseTranscript: (transcript, { today }) =>
      parse(readDictation, transcript, { today }),
    parseTypedEntry: (text, { today, expandedSpans = [] }) =>
      parse((input, context) => [readTypedEntry(input, context)], text, {
        today,
        expandedSpans,
      }),
    parseFieldText: (text, { today, expandedSpans = [] }) =>
      parse(readFieldText, text, { today, expandedSpans }),
  };
}
