import { createGroupClassifier, groupProjects } from './projectGroups';

const TODAY = '2027-01-28';

function createProject(id, fields) {
  return { id, status: 'open', urgency: 'normal', dueDate: null, ...fields };
}

function listProjectIds(projects) {
  return groupProjects(projects, TODAY).flatMap(group =>
    group.projects.map(project => project.id),
  );
}

test.each([
  ['2027-01-27', 'overdue'],
  ['2027-01-28', 'dueSoon'],
  ['2027-02-04', 'dueSoon'],
  ['2027-02-05', 'later'],
  [null, 'noDueDate'],
])('an open project due %s is in %s', (dueDate, expectedGroupId) => {
  const getGroupId = createGroupClassifier(TODAY);
  expect(getGroupId({ status: 'open', dueDate })).toBe(expectedGroupId);
});

test('a closed project is never overdue', () => {
  const getGroupId = createGroupClassifier(TODAY);
  expect(getGroupId({ status: 'closed', dueDate: '2027-01-01' })).toBe(
    'closed',
  );
});

test('lists the non-empty groups, most pressing first', () => {
  const projects = [
    createProject('a', { status: 'closed', dueDate: '2020-01-01' }),
    createProject('b'),
    createProject('c', { dueDate: '2027-01-01' }),
  ];
  expect(groupProjects(projects, TODAY).map(group => group.id)).toEqual([
    'overdue',
    'noDueDate',
    'closed',
  ]);
});

test('an earlier due date comes before a higher urgency', () => {
  const projects = [
    createProject('a', { dueDate: '2027-01-30', urgency: 'high' }),
    createProject('b', { dueDate: '2027-01-29', urgency: 'low' }),
  ];
  expect(listProjectIds(projects)).toEqual(['b', 'a']);
});

test('orders equal due dates by urgency, then by name', () => {
  const projects = [
    createProject('a', { urgency: 'low' }),
    createProject('b'),
    createProject('c'),
    createProject('d', { urgency: 'high' }),
  ];
  expect(listProjectIds(projects)).toEqual(['d', 'b', 'c', 'a']);
});
