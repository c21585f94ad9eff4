/**
 * What the users did, independent of timestamps. Each edit writes its own label
 * into the record, and its parent is the edit that the device was showing.
 */
export function createEditHistory() {
  const edits = [];
  const findEdit = label => edits.find(edit => edit.label === label);

  function isAncestor(label, edit) {
    const parent = findEdit(edit.parentLabel);
    return (
      Boolean(parent) && (parent.label === label || isAncestor(label, parent))
    );
  }

  return {
    /** fields is `{ device, collectionName, id, parentLabel, changes }`. */
    addEdit(fields) {
      const edit = {
        ...fields,
        label: `edit-${edits.length}`,
        isStored: false,
      };
      edits.push(edit);
      return edit;
    },

    /** An erased device's edits may or may not have reached another device. */
    releaseEdits(device) {
      edits
        .filter(edit => edit.device === device)
        .forEach(edit => {
          edit.isErased = true;
        });
    },

    /** The edits that no kill or erasure excuses losing. */
    listDurableEdits: () =>
      edits.filter(edit => edit.isStored && !edit.isErased),

    /** Whether some deletion of edit's record is edit itself, later or concurrent. */
    canEndDeleted: edit =>
      edits.some(
        other =>
          other.id === edit.id &&
          other.changes.deleted &&
          !isAncestor(other.label, edit),
      ),

    wasEverDeleted: id =>
      edits.some(edit => edit.id === id && edit.changes.deleted),

    isAncestor,
  };
}
