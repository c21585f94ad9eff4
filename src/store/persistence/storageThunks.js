/** Reads storage unless it is loaded. Resolves true when loaded, false when unreadable. */
export function loadStorage() {
  return (dispatch, getState, { persistence }) => persistence.load();
}

/** Resolves the result of the current load without starting another. */
export function waitForStorage() {
  return (dispatch, getState, { persistence }) => persistence.waitForLoad();
}

/** Resolves true when every change so far is written, and false otherwise. */
export function flushStorage() {
  return (dispatch, getState, { persistence }) => persistence.flush();
}

/**
 * Empties storage, even unreadable storage, and resets the state to that of a
 * fresh install. On failure it rejects and leaves both unchanged.
 */
export function eraseStorage() {
  return (dispatch, getState, { persistence }) => persistence.erase();
}
