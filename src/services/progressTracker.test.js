import { createProgressTracker } from './progressTracker';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('reports the finished fraction after each chunk', async () => {
  const onProgress = jest.fn();
  const advanceProgress = createProgressTracker(8, onProgress);

  await advanceProgress(2);
  await advanceProgress(6);

  expect(onProgress.mock.calls).toEqual([[0.25], [1]]);
});

test('waits for the event loop once a time slice has passed', async () => {
  const advanceProgress = createProgressTracker(2);
  const eventOrder = [];
  jest.advanceTimersByTime(50);
  setTimeout(() => eventOrder.push('queued event'), 0);

  advanceProgress(1).then(() => eventOrder.push('next chunk'));
  await jest.runAllTimersAsync();

  expect(eventOrder).toEqual(['queued event', 'next chunk']);
});
