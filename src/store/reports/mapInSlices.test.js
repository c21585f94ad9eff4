import { mapInSlices } from './mapInSlices';

beforeEach(() => jest.useFakeTimers());

function doubleSlowly(number) {
  jest.setSystemTime(Date.now() + 100);
  return number * 2;
}

test('maps quick work without waiting for a timer', async () => {
  expect(await mapInSlices([1, 2], number => number * 2)).toEqual([2, 4]);
});

test('reports progress between slices', async () => {
  const onProgress = jest.fn();
  mapInSlices([1, 2, 3, 4], doubleSlowly, { onProgress });
  await jest.runAllTimersAsync();
  expect(onProgress.mock.calls).toEqual([[0.25], [0.5], [0.75]]);
});

test('resolves null when aborted between slices', async () => {
  const controller = new AbortController();
  const result = mapInSlices([1, 2], doubleSlowly, {
    signal: controller.signal,
  });
  controller.abort();
  await jest.runAllTimersAsync();
  expect(await result).toBeNull();
});
