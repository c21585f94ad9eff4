export function startSyncListeners() {}
