import times from 'lodash-es/times';
import { getRecognizerHints } from './recognizerHints';

const clientsById = { harbor: { name: 'Harbor Co' } };
const createProject = (name, fields) => ({
  name,
  clientId: 'harbor',
  ...fields,
});

test('lists project names, client names and aliases once each', () => {
  const projects = [
    createProject('Lease', { aliases: ['dock'] }),
    createProject('Audit'),
  ];

  expect(getRecognizerHints({ projects, clientsById })).toEqual([
    'Lease',
    'Harbor Co',
    'dock',
    'Audit',
  ]);
});

test('omits closed projects', () => {
  const projects = [createProject('Lease', { status: 'closed' })];

  expect(getRecognizerHints({ projects, clientsById })).toEqual([]);
});

test('stops at 100 hints', () => {
  const projects = times(200, index => createProject(`Project ${index}`));

  expect(getRecognizerHints({ projects, clientsById })).toHaveLength(100);
});
