import last from 'lodash-es/last';
import uniqBy from 'lodash-es/uniqBy';
import {
  findTriggerWords,
  keepOutsideSpans,
} from '../../triggerWords/findTriggerWords';
import { findHashTags } from './hashTags';
import { findProjectTags } from './projectTags';

function listConflictWarnings(tags, code) {
  return uniqBy(tags, 'value').length > 1 ? [{ code }] : [];
}

/** The last known `@name` wins. An earlier one for another project stays in the narrative. */
function chooseProjectTags(projectTags) {
  const knownTags = projectTags.filter(tag => !tag.isUnknown);
  const projectTag = last(knownTags) ?? last(projectTags);
  return {
    projectTag,
    usedTags: knownTags.filter(
      tag => tag.projectMatch.project === projectTag.projectMatch.project,
    ),
  };
}

/** Reads the tags and trigger words of a typed entry, as the input of createDraft. */
export function readTypedEntry(
  text,
  { today, expandedSpans, nameIndex, triggerWordsByKey },
) {
  const projectTags = keepOutsideSpans(
    findProjectTags(text, nameIndex),
    expandedSpans,
  );
  const { projectTag, usedTags } = chooseProjectTags(projectTags);
  const reservedSpans = [...expandedSpans, ...usedTags];
  const hashTags = keepOutsideSpans(findHashTags(text), reservedSpans);
  const durationTags = hashTags.filter(tag => tag.type === 'duration');
  const billableTags = hashTags.filter(tag => tag.type === 'billable');
  const words = findTriggerWords(text, reservedSpans, triggerWordsByKey);
  const triggers = words
    .filter(word => word.triggerWord)
    .map(word => ({ ...word, type: 'trigger' }));
  const edits = [...usedTags, ...hashTags, ...triggers];
  const hasOtherProjectTag = projectTags.length > usedTags.length;

  return {
    edits,
    nameEdits: projectTag?.isUnknown ? [projectTag] : [],
    date: today,
    sourceRange: { start: 0, end: text.length },
    projectMatch: projectTag?.projectMatch,
    minutes: last(durationTags)?.value,
    explicitBillable: last(billableTags)?.value,
    startsTimer: hashTags.some(tag => tag.type === 'timer'),
    triggerSpans: [...expandedSpans, ...triggers],
    spans: [
      ...edits,
      ...expandedSpans.map(span => ({ ...span, type: 'trigger' })),
    ],
    uncertainFields:
      projectTag?.projectMatch.project &&
      (projectTag.isUncertain || hasOtherProjectTag)
        ? ['project']
        : [],
    warnings: [
      ...listConflictWarnings(durationTags, 'conflictingDurations'),
      ...listConflictWarnings(billableTags, 'conflictingBillable'),
      ...uniqBy(words, 'word')
        .filter(word => !word.triggerWord)
        .map(({ word }) => ({ code: 'unknownTriggerWord', word })),
      ...uniqBy(projectTags, 'projectMatch.unmatchedName')
        .filter(tag => tag.isUnknown)
        .map(tag => ({
          code: 'unknownProject',
          name: tag.projectMatch.unmatchedName,
        })),
    ],
  };
}
