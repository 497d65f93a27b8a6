import {noop} from 'es-toolkit/function';
import {FakeClock} from '../dev/fakes/FakeClock';
import {flushPromises} from '../test/createTestTracker';
import {createDetachedRunner, TASK_TIMEOUT_MS} from './detachedRunner';

test('runs only the newest of the waiting tasks', async () => {
  const runDetached = createDetachedRunner(new FakeClock());
  const names: string[] = [];

  for (const name of ['first', 'second', 'third']) {
    runDetached(async () => {
      names.push(name);
    });
  }
  await flushPromises();

  expect(names).toEqual(['first', 'third']);
});

test('continues after a task rejects', async () => {
  const runDetached = createDetachedRunner(new FakeClock());
  const task = jest.fn(async () => {});

  runDetached(() => Promise.reject(new Error('unavailable')));
  runDetached(task);
  await flushPromises();

  expect(task).toHaveBeenCalledTimes(1);
});

test.each([
  [TASK_TIMEOUT_MS - 1, 0],
  [TASK_TIMEOUT_MS, 1],
])(
  '%i ms after a task that never settles, runs the next %i times',
  async (elapsedMs, callCount) => {
    const clock = new FakeClock();
    const runDetached = createDetachedRunner(clock);
    const task = jest.fn(async () => {});
    runDetached(() => new Promise(noop));

    await clock.advanceBy(elapsedMs);
    runDetached(task);

    expect(task).toHaveBeenCalledTimes(callCount);
  },
);
