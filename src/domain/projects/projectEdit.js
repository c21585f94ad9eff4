/**
 * The values of the full project form. dueDate is the typed due date, which is
 * the deadline with deadlineId; aliasText is an alias that was typed but not
 * yet added.
 */
import difference from 'lodash-es/difference';
import uniqBy from 'lodash-es/uniqBy';
import { RECORD_DEFAULTS } from '../records/recordDefaults';
import { collapseWhitespace, getNameKey } from '../text/normalizeText';
import { mergeFormEdits } from './mergeFormEdits';
import {
  applyDeadlineChanges,
  getDeadlineDate,
  listOpenDeadlines,
} from './projectDeadlines';

const NEW_PROJECT = { ...RECORD_DEFAULTS.projects, name: '' };

function listTypedDeadlines(deadlines) {
  return listOpenDeadlines(deadlines).filter(
    deadline =>
      deadline.title === '' && deadline.dueAt === getDeadlineDate(deadline),
  );
}

/** project is undefined for a new project; client may be too. */
export function getProjectFormValues(project = NEW_PROJECT, client) {
  const [typedDeadline] = listTypedDeadlines(project.deadlines);
  return {
    name: project.name,
    clientName: client?.name ?? '',
    matterNumber: project.matterNumber ?? '',
    dueDate: typedDeadline?.dueAt ?? null,
    deadlineId: typedDeadline?.id ?? null,
    urgency: project.urgency,
    defaultBillable: project.defaultBillable ?? null,
    aliases: project.aliases,
    aliasText: '',
  };
}

/** Appends text to aliases, unless it is blank or already there. */
export function addAlias(aliases, text) {
  const alias = collapseWhitespace(text);
  return alias ? uniqBy([...aliases, alias], getNameKey) : aliases;
}

/** Like mergeFormEdits, and also merges the aliases one by one, aliasText included. */
export function mergeProjectEdits(versions) {
  const { initialValues, editedValues, currentValues } = versions;
  const editedAliases = addAlias(editedValues.aliases, editedValues.aliasText);
  const removedAliases = difference(initialValues.aliases, editedAliases);
  const addedAliases = difference(editedAliases, initialValues.aliases);
  return {
    ...mergeFormEdits(versions),
    aliases: addedAliases.reduce(
      addAlias,
      difference(currentValues.aliases, removedAliases),
    ),
    aliasText: '',
  };
}

/**
 * Sets or, with a null dueDate, clears the typed due date. If the deadline with
 * deadlineId was named, completed or deleted in the meantime, it is left alone.
 * @returns The project fields that change.
 */
export function applyTypedDueDate(
  deadlines,
  { deadlineId, newDeadlineId, dueDate },
  nowMs,
) {
  const isTyped = listTypedDeadlines(deadlines).some(
    deadline => deadline.id === deadlineId,
  );
  if (dueDate) {
    const id = isTyped ? deadlineId : newDeadlineId;
    return applyDeadlineChanges(deadlines, { id, dueAt: dueDate }, nowMs);
  }
  return isTyped
    ? applyDeadlineChanges(deadlines, { id: deadlineId, deleted: true }, nowMs)
    : {};
}
