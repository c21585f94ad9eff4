import { mapInSlices } from './mapInSlices';

beforeEach(() => jest.useFakeTimers());

test('finishes quick work without a timer', async () => {
  expect(await mapInSlices([1, 2], item => item * 2)).toEqual([2, 4]);
});

test('lets another task run between slow items', async () => {
  const events = [];
  setTimeout(() => events.push('input'));

  mapInSlices(['first', 'second'], item => {
    events.push(item);
    jest.setSystemTime(Date.now() + 100);
  });
  await jest.runAllTimersAsync();

  expect(events).toEqual(['first', 'input', 'second']);
});
