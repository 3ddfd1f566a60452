import { createThrottle } from './throttle';

const INTERVAL_MS = 50;

function createRequestedThrottle() {
  const task = jest.fn();
  const throttle = createThrottle(INTERVAL_MS, task);
  throttle.request();
  return { task, throttle };
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('runs once for the requests of one turn', () => {
  const { task, throttle } = createRequestedThrottle();
  throttle.request();

  jest.runAllTimers();

  expect(task).toHaveBeenCalledTimes(1);
});

test('defers a request that follows a run to the end of the interval', () => {
  const { task, throttle } = createRequestedThrottle();
  jest.advanceTimersByTime(0);
  throttle.request();

  jest.advanceTimersByTime(INTERVAL_MS - 1);
  expect(task).toHaveBeenCalledTimes(1);
  jest.advanceTimersByTime(1);
  expect(task).toHaveBeenCalledTimes(2);
});

test('drops a pending request on cancel', () => {
  const { task, throttle } = createRequestedThrottle();

  throttle.cancel();
  jest.runAllTimers();

  expect(task).not.toHaveBeenCalled();
});
