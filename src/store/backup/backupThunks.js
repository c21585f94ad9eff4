import sumBy from 'lodash-es/sumBy';
import union from 'lodash-es/union';
import {
  MAX_BACKUP_MEGABYTES,
  parseBackup,
  serializeBackup,
} from '../../domain/backup/backupFile';
import {
  countRestoreChanges,
  undeleteRecords,
} from '../../domain/backup/restorePlan';
import { toCalendarDate } from '../../domain/dates/calendarDate';
import { calculationsSaved } from '../calculations/calculationsSlice';
import { draftsAdded } from '../drafts/draftsSlice';
import { flushStorage } from '../persistence/storageThunks';
import { recordsMerged } from '../records/recordsReducer';
import { selectSettings, settingsChanged } from '../settings/settingsSlice';
import { backupRestored } from './backupActions';

const BYTES_PER_MEGABYTE = 1000 * 1000;

function listAbsentItems(items, itemsById) {
  return items.filter(item => !itemsById[item.id]);
}

/** Opens the share sheet with a backup file. Rejects when the file cannot be written. */
export function shareBackup() {
  return async (dispatch, getState, { files }) => {
    const nowMs = Date.now();
    return files.shareFile({
      fileName: `hoursay-backup-${toCalendarDate(nowMs)}.json`,
      mimeType: 'application/json',
      content: await serializeBackup(getState(), nowMs),
    });
  };
}

function createPreview(state, backup) {
  const counts = countRestoreChanges(state.records, backup.recordLists);
  return {
    counts: {
      ...counts,
      calculations: {
        total: backup.calculations.length,
        added: listAbsentItems(backup.calculations, state.calculations).length,
        updated: 0,
        removed: 0,
      },
    },
    deletedSinceCount: sumBy(Object.values(counts), 'deletedSince'),
    isDeviceEmpty: Object.keys(state.records.projects).length === 0,
  };
}

/**
 * Lets the user pick a backup, and changes nothing. Resolves null when
 * cancelled, `{ backup, preview }`, or `{ errorCode }` with `tooLarge`,
 * `unreadable` or a code of parseBackup().
 */
export function pickBackup() {
  return async (dispatch, getState, { files }) => {
    let text;
    try {
      text = await files.pickTextFile({
        maxBytes: MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE,
      });
    } catch (error) {
      return {
        errorCode: error.code === 'tooLarge' ? 'tooLarge' : 'unreadable',
      };
    }
    if (text === null) {
      return null;
    }
    const { backup, errorCode } = await parseBackup(text);
    return errorCode
      ? { errorCode }
      : { backup, preview: createPreview(getState(), backup) };
  };
}

function restoreSettingsAndDrafts({ settings, drafts }) {
  return (dispatch, getState) => {
    const { closures } = selectSettings(getState());
    dispatch(
      settingsChanged({
        ...settings,
        closures: union(closures, settings.closures).sort(),
      }),
    );
    dispatch(draftsAdded(listAbsentItems(drafts, getState().drafts)));
  };
}

/**
 * Merges backup as sync merges a cloud file. Settings and drafts are optional
 * because nothing tells whether this device's are newer.
 */
export function restoreBackup(backup, { includesDeleted, includesSettings }) {
  return async (dispatch, getState) => {
    dispatch(recordsMerged(backup.recordLists));
    if (includesDeleted) {
      const { records } = getState();
      dispatch(
        recordsMerged(undeleteRecords(records, backup.recordLists, Date.now())),
      );
    }
    dispatch(
      calculationsSaved(
        listAbsentItems(backup.calculations, getState().calculations),
      ),
    );
    if (includesSettings) {
      dispatch(restoreSettingsAndDrafts(backup));
    }
    dispatch(backupRestored());
    await dispatch(flushStorage());
  };
}
