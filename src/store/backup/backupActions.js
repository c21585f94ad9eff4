import { createAction } from '@reduxjs/toolkit';

/** A restore has merged its records. Listeners treat it as a local change. */
export const backupRestored = createAction('backup/restored');
