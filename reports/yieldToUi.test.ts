import {yieldToUi} from './yieldToUi';

beforeEach(async () => {
  jest.useFakeTimers();
  jest.advanceTimersByTime(60_000);
  await Promise.all([yieldToUi(), jest.runAllTimersAsync()]);
});

afterEach(() => {
  jest.useRealTimers();
});

test('sets no timer within the time slice', () => {
  void yieldToUi();

  expect(jest.getTimerCount()).toBe(0);
});

test('waits for a timer once the time slice is used up', () => {
  jest.advanceTimersByTime(20);

  void yieldToUi();

  expect(jest.getTimerCount()).toBe(1);
});

test('waits for a timer after the clock is set back', () => {
  jest.setSystemTime(Date.now() - 3_600_000);

  void yieldToUi();

  expect(jest.getTimerCount()).toBe(1);
});
