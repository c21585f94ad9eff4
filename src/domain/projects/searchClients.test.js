import { searchClients } from './searchClients';

const CLIENTS = [
  { name: 'Harbor Co', code: 'HC-7' },
  { name: 'Peña Family', code: null },
];

test.each([
  ['', ['Harbor Co', 'Peña Family']],
  ['co harb', ['Harbor Co']],
  ['hc-7', ['Harbor Co']],
  ['pena', ['Peña Family']],
  ['null', []],
])('%j finds %j', (query, expectedNames) => {
  expect(searchClients(CLIENTS, query).map(client => client.name)).toEqual(
    expectedNames,
  );
});
