// Usage: SYNC_SCHEDULE_COUNT=10000 npx jest syncSimulation.test
// SYNC_FIRST_SEED repeats a failing schedule, or splits a run over processes.
import { runSchedule } from './runSchedule';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 100);
const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const TIMEOUT_MS = 60000 + SCHEDULE_COUNT * 2000;

beforeEach(() => jest.useFakeTimers());

test(
  `three devices keep every guarantee in ${SCHEDULE_COUNT} schedules with faults`,
  async () => {
    const failures = [];
    for (let seed = FIRST_SEED; seed < FIRST_SEED + SCHEDULE_COUNT; seed++) {
      const violations = await runSchedule(seed);
      if (violations.length > 0) {
        failures.push({ seed, violations });
      }
    }

    expect(failures).toEqual([]);
  },
  TIMEOUT_MS,
);
