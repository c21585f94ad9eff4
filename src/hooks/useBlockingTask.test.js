import { act, renderHook } from '@testing-library/react-native';
import { useBlockingTask } from './useBlockingTask';

beforeEach(() => jest.useFakeTimers());

function startTask(task) {
  const { result } = renderHook(useBlockingTask);
  const [, runTask] = result.current;
  act(() => {
    runTask(task).catch(() => {});
  });
  return { isBusy: () => result.current[0] };
}

test('renders the busy state before the task runs', () => {
  const task = jest.fn();
  expect(startTask(task).isBusy()).toBe(true);
  expect(task).not.toHaveBeenCalled();
});

test('ends the busy state when the task rejects', async () => {
  const { isBusy } = startTask(() => Promise.reject(new Error('failed')));
  await act(() => jest.runAllTimersAsync());
  expect(isBusy()).toBe(false);
});
