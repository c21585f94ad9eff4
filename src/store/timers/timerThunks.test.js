import { HARBOR_RECORDS, LEASE_DISPUTE } from '../../../test/harborPractice';
import { launchStore } from '../../../test/launchStore';
import { selectEntry, selectTimers } from '../entries/entrySelectors';
import { saveRecords } from '../records/saveRecords';
import { pauseTimer, resumeTimer, startTimer, stopTimer } from './timerThunks';

/** Starts a timer at startTime, runs each [time, transition] step, and returns the entry. */
async function runTimer(startTime, steps) {
  jest.useFakeTimers({ now: new Date(startTime) });
  const store = await launchStore();
  store.dispatch(saveRecords(HARBOR_RECORDS));
  store.dispatch(
    startTimer({ projectId: LEASE_DISPUTE.id, narrative: '', billable: true }),
  );
  const [{ id }] = selectTimers(store.getState());
  for (const [time, transition] of steps) {
    jest.setSystemTime(new Date(time));
    store.dispatch(transition(id));
  }
  return selectEntry(store.getState(), id);
}

test('a timer that runs past midnight keeps its start date', async () => {
  const entry = await runTimer('2027-03-31T23:50', [
    ['2027-04-01T00:10', stopTimer],
  ]);
  expect(entry).toMatchObject({ date: '2027-03-31', durationMin: 24 });
});

test('a timer across the New York daylight saving change counts elapsed time', async () => {
  const entry = await runTimer('2025-03-09T01:30-05:00', [
    ['2025-03-09T03:30-04:00', stopTimer],
  ]);
  expect(entry.durationMin).toBe(60);
});

test('paused time is left out and rounding happens once', async () => {
  const entry = await runTimer('2027-01-13T09:00', [
    ['2027-01-13T09:02', pauseTimer],
    ['2027-01-13T10:00', resumeTimer],
    ['2027-01-13T10:02', stopTimer],
  ]);
  expect(entry.durationMin).toBe(6);
});

test('a clock set back does not make the time negative', async () => {
  const entry = await runTimer('2027-01-13T09:00', [
    ['2027-01-13T08:00', pauseTimer],
  ]);
  expect(entry.elapsedMs).toBe(0);
});

test('a stopped timer cannot be resumed', async () => {
  const entry = await runTimer('2027-01-13T09:00', [
    ['2027-01-13T09:10', stopTimer],
    ['2027-01-13T09:20', resumeTimer],
  ]);
  expect(entry.state).toBe('saved');
});
