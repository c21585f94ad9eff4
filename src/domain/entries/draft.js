/**
 * A draft is an entry under review. Its mode says what Save does:
 *
 * | Mode | Save |
 * | --- | --- |
 * | `create` | Adds an entry |
 * | `edit` | Changes the saved entry with id entryId |
 * | `editTimer` | Changes a timer, which keeps its state |
 * | `stopTimer` | Stops a timer at the reviewed duration |
 */
import pick from 'lodash-es/pick';
import { validateEntry, validateProject } from '../records/validation';
import { getNameKey } from '../text/normalizeText';
import { getWholeMinutes } from './draftChanges';
import { protectTriggerWords } from './draftNarrative';

const EDITABLE_FIELDS = [
  'projectId',
  'date',
  'durationMin',
  'narrative',
  'explicitBillable',
  'triggerBillable',
];

const FIELD_BY_WARNING_CODE = {
  conflictingDurations: 'durationMin',
  durationTooLong: 'durationMin',
  conflictingBillable: 'explicitBillable',
  unknownProject: 'projectId',
  unknownTriggerWord: 'narrative',
  inputTooLong: 'narrative',
};

const FIELD_BY_PARSER_NAME = {
  project: 'projectId',
  duration: 'durationMin',
  date: 'date',
};

const BLANK_DRAFT = {
  mode: 'create',
  entryId: null,
  source: 'text',
  sourceText: '',
  spans: [],
  projectId: null,
  clientId: null,
  candidateProjectIds: [],
  unmatchedName: null,
  narrativeWithoutName: null,
  shouldRememberName: false,
  date: null,
  durationMin: null,
  narrative: '',
  explicitBillable: null,
  triggerBillable: null,
  startsTimer: false,
  uncertainFields: [],
  warnings: [],
};

/** Returns a draft whose `initial` holds its first values, to detect edits. */
export function createDraft(id, fields) {
  const draft = {
    ...BLANK_DRAFT,
    ...pick(fields, Object.keys(BLANK_DRAFT)),
    id,
  };
  return {
    ...draft,
    expandedSpans: protectTriggerWords(draft.narrative),
    initial: pick(draft, EDITABLE_FIELDS),
  };
}

/** Returns the draft fields of one result of the entry parser, with the part of inputText that produced it. */
export function getParsedFields(parsedDraft, inputText) {
  const { start, end } = parsedDraft.sourceRange;
  const spans = parsedDraft.spans
    .filter(span => span.start >= start && span.end <= end)
    .map(span => ({
      type: span.type,
      start: span.start - start,
      end: span.end - start,
    }));
  const uncertainFields = parsedDraft.uncertainFields.map(
    name => FIELD_BY_PARSER_NAME[name],
  );
  return {
    ...parsedDraft,
    uncertainFields,
    sourceText: inputText.slice(start, end),
    spans,
  };
}

/** Returns the draft fields that copy entry. */
export function getEntryFields(entry) {
  return {
    ...pick(entry, ['projectId', 'date', 'durationMin', 'narrative']),
    explicitBillable: entry.billable,
  };
}

function listEditedFields(draft) {
  return EDITABLE_FIELDS.filter(field => draft[field] !== draft.initial[field]);
}

export function isDraftEdited(draft) {
  return listEditedFields(draft).length > 0;
}

/** Returns targetDraft with the edits that the user made in sourceDraft. */
export function copyEdits(sourceDraft, targetDraft) {
  const draft = {
    ...targetDraft,
    ...pick(sourceDraft, listEditedFields(sourceDraft)),
  };
  return { ...draft, expandedSpans: protectTriggerWords(draft.narrative) };
}

/** True when the draft holds words or edits that the user would have to enter again. */
export function hasUserInput(draft) {
  return draft.sourceText !== '' || isDraftEdited(draft);
}

/** Returns the errors that prevent a timer; project is undefined when none is chosen or it was deleted. */
export function validateTimerDraft(draft, project) {
  return validateEntry({
    ...draft,
    projectId: project?.id,
    durationMin: getWholeMinutes(draft),
  });
}

/** Returns the errors that prevent Save. */
export function validateDraft(draft, project) {
  const errors = validateTimerDraft(draft, project);
  const needsDuration = draft.mode !== 'editTimer' && !draft.durationMin;
  return needsDuration
    ? { ...errors, durationMin: { code: 'durationRequired' } }
    : errors;
}

/** Returns the warnings about fields that the user has not corrected since. */
export function listOpenWarnings(draft) {
  return draft.warnings.filter(({ code }) => {
    const field = FIELD_BY_WARNING_CODE[code];
    return draft[field] === draft.initial[field];
  });
}

/** Returns the fields that change when the user chooses a project. An unmatched name then leaves an unedited narrative. */
export function getProjectChanges(draft, projectId) {
  const { narrativeWithoutName: narrative } = draft;
  if (narrative === null || draft.narrative !== draft.initial.narrative) {
    return { projectId };
  }
  return {
    projectId,
    narrative,
    expandedSpans: protectTriggerWords(narrative),
    initial: { ...draft.initial, narrative },
  };
}

/** True when the draft's unmatched name would be a new and valid alias of project. */
export function canRememberName({ unmatchedName }, project) {
  if (!unmatchedName || !project) {
    return false;
  }
  const isKnown = [project.name, ...project.aliases].some(name =>
    ` ${getNameKey(name)} `.includes(` ${getNameKey(unmatchedName)} `),
  );
  return (
    !isKnown &&
    !validateProject({
      ...project,
      aliases: [...project.aliases, unmatchedName],
    }).aliases
  );
}
