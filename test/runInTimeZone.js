import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of process.env. Only the real one changes the zone of Date and Intl.
const { env } = runInThisContext('process');

/** Runs callback with the process in timeZone, an IANA name, and then restores the zone. */
export async function runInTimeZone(timeZone, callback) {
  const previousTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  env.TZ = timeZone;
  try {
    await callback();
  } finally {
    env.TZ = previousTimeZone;
  }
}
