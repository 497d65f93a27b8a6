import {SECOND_MS} from '../../builders';
import {emitHeadlessEvent, geolocation, sdkState} from '../mocks/geolocation';
import {emitTick} from '../mocks/kotlinModules';
import {
  readStoredOperation,
  startProcess,
  storeActiveOperation,
} from './phoneProcess';

test('native ticks alone restart location after 100 s without a fix', async () => {
  await storeActiveOperation();
  sdkState.enabled = true;
  startProcess('android');
  await emitHeadlessEvent({name: 'boot', params: {}});

  for (let tickIndex = 0; tickIndex < 20; tickIndex += 1) {
    // This runs no JavaScript timer, like a locked Android phone.
    jest.setSystemTime(Date.now() + 5 * SECOND_MS);
    await emitTick();
  }

  expect(await readStoredOperation()).toMatchObject({watchdogRestarts: 1});
  expect(geolocation.stop).toHaveBeenCalledTimes(1);
  expect(sdkState.isMoving).toBe(true);
});
