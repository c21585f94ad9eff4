import { createId, saveRecords } from '../records/saveRecords';

/** Creates a word when id is undefined. Saving restores a word that another device has deleted meanwhile. */
export function saveTriggerWord({ id = createId(), ...fields }) {
  return saveRecords({ triggerWords: [{ id, ...fields, deleted: false }] });
}

export function deleteTriggerWord(id) {
  return saveRecords({ triggerWords: [{ id, deleted: true }] });
}
