import { createMutex, runWithTimeout } from './async';

afterEach(() => jest.useRealTimers());

test('runWithTimeout rejects after 15 seconds', async () => {
  jest.useFakeTimers();
  const result = runWithTimeout(() => new Promise(() => {}));

  jest.advanceTimersByTime(15_000);

  await expect(result).rejects.toMatchObject({ code: 'timeout' });
});

test('a mutex runs the next task after one that rejects', async () => {
  const mutex = createMutex();
  mutex.runExclusive(() => Promise.reject(new Error('first task failed')));

  await expect(mutex.runExclusive(() => 'second task')).resolves.toBe('second task');
});
