/**
 * The field limits of the data model. Each validator returns an object that
 * maps a field name to `{ code, ...parameters }`; it is empty for a valid
 * record. `locales/en/validation.json` holds the text of each code.
 */
import pickBy from 'lodash-es/pickBy';
import { isCalendarDate } from '../dates/calendarDate';
import { MINUTES_PER_DAY } from '../entries/hours';
import { getNameKey } from '../text/normalizeText';

export const LIMITS = {
  nameLength: 120,
  codeLength: 40,
  notesLength: 2000,
  aliasCount: 20,
  narrativeLength: 2000,
  minTriggerWordLength: 2,
  maxTriggerWordLength: 20,
  expansionLength: 1000,
  durationMin: MINUTES_PER_DAY,
  deadlineAmount: 999,
  typedInputLength: 10000,
};

// Punctuation ends a trigger word while the user types, so a word cannot contain any.
const TRIGGER_WORD_PATTERN = /^[\p{L}\p{N}]+(?:[_-][\p{L}\p{N}]+)*$/u;

function checkLength(text, maxLength) {
  const length = text?.length ?? 0;
  return length > maxLength ? { code: 'tooLong', maxLength, length } : null;
}

function checkRequiredText(text, maxLength) {
  return text?.trim() ? checkLength(text, maxLength) : { code: 'required' };
}

function checkUnique(name, otherNames, code) {
  const nameKey = getNameKey(name);
  return otherNames.some(otherName => getNameKey(otherName) === nameKey)
    ? { code }
    : null;
}

function checkDate(date) {
  return isCalendarDate(date) ? null : { code: 'invalidDate' };
}

function checkDuration(durationMin) {
  if (!Number.isInteger(durationMin) || durationMin < 0) {
    return { code: 'invalidDuration' };
  }
  return durationMin > LIMITS.durationMin ? { code: 'durationTooLong' } : null;
}

function checkAliases(aliases) {
  if (aliases.length > LIMITS.aliasCount) {
    return { code: 'tooManyAliases', maxCount: LIMITS.aliasCount };
  }
  return aliases
    .map(alias => checkLength(alias, LIMITS.nameLength))
    .find(Boolean);
}

function checkTriggerWord(word) {
  const { minTriggerWordLength: minLength, maxTriggerWordLength: maxLength } =
    LIMITS;
  if (word.length < minLength || word.length > maxLength) {
    return { code: 'triggerWordLength', minLength, maxLength };
  }
  return TRIGGER_WORD_PATTERN.test(word)
    ? null
    : { code: 'triggerWordCharacters' };
}

function listOtherRecords(record, records) {
  return records.filter(other => other.id !== record.id);
}

export function hasErrors(errors) {
  return Object.keys(errors).length > 0;
}

/** clients are the existing clients, for the uniqueness check. */
export function validateClient(client, clients = []) {
  const otherNames = listOtherRecords(client, clients).map(other => other.name);
  return pickBy({
    name:
      checkRequiredText(client.name, LIMITS.nameLength) ??
      checkUnique(client.name, otherNames, 'duplicateClient'),
    code: checkLength(client.code, LIMITS.codeLength),
    notes: checkLength(client.notes, LIMITS.notesLength),
  });
}

/** projects are the existing projects; a name is unique within one client. */
export function validateProject(project, projects = []) {
  const otherNames = listOtherRecords(project, projects)
    .filter(other => other.clientId === project.clientId)
    .map(other => other.name);
  return pickBy({
    name:
      checkRequiredText(project.name, LIMITS.nameLength) ??
      checkUnique(project.name, otherNames, 'duplicateProject'),
    clientId: project.clientId ? null : { code: 'clientRequired' },
    matterNumber: checkLength(project.matterNumber, LIMITS.codeLength),
    dueDate: project.dueDate ? checkDate(project.dueDate) : null,
    aliases: checkAliases(project.aliases ?? []),
  });
}

export function validateEntry(entry) {
  return pickBy({
    projectId: entry.projectId ? null : { code: 'projectRequired' },
    durationMin: checkDuration(entry.durationMin),
    date: checkDate(entry.date),
    narrative: checkLength(entry.narrative, LIMITS.narrativeLength),
  });
}

/** customTriggerWords are the existing custom words; a built-in word may be overridden. */
export function validateTriggerWord(triggerWord, customTriggerWords = []) {
  const { word, expansion, defaultDurationMin = null } = triggerWord;
  const otherWords = listOtherRecords(triggerWord, customTriggerWords).map(
    other => other.word,
  );
  return pickBy({
    word:
      checkTriggerWord(word) ??
      checkUnique(word, otherWords, 'duplicateTriggerWord'),
    expansion: checkRequiredText(expansion, LIMITS.expansionLength),
    defaultDurationMin:
      defaultDurationMin === null ? null : checkDuration(defaultDurationMin),
  });
}

export function validateDeadlineTitle(title) {
  return pickBy({ title: checkLength(title, LIMITS.nameLength) });
}

export function validateDeadlineAmount(amount) {
  const maxAmount = LIMITS.deadlineAmount;
  const isValid =
    Number.isInteger(amount) && amount >= 1 && amount <= maxAmount;
  return isValid ? {} : { amount: { code: 'invalidAmount', maxAmount } };
}

/** Returns the error of an entry text that is too long to parse, or null. */
export function checkTypedInput(text) {
  return checkLength(text, LIMITS.typedInputLength);
}
