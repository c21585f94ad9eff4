/**
 * A backup is `{ format, version, createdAt, clients, projects, entries,
 * triggerWords, calculations, drafts, settings }`, tombstones included.
 */
import pick from 'lodash-es/pick';
import { isValidCalculation } from '../deadlines/calculation';
import { COURT_STATES } from '../deadlines/holidays';
import { createDraft } from '../entries/draft';
import { SUPPORTED_LOCALES } from '../settings/locales';
import {
  hasFields,
  isBoolean,
  isDate,
  isDuration,
  isId,
  isListOf,
  isOneOf,
  isOptional,
  isString,
  isTimestamp,
} from '../sync/fieldValidators';
import { parseRecordFile, serializeRecordFile } from '../sync/recordFile';
import { COLLECTION_NAMES } from '../sync/recordLists';
import { areValidRecordLists } from '../sync/validateRecordLists';

export const MAX_BACKUP_MEGABYTES = 100;

const BACKUP_FORMAT = 'hoursay-backup';
const BACKUP_VERSION = 1;

// The format comes first, so a truncated backup can be told from a foreign file.
const BACKUP_PREFIX_PATTERN = new RegExp(
  `^\\s*\\{\\s*"format"\\s*:\\s*"${BACKUP_FORMAT}"`,
);

const SETTING_VALIDATORS = {
  roundingMin: isOneOf(6, 15),
  defaultBillable: isBoolean,
  themeMode: isOneOf('system', 'light', 'dark'),
  locale: isOneOf(null, ...SUPPORTED_LOCALES),
  weekStartsOn: isOneOf(null, 0, 1, 2, 3, 4, 5, 6),
  dailyGoalMin: isOptional(isDuration),
  remindersEnabled: isBoolean,
  courtState: isOneOf(null, ...COURT_STATES),
  closures: isListOf(isDate),
};
const SETTING_NAMES = Object.keys(SETTING_VALIDATORS);

const DRAFT_VALIDATORS = {
  id: isId,
  source: isString,
  sourceText: isString,
  projectId: isOptional(isId),
  date: isDate,
  durationMin: isOptional(Number.isFinite),
  narrative: isString,
  explicitBillable: isOptional(isBoolean),
  triggerBillable: isOptional(isBoolean),
};

function pickDraftFields(draft) {
  return pick(draft, Object.keys(DRAFT_VALIDATORS));
}

/** The content counts as edited, so that Review asks before it is discarded. */
function completeDraft(fields) {
  return {
    ...createDraft(fields.id, { date: fields.date }),
    ...pickDraftFields(fields),
  };
}

const hasValidDeviceData = hasFields({
  createdAt: isTimestamp,
  settings: hasFields(SETTING_VALIDATORS),
  calculations: isListOf(
    calculation => isValidCalculation(calculation) && isId(calculation.id),
  ),
  drafts: isListOf(hasFields(DRAFT_VALIDATORS)),
});

export function serializeBackup(
  { records, calculations, drafts, settings },
  nowMs,
) {
  const fields = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: new Date(nowMs).toISOString(),
    calculations: Object.values(calculations),
    // A restored draft of an existing entry could overwrite later edits.
    drafts: Object.values(drafts)
      .filter(draft => draft.mode === 'create')
      .map(pickDraftFields),
    settings: pick(settings, SETTING_NAMES),
  };
  return serializeRecordFile(fields, records);
}

/**
 * @returns A promise of `{ backup: { createdAt, recordLists, calculations, drafts,
 *   settings } }`, or of `{ errorCode }` with `foreign`, `damaged` or `newerVersion`.
 */
export async function parseBackup(text) {
  const content = await parseRecordFile(text);
  if (content?.format !== BACKUP_FORMAT) {
    const isTruncated = BACKUP_PREFIX_PATTERN.test(text);
    return { errorCode: isTruncated ? 'damaged' : 'foreign' };
  }
  if (Number.isInteger(content.version) && content.version > BACKUP_VERSION) {
    return { errorCode: 'newerVersion' };
  }
  if (
    content.version !== BACKUP_VERSION ||
    !hasValidDeviceData(content) ||
    !(await areValidRecordLists(content))
  ) {
    return { errorCode: 'damaged' };
  }
  return {
    backup: {
      ...pick(content, ['createdAt', 'calculations']),
      drafts: content.drafts.map(completeDraft),
      recordLists: pick(content, COLLECTION_NAMES),
      settings: pick(content.settings, SETTING_NAMES),
    },
  };
}
