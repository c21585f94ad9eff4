import { format } from 'date-fns/format';
import { listReminders } from './reminders';

function createProject(deadlines, status = 'open') {
  return { id: 'project-1', status, deadlines };
}

function listLocalTimes(project) {
  return listReminders([project]).map(reminder =>
    format(reminder.fireAtMs, 'yyyy-MM-dd HH:mm'),
  );
}

test('reminds at 9:00 seven days before, one day before and on the due date, across daylight saving', () => {
  expect(listLocalTimes(createProject([{ dueAt: '2025-03-10' }]))).toEqual([
    '2025-03-03 09:00',
    '2025-03-09 09:00',
    '2025-03-10 09:00',
  ]);
});

test('also reminds two hours before an hour deadline', () => {
  const project = createProject([{ dueAt: '2025-01-03T17:30' }]);
  expect(listLocalTimes(project)).toEqual([
    '2024-12-27 09:00',
    '2025-01-02 09:00',
    '2025-01-03 09:00',
    '2025-01-03 15:30',
  ]);
});

test('does not remind after an hour deadline has passed', () => {
  const project = createProject([{ dueAt: '2025-01-03T08:00' }]);
  expect(listLocalTimes(project).at(-1)).toBe('2025-01-03 06:00');
});

test('covers every open deadline of a project', () => {
  const project = createProject([
    { dueAt: '2025-05-01' },
    { dueAt: '2025-04-01' },
  ]);
  expect(listLocalTimes(project)).toHaveLength(6);
});

test('reminds once for deadlines of a project that are due together', () => {
  const project = createProject([
    { dueAt: '2025-05-01' },
    { dueAt: '2025-05-01' },
  ]);
  expect(listLocalTimes(project)).toHaveLength(3);
});

test.each([
  ['a closed project', createProject([{ dueAt: '2025-05-01' }], 'closed')],
  [
    'a deleted deadline',
    createProject([{ dueAt: '2025-05-01', deleted: true }]),
  ],
  [
    'a completed deadline',
    createProject([
      { dueAt: '2025-05-01', completedAt: '2025-04-01T10:00:00.000Z' },
    ]),
  ],
])('has no reminder for %s', (_, project) => {
  expect(listReminders([project])).toEqual([]);
});
