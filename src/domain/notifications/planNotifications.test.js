import { addCalendarDays } from '../dates/calendarDate';
import { toPaused, toRunning } from '../timers/timer';
import { planNotifications } from './planNotifications';
import { listReminders } from './reminders';

const NOW_MS = new Date(2025, 2, 3, 12).getTime();
const HOUR_MS = 3600000;

function createProject(dueAt) {
  return { id: `due-${dueAt}`, status: 'open', deadlines: [{ dueAt }] };
}

function createTimer(fields) {
  return {
    id: 'entry-1',
    createdAt: new Date(NOW_MS).toISOString(),
    ...fields,
  };
}

function createPlan(input) {
  return planNotifications({
    timers: [],
    projects: [],
    existingIds: [],
    nowMs: NOW_MS,
    ...input,
  });
}

const listIds = notifications => notifications.map(({ id }) => id);

test('schedules only future reminders', () => {
  const plan = createPlan({ projects: [createProject('2025-03-04')] });
  expect(plan.remindersToSchedule).toMatchObject([{ code: 'dueDate' }]);
});

test('schedules the nearest 50 reminders', () => {
  const projects = Array.from({ length: 40 }, (_, index) =>
    createProject(addCalendarDays('2025-06-01', -index)),
  );
  expect(createPlan({ projects }).remindersToSchedule).toEqual(
    listReminders(projects).slice(0, 50),
  );
});

test('keeps a past reminder while its deadline is open', () => {
  const projects = [createProject('2025-03-03')];
  const existingIds = listIds(listReminders(projects));
  expect(createPlan({ projects, existingIds }).idsToCancel).toEqual([]);
});

test('cancels ids that nothing calls for', () => {
  expect(createPlan({ existingIds: ['stale'] }).idsToCancel).toEqual(['stale']);
});

test('plans nothing when the system is up to date', () => {
  const input = {
    projects: [createProject('2025-04-01')],
    timers: [createTimer(toRunning(0, NOW_MS))],
  };
  const { timersToShow, remindersToSchedule } = createPlan(input);
  const existingIds = listIds([...timersToShow, ...remindersToSchedule]);
  expect(
    createPlan({ ...input, existingIds, nowMs: NOW_MS + HOUR_MS }),
  ).toEqual({
    idsToCancel: [],
    timersToShow: [],
    remindersToSchedule: [],
  });
});

test('starts the chronometer of a resumed timer at its earlier elapsed time', () => {
  const plan = createPlan({
    timers: [createTimer(toRunning(HOUR_MS, NOW_MS))],
  });
  expect(plan.timersToShow[0].chronometerStartMs).toBe(NOW_MS - HOUR_MS);
});

test.each([
  [8, 'paused'],
  [9, 'needsReview'],
])('gives a timer paused at %i hours the status %s', (hourCount, status) => {
  const plan = createPlan({
    timers: [createTimer(toPaused(hourCount * HOUR_MS))],
  });
  expect(plan.timersToShow).toMatchObject([{ status }]);
});
