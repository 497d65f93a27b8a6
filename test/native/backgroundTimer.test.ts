import './mockNativeLibraries';
import {
  createAndroidBackgroundTimer,
  createIosBackgroundTimer,
} from '../../services/native/backgroundTimer';
import {emitTick, timerModule} from './mocks/kotlinModules';

const INTERVAL_MS = 5_000;

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

describe.each([
  {
    platform: 'Android',
    createTimer: createAndroidBackgroundTimer,
    advanceInterval: emitTick,
  },
  {
    platform: 'iOS',
    createTimer: createIosBackgroundTimer,
    advanceInterval: () => jest.advanceTimersByTimeAsync(INTERVAL_MS),
  },
])('$platform', ({createTimer, advanceInterval}) => {
  test('ticks once per interval', async () => {
    const onTick = jest.fn();
    createTimer().start(INTERVAL_MS, onTick);

    await advanceInterval();
    await advanceInterval();

    expect(onTick).toHaveBeenCalledTimes(2);
  });

  test('a second start replaces the first', async () => {
    const [firstOnTick, secondOnTick] = [jest.fn(), jest.fn()];
    const timer = createTimer();
    timer.start(INTERVAL_MS, firstOnTick);

    timer.start(INTERVAL_MS, secondOnTick);
    await advanceInterval();

    expect(firstOnTick).not.toHaveBeenCalled();
    expect(secondOnTick).toHaveBeenCalledTimes(1);
  });

  test('does not tick after stop', async () => {
    const onTick = jest.fn();
    const timer = createTimer();
    timer.start(INTERVAL_MS, onTick);

    timer.stop();
    await advanceInterval();

    expect(onTick).not.toHaveBeenCalled();
  });
});

test('Android starts and stops the native timer', () => {
  const timer = createAndroidBackgroundTimer();

  timer.start(INTERVAL_MS, jest.fn());
  timer.stop();

  expect(timerModule.start).toHaveBeenCalledWith(INTERVAL_MS);
  expect(timerModule.stop).toHaveBeenCalledTimes(1);
});
